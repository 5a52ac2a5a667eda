from datetime import datetime

import pytest

from tests.support.factories import PASSWORD
from tests.support.profile import post_login
from wardiya.auth.login import LOCKOUT_DURATION, MAX_FAILURE_COUNT
from wardiya.core.clock import get_now

NEW_PASSWORD = "another password"


@pytest.fixture
async def locked_driver(anonymous_client, driver):
    for _ in range(MAX_FAILURE_COUNT):
        await post_login(anonymous_client, driver, "wrong")
    return driver


async def reset_password(client, user):
    return await client.post(f"/drivers/{user.id}/password", json={"password": NEW_PASSWORD})


async def change_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    payload = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/me/password", json=payload)


async def test_dispatcher_sees_when_the_lockout_ends(dispatcher_client, locked_driver):
    (item,) = (await dispatcher_client.get("/drivers")).json()["items"]

    assert datetime.fromisoformat(item["lockedUntil"]) == get_now() + LOCKOUT_DURATION


async def test_unlocked_driver_can_sign_in(dispatcher_client, anonymous_client, locked_driver):
    await dispatcher_client.post(f"/drivers/{locked_driver.id}/unlock")

    assert (await post_login(anonymous_client, locked_driver)).status_code == 200


async def test_reset_password_works_at_once_for_a_locked_driver(
    dispatcher_client, anonymous_client, locked_driver
):
    await reset_password(dispatcher_client, locked_driver)

    assert (await post_login(anonymous_client, locked_driver, NEW_PASSWORD)).status_code == 200


async def test_reset_signs_the_driver_out(dispatcher_client, driver_client, driver):
    await reset_password(dispatcher_client, driver)

    assert (await driver_client.get("/me")).status_code == 401


async def test_changed_password_signs_in(driver_client, anonymous_client, driver):
    await change_password(driver_client)

    assert (await post_login(anonymous_client, driver, NEW_PASSWORD)).status_code == 200


async def test_change_signs_out_only_the_other_phones(driver_client, clients, driver):
    other_phone = await clients.create_http_client(driver)

    await change_password(driver_client)

    responses = [await client.get("/me") for client in (driver_client, other_phone)]
    assert [response.status_code for response in responses] == [200, 401]


@pytest.mark.parametrize(
    ("arguments", "expected_field"),
    [({"current_password": "wrong"}, "currentPassword"), ({"new_password": "a"}, "newPassword")],
)
async def test_change_names_the_invalid_field(driver_client, arguments, expected_field):
    response = await change_password(driver_client, **arguments)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, expected_field)
