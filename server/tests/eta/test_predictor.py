import pytest
from hypothesis import given
from hypothesis import strategies as st

from wardiya.eta.predictor import predict_arrivals
from wardiya.eta.segment_model import SegmentEstimate

DISTANCES_M = [0, 1000, 2000]
PLANNED_TIMES = [0, 100, 200]
CLEAR_SEGMENT = SegmentEstimate(usual_sec=100, traffic_sec=None, hold_share=0)


def predict_times(distance_m, time, second_segment=CLEAR_SEGMENT):
    segments = [CLEAR_SEGMENT, second_segment]
    return predict_arrivals(DISTANCES_M, PLANNED_TIMES, segments, distance_m, time)


def test_bus_that_has_just_reached_a_stop_needs_the_whole_segment():
    assert predict_times(960, 130) == [230]


def test_bus_at_the_first_stop_leaves_no_earlier_than_planned():
    assert predict_times(0, -600) == predict_times(0, 0)


def test_bus_that_has_left_the_first_stop_early_arrives_early():
    assert predict_times(500, -600)[0] < -500


def test_traffic_delays_the_stop_after_its_segment():
    first_time, second_time = predict_times(500, 50, SegmentEstimate(100, 60, 0))

    assert second_time - first_time == pytest.approx(160)


def test_early_bus_waits_at_a_timing_stop():
    assert predict_times(900, 10, SegmentEstimate(100, None, 1))[1] == pytest.approx(200)


def test_bus_at_the_last_stop_has_no_arrivals():
    assert predict_times(1980, 200) == []


@given(
    distances_m=st.lists(st.floats(0, 5000), min_size=2, max_size=6).map(sorted),
    distance_m=st.floats(0, 6000),
    traffic_sec=st.floats(-500, 500),
)
def test_arrival_times_never_decrease(distances_m, distance_m, traffic_sec):
    segments = [SegmentEstimate(60, traffic_sec, 0.5)] * (len(distances_m) - 1)
    planned_times = [index * 90 for index in range(len(distances_m))]

    times = [0, *predict_arrivals(distances_m, planned_times, segments, distance_m, 0)]

    assert times == sorted(times)
