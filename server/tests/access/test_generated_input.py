"""Requests generated from the OpenAPI file. FUZZ_EXAMPLE_COUNT and FUZZ_SEED widen the search."""

import asyncio
import os

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies

from tests.access import rules
from tests.access.records import OPENAPI_DOCUMENT, OPERATIONS
from tests.support.factories import PASSWORD
from tests.support.routes import build_route_payload
from tests.support.shifts import get_time

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
# A generated Authorization header would end the request at a 401.
SCHEMA.config.generation.update(with_security_parameters=False)
FUZZED_CALLERS = (rules.OWNER, rules.DISPATCHER, rules.API_KEY)
WRITE_CALLS = [
    (operation_id, caller)
    for operation_id, callers in rules.OPERATION_RULES.items()
    for caller in FUZZED_CALLERS
    if caller in callers and OPERATIONS[operation_id].method != "GET"
]


def substitute_ids(value, ids):
    """Random ids end at a 404, so put the ids of real records in their place."""
    if isinstance(value, list):
        return [substitute_ids(item, ids) for item in value]
    if not isinstance(value, dict):
        return value
    return {
        key: ids[key] if key in ids else substitute_ids(item, ids) for key, item in value.items()
    }


def build_valid_fields():
    """Fields that must agree with each other, which generated ones almost never do."""
    period = {"plannedStart": get_time(600).isoformat(), "plannedEnd": get_time(720).isoformat()}
    return build_route_payload(
        **period,
        periods=[period],
        headwayMinutes=30,
        pausedUntil=get_time(3000).date().isoformat(),
        currentPassword=PASSWORD,
    )


def send_generated_requests(operation, client, ids):
    credentials = {
        name: client.headers[name]
        for name in ("Authorization", "X-API-Key")
        if name in client.headers
    }
    ids = ids | {"fareIds": [ids["fareId"]], "toDriverId": ids["driverId"]}
    definition = SCHEMA[operation.path][operation.method]
    cases = strategies.one_of(
        definition.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    )

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        phases=[hypothesis.Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(cases, strategies.sampled_from([True, True, True, False]), strategies.data())
    def send_request(case, has_real_ids, data):
        if has_real_ids:
            case.path_parameters = substitute_ids(case.path_parameters, ids)
            case.query = substitute_ids(case.query, ids)
            case.body = substitute_ids(case.body, ids)
            if isinstance(case.body, dict) and case.body:
                generated_name = data.draw(strategies.sampled_from(list(case.body)))
                case.body |= {
                    name: value
                    for name, value in build_valid_fields().items()
                    if name in case.body and name != generated_name
                }
        response = case.call(base_url=str(client.base_url), headers=credentials)
        assert response.status_code < 500, case.as_curl_command()

    send_request()


@pytest.mark.parametrize("caller", FUZZED_CALLERS)
async def test_generated_reads_get_no_server_error(caller_clients, record_ids, caller):
    for operation_id, operation in OPERATIONS.items():
        if operation.method == "GET" and caller in rules.OPERATION_RULES[operation_id]:
            await asyncio.to_thread(
                send_generated_requests, operation, caller_clients[caller], record_ids
            )


@pytest.mark.parametrize(("operation_id", "caller"), WRITE_CALLS)
async def test_generated_writes_get_no_server_error(
    caller_clients, record_ids, operation_id, caller
):
    """Each write gets new records, because an earlier one may have ended or deleted them."""
    await asyncio.to_thread(
        send_generated_requests, OPERATIONS[operation_id], caller_clients[caller], record_ids
    )
