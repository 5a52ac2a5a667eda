from datetime import timedelta

from sqlalchemy import delete

from wardiya.core.clock import get_now
from wardiya.core.context import AppContext
from wardiya.core.jobs import Job
from wardiya.tracking.models import LatestPosition, Position

POSITION_RETENTION = timedelta(days=30)


async def delete_expired_positions(context: AppContext) -> None:
    cutoff = get_now() - POSITION_RETENTION
    async with context.database.begin_transaction() as session:
        for model in (Position, LatestPosition):
            await session.execute(delete(model).where(model.recorded_at < cutoff))


JOBS = [Job("delete-expired-positions", timedelta(minutes=10), delete_expired_positions)]
