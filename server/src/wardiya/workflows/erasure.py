"""Erasure of one person's data from every feature."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.auth.login import clear_login_failures
from wardiya.core.clock import get_now
from wardiya.core.database import load_entity
from wardiya.core.settings import Settings
from wardiya.deletion.models import DeletionRequest, DeletionStatus
from wardiya.deletion.redaction import ERASED_NAME, build_mention_pattern, redact_mentions
from wardiya.deletion.schemas import ErasurePreview
from wardiya.deletion.service import emit_deletion_updated
from wardiya.dues.models import AccountEvent, AccountPause, SettlementReversal
from wardiya.fares.models import Fare, FareVoid
from wardiya.messages.models import Message
from wardiya.reports.models import Report
from wardiya.routes.models import Stop
from wardiya.shifts.models import Shift
from wardiya.tracking.models import Position
from wardiya.tracking.service import delete_driver_positions
from wardiya.users.models import User
from wardiya.users.photos import delete_photo
from wardiya.users.service import load_user
from wardiya.workflows.driver_accounts import build_driver_response
from wardiya.workflows.driver_deactivation import deactivate_user

FREE_TEXT_COLUMNS = (
    Message.body,
    Report.text,
    FareVoid.reason,
    Stop.instruction,
    SettlementReversal.reason,
    AccountEvent.note,
    AccountPause.note,
)

_IS_FARE_OF_VOID = and_(
    FareVoid.driver_id == Fare.driver_id, FareVoid.fare_local_id == Fare.local_id
)
_IS_PAUSE_OF_EVENT = and_(
    AccountEvent.account_key == AccountPause.account_key, AccountEvent.note == AccountPause.note
)


def _build_message_condition(user_id: UUID) -> ColumnElement[bool]:
    """Matches what the user wrote, and what was written to them alone."""
    return or_(Message.from_id == user_id, Message.thread_driver_id == user_id)


async def preview_erasure(session: AsyncSession, user: User) -> ErasurePreview:
    shift_ids = select(Shift.id).where(Shift.driver_id == user.id)
    conditions = (
        _build_message_condition(user.id),
        Report.driver_id == user.id,
        Position.shift_id.in_(shift_ids),
        Fare.driver_id == user.id,
    )
    counts = (select(func.count()).where(condition).scalar_subquery() for condition in conditions)
    row = (await session.execute(select(*counts))).one()
    message_count, report_count, position_count, fare_count = row
    account = await build_driver_response(session, user)
    return ErasurePreview(
        message_count=message_count,
        report_count=report_count,
        position_count=position_count,
        assigned_shift_count=account.assigned_shift_count,
        has_active_shift=account.has_active_shift,
        kept_fare_count=fare_count,
    )


async def _erase_own_text(session: AsyncSession, user_id: UUID) -> None:
    is_own_note = (AccountEvent.user_id == user_id) & AccountEvent.note.is_not(None)
    for statement in (
        update(Message).where(_build_message_condition(user_id)).values(body=""),
        update(Report).where(Report.driver_id == user_id).values(text="", lat=None, lng=None),
        update(Fare).where(_IS_FARE_OF_VOID, FareVoid.user_id == user_id).values(void_reason=""),
        update(FareVoid).where(FareVoid.user_id == user_id).values(reason=""),
        update(SettlementReversal)
        .where(SettlementReversal.dispatcher_id == user_id)
        .values(reason=""),
        # A pause has no author, so it is found through its event before that loses its note.
        update(AccountPause).where(_IS_PAUSE_OF_EVENT, is_own_note).values(note=""),
        update(AccountEvent).where(is_own_note).values(note=""),
    ):
        await session.execute(statement.execution_options(synchronize_session=False))


async def _erase_mentions(session: AsyncSession, user: User) -> None:
    pattern = build_mention_pattern(user)
    for column in FREE_TEXT_COLUMNS:
        await redact_mentions(session, pattern, column)
    # The join reaches the voided fares by index instead of scanning every fare.
    await redact_mentions(session, pattern, Fare.void_reason, _IS_FARE_OF_VOID)


async def _erase_user(session: AsyncSession, settings: Settings, user: User) -> None:
    """The row stays, anonymous, because shifts, fares and counts refer to it."""
    await deactivate_user(session, user)
    await clear_login_failures(session, user.staff_id)
    await delete_driver_positions(session, user.id)
    await _erase_own_text(session, user.id)
    await _erase_mentions(session, user)
    user.name = ERASED_NAME
    user.staff_id = f"#{user.id.hex[:12]}"
    user.password_hash = None
    user.erased_at = get_now()
    # Last, because a rollback cannot restore the file.
    await delete_photo(settings, user)


async def complete_request(
    session: AsyncSession, settings: Settings, request_id: UUID
) -> DeletionRequest:
    """Erase the requester's data. A repeat changes nothing."""
    request = await load_entity(session, DeletionRequest, request_id, for_update=True)
    if request.status is DeletionStatus.RECEIVED:
        user = await load_user(session, request.user_id, for_update=True)
        await _erase_user(session, settings, user)
        request.status, request.completed_at = DeletionStatus.DONE, get_now()
        emit_deletion_updated(session, request)
    return request
