from dev_server.seed.logins import SeedUsers
from wardiya.core.context import AppContext


async def seed_shifts(context: AppContext, users: SeedUsers) -> None:
    """Add the missing demo shifts data."""
