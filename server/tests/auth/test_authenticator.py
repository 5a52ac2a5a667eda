import asyncio

from wardiya.auth.authenticator import Authenticator
from wardiya.core.errors import UnauthorizedError


async def authenticate_concurrently(context, clients, users):
    tokens = [await clients.create_access_token(user) for user in users]
    calls = map(Authenticator(context).authenticate_token, tokens)
    return await asyncio.gather(*calls, return_exceptions=True)


async def test_concurrent_checks_return_their_own_user(context, clients, driver, dispatcher):
    principals = await authenticate_concurrently(context, clients, [driver, dispatcher])

    assert [(principal.id, principal.role) for principal in principals] == [
        (driver.id, driver.role),
        (dispatcher.id, dispatcher.role),
    ]


async def test_concurrent_checks_refuse_only_the_inactive_user(context, clients, driver, factory):
    users = [await factory.create_user(active=False), driver]

    error, principal = await authenticate_concurrently(context, clients, users)

    assert (type(error), principal.id) == (UnauthorizedError, driver.id)
