"""Learning travel times from the fleet's arrivals."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from wardiya.core.context import AppContext
from wardiya.core.jobs import Job
from wardiya.eta.storage import (
    IS_PREVIOUS_STOP,
    SEGMENT_KEY,
    PreviousStop,
    load_segment_models,
    save_segment_models,
)
from wardiya.routes.models import Stop
from wardiya.trips.models import StopEvent

# Small batches keep the event loop and the locked rows available.
BATCH_SIZE = 300
MAX_BATCH_COUNT = 40
JOB_NAME = "learn-travel-times"

_CLAIM_ARRIVALS = (
    update(StopEvent)
    .where(
        StopEvent.id.in_(
            select(StopEvent.id)
            .where(StopEvent.arrived_at.is_not(None), ~StopEvent.is_learned)
            .order_by(StopEvent.arrived_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
    )
    .values(is_learned=True)
    .returning(StopEvent.id)
    .execution_options(synchronize_session=False)
)

_PreviousEvent = aliased(StopEvent)
_SELECT_OBSERVATIONS = (
    select(
        SEGMENT_KEY.label("segment_key"),
        StopEvent.arrived_at,
        (StopEvent.arrived_at - _PreviousEvent.arrived_at).label("duration"),
        (StopEvent.planned_at - _PreviousEvent.planned_at).label("planned_duration"),
        (_PreviousEvent.arrived_at - _PreviousEvent.planned_at).label("start_delay"),
    )
    .select_from(StopEvent)
    .join(Stop, Stop.id == StopEvent.stop_id)
    .join(PreviousStop, IS_PREVIOUS_STOP)
    .join(
        _PreviousEvent,
        (_PreviousEvent.trip_id == StopEvent.trip_id) & (_PreviousEvent.stop_id == PreviousStop.id),
    )
    .where(_PreviousEvent.arrived_at.is_not(None))
    .order_by(StopEvent.arrived_at)
)


async def _learn_batch(session: AsyncSession, time_zone: ZoneInfo) -> int:
    """Return the number of arrivals claimed."""
    # Two workers that updated one model would overwrite each other's observations.
    if not await session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(JOB_NAME)))):
        return 0
    event_ids = (await session.scalars(_CLAIM_ARRIVALS)).all()
    rows = (await session.execute(_SELECT_OBSERVATIONS.where(StopEvent.id.in_(event_ids)))).all()
    models = await load_segment_models(session, {row.segment_key for row in rows})
    for row in rows:
        models[row.segment_key].add_observation(
            row.duration.total_seconds(),
            row.planned_duration.total_seconds(),
            row.start_delay.total_seconds(),
            row.arrived_at.astimezone(time_zone),
        )
    await save_segment_models(session, models)
    return len(event_ids)


async def learn_travel_times(context: AppContext) -> None:
    for _ in range(MAX_BATCH_COUNT):
        async with context.database.begin_transaction() as session:
            if await _learn_batch(session, context.settings.agency_time_zone) < BATCH_SIZE:
                return


JOBS = [Job(JOB_NAME, timedelta(seconds=20), learn_travel_times)]
