from fastapi import APIRouter

from wardiya.api.dependencies import Dispatcher, Session
from wardiya.workflows.board import fetch_board
from wardiya.workflows.board_schemas import BoardSnapshot

router = APIRouter(tags=["board"])


@router.get("/board")
async def get_board(session: Session, _principal: Dispatcher) -> BoardSnapshot:
    """Every shift that is active or may be started. `board:updated` then moves the buses."""
    return await fetch_board(session)
