import pytest

from wardiya.core.clock import get_now


def get_codes(response):
    return [item["code"] for item in response.json()["items"]]


@pytest.mark.parametrize("path", ["/routes", "/route-summaries"])
async def test_list_pages_in_code_order(dispatcher_client, factory, path):
    for code in ("F18", "C09", "C01"):
        await factory.create_route_version(code=code)
    first_page = await dispatcher_client.get(path, params={"limit": 2})

    second_page = await dispatcher_client.get(
        path, params={"cursor": first_page.json()["nextCursor"]}
    )

    assert get_codes(first_page) + get_codes(second_page) == ["C01", "C09", "F18"]


async def test_list_omits_archived_routes(dispatcher_client, factory):
    await factory.create_route_version(archived_at=get_now())

    response = await dispatcher_client.get("/routes")

    assert get_codes(response) == []


@pytest.mark.parametrize("search", ["c09", "C٠٩", " market harbor ", "السوق"])
async def test_search_matches_code_and_names(dispatcher_client, factory, search):
    await factory.create_route_version(code="C09", name="Harbor – Market", name_ar="السوق")
    await factory.create_route_version(code="F18", name="Airport")

    response = await dispatcher_client.get("/route-summaries", params={"search": search})

    assert get_codes(response) == ["C09"]


async def test_summary_counts_the_stops(dispatcher_client, factory):
    await factory.create_route_version(stop_count=4)

    response = await dispatcher_client.get("/route-summaries")

    assert response.json()["items"][0]["stopCount"] == 4
