import enum

from wardiya.core.schemas import ApiModel


class ManeuverType(enum.StrEnum):
    SLIGHT_LEFT = "slight_left"
    LEFT = "left"
    SHARP_LEFT = "sharp_left"
    SLIGHT_RIGHT = "slight_right"
    RIGHT = "right"
    SHARP_RIGHT = "sharp_right"
    U_TURN = "u_turn"
    ROUNDABOUT = "roundabout"


class Maneuver(ApiModel):
    """Structured turn data. The app words it in the driver's language."""

    type: ManeuverType
    distance_m: float
    """Geodesic distance along the line from its first point."""
    lat: float
    lng: float
    turn_angle: float
    """Net change of heading in degrees, positive to the right."""
    street_name: str | None = None
    street_name_ar: str | None = None
    exit_number: int | None = None
