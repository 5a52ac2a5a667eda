import asyncio

import pytest

from wardiya.api import middleware


@pytest.fixture
def started_scopes(monkeypatch):
    monkeypatch.setattr(middleware, "MIN_UPGRADE_INTERVAL_SEC", 0)
    return []


@pytest.fixture
def app(started_scopes):
    async def record_scope(scope, _receive, _send):
        started_scopes.append(scope["type"])
        if scope.get("stays_open"):
            await asyncio.Event().wait()

    return middleware.UpgradeRateMiddleware(record_scope)


async def test_http_request_does_not_wait_for_upgrades(app, started_scopes):
    await asyncio.gather(*(app({"type": kind}, None, None) for kind in ("websocket", "http")))

    assert started_scopes == ["http", "websocket"]


async def test_open_socket_does_not_block_the_next_upgrade(app, started_scopes):
    open_socket = asyncio.create_task(app({"type": "websocket", "stays_open": True}, None, None))

    await asyncio.wait_for(asyncio.create_task(app({"type": "websocket"}, None, None)), 5)

    open_socket.cancel()
    assert started_scopes == ["websocket", "websocket"]
