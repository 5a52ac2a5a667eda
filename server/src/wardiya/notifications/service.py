"""Listing notifications and marking them read."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, func, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.core.pagination import Page, PageRequest, fetch_page
from wardiya.notifications.events import emit_notification_updated
from wardiya.notifications.models import Notification
from wardiya.notifications.schemas import NotificationResponse, NotificationRevision

IS_UNREAD = and_(Notification.read_at.is_(None), Notification.withdrawn_at.is_(None))


async def lock_notifications(session: AsyncSession) -> None:
    """Wait for the other transactions that write notifications, and hold them off until commit.

    One fare feeds the digests of many recipients and one digest has many fares, so row locks would
    deadlock. Lock any fare that the transaction must wait for before calling this.
    """
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("notifications"))))


async def list_notifications(
    session: AsyncSession, recipient_id: UUID, page: PageRequest, *, is_unread: bool
) -> Page[NotificationResponse]:
    statement = select(Notification).where(
        Notification.recipient_id == recipient_id,
        IS_UNREAD if is_unread else Notification.withdrawn_at.is_(None),
    )
    rows, next_cursor = await fetch_page(
        session, statement, [Notification.notified_at, Notification.id], page, descending=True
    )
    items = [NotificationResponse.model_validate(row.Notification) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def mark_notifications_read(
    session: AsyncSession, recipient_id: UUID, revisions: Sequence[NotificationRevision]
) -> None:
    """A notification whose revision has risen stays unread: the user has not seen its new fares."""
    await lock_notifications(session)
    notifications = await session.scalars(
        update(Notification)
        .where(
            Notification.recipient_id == recipient_id,
            Notification.read_at.is_(None),
            tuple_(Notification.id, Notification.revision).in_(
                [(item.id, item.revision) for item in revisions]
            ),
        )
        .values(read_at=get_now())
        .returning(Notification)
    )
    for notification in notifications:
        emit_notification_updated(session, notification)
