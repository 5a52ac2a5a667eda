from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Generic, TypeVar
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.schemas import QueuedBody
from wardiya.trips.access import load_accessible_trips
from wardiya.trips.models import Trip
from wardiya.users.models import Principal

BodyT = TypeVar("BodyT", bound=QueuedBody, covariant=True)


@dataclass(frozen=True, eq=False, slots=True)
class TripWrite(Generic[BodyT]):
    """A driver's arrival, count or fare. Compared by identity, so a repeat is a distinct key."""

    driver: Principal
    trip_id: UUID
    body: BodyT
    record_id: UUID = field(default_factory=uuid4)
    """Id of the row that the write inserts, if it inserts one."""


async def load_written_trips(
    session: AsyncSession, writes: Iterable[TripWrite[QueuedBody]]
) -> dict[UUID, Trip]:
    return await load_accessible_trips(session, [(write.driver, write.trip_id) for write in writes])
