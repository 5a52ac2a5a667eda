import pytest

from tests.support.dues import (
    create_due,
    fetch_field,
    fetch_history,
    post_settlement,
    post_void,
    put_pause,
)
from tests.support.factories import build_queued_payload


@pytest.fixture
async def due(factory, past_trip):
    return await create_due(factory, past_trip)


async def post_correction(client, fare, account_ref):
    payload = build_queued_payload(fareIds=[str(fare.id)], accountRef=account_ref)
    return await client.post("/dues/account-corrections", json=payload)


async def fetch_pause(client):
    return (await client.get("/dues/accounts/ac-102")).json()["pause"]


async def test_correction_moves_the_fare_to_the_other_account(due, dispatcher_client):
    await post_correction(dispatcher_client, due, "ac-7")

    assert await fetch_field(dispatcher_client, "/dues/accounts", "accountRef") == ["AC-7"]


@pytest.mark.parametrize(
    ("account", "expected_event"),
    [("AC102", ("moved_out", "AC-7")), ("AC7", ("moved_in", "AC-102"))],
)
async def test_correction_appears_in_both_histories(
    due, dispatcher_client, account, expected_event
):
    await post_correction(dispatcher_client, due, "AC-7")

    [event] = await fetch_history(dispatcher_client, account)
    assert (event["kind"], event["otherAccountRef"]) == expected_event


async def test_correction_requires_a_letter_or_digit(due, dispatcher_client):
    response = await post_correction(dispatcher_client, due, "--")

    assert [field["field"] for field in response.json()["fields"]] == ["accountRef"]


async def test_settled_fare_cannot_be_moved(due, dispatcher_client):
    await post_settlement(dispatcher_client, due)

    response = await post_correction(dispatcher_client, due, "AC-7")

    assert response.status_code == 409


async def test_void_appears_once_in_the_history(due, dispatcher, dispatcher_client):
    await post_void(dispatcher_client, due)
    await post_void(dispatcher_client, due)

    [event] = await fetch_history(dispatcher_client)

    assert (event["kind"], event["userName"]) == ("voided", dispatcher.name)
    assert (event["amount"], event["note"]) == ("5.00", "Entered twice")


async def test_pause_keeps_its_date_and_note(due, dispatcher_client):
    await put_pause(dispatcher_client)

    expected_pause = {"pausedUntil": "2027-01-20", "note": "Promised to pay"}
    assert await fetch_pause(dispatcher_client) == expected_pause


async def test_paused_account_keeps_ageing(due, dispatcher_client):
    await put_pause(dispatcher_client)

    dates = await fetch_field(dispatcher_client, "/dues/accounts", "pausedUntil", isOverdue=True)

    assert dates == ["2027-01-20"]


async def test_pause_cannot_end_in_the_past(due, dispatcher_client):
    response = await put_pause(dispatcher_client, "2027-01-11")

    assert (response.status_code, response.json()["code"]) == (422, "date_in_past")


async def test_account_without_dues_cannot_be_paused(dispatcher_client):
    response = await put_pause(dispatcher_client)

    assert (response.status_code, response.json()["code"]) == (409, "account_has_no_dues")


async def test_resume_ends_the_pause(due, dispatcher_client):
    await put_pause(dispatcher_client)

    await dispatcher_client.delete("/dues/accounts/AC102/pause")

    assert await fetch_pause(dispatcher_client) is None
