"""Loading and saving segment models."""

from collections import defaultdict
from collections.abc import Collection, Mapping

from sqlalchemy import Integer, String, Text, any_, cast, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from wardiya.eta.models import SEGMENT_MODEL_ADAPTER, SegmentStatistics
from wardiya.eta.segment_model import SegmentModel
from wardiya.routes.models import Stop

PreviousStop = aliased(Stop, name="previous_stop")

_KEY_COORDINATES = (PreviousStop.lat, PreviousStop.lng, Stop.lat, Stop.lng)
SEGMENT_KEY = func.concat_ws(
    ",",
    *(cast(coordinate * 100_000, Integer) for coordinate in _KEY_COORDINATES),
    cast((Stop.distance_m - PreviousStop.distance_m) / 100, Integer),
    type_=String,
)
"""Both ends to about 1 m and the length to 100 m. It names no route, so routes share a segment
and an edit keeps the segments that it did not change."""

IS_PREVIOUS_STOP = (PreviousStop.route_version_id == Stop.route_version_id) & (
    PreviousStop.seq == Stop.seq - 1
)


async def load_segment_models(
    session: AsyncSession, segment_keys: Collection[str]
) -> defaultdict[str, SegmentModel]:
    """A key without observations maps to an empty model."""
    statement = select(SegmentStatistics.segment_key, SegmentStatistics.model_json).where(
        SegmentStatistics.segment_key == any_(literal(list(segment_keys), ARRAY(Text)))
    )
    rows = await session.execute(statement)
    return defaultdict(
        SegmentModel, {key: SEGMENT_MODEL_ADAPTER.validate_json(text) for key, text in rows}
    )


async def save_segment_models(session: AsyncSession, models: Mapping[str, SegmentModel]) -> None:
    if not models:
        return
    statement = insert(SegmentStatistics)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[SegmentStatistics.segment_key],
            set_={"model_json": statement.excluded.model_json},
        ),
        [
            {"segment_key": key, "model_json": SEGMENT_MODEL_ADAPTER.dump_json(model).decode()}
            for key, model in models.items()
        ],
    )
