import asyncio

from tests.support.clients import wait_until
from tests.support.profile import post_login
from wardiya.shifts.models import ShiftStatus
from wardiya.users.models import Role, User


async def set_active(client, user, active):
    return await client.patch(f"/drivers/{user.id}", json={"active": active})


async def test_deactivated_driver_gets_401(dispatcher_client, driver_client, driver):
    await set_active(dispatcher_client, driver, False)

    assert (await driver_client.get("/me")).status_code == 401


async def test_deactivation_closes_the_socket(dispatcher_client, clients, driver):
    socket = await clients.connect_socket(driver)

    await set_active(dispatcher_client, driver, False)

    await wait_until(lambda: not socket.connected)
    assert not socket.connected


async def test_deactivation_cancels_assigned_shifts(dispatcher_client, factory, driver):
    trips = await factory.create_trips(driver=driver)

    await set_active(dispatcher_client, driver, False)

    assert (await factory.reload_row(trips[0].shift)).status is ShiftStatus.CANCELLED


async def test_driver_reports_the_shifts_to_cancel(dispatcher_client, factory, driver):
    await factory.create_trips(driver=driver)

    response = await dispatcher_client.get(f"/drivers/{driver.id}")

    assert response.json()["assignedShiftCount"] == 1


async def test_driver_on_shift_cannot_be_deactivated(dispatcher_client, driver, running_trip):
    response = await set_active(dispatcher_client, driver, False)

    assert (response.status_code, response.json()["code"]) == (409, "driver_on_shift")


async def test_last_dispatcher_cannot_be_deactivated(dispatcher_client, dispatcher):
    response = await set_active(dispatcher_client, dispatcher, False)

    assert (response.status_code, response.json()["code"]) == (409, "last_dispatcher")


async def test_dispatchers_cannot_deactivate_each_other_at_once(
    dispatcher_client, dispatcher, clients, factory
):
    colleague = await factory.create_user(Role.DISPATCHER)
    colleague_client = await clients.create_http_client(colleague)

    await asyncio.gather(
        set_active(dispatcher_client, colleague, False),
        set_active(colleague_client, dispatcher, False),
    )

    assert await factory.fetch_rows(User, User.active)


async def test_reactivated_driver_can_sign_in(dispatcher_client, anonymous_client, factory):
    driver = await factory.create_user(active=False)

    await set_active(dispatcher_client, driver, True)

    assert (await post_login(anonymous_client, driver)).status_code == 200
