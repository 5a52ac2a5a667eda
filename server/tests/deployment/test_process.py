import json

import httpx
import pytest
from sqlalchemy import text

from benchmarks.support.processes import PROXY_HEADERS
from benchmarks.support.sockets import connect_sockets
from tests.support.dues import post_due
from tests.support.factories import PASSWORD
from tests.support.profile import post_login
from tests.support.servers import run_serve_command
from tests.support.tracking import build_location_payload
from wardiya.tracking.models import Position

ACCOUNT_REF = "AC7731"


@pytest.fixture
def server(context, capfd):
    """`capfd` comes first, so that the process inherits the captured standard error."""
    with run_serve_command(context.settings) as server:
        yield server


@pytest.fixture
async def client(server):
    async with httpx.AsyncClient(
        base_url=server.url, headers=PROXY_HEADERS, timeout=30, trust_env=False
    ) as client:
        yield client


@pytest.fixture
async def tokens(client, driver):
    tokens = (await post_login(client, driver)).json()
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    return tokens


def stop_server(server):
    server.process.terminate()
    server.process.wait(30)


async def test_shutdown_stores_buffered_positions(server, tokens, running_trip, factory):
    async with connect_sockets(server.url, [tokens["accessToken"]]) as (socket,):
        await socket.call_event("location:update", build_location_payload(running_trip))
        stop_server(server)

    assert len(await factory.fetch_rows(Position, Position.trip_id == running_trip.id)) == 1


async def test_ordinary_traffic_logs_nothing_between_start_and_stop(server, client, tokens, capfd):
    await client.get(f"/dues/accounts/{ACCOUNT_REF}")
    async with connect_sockets(server.url, [tokens["accessToken"]]):
        stop_server(server)

    events = [json.loads(line)["event"] for line in capfd.readouterr().err.splitlines()]
    assert events == ["worker_started", "worker_stopped"]


async def test_unexpected_error_is_logged_without_secrets(
    server, client, tokens, running_trip, context, capfd
):
    async with context.database.begin_transaction() as session:
        # PostgreSQL's message for this violation quotes the whole row.
        await session.execute(text("ALTER TABLE fares ADD CONSTRAINT always_fails CHECK (false)"))

    response = await post_due(client, running_trip, ACCOUNT_REF)
    stop_server(server)

    log_text = capfd.readouterr().err
    secrets = [ACCOUNT_REF, PASSWORD, tokens["accessToken"], tokens["refreshToken"]]
    assert response.json()["code"] == "internal_error"
    assert "always_fails" in log_text
    assert [secret for secret in secrets if secret in log_text] == []
