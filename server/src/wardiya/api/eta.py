from uuid import UUID

from fastapi import APIRouter

from wardiya.api.dependencies import AnyUser, Context, Session
from wardiya.shifts.access import load_accessible_shift
from wardiya.tracking.estimates import estimate_shift
from wardiya.tracking.schemas import ShiftEstimatesResponse

router = APIRouter(tags=["eta"])


@router.get("/shifts/{shift_id}/estimates")
async def get_shift_estimates(
    context: Context, session: Session, principal: AnyUser, shift_id: UUID
) -> ShiftEstimatesResponse:
    await load_accessible_shift(session, principal, shift_id)
    return await estimate_shift(session, shift_id, context.settings.agency_time_zone)
