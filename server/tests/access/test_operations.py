import pytest

from tests.access import rules
from tests.access.records import OPERATIONS, build_owner_payload
from wardiya.api.sync import QUEUED_WRITES


async def call_operation(client, operation, ids):
    return await client.request(
        operation.method,
        operation.path.format(**ids),
        params={name: ids[name] for name in operation.query_names if name in ids},
        json=None if operation.method == "GET" else build_owner_payload(ids),
    )


def classify_response(response):
    """A refusal of the body or of the record's state comes after the access check."""
    if response.status_code >= 500:
        return "failed"
    return "denied" if response.status_code in (401, 403) else "allowed"


def test_every_operation_has_an_access_rule(api):
    operation_ids = {
        definition["operationId"]
        for path_item in api.openapi()["paths"].values()
        for definition in path_item.values()
    }

    assert operation_ids == rules.OPERATION_RULES.keys()


@pytest.mark.parametrize("caller", rules.CALLERS)
async def test_operations_deny_every_caller_outside_their_rule(caller_clients, record_ids, caller):
    outcomes = {
        operation_id: classify_response(
            await call_operation(caller_clients[caller], operation, record_ids)
        )
        for operation_id, operation in OPERATIONS.items()
        if caller not in rules.OPERATION_RULES[operation_id]
    }

    assert outcomes == dict.fromkeys(outcomes, "denied")


@pytest.mark.parametrize("caller", rules.CALLERS)
async def test_operations_allow_every_caller_in_their_rule(caller_clients, record_ids, caller):
    operation_ids = [key for key, callers in rules.OPERATION_RULES.items() if caller in callers]
    # Ending the shift closes the driver's list of dues, and signing out revokes the token.
    operation_ids.sort(key=lambda key: (key == "sign_out", OPERATIONS[key].method != "GET"))

    outcomes = {
        operation_id: classify_response(
            await call_operation(caller_clients[caller], OPERATIONS[operation_id], record_ids)
        )
        for operation_id in operation_ids
    }

    assert outcomes == dict.fromkeys(operation_ids, "allowed")


@pytest.mark.parametrize("path", ["/dues", "/messages", "/messages/pending", "/reports"])
async def test_list_shows_private_text_only_to_its_owner(
    driver_client, other_driver_client, record_ids, path
):
    responses = [await client.get(path) for client in (driver_client, other_driver_client)]

    assert ["PRIVATE" in response.text for response in responses] == [True, False]


async def test_no_read_shows_private_text_to_another_driver(other_driver_client, record_ids):
    leaking_ids = [
        operation_id
        for operation_id, operation in OPERATIONS.items()
        if operation.method == "GET"
        and "PRIVATE" in (await call_operation(other_driver_client, operation, record_ids)).text
    ]

    assert leaking_ids == []


async def test_sync_denies_every_write_on_another_drivers_records(other_driver_client, record_ids):
    # These address the caller's own thread and notifications, whatever ids they carry.
    own_kinds = ("message.send", "notification.read")
    writes = {kind: write for kind, write in QUEUED_WRITES.items() if kind not in own_kinds}
    items = [
        {
            "kind": kind,
            "targetId": record_ids.get(write.path_parameter),
            "body": build_owner_payload(record_ids),
        }
        for kind, write in writes.items()
    ]

    results = (await other_driver_client.post("/sync", json={"items": items})).json()["results"]

    statuses = {kind: result["status"] for kind, result in zip(writes, results, strict=True)}
    assert statuses == dict.fromkeys(writes, 403)
