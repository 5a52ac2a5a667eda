import json

from tests.support.clients import wait_until
from tests.support.shifts import get_error
from wardiya.core import limits

OVERSIZED_BODY = b" " * (limits.MAX_BODY_BYTES + 1)


async def post_sign_in(client, address):
    """The header stands for a proxy on loopback. The empty body avoids the password hash."""
    return await client.post("/auth/login", json={}, headers={"X-Forwarded-For": address})


async def test_body_over_the_limit_gets_a_json_error(anonymous_client):
    response = await anonymous_client.post("/auth/login", content=OVERSIZED_BODY)

    assert get_error(response) == (413, "body_too_large")


async def test_body_without_content_length_is_limited(anonymous_client):
    async def generate_chunks():
        yield OVERSIZED_BODY

    response = await anonymous_client.post("/auth/login", content=generate_chunks())

    assert get_error(response) == (413, "body_too_large")


async def test_sign_ins_past_the_limit_of_an_address_get_429(anonymous_client, context):
    for _ in range(limits.SIGN_IN_BURST_COUNT):
        context.sign_in_limiter.consume_token("192.0.2.1")

    assert get_error(await post_sign_in(anonymous_client, "192.0.2.1")) == (429, "rate_limited")


async def test_sign_in_after_300_from_one_address_is_not_limited(anonymous_client, context):
    for _ in range(300):
        context.sign_in_limiter.consume_token("192.0.2.2")

    assert get_error(await post_sign_in(anonymous_client, "192.0.2.2")) == (
        422,
        "validation_failed",
    )


async def test_all_events_of_a_socket_share_one_limit(clients, driver):
    socket = await clients.connect_socket(driver)
    for _ in range(limits.SOCKET_EVENT_BURST_COUNT):
        await socket.call("location:update", {})

    acknowledgement = await socket.call("message:ack", {})

    assert acknowledgement["error"]["code"] == "rate_limited"


async def test_socket_message_over_the_limit_closes_the_socket(clients, driver):
    socket = await clients.connect_socket(driver)

    await socket.emit("location:update", "x" * limits.MAX_SOCKET_MESSAGE_BYTES)

    await wait_until(lambda: not socket.connected)


def find_unbounded_lists(schema, components):
    if isinstance(schema, list):
        return [found for item in schema for found in find_unbounded_lists(item, components)]
    if not isinstance(schema, dict):
        return []
    if "$ref" in schema:
        return find_unbounded_lists(components[schema["$ref"].rpartition("/")[2]], components)
    if schema.get("type") == "array" and "maxItems" not in schema:
        return [json.dumps(schema)]
    return find_unbounded_lists(list(schema.values()), components)


def test_every_list_in_a_request_has_a_maximum_length(api):
    document = api.openapi()
    inputs = [
        [operation.get("parameters"), operation.get("requestBody")]
        for path_item in document["paths"].values()
        for operation in path_item.values()
    ]

    assert find_unbounded_lists(inputs, document["components"]["schemas"]) == []
