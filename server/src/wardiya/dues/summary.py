"""The totals at the top of the dispatcher's Dues screen."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.core.jobs import JobRun
from wardiya.dues.ageing import AgeBucket, is_in_bucket, is_overdue
from wardiya.dues.schemas import BucketTotal, DuesSummaryResponse, DueTotal
from wardiya.fares.models import IS_DUE, Fare

REMINDER_JOB_NAME = "notify-overdue-dues"
REMINDER_JOB_STALE_AFTER = timedelta(minutes=5)


def _add_totals(totals: Sequence[DueTotal]) -> DueTotal:
    return DueTotal(
        fare_count=sum(total.fare_count for total in totals),
        amount=sum((total.amount for total in totals), Decimal(0)),
    )


async def _fetch_bucket_totals(session: AsyncSession, now: datetime) -> list[BucketTotal]:
    # Each branch is a range of one index, and one statement gives them all the same snapshot.
    branches = (
        select(
            literal(bucket.value).label("bucket"),
            func.count().label("fare_count"),
            func.coalesce(func.sum(Fare.amount), 0).label("amount"),
        ).where(IS_DUE, is_in_bucket(bucket, now))
        for bucket in AgeBucket
    )
    totals = {row.bucket: row for row in await session.execute(union_all(*branches))}
    return [BucketTotal.model_validate(totals[bucket]) for bucket in AgeBucket]


async def summarize_dues(session: AsyncSession) -> DuesSummaryResponse:
    now = get_now()
    buckets = await _fetch_bucket_totals(session, now)
    accounts = (
        select(func.bool_or(is_overdue(now)).label("is_overdue"))
        .where(IS_DUE)
        .group_by(Fare.account_key)
        .subquery()
    )
    account_counts = await session.execute(
        select(func.count(), func.count().filter(accounts.c.is_overdue)).select_from(accounts)
    )
    account_count, overdue_account_count = account_counts.one()
    checked_at = await session.scalar(
        select(JobRun.succeeded_at).where(JobRun.name == REMINDER_JOB_NAME)
    )
    return DuesSummaryResponse(
        outstanding=_add_totals(buckets),
        overdue=_add_totals(
            [total for total in buckets if total.bucket is not AgeBucket.UNDER_24_HOURS]
        ),
        buckets=buckets,
        account_count=account_count,
        overdue_account_count=overdue_account_count,
        reminders_checked_at=checked_at,
        is_reminder_job_stale=checked_at is None or now - checked_at > REMINDER_JOB_STALE_AFTER,
    )
