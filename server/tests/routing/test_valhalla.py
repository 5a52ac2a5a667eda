"""The tests that take `provider` run the real engine, and are skipped without the routing extra."""

from itertools import product

import pytest

from tests.support.routes import build_line, build_point, build_route_payload, build_stop
from wardiya.routes.schemas import RouteCreate
from wardiya.routes.versions import build_version
from wardiya.routing.factory import create_routing_provider
from wardiya.routing.tiles import build_tiles

POSITIONS = list(product(range(0, 1500, 500), repeat=2))
# A grid of 2 by 2 blocks. Buses may not use the street that leads east from the origin.
STREETS = [
    ([(0, 0), (0, 500), (0, 1000)], {"name": "Harbor Street"}),
    ([(500, 0), (500, 500), (500, 1000)], {"name": "Palm Street"}),
    ([(0, 0), (500, 0), (1000, 0)], {"name": "Car Street", "bus": "no"}),
    ([(0, 500), (500, 500), (1000, 500)], {"name": "Market Street", "name:ar": "شارع السوق"}),
]


def build_extract():
    nodes = "".join(
        '<node id="{}" version="1" lat="{:.7f}" lon="{:.7f}"/>'.format(
            index, *build_point(*position)
        )
        for index, position in enumerate(POSITIONS, start=1)
    )
    ways = "".join(
        f'<way id="{index}" version="1">'
        + "".join(f'<nd ref="{POSITIONS.index(position) + 1}"/>' for position in positions)
        + "".join(f'<tag k="{key}" v="{value}"/>' for key, value in tags.items())
        + '<tag k="highway" v="secondary"/></way>'
        for index, (positions, tags) in enumerate(STREETS, start=1)
    )
    return f'<osm version="0.6">{nodes}{ways}</osm>'


def create_provider(settings, tile_directory):
    return create_routing_provider(
        settings.model_copy(update={"routing_tiles_path": tile_directory})
    )


def build_tile_provider(settings, osm_path, tile_directory):
    pytest.importorskip("osmium", reason="The routing extra is not installed")
    build_tiles(osm_path, tile_directory)
    return create_provider(settings, tile_directory)


def build_route(provider, stops):
    return build_version(RouteCreate(**build_route_payload(stops=stops)), provider)


@pytest.fixture(scope="module")
def provider(settings, tmp_path_factory):
    directory = tmp_path_factory.mktemp("routing")
    (directory / "grid.osm").write_text(build_extract(), encoding="utf-8")
    return build_tile_provider(settings, directory / "grid.osm", directory / "tiles")


def test_line_follows_roads_that_a_bus_may_use(provider):
    version = build_route(provider, [build_stop(5, 100), build_stop(495, 100)])

    assert version.length_m == pytest.approx(1300, abs=5)


def test_maneuver_has_the_street_name_in_both_languages(provider):
    [maneuver] = build_route(provider, [build_stop(5, 100), build_stop(300, 495)]).maneuvers

    assert (maneuver["type"], maneuver["streetName"], maneuver["streetNameAr"]) == (
        "right",
        "Market Street",
        "شارع السوق",
    )


def test_line_that_leaves_the_roads_gets_names_where_they_are_known(provider):
    line = build_line([(0, 100), (0, 500), (900, 500), (900, 2500)])

    maneuvers = provider.find_maneuvers(line)

    assert [maneuver.street_name for maneuver in maneuvers] == ["Market Street", None]


def test_stop_far_from_any_road_gives_an_approximate_line(provider):
    assert build_route(provider, [build_stop(5, 100), build_stop(3000, 0)]).is_line_approximate


def test_leg_without_a_road_path_leaves_the_other_legs_on_roads(provider):
    stops = [build_stop(5, 100), build_stop(300, 495), build_stop(300, 2495)]

    assert build_route(provider, stops).length_m == pytest.approx(2700, abs=15)


def test_dubai_street_is_named(settings, transit_data_directory, tmp_path):
    provider = build_tile_provider(
        settings, transit_data_directory / "dubai/marina-jlt.osm", tmp_path
    )
    stops = [
        {"name": "North", "lat": 25.0791, "lng": 55.1487},
        {"name": "South", "lat": 25.0668, "lng": 55.1405},
    ]

    maneuvers = build_route(provider, stops).maneuvers

    assert "Al Sarayat Street" in [maneuver["streetName"] for maneuver in maneuvers]


def test_route_is_built_when_the_tiles_are_missing(settings, tmp_path):
    provider = create_provider(settings, tmp_path / "missing")

    assert build_route(provider, [build_stop(0, 0), build_stop(0, 900)]).is_line_approximate


def test_maneuvers_come_from_the_line_when_the_tiles_are_missing(settings, tmp_path):
    provider = create_provider(settings, tmp_path / "missing")

    maneuvers = provider.find_maneuvers(build_line([(0, 0), (0, 500), (500, 500)]))

    assert [maneuver.type for maneuver in maneuvers] == ["right"]
