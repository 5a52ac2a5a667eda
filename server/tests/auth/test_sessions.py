from datetime import timedelta

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.support.clients import wait_until
from tests.support.factories import PASSWORD


@pytest.fixture
async def tokens(anonymous_client, driver):
    payload = {"staffId": driver.staff_id, "password": PASSWORD}
    return (await anonymous_client.post("/auth/login", json=payload)).json()


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


async def post_refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def test_access_token_expires_after_15_minutes(anonymous_client, tokens, clock):
    clock.shift(timedelta(minutes=15))

    response = await anonymous_client.get("/me", headers=build_headers(tokens["accessToken"]))

    assert (response.status_code, response.json()["code"]) == (401, "token_expired")


async def test_refresh_token_is_not_an_access_token(anonymous_client, tokens):
    response = await anonymous_client.get("/me", headers=build_headers(tokens["refreshToken"]))

    assert response.status_code == 401


async def test_refresh_can_be_retried_an_hour_after_a_lost_response(
    anonymous_client, tokens, clock
):
    await post_refresh(anonymous_client, tokens)
    clock.shift(timedelta(hours=1))

    response = await post_refresh(anonymous_client, tokens)

    assert response.status_code == 200


async def test_refresh_token_is_invalid_once_its_successor_is_used(anonymous_client, tokens):
    successor = (await post_refresh(anonymous_client, tokens)).json()
    await post_refresh(anonymous_client, successor)

    response = await post_refresh(anonymous_client, tokens)

    assert response.status_code == 401


async def test_refresh_refuses_a_deactivated_user(anonymous_client, tokens, factory, driver):
    await factory.update_row(driver, active=False)

    response = await post_refresh(anonymous_client, tokens)

    assert response.status_code == 401


async def test_logout_revokes_the_refresh_token(anonymous_client, tokens):
    await anonymous_client.post("/auth/logout", headers=build_headers(tokens["accessToken"]))

    response = await post_refresh(anonymous_client, tokens)

    assert response.status_code == 401


async def test_logout_closes_only_the_sockets_of_its_session(
    anonymous_client, tokens, clients, driver
):
    socket = await clients.connect_socket(token=tokens["accessToken"])
    other_phone_socket = await clients.connect_socket(driver)

    await anonymous_client.post("/auth/logout", headers=build_headers(tokens["accessToken"]))

    await wait_until(lambda: not socket.connected)
    assert other_phone_socket.connected


async def test_socket_refuses_a_refresh_token(clients, tokens):
    with pytest.raises(SocketConnectionError):
        await clients.connect_socket(token=tokens["refreshToken"])
