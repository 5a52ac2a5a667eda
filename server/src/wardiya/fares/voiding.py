"""Voiding fares."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import clamp_to_now
from wardiya.core.database import load_entity
from wardiya.core.errors import ConflictError, InvalidFieldError
from wardiya.fares.models import Fare, FareStatus, FareVoid
from wardiya.fares.schemas import FareVoidCreate
from wardiya.shifts.models import Shift
from wardiya.shifts.recording import clamp_recorded_at, flag_if_closed
from wardiya.trips.access import load_accessible_trip
from wardiya.users.models import Principal


async def _lock_target_fare(
    session: AsyncSession, principal: Principal, body: FareVoidCreate
) -> Fare | None:
    if body.fare_id is not None:
        return await load_entity(session, Fare, body.fare_id, for_update=True)
    # A local id is unique only per driver, so it names no fare for a dispatcher.
    if body.fare_local_id is None or principal.is_dispatcher:
        raise InvalidFieldError(
            "fareId", "missing", "fare_id is required unless a driver sends fare_local_id"
        )
    return await session.scalar(
        select(Fare)
        .where(Fare.driver_id == principal.id, Fare.local_id == body.fare_local_id)
        .with_for_update(key_share=True)
    )


def _check_shift_not_ended(shift: Shift, recorded_at: datetime) -> None:
    driver_end = shift.driver_ended_at
    if driver_end is not None and recorded_at > driver_end:
        raise ConflictError(
            "shift_ended", f"recorded_at={recorded_at} is after driver_ended_at={driver_end}"
        )


async def create_fare_void(
    session: AsyncSession, principal: Principal, void_id: UUID, body: FareVoidCreate
) -> tuple[FareVoid, Fare | None]:
    """Return the void and its fare, which is None until the fare has synced."""
    fare = await _lock_target_fare(session, principal, body)
    recorded_at = clamp_to_now(body.recorded_at)
    if fare is not None:
        shift = (await load_accessible_trip(session, principal, fare.trip_id)).shift
        if fare.status is FareStatus.SETTLED:
            raise ConflictError("fare_settled", f"fare_id={fare.id} is settled")
        if not principal.is_dispatcher:
            recorded_at = clamp_recorded_at(shift, recorded_at)
            _check_shift_not_ended(shift, recorded_at)
            flag_if_closed(session, shift)
        if fare.voided_at is None:
            fare.voided_at, fare.void_reason = recorded_at, body.reason
    fare_void = FareVoid(
        id=void_id,
        user_id=principal.id,
        driver_id=fare.driver_id if fare else principal.id,
        fare_local_id=fare.local_id if fare else body.fare_local_id,
        reason=body.reason,
        recorded_at=recorded_at,
    )
    session.add(fare_void)
    await session.flush()
    return fare_void, fare
