from dev_server.seed.logins import SeedUsers
from wardiya.core.context import AppContext


async def seed_profile(context: AppContext, users: SeedUsers) -> None:
    """Add the missing demo profile data."""
