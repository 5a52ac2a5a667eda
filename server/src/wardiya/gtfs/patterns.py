"""The most common stop pattern of each route and direction, from stop_times.txt."""

import statistics
from array import array
from collections import defaultdict
from dataclasses import dataclass
from itertools import accumulate

import numpy as np
from numpy.typing import NDArray

from wardiya.gtfs import values
from wardiya.gtfs.records import FeedRoute, FeedStop, FeedTrip
from wardiya.gtfs.table import Parser, TableReader, build_value_error
from wardiya.routing.geometry import FloatArray

_FILE_NAME = "stop_times.txt"
_DAY_SEC = 24 * 3600
# One row is 24 bytes. A feed has millions, which would not fit in memory as objects.
_COLUMNS = ("trip", "sequence", "stop", "arrival", "departure", "row_number")
_STOP_TIME = np.dtype([(column, np.intc) for column in _COLUMNS])

StopTimes = NDArray[np.void]


@dataclass(frozen=True)
class Pattern:
    direction: int
    shape_id: str
    stops: list[FeedStop]
    offsets_sec: list[int | None]
    """Median arrival after the first departure; None where every trip leaves the time blank."""
    dwells_sec: list[int]


def _read_stop_times(
    reader: TableReader, trips: dict[str, FeedTrip], stops: dict[str, FeedStop]
) -> StopTimes:
    """Return the rows in trip and sequence order. `trip` and `stop` index the dictionaries."""
    parsers: dict[str, Parser] = {
        "trip_id": {trip_id: index for index, trip_id in enumerate(trips)}.__getitem__,
        "stop_sequence": values.parse_sequence,
        "stop_id": {stop_id: index for index, stop_id in enumerate(stops)}.__getitem__,
        "arrival_time": values.parse_time,
        "departure_time": values.parse_time,
    }
    buffer = array("i")
    for row in reader.read_rows(_FILE_NAME, parsers):
        buffer.extend(row)
        buffer.append(reader.row_number)
    rows: StopTimes = np.frombuffer(buffer, _STOP_TIME)
    rows = rows[np.lexsort((rows["sequence"], rows["trip"]))]
    is_repeat = (np.diff(rows["trip"], prepend=-1) == 0) & (
        np.diff(rows["sequence"], prepend=-1) == 0
    )
    conflicts = rows[is_repeat & (np.diff(rows["stop"], prepend=-1) != 0)]
    if len(conflicts):
        row_number, sequence = int(conflicts["row_number"][0]), str(conflicts["sequence"][0])
        raise build_value_error(
            _FILE_NAME, row_number, "stop_sequence", sequence, "gtfs_duplicate_value"
        )
    return np.delete(rows, is_repeat)


def _calculate_medians(seconds: FloatArray) -> list[int | None]:
    """Return the median of each column's values, or None for a column with only NaN."""
    columns = (column[~np.isnan(column)].tolist() for column in seconds.T)
    return [int(statistics.median(column)) if column else None for column in columns]


def _calculate_times(stop_times: StopTimes) -> tuple[list[int | None], list[int]]:
    """Return the offsets and dwells of `stop_times`, which has one row per trip."""
    times = np.stack((stop_times["arrival"], stop_times["departure"])).astype(float)
    times[times == values.BLANK_TIME] = np.nan
    # A row that gives only one of its two times uses it for both.
    arrivals, departures = np.where(np.isnan(times), times[::-1], times)
    arrivals[:, 0] = departures[:, 0]
    offsets = arrivals - departures[:, :1]
    # Some feeds write the minutes after 23:59 as 00:00 instead of 24:00.
    offsets[offsets < -_DAY_SEC / 2] += _DAY_SEC
    is_decreasing = offsets < np.fmax.accumulate(offsets, axis=1)
    if is_decreasing.any():
        row_number = int(stop_times["row_number"][is_decreasing][0])
        hours, seconds = divmod(int(arrivals[is_decreasing][0]), 3600)
        time = f"{hours:02}:{seconds // 60:02}:{seconds % 60:02}"
        raise build_value_error(
            _FILE_NAME, row_number, "arrival_time", time, "gtfs_decreasing_time"
        )
    medians = _calculate_medians(offsets)
    # Medians over different subsets of the trips can decrease.
    maximums = accumulate((median or 0 for median in medians), max)
    return (
        [
            None if median is None else maximum
            for median, maximum in zip(medians, maximums, strict=True)
        ],
        [max(dwell or 0, 0) for dwell in _calculate_medians(departures - arrivals)],
    )


def read_patterns(
    reader: TableReader, trips: dict[str, FeedTrip], stops: dict[str, FeedStop]
) -> dict[FeedRoute, list[Pattern]]:
    """Return one pattern per direction of each bus route that has a trip with two stops."""
    rows = _read_stop_times(reader, trips, stops)
    trip_list, stop_list = list(trips.values()), list(stops.values())
    groups: dict[tuple[FeedRoute, int], dict[bytes, list[StopTimes]]] = defaultdict(dict)
    for trip_rows in np.split(rows, np.flatnonzero(np.diff(rows["trip"])) + 1):
        if len(trip_rows) >= 2 and (trip := trip_list[trip_rows["trip"][0]]).route.is_bus:
            candidates = groups[trip.route, trip.direction]
            candidates.setdefault(trip_rows["stop"].tobytes(), []).append(trip_rows)

    patterns: dict[FeedRoute, list[Pattern]] = defaultdict(list)
    for (route, direction), candidates in sorted(groups.items(), key=lambda item: item[0][1]):
        # Among equally common patterns, the one with more stops is chosen.
        stop_times = np.stack(
            max(candidates.values(), key=lambda group: (len(group), len(group[0])))
        )
        shape_id = statistics.mode(trip_list[index].shape_id for index in stop_times["trip"][:, 0])
        pattern_stops = [stop_list[index] for index in stop_times["stop"][0]]
        patterns[route].append(
            Pattern(direction, shape_id, pattern_stops, *_calculate_times(stop_times))
        )
    return patterns
