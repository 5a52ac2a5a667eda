import aiohttp
import pytest

from wardiya.api import middleware


@pytest.fixture
def wait_for_anonymous_socket_to_close(context, server_url, monkeypatch):
    monkeypatch.setattr(middleware, "SOCKET_SIGN_IN_TIMEOUT_SEC", 2)

    async def wait_for_close():
        async with (
            aiohttp.ClientSession(server_url) as client,
            client.ws_connect("/socket.io/?EIO=4&transport=websocket") as websocket,
        ):
            await websocket.receive_str()
            return await websocket.receive(timeout=20)

    return wait_for_close


async def test_socket_that_never_signs_in_is_closed(wait_for_anonymous_socket_to_close):
    message = await wait_for_anonymous_socket_to_close()

    assert message.type is aiohttp.WSMsgType.CLOSE


async def test_signed_in_socket_outlasts_the_timeout(
    wait_for_anonymous_socket_to_close, clients, driver
):
    socket = await clients.connect_socket(driver)

    await wait_for_anonymous_socket_to_close()

    assert socket.connected
