"""The summary email to operations, daily and on demand."""

import io
from datetime import date, datetime, time
from uuid import UUID

from aiosmtplib import SMTPException
from fastapi_mail import MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail
from sqlalchemy import Uuid, exists, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import Headers, UploadFile

from wardiya.core.clock import get_now
from wardiya.core.context import AppContext
from wardiya.core.errors import UnavailableError
from wardiya.core.rules import CURRENCY
from wardiya.dues.ageing import AgeBucket, is_overdue
from wardiya.dues.events import emit_dues_updated
from wardiya.dues.export import build_file_name, export_dues
from wardiya.dues.filters import is_paused
from wardiya.dues.models import IS_EMAILED_EVENT, AccountEvent, AccountEventKind, DailyEmail
from wardiya.dues.schemas import DuesSummaryResponse, DueTotal
from wardiya.dues.summary import summarize_dues
from wardiya.fares.models import IS_DUE, Fare

DAILY_EMAIL_TIME = time(6)

_BUCKET_LABELS = {
    AgeBucket.UNDER_24_HOURS: "Under 24 hours",
    AgeBucket.DAYS_1_TO_3: "1 to 3 days",
    AgeBucket.DAYS_3_TO_7: "3 to 7 days",
    AgeBucket.DAYS_7_TO_30: "7 to 30 days",
    AgeBucket.OLDER: "Older",
}


def _format_total(total: DueTotal) -> str:
    noun = "fare" if total.fare_count == 1 else "fares"
    return f"{CURRENCY} {total.amount:,.2f} ({total.fare_count:,} {noun})"


def _build_body(summary: DuesSummaryResponse, local_now: datetime) -> str:
    lines = [
        f"Post-paid dues on {local_now:%Y-%m-%d} at {local_now:%H:%M}",
        "",
        f"Outstanding: {_format_total(summary.outstanding)}",
        f"Overdue: {_format_total(summary.overdue)}",
        "",
        *(f"{_BUCKET_LABELS[total.bucket]}: {_format_total(total)}" for total in summary.buckets),
        "",
        "The attached file lists every pending fare, oldest first.",
    ]
    return "\n".join(lines)


async def _record_email(session: AsyncSession, now: datetime, sender_id: UUID | None) -> None:
    accounts = (
        select(
            Fare.account_key,
            literal(AccountEventKind.EMAILED.value),
            literal(now, AccountEvent.occurred_at.type),
            literal(sender_id, Uuid),
            func.sum(Fare.amount),
        )
        .where(IS_DUE)
        .group_by(Fare.account_key)
        # A fixed order keeps two emails from deadlocking.
        .order_by(Fare.account_key)
    )
    updated_columns = ("occurred_at", "user_id", "amount")
    statement = insert(AccountEvent).from_select(
        ("account_key", "kind", *updated_columns), accounts
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[AccountEvent.account_key],
            index_where=IS_EMAILED_EVENT,
            set_={name: statement.excluded[name] for name in updated_columns},
        )
    )


async def send_summary_email(
    context: AppContext, session: AsyncSession, sender_id: UUID | None = None
) -> str:
    """Send the email and return its recipient."""
    recipient = context.settings.operations_email
    if recipient is None:
        raise UnavailableError("mail_not_configured", "OPERATIONS_EMAIL must be set")
    now, time_zone = get_now(), context.settings.agency_time_zone
    summary = await summarize_dues(session)
    attachment = UploadFile(
        io.BytesIO(await export_dues(session, [IS_DUE], now, time_zone)),
        filename=build_file_name(now, time_zone),
        headers=Headers({"content-type": "text/csv"}),
    )
    message = MessageSchema(
        recipients=[NameEmail("Operations", recipient)],
        subject=f"Overdue dues: {_format_total(summary.overdue)}",
        body=_build_body(summary, now.astimezone(time_zone)),
        subtype=MessageType.plain,
        attachments=[attachment],
    )
    await _record_email(session, now, sender_id)
    try:
        await context.mail_sender.send_message(message)
    except (ConnectionErrors, SMTPException) as error:
        raise UnavailableError("mail_unavailable", "The SMTP server did not accept it") from error
    await emit_dues_updated(session)
    return recipient


async def _claim_date(session: AsyncSession, agency_date: date) -> bool:
    statement = insert(DailyEmail).values(agency_date=agency_date).on_conflict_do_nothing()
    return await session.scalar(statement.returning(DailyEmail.agency_date)) is not None


async def send_daily_email(context: AppContext) -> None:
    """A failed send rolls back the claim on the date, so the next run retries it."""
    now = get_now().astimezone(context.settings.agency_time_zone)
    if context.settings.operations_email is None or now.time() < DAILY_EMAIL_TIME:
        return
    has_overdue_dues = select(exists().where(IS_DUE, is_overdue(get_now()), ~is_paused(now)))
    async with context.database.begin_transaction() as session:
        if await _claim_date(session, now.date()) and await session.scalar(has_overdue_dues):
            await send_summary_email(context, session)
