import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from wardiya.api.dependencies import AnyUser, Context, Dispatcher, Paging, Session
from wardiya.core.pagination import Page
from wardiya.routes import queries, service
from wardiya.routes.schemas import (
    RouteCreate,
    RouteDeletionResponse,
    RoutePreviewRequest,
    RoutePreviewResponse,
    RouteResponse,
    RouteSummary,
    RouteUpdate,
)
from wardiya.routes.versions import build_preview
from wardiya.routing.factory import create_routing_provider
from wardiya.routing.provider import RoutingProvider
from wardiya.workflows import routes as route_workflows

router = APIRouter(tags=["routes"])


async def get_routing_provider(context: Context) -> RoutingProvider:
    return create_routing_provider(context.settings)


Routing = Annotated[RoutingProvider, Depends(get_routing_provider)]
Search = Annotated[str, Query(max_length=120)]


@router.post("/routes", status_code=201)
async def create_route(
    session: Session, _: Dispatcher, provider: Routing, body: RouteCreate
) -> RouteResponse:
    return queries.build_route_response(await service.create_route(session, body, provider))


@router.get("/routes")
async def list_routes(
    session: Session, _: AnyUser, page: Paging, search: Search = ""
) -> Page[RouteResponse]:
    return await queries.list_routes(session, search, page)


@router.get("/route-summaries")
async def list_route_summaries(
    session: Session, _: Dispatcher, page: Paging, search: Search = ""
) -> Page[RouteSummary]:
    """The routes without their lines and stops."""
    return await queries.list_route_summaries(session, search, page)


@router.post("/route-previews")
async def preview_route(
    _: Dispatcher, provider: Routing, body: RoutePreviewRequest
) -> RoutePreviewResponse:
    """The line and offsets that saving these stops would produce."""
    return await asyncio.to_thread(build_preview, body, provider)


@router.get("/routes/{route_id}")
async def get_route(session: Session, _: AnyUser, route_id: UUID) -> RouteResponse:
    return queries.build_route_response(await queries.load_route(session, route_id))


@router.put("/routes/{route_id}")
async def update_route(
    session: Session, _: Dispatcher, provider: Routing, route_id: UUID, body: RouteUpdate
) -> RouteResponse:
    route = await route_workflows.update_route(session, route_id, body, provider)
    return queries.build_route_response(route)


@router.delete("/routes/{route_id}")
async def delete_route(session: Session, _: Dispatcher, route_id: UUID) -> RouteDeletionResponse:
    return await route_workflows.delete_route(session, route_id)
