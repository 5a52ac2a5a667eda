from datetime import timedelta

import pytest

from tests.support.gtfs import build_feed, edit_feed, post_feed, upload_feed
from wardiya.core.clock import get_now
from wardiya.core.limits import MAX_BODY_BYTES
from wardiya.gtfs.archive import MAX_ARCHIVE_BYTES
from wardiya.gtfs.imports import HEARTBEAT_TIMEOUT
from wardiya.gtfs.models import GtfsImport


@pytest.fixture
async def running_import(factory):
    now = get_now()
    return await factory.insert_row(GtfsImport(file_name="a.zip", created_at=now, updated_at=now))


async def test_upload_ends_with_what_was_imported_and_skipped(dispatcher_client):
    gtfs_import = await upload_feed(dispatcher_client, build_feed())

    assert gtfs_import["result"] == {
        "createdCount": 2,
        "updatedCount": 0,
        "unchangedCount": 0,
        "approximateCount": 1,
        "skipped": [{"code": "T1", "name": "Beach Tram", "reason": "not_bus"}],
    }


async def test_broken_feed_ends_with_its_file_and_row(dispatcher_client):
    gtfs_import = await upload_feed(dispatcher_client, edit_feed("stops", "25.105", "x"))

    assert gtfs_import["error"]["details"] == {
        "fileName": "stops.txt",
        "row": 3,
        "column": "stop_lat",
        "value": "x",
    }


async def test_upload_over_the_limit_gets_413(dispatcher_client):
    response = await post_feed(dispatcher_client, bytes(MAX_ARCHIVE_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_upload_may_exceed_the_limit_of_other_bodies(dispatcher_client):
    gtfs_import = await upload_feed(dispatcher_client, bytes(MAX_BODY_BYTES + 1))

    assert gtfs_import["error"]["code"] == "gtfs_not_zip"


async def test_request_without_a_file_gets_a_field_error(dispatcher_client):
    response = await dispatcher_client.post("/gtfs-imports", json={})

    assert response.json()["fields"][0]["field"] == "file"


async def test_upload_is_refused_while_an_import_runs(dispatcher_client, running_import):
    response = await post_feed(dispatcher_client, build_feed())

    assert response.json()["code"] == "gtfs_import_running"


async def test_import_whose_worker_stopped_is_reported_as_failed(
    dispatcher_client, running_import, clock
):
    clock.shift(HEARTBEAT_TIMEOUT + timedelta(seconds=1))

    response = await dispatcher_client.get("/gtfs-imports")

    assert response.json()["items"][0]["error"]["code"] == "gtfs_interrupted"


async def test_driver_cannot_upload_a_feed(driver_client):
    response = await post_feed(driver_client, build_feed())

    assert response.status_code == 403
