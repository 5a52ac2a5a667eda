"""The HTTP protocol of `wardiya serve`."""

import asyncio
from typing import ClassVar

from uvicorn.protocols.http.httptools_impl import HttpToolsProtocol

MAX_UPGRADES_PER_ITERATION = 4
_UPGRADE_REQUEST_PREFIX = b"GET /socket.io/"


class UpgradeQueueProtocol(HttpToolsProtocol):
    """Parses only a few WebSocket upgrades per iteration of the event loop.

    A fleet that reconnects at once would otherwise delay the positions of the buses that stayed
    connected. Middleware is too late for this: parsing 1,400 upgrades alone takes half a second.
    """

    _semaphore: ClassVar = asyncio.Semaphore(MAX_UPGRADES_PER_ITERATION)
    _upgrade_task: asyncio.Task[None]

    def data_received(self, data: bytes | memoryview) -> None:
        if data[: len(_UPGRADE_REQUEST_PREFIX)] == _UPGRADE_REQUEST_PREFIX:
            self.transport.pause_reading()
            self._upgrade_task = asyncio.create_task(self._parse_upgrade(bytes(data)))
        else:
            super().data_received(data)

    async def _parse_upgrade(self, data: bytes) -> None:
        async with self._semaphore:
            await asyncio.sleep(0)
        if not self.transport.is_closing():
            self.transport.resume_reading()
            super().data_received(data)
