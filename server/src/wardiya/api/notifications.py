from typing import Annotated

from fastapi import APIRouter, Query

from wardiya.api.dependencies import AnyUser, Paging, Session
from wardiya.api.queued_write import QueuedWrite
from wardiya.core.pagination import Page
from wardiya.notifications import service
from wardiya.notifications.schemas import NotificationResponse, NotificationsRead

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: Session,
    principal: AnyUser,
    page: Paging,
    is_unread: Annotated[bool, Query(alias="isUnread")] = False,
) -> Page[NotificationResponse]:
    """The caller's notifications, newest first, without those that were withdrawn."""
    return await service.list_notifications(session, principal.id, page, is_unread=is_unread)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    session: Session, principal: AnyUser, body: NotificationsRead
) -> None:
    await service.mark_notifications_read(session, principal.id, body.notifications)


QUEUED_WRITES = {"notification.read": QueuedWrite(mark_notifications_read, NotificationsRead)}
