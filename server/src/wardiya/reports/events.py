from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.database import emit_after_commit
from wardiya.core.realtime import DISPATCHERS_ROOM, ServerEvent, get_user_room
from wardiya.reports.models import Report, ReportStatus


class ReportUpdatedEvent(ServerEvent):
    """A report was filed, answered or resolved."""

    event_name = "report:updated"

    report_id: UUID
    status: ReportStatus


def emit_report_updated(session: AsyncSession, report: Report) -> None:
    event = ReportUpdatedEvent(report_id=report.id, status=report.status)
    emit_after_commit(session, event, [get_user_room(report.driver_id), DISPATCHERS_ROOM])
