import asyncio
from itertools import pairwise
from unittest.mock import Mock

import pytest
from uvicorn.protocols.http.httptools_impl import HttpToolsProtocol

from tests.support.clients import wait_until
from wardiya.api.upgrade_queue import MAX_UPGRADES_PER_ITERATION, UpgradeQueueProtocol

UPGRADE_REQUEST = b"GET /socket.io/?EIO=4&transport=websocket HTTP/1.1\r\n"
HTTP_REQUEST = b"GET /health HTTP/1.1\r\n"


@pytest.fixture
def parsed_requests(monkeypatch):
    requests = []
    monkeypatch.setattr(HttpToolsProtocol, "data_received", lambda _, data: requests.append(data))
    return requests


def receive_request(data, is_closing=False):
    protocol = UpgradeQueueProtocol.__new__(UpgradeQueueProtocol)
    protocol.transport = Mock(asyncio.Transport, is_closing=lambda: is_closing)
    protocol.data_received(data)


async def test_http_request_does_not_wait_for_upgrades(parsed_requests):
    receive_request(UPGRADE_REQUEST)
    receive_request(HTTP_REQUEST)

    await wait_until(lambda: len(parsed_requests) == 2)

    assert parsed_requests == [HTTP_REQUEST, UPGRADE_REQUEST]


async def test_upgrades_are_spread_over_loop_iterations(parsed_requests):
    for _ in range(50):
        receive_request(UPGRADE_REQUEST)

    counts = [0]
    while counts[-1] < 50:
        await asyncio.sleep(0)
        counts.append(len(parsed_requests))

    assert max(later - earlier for earlier, later in pairwise(counts)) <= MAX_UPGRADES_PER_ITERATION


async def test_upgrade_of_a_closed_connection_is_not_parsed(parsed_requests):
    receive_request(UPGRADE_REQUEST + b"closed", is_closing=True)
    receive_request(UPGRADE_REQUEST)

    await wait_until(lambda: parsed_requests)

    assert parsed_requests == [UPGRADE_REQUEST]
