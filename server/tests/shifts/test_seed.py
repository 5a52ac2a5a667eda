from datetime import timedelta

import pytest

from dev_server.seed.logins import seed_logins
from dev_server.seed.routes import seed_routes
from dev_server.seed.shifts import seed_shifts
from tests.support.shifts import post_write
from wardiya.shifts.models import Shift


@pytest.fixture
async def users(context, monkeypatch):
    monkeypatch.setattr("dev_server.seed.shifts.HISTORY_DAY_COUNT", 2)
    async with context.database.begin_transaction() as session:
        users = await seed_logins(session)
    await seed_routes(context, users)
    await seed_shifts(context, users)
    return users


@pytest.mark.parametrize("elapsed_hours", [0, 0.5, 20, 24 * 9])
async def test_seeded_driver_can_start_a_shift_at_any_later_time(
    context, users, clients, clock, elapsed_hours
):
    clock.shift(timedelta(hours=elapsed_hours))
    await seed_shifts(context, users)
    client = await clients.create_http_client(users.driver)
    shift = (await client.get("/shifts/today")).json()["shift"]

    response = await post_write(client, f"/shifts/{shift['id']}/start")

    assert response.json()["status"] == "active"


async def test_second_run_adds_no_shift(context, users, factory):
    shift_count = len(await factory.fetch_rows(Shift))

    await seed_shifts(context, users)

    assert len(await factory.fetch_rows(Shift)) == shift_count
