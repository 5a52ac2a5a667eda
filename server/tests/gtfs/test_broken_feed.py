import io

import pytest

from tests.support.gtfs import FEED_FILES, build_feed, edit_feed, parse_feed
from wardiya.core.errors import ApiError
from wardiya.gtfs import archive


def get_error(source):
    with pytest.raises(ApiError) as error_info:
        parse_feed(source)
    return error_info.value.response


@pytest.mark.parametrize(
    ("name", "old_text", "new_text", "expected_code", "expected_row"),
    [
        ("stops", "25.105", "north", "gtfs_invalid_value", 3),
        ("stops", "25.105", "nan", "gtfs_invalid_value", 3),
        ("stops", "25.105", "", "gtfs_invalid_value", 3),
        ("stops", "Clinic", "Cli\0nic", "gtfs_invalid_value", 3),
        ("stops", "Clinic", "Clinic, East", "gtfs_unreadable_row", 3),
        ("stops", "Clinic", '"Clinic', "gtfs_unreadable_row", 3),
        ("stops", "C,Market", "A,Market", "gtfs_duplicate_value", 4),
        ("stops", "stop_lat", "latitude", "gtfs_missing_column", 1),
        ("stops", ",", ";", "gtfs_wrong_separator", 1),
        ("routes", "Line,3", "Line,bus", "gtfs_invalid_value", 2),
        ("trips", "bus,back", "ferry,back", "gtfs_unknown_id", 3),
        ("stop_times", "08:03:00", "8.03", "gtfs_invalid_value", 3),
        ("stop_times", "08:10:00,08:10:00", "08:01:00,08:01:00", "gtfs_decreasing_time", 4),
        ("stop_times", "C,3", "Z,3", "gtfs_unknown_id", 4),
        ("stop_times", "C,3", "C,2", "gtfs_duplicate_value", 4),
        ("shapes", "55.21", "255.21", "gtfs_invalid_value", 3),
    ],
)
def test_error_names_file_and_row(name, old_text, new_text, expected_code, expected_row):
    error = get_error(edit_feed(name, old_text, new_text))

    assert (error.code, error.details["fileName"], error.details["row"]) == (
        expected_code,
        f"{name}.txt",
        expected_row,
    )


def test_message_names_column_and_value():
    error = get_error(edit_feed("stops", "25.105", "north"))

    assert error.message == "stops.txt, row 3: invalid value stop_lat='north'"


def test_text_that_is_not_utf8_is_refused_at_its_row():
    stops = FEED_FILES["stops"].replace("Market", "Marché").encode("latin-1")

    assert get_error(build_feed(stops=stops)).message == "stops.txt, row 4: the text is not UTF-8"


def test_missing_file_is_named():
    assert get_error(build_feed(stop_times=None)).details == {"fileName": "stop_times.txt"}


def test_truncated_archive_is_refused():
    assert get_error(io.BytesIO(build_feed().read(300))).code == "gtfs_not_zip"


def test_archive_with_two_feeds_is_refused():
    source = build_feed(**{"old/routes": FEED_FILES["routes"]})

    assert get_error(source).code == "gtfs_several_feeds"


def test_content_over_the_limit_is_refused_before_it_is_parsed(monkeypatch):
    monkeypatch.setattr(archive, "MAX_CONTENT_BYTES", 10_000)

    assert get_error(build_feed(stops="x" * 10_000)).code == "gtfs_content_too_large"
