"""Drive the seeded buses through a dev server's API and sockets."""

import asyncio
from contextlib import suppress

import click
import httpx
from socketio.exceptions import SocketIOError

from dev_server.simulator.phone import SimulatedPhone
from dev_server.simulator.roster import ROSTER, SimulatedBus

RETRY_DELAY_SEC = 3


async def run_bus(client: httpx.AsyncClient, bus: SimulatedBus, login_lock: asyncio.Lock) -> None:
    """Wait for the server, and sign in again after each failure."""
    while True:
        phone = SimulatedPhone(client, bus)
        with suppress(httpx.HTTPError, SocketIOError):
            # One password hash at a time leaves the server free for the developer's sign-in.
            async with login_lock:
                try:
                    await phone.sign_in()
                except httpx.HTTPStatusError as error:
                    if error.response.is_client_error:
                        click.echo(f"staff_id={bus.staff_id} cannot sign in; its bus has stopped")
                        return
                    raise
            await phone.drive_shifts()
        await phone.disconnect()
        await asyncio.sleep(RETRY_DELAY_SEC)


async def run_fleet(url: str) -> None:
    buses = [bus for bus in ROSTER if bus.has_started and bus.has_signal]
    click.echo(f"Simulating {len(buses)} buses on {url}")
    login_lock = asyncio.Lock()
    async with httpx.AsyncClient(base_url=url, timeout=60, trust_env=False) as client:
        await asyncio.gather(*(run_bus(client, bus, login_lock) for bus in buses))


@click.command()
@click.option("--url", default="http://127.0.0.1:8000", show_default=True)
def main(url: str) -> None:
    with suppress(KeyboardInterrupt):
        asyncio.run(run_fleet(url))


main()
