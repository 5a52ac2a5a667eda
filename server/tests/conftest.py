"""The real application, served in process on loopback, on a PostgreSQL database of its own."""

import os
from datetime import UTC, datetime
from pathlib import Path

import pytest
import time_machine

from dev_server.databases import create_temporary_database, delete_all_rows
from tests.support.clients import Clients, RecordingMailSender
from tests.support.factories import Factory
from tests.support.servers import serve_in_process
from wardiya.core.context import create_context
from wardiya.core.settings import Settings
from wardiya.main import create_api
from wardiya.users.models import Role
from wardiya.users.passwords import crypt_context

# Tuesday 09:00 in Asia/Dubai.
START_TIME = datetime(2027, 1, 12, 5, 0, tzinfo=UTC)

crypt_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            jwt_secret="a-test-secret-of-at-least-32-characters",
            redis_url=None,
            upload_directory=tmp_path_factory.mktemp("uploads"),
            operations_email="operations@example.com",
        )


@pytest.fixture(scope="session")
def shared_context(settings):
    return create_context(settings, RecordingMailSender())


@pytest.fixture(scope="session")
def api():
    return create_api()


@pytest.fixture(scope="session")
async def server_url(api, shared_context):
    async with serve_in_process(api, shared_context) as url:
        yield url


@pytest.fixture
def clock():
    """Frozen at START_TIME. Advance it with `clock.shift(timedelta(...))`."""
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
async def context(shared_context, server_url, clock):
    """Requests commit for real, so races behave as in production; rows are deleted afterwards."""
    yield shared_context
    shared_context.mail_sender.messages.clear()
    async with shared_context.database.begin_transaction() as session:
        await delete_all_rows(session)


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
async def clients(context, server_url):
    clients = Clients(context, server_url)
    yield clients
    await clients.close_all()


@pytest.fixture
async def driver(factory):
    return await factory.create_user(Role.DRIVER)


@pytest.fixture
async def dispatcher(factory):
    return await factory.create_user(Role.DISPATCHER)


@pytest.fixture
async def anonymous_client(clients):
    return await clients.create_http_client()


@pytest.fixture
async def driver_client(clients, driver):
    return await clients.create_http_client(driver)


@pytest.fixture
async def other_driver_client(clients, factory):
    return await clients.create_http_client(await factory.create_user(Role.DRIVER))


@pytest.fixture
async def dispatcher_client(clients, dispatcher):
    return await clients.create_http_client(dispatcher)


@pytest.fixture
async def running_trip(factory, driver):
    return await factory.create_running_trip(driver=driver)


@pytest.fixture(scope="session")
def transit_data_directory():
    directory = os.environ.get("TRANSIT_DATA_DIRECTORY")
    if not directory:
        pytest.skip("TRANSIT_DATA_DIRECTORY is not set")
    return Path(directory)
