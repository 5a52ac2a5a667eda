"""Planned arrival offsets."""

from collections.abc import Sequence
from itertools import pairwise

import numpy as np

from wardiya.core.errors import InvalidFieldError
from wardiya.routes.schemas import StopLayout

PLANNED_SPEED_KMH = 25


def calculate_offsets(stops: Sequence[StopLayout], distances_m: Sequence[float]) -> list[int]:
    """Keep the fixed offsets, and fill in the others from distance and dwell.

    Between two fixed offsets the estimates are scaled to fit. A trip's planned start is its
    departure, so the first stop's dwell is not counted.
    """
    dwells_sec = [0, *(stop.dwell_sec for stop in stops[1:-1])]
    leg_times_sec = np.diff(distances_m) / (PLANNED_SPEED_KMH / 3.6) + dwells_sec
    estimates_sec = np.cumsum([0, *np.maximum(leg_times_sec, 1)])
    fixed_offsets = {0: 0} | {
        index: stop.planned_offset_sec
        for index, stop in enumerate(stops)
        if stop.planned_offset_sec is not None
    }
    for (_, previous_sec), (index, offset_sec) in pairwise(fixed_offsets.items()):
        if offset_sec < previous_sec:
            raise InvalidFieldError(
                f"stops.{index}.plannedOffsetSec",
                "offset_out_of_order",
                f"planned_offset_sec={offset_sec} is less than an earlier stop's {previous_sec}",
            )
    fixed_estimates_sec = estimates_sec[list(fixed_offsets)]
    offsets_sec = np.interp(estimates_sec, fixed_estimates_sec, list(fixed_offsets.values()))
    offsets_sec += np.maximum(estimates_sec - fixed_estimates_sec[-1], 0)
    if round(offsets_sec[-1]) == 0:
        field_name = f"stops.{len(stops) - 1}.plannedOffsetSec"
        raise InvalidFieldError(field_name, "offset_out_of_order", f"{field_name} must exceed 0")
    return [round(offset_sec) for offset_sec in offsets_sec]
