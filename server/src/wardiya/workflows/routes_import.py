"""Storing a GTFS feed's routes in one transaction."""

import asyncio
from collections import defaultdict, deque
from collections.abc import Callable

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.context import AppContext
from wardiya.gtfs.archive import FeedSource
from wardiya.gtfs.feed import Feed, ImportedRoute, read_feed
from wardiya.gtfs.schemas import ImportResult
from wardiya.routes import service
from wardiya.routes.models import Route, Stop
from wardiya.routes.queries import SELECT_ROUTES
from wardiya.routing.factory import create_routing_provider
from wardiya.workflows.routes import apply_route_edit

_READING_SHARE = 0.8


def _keep_dispatcher_fields(route: Route, imported: ImportedRoute) -> None:
    """Copy from `route` what the feed does not state, such as stop instructions."""
    imported.body.name_ar = imported.body.name_ar or route.name_ar
    if not imported.has_feed_color:
        imported.body.color = route.color
    previous_stops: dict[str, deque[Stop]] = defaultdict(deque)
    for stop in route.current_version.stops:
        previous_stops[stop.name].append(stop)
    for stop in imported.version.stops:
        if previous_stops[stop.name]:
            previous = previous_stops[stop.name].popleft()
            stop.instruction = previous.instruction
            stop.name_ar = stop.name_ar or previous.name_ar
            stop.dwell_sec = stop.dwell_sec or previous.dwell_sec


async def _store_route(
    session: AsyncSession, route: Route | None, imported: ImportedRoute, result: ImportResult
) -> Route:
    result.approximate_count += imported.version.is_line_approximate
    if route is None:
        route = Route(
            gtfs_agency_name=imported.agency_name,
            gtfs_route_id=imported.route_id,
            gtfs_direction_id=imported.direction_id,
        )
        await service.insert_route(session, route, imported.body, imported.version)
        result.created_count += 1
        return route
    _keep_dispatcher_fields(route, imported)
    route.archived_at = None
    if await apply_route_edit(session, route, imported.body, imported.version):
        result.updated_count += 1
    else:
        result.unchanged_count += 1
    return route


async def _store_feed(
    session: AsyncSession, feed: Feed, report_progress: Callable[[float], None]
) -> ImportResult:
    await service.lock_route_edits(session)
    is_imported = Route.gtfs_route_id.is_not(None)
    await session.execute(select(Route.id).where(is_imported).with_for_update(key_share=True))
    existing_routes = {
        (route.gtfs_agency_name, route.gtfs_route_id, route.gtfs_direction_id): route
        for route in await session.scalars(SELECT_ROUTES.where(is_imported))
    }
    result = ImportResult(skipped=feed.skipped)
    for index, directions in enumerate(feed.bus_lines):
        routes = []
        for imported in directions:
            key = (imported.agency_name, imported.route_id, imported.direction_id)
            routes.append(await _store_route(session, existing_routes.get(key), imported, result))
        if len(routes) == 2:
            await service.link_return_route(session, routes[0], routes[1].id)
        report_progress((index + 1) / len(feed.bus_lines))
    return result


async def import_feed(
    context: AppContext, source: FeedSource, report_progress: Callable[[float], None]
) -> ImportResult:
    """Create or update the feed's bus routes. `report_progress` receives values from 0 to 1."""
    feed = await asyncio.to_thread(
        read_feed,
        source,
        create_routing_provider(context.settings),
        lambda fraction: report_progress(fraction * _READING_SHARE),
    )
    async with context.database.begin_transaction() as session:
        return await _store_feed(
            session,
            feed,
            lambda fraction: report_progress(_READING_SHARE + fraction * (1 - _READING_SHARE)),
        )
