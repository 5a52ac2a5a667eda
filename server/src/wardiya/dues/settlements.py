"""Settling dues and undoing settlements."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.core.database import load_entity
from wardiya.core.errors import ConflictError
from wardiya.core.idempotency import claim_local_id
from wardiya.core.pagination import Page, PageRequest, fetch_page
from wardiya.dues.events import emit_dues_updated
from wardiya.dues.history import add_account_events
from wardiya.dues.locking import IS_REVERSED, lock_dues, lock_fares
from wardiya.dues.models import AccountEventKind, Settlement, SettlementFare, SettlementReversal
from wardiya.dues.notification_fares import recount_fares
from wardiya.dues.schemas import AccountLabel, ReversalCreate, SettlementCreate, SettlementResponse
from wardiya.dues.search import build_settlement_search, list_short_substrings
from wardiya.fares.models import Fare, FareStatus
from wardiya.trips.models import Trip
from wardiya.users.models import Principal, User


async def _build_responses(
    session: AsyncSession, settlements: Sequence[Settlement]
) -> list[SettlementResponse]:
    users = await session.execute(
        select(User.id, User.name).where(User.id.in_({item.dispatcher_id for item in settlements}))
    )
    names = {user.id: user.name for user in users}
    rows = await session.execute(
        select(
            SettlementFare.settlement_id, Fare.id, Fare.amount, Fare.account_key, Fare.account_ref
        )
        .join(Fare, Fare.id == SettlementFare.fare_id)
        .where(SettlementFare.settlement_id.in_([item.id for item in settlements]))
        .order_by(Fare.created_at, Fare.id)
    )
    fares_by_settlement = defaultdict(list)
    for row in rows:
        fares_by_settlement[row.settlement_id].append(row)
    responses = []
    for settlement in settlements:
        fares = fares_by_settlement[settlement.id]
        accounts = {fare.account_key: AccountLabel.model_validate(fare) for fare in fares}
        response = SettlementResponse(
            id=settlement.id,
            dispatcher_id=settlement.dispatcher_id,
            dispatcher_name=names[settlement.dispatcher_id],
            settled_at=settlement.settled_at,
            receipt_number=settlement.receipt_number,
            fare_ids=[fare.id for fare in fares],
            amount=sum((fare.amount for fare in fares), Decimal(0)),
            accounts=list(accounts.values()),
        )
        responses.append(response)
    return responses


async def _create_settlement(
    session: AsyncSession, dispatcher: Principal, settlement_id: UUID, body: SettlementCreate
) -> None:
    fares = await lock_dues(session, body.fare_ids)
    account_keys = sorted({fare.account_key for fare in fares if fare.account_key})
    route_ids = await session.scalars(
        select(Trip.route_id).where(Trip.id.in_({fare.trip_id for fare in fares})).distinct()
    )
    settlement = Settlement(
        id=settlement_id,
        dispatcher_id=dispatcher.id,
        settled_at=get_now(),
        receipt_number=body.receipt_number,
        account_keys=" ".join(account_keys),
        short_substrings=list_short_substrings(account_keys),
        vehicle_ids=list({fare.vehicle_id for fare in fares}),
        route_ids=list(route_ids),
    )
    session.add(settlement)
    await session.flush()
    for fare in fares:
        fare.status = FareStatus.SETTLED
        session.add(SettlementFare(settlement_id=settlement_id, fare_id=fare.id))
    add_account_events(
        session, AccountEventKind.SETTLED, fares, user_id=dispatcher.id, settlement_id=settlement_id
    )
    await recount_fares(session, fares, are_due=False)
    await emit_dues_updated(session, fares)


async def settle_fares(
    session: AsyncSession, dispatcher: Principal, body: SettlementCreate
) -> SettlementResponse:
    """Settle all of `body.fare_ids` or none."""
    claim = await claim_local_id(session, dispatcher.id, body.local_id, "settlement.create")
    if not claim.is_repeat:
        await _create_settlement(session, dispatcher, claim.record_id, body)
    settlement = await session.get_one(Settlement, claim.record_id)
    return (await _build_responses(session, [settlement]))[0]


async def reverse_settlement(
    session: AsyncSession, dispatcher: Principal, settlement_id: UUID, body: ReversalCreate
) -> SettlementReversal:
    """Make the fares due again. They keep their age and the levels that were already notified."""
    claim = await claim_local_id(session, dispatcher.id, body.local_id, "settlement.reverse")
    if claim.is_repeat:
        return await session.get_one(SettlementReversal, claim.record_id)
    await load_entity(session, Settlement, settlement_id, for_update=True)
    if await session.scalar(
        select(Settlement.id).where(Settlement.id == settlement_id, IS_REVERSED)
    ):
        raise ConflictError(
            "settlement_already_reversed", f"settlement_id={settlement_id} has a reversal"
        )
    fare_ids = select(SettlementFare.fare_id).where(SettlementFare.settlement_id == settlement_id)
    fares = await lock_fares(session, Fare.id.in_(fare_ids))
    for fare in fares:
        fare.status = FareStatus.PENDING
    reversal = SettlementReversal(
        id=claim.record_id,
        settlement_id=settlement_id,
        dispatcher_id=dispatcher.id,
        reversed_at=get_now(),
        reason=body.reason,
    )
    session.add(reversal)
    add_account_events(
        session,
        AccountEventKind.REVERSED,
        fares,
        user_id=dispatcher.id,
        settlement_id=settlement_id,
        note=body.reason,
    )
    await recount_fares(session, fares, are_due=True)
    await emit_dues_updated(session, fares)
    return reversal


async def list_settlements(
    session: AsyncSession, search: str | None, page: PageRequest
) -> Page[SettlementResponse]:
    statement = select(Settlement).where(~IS_REVERSED)
    if search:
        statement = statement.where(await build_settlement_search(session, search))
    rows, next_cursor = await fetch_page(
        session, statement, [Settlement.settled_at, Settlement.id], page, descending=True
    )
    items = await _build_responses(session, [row.Settlement for row in rows])
    return Page(items=items, next_cursor=next_cursor)
