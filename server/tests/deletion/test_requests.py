import asyncio
from unittest.mock import AsyncMock, patch

import pytest

from wardiya.deletion.jobs import email_deletion_requests
from wardiya.deletion.models import DeletionRequest


@pytest.fixture
async def request_id(driver_client):
    return (await driver_client.post("/deletion-requests")).json()["id"]


async def test_new_request_has_status_received(driver_client, request_id):
    response = await driver_client.get("/me/deletion-request")

    assert response.json()["request"]["status"] == "received"


async def test_user_does_not_see_another_users_request(other_driver_client, request_id):
    assert (await other_driver_client.get("/me/deletion-request")).json() == {"request": None}


async def test_parallel_requests_leave_one_open(driver_client, factory):
    await asyncio.gather(*(driver_client.post("/deletion-requests") for _ in range(5)))

    assert len(await factory.fetch_rows(DeletionRequest)) == 1


async def test_dispatcher_lists_open_requests(dispatcher_client, driver, request_id):
    response = await dispatcher_client.get("/deletion-requests", params={"status": "received"})

    assert [item["user"]["name"] for item in response.json()["items"]] == [driver.name]


async def test_summary_counts_only_open_requests(
    dispatcher_client, other_driver_client, request_id
):
    await other_driver_client.post("/deletion-requests")
    await dispatcher_client.post(f"/deletion-requests/{request_id}/complete")

    assert (await dispatcher_client.get("/deletion-requests/summary")).json() == {"openCount": 1}


async def test_request_is_emailed_once_by_parallel_jobs(context, request_id):
    await asyncio.gather(*(email_deletion_requests(context) for _ in range(4)))

    assert [request_id in message.body for message in context.mail_sender.messages] == [True]


async def test_email_does_not_name_the_person(context, driver, request_id):
    await email_deletion_requests(context)

    (message,) = context.mail_sender.messages
    assert [value for value in (driver.name, driver.staff_id) if value in str(message)] == []


async def test_email_is_retried_after_a_mail_failure(context, request_id):
    failing_send = AsyncMock(side_effect=ConnectionError)
    with (
        patch.object(context.mail_sender, "send_message", failing_send),
        pytest.raises(ConnectionError),
    ):
        await email_deletion_requests(context)

    await email_deletion_requests(context)

    assert len(context.mail_sender.messages) == 1
