"""Reading routes."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from wardiya.core.errors import NotFoundError
from wardiya.core.pagination import Page, PageRequest, fetch_page
from wardiya.core.text import normalize_identifier
from wardiya.routes.models import Route, RouteVersion, Stop
from wardiya.routes.schemas import RouteResponse, RouteSummary

SELECT_ROUTES = select(Route).options(
    joinedload(Route.current_version, innerjoin=True).selectinload(RouteVersion.stops)
)
_SORT_KEYS = (Route.code, Route.name, Route.id)


async def load_route(session: AsyncSession, route_id: UUID) -> Route:
    """Return the route, archived or not, with `current_version` and its `stops` loaded."""
    route = await session.scalar(SELECT_ROUTES.where(Route.id == route_id))
    if route is None:
        raise NotFoundError("Route", route_id)
    return route


def build_route_response(route: Route) -> RouteResponse:
    version = route.current_version
    return RouteResponse.model_validate(
        {
            "id": route.id,
            "code": route.code,
            "name": route.name,
            "name_ar": route.name_ar,
            "color": route.color,
            "return_route_id": route.return_route_id,
            "archived_at": route.archived_at,
            "version_id": version.id,
            "polyline": version.polyline,
            "source_polyline": version.source_polyline,
            "is_line_approximate": version.is_line_approximate,
            "length_m": version.length_m,
            "run_time_sec": version.run_time_sec,
            "maneuvers": version.maneuvers,
            "stop_count": len(version.stops),
            "stops": version.stops,
        }
    )


def _build_conditions(search: str) -> list[ColumnElement[bool]]:
    columns = (Route.code, Route.name, Route.name_ar)
    word_conditions = (
        or_(*(column.icontains(word, autoescape=True) for column in columns))
        for word in normalize_identifier(search).split()
    )
    return [Route.archived_at.is_(None), *word_conditions]


async def list_routes(session: AsyncSession, search: str, page: PageRequest) -> Page[RouteResponse]:
    statement = SELECT_ROUTES.where(*_build_conditions(search))
    rows, next_cursor = await fetch_page(session, statement, _SORT_KEYS, page)
    return Page(items=[build_route_response(row.Route) for row in rows], next_cursor=next_cursor)


async def list_route_summaries(
    session: AsyncSession, search: str, page: PageRequest
) -> Page[RouteSummary]:
    stop_count = select(func.count()).where(Stop.route_version_id == RouteVersion.id)
    statement = (
        select(
            *Route.__table__.columns,
            RouteVersion.length_m,
            RouteVersion.run_time_sec,
            RouteVersion.is_line_approximate,
            stop_count.scalar_subquery().label("stop_count"),
        )
        .join_from(Route, RouteVersion, Route.current_version)
        .where(*_build_conditions(search))
    )
    rows, next_cursor = await fetch_page(session, statement, _SORT_KEYS, page)
    return Page(items=[RouteSummary.model_validate(row) for row in rows], next_cursor=next_cursor)
