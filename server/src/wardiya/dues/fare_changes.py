"""What recording and voiding a post-paid fare does to dues."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.dues.events import emit_dues_updated
from wardiya.dues.history import add_account_events
from wardiya.dues.models import AccountEvent, AccountEventKind
from wardiya.dues.notification_fares import recount_fares
from wardiya.fares.models import Fare, FareMethod
from wardiya.users.models import Principal


async def handle_fare_change(session: AsyncSession, principal: Principal, fare: Fare) -> None:
    """Call after `principal` has recorded or voided `fare`. A repeated void adds nothing."""
    if fare.method is not FareMethod.POSTPAID:
        return
    is_void_recorded = exists().where(
        AccountEvent.account_key == fare.account_key,
        AccountEvent.kind == AccountEventKind.VOIDED,
        AccountEvent.fare_ids.contains([fare.id]),
    )
    if fare.voided_at is not None and not await session.scalar(select(is_void_recorded)):
        add_account_events(
            session,
            AccountEventKind.VOIDED,
            [fare],
            user_id=principal.id,
            occurred_at=fare.voided_at,
            note=fare.void_reason,
        )
        await recount_fares(session, [fare], are_due=False)
    await emit_dues_updated(session, [fare])
