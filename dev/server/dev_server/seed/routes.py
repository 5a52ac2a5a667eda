"""The routes of the demo district, or of the GTFS feed at DEV_GTFS_PATH."""

import os
from pathlib import Path
from uuid import UUID

import click
from pydantic import TypeAdapter
from sqlalchemy import select

from dev_server.seed.logins import SeedUsers
from wardiya.commands.runner import report_errors
from wardiya.core.context import AppContext
from wardiya.routes.models import Route
from wardiya.routes.schemas import RouteCreate
from wardiya.routes.service import create_route
from wardiya.workflows.routes_import import import_feed

REPOSITORY_DIRECTORY = Path(__file__).parents[4]


def _read_district_routes() -> list[RouteCreate]:
    content = (REPOSITORY_DIRECTORY / "dev/district/routes.json").read_bytes()
    return TypeAdapter(list[RouteCreate]).validate_json(content)


async def _seed_district(context: AppContext) -> None:
    async with context.database.begin_transaction() as session:
        if await session.scalar(select(Route.id).limit(1)):
            return
        # Two entries with one code are each other's return route.
        route_ids: dict[str, UUID] = {}
        for body in _read_district_routes():
            body.return_route_id = route_ids.get(body.code)
            route_ids[body.code] = (await create_route(session, body)).id


async def seed_routes(context: AppContext, users: SeedUsers) -> None:
    if not (gtfs_path := os.environ.get("DEV_GTFS_PATH")):
        await _seed_district(context)
        return
    feed_path = REPOSITORY_DIRECTORY / gtfs_path
    if not feed_path.exists():
        raise click.ClickException(f"DEV_GTFS_PATH={feed_path} does not exist")
    with report_errors():
        await import_feed(context, feed_path, report_progress=lambda _: None)
