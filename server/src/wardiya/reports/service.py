"""Filing, answering and resolving reports."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import clamp_to_now, get_now
from wardiya.core.database import load_entity
from wardiya.core.errors import InvalidFieldError
from wardiya.core.idempotency import claim_local_id
from wardiya.messages.schemas import MessageCreate
from wardiya.messages.sending import send_message
from wardiya.reports.events import emit_report_updated
from wardiya.reports.models import Report, ReportStatus
from wardiya.reports.schemas import ReportCreate, ReportReplyCreate
from wardiya.shifts.access import load_accessible_shift
from wardiya.shifts.recording import clamp_recorded_at, find_vehicle_id_at
from wardiya.trips.access import load_accessible_trip
from wardiya.users.models import Principal


async def create_report(session: AsyncSession, driver: Principal, body: ReportCreate) -> UUID:
    if (body.lat is None) != (body.lng is None):
        missing_field = "lat" if body.lat is None else "lng"
        raise InvalidFieldError(missing_field, "missing", "lat and lng must be sent together")
    claim = await claim_local_id(session, driver.id, body.local_id, "report.create")
    if claim.is_repeat:
        return claim.record_id
    report = Report(
        id=claim.record_id,
        driver_id=driver.id,
        category=body.category,
        text=body.text or "",
        lat=body.lat,
        lng=body.lng,
        created_at=clamp_to_now(body.recorded_at),
        local_id=body.local_id,
    )
    shift = None
    if body.trip_id is not None:
        trip = await load_accessible_trip(session, driver, body.trip_id)
        shift = trip.shift
        report.trip_id, report.route_id = trip.id, trip.route_id
        report.created_at = clamp_to_now(clamp_recorded_at(shift, body.recorded_at))
    elif body.shift_id is not None:
        shift = await load_accessible_shift(session, driver, body.shift_id)
        report.route_id = shift.route_id
    if shift is not None:
        report.shift_id = shift.id
        report.vehicle_id = await find_vehicle_id_at(session, shift, report.created_at)
    session.add(report)
    await session.flush()
    emit_report_updated(session, report)
    return report.id


async def reply_to_report(
    session: AsyncSession, dispatcher: Principal, report_id: UUID, body: ReportReplyCreate
) -> None:
    report = await load_entity(session, Report, report_id)
    message = MessageCreate(local_id=body.local_id, body=body.body, to_driver_id=report.driver_id)
    await send_message(session, dispatcher, message, report_id)
    emit_report_updated(session, report)


async def resolve_report(session: AsyncSession, dispatcher: Principal, report_id: UUID) -> None:
    """Resolving twice keeps the first dispatcher and time."""
    report = await load_entity(session, Report, report_id, for_update=True)
    if report.status is ReportStatus.OPEN:
        report.status = ReportStatus.RESOLVED
        report.resolved_at, report.resolved_by_id = get_now(), dispatcher.id
        await session.flush()
        emit_report_updated(session, report)
