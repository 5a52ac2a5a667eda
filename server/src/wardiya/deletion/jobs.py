from collections.abc import Sequence
from datetime import timedelta
from zoneinfo import ZoneInfo

from fastapi_mail import MessageSchema, MessageType
from sqlalchemy import select

from wardiya.core.clock import get_now
from wardiya.core.context import AppContext
from wardiya.core.jobs import Job
from wardiya.deletion.models import DeletionRequest, DeletionStatus


def _format_email_body(requests: Sequence[DeletionRequest], time_zone: ZoneInfo) -> str:
    """Names no person, because erasure cannot reach a mailbox."""
    lines = [
        f"- A {request.user.role} asked on "
        f"{request.requested_at.astimezone(time_zone):%d %B %Y at %H:%M} (request {request.id})"
        for request in requests
    ]
    return "\n".join(
        [
            "These staff members have asked for their data to be deleted:",
            "",
            *lines,
            "",
            "To review them, open Wardiya as a dispatcher and go to Manage > Deletion requests.",
        ]
    )


async def email_deletion_requests(context: AppContext) -> None:
    """The rows stay locked while the mail is sent. A failure rolls back, so it is retried."""
    settings = context.settings
    if settings.operations_email is None:
        return
    statement = (
        select(DeletionRequest)
        .where(
            DeletionRequest.status == DeletionStatus.RECEIVED, DeletionRequest.emailed_at.is_(None)
        )
        .order_by(DeletionRequest.requested_at)
        .with_for_update(of=DeletionRequest, skip_locked=True)
    )
    async with context.database.begin_transaction() as session:
        requests = (await session.scalars(statement)).all()
        if not requests:
            return
        message = MessageSchema(
            subject=f"New data deletion requests: {len(requests)}",
            recipients=[settings.operations_email],
            body=_format_email_body(requests, settings.agency_time_zone),
            subtype=MessageType.plain,
        )
        await context.mail_sender.send_message(message)
        for request in requests:
            request.emailed_at = get_now()


JOBS = [Job("email-deletion-requests", timedelta(minutes=5), email_deletion_requests)]
