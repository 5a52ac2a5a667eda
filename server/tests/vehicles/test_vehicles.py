import pytest


async def list_fleet_numbers(client, **parameters):
    response = await client.get("/vehicles", params=parameters)
    return [item["fleetNo"] for item in response.json()["items"]]


async def test_list_pages_through_fleet_numbers_in_numeric_order(dispatcher_client, factory):
    for fleet_no in ("10", "100", "9"):
        await factory.create_vehicle(fleet_no=fleet_no)
    first_page = (await dispatcher_client.get("/vehicles", params={"limit": 1})).json()

    fleet_numbers = await list_fleet_numbers(dispatcher_client, cursor=first_page["nextCursor"])

    assert fleet_numbers == ["10", "100"]


@pytest.mark.parametrize("search", ["214", "٢١٤٠", "dxb 555"])
async def test_search_matches_fleet_number_or_plate(dispatcher_client, factory, search):
    await factory.create_vehicle(fleet_no="2140", plate="DXB 55501")
    await factory.create_vehicle(fleet_no="7", plate="DXB 8")

    assert await list_fleet_numbers(dispatcher_client, search=search) == ["2140"]


async def test_deactivated_vehicle_leaves_the_active_list(dispatcher_client, factory):
    vehicle = await factory.create_vehicle()

    await dispatcher_client.patch(f"/vehicles/{vehicle.id}", json={"active": False})

    assert await list_fleet_numbers(dispatcher_client, active=True) == []


async def test_vehicle_with_shifts_cannot_be_deactivated(dispatcher_client, factory):
    vehicle = await factory.create_vehicle()
    await factory.create_trips(vehicle=vehicle)

    response = await dispatcher_client.patch(f"/vehicles/{vehicle.id}", json={"active": False})

    assert (response.status_code, response.json()["code"]) == (409, "vehicle_has_shifts")


async def test_update_changes_only_the_given_fields(dispatcher_client, factory):
    vehicle = await factory.create_vehicle()

    await dispatcher_client.patch(f"/vehicles/{vehicle.id}", json={"fleetNo": "a1"})

    body = (await dispatcher_client.get(f"/vehicles/{vehicle.id}")).json()
    assert (body["fleetNo"], body["plate"]) == ("A1", vehicle.plate)


async def test_update_refuses_a_plate_in_use(dispatcher_client, factory):
    vehicle, other_vehicle = await factory.create_vehicle(), await factory.create_vehicle()
    payload = {"plate": other_vehicle.plate}

    response = await dispatcher_client.patch(f"/vehicles/{vehicle.id}", json=payload)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "plate")


async def test_update_notifies_the_vehicles_driver(
    dispatcher_client, clients, driver, running_trip
):
    socket = await clients.connect_socket(driver)

    await dispatcher_client.patch(
        f"/vehicles/{running_trip.shift.vehicle_id}", json={"capacity": 40}
    )

    assert (await socket.wait_for_event("shift:updated"))["shiftId"] == str(running_trip.shift_id)
