"""The predictor applied to the stops of a route version."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.eta.predictor import predict_arrivals
from wardiya.eta.segment_model import SegmentEstimate, SegmentModel
from wardiya.eta.storage import IS_PREVIOUS_STOP, SEGMENT_KEY, PreviousStop, load_segment_models
from wardiya.routes.models import Stop
from wardiya.trips.events import TripPrediction

SLOW_RATIO = 0.2
MIN_SLOW_SEC = 15

_SELECT_STOPS = (
    select(
        Stop.route_version_id,
        Stop.id,
        Stop.distance_m,
        Stop.planned_offset_sec,
        SEGMENT_KEY.label("segment_key"),
    )
    .outerjoin(PreviousStop, IS_PREVIOUS_STOP)
    .order_by(Stop.seq)
)


@dataclass(slots=True)
class RouteModel:
    stop_ids: list[UUID] = field(default_factory=list)
    stop_distances_m: list[float] = field(default_factory=list)
    planned_offsets_sec: list[int] = field(default_factory=list)
    segment_models: list[SegmentModel] = field(default_factory=list)


async def load_route_models(
    session: AsyncSession, route_version_ids: Collection[UUID]
) -> dict[UUID, RouteModel]:
    statement = _SELECT_STOPS.where(Stop.route_version_id.in_(route_version_ids))
    rows = (await session.execute(statement)).all()
    segment_models = await load_segment_models(session, {row.segment_key for row in rows})
    routes: dict[UUID, RouteModel] = defaultdict(RouteModel)
    for route_version_id, stop_id, distance_m, planned_offset_sec, segment_key in rows:
        route = routes[route_version_id]
        if route.stop_ids:
            route.segment_models.append(segment_models[segment_key])
        route.stop_ids.append(stop_id)
        route.stop_distances_m.append(distance_m)
        route.planned_offsets_sec.append(planned_offset_sec)
    return routes


def _is_slow(segment: SegmentEstimate) -> bool:
    return (segment.traffic_sec or 0) >= max(SLOW_RATIO * segment.usual_sec, MIN_SLOW_SEC)


class RouteForecast:
    """The travel times of one route version at `time`, which is in the agency's time zone."""

    def __init__(self, route: RouteModel, time: datetime) -> None:
        offsets = route.planned_offsets_sec
        self._stop_ids = route.stop_ids
        self._stop_distances_m = route.stop_distances_m
        self._planned_offsets_sec = offsets
        self._segments = [
            model.estimate_travel(offsets[index + 1] - offsets[index], time)
            for index, model in enumerate(route.segment_models)
        ]
        self._slow_flags = [_is_slow(segment) for segment in self._segments]

    def predict_trip(
        self, planned_start: datetime, distance_m: float | None, time: datetime
    ) -> TripPrediction:
        """Predict for a bus at `distance_m` at `time`. None stands for the first stop."""
        start_time = planned_start.timestamp()
        arrival_offsets_sec = predict_arrivals(
            self._stop_distances_m,
            self._planned_offsets_sec,
            self._segments,
            self._stop_distances_m[0] if distance_m is None else distance_m,
            time.timestamp() - start_time,
        )
        first_index = len(self._segments) - len(arrival_offsets_sec)
        traffic_delays_sec = [
            segment.traffic_sec
            for segment in self._segments[first_index:]
            if segment.traffic_sec is not None
        ]
        stops = [
            {
                "stopId": self._stop_ids[index + 1],
                "estimatedAt": round(start_time + offset_sec),
                "delaySec": round(offset_sec - self._planned_offsets_sec[index + 1]),
                "isSlow": self._slow_flags[index],
            }
            for index, offset_sec in enumerate(arrival_offsets_sec, first_index)
        ]
        traffic_delay_sec = max(round(sum(traffic_delays_sec)), 0) if traffic_delays_sec else None
        return TripPrediction.model_validate(
            {"predictedAt": time, "stops": stops, "trafficDelaySec": traffic_delay_sec}
        )
