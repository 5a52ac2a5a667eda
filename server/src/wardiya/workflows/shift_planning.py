"""A dispatcher plans, cancels and reassigns shifts, and changes their vehicles."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from itertools import zip_longest
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.core.database import load_entity
from wardiya.core.errors import InvalidFieldError
from wardiya.shifts.assignment import (
    check_no_overlap,
    lock_available_driver,
    lock_available_vehicle,
)
from wardiya.shifts.events import emit_shift_updated
from wardiya.shifts.models import Shift, ShiftStatus, VehicleChange
from wardiya.shifts.schemas import ShiftCreate, ShiftReassign
from wardiya.shifts.transitions import check_shift_status
from wardiya.trips.generation import PlannedTrip, generate_trips, load_route_cycle
from wardiya.trips.models import Trip, TripStatus
from wardiya.trips.planning import insert_trips
from wardiya.trips.transitions import change_trip_statuses


def check_not_ended(planned_end: datetime) -> None:
    if planned_end <= get_now():
        raise InvalidFieldError(
            "plannedEnd", "shift_in_past", f"planned_end={planned_end} has passed"
        )


async def _insert_shift(
    session: AsyncSession, shift: Shift, planned_trips: Sequence[PlannedTrip]
) -> Shift:
    check_not_ended(shift.planned_end)
    await lock_available_driver(session, shift.driver_id)
    await lock_available_vehicle(session, shift.vehicle_id)
    await check_no_overlap(
        session, shift.driver_id, shift.vehicle_id, shift.planned_start, shift.planned_end
    )
    session.add(shift)
    await session.flush()
    await insert_trips(session, shift.id, planned_trips)
    emit_shift_updated(session, shift)
    return shift


async def plan_shift(session: AsyncSession, body: ShiftCreate) -> Shift:
    route_cycle = await load_route_cycle(session, body.route_id)
    trips = generate_trips(route_cycle, body.planned_start, body.planned_end, body.headway_minutes)
    if len(body.external_trip_ids) > len(trips):
        raise InvalidFieldError(
            "externalTripIds",
            "too_long",
            f"external_trip_ids has {len(body.external_trip_ids)} items for "
            f"trip_count={len(trips)}",
        )
    trips = [
        replace(trip, external_trip_id=external_trip_id)
        for trip, external_trip_id in zip_longest(trips, body.external_trip_ids)
    ]
    shift = Shift(**body.model_dump(by_alias=False, exclude={"external_trip_ids"}))
    return await _insert_shift(session, shift, trips)


async def cancel_shift(session: AsyncSession, shift_id: UUID) -> Shift:
    shift = await load_entity(session, Shift, shift_id, for_update=True)
    check_shift_status(shift, ShiftStatus.ASSIGNED)
    shift.status = ShiftStatus.CANCELLED
    await change_trip_statuses(session, [shift.id], TripStatus.SCHEDULED, TripStatus.CANCELLED)
    emit_shift_updated(session, shift)
    return shift


async def reassign_shift(session: AsyncSession, shift_id: UUID, body: ShiftReassign) -> Shift:
    """Cancel the shift and return a copy for the new driver, so a shift never changes driver."""
    await lock_available_driver(session, body.driver_id)
    old_shift = await cancel_shift(session, shift_id)
    trip_rows = await session.execute(
        select(
            Trip.route_id,
            Trip.route_version_id,
            Trip.planned_start,
            Trip.planned_end,
            Trip.external_trip_id,
        )
        .where(Trip.shift_id == shift_id)
        .order_by(Trip.seq)
    )
    shift = Shift(
        driver_id=body.driver_id,
        vehicle_id=body.vehicle_id or old_shift.vehicle_id,
        route_id=old_shift.route_id,
        planned_start=old_shift.planned_start,
        planned_end=old_shift.planned_end,
        headway_minutes=old_shift.headway_minutes,
    )
    return await _insert_shift(session, shift, [PlannedTrip(*row) for row in trip_rows])


async def change_vehicle(session: AsyncSession, shift_id: UUID, vehicle_id: UUID) -> Shift:
    shift = await load_entity(session, Shift, shift_id, for_update=True)
    check_shift_status(shift, ShiftStatus.ACTIVE)
    if vehicle_id == shift.vehicle_id:
        return shift
    await lock_available_vehicle(session, vehicle_id)
    await check_no_overlap(session, None, vehicle_id, shift.planned_start, shift.planned_end)
    now = get_now()
    session.add(
        VehicleChange(shift_id=shift.id, previous_vehicle_id=shift.vehicle_id, changed_at=now)
    )
    shift.vehicle_id, shift.vehicle_changed_at = vehicle_id, now
    await session.flush()
    emit_shift_updated(session, shift)
    return shift
