"""Demo data. Each step adds only what is missing, so the seed runs at every start."""

from dev_server.seed.dues import seed_dues
from dev_server.seed.fleet import seed_fleet
from dev_server.seed.logins import seed_logins
from dev_server.seed.messages import seed_messages
from dev_server.seed.profile import seed_profile
from dev_server.seed.routes import seed_routes
from dev_server.seed.shifts import seed_shifts
from wardiya.core.context import AppContext


async def seed_database(context: AppContext) -> None:
    async with context.database.begin_transaction() as session:
        users = await seed_logins(session)
    for seed_step in (seed_routes, seed_shifts, seed_fleet, seed_dues, seed_messages, seed_profile):
        await seed_step(context, users)
