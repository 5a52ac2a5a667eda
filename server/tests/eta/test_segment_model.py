from datetime import UTC, datetime, timedelta

import pytest

from wardiya.eta.segment_model import SegmentModel

PLANNED_SEC = 100
MONDAY_MORNING = datetime(2027, 1, 11, 8, 30, tzinfo=UTC)


def add_past_weeks(model, duration_sec, time=MONDAY_MORNING, start_delay_sec=0):
    for week_count in range(30, 0, -1):
        past_time = time - timedelta(weeks=week_count)
        model.add_observation(duration_sec, PLANNED_SEC, start_delay_sec, past_time)


@pytest.fixture
def model():
    """A segment that usually takes 120 s."""
    model = SegmentModel()
    add_past_weeks(model, 120)
    return model


def estimate_travel(model, time=MONDAY_MORNING):
    return model.estimate_travel(PLANNED_SEC, time)


def test_segment_without_observations_takes_the_planned_time():
    assert estimate_travel(SegmentModel()).usual_sec == PLANNED_SEC


def test_observations_replace_the_planned_time(model):
    assert estimate_travel(model).usual_sec == pytest.approx(120, abs=1)


@pytest.mark.parametrize("offset", [timedelta(hours=9), timedelta(days=5)], ids=["hour", "weekend"])
def test_usual_time_depends_on_hour_and_kind_of_day(model, offset):
    add_past_weeks(model, 200, MONDAY_MORNING + offset)

    assert estimate_travel(model).usual_sec == pytest.approx(120, abs=5)
    assert estimate_travel(model, MONDAY_MORNING + offset).usual_sec == pytest.approx(200, abs=5)


def test_buses_that_just_drove_slowly_add_traffic(model):
    for _ in range(3):
        model.add_observation(240, PLANNED_SEC, 0, MONDAY_MORNING)

    assert estimate_travel(model).traffic_sec > 50


def test_bus_at_the_usual_pace_shows_a_clear_road(model):
    model.add_observation(125, PLANNED_SEC, 0, MONDAY_MORNING)

    assert estimate_travel(model).traffic_sec == 0


def test_traffic_is_unknown_an_hour_after_the_last_bus(model):
    model.add_observation(240, PLANNED_SEC, 0, MONDAY_MORNING)

    assert estimate_travel(model, MONDAY_MORNING + timedelta(hours=1)).traffic_sec is None


def test_arrival_that_synced_hours_late_adds_no_traffic(model):
    model.add_observation(120, PLANNED_SEC, 0, MONDAY_MORNING)

    model.add_observation(240, PLANNED_SEC, 0, MONDAY_MORNING - timedelta(hours=3))

    assert estimate_travel(model).traffic_sec == 0


@pytest.mark.parametrize("duration_sec", [1800, 0, -30])
def test_breakdown_or_impossible_duration_changes_nothing(model, duration_sec):
    expected_estimate = estimate_travel(model)

    model.add_observation(duration_sec, PLANNED_SEC, 0, MONDAY_MORNING)

    assert estimate_travel(model) == expected_estimate


def test_wait_of_early_buses_is_learned_apart_from_the_usual_time(model):
    add_past_weeks(model, 120 + 180, start_delay_sec=-180)

    estimate = estimate_travel(model)

    assert estimate.hold_share == pytest.approx(1, abs=0.15)
    assert estimate.usual_sec == pytest.approx(120, abs=15)
