from datetime import timedelta

import pytest

from tests.support.factories import build_queued_payload
from tests.support.messages import fetch_items, file_report


@pytest.fixture
async def report(driver_client):
    return await file_report(driver_client)


async def post_reply(client, report):
    payload = build_queued_payload(body="A mechanic is on the way")
    return await client.post(f"/reports/{report['id']}/replies", json=payload)


async def post_resolve(client, report):
    return await client.post(f"/reports/{report['id']}/resolve")


async def test_report_reaches_dispatch_live(clients, dispatcher, driver_client):
    socket = await clients.connect_socket(dispatcher)

    report = await file_report(driver_client)

    assert (await socket.wait_for_event("report:updated"))["reportId"] == report["id"]


async def test_accidents_and_breakdowns_come_first_across_pages(
    clock, driver_client, dispatcher_client
):
    for category in ("breakdown", "delay", "accident", "other"):
        clock.shift(timedelta(minutes=1))
        await file_report(driver_client, category=category)

    first_page = (await dispatcher_client.get("/reports", params={"limit": 1})).json()
    later_items = await fetch_items(dispatcher_client, "/reports", cursor=first_page["nextCursor"])

    categories = [item["category"] for item in first_page["items"] + later_items]
    assert categories == ["accident", "breakdown", "other", "delay"]


async def test_reply_appears_in_the_thread_of_the_driver(driver_client, dispatcher_client, report):
    await post_reply(dispatcher_client, report)

    [message] = await fetch_items(driver_client, "/messages")

    assert message["reportId"] == report["id"]


async def test_driver_sees_replies_on_their_report(driver_client, dispatcher_client, report):
    await post_reply(dispatcher_client, report)

    [item] = await fetch_items(driver_client, "/reports")

    assert [reply["body"] for reply in item["replies"]] == ["A mechanic is on the way"]


async def test_resolved_report_leaves_the_open_list(dispatcher_client, report):
    await post_resolve(dispatcher_client, report)

    assert await fetch_items(dispatcher_client, "/reports", status="open") == []


async def test_open_count_omits_resolved_reports(driver_client, dispatcher_client, report):
    await file_report(driver_client)
    await post_resolve(dispatcher_client, report)

    assert (await dispatcher_client.get("/reports/summary")).json() == {"openCount": 1}


async def test_second_resolve_keeps_the_first_time(clock, dispatcher_client, report):
    first_response = await post_resolve(dispatcher_client, report)
    clock.shift(timedelta(minutes=5))

    second_response = await post_resolve(dispatcher_client, report)

    assert second_response.json()["resolvedAt"] == first_response.json()["resolvedAt"]


async def test_driver_is_told_of_the_resolution(clients, driver, dispatcher_client, report):
    socket = await clients.connect_socket(driver)

    await post_resolve(dispatcher_client, report)

    assert (await socket.wait_for_event("report:updated"))["status"] == "resolved"


@pytest.mark.parametrize("post_action", [post_reply, post_resolve])
async def test_driver_cannot_act_for_dispatch(driver_client, report, post_action):
    assert (await post_action(driver_client, report)).status_code == 403
