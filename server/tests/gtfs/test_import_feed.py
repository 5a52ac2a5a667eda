import pytest
from sqlalchemy import update

from tests.support.gtfs import build_feed, edit_feed
from wardiya.core.clock import get_now
from wardiya.routes import service
from wardiya.routes.models import Route, RouteVersion, Stop
from wardiya.routes.queries import load_route
from wardiya.workflows.routes_import import import_feed


async def run_import(context, source):
    return await import_feed(context, source, lambda _: None)


async def load_outbound_route(context, factory):
    [route] = await factory.fetch_rows(Route, Route.gtfs_direction_id == 0)
    async with context.database.begin_transaction() as session:
        return await load_route(session, route.id)


async def test_directions_are_each_others_return_route(context, factory):
    await run_import(context, build_feed())

    first, second = await factory.fetch_rows(Route)
    assert (first.return_route_id, second.return_route_id) == (second.id, first.id)


async def test_importing_the_same_feed_changes_nothing(context, factory):
    await run_import(context, build_feed())

    result = await run_import(context, build_feed())

    assert (result.unchanged_count, len(await factory.fetch_rows(RouteVersion))) == (2, 2)


async def test_importing_a_changed_feed_updates_only_the_changed_route(context):
    await run_import(context, build_feed())

    result = await run_import(context, edit_feed("stops", "Clinic", "Hospital"))

    assert (result.created_count, result.updated_count, result.unchanged_count) == (0, 1, 1)


async def test_importing_again_keeps_stop_instructions(context, factory):
    await run_import(context, build_feed())
    async with context.database.begin_transaction() as session:
        await session.execute(update(Stop).where(Stop.name == "Clinic").values(instruction="Bay 2"))

    await run_import(context, edit_feed("stop_times", "08:10:00", "08:20:00"))

    route = await load_outbound_route(context, factory)
    assert route.current_version.stops[1].instruction == "Bay 2"


async def test_importing_again_replans_scheduled_trips(context, factory):
    await run_import(context, build_feed())
    route = await load_outbound_route(context, factory)
    trip, _ = await factory.create_trips(route_version=route.current_version)

    await run_import(context, edit_feed("stop_times", "08:10:00", "08:20:00"))

    trip = await factory.reload_row(trip)
    assert (trip.planned_end - trip.planned_start).total_seconds() == 1200


async def test_importing_again_restores_an_archived_route(context, factory):
    await run_import(context, build_feed())
    route = await load_outbound_route(context, factory)
    await factory.update_row(route, archived_at=get_now())

    await run_import(context, build_feed())

    assert (await factory.reload_row(route)).archived_at is None


async def test_route_id_of_another_agency_is_another_route(context):
    await run_import(context, build_feed())

    result = await run_import(context, edit_feed("agency", "Creek", "Desert"))

    assert result.created_count == 2


async def test_failure_while_storing_leaves_no_route(context, factory, monkeypatch):
    async def raise_error(*_):
        raise ConnectionError

    monkeypatch.setattr(service, "link_return_route", raise_error)

    with pytest.raises(ConnectionError):
        await run_import(context, build_feed())

    assert await factory.fetch_rows(Route) == []


async def test_progress_rises_to_one(context):
    fractions = []

    await import_feed(context, build_feed(), fractions.append)

    assert fractions == [*sorted(fractions[:-1]), 1]


@pytest.mark.parametrize(
    ("path", "expected_route_count", "expected_skipped_count"),
    [
        ("dubai/district-gtfs.zip", 7, 0),
        ("gtfs/google-sample.zip", 9, 0),
        ("gtfs/cairns.zip", 40, 0),
        ("gtfs/sao-paulo.zip", 10, 13),
    ],
)
async def test_published_feed_is_imported(
    context, transit_data_directory, path, expected_route_count, expected_skipped_count
):
    result = await run_import(context, transit_data_directory / path)

    assert (result.created_count, len(result.skipped)) == (
        expected_route_count,
        expected_skipped_count,
    )
