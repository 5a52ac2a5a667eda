"""The learned travel time of one stop-to-stop segment. docs/eta.md explains the model."""

import math
from dataclasses import dataclass, field
from datetime import datetime

HOURS_PER_DAY = 24
FIRST_WEEKEND_DAY = 5
MAX_SAMPLE_COUNT = 60
# A prior's weight is the number of observations that it counts as.
PLAN_PRIOR_WEIGHT = 0.5
ALL_DAY_PRIOR_WEIGHT = 2.0
CLEAR_ROAD_PRIOR_WEIGHT = 1.5
NO_HOLD_PRIOR_SEC_SQUARED = 20_000

# A tighter clip cuts off the long tail of travel times, which makes predictions early.
CLIP_MARGIN_SEC = 60
OUTLIER_RATIO = 4
OUTLIER_MARGIN_SEC = 180

TRAFFIC_DECAY_SEC = 1200
MIN_TRAFFIC_WEIGHT = 0.2
TRAFFIC_NOISE_SEC = 15

MAX_EARLINESS_SEC = 300
HOLD_DECAY = 0.995


@dataclass(frozen=True, slots=True)
class SegmentEstimate:
    usual_sec: float
    traffic_sec: float | None
    """Added to `usual_sec`. None when no bus has driven the segment recently."""
    hold_share: float
    """The share of its earliness that a bus waits out at the segment's first stop."""


@dataclass(slots=True)
class RunningMean:
    """The mean of about the newest MAX_SAMPLE_COUNT samples."""

    value: float = 0.0
    count: int = 0

    def add_sample(self, sample: float) -> None:
        self.count = min(self.count + 1, MAX_SAMPLE_COUNT)
        self.value += (sample - self.value) / self.count

    def blend_with(self, prior: float, prior_weight: float, recent_weight: float) -> float:
        # Recent samples count as traffic. Otherwise a jam on a new segment would look usual.
        weight = max(self.count - recent_weight, 0)
        return (self.value * weight + prior * prior_weight) / (weight + prior_weight)


@dataclass(slots=True)
class SegmentModel:
    """Every `time` parameter is in the agency's time zone."""

    all_day: RunningMean = field(default_factory=RunningMean)
    hourly: dict[int, RunningMean] = field(default_factory=dict)
    traffic_sum_sec: float = 0.0
    traffic_weight: float = 0.0
    observed_at: float = 0.0
    hold_covariance: float = 0.0
    earliness_variance: float = 0.0

    def estimate_travel(self, planned_sec: float, time: datetime) -> SegmentEstimate:
        decay = _calculate_decay(time.timestamp() - self.observed_at)
        recent_weight = self.traffic_weight * decay
        usual_sec = self.all_day.blend_with(planned_sec, PLAN_PRIOR_WEIGHT, recent_weight)
        if hourly_mean := self.hourly.get(_get_hour_slot(time)):
            usual_sec = hourly_mean.blend_with(usual_sec, ALL_DAY_PRIOR_WEIGHT, recent_weight)
        hold_share = self.hold_covariance / (self.earliness_variance + NO_HOLD_PRIOR_SEC_SQUARED)
        return SegmentEstimate(usual_sec, self._estimate_traffic(decay), min(max(hold_share, 0), 1))

    def _estimate_traffic(self, decay: float) -> float | None:
        weight = self.traffic_weight * decay
        if weight < MIN_TRAFFIC_WEIGHT:
            return None
        mean_sec = self.traffic_sum_sec * decay / (weight + CLEAR_ROAD_PRIOR_WEIGHT)
        return math.copysign(max(abs(mean_sec) - TRAFFIC_NOISE_SEC, 0), mean_sec)

    def add_observation(
        self, duration_sec: float, planned_sec: float, start_delay_sec: float, time: datetime
    ) -> None:
        """Learn from a bus that began the segment `start_delay_sec` late and ended it at `time`."""
        estimate = self.estimate_travel(planned_sec, time)
        earliness_sec = calculate_earliness(start_delay_sec)
        excess_sec = duration_sec - estimate.usual_sec
        error_sec = excess_sec - estimate.hold_share * earliness_sec
        # A breakdown or a layover says nothing about the road.
        if duration_sec <= 0 or error_sec > OUTLIER_RATIO * estimate.usual_sec + OUTLIER_MARGIN_SEC:
            return
        limit_sec = estimate.usual_sec + CLIP_MARGIN_SEC
        error_sec = max(min(error_sec, limit_sec), -estimate.usual_sec)
        for mean in (self.all_day, self.hourly.setdefault(_get_hour_slot(time), RunningMean())):
            mean.add_sample(estimate.usual_sec + error_sec)
        self._add_traffic_sample(error_sec, time.timestamp())
        if earliness_sec:
            self._add_hold_sample(min(excess_sec, earliness_sec + limit_sec), earliness_sec)

    def _add_traffic_sample(self, error_sec: float, timestamp: float) -> None:
        # An arrival that synced late is older than `observed_at`, and decays instead of the sum.
        sum_decay = _calculate_decay(timestamp - self.observed_at)
        sample_decay = _calculate_decay(self.observed_at - timestamp)
        self.traffic_sum_sec = self.traffic_sum_sec * sum_decay + error_sec * sample_decay
        self.traffic_weight = self.traffic_weight * sum_decay + sample_decay
        self.observed_at = max(self.observed_at, timestamp)

    def _add_hold_sample(self, excess_sec: float, earliness_sec: float) -> None:
        """Update the least-squares slope of `excess_sec` over `earliness_sec`."""
        self.hold_covariance = self.hold_covariance * HOLD_DECAY + earliness_sec * excess_sec
        self.earliness_variance = self.earliness_variance * HOLD_DECAY + earliness_sec**2


def calculate_earliness(delay_sec: float) -> float:
    return min(-delay_sec, MAX_EARLINESS_SEC) if delay_sec < 0 else 0


def _get_hour_slot(time: datetime) -> int:
    return time.hour + (HOURS_PER_DAY if time.weekday() >= FIRST_WEEKEND_DAY else 0)


def _calculate_decay(age_sec: float) -> float:
    return math.exp(-max(age_sec, 0) / TRAFFIC_DECAY_SEC)
