from uuid import UUID

from fastapi import APIRouter

from wardiya.api.dependencies import Dispatcher, Paging, Session
from wardiya.core.pagination import Page
from wardiya.dues import settlements
from wardiya.dues.schemas import (
    ReversalCreate,
    ReversalResponse,
    SearchText,
    SettlementCreate,
    SettlementResponse,
)

router = APIRouter(tags=["settlements"])


@router.post("/settlements", status_code=201)
async def create_settlement(
    session: Session, principal: Dispatcher, body: SettlementCreate
) -> SettlementResponse:
    return await settlements.settle_fares(session, principal, body)


@router.get("/settlements")
async def list_settlements(
    session: Session, _: Dispatcher, page: Paging, search: SearchText | None = None
) -> Page[SettlementResponse]:
    """Settlements that were not undone, newest first."""
    return await settlements.list_settlements(session, search, page)


@router.post("/settlements/{settlement_id}/reversal", status_code=201)
async def reverse_settlement(
    session: Session, principal: Dispatcher, settlement_id: UUID, body: ReversalCreate
) -> ReversalResponse:
    reversal = await settlements.reverse_settlement(session, principal, settlement_id, body)
    return ReversalResponse.model_validate(reversal)
