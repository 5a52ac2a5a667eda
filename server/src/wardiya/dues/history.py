"""Writing and reading the history of accounts."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.pagination import Page, PageRequest, fetch_page
from wardiya.dues.models import AccountEvent, AccountEventKind, Settlement, SettlementReversal
from wardiya.dues.schemas import AccountEventResponse, RecipientResponse
from wardiya.fares.models import Fare
from wardiya.notifications.models import Notification
from wardiya.users.models import User


def group_by_account(fares: Iterable[Fare]) -> dict[str | None, list[Fare]]:
    groups = defaultdict(list)
    for fare in fares:
        groups[fare.account_key].append(fare)
    return groups


def add_account_events(
    session: AsyncSession, kind: AccountEventKind, fares: Iterable[Fare], **columns: Any
) -> None:
    """Add one event to each account of `fares`. `columns` are further AccountEvent columns."""
    session.add_all(
        AccountEvent(
            account_key=account_key,
            kind=kind,
            fare_ids=[fare.id for fare in account_fares],
            amount=sum(fare.amount for fare in account_fares),
            **columns,
        )
        for account_key, account_fares in group_by_account(fares).items()
    )


async def list_account_events(
    session: AsyncSession, account_key: str, page: PageRequest
) -> Page[AccountEventResponse]:
    statement = (
        select(
            AccountEvent.__table__,
            User.name.label("user_name"),
            Settlement.receipt_number,
            SettlementReversal.id.is_not(None).label("is_reversed"),
        )
        .outerjoin(User, User.id == AccountEvent.user_id)
        .outerjoin(Settlement, Settlement.id == AccountEvent.settlement_id)
        .outerjoin(SettlementReversal, SettlementReversal.settlement_id == Settlement.id)
        .where(AccountEvent.account_key == account_key)
    )
    rows, next_cursor = await fetch_page(
        session, statement, [AccountEvent.occurred_at, AccountEvent.id], page, descending=True
    )
    notification_ids = {notification_id for row in rows for notification_id in row.notification_ids}
    recipient_rows = await session.execute(
        select(
            Notification.id,
            Notification.kind,
            Notification.age_days,
            Notification.read_at,
            User.name,
        )
        .join(User, User.id == Notification.recipient_id)
        .where(Notification.id.in_(notification_ids))
    )
    recipients = {row.id: RecipientResponse.model_validate(row) for row in recipient_rows}
    items = [
        AccountEventResponse(
            **row._mapping, recipients=[recipients[key] for key in row.notification_ids]
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
