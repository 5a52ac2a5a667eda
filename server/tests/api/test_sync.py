from uuid import uuid4

from tests.support.factories import build_queued_payload
from wardiya.fares.models import Fare


def build_fare_item(trip_id, amount="5.00"):
    body = build_queued_payload(tripId=str(trip_id), method="cash", amount=amount)
    return {"kind": "fare.create", "body": body}


async def post_sync(client, items):
    return (await client.post("/sync", json={"items": items})).json()["results"]


async def test_refused_items_do_not_stop_later_items(driver_client, running_trip):
    items = [
        build_fare_item(running_trip.id, amount="0"),
        build_fare_item(uuid4()),
        {"kind": "unknown", "body": {}},
        build_fare_item(running_trip.id),
    ]

    results = await post_sync(driver_client, items)

    assert [result["status"] for result in results] == [422, 404, 422, 200]


async def test_repeated_batch_stores_each_item_once(driver_client, running_trip, factory):
    items = [build_fare_item(running_trip.id) for _ in range(3)]
    await post_sync(driver_client, items)

    await post_sync(driver_client, items)

    assert len(await factory.fetch_rows(Fare)) == 3


async def test_refused_item_can_be_retried_with_its_local_id(driver_client, running_trip):
    item = build_fare_item(uuid4())
    await post_sync(driver_client, [item])
    item["body"]["tripId"] = str(running_trip.id)

    results = await post_sync(driver_client, [item])

    assert results[0]["status"] == 200


async def test_local_id_of_another_kind_is_refused(driver_client, running_trip):
    fare_item = build_fare_item(running_trip.id)
    local_id = fare_item["body"]["localId"]
    void_body = {"localId": local_id, "fareLocalId": local_id, "reason": "Mistake"}

    results = await post_sync(driver_client, [fare_item, {"kind": "fare.void", "body": void_body}])

    assert results[1]["error"]["code"] == "local_id_reused"


async def test_results_keep_the_order_of_mixed_items(driver_client, running_trip):
    stop_id = str(running_trip.route_version.stops[1].id)
    body = {"stopId": stop_id, "boarded": 2, "alighted": 0}
    trip_items = [
        {"kind": kind, "targetId": str(running_trip.id), "body": build_queued_payload(**body)}
        for kind in ("trip.count", "trip.arrival", "trip.end")
    ]
    items = [build_fare_item(running_trip.id), *trip_items, build_fare_item(running_trip.id)]

    results = await post_sync(driver_client, items)

    distinctive_fields = ["amount", "boarded", "arrivedAt", "actualEnd", "amount"]
    pairs = zip(results, distinctive_fields, strict=True)
    assert all(result["record"][field] is not None for result, field in pairs)


async def test_void_follows_the_fare_that_precedes_it(driver_client, running_trip, factory):
    fare_item = build_fare_item(running_trip.id)
    void_body = build_queued_payload(fareLocalId=fare_item["body"]["localId"], reason="Mistake")

    results = await post_sync(driver_client, [fare_item, {"kind": "fare.void", "body": void_body}])

    [fare] = await factory.fetch_rows(Fare)
    assert (results[0]["record"]["voidedAt"], fare.void_reason) == (None, "Mistake")
