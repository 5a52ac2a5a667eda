"""ASGI middleware."""

import asyncio
from contextlib import suppress

from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from wardiya.core.clock import get_now
from wardiya.core.errors import ErrorResponse
from wardiya.core.limits import SOCKET_SIGN_IN_TIMEOUT_SEC

_SIGN_IN_TIMEOUT_KEY = "wardiya.sign_in_timeout"

SERVER_TIME_HEADER = "x-server-time"
BODY_TOO_LARGE = ErrorResponse(
    code="body_too_large", message="The request body exceeds the size limit of this operation"
)


class ServerTimeMiddleware:
    """Adds the server's clock, in epoch milliseconds, to every response.

    The app derives its clock offset from the header, and treats a response without it as coming
    from a captive portal or a proxy.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                header = (SERVER_TIME_HEADER.encode(), b"%d" % (get_now().timestamp() * 1000))
                message["headers"] = [*message.get("headers", []), header]
            await send(message)

        await self.app(scope, receive, send_with_time)


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of `max_body_size`, which bypasses the exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_as_json(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == 413:
                is_replaced = (b"content-type", b"application/json") not in message["headers"]
                if is_replaced:
                    await JSONResponse(BODY_TOO_LARGE.model_dump(), 413)(scope, receive, send)
            if not is_replaced:
                await send(message)

        await self.app(scope, receive, send_as_json)


class RequireTlsMiddleware:
    """Refuses instead of redirecting, because a redirected request has already exposed its body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("scheme") in ("http", "ws"):
            error = ErrorResponse(code="tls_required", message="Connect with https or wss")
            await JSONResponse(error.model_dump(), 403)(scope, receive, send)
        else:
            await self.app(scope, receive, send)


class SocketSignInTimeoutMiddleware:
    """Closes a WebSocket that has not signed in within SOCKET_SIGN_IN_TIMEOUT_SEC."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "websocket":
            await self.app(scope, receive, send)
            return
        with suppress(TimeoutError):
            async with asyncio.timeout(SOCKET_SIGN_IN_TIMEOUT_SEC) as timeout:
                await self.app({**scope, _SIGN_IN_TIMEOUT_KEY: timeout}, receive, send)


def cancel_sign_in_timeout(scope: Scope) -> None:
    # The timeout has ended if the socket closed during the token check.
    with suppress(RuntimeError):
        scope[_SIGN_IN_TIMEOUT_KEY].reschedule(None)
