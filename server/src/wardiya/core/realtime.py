"""The Socket.IO server, its rooms and the base classes of event payloads."""

import asyncio
import logging
from collections.abc import AsyncIterator, Sequence
from functools import cached_property
from typing import ClassVar
from uuid import UUID

import socketio
import structlog
from pydantic_core import to_json
from redis.asyncio import Redis
from redis.exceptions import RedisError

from wardiya.core.limits import MAX_SOCKET_MESSAGE_BYTES
from wardiya.core.schemas import ApiModel

logger = structlog.get_logger()

RESUBSCRIBE_INTERVAL_SEC = 1
# A request waits for the events that it publishes, so a silent Redis must fail quickly.
_REDIS_OPTIONS = {"socket_timeout": 1, "socket_connect_timeout": 1}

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


class _ModelJson:
    """The JSON module of the packets and of Redis messages. It encodes a model in one pass."""

    loads = staticmethod(socketio.packet.Packet.json.loads)

    @staticmethod
    def dumps(value: object, **_options: object) -> str:
        return to_json(value).decode()


class _TextPacket(socketio.packet.Packet):  # type: ignore[misc]
    json = _ModelJson
    # No event has binary data, and searching each payload for it is slow.
    uses_binary_events = False
    allow_binary_packets = False


class _LocalManager(socketio.AsyncManager):  # type: ignore[misc]
    @cached_property
    def _rooms_by_socket_id(self) -> dict[str, set[str | None]]:
        return {}

    def basic_enter_room(
        self, sid: str, namespace: str, room: str | None, eio_sid: str | None = None
    ) -> None:
        super().basic_enter_room(sid, namespace, room, eio_sid)
        self._rooms_by_socket_id.setdefault(sid, set()).add(room)

    def basic_disconnect(self, sid: str, namespace: str, **_: object) -> None:
        """The base method searches every room, which makes a fleet's disconnect quadratic."""
        for room in self._rooms_by_socket_id.pop(sid, ()):
            self.basic_leave_room(sid, namespace, room)
        self.callbacks.pop(sid, None)
        for pending_ids in (self.pending_connect, self.pending_disconnect):
            if sid in pending_ids.get(namespace, ()):
                pending_ids[namespace].remove(sid)

    async def close_room(self, room: str | None, namespace: str) -> None:
        """Disconnect the room's sockets. The Redis manager calls this on every worker."""
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace, ignore_queue=True)


class _RedisManager(socketio.AsyncRedisManager, _LocalManager):  # type: ignore[misc]
    async def _listen(self) -> AsyncIterator[bytes]:
        """Yield the other workers' messages, and disconnect every socket after an outage.

        Redis keeps no message for an absent subscriber. A phone that reconnects is authenticated
        again and refetches its data, which replaces the missed revocations and events.
        """
        has_missed_messages = False
        while True:
            try:
                async with (
                    Redis.from_url(self.redis_url, socket_keepalive=True) as client,
                    client.pubsub() as subscription,
                ):
                    await subscription.subscribe(self.channel)
                    async for message in subscription.listen():
                        if message["type"] == "message":
                            yield message["data"]
                            continue
                        if has_missed_messages:
                            logger.info("redis_resubscribed")
                            await _LocalManager.close_room(self, None, "/")
                        # redis-py can reconnect by itself, which only a second confirmation shows.
                        has_missed_messages = True
            except RedisError as error:
                logger.warning("redis_unavailable", error_type=type(error).__name__)
                has_missed_messages = True
                await asyncio.sleep(RESUBSCRIBE_INTERVAL_SEC)


class Realtime:
    def __init__(self, redis_url: str | None) -> None:
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=(
                _RedisManager(redis_url, redis_options=_REDIS_OPTIONS)
                if redis_url
                else _LocalManager()
            ),
            max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
            # Without loggers, the libraries add handlers that write plain text.
            logger=logging.getLogger("socketio"),
            engineio_logger=logging.getLogger("engineio"),
            serializer=_TextPacket,
            transports=["websocket"],
            # The handshake carries a token and no cookie, so the Origin header grants nothing.
            cors_allowed_origins=[],
        )

    async def emit_event(self, event: ServerEvent, rooms: Sequence[str]) -> None:
        # Socket.IO treats an empty recipient list as every connected client.
        if rooms:
            await self.server.emit(event.event_name, event, to=list(rooms))

    async def disconnect_room(self, room: str) -> None:
        await self.server.close_room(room)
