from datetime import timedelta

from fastapi import APIRouter
from sqlalchemy import select

from wardiya.api.dependencies import Context
from wardiya.core.clock import get_now
from wardiya.core.errors import ConflictError
from wardiya.core.jobs import run_job
from wardiya.dues.ageing import OVERDUE_LEVEL, is_overdue
from wardiya.dues.models import NotificationFare
from wardiya.dues.summary import REMINDER_JOB_NAME
from wardiya.fares.models import IS_DUE, Fare
from wardiya.notifications.events import DuePendingEvent
from wardiya.notifications.models import Notification
from wardiya.notifications.schemas import NotificationResponse
from wardiya.scheduler import JOBS

router = APIRouter()


@router.post("/dues/age")
async def age_newest_due(context: Context) -> list[DuePendingEvent]:
    """Backdate the newest due past 24 hours and run the job. Return the events, for fake push."""
    now = get_now()
    async with context.database.begin_transaction() as session:
        fare = await session.scalar(
            select(Fare).where(IS_DUE, ~is_overdue(now)).order_by(Fare.created_at.desc()).limit(1)
        )
        if fare is None:
            raise ConflictError("no_recent_due", "No due is under 24 hours old; record one first")
        fare.created_at = now - timedelta(days=OVERDUE_LEVEL, seconds=1)
    await run_job(context, JOBS[REMINDER_JOB_NAME])
    async with context.database.begin_transaction() as session:
        notifications = await session.scalars(
            select(Notification)
            .join(NotificationFare)
            .where(NotificationFare.fare_id == fare.id, Notification.age_days == OVERDUE_LEVEL)
        )
        return [
            DuePendingEvent(notification=NotificationResponse.model_validate(notification))
            for notification in notifications
        ]
