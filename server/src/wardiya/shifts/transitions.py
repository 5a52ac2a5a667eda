"""State changes of a shift. The caller holds the shift's row lock."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.database import load_entity
from wardiya.core.errors import ConflictError
from wardiya.shifts.assignment import find_overlapping_shifts
from wardiya.shifts.events import emit_shift_updated
from wardiya.shifts.models import OPEN_STATUSES, Shift, ShiftEndSource, ShiftStatus
from wardiya.shifts.queries import find_active_shift
from wardiya.shifts.recording import flag_if_closed, get_window_start
from wardiya.vehicles.models import Vehicle

MISSED_AFTER = timedelta(minutes=60)


def check_shift_status(shift: Shift, expected_status: ShiftStatus) -> None:
    if shift.status is not expected_status:
        raise ConflictError(
            f"shift_not_{expected_status}",
            f"shift_id={shift.id} has status={shift.status}, not {expected_status}",
            {"status": shift.status},
        )


def check_shift_started(shift: Shift) -> None:
    if shift.status is ShiftStatus.ASSIGNED:
        raise ConflictError("shift_not_started", f"shift_id={shift.id} has status=assigned")


async def _can_override_missed(session: AsyncSession, shift: Shift, started_at: datetime) -> bool:
    if shift.status is not ShiftStatus.MISSED or started_at > shift.planned_start + MISSED_AFTER:
        return False
    await load_entity(session, Vehicle, shift.vehicle_id, for_update=True)
    replacements = await find_overlapping_shifts(
        session,
        shift.driver_id,
        shift.vehicle_id,
        shift.planned_start,
        shift.planned_end,
        (*OPEN_STATUSES, ShiftStatus.COMPLETED),
    )
    # A shift that ended early, before this one started, took nothing from it.
    return all(
        other.actual_end is not None and other.actual_end <= started_at for other in replacements
    )


async def apply_driver_start(session: AsyncSession, shift: Shift, started_at: datetime) -> None:
    """Activate the shift, or store `started_at` as history when the shift stays closed."""
    if shift.actual_start is not None:
        raise ConflictError(
            "shift_already_started", f"shift_id={shift.id} has actual_start={shift.actual_start}"
        )
    window_start = get_window_start(shift)
    if started_at < window_start:
        raise ConflictError(
            "shift_start_too_early",
            f"recorded_at={started_at} is before window_start={window_start}",
            {"earliestStart": window_start.isoformat()},
        )
    active_shift = await find_active_shift(session, shift.driver_id)
    if shift.status is ShiftStatus.ASSIGNED and active_shift is not None:
        raise ConflictError("another_shift_active", f"shift_id={active_shift.id} is still active")
    if shift.status is ShiftStatus.ASSIGNED or (
        active_shift is None and await _can_override_missed(session, shift, started_at)
    ):
        shift.status = ShiftStatus.ACTIVE
        emit_shift_updated(session, shift)
    shift.actual_start = started_at
    flag_if_closed(session, shift)


def apply_end(
    session: AsyncSession, shift: Shift, ended_at: datetime, end_source: ShiftEndSource
) -> None:
    """Store the end. A cancelled or missed shift keeps its status."""
    if shift.status is ShiftStatus.ACTIVE:
        shift.status = ShiftStatus.COMPLETED
    shift.actual_end, shift.end_source = ended_at, end_source
    emit_shift_updated(session, shift)


def apply_driver_end(session: AsyncSession, shift: Shift, ended_at: datetime) -> None:
    """The driver's time replaces the job's estimate, but not a dispatcher's decision."""
    check_shift_started(shift)
    if shift.driver_ended_at is not None:
        raise ConflictError(
            "shift_ended", f"shift_id={shift.id} has driver_ended_at={shift.driver_ended_at}"
        )
    flag_if_closed(session, shift)
    shift.driver_ended_at = ended_at
    if shift.end_source is not ShiftEndSource.DISPATCHER:
        apply_end(session, shift, ended_at, ShiftEndSource.DRIVER)
