import pytest

from tests.access import rules
from tests.access.records import create_records
from tests.support.profile import create_platform_client


@pytest.fixture
async def record_ids(factory, running_trip, driver_client, dispatcher_client):
    return await create_records(factory, running_trip, driver_client, dispatcher_client)


@pytest.fixture
async def caller_clients(
    clients, anonymous_client, other_driver_client, driver_client, dispatcher_client
):
    return {
        rules.ANONYMOUS: anonymous_client,
        rules.API_KEY: await create_platform_client(clients),
        rules.OTHER_DRIVER: other_driver_client,
        rules.OWNER: driver_client,
        rules.DISPATCHER: dispatcher_client,
    }
