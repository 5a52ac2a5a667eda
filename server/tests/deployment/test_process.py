"""One run of `wardiya serve`: a sign-in, a read, a failed fare, a position, then SIGTERM."""

import json
from dataclasses import dataclass
from tempfile import TemporaryFile

import httpx
import pytest
from sqlalchemy import text

from benchmarks.support.processes import PROXY_HEADERS
from benchmarks.support.sockets import connect_sockets
from tests.support.dues import post_due
from tests.support.factories import PASSWORD, Factory
from tests.support.profile import post_login
from tests.support.servers import run_serve_command
from tests.support.shifts import get_error
from tests.support.tracking import build_location_payload
from wardiya.tracking.models import Position

ACCOUNT_REF = "AC7731"


@dataclass(frozen=True)
class ServerRun:
    tokens: dict
    fare_response: httpx.Response
    log_text: str


@pytest.fixture(scope="module")
async def server_run(context):
    factory = Factory(context)
    driver = await factory.create_user()
    trip = await factory.create_running_trip(driver=driver)
    async with context.database.begin_transaction() as session:
        # PostgreSQL's message for this violation quotes the whole row.
        await session.execute(text("ALTER TABLE fares ADD CONSTRAINT always_fails CHECK (false)"))
    with TemporaryFile() as log_file:
        with run_serve_command(context.settings, log_file=log_file) as server:
            async with httpx.AsyncClient(
                base_url=server.url, headers=PROXY_HEADERS, timeout=30, trust_env=False
            ) as client:
                tokens = (await post_login(client, driver)).json()
                client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
                await client.get(f"/dues/accounts/{ACCOUNT_REF}", params={"search": ACCOUNT_REF})
                fare_response = await post_due(client, trip, ACCOUNT_REF)
            async with connect_sockets(server.url, [tokens["accessToken"]]) as (socket,):
                await socket.call_event("location:update", build_location_payload(trip))
                server.process.terminate()
                server.process.wait(30)
        log_file.seek(0)
        return ServerRun(tokens, fare_response, log_file.read().decode())


async def test_shutdown_stores_buffered_positions(server_run, factory):
    assert len(await factory.fetch_rows(Position)) == 1


def test_unexpected_error_gets_a_json_response(server_run):
    assert get_error(server_run.fare_response) == (500, "internal_error")


def test_log_has_a_json_line_only_for_start_failure_and_stop(server_run):
    events = [json.loads(line)["event"] for line in server_run.log_text.splitlines()]

    assert events == ["worker_started", "Exception in ASGI application", "worker_stopped"]


def test_log_names_the_violated_constraint(server_run):
    assert "always_fails" in server_run.log_text


def test_log_has_no_token_password_or_account_reference(server_run):
    tokens = server_run.tokens
    secrets = [ACCOUNT_REF, PASSWORD, tokens["accessToken"], tokens["refreshToken"]]

    assert [secret for secret in secrets if secret in server_run.log_text] == []
