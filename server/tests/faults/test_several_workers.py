import asyncio
from contextlib import ExitStack

import pytest
from redis.asyncio import Redis

from benchmarks.support.processes import find_free_port, run_redis
from tests.support.clients import wait_until
from tests.support.messages import post_message, send_message
from tests.support.servers import run_worker


class RedisInstance:
    def __init__(self):
        self._port = find_free_port()
        self._exit_stack = ExitStack()

    def start(self):
        self.url = self._exit_stack.enter_context(run_redis(self._port))

    def stop(self):
        self._exit_stack.close()

    async def wait_for_subscriber(self):
        async with asyncio.timeout(10), Redis.from_url(self.url) as client:
            while not await client.pubsub_channels():  # noqa: ASYNC110
                await asyncio.sleep(0.01)


@pytest.fixture
def redis():
    redis = RedisInstance()
    redis.start()
    yield redis
    redis.stop()


@pytest.fixture
async def workers(context, redis):
    settings = context.settings.model_copy(update={"redis_url": redis.url})
    async with run_worker(settings) as first, run_worker(settings) as second:
        yield first, second
        # The library never ends its listener, which would outlive this Redis.
        for worker in (first, second):
            if listener := getattr(worker.context.realtime.server.manager, "thread", None):
                listener.cancel()


@pytest.fixture
async def token(workers, driver):
    return await workers[0].create_access_token(driver)


@pytest.fixture
async def socket(workers, redis, token):
    """The driver's socket, on the second worker."""
    socket = await workers[1].connect_socket(token=token)
    await redis.wait_for_subscriber()
    return socket


@pytest.fixture
async def dispatcher_client(workers, dispatcher):
    return await workers[0].create_http_client(dispatcher)


async def test_revoked_session_loses_its_socket_on_another_worker(workers, socket, token):
    client = await workers[0].create_http_client()

    await client.post("/auth/logout", headers={"Authorization": f"Bearer {token}"})

    await wait_until(lambda: not socket.connected)


async def test_write_succeeds_while_redis_is_down(dispatcher_client, redis, driver):
    redis.stop()

    response = await post_message(dispatcher_client, toDriverId=str(driver.id))

    assert response.status_code == 201


async def test_sockets_that_missed_events_are_disconnected_when_redis_returns(socket, redis):
    redis.stop()
    redis.start()

    await wait_until(lambda: not socket.connected)


async def test_events_cross_workers_after_redis_returns(
    workers, socket, redis, dispatcher_client, driver
):
    await send_message(dispatcher_client, toDriverId=str(driver.id))
    redis.stop()
    redis.start()
    await wait_until(lambda: not socket.connected)
    new_socket = await workers[1].connect_socket(driver)

    message = await send_message(dispatcher_client, toDriverId=str(driver.id))

    assert (await new_socket.wait_for_event("message:new"))["id"] == message["id"]
