"""The routes of the demo district."""

from pathlib import Path
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select

from dev_server.seed.logins import SeedUsers
from wardiya.core.context import AppContext
from wardiya.routes.models import Route
from wardiya.routes.schemas import RouteCreate
from wardiya.routes.service import create_route

REPOSITORY_DIRECTORY = Path(__file__).parents[4]


def _read_district_routes() -> list[RouteCreate]:
    content = (REPOSITORY_DIRECTORY / "dev/district/routes.json").read_bytes()
    return TypeAdapter(list[RouteCreate]).validate_json(content)


async def seed_routes(context: AppContext, users: SeedUsers) -> None:
    async with context.database.begin_transaction() as session:
        existing_codes = set(await session.scalars(select(Route.code)))
        bodies = [body for body in _read_district_routes() if body.code not in existing_codes]
        # Two entries with one code are each other's return route.
        route_ids: dict[str, UUID] = {}
        for body in bodies:
            body.return_route_id = route_ids.get(body.code)
            route_ids[body.code] = (await create_route(session, body)).id
