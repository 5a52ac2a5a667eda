from datetime import timedelta

import pytest

from tests.support.profile import create_platform_client


@pytest.fixture
async def token(driver_client):
    return (await driver_client.get("/me/staff-token")).json()["token"]


@pytest.fixture
async def verify_token(clients):
    client = await create_platform_client(clients)
    return lambda token: client.post("/staff-tokens/verify", json={"token": token})


async def test_token_names_its_holder(verify_token, token, driver):
    holder = (await verify_token(token)).json()

    assert (holder["staffId"], holder["name"]) == (driver.staff_id, driver.name)


@pytest.mark.parametrize(("age_sec", "expected_status"), [(119, 200), (120, 422)])
async def test_token_is_valid_for_120_seconds(verify_token, token, clock, age_sec, expected_status):
    clock.shift(timedelta(seconds=age_sec))

    assert (await verify_token(token)).status_code == expected_status


async def test_deactivated_users_token_is_refused(verify_token, token, dispatcher_client, driver):
    await dispatcher_client.patch(f"/drivers/{driver.id}", json={"active": False})

    response = await verify_token(token)

    assert (response.status_code, response.json()["code"]) == (422, "holder_inactive")


async def test_access_token_is_not_a_staff_token(verify_token, clients, driver):
    response = await verify_token(await clients.create_access_token(driver))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_token")


@pytest.mark.parametrize("scanned_text", ["", "https://example.com", "بطاقة"])
async def test_other_qr_content_is_refused(verify_token, scanned_text):
    assert (await verify_token(scanned_text)).json()["code"] == "invalid_token"


async def test_staff_token_is_not_an_access_token(anonymous_client, token):
    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401
