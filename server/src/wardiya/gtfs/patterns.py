"""The most common stop pattern of each route and direction, from stop_times.txt."""

import statistics
from array import array
from collections import defaultdict
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from wardiya.gtfs import values
from wardiya.gtfs.records import FeedRoute, FeedStop, FeedTrip
from wardiya.gtfs.table import Parser, TableReader, build_value_error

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
    rows = np.frombuffer(buffer, _STOP_TIME)
    rows = rows[np.lexsort((rows["sequence"], rows["trip"]))]
    is_repeat = (np.diff(rows["trip"], prepend=-1) == 0) & (np.diff(rows["sequence"], prepend=-1) == 0)
    conflicts = rows[is_repeat & (np.diff(rows["stop"], prepend=-1) != 0)]
    if len(conflicts):
        row_number, sequence = int(conflicts["row_number"][0]), str(conflicts["sequence"][0])
        raise build_value_error(
            _FILE_NAME, row_number, "stop_sequence", sequence, "gtfs_duplicate_value"
        )
    return rows[~is_repeat]


def _calculate_times(stop_times: StopTimes) -> tuple[list[int | None], list[int]]:
    """Return the offsets and dwells of `stop_times`, which has one row per trip."""
    given_arrivals = np.ma.masked_equal(stop_times["arrival"], values.BLANK_TIME)
    given_departures = np.ma.masked_equal(stop_times["departure"], values.BLANK_TIME)
    arrivals = np.ma.where(given_arrivals.mask, given_departures, given_arrivals)
    departures = np.ma.where(given_departures.mask, given_arrivals, given_departures)
    arrivals[:, 0] = departures[:, 0]
    # Some feeds write the minutes after 23:59 as 00:00 instead of 24:00.
    offsets = (arrivals - departures[:, :1] + _DAY_SEC // 24) % _DAY_SEC - _DAY_SEC // 24
    is_backward = (offsets < np.maximum.accumulate(offsets.filled(0), axis=1)).filled(False)
    if is_backward.any():
        row_number = int(stop_times["row_number"][is_backward][0])
        hours, seconds = divmod(int(arrivals[is_backward][0]), 3600)
        time = f"{hours:02}:{seconds // 60:02}:{seconds % 60:02}"
        raise build_value_error(_FILE_NAME, row_number, "arrival_time", time, "gtfs_decreasing_time")
    medians = np.ma.median(offsets, axis=0).astype(int)
    # Medians over different subsets of trips can decrease.
    ordered = np.ma.array(np.maximum.accumulate(medians.filled(0)), mask=medians.mask)
    dwells = np.ma.median(departures - arrivals, axis=0).filled(0).clip(0).astype(int)
    return ordered.tolist(), dwells.tolist()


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
        stop_times = np.stack(max(candidates.values(), key=lambda group: (len(group), len(group[0]))))
        shape_id = statistics.mode(trip_list[index].shape_id for index in stop_times["trip"][:, 0])
        pattern_stops = [stop_list[index] for index in stop_times["stop"][0]]
        patterns[route].append(
            Pattern(direction, shape_id, pattern_stops, *_calculate_times(stop_times))
        )
    return patterns
