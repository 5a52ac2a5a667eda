import pytest

from wardiya.tracking.tracker import Tracker
from wardiya.users.models import Principal


@pytest.fixture
async def driver_socket(clients, driver):
    return await clients.connect_socket(driver)


@pytest.fixture
def tracker(context):
    """A tracker without background tasks: it publishes and stores only when the test says so."""
    return Tracker(context)


@pytest.fixture
def principal(driver):
    return Principal(driver.id, driver.role, driver.id)
