"""Pausing an account's reminders, and moving fares to the right account."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.core.errors import ConflictError, InvalidFieldError
from wardiya.core.idempotency import claim_local_id
from wardiya.dues.events import emit_dues_updated
from wardiya.dues.history import add_account_events, group_by_account
from wardiya.dues.locking import lock_dues
from wardiya.dues.models import AccountEvent, AccountEventKind, AccountPause
from wardiya.dues.schemas import (
    AccountCorrectionCreate,
    AccountResponse,
    PauseResponse,
    PauseUpdate,
)
from wardiya.fares.models import IS_DUE, Fare
from wardiya.fares.service import assign_account
from wardiya.users.models import Principal


async def fetch_account(session: AsyncSession, account_key: str) -> AccountResponse:
    """Accounts are not registered, so every key names one."""
    pause = await session.get(AccountPause, account_key)
    is_active = pause is not None and pause.ends_at > get_now()
    return AccountResponse(
        account_key=account_key, pause=PauseResponse.model_validate(pause) if is_active else None
    )


async def pause_reminders(
    session: AsyncSession,
    dispatcher: Principal,
    account_key: str,
    body: PauseUpdate,
    time_zone: ZoneInfo,
) -> None:
    today = get_now().astimezone(time_zone).date()
    if body.paused_until < today:
        raise InvalidFieldError(
            "pausedUntil", "date_in_past", f"paused_until={body.paused_until} is before {today}"
        )
    if not await session.scalar(select(exists().where(IS_DUE, Fare.account_key == account_key))):
        raise ConflictError("account_has_no_dues", f"account_key={account_key} has no dues")
    ends_at = datetime.combine(body.paused_until + timedelta(days=1), time.min, time_zone)
    values = {"paused_until": body.paused_until, "ends_at": ends_at, "note": body.note}
    await session.execute(
        insert(AccountPause)
        .values(account_key=account_key, **values)
        .on_conflict_do_update(index_elements=[AccountPause.account_key], set_=values)
    )
    event = AccountEvent(
        account_key=account_key,
        kind=AccountEventKind.PAUSED,
        user_id=dispatcher.id,
        paused_until=body.paused_until,
        note=body.note,
    )
    session.add(event)
    await emit_dues_updated(session)


async def resume_reminders(session: AsyncSession, dispatcher: Principal, account_key: str) -> None:
    deleted_key = await session.scalar(
        delete(AccountPause)
        .where(AccountPause.account_key == account_key, AccountPause.ends_at > get_now())
        .returning(AccountPause.account_key)
    )
    if deleted_key is not None:
        kind = AccountEventKind.RESUMED
        session.add(AccountEvent(account_key=account_key, kind=kind, user_id=dispatcher.id))
        await emit_dues_updated(session)


async def correct_account(
    session: AsyncSession, dispatcher: Principal, body: AccountCorrectionCreate
) -> None:
    """Move dues to `body.account_ref`, recording the move in the history of both accounts."""
    claim = await claim_local_id(session, dispatcher.id, body.local_id, "account.correct")
    if claim.is_repeat:
        return
    fares = await lock_dues(session, body.fare_ids)
    for previous_key, account_fares in group_by_account(fares).items():
        previous_ref = account_fares[0].account_ref
        for fare in account_fares:
            assign_account(fare, body.account_ref)
        if account_fares[0].account_key == previous_key:
            continue
        add_account_events(
            session,
            AccountEventKind.MOVED_IN,
            account_fares,
            user_id=dispatcher.id,
            other_account_ref=previous_ref,
        )
        event = AccountEvent(
            account_key=previous_key,
            kind=AccountEventKind.MOVED_OUT,
            user_id=dispatcher.id,
            fare_ids=[fare.id for fare in account_fares],
            amount=sum(fare.amount for fare in account_fares),
            other_account_ref=account_fares[0].account_ref,
        )
        session.add(event)
    await emit_dues_updated(session, fares)
