"""Maneuvers derived from the shape of a line, for traffic that drives on the right."""

from wardiya.routing.arcs import Arc, Corner, find_corners
from wardiya.routing.geometry import Line
from wardiya.routing.schemas import Maneuver, ManeuverType

# Corners this close belong to one junction.
_JUNCTION_GAP_M = 30
# Lines recorded by GPS cut a turn with a diagonal of up to this length.
_DIAGONAL_GAP_M = 85
# A line starts and ends with the hook into a terminal's bay.
_TERMINAL_MARGIN_M = 20
_MAX_TURN_RADIUS_M = 45
_MAX_BAY_WIDTH_M = 15

_MIN_SLIGHT_ANGLE = 38
_MIN_NORMAL_ANGLE = 55
_MIN_SHARP_ANGLE = 130
_U_TURN_ANGLES = (155, 215)


def _is_roundabout(junction: Arc) -> bool:
    """A roundabout is a curve to the left that is entered or left with a swerve to the right."""
    arcs = junction.split_by_side()
    circle = min(arcs, key=lambda arc: arc.angle)
    index = arcs.index(circle)
    swerves = [arc.angle for arc in arcs[max(index - 1, 0) : index + 2] if arc is not circle]
    corner_count = len(circle.corners)
    if junction.angle <= -_U_TURN_ANGLES[0]:
        # A U-turn across a median is narrower, and barely passes 180 degrees.
        is_wide = circle.angle <= -195 and junction.width_m >= 30
        return corner_count >= 4 and (is_wide or circle.angle <= -225)
    if corner_count < 2 or junction.width_m < 9:
        return False
    if len(swerves) == 2:
        return circle.angle <= (-60 if corner_count >= 3 else -95) and sum(swerves) >= 30
    return circle.angle <= -100 and 30 <= sum(swerves) <= 75


def _is_bay(junction: Arc) -> bool:
    """A bus bay or a lane shift returns to the heading that it left."""
    return (
        len(junction.split_by_side()) > 1
        and abs(junction.angle) < _MIN_SLIGHT_ANGLE
        and junction.width_m < _MAX_BAY_WIDTH_M
    )


def _find_turns(bend: Arc) -> list[Arc]:
    """Return the turns in `bend`, a run of corners to one side."""
    full_turns = [
        arc
        for arc in bend.split_at_gaps(_JUNCTION_GAP_M)
        if abs(arc.angle) >= _MIN_NORMAL_ANGLE and arc.radius_m <= _MAX_TURN_RADIUS_M
    ]
    angles = sorted((abs(corner.angle) for corner in bend.corners), reverse=True)
    if len(full_turns) > 1 or (full_turns and abs(bend.angle) > _MIN_SHARP_ANGLE):
        return full_turns
    # A curved road spreads its change of heading over many corners.
    is_concentrated = angles[0] >= 30 and sum(angles[:2]) >= 0.75 * abs(bend.angle)
    is_tight = abs(bend.angle) >= _MIN_NORMAL_ANGLE and bend.radius_m <= _MAX_TURN_RADIUS_M
    if is_tight or (is_concentrated and abs(bend.angle) >= _MIN_SLIGHT_ANGLE):
        return [bend]
    # A slip road is a curve with one sharp corner, where it joins the other road.
    sharpest = max(bend.corners, key=lambda corner: abs(corner.angle))
    if not full_turns and abs(sharpest.angle) >= _MIN_SLIGHT_ANGLE:
        nearby_corners = [
            corner
            for corner in bend.corners
            if abs(corner.distance_m - sharpest.distance_m) <= _DIAGONAL_GAP_M
        ]
        return [Arc(nearby_corners)]
    return full_turns


def _classify_turn(angle: float) -> ManeuverType:
    side = "right" if angle > 0 else "left"
    if _U_TURN_ANGLES[0] <= abs(angle) <= _U_TURN_ANGLES[1]:
        return ManeuverType.U_TURN
    if abs(angle) >= _MIN_SHARP_ANGLE:
        return ManeuverType(f"sharp_{side}")
    return ManeuverType(side if abs(angle) >= _MIN_NORMAL_ANGLE else f"slight_{side}")


def build_maneuver(
    line: Line, maneuver_type: ManeuverType, distance_m: float, angle: float
) -> Maneuver:
    lat, lng = line.interpolate_point(distance_m)
    return Maneuver(
        type=maneuver_type,
        distance_m=round(distance_m, 1),
        lat=round(lat, 6),
        lng=round(lng, 6),
        turn_angle=round(angle),
    )


def derive_maneuvers(line: Line) -> list[Maneuver]:
    corners = [
        corner
        for corner in find_corners(line)
        if _TERMINAL_MARGIN_M <= corner.distance_m <= line.length_m - _TERMINAL_MARGIN_M
    ]
    maneuvers = []
    remaining_corners: list[Corner] = []
    for junction in Arc(corners).split_at_gaps(_JUNCTION_GAP_M):
        if _is_roundabout(junction):
            entry_m = junction.corners[0].distance_m
            maneuvers.append(build_maneuver(line, ManeuverType.ROUNDABOUT, entry_m, junction.angle))
        elif not _is_bay(junction):
            remaining_corners += junction.corners
    maneuvers += [
        build_maneuver(line, _classify_turn(turn.angle), turn.middle_m, turn.angle)
        for group in Arc(remaining_corners).split_at_gaps(_DIAGONAL_GAP_M)
        for bend in group.split_by_side()
        for turn in _find_turns(bend)
    ]
    return sorted(maneuvers, key=lambda maneuver: maneuver.distance_m)
