import sys

import pytest
from alembic import command

from tests.support.dues import create_due, fetch_items, post_settlement
from tests.support.shifts import fetch_trip, post_count
from wardiya.core.migrations import build_alembic_config


def test_migrations_match_the_models(settings, capsys):
    config = build_alembic_config(settings.database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


@pytest.fixture
def upgrade_from_first_release(settings):
    """Reduce the stored rows to the schema of 1.0.0, then upgrade them."""

    def upgrade_database():
        config = build_alembic_config(settings.database_url)
        command.downgrade(config, "0001")
        command.upgrade(config, "head")

    return upgrade_database


@pytest.mark.parametrize("search", ["AC-102", "B-7", "02", "7", "2140", "C09"])
async def test_upgrade_keeps_settlements_searchable(
    upgrade_from_first_release, factory, dispatcher_client, search
):
    trip = await factory.create_running_trip(
        vehicle=await factory.create_vehicle(fleet_no="2140"),
        route_version=await factory.create_route_version(code="C09"),
    )
    dues = [await create_due(factory, trip, account_ref=ref) for ref in ("AC-102", "B-7")]
    settlement = (await post_settlement(dispatcher_client, *dues)).json()

    upgrade_from_first_release()

    assert await fetch_items(dispatcher_client, "/settlements", search=search) == [settlement]


@pytest.mark.parametrize(("alighted", "expected_load"), [(1, 3), (6, 0)])
async def test_upgrade_keeps_the_load(
    upgrade_from_first_release, driver_client, running_trip, alighted, expected_load
):
    await post_count(driver_client, running_trip, boarded=40, localId="mistake")
    await post_count(driver_client, running_trip, boarded=4, replacesLocalId="mistake")
    await post_count(driver_client, running_trip, 1, alighted=alighted)

    upgrade_from_first_release()

    assert (await fetch_trip(driver_client, running_trip))["load"] == expected_load
