import pytest

from wardiya.users.models import Role


async def list_names(client, **parameters):
    response = await client.get("/drivers", params=parameters)
    return [item["name"] for item in response.json()["items"]]


async def test_list_pages_through_drivers_by_name(dispatcher_client, factory):
    for name in ("Zaid", "amal", "Basma"):
        await factory.create_user(name=name)
    first_page = (await dispatcher_client.get("/drivers", params={"limit": 2})).json()

    remaining_names = await list_names(dispatcher_client, cursor=first_page["nextCursor"])

    first_names = [item["name"] for item in first_page["items"]]
    assert (first_names, remaining_names) == (["amal", "Basma"], ["Zaid"])


@pytest.mark.parametrize("search", ["hadd", " haddad omar ", "d-204", "٢٠٤١٧"])
async def test_search_matches_name_or_staff_id(dispatcher_client, factory, search):
    await factory.create_user(name="Omar Haddad", staff_id="D-20417")
    await factory.create_user(name="Salma Nasser", staff_id="D-9")

    assert await list_names(dispatcher_client, search=search) == ["Omar Haddad"]


async def test_search_treats_percent_sign_as_text(dispatcher_client, driver):
    assert await list_names(dispatcher_client, search="%") == []


async def test_list_filters_by_active(dispatcher_client, factory, driver):
    await factory.create_user(active=False)

    assert await list_names(dispatcher_client, active=True) == [driver.name]


async def test_list_returns_dispatchers_on_request(dispatcher_client, dispatcher, driver):
    assert await list_names(dispatcher_client, role=Role.DISPATCHER.value) == [dispatcher.name]


async def test_update_changes_only_the_given_fields(dispatcher_client, driver):
    await dispatcher_client.patch(f"/drivers/{driver.id}", json={"name": "Omar"})

    body = (await dispatcher_client.get(f"/drivers/{driver.id}")).json()
    assert (body["name"], body["staffId"], body["active"]) == ("Omar", driver.staff_id, True)


async def test_update_refuses_a_staff_id_in_use(dispatcher_client, dispatcher, driver):
    payload = {"staffId": dispatcher.staff_id.lower()}

    response = await dispatcher_client.patch(f"/drivers/{driver.id}", json=payload)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "staffId")
