from sqlalchemy import not_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.context import AppContext
from wardiya.core.database import emit_after_commit
from wardiya.core.realtime import ServerEvent, get_user_room
from wardiya.notifications.models import Notification
from wardiya.notifications.schemas import NotificationResponse


class DuePendingEvent(ServerEvent):
    """A new notification or a new revision. It may be emitted more than once."""

    event_name = "due:pending"

    notification: NotificationResponse


class NotificationUpdatedEvent(ServerEvent):
    """A notification was read or withdrawn, or its totals changed."""

    event_name = "notification:updated"

    notification: NotificationResponse


def emit_due_pending(session: AsyncSession, notification: Notification) -> None:
    event = DuePendingEvent(notification=NotificationResponse.model_validate(notification))
    emit_after_commit(session, event, [get_user_room(notification.recipient_id)])


def emit_notification_updated(session: AsyncSession, notification: Notification) -> None:
    event = NotificationUpdatedEvent(notification=NotificationResponse.model_validate(notification))
    emit_after_commit(session, event, [get_user_room(notification.recipient_id)])


async def emit_stored_notifications(context: AppContext) -> None:
    """Emit every committed revision that has not been emitted.

    The flag is committed after the events, so a process that dies in between repeats them.
    """
    async with context.database.begin_transaction() as session:
        notifications = await session.scalars(
            select(Notification)
            .where(not_(Notification.is_emitted))
            .with_for_update(key_share=True, skip_locked=True)
        )
        for notification in notifications:
            if notification.read_at is None and notification.withdrawn_at is None:
                await context.realtime.emit_event(
                    DuePendingEvent(notification=NotificationResponse.model_validate(notification)),
                    [get_user_room(notification.recipient_id)],
                )
            notification.is_emitted = True
