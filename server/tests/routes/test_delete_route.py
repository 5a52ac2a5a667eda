from tests.support.routes import create_route
from wardiya.shifts.models import ShiftStatus


async def test_route_without_history_is_deleted(dispatcher_client):
    route = await create_route(dispatcher_client)

    await dispatcher_client.delete(f"/routes/{route['id']}")

    response = await dispatcher_client.get(f"/routes/{route['id']}")
    assert response.status_code == 404


async def test_route_with_history_is_archived(dispatcher_client, factory):
    trip, _ = await factory.create_trips(status=ShiftStatus.COMPLETED)

    await dispatcher_client.delete(f"/routes/{trip.route_id}")

    response = await dispatcher_client.get(f"/routes/{trip.route_id}")
    assert response.json()["archivedAt"] is not None


async def test_archiving_unlinks_the_return_route(dispatcher_client, factory):
    trip, _ = await factory.create_trips(status=ShiftStatus.COMPLETED)
    inbound = await create_route(dispatcher_client, returnRouteId=str(trip.route_id))

    await dispatcher_client.delete(f"/routes/{trip.route_id}")

    response = await dispatcher_client.get(f"/routes/{inbound['id']}")
    assert response.json()["returnRouteId"] is None


async def test_refusal_names_the_future_shifts(dispatcher_client, factory, driver):
    trip, _ = await factory.create_trips(driver=driver)

    response = await dispatcher_client.delete(f"/routes/{trip.route_id}")

    assert response.json()["details"]["shifts"] == [
        {
            "id": str(trip.shift_id),
            "driverName": driver.name,
            "plannedStart": trip.shift.planned_start.isoformat(),
        }
    ]


async def test_route_that_a_shift_uses_as_its_return_is_refused(dispatcher_client, factory):
    outbound = await factory.create_route_version()
    inbound_trip, _ = await factory.create_trips(route_id=outbound.route_id)

    response = await dispatcher_client.delete(f"/routes/{inbound_trip.route_id}")

    assert response.json()["code"] == "route_has_shifts"
