"""Writes that `asyncio.gather` starts together always share a transaction."""

import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import literal_column, select

from tests.support.clients import wait_until
from tests.support.factories import build_queued_payload
from tests.support.shifts import get_time
from wardiya.core.database import load_entity
from wardiya.core.errors import ForbiddenError
from wardiya.core.group_commit import GroupCommitter
from wardiya.fares.models import Fare
from wardiya.fares.schemas import FareCreate
from wardiya.trips.models import Trip
from wardiya.trips.schemas import ArrivalCreate, PassengerCountCreate
from wardiya.trips.writes import TripWrite
from wardiya.users.models import Principal, Role
from wardiya.workflows.trip_records import record_trip_writes


@pytest.fixture
def committer(context):
    return GroupCommitter(context.database, record_trip_writes)


@pytest.fixture
async def trips(factory, driver):
    """Two drivers' trips, whose stops were planned for 20, 15 and 10 minutes ago."""
    return [
        await factory.create_running_trip(driver=user, planned_start=get_time(-20))
        for user in (driver, await factory.create_user())
    ]


def build_principal(trip):
    return Principal(trip.shift.driver_id, Role.DRIVER, uuid4())


def build_fare(trip, driver=None, **fields):
    payload = build_queued_payload(tripId=trip.id, method="cash", amount="5.00", **fields)
    return TripWrite(driver or build_principal(trip), trip.id, FareCreate.model_validate(payload))


def build_arrival(trip, stop_index, recorded_at):
    payload = build_queued_payload(recorded_at, stopId=trip.route_version.stops[stop_index].id)
    return TripWrite(build_principal(trip), trip.id, ArrivalCreate.model_validate(payload))


def build_count(trip, boarded):
    stop_id = trip.route_version.stops[0].id
    payload = build_queued_payload(stopId=stop_id, boarded=boarded, alighted=0)
    return TripWrite(build_principal(trip), trip.id, PassengerCountCreate.model_validate(payload))


async def commit_concurrently(committer, *writes):
    return await asyncio.gather(*map(committer.commit_write, writes), return_exceptions=True)


async def test_concurrent_fares_share_a_transaction(committer, trips, context):
    await commit_concurrently(committer, *map(build_fare, trips))

    async with context.database.begin_transaction() as session:
        statement = select(literal_column("xmin::text")).select_from(Fare)
        first_transaction_id, second_transaction_id = await session.scalars(statement)
    assert first_transaction_id == second_transaction_id


async def test_each_caller_gets_its_own_record(committer, trips):
    fares = await commit_concurrently(committer, *map(build_fare, trips))

    assert [fare.trip_id for fare in fares] == [trip.id for trip in trips]


async def test_two_drivers_may_use_the_same_local_id(committer, trips, factory):
    await commit_concurrently(committer, *(build_fare(trip, localId="1") for trip in trips))

    assert len(await factory.fetch_rows(Fare)) == 2


async def test_repeat_in_the_same_group_returns_the_original(committer, trips):
    writes = [build_fare(trips[0], localId="1") for _ in range(2)]

    fares = await commit_concurrently(committer, *writes)

    assert [fare.id for fare in fares] == [writes[0].record_id] * 2


async def test_access_is_checked_for_each_write_on_a_trip(committer, trips):
    foreign_fare = build_fare(trips[0], driver=build_principal(trips[1]))

    results = await commit_concurrently(committer, build_fare(trips[0]), foreign_fare)

    assert [type(result) for result in results] == [Fare, ForbiddenError]


async def test_internal_error_affects_only_its_own_write(context, trips):
    failing_write, other_write = map(build_fare, trips)

    async def fail_for_one_write(session, writes):
        records = await record_trip_writes(session, writes)
        if failing_write in writes:
            raise RuntimeError
        return records

    committer = GroupCommitter(context.database, fail_for_one_write)

    results = await commit_concurrently(committer, failing_write, other_write)

    assert [type(result) for result in results] == [RuntimeError, Fare]


async def test_failed_group_emits_no_event_twice(committer, trips, clients, driver):
    socket = await clients.connect_socket(driver)
    foreign_fare = build_fare(trips[0], driver=build_principal(trips[1]))
    await commit_concurrently(committer, build_arrival(trips[0], 0, get_time(-19)), foreign_fare)

    await committer.commit_write(build_arrival(trips[0], 1, get_time(-13)))

    await wait_until(lambda: 120 in [event["delaySec"] for event in socket.events["trip:updated"]])
    assert [event["delaySec"] for event in socket.events["trip:updated"]] == [60, 120]


async def test_locked_row_delays_only_its_own_write(committer, trips, context):
    async with context.database.begin_transaction() as session:
        await load_entity(session, Trip, trips[0].id, for_update=True)
        blocked_task, other_task = (
            asyncio.create_task(committer.commit_write(build_arrival(trip, 1, get_time(-13))))
            for trip in trips
        )

        await asyncio.wait_for(other_task, 10)

        assert not blocked_task.done()
    assert (await blocked_task).arrived_at == get_time(-13)


async def test_first_arrival_in_a_group_wins(committer, trips):
    writes = [build_arrival(trips[0], 1, get_time(minutes)) for minutes in (-12, -13)]

    events = await commit_concurrently(committer, *writes)

    assert [event.arrived_at for event in events] == [get_time(-12)] * 2


async def test_furthest_stop_in_a_group_sets_each_delay(committer, trips, factory):
    await commit_concurrently(
        committer,
        build_arrival(trips[0], 2, get_time(-7)),
        build_arrival(trips[0], 1, get_time(-14)),
        build_arrival(trips[1], 1, get_time(-13)),
    )

    assert [(await factory.reload_row(trip)).delay_sec for trip in trips] == [180, 120]


async def test_counts_in_a_group_set_each_load(committer, trips, factory):
    await commit_concurrently(
        committer, build_count(trips[0], 2), build_count(trips[0], 3), build_count(trips[1], 7)
    )

    assert [(await factory.reload_row(trip)).load for trip in trips] == [5, 7]


async def test_load_includes_the_counts_of_concurrent_transactions(context, trips, factory):
    workers = [GroupCommitter(context.database, record_trip_writes) for _ in range(8)]

    await asyncio.gather(*(worker.commit_write(build_count(trips[0], 1)) for worker in workers))

    assert (await factory.reload_row(trips[0])).load == 8
