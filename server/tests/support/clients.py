import asyncio
import ssl
from collections import defaultdict
from contextlib import AsyncExitStack
from datetime import timedelta

import httpx
import socketio

from wardiya.auth.sessions import open_session
from wardiya.core.clock import get_now
from wardiya.core.tokens import decode_token, encode_token

# Shared because httpx otherwise loads the CA bundle for every client.
SSL_CONTEXT = ssl.create_default_context()


async def wait_until(predicate, timeout_sec=10):
    async with asyncio.timeout(timeout_sec):
        while not predicate():  # noqa: ASYNC110
            await asyncio.sleep(0.01)


class RecordingMailSender:
    def __init__(self):
        self.messages = []

    async def send_message(self, message):
        self.messages.append(message)


class RecordingSocket(socketio.AsyncClient):
    """Keeps the payloads that it receives in `events`, by event name."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.events = defaultdict(list)
        self.on("*", lambda name, payload: self.events[name].append(payload))

    async def wait_for_event(self, name):
        await wait_until(lambda: self.events[name])
        return self.events[name][-1]


class Clients:
    def __init__(self, context, server_url):
        self.context = context
        self.server_url = server_url
        self.exit_stack = AsyncExitStack()

    async def create_access_token(self, user):
        """The token outlives any shift of the test clock."""
        settings = self.context.settings
        async with self.context.database.begin_transaction() as session:
            tokens = await open_session(session, settings, user.id)
        claims = decode_token(settings, "access", tokens.access_token)
        return encode_token(settings, "access", claims, get_now() + timedelta(days=3650))

    async def create_http_client(self, user=None):
        client = httpx.AsyncClient(
            base_url=self.server_url, verify=SSL_CONTEXT, timeout=60, trust_env=False
        )
        if user is not None:
            client.headers["Authorization"] = f"Bearer {await self.create_access_token(user)}"
        return await self.exit_stack.enter_async_context(client)

    async def connect_socket(self, user=None, token=None):
        socket = RecordingSocket()
        self.exit_stack.push_async_callback(socket.disconnect)
        auth = {"token": token or await self.create_access_token(user)}
        await socket.connect(self.server_url, auth=auth, transports=["websocket"], wait_timeout=10)
        return socket

    async def close_all(self):
        await self.exit_stack.aclose()
