"""Storing planned trips and their stop events."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Uuid,
    any_,
    delete,
    func,
    insert,
    literal,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.routes.models import RouteVersion, Stop
from wardiya.shifts.events import emit_shift_updated
from wardiya.shifts.models import Shift
from wardiya.trips.generation import PlannedTrip
from wardiya.trips.models import StopEvent, Trip, TripStatus


async def _insert_stop_events(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    # make_interval(years, months, weeks, days, hours, minutes, seconds)
    planned_at = Trip.planned_start + func.make_interval(0, 0, 0, 0, 0, 0, Stop.planned_offset_sec)
    rows = (
        select(func.gen_random_uuid(), Trip.id, Stop.id, Stop.seq, planned_at)
        .join_from(Trip, Stop, Stop.route_version_id == Trip.route_version_id)
        .where(condition)
    )
    await session.execute(
        insert(StopEvent).from_select(["id", "trip_id", "stop_id", "seq", "planned_at"], rows)
    )


async def insert_trips(
    session: AsyncSession, shift_id: UUID, planned_trips: Sequence[PlannedTrip]
) -> None:
    session.add_all(
        Trip(shift_id=shift_id, seq=seq, **asdict(planned_trip))
        for seq, planned_trip in enumerate(planned_trips, start=1)
    )
    await session.flush()
    await _insert_stop_events(session, Trip.shift_id == shift_id)


async def assign_route_version(
    session: AsyncSession, route_version: RouteVersion, condition: ColumnElement[bool]
) -> set[UUID]:
    """Plan the matching trips on `route_version`, keeping their ids. Return their shift ids."""
    statement = (
        update(Trip)
        .where(Trip.route_id == route_version.route_id, condition)
        .values(
            route_version_id=route_version.id,
            planned_end=Trip.planned_start + timedelta(seconds=route_version.run_time_sec),
        )
        .returning(Trip.id, Trip.shift_id)
    )
    rows = (
        await session.execute(statement, execution_options={"synchronize_session": False})
    ).all()
    # One array parameter: a busy route has more trips than a statement can have parameters.
    trip_ids = any_(literal([row.id for row in rows], ARRAY(Uuid)))
    await session.execute(delete(StopEvent).where(StopEvent.trip_id == trip_ids))
    await _insert_stop_events(session, Trip.id == trip_ids)
    return {row.shift_id for row in rows}


async def replan_scheduled_trips(session: AsyncSession, route_version: RouteVersion) -> None:
    """Move the route's scheduled trips to `route_version` and tell their drivers."""
    await session.flush()
    shift_ids = await assign_route_version(
        session, route_version, Trip.status == TripStatus.SCHEDULED
    )
    for shift in await session.scalars(select(Shift).where(Shift.id.in_(shift_ids))):
        emit_shift_updated(session, shift)
