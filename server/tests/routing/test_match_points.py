import pytest

from tests.support.routes import build_line, build_point
from wardiya.routing.geometry import match_points


def match_positions(line_positions, stop_positions):
    points = [build_point(*position) for position in stop_positions]
    return match_points(build_line(line_positions), points)


@pytest.mark.parametrize(
    ("line_positions", "stop_positions", "expected_distances_m"),
    [
        pytest.param(
            [(0, 0), (0, 1000)], [(8, 100), (8, 900)], [100, 900], id="between two vertices"
        ),
        pytest.param(
            [(0, 0), (0, 500), (500, 500), (500, 0), (0, 0)],
            [(4, 0), (500, 500), (4, 0)],
            [0, 1000, 1996],
            id="loop that ends at its first stop",
        ),
        pytest.param(
            [(0, 0), (0, 1000), (500, 1000), (500, 500), (-500, 500)],
            [(0, 0), (0, 503), (500, 800), (0, 503), (-500, 500)],
            [0, 503, 1700, 2500, 3000],
            id="figure-eight with a stop at the crossing",
        ),
        pytest.param(
            [(0, 0), (0, 1000), (-20, 1000), (-20, 0)],
            [(0, 0), (-14, 400), (0, 900), (-6, 400), (-20, 0)],
            [0, 400, 900, 1620, 2020],
            id="stops nearer to the opposite carriageway",
        ),
        pytest.param(
            [(0, 0), (0, 1000), (0, 0)],
            [(8, 0), (8, 300), (-8, 700), (-8, 0)],
            [0, 300, 1300, 2000],
            id="both directions on one center line",
        ),
    ],
)
def test_stops_are_matched_in_order(line_positions, stop_positions, expected_distances_m):
    matches = match_positions(line_positions, stop_positions)

    assert [match.distance_m for match in matches] == pytest.approx(expected_distances_m, abs=5)


def test_stop_off_the_line_does_not_displace_the_next_stop():
    matches = match_positions([(0, 0), (0, 1000)], [(0, 0), (400, 900), (0, 500)])

    assert [match.is_on_line for match in matches] == [True, False, True]
