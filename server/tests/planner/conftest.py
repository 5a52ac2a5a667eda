import pytest


@pytest.fixture
async def vehicle(factory):
    return await factory.create_vehicle()


@pytest.fixture
def create_shift(factory):
    """A one-hour shift. Takes the arguments of `Factory.create_trips`."""

    async def create(**arguments):
        return (await factory.create_trips(**arguments))[0].shift

    return create
