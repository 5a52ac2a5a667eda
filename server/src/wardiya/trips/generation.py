"""The trips that fit into a shift."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import cycle
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.errors import InvalidFieldError
from wardiya.routes.models import Route, RouteVersion
from wardiya.shifts.schemas import MAX_SHIFT_MINUTES


@dataclass(frozen=True)
class PlannedTrip:
    route_id: UUID
    route_version_id: UUID
    planned_start: datetime
    planned_end: datetime
    external_trip_id: str | None = None


async def _lock_route(session: AsyncSession, route_id: UUID | None) -> Route | None:
    # FOR SHARE makes an edit of the route wait, so that it re-plans the new trips too.
    return await session.scalar(
        select(Route)
        .where(Route.id == route_id, Route.archived_at.is_(None))
        .with_for_update(read=True)
    )


async def load_route_cycle(session: AsyncSession, route_id: UUID) -> list[RouteVersion]:
    """Return the current version of the route, followed by that of its return route if any."""
    route = await _lock_route(session, route_id)
    if route is None:
        raise InvalidFieldError(
            "routeId", "route_unavailable", f"route_id={route_id} is missing or archived"
        )
    return_route = await _lock_route(session, route.return_route_id)
    route_ids = [route.id, return_route.id] if return_route else [route.id]
    versions = await session.scalars(
        select(RouteVersion).where(RouteVersion.route_id.in_(route_ids), RouteVersion.is_current)
    )
    return sorted(versions, key=lambda version: route_ids.index(version.route_id))


def calculate_min_headway_minutes(route_cycle: Sequence[RouteVersion]) -> int:
    return math.ceil(max(version.run_time_sec for version in route_cycle) / 60)


def _check_period(planned_start: datetime, planned_end: datetime) -> None:
    if planned_end <= planned_start:
        raise InvalidFieldError(
            "plannedEnd",
            "end_before_start",
            f"planned_end={planned_end} is not after planned_start={planned_start}",
        )
    if planned_end - planned_start > timedelta(minutes=MAX_SHIFT_MINUTES):
        raise InvalidFieldError(
            "plannedEnd",
            "shift_too_long",
            f"planned_end={planned_end} is over {MAX_SHIFT_MINUTES} minutes after planned_start",
            {"maxHours": MAX_SHIFT_MINUTES // 60},
        )


def generate_trips(
    route_cycle: Sequence[RouteVersion],
    planned_start: datetime,
    planned_end: datetime,
    headway_minutes: int,
) -> list[PlannedTrip]:
    """Return a trip every `headway_minutes` while it ends by `planned_end`; at least one."""
    _check_period(planned_start, planned_end)
    min_minutes = calculate_min_headway_minutes(route_cycle)
    if headway_minutes < min_minutes:
        raise InvalidFieldError(
            "headwayMinutes",
            "headway_too_short",
            f"headway_minutes={headway_minutes} is less than run_time_minutes={min_minutes}",
            {"minMinutes": min_minutes},
        )
    trips: list[PlannedTrip] = []
    for index, version in enumerate(cycle(route_cycle)):
        trip_start = planned_start + timedelta(minutes=headway_minutes * index)
        trip_end = trip_start + timedelta(seconds=version.run_time_sec)
        if trip_end > planned_end:
            break
        trips.append(PlannedTrip(version.route_id, version.id, trip_start, trip_end))
    if not trips:
        run_time_minutes = calculate_min_headway_minutes(route_cycle[:1])
        raise InvalidFieldError(
            "plannedEnd",
            "shift_too_short",
            f"planned_end={planned_end} leaves less than run_time_minutes={run_time_minutes}",
            {"minMinutes": run_time_minutes},
        )
    return trips
