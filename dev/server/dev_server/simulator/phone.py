"""The phone of one simulated bus: a client of the public API and socket."""

import asyncio
from datetime import datetime

import httpx
import socketio

from dev_server.seed.logins import LOGINS
from dev_server.simulator.roster import SimulatedBus
from dev_server.simulator.timeline import list_due_writes, locate_bus
from wardiya.api.sync import MAX_SYNC_ITEM_COUNT, SyncRequest
from wardiya.core.clock import get_now
from wardiya.core.rules import LOCATION_UPDATE_INTERVAL_SEC
from wardiya.trips.schemas import TodayResponse


class SimulatedPhone:
    def __init__(self, client: httpx.AsyncClient, bus: SimulatedBus) -> None:
        self._client = client
        self._bus = bus
        self._headers: dict[str, str] = {}
        self._socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)

    async def sign_in(self) -> None:
        credentials = {"staffId": self._bus.staff_id, "password": LOGINS["password"]}
        response = await self._client.post("/auth/login", json=credentials)
        token = response.raise_for_status().json()["accessToken"]
        self._headers = {"Authorization": f"Bearer {token}"}
        await self._socket.connect(
            str(self._client.base_url),
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=10,
        )

    async def report_progress(self, now: datetime) -> None:
        response = await self._client.get("/shifts/today", headers=self._headers)
        shift = TodayResponse.model_validate(response.raise_for_status().json()).shift
        if shift is None:
            return
        if writes := list_due_writes(self._bus, shift, now)[:MAX_SYNC_ITEM_COUNT]:
            body = SyncRequest(items=writes).model_dump(mode="json")
            (await self._client.post("/sync", json=body, headers=self._headers)).raise_for_status()
        if writes or shift.actual_start:
            update = locate_bus(self._bus, shift, now)
            await self._socket.call(update.event_name, update.model_dump(mode="json"))

    async def drive_shifts(self) -> None:
        """Run until a call fails, as it does when the access token expires."""
        while True:
            await self.report_progress(get_now())
            await asyncio.sleep(LOCATION_UPDATE_INTERVAL_SEC)

    async def disconnect(self) -> None:
        await self._socket.disconnect()
