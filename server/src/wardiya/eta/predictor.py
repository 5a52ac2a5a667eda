"""Arrival times at the stops ahead of a bus. Times are seconds from one common origin."""

from bisect import bisect_right
from collections.abc import Sequence

from wardiya.core.rules import ARRIVAL_RADIUS_M
from wardiya.eta.segment_model import SegmentEstimate, calculate_earliness

# A segment runs from one arrival to the next, so its time begins with the dwell at a stop.
DWELL_SHARE = 0.18
MAX_DWELL_SEC = 20
DWELL_LENGTH_M = 60


def find_segment_index(stop_distances_m: Sequence[float], distance_m: float) -> int:
    """Return the index of the last stop reached, which begins the current segment."""
    return max(bisect_right(stop_distances_m, distance_m + ARRIVAL_RADIUS_M) - 1, 0)


def predict_arrivals(
    stop_distances_m: Sequence[float],
    planned_times: Sequence[float],
    segments: Sequence[SegmentEstimate],
    distance_m: float,
    time: float,
) -> list[float]:
    """Return an arrival time for each stop after `find_segment_index`, in order."""
    first_index = find_segment_index(stop_distances_m, distance_m)
    if first_index == len(segments):
        return []
    start_m, end_m = stop_distances_m[first_index : first_index + 2]
    # The first stop's time is the departure from it, not the entry into its radius.
    entry_m = start_m - ARRIVAL_RADIUS_M if first_index else start_m
    length_m = max(end_m - ARRIVAL_RADIUS_M - entry_m, 1)
    driven_m = max(distance_m - entry_m, 0)
    dwell_progress = min(driven_m / min(DWELL_LENGTH_M, length_m), 1)
    is_at_stop = dwell_progress < 1
    if is_at_stop and first_index == 0:
        time = max(time, planned_times[0])

    arrival_times = []
    for index in range(first_index, len(segments)):
        segment = segments[index]
        duration_sec = max(segment.usual_sec + (segment.traffic_sec or 0), 1)
        if index == first_index:
            dwell_sec = min(DWELL_SHARE * duration_sec, MAX_DWELL_SEC)
            driving_sec = (duration_sec - dwell_sec) * (1 - driven_m / length_m)
            duration_sec = dwell_sec * (1 - dwell_progress) + driving_sec
        if is_at_stop or index > first_index:
            time += segment.hold_share * calculate_earliness(time - planned_times[index])
        time += duration_sec
        arrival_times.append(time)
    return arrival_times
