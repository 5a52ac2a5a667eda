"""What recording and voiding a post-paid fare does to dues."""

from collections.abc import Mapping

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.dues.events import emit_dues_updated
from wardiya.dues.history import add_account_events
from wardiya.dues.models import AccountEvent, AccountEventKind
from wardiya.dues.notification_fares import recount_fares
from wardiya.fares.models import Fare, FareMethod
from wardiya.users.models import Principal


async def _record_void(session: AsyncSession, principal: Principal, fare: Fare) -> None:
    is_void_recorded = exists().where(
        AccountEvent.account_key == fare.account_key,
        AccountEvent.kind == AccountEventKind.VOIDED,
        AccountEvent.fare_ids.contains([fare.id]),
    )
    if not await session.scalar(select(is_void_recorded)):
        add_account_events(
            session,
            AccountEventKind.VOIDED,
            [fare],
            user_id=principal.id,
            occurred_at=fare.voided_at,
            note=fare.void_reason,
        )
        await recount_fares(session, [fare], are_due=False)


async def handle_fare_changes(session: AsyncSession, authors: Mapping[Fare, Principal]) -> None:
    """Call after each fare's author has recorded or voided it. A repeated void adds nothing."""
    postpaid_fares = [fare for fare in authors if fare.method is FareMethod.POSTPAID]
    for fare in postpaid_fares:
        if fare.voided_at is not None:
            await _record_void(session, authors[fare], fare)
    if postpaid_fares:
        await emit_dues_updated(session, postpaid_fares)
