import pytest

from wardiya.core.realtime import DRIVERS_ROOM, Realtime


@pytest.fixture
def manager():
    return Realtime(redis_url=None).server.manager


async def connect_socket(manager, transport_id):
    socket_id = await manager.connect(transport_id, "/")
    await manager.enter_room(socket_id, "/", DRIVERS_ROOM)
    return socket_id


async def test_disconnect_leaves_every_room(manager):
    socket_id = await connect_socket(manager, "first")

    await manager.disconnect(socket_id, "/")

    assert manager.rooms == {}


async def test_disconnect_keeps_other_sockets_in_a_shared_room(manager):
    leaving_id = await connect_socket(manager, "first")
    staying_id = await connect_socket(manager, "second")

    await manager.disconnect(leaving_id, "/")

    assert list(manager.get_participants("/", DRIVERS_ROOM)) == [(staying_id, "second")]


async def test_disconnect_clears_its_pending_state(manager):
    socket_id = await connect_socket(manager, "first")
    manager.pre_disconnect(socket_id, "/")

    await manager.disconnect(socket_id, "/")

    assert not manager.is_pre_disconnected(socket_id, "/")
