import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.dues import (
    create_due,
    fetch_field,
    fetch_history,
    fetch_items,
    post_due,
    post_reversal,
    post_settlement,
    post_void,
    run_reminder_job,
)
from tests.support.factories import build_queued_payload
from wardiya.core.clock import get_now
from wardiya.dues import search as dues_search
from wardiya.notifications.models import Notification


@pytest.fixture
async def due(factory, past_trip):
    return await create_due(factory, past_trip, timedelta(days=4))


@pytest.fixture
async def settlement(due, dispatcher_client):
    return (await post_settlement(dispatcher_client, due, receiptNumber=" r-٧٧٣١ ")).json()


async def test_settlement_names_fares_dispatcher_time_and_receipt(settlement, due, dispatcher):
    assert settlement == {
        "id": settlement["id"],
        "fareIds": [str(due.id)],
        "dispatcherId": str(dispatcher.id),
        "dispatcherName": dispatcher.name,
        "settledAt": "2027-01-12T05:00:00Z",
        "receiptNumber": "R-7731",
        "amount": "5.00",
        "accounts": [{"accountKey": "AC102", "accountRef": "AC-102"}],
    }


async def test_settled_fare_is_no_longer_a_due(settlement, dispatcher_client):
    assert await fetch_items(dispatcher_client, "/dues") == []


async def test_repeated_local_id_returns_the_original_settlement(due, dispatcher_client):
    first_response = await post_settlement(dispatcher_client, due, localId="s-1")

    second_response = await post_settlement(dispatcher_client, due, localId="s-1")

    assert second_response.json() == first_response.json()


async def test_second_settlement_returns_409_naming_the_first(settlement, due, dispatcher_client):
    response = await post_settlement(dispatcher_client, due)

    assert response.status_code == 409
    assert response.json()["details"]["settlementId"] == settlement["id"]


async def test_one_of_parallel_settlements_succeeds(due, dispatcher_client):
    responses = await asyncio.gather(*(post_settlement(dispatcher_client, due) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7


async def test_refused_settlement_settles_none_of_its_fares(
    factory, past_trip, settlement, due, dispatcher_client
):
    other_due = await create_due(factory, past_trip)

    await post_settlement(dispatcher_client, other_due, due)

    assert await fetch_field(dispatcher_client, "/dues", "id") == [str(other_due.id)]


async def test_fare_listed_twice_is_settled_once(due, dispatcher_client):
    response = await post_settlement(dispatcher_client, due, due)

    assert response.json()["amount"] == "5.00"


async def test_cash_fare_cannot_be_settled(factory, past_trip, dispatcher_client):
    response = await post_settlement(dispatcher_client, await factory.create_fare(past_trip))

    assert (response.status_code, response.json()["code"]) == (409, "fare_not_postpaid")


async def test_voided_fare_cannot_be_settled(due, dispatcher_client):
    await post_void(dispatcher_client, due)

    response = await post_settlement(dispatcher_client, due)

    assert (response.status_code, response.json()["code"]) == (409, "fare_voided")


async def test_unknown_fare_returns_404(dispatcher_client):
    payload = build_queued_payload(fareIds=[str(uuid4())])

    response = await dispatcher_client.post("/settlements", json=payload)

    assert response.status_code == 404


async def test_account_stays_overdue_when_only_its_newest_fare_is_settled(
    factory, past_trip, due, dispatcher_client
):
    newest_due = await create_due(factory, past_trip, timedelta(hours=1))

    await post_settlement(dispatcher_client, newest_due)

    account_keys = await fetch_field(
        dispatcher_client, "/dues/accounts", "accountKey", isOverdue=True
    )
    assert account_keys == ["AC102"]


async def test_fare_that_syncs_during_a_settlement_stays_pending(
    past_trip, due, driver_client, dispatcher_client
):
    fare_response, _ = await asyncio.gather(
        post_due(driver_client, past_trip, recorded_at=get_now() - timedelta(days=5)),
        post_settlement(dispatcher_client, due),
    )

    assert await fetch_field(dispatcher_client, "/dues", "id") == [fare_response.json()["id"]]


async def test_settlements_racing_the_job_leave_no_standing_notification(
    context, factory, past_trip, dispatcher_client
):
    dues = [await create_due(factory, past_trip) for _ in range(6)]

    await asyncio.gather(
        *(post_settlement(dispatcher_client, due) for due in dues),
        *(run_reminder_job(context) for _ in dues),
    )

    assert await factory.fetch_rows(Notification, Notification.withdrawn_at.is_(None)) == []


async def test_undo_restores_the_original_age(settlement, dispatcher_client):
    await post_reversal(dispatcher_client, settlement["id"])

    assert await fetch_field(dispatcher_client, "/dues", "createdAt") == ["2027-01-08T05:00:00Z"]


async def test_undo_appends_a_reversal_to_the_history(settlement, dispatcher_client):
    await post_reversal(dispatcher_client, settlement["id"])

    history = await fetch_history(dispatcher_client)
    assert [(event["kind"], event["note"], event["isReversed"]) for event in history] == [
        ("reversed", "Cheque bounced", True),
        ("settled", None, True),
    ]


async def test_undo_requires_a_reason(settlement, dispatcher_client):
    response = await post_reversal(dispatcher_client, settlement["id"], reason=" ")

    assert [field["field"] for field in response.json()["fields"]] == ["reason"]


async def test_second_undo_leaves_a_later_settlement_in_force(settlement, due, dispatcher_client):
    await post_reversal(dispatcher_client, settlement["id"])
    await post_settlement(dispatcher_client, due)

    response = await post_reversal(dispatcher_client, settlement["id"])

    assert response.json()["code"] == "settlement_already_reversed"
    assert await fetch_items(dispatcher_client, "/dues") == []


async def test_settled_list_omits_undone_settlements(settlement, dispatcher_client):
    await post_reversal(dispatcher_client, settlement["id"])

    assert await fetch_items(dispatcher_client, "/settlements") == []


@pytest.mark.parametrize(
    ("search", "expected_count"),
    [("ac 102", 1), ("02", 1), ("2140", 1), ("c09", 1), ("r-7731", 1), ("AC-9", 0), ("Z", 0)],
)
async def test_settled_list_is_searchable(settlement, dispatcher_client, search, expected_count):
    settlements = await fetch_items(dispatcher_client, "/settlements", search=search)

    assert len(settlements) == expected_count


@pytest.mark.parametrize(("search", "expected_count"), [("AC-102", 1), ("B-7", 1), ("102B", 0)])
async def test_search_matches_each_account_of_a_settlement_separately(
    due, factory, past_trip, dispatcher_client, search, expected_count
):
    other_due = await create_due(factory, past_trip, account_ref="B-7")
    await post_settlement(dispatcher_client, due, other_due)

    settlements = await fetch_items(dispatcher_client, "/settlements", search=search)

    assert len(settlements) == expected_count


async def test_search_with_many_matches_lists_only_those(
    settlement, factory, past_trip, dispatcher_client, monkeypatch
):
    monkeypatch.setattr(dues_search, "MIN_COMMON_MATCH_COUNT", 1)
    other_due = await create_due(factory, past_trip, account_ref="B-7")
    await post_settlement(dispatcher_client, other_due)

    assert await fetch_items(dispatcher_client, "/settlements", search="AC") == [settlement]
