import asyncio

import pytest
from click.testing import CliRunner

from wardiya.api_keys.models import ApiKey
from wardiya.cli import main


@pytest.fixture
def run_command(context):
    environment = {
        "DATABASE_URL": context.settings.database_url,
        "JWT_SECRET": context.settings.jwt_secret.get_secret_value(),
    }
    return lambda *arguments: asyncio.to_thread(CliRunner(env=environment).invoke, main, arguments)


@pytest.fixture
async def key(run_command):
    return (await run_command("create-api-key", "gates")).stdout.splitlines()[-1]


async def get_feed_status(client, key):
    response = await client.get("/gtfs-realtime/vehicle-positions", headers={"X-API-Key": key})
    return response.status_code


async def test_printed_key_is_accepted(anonymous_client, key):
    assert await get_feed_status(anonymous_client, key) == 200


async def test_key_is_not_stored_in_plain_text(factory, key):
    (row,) = await factory.fetch_rows(ApiKey)

    assert key not in str(vars(row))


async def test_revoked_key_is_refused(anonymous_client, run_command, key):
    await run_command("revoke-api-key", "gates")

    assert await get_feed_status(anonymous_client, key) == 401


async def test_revoked_name_gets_a_new_key_only(anonymous_client, run_command, key):
    await run_command("revoke-api-key", "gates")

    new_key = (await run_command("create-api-key", "gates")).stdout.splitlines()[-1]

    statuses = [await get_feed_status(anonymous_client, value) for value in (key, new_key)]
    assert statuses == [401, 200]


async def test_name_with_an_active_key_is_refused(run_command, key):
    result = await run_command("create-api-key", "gates")

    assert (result.exit_code, "revoke it first" in result.stderr) == (1, True)


async def test_revoking_an_unknown_name_fails(run_command):
    result = await run_command("revoke-api-key", "gates")

    assert (result.exit_code, "has no active key" in result.stderr) == (1, True)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/ratings"),
        ("POST", "/staff-tokens/verify"),
        ("GET", "/gtfs-realtime/vehicle-positions"),
    ],
)
async def test_platform_call_refuses_a_users_token(dispatcher_client, method, path):
    response = await dispatcher_client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_api_key")
