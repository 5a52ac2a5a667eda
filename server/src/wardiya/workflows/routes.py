"""Route edits and deletions, with their effect on shifts and trips."""

import asyncio
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.core.database import load_entity
from wardiya.core.errors import ConflictError, ErrorDetails
from wardiya.routes import service
from wardiya.routes.models import Route, RouteVersion
from wardiya.routes.queries import load_route
from wardiya.routes.schemas import RouteCreate, RouteDeletionResponse, RouteUpdate
from wardiya.routes.versions import build_version
from wardiya.routing.provider import RoutingProvider
from wardiya.shifts.models import OPEN_STATUSES, Shift
from wardiya.trips.models import Trip
from wardiya.trips.planning import replan_scheduled_trips
from wardiya.users.models import User

_NAMED_SHIFT_COUNT = 5


async def _lock_route(session: AsyncSession, route_id: UUID) -> Route:
    """Wait for shifts that are being planned on the route, which hold its row FOR SHARE."""
    await service.lock_route_edits(session)
    await load_entity(session, Route, route_id, for_update=True)
    return await load_route(session, route_id)


async def apply_route_edit(
    session: AsyncSession, route: Route, body: RouteCreate, version: RouteVersion
) -> bool:
    """Store the differences from the locked `route`. Return whether there were any."""
    service.assign_label(route, body)
    is_label_changed = session.is_modified(route)
    if await service.replace_version(session, route, version):
        await replan_scheduled_trips(session, version)
        return True
    return is_label_changed


async def update_route(
    session: AsyncSession, route_id: UUID, body: RouteUpdate, provider: RoutingProvider
) -> Route:
    version = await asyncio.to_thread(build_version, body, provider)
    route = await _lock_route(session, route_id)
    if route.archived_at:
        raise ConflictError("route_archived", f"Route id={route_id} is archived")
    # A retry of an edit whose response was lost has a stale base but no difference.
    is_stale = body.base_version_id not in (None, route.current_version.id)
    if is_stale and not service.has_same_content(route.current_version, version):
        message = f"base_version_id={body.base_version_id} is not the current version"
        raise ConflictError("route_changed", message)
    await apply_route_edit(session, route, body, version)
    await service.link_return_route(session, route, body.return_route_id)
    return route


async def _check_open_shifts(session: AsyncSession, uses_route: ColumnElement[bool]) -> None:
    statement = (
        select(Shift.id, Shift.planned_start, User.name, func.count().over().label("shift_count"))
        .join(Shift.driver)
        .where(Shift.status.in_(OPEN_STATUSES), uses_route)
        .order_by(Shift.planned_start)
        .limit(_NAMED_SHIFT_COUNT)
    )
    if rows := (await session.execute(statement)).all():
        details: ErrorDetails = {
            "shiftCount": rows[0].shift_count,
            "shifts": [
                {
                    "id": str(row.id),
                    "driverName": row.name,
                    "plannedStart": row.planned_start.isoformat(),
                }
                for row in rows
            ],
        }
        shift_ids = ", ".join(str(row.id) for row in rows)
        message = f"The route has {rows[0].shift_count} assigned or active shifts: {shift_ids}"
        raise ConflictError("route_has_shifts", message, details)


async def delete_route(session: AsyncSession, route_id: UUID) -> RouteDeletionResponse:
    route = await _lock_route(session, route_id)
    # A shift on the return route has trips on this one.
    has_trip = exists().where(Trip.route_id == route_id)
    await _check_open_shifts(
        session, or_(Shift.route_id == route_id, has_trip.where(Trip.shift_id == Shift.id))
    )
    await service.link_return_route(session, route, None)
    if await session.scalar(select(has_trip)):
        route.archived_at = route.archived_at or get_now()
        return RouteDeletionResponse(is_archived=True)
    await session.execute(delete(Route).where(Route.id == route_id))
    return RouteDeletionResponse(is_archived=False)
