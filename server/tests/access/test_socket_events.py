import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.access import rules
from tests.access.records import build_owner_payload
from wardiya.api_keys.service import issue_api_key
from wardiya.auth.sessions import open_session


def test_every_socket_event_has_an_access_rule(context):
    event_names = context.realtime.server.handlers["/"].keys() - {"connect"}

    assert event_names == rules.EVENT_RULES.keys()


@pytest.mark.parametrize("event_name", rules.EVENT_RULES)
async def test_event_follows_its_rule(clients, factory, driver, dispatcher, record_ids, event_name):
    users = {
        rules.OTHER_DRIVER: await factory.create_user(),
        rules.DISPATCHER: dispatcher,
        rules.OWNER: driver,
    }

    error_codes = {}
    for caller, user in users.items():
        socket = await clients.connect_socket(user)
        acknowledgement = await socket.call(event_name, build_owner_payload(record_ids))
        error_codes[caller] = acknowledgement.get("error", {}).get("code")

    assert error_codes == {
        caller: None if caller in rules.EVENT_RULES[event_name] else "access_denied"
        for caller in users
    }


@pytest.mark.parametrize("event_name", rules.EVENT_RULES)
@pytest.mark.parametrize("payload", [None, "text", [1], {"tripId": 1, "messageId": {}}])
async def test_malformed_event_gets_a_validation_error(clients, driver, event_name, payload):
    socket = await clients.connect_socket(driver)

    acknowledgement = await socket.call(event_name, payload)

    assert acknowledgement["error"]["code"] == "validation_failed"


@pytest.mark.parametrize("token_kind", ["malformed", "api_key", "refresh_token"])
async def test_socket_needs_an_access_token(clients, context, driver, token_kind):
    async with context.database.begin_transaction() as session:
        tokens = {
            "malformed": "malformed",
            "api_key": await issue_api_key(session, "platform"),
            "refresh_token": (
                await open_session(session, context.settings, driver.id)
            ).refresh_token,
        }

    with pytest.raises(SocketConnectionError):
        await clients.connect_socket(token=tokens[token_kind])
