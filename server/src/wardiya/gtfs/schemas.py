import enum
from datetime import datetime
from uuid import UUID

from wardiya.core.errors import ErrorResponse
from wardiya.core.schemas import ApiModel
from wardiya.gtfs.models import ImportStatus


class SkipReason(enum.StrEnum):
    NOT_BUS = "not_bus"
    NO_TRIPS = "no_trips"
    STOP_TOO_FAR = "stop_too_far"
    OUT_OF_LIMITS = "out_of_limits"


class SkippedRoute(ApiModel):
    code: str
    name: str
    reason: SkipReason


class ImportResult(ApiModel):
    """The counts are of routes, so a line with two directions counts twice."""

    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    approximate_count: int = 0
    """Imported routes whose line only joins the stops."""
    skipped: list[SkippedRoute] = []  # noqa: RUF012


class GtfsImportResponse(ApiModel):
    id: UUID
    file_name: str
    status: ImportStatus
    progress: float
    """From 0 to 1."""
    created_at: datetime
    result: ImportResult | None
    error: ErrorResponse | None
