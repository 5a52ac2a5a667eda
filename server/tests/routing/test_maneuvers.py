"""A line is written as steps of (turn in degrees, positive to the right; length in meters)."""

import cmath
import math

import pytest

from tests.support.routes import build_line
from wardiya.routing.maneuvers import derive_maneuvers

APPROACH_M = 300


def derive_for_steps(steps, approach_m=APPROACH_M):
    heading, points = 0.0, [0j, complex(approach_m)]
    for turn, length_m in steps:
        heading += math.radians(turn)
        points.append(points[-1] + cmath.rect(length_m, heading))
    points.append(points[-1] + cmath.rect(APPROACH_M, heading))
    return derive_maneuvers(build_line([(point.imag, point.real) for point in points]))


def derive_types(steps):
    return [maneuver.type for maneuver in derive_for_steps(steps)]


def build_curve(angle, radius_m):
    step_count = round(abs(angle) / 10)
    return [(angle / step_count, radius_m * math.radians(abs(angle)) / step_count)] * step_count


@pytest.mark.parametrize(
    ("angle", "expected_type"),
    [
        (45, "slight_right"),
        (-45, "slight_left"),
        (90, "right"),
        (-90, "left"),
        (140, "sharp_right"),
        (-140, "sharp_left"),
        (180, "u_turn"),
    ],
)
def test_corner_is_classified_by_its_angle(angle, expected_type):
    assert derive_types([(angle, 10)]) == [expected_type]


def test_maneuver_is_at_the_distance_of_its_corner():
    [maneuver] = derive_for_steps([(90, 10)])

    assert maneuver.distance_m == pytest.approx(APPROACH_M, abs=2)


@pytest.mark.parametrize(
    "steps",
    [
        pytest.param([(20, 10)], id="gentle bend"),
        pytest.param(build_curve(90, 150), id="long curve"),
        pytest.param([(35, 200), (-36, 200)], id="curves with a single vertex"),
        pytest.param([(21, 16), (17, 27), (14, 20), (9, 19), (17, 30)], id="coarse curve"),
        pytest.param([*build_curve(120, 60), *build_curve(-120, 60)], id="winding road"),
        pytest.param([(30, 8), (-30, 20), (-30, 8), (30, 10)], id="bus bay"),
        pytest.param([(60, 6), (-60, 45), (-60, 6), (60, 10)], id="long bus bay"),
        pytest.param([(90, 8), (-180, 8), (90, 10)], id="spike to a stop"),
        pytest.param([(-35, 80), (31, 10)], id="shift to a service road"),
        pytest.param([(40, 2), (-80, 2), (40, 20)] * 10, id="recording noise"),
    ],
)
def test_shape_is_not_a_turn(steps):
    assert derive_types(steps) == []


@pytest.mark.parametrize(
    ("steps", "expected_types"),
    [
        pytest.param(build_curve(90, 15), ["right"], id="rounded corner"),
        pytest.param(build_curve(90, 35), ["right"], id="slip road"),
        pytest.param([(50, 76), (39, 10)], ["right"], id="corner cut by a diagonal"),
        pytest.param(
            [(12, 40), (16, 17), (23, 36), (41, 70), (10, 10)], ["right"], id="coarse slip road"
        ),
        pytest.param([(26, 38), (32, 10)], ["right"], id="slip road with two vertices"),
        pytest.param([(26, 10), (-75, 10)], ["left"], id="swerve before a turn"),
        pytest.param([(90, 60), (90, 10)], ["right", "right"], id="two turns around a block"),
        pytest.param([(90, 25), (-90, 10)], ["right", "left"], id="staggered junction"),
        pytest.param([(-90, 15), (-90, 10)], ["u_turn"], id="u-turn across a median"),
        pytest.param(
            [(-65, 15), (-45, 8), (-45, 12), (-46, 25), (20, 10)], ["u_turn"], id="wide u-turn"
        ),
    ],
)
def test_turns_are_counted_once(steps, expected_types):
    assert derive_types(steps) == expected_types


@pytest.mark.parametrize(
    "steps",
    [
        pytest.param([(50, 4), *build_curve(-100, 25), (50, 10)], id="straight on"),
        pytest.param([(50, 4), *build_curve(-190, 20), (50, 10)], id="left"),
        pytest.param([(50, 4), *build_curve(-280, 20), (50, 10)], id="back"),
        pytest.param([(44, 8), (-73, 14), (-81, 20), (13, 10)], id="four vertices"),
        pytest.param([(-43, 6), (-75, 20), (-81, 5), (-52, 16), (69, 10)], id="small circle"),
    ],
)
def test_roundabout_is_one_maneuver(steps):
    assert derive_types(steps) == ["roundabout"]


def test_roundabout_has_the_net_change_of_heading():
    [maneuver] = derive_for_steps([(50, 4), *build_curve(-190, 20), (50, 10)])

    assert maneuver.turn_angle == pytest.approx(-90, abs=8)


def test_hook_out_of_the_terminal_is_not_a_turn():
    assert derive_for_steps([(-170, 10)], approach_m=15) == []
