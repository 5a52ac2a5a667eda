from fastapi import APIRouter, Response

from wardiya.api.dependencies import Dispatcher, Session
from wardiya.workflows.board import fetch_board_json
from wardiya.workflows.board_schemas import BoardSnapshot

router = APIRouter(tags=["board"])


@router.get("/board", response_model=BoardSnapshot)
async def get_board(session: Session, _principal: Dispatcher) -> Response:
    """Every shift that is active or may be started. `board:updated` then moves the buses."""
    return Response(await fetch_board_json(session), media_type="application/json")
