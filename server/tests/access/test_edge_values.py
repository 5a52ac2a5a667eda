"""Values that a schema allows or does not describe, and that generated input rarely contains."""

import base64
import json

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.access import rules
from tests.access.records import OPERATIONS, build_owner_payload
from tests.support.clients import RecordingSocket
from tests.support.factories import PASSWORD

# PostgreSQL cannot store the first, and UTF-8 cannot encode the second.
UNSTORABLE_TEXTS = ["text\x00text", "text\ud800text"]
JSON_HEADERS = {"Content-Type": "application/json"}


async def post_json(client, path, payload):
    """The JSON encoder of httpx rejects a lone surrogate."""
    return await client.post(path, content=json.dumps(payload), headers=JSON_HEADERS)


@pytest.mark.parametrize("text", UNSTORABLE_TEXTS, ids=ascii)
@pytest.mark.parametrize(
    ("path", "field"),
    [
        ("/auth/login", "staffId"),
        ("/auth/login", "password"),
        ("/auth/refresh", "refreshToken"),
        ("/me/password", "currentPassword"),
        ("/me/password", "newPassword"),
        ("/messages", "body"),
    ],
)
async def test_unstorable_text_gets_no_server_error(driver_client, driver, path, field, text):
    passwords = dict.fromkeys(("password", "currentPassword", "newPassword"), PASSWORD)
    payload = {"staffId": driver.staff_id, "localId": "1", **passwords, field: text}

    assert (await post_json(driver_client, path, payload)).status_code < 500


@pytest.mark.parametrize("text", UNSTORABLE_TEXTS, ids=ascii)
async def test_unstorable_text_refuses_only_its_sync_item(driver_client, record_ids, text):
    items = [
        {"kind": "fare.create", "body": build_owner_payload(record_ids) | fields}
        for fields in ({"method": "postpaid", "accountRef": text}, {})
    ]

    results = (await post_json(driver_client, "/sync", {"items": items})).json()["results"]

    assert [result["status"] for result in results] == [422, 200]


@pytest.mark.parametrize("text", UNSTORABLE_TEXTS, ids=ascii)
async def test_unstorable_socket_token_is_refused(context, server_url, text):
    socket, refusals = RecordingSocket(), []
    socket.on("connect_error", refusals.append)

    with pytest.raises(SocketConnectionError):
        await socket.connect(
            server_url, auth={"token": text}, transports=["websocket"], wait_timeout=5
        )

    assert refusals == [{"message": "invalid_token"}]


async def test_deeply_nested_json_is_refused(driver_client):
    response = await driver_client.post("/sync", content="[" * 100_000, headers=JSON_HEADERS)

    assert response.status_code == 400


@pytest.mark.parametrize("value", ["\x00", 10**30, None, "9999-12-31T23:59:59-23:00"], ids=ascii)
async def test_forged_cursor_gets_no_server_error(caller_clients, record_ids, value):
    failed_ids = set()
    for operation_id, operation in OPERATIONS.items():
        if "cursor" not in operation.query_names:
            continue
        client = caller_clients[rules.OPERATION_RULES[operation_id][-1]]
        for values in ([value], [value, record_ids["trip_id"]]):
            cursor = base64.urlsafe_b64encode(json.dumps(values).encode()).decode()
            response = await client.get(
                operation.path.format(**record_ids), params={"cursor": cursor}
            )
            if response.is_server_error:
                failed_ids.add(operation_id)

    assert failed_ids == set()
