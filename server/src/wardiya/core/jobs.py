"""Periodic jobs and the time of their last successful run."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from wardiya.core.clock import get_now
from wardiya.core.context import AppContext
from wardiya.core.models import Base


@dataclass(frozen=True)
class Job:
    """Every worker runs every job, so `run` must claim its rows atomically."""

    name: str
    interval: timedelta
    run: Callable[[AppContext], Awaitable[None]]


class JobRun(Base):
    __tablename__ = "job_runs"

    name: Mapped[str] = mapped_column(primary_key=True)
    succeeded_at: Mapped[datetime]


async def run_job(context: AppContext, job: Job) -> None:
    await job.run(context)
    values = {"succeeded_at": get_now()}
    async with context.database.begin_transaction() as session:
        await session.execute(
            insert(JobRun)
            .values(name=job.name, **values)
            .on_conflict_do_update(index_elements=[JobRun.name], set_=values)
        )
