import asyncio

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from benchmarks.support.postgres import run_postgres
from tests.support.clients import RecordingSocket
from tests.support.factories import Factory, build_queued_payload
from tests.support.servers import run_worker
from tests.support.shifts import get_error


@pytest.fixture(scope="module")
def shared_postgres():
    with run_postgres() as postgres:
        yield postgres


@pytest.fixture
def postgres(shared_postgres):
    if not shared_postgres.is_running:
        shared_postgres.start()
    return shared_postgres


@pytest.fixture
async def clients(settings, postgres):
    async with run_worker(settings.model_copy(update={"database_url": postgres.url})) as clients:
        yield clients


@pytest.fixture
def factory(clients):
    return Factory(clients.context)


async def test_health_is_503_while_the_database_is_down(anonymous_client, postgres):
    postgres.crash()

    assert get_error(await anonymous_client.get("/health")) == (503, "database_unavailable")


async def test_one_failed_request_replaces_every_stale_connection(anonymous_client, postgres):
    await asyncio.gather(*(anonymous_client.get("/health") for _ in range(5)))
    postgres.crash()
    postgres.start()
    await anonymous_client.get("/health")

    responses = await asyncio.gather(*(anonymous_client.get("/health") for _ in range(5)))

    assert [response.status_code for response in responses] == [200] * 5


async def test_handshake_is_refused_while_the_database_is_down(clients, driver, postgres):
    auth = {"token": await clients.create_access_token(driver)}
    socket, refusals = RecordingSocket(), []
    socket.on("connect_error", refusals.append)
    postgres.crash()

    with pytest.raises(SocketConnectionError):
        await socket.connect(
            clients.server_url, auth=auth, transports=["websocket"], wait_timeout=10
        )

    assert refusals == [{"message": "database_unavailable"}]


async def test_event_is_refused_while_the_database_is_down(clients, driver, postgres):
    socket = await clients.connect_socket(driver)
    postgres.crash()

    payload = build_queued_payload(messageId=str(driver.id))
    acknowledgement = await socket.call("message:ack", payload, timeout=10)

    assert acknowledgement["error"]["code"] == "database_unavailable"
