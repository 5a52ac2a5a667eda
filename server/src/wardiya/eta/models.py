from pydantic import TypeAdapter
from sqlalchemy.orm import Mapped, mapped_column

from wardiya.core.models import Base
from wardiya.eta.segment_model import SegmentModel

SEGMENT_MODEL_ADAPTER = TypeAdapter(SegmentModel)


class SegmentStatistics(Base):
    __tablename__ = "segment_statistics"

    segment_key: Mapped[str] = mapped_column(primary_key=True)
    model_json: Mapped[str]
    """A SegmentModel."""
