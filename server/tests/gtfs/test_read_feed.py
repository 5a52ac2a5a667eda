import zipfile

import pytest

from tests.support.gtfs import (
    FEED_FILES,
    STOP_TIMES_HEADER,
    build_feed,
    edit_feed,
    parse_feed,
    parse_outbound_route,
)


def get_offsets(route):
    return [stop.planned_offset_sec for stop in route.version.stops]


def get_stop_names(route):
    return [stop.name for stop in route.version.stops]


def parse_trips(*trips):
    """Each trip is a list of (time, stop_id) in direction 0."""
    trip_rows = "".join(f"bus,{index}\n" for index in range(len(trips)))
    stop_time_rows = "".join(
        f"{index},{time},{time},{stop_id},{sequence}\n"
        for index, trip in enumerate(trips)
        for sequence, (time, stop_id) in enumerate(trip)
    )
    return parse_outbound_route(
        build_feed(
            trips="route_id,trip_id\n" + trip_rows, stop_times=STOP_TIMES_HEADER + stop_time_rows
        )
    )


def test_offsets_come_from_the_timetable():
    assert get_offsets(parse_outbound_route(build_feed())) == [0, 180, 600]


def test_dwell_is_the_time_between_arrival_and_departure():
    assert parse_outbound_route(build_feed()).version.stops[1].dwell_sec == 30


def test_line_follows_the_shape_in_sequence_order():
    maneuvers = parse_outbound_route(build_feed()).version.maneuvers

    assert [maneuver["type"] for maneuver in maneuvers] == ["right"]


def test_arabic_names_match_by_record_id_or_by_text():
    stops = parse_outbound_route(build_feed()).version.stops

    assert [stop.name_ar for stop in stops] == ["الميناء", None, "السوق"]


def test_two_directions_are_named_after_their_terminals():
    directions = parse_feed(build_feed()).bus_lines[0]

    assert [route.body.name for route in directions] == ["Harbor – Market", "Market – Harbor"]


def test_single_direction_keeps_the_name_of_the_feed():
    assert parse_trips([("8:00:00", "A"), ("8:05:00", "C")]).body.name == "Harbor Line"


def test_most_common_pattern_is_chosen():
    full_trip = [("8:00:00", "A"), ("8:03:00", "B"), ("8:10:00", "C")]
    express_trip = [("9:00:00", "A"), ("9:08:00", "C")]

    route = parse_trips(full_trip, express_trip, express_trip)

    assert get_stop_names(route) == ["Harbor", "Market"]


def test_offset_is_the_median_of_the_trips():
    trips = [[("8:00:00", "A"), (f"8:{minute}:00", "C")] for minute in (50, 10, 12)]

    assert get_offsets(parse_trips(*trips)) == [0, 720]


def test_blank_time_is_interpolated():
    route = parse_trips([("8:00:00", "A"), ("", "B"), ("8:10:00", "C")])

    assert get_offsets(route) == pytest.approx([0, 196, 600], abs=2)


@pytest.mark.parametrize("arrival_time", ["24:05:00", "00:05:00"])
def test_trip_continues_past_midnight(arrival_time):
    assert get_offsets(parse_trips([("23:55:00", "A"), (arrival_time, "C")])) == [0, 600]


@pytest.mark.parametrize("time", ["", "8:00:00"])
def test_timetable_without_durations_gets_calculated_offsets(time):
    assert get_offsets(parse_trips([(time, "A"), (time, "B")])) == [0, 80]


@pytest.mark.parametrize("shapes", [None, "", FEED_FILES["shapes"].replace("25.1", "24.1")])
def test_line_is_approximate_without_a_usable_shape(shapes):
    assert parse_outbound_route(build_feed(shapes=shapes)).version.is_line_approximate


def quote_fields(text):
    return "".join('"' + line.replace(",", '","') + '"\n' for line in text.splitlines())


def reverse_rows(text):
    header, *rows = text.splitlines()
    return "\n".join([header, *reversed(rows)])


@pytest.mark.parametrize(
    "rewrite_file",
    [
        pytest.param(lambda text: "\ufeff" + text, id="byte order mark"),
        pytest.param(lambda text: text.replace("\n", "\r\n"), id="crlf"),
        pytest.param(lambda text: text.replace(",", " , "), id="spaces"),
        pytest.param(lambda text: text.replace("\n", "\n\n,,\n"), id="blank rows"),
        pytest.param(lambda text: text.replace(",\n", "\n"), id="short rows"),
        pytest.param(lambda text: text + text.splitlines()[-1], id="repeated row"),
        quote_fields,
        reverse_rows,
    ],
)
def test_formatting_does_not_change_the_result(rewrite_file):
    files = {name: rewrite_file(text) for name, text in FEED_FILES.items()}

    route = parse_outbound_route(build_feed(**files))

    assert route.body == parse_outbound_route(build_feed()).body


def test_files_are_found_in_a_directory_inside_the_archive():
    assert get_offsets(parse_outbound_route(build_feed("export/gtfs/"))) == [0, 180, 600]


def test_feed_is_read_from_a_directory(tmp_path):
    zipfile.ZipFile(build_feed()).extractall(tmp_path)

    assert get_offsets(parse_outbound_route(tmp_path)) == [0, 180, 600]


@pytest.mark.parametrize("route_type", ["704", "11", "3.0"])
def test_bus_route_type_is_imported(route_type):
    assert len(parse_feed(edit_feed("routes", "Line,3", f"Line,{route_type}")).bus_lines) == 1


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        (build_feed(), ("T1", "not_bus")),
        (edit_feed("routes", "tram,T1", "idle,X1,,3,\ntram,T1"), ("X1", "no_trips")),
        (edit_feed("stops", "25.105,55.2", "55.2,25.105"), ("C09", "stop_too_far")),
    ],
)
def test_skipped_route_has_a_reason(source, expected):
    skipped = parse_feed(source).skipped[0]

    assert (skipped.code, skipped.reason) == expected
