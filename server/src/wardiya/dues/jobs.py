from datetime import timedelta

from wardiya.core.context import AppContext
from wardiya.core.jobs import Job
from wardiya.dues.digests import BATCH_SIZE, store_digest_batch
from wardiya.dues.summary import REMINDER_JOB_NAME
from wardiya.dues.summary_email import send_daily_email
from wardiya.notifications.events import emit_stored_notifications


async def notify_overdue_dues(context: AppContext) -> None:
    """Events follow the last batch, so a backlog reaches each recipient as one revision."""
    fare_count = BATCH_SIZE
    while fare_count == BATCH_SIZE:
        async with context.database.begin_transaction() as session:
            fare_count = await store_digest_batch(session)
    await emit_stored_notifications(context)


JOBS = [
    Job(REMINDER_JOB_NAME, timedelta(seconds=20), notify_overdue_dues),
    Job("email-overdue-dues", timedelta(minutes=1), send_daily_email),
]
