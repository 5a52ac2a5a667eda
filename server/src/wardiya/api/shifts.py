from uuid import UUID

from fastapi import APIRouter

from wardiya.api.dependencies import AnyUser, Dispatcher, Driver, Session
from wardiya.api.queued_write import QueuedWrite
from wardiya.core.schemas import QueuedBody
from wardiya.shifts.access import load_accessible_shift
from wardiya.shifts.schemas import (
    ShiftCreate,
    ShiftReassign,
    ShiftStateResponse,
    ShiftVehicleChange,
)
from wardiya.trips.details import fetch_shift_detail, fetch_today
from wardiya.trips.schemas import ShiftDetailResponse, TodayResponse
from wardiya.workflows import shift_planning
from wardiya.workflows.shift_driving import record_shift_end, record_shift_start

router = APIRouter(tags=["shifts"])


@router.post("/shifts", status_code=201)
async def create_shift(session: Session, _: Dispatcher, body: ShiftCreate) -> ShiftDetailResponse:
    shift = await shift_planning.plan_shift(session, body)
    return await fetch_shift_detail(session, shift.id)


@router.get("/shifts/today")
async def get_today(session: Session, principal: Driver) -> TodayResponse:
    return await fetch_today(session, principal.id)


@router.get("/shifts/{shift_id}")
async def get_shift(session: Session, principal: AnyUser, shift_id: UUID) -> ShiftDetailResponse:
    await load_accessible_shift(session, principal, shift_id)
    return await fetch_shift_detail(session, shift_id)


@router.post("/shifts/{shift_id}/start")
async def start_shift(
    session: Session, principal: Driver, shift_id: UUID, body: QueuedBody
) -> ShiftStateResponse:
    shift = await record_shift_start(session, principal, shift_id, body)
    return ShiftStateResponse.model_validate(shift)


@router.post("/shifts/{shift_id}/end")
async def end_shift(
    session: Session, principal: AnyUser, shift_id: UUID, body: QueuedBody
) -> ShiftStateResponse:
    """End the running trip and cancel the scheduled ones. Open to the driver and dispatchers."""
    shift = await record_shift_end(session, principal, shift_id, body)
    return ShiftStateResponse.model_validate(shift)


@router.post("/shifts/{shift_id}/cancel")
async def cancel_shift(session: Session, _: Dispatcher, shift_id: UUID) -> ShiftStateResponse:
    return ShiftStateResponse.model_validate(await shift_planning.cancel_shift(session, shift_id))


@router.post("/shifts/{shift_id}/reassign", status_code=201)
async def reassign_shift(
    session: Session, _: Dispatcher, shift_id: UUID, body: ShiftReassign
) -> ShiftDetailResponse:
    """Cancel an assigned shift and return its replacement."""
    shift = await shift_planning.reassign_shift(session, shift_id, body)
    return await fetch_shift_detail(session, shift.id)


@router.post("/shifts/{shift_id}/change-vehicle")
async def change_shift_vehicle(
    session: Session, _: Dispatcher, shift_id: UUID, body: ShiftVehicleChange
) -> ShiftStateResponse:
    shift = await shift_planning.change_vehicle(session, shift_id, body.vehicle_id)
    return ShiftStateResponse.model_validate(shift)


QUEUED_WRITES = {
    "shift.start": QueuedWrite(start_shift, QueuedBody, "shift_id"),
    "shift.end": QueuedWrite(end_shift, QueuedBody, "shift_id"),
}
