"""Arrivals, counts and fares: the frequent writes, which are applied many at a time."""

from collections import defaultdict
from collections.abc import Awaitable, Callable, Mapping
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.database import EntityT
from wardiya.core.group_commit import GroupCommitter
from wardiya.core.idempotency import ClaimRequest, claim_local_ids
from wardiya.core.models import Entity
from wardiya.core.schemas import QueuedBody
from wardiya.dues.fare_changes import handle_fare_changes
from wardiya.fares.models import Fare
from wardiya.fares.schemas import FareCreate
from wardiya.fares.service import FareWrite, create_fares
from wardiya.metrics.ratings import rate_completed_trip
from wardiya.trips.models import PassengerCount, StopEvent
from wardiya.trips.schemas import ArrivalCreate, PassengerCountCreate
from wardiya.trips.stop_records import (
    ArrivalWrite,
    CountWrite,
    create_passenger_counts,
    lock_stop_events,
    mark_arrivals,
)
from wardiya.trips.writes import TripWrite, load_written_trips

WriteT = TypeVar("WriteT", bound=TripWrite[QueuedBody])
TripWriteCommitter = GroupCommitter[TripWrite[QueuedBody], Entity]


async def _claim_writes(
    session: AsyncSession, kind: str, record_ids: Mapping[WriteT, UUID]
) -> dict[WriteT, UUID]:
    """Return the writes that are repeats, each with the id of its original record."""
    requests = [
        ClaimRequest(write.driver.id, write.body.local_id, record_id)
        for write, record_id in record_ids.items()
    ]
    claims = zip(record_ids, await claim_local_ids(session, kind, requests), strict=True)
    return {write: claim.record_id for write, claim in claims if claim.is_repeat}


async def _load_originals(
    session: AsyncSession, model: type[EntityT], repeats: Mapping[WriteT, UUID]
) -> dict[WriteT, EntityT]:
    if not repeats:
        return {}
    rows = await session.scalars(select(model).where(model.id.in_(repeats.values())))
    originals = {row.id: row for row in rows}
    return {write: originals[record_id] for write, record_id in repeats.items()}


async def _record_arrivals(
    session: AsyncSession, writes: list[ArrivalWrite]
) -> dict[ArrivalWrite, StopEvent]:
    trips = await load_written_trips(session, writes)
    events = await lock_stop_events(session, trips, writes)
    event_ids = {write: event.id for write, event in events.items()}
    repeats = await _claim_writes(session, "trip.arrival", event_ids)
    new_events = {write: event for write, event in events.items() if write not in repeats}
    for trip in await mark_arrivals(session, trips, new_events):
        await rate_completed_trip(session, trip)
    return new_events | await _load_originals(session, StopEvent, repeats)


async def _record_counts(
    session: AsyncSession, writes: list[CountWrite]
) -> dict[CountWrite, PassengerCount]:
    count_ids = {write: write.record_id for write in writes}
    repeats = await _claim_writes(session, "trip.count", count_ids)
    new_writes = [write for write in writes if write not in repeats]
    counts = await create_passenger_counts(session, new_writes)
    return counts | await _load_originals(session, PassengerCount, repeats)


async def _record_fares(session: AsyncSession, writes: list[FareWrite]) -> dict[FareWrite, Fare]:
    fare_ids = {write: write.record_id for write in writes}
    repeats = await _claim_writes(session, "fare.create", fare_ids)
    fares = await create_fares(session, [write for write in writes if write not in repeats])
    await handle_fare_changes(session, {fare: write.driver for write, fare in fares.items()})
    return fares | await _load_originals(session, Fare, repeats)


_RECORD_FUNCTIONS: dict[
    type[QueuedBody], Callable[[AsyncSession, list[Any]], Awaitable[Mapping[Any, Entity]]]
] = {
    ArrivalCreate: _record_arrivals,
    PassengerCountCreate: _record_counts,
    FareCreate: _record_fares,
}


async def record_trip_writes(
    session: AsyncSession, writes: list[TripWrite[QueuedBody]]
) -> dict[TripWrite[QueuedBody], Entity]:
    """Apply the writes of each kind in order. No kind reads what another writes."""
    writes_by_body_type = defaultdict(list)
    for write in writes:
        writes_by_body_type[type(write.body)].append(write)
    records: dict[TripWrite[QueuedBody], Entity] = {}
    for body_type, typed_writes in writes_by_body_type.items():
        records |= await _RECORD_FUNCTIONS[body_type](session, typed_writes)
    return records
