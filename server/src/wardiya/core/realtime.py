"""The Socket.IO server, its rooms and the base classes of event payloads."""

from collections.abc import Sequence
from typing import ClassVar
from uuid import UUID

import socketio

from wardiya.core.schemas import ApiModel

DISPATCHERS_ROOM = "dispatchers"
DRIVERS_ROOM = "drivers"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


class ServerEvent(ApiModel):
    """Payload of an event that the server emits. Subclasses appear in the OpenAPI file."""

    event_name: ClassVar[str]


class ClientEvent(ApiModel):
    """Payload of an event that the app emits. Subclasses appear in the OpenAPI file."""

    event_name: ClassVar[str]


class _TextPacket(socketio.packet.Packet):  # type: ignore[misc]
    """No event has binary data, and searching each payload for it is slow."""

    uses_binary_events = False
    allow_binary_packets = False


class _LocalManager(socketio.AsyncManager):  # type: ignore[misc]
    async def close_room(self, room: str, namespace: str) -> None:
        """Disconnect the room's sockets. The Redis manager calls this on every worker."""
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace, ignore_queue=True)


class _RedisManager(socketio.AsyncRedisManager, _LocalManager):  # type: ignore[misc]
    pass


class Realtime:
    def __init__(self, redis_url: str | None) -> None:
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=_RedisManager(redis_url) if redis_url else _LocalManager(),
            serializer=_TextPacket,
            transports=["websocket"],
            # The handshake carries a token and no cookie, so the Origin header grants nothing.
            cors_allowed_origins=[],
        )

    async def emit_event(self, event: ServerEvent, rooms: Sequence[str]) -> None:
        # Socket.IO treats an empty recipient list as every connected client.
        if rooms:
            await self.server.emit(event.event_name, event.model_dump(mode="json"), to=list(rooms))

    async def disconnect_room(self, room: str) -> None:
        await self.server.close_room(room)
