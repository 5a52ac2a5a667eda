import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from tests.support.factories import PASSWORD
from wardiya.core.clock import get_now
from wardiya.users.passwords import crypt_context


async def post_login(client, staff_id, password=PASSWORD):
    return await client.post("/auth/login", json={"staffId": staff_id, "password": password})


async def fail_login(client, staff_id, attempt_count):
    return [await post_login(client, staff_id, "wrong") for _ in range(attempt_count)][-1]


async def test_login_returns_the_user_with_their_role(anonymous_client, dispatcher):
    response = await post_login(anonymous_client, dispatcher.staff_id)

    assert response.json()["user"]["role"] == "dispatcher"


@pytest.mark.parametrize("typed_staff_id", ["d-204", " D-204 ", "D-٢٠٤", "\u200fD–204"])
async def test_login_normalizes_the_staff_id(anonymous_client, factory, typed_staff_id):
    await factory.create_user(staff_id="D-204")

    response = await post_login(anonymous_client, typed_staff_id)

    assert response.status_code == 200


@pytest.mark.parametrize("attempt_count", [1, 5, 6])
async def test_unknown_staff_id_gets_the_same_response_as_a_wrong_password(
    anonymous_client, driver, attempt_count
):
    known_response = await fail_login(anonymous_client, driver.staff_id, attempt_count)

    unknown_response = await fail_login(anonymous_client, "UNKNOWN", attempt_count)

    assert unknown_response.json() == known_response.json()


async def test_login_refuses_a_deactivated_user(anonymous_client, factory):
    user = await factory.create_user(active=False)

    response = await post_login(anonymous_client, user.staff_id)

    assert response.status_code == 401


async def test_login_compares_the_password_beyond_72_bytes(anonymous_client, factory):
    user = await factory.create_user(password_hash=crypt_context.hash("ك" * 40 + "1"))

    response = await post_login(anonymous_client, user.staff_id, "ك" * 40 + "2")

    assert response.status_code == 401


async def test_five_failures_lock_the_account_for_15_minutes(anonymous_client, driver):
    await fail_login(anonymous_client, driver.staff_id, 5)

    response = await post_login(anonymous_client, driver.staff_id)

    expected_end = get_now() + timedelta(minutes=15)
    assert response.status_code == 423
    assert response.json()["details"] == {"lockedUntil": expected_end.isoformat()}


async def test_lockout_ends_after_15_minutes(anonymous_client, driver, clock):
    await fail_login(anonymous_client, driver.staff_id, 5)
    clock.shift(timedelta(minutes=15))

    response = await post_login(anonymous_client, driver.staff_id)

    assert response.status_code == 200


async def test_successful_login_resets_the_failure_count(anonymous_client, driver):
    await fail_login(anonymous_client, driver.staff_id, 4)
    await post_login(anonymous_client, driver.staff_id)
    await fail_login(anonymous_client, driver.staff_id, 4)

    response = await post_login(anonymous_client, driver.staff_id)

    assert response.status_code == 200


async def test_parallel_wrong_passwords_are_checked_five_times(anonymous_client, driver):
    attempts = (post_login(anonymous_client, driver.staff_id, "wrong") for _ in range(20))

    responses = await asyncio.gather(*attempts)

    assert Counter(response.status_code for response in responses) == {401: 5, 423: 15}


async def test_lockout_leaves_a_signed_in_phone_working(anonymous_client, driver, driver_client):
    await fail_login(anonymous_client, driver.staff_id, 5)

    response = await driver_client.get("/me")

    assert response.status_code == 200
