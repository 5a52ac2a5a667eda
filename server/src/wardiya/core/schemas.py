"""Base classes and field types of request and response bodies."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from wardiya.core.rules import MAX_TEXT_LENGTH
from wardiya.core.text import normalize_identifier

# PostgreSQL text columns cannot store NUL.
_NO_NUL_PATTERN = r"^[^\x00]*$"


def _normalize_if_text(value: object) -> object:
    return normalize_identifier(value) if isinstance(value, str) else value


Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=_NO_NUL_PATTERN)]
Name = Annotated[Text, StringConstraints(min_length=1, max_length=120)]
LongText = Annotated[Text, StringConstraints(min_length=1, max_length=MAX_TEXT_LENGTH)]
Identifier = Annotated[
    str, StringConstraints(min_length=1, max_length=40), BeforeValidator(_normalize_if_text)
]
LocalId = Annotated[Text, StringConstraints(min_length=1, max_length=100)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Money = Annotated[Decimal, PlainSerializer(lambda amount: f"{amount:.2f}", return_type=str)]
# The bounds keep date arithmetic on request values from overflowing.
Timestamp = Annotated[
    AwareDatetime,
    Field(gt=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda value: value.astimezone(UTC)),
]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class QueuedBody(ApiModel):
    """Body of a write that the phone queues and may send more than once."""

    local_id: LocalId
    recorded_at: Timestamp | None = None
