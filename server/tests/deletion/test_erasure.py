from datetime import timedelta

import pytest
from sqlalchemy import Text, cast, func, select

from tests.support.factories import PASSWORD, build_queued_payload
from tests.support.profile import build_image, create_positions, post_login, put_photo
from wardiya.auth.models import AuthSession, LoginFailure
from wardiya.core.clock import get_now
from wardiya.core.models import Base
from wardiya.dues.jobs import notify_overdue_dues
from wardiya.fares.models import Fare
from wardiya.messages.models import Message
from wardiya.reports.models import Report
from wardiya.shifts.models import ShiftStatus
from wardiya.tracking.models import LatestPosition, Position
from wardiya.users.models import Role
from wardiya.users.photos import get_photo_path

NAME, STAFF_ID = "Omar Haddad (Jr.)", "D-20417"
MENTION = f"Ask {NAME.upper()}, {STAFF_ID.lower()}."
PRIVATE_TEXT = "a private matter"


async def post_write(client, path, **fields):
    response = await client.post(path, json=build_queued_payload(**fields))
    return response.raise_for_status().json()


async def erase_user(user_client, dispatcher_client):
    request_id = (await user_client.post("/deletion-requests")).json()["id"]
    return await dispatcher_client.post(f"/deletion-requests/{request_id}/complete")


async def find_text_locations(context, text):
    """The tables and uploaded files that contain `text`, in any column and letter case."""
    locations = [
        path.name
        for path in context.settings.upload_directory.rglob("*.*")
        if text.lower().encode() in path.name.lower().encode() + path.read_bytes().lower()
    ]
    async with context.database.begin_transaction() as session:
        for table in Base.metadata.sorted_tables:
            row_text = cast(func.to_jsonb(table.table_valued()), Text)
            statement = select(func.count()).select_from(table).where(row_text.icontains(text))
            if await session.scalar(statement):
                locations.append(table.name)
    return locations


async def write_dues_notes(dispatcher_client, fare, note):
    settlement = await post_write(dispatcher_client, "/settlements", fareIds=[str(fare.id)])
    await post_write(dispatcher_client, f"/settlements/{settlement['id']}/reversal", reason=note)
    pause = {"pausedUntil": "2027-02-01", "note": note}
    response = await dispatcher_client.put(f"/dues/accounts/{fare.account_key}/pause", json=pause)
    response.raise_for_status()


@pytest.fixture
async def driver(factory):
    return await factory.create_user(name=NAME, staff_id=STAFF_ID)


@pytest.fixture
async def driver_history(
    context, factory, running_trip, driver, driver_client, other_driver_client, dispatcher_client
):
    """Data of the driver in every feature, and mentions of them in other people's text."""
    trip = running_trip
    await put_photo(dispatcher_client, driver, build_image(comment=NAME))
    await post_login(other_driver_client, driver, "wrong")
    await create_positions(factory, trip)
    await post_write(driver_client, "/messages", body=PRIVATE_TEXT)
    await post_write(dispatcher_client, "/messages", body=PRIVATE_TEXT, toDriverId=str(driver.id))
    await post_write(dispatcher_client, "/messages", body=MENTION)
    await post_write(driver_client, "/reports", category="other", text=PRIVATE_TEXT, lat=1, lng=1)
    await post_write(other_driver_client, "/reports", category="other", text=MENTION)
    await factory.update_row(trip.route_version.stops[0], instruction=MENTION)
    for client, reason in ((driver_client, PRIVATE_TEXT), (dispatcher_client, MENTION)):
        fare = await factory.create_fare(trip, "AC-1")
        await post_write(client, "/fare-voids", fareId=str(fare.id), reason=reason)
    due = await factory.create_fare(trip, "AC-1", created_at=get_now() - timedelta(days=2))
    await notify_overdue_dues(context)
    await write_dues_notes(dispatcher_client, due, MENTION)
    await factory.update_row(trip.shift, status=ShiftStatus.COMPLETED)


@pytest.mark.usefixtures("driver_history")
class TestDriverWithHistory:
    async def test_personal_text_is_in_no_table_or_file(
        self, context, driver_client, dispatcher_client
    ):
        texts = (NAME, STAFF_ID, PRIVATE_TEXT)
        assert all([await find_text_locations(context, text) for text in texts])

        await erase_user(driver_client, dispatcher_client)

        assert [await find_text_locations(context, text) for text in texts] == [[], [], []]

    async def test_personal_rows_are_deleted(
        self, factory, driver, driver_client, dispatcher_client
    ):
        await erase_user(driver_client, dispatcher_client)

        queries = [
            (Position,),
            (LatestPosition,),
            (LoginFailure,),
            (AuthSession, AuthSession.user_id == driver.id),
            (Report, Report.lat.is_not(None)),
        ]
        assert [query[0] for query in queries if await factory.fetch_rows(*query)] == []

    async def test_photo_file_is_deleted(self, context, driver, driver_client, dispatcher_client):
        await erase_user(driver_client, dispatcher_client)

        assert not get_photo_path(context.settings, driver.id).exists()

    async def test_fare_totals_are_unchanged(self, factory, driver_client, dispatcher_client):
        async def get_totals():
            fares = await factory.fetch_rows(Fare)
            summary = (await dispatcher_client.get("/dues/summary")).json()
            return {(fare.id, fare.amount, fare.status, fare.voided_at) for fare in fares}, summary

        expected_totals = await get_totals()

        await erase_user(driver_client, dispatcher_client)

        assert await get_totals() == expected_totals

    async def test_other_peoples_text_loses_only_the_mention(
        self, factory, driver_client, dispatcher_client
    ):
        await erase_user(driver_client, dispatcher_client)

        (broadcast,) = await factory.fetch_rows(Message, Message.body != "")
        assert broadcast.body == "Ask —, —."

    async def test_preview_counts_the_affected_records(self, driver_client, dispatcher_client):
        request_id = (await driver_client.post("/deletion-requests")).json()["id"]

        preview = (await dispatcher_client.get(f"/deletion-requests/{request_id}")).json()[
            "preview"
        ]

        names = ("messageCount", "reportCount", "positionCount", "keptFareCount")
        assert [preview[name] for name in names] == [2, 1, 1, 3]


async def test_dispatchers_own_notes_are_erased(
    context, clients, factory, running_trip, dispatcher_client
):
    colleague_client = await clients.create_http_client(await factory.create_user(Role.DISPATCHER))
    due = await factory.create_fare(running_trip, "AC-1")
    await write_dues_notes(colleague_client, due, PRIVATE_TEXT)

    await erase_user(colleague_client, dispatcher_client)

    assert await find_text_locations(context, PRIVATE_TEXT) == []


async def test_longer_staff_id_is_not_a_mention(factory, driver_client, dispatcher_client):
    await post_write(dispatcher_client, "/messages", body=f"Call {STAFF_ID}9")

    await erase_user(driver_client, dispatcher_client)

    assert [message.body for message in await factory.fetch_rows(Message)] == [f"Call {STAFF_ID}9"]


async def test_completed_request_has_status_done(driver_client, dispatcher_client):
    assert (await erase_user(driver_client, dispatcher_client)).json()["status"] == "done"


async def test_completing_again_returns_the_same_request(driver_client, dispatcher_client):
    request = (await erase_user(driver_client, dispatcher_client)).json()

    response = await dispatcher_client.post(f"/deletion-requests/{request['id']}/complete")

    assert response.json() == request


async def test_erased_account_cannot_be_reactivated(driver, driver_client, dispatcher_client):
    await erase_user(driver_client, dispatcher_client)

    response = await dispatcher_client.patch(f"/drivers/{driver.id}", json={"active": True})

    assert response.status_code == 404


async def test_erased_staff_id_can_be_issued_again(driver_client, dispatcher_client):
    await erase_user(driver_client, dispatcher_client)
    payload = {"staffId": STAFF_ID, "name": "Salma", "password": PASSWORD}

    assert (await dispatcher_client.post("/drivers", json=payload)).status_code == 201


async def test_driver_on_shift_is_not_erased(running_trip, driver_client, dispatcher_client):
    response = await erase_user(driver_client, dispatcher_client)

    assert (response.status_code, response.json()["code"]) == (409, "driver_on_shift")


async def test_last_dispatcher_is_not_erased(dispatcher_client):
    response = await erase_user(dispatcher_client, dispatcher_client)

    assert (response.status_code, response.json()["code"]) == (409, "last_dispatcher")
