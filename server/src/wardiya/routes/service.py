"""Writing routes and their versions."""

import asyncio
from uuid import UUID

from sqlalchemy import func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from wardiya.core.errors import InvalidFieldError
from wardiya.routes.models import Route, RouteVersion
from wardiya.routes.schemas import RouteCreate
from wardiya.routes.versions import build_version
from wardiya.routing.provider import LineRoutingProvider, RoutingProvider


async def lock_route_edits(session: AsyncSession) -> None:
    """Serialize route writes until the transaction ends: one write can change four routes."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("route_edits"))))


async def create_route(
    session: AsyncSession, body: RouteCreate, provider: RoutingProvider | None = None
) -> Route:
    """Return the new route with `current_version` and its `stops` loaded."""
    version = await asyncio.to_thread(build_version, body, provider or LineRoutingProvider())
    await lock_route_edits(session)
    route = Route()
    await insert_route(session, route, body, version)
    await link_return_route(session, route, body.return_route_id)
    return route


async def insert_route(
    session: AsyncSession, route: Route, body: RouteCreate, version: RouteVersion
) -> None:
    assign_label(route, body)
    session.add(route)
    await session.flush()
    await _insert_version(session, route, version)


def assign_label(route: Route, body: RouteCreate) -> None:
    route.code, route.color = body.code, body.color
    route.name, route.name_ar = body.name, body.name_ar


async def _insert_version(session: AsyncSession, route: Route, version: RouteVersion) -> None:
    version.route = route
    for stop in version.stops:
        stop.route_id = route.id
    session.add(version)
    await session.flush()
    set_committed_value(route, "current_version", version)


def _get_content(version: RouteVersion) -> list[object]:
    return [
        {
            column.key: getattr(row, column.key)
            for column in row.__table__.columns
            if column.key not in ("id", "route_id", "route_version_id", "is_current")
        }
        for row in (version, *version.stops)
    ]


def has_same_content(first: RouteVersion, second: RouteVersion) -> bool:
    return _get_content(first) == _get_content(second)


async def replace_version(session: AsyncSession, route: Route, version: RouteVersion) -> bool:
    """Make `version` current, unless it equals the current one. Return whether it was stored."""
    if has_same_content(route.current_version, version):
        return False
    route.current_version.is_current = False
    await session.flush()
    await _insert_version(session, route, version)
    return True


async def link_return_route(
    session: AsyncSession, route: Route, return_route_id: UUID | None
) -> None:
    """Pair two routes in both directions, and unpair their previous return routes."""
    if return_route_id == route.return_route_id:
        return
    return_route = await session.get(Route, return_route_id) if return_route_id else None
    if return_route_id and (not return_route or return_route is route or return_route.archived_at):
        message = f"return_route_id={return_route_id} is not another route in service"
        raise InvalidFieldError("returnRouteId", "invalid_return_route", message)
    pair_ids = [route.id, return_route_id]
    await session.execute(
        update(Route)
        .where(or_(Route.id == route.id, Route.return_route_id.in_(pair_ids)))
        .values(return_route_id=None)
    )
    if return_route:
        route.return_route_id, return_route.return_route_id = return_route.id, route.id
        await session.flush()
