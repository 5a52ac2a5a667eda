from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from wardiya.core.rules import MAX_ACCOUNT_REF_LENGTH, MAX_FARE_AMOUNT
from wardiya.core.schemas import ApiModel, LocalId, LongText, Money, QueuedBody, Text
from wardiya.fares.models import FareMethod, FareStatus

AccountRef = Annotated[Text, StringConstraints(max_length=MAX_ACCOUNT_REF_LENGTH)]


class FareCreate(QueuedBody):
    trip_id: UUID
    method: FareMethod
    amount: Decimal = Field(gt=0, le=MAX_FARE_AMOUNT, decimal_places=2)
    account_ref: AccountRef | None = None


class FareResponse(ApiModel):
    id: UUID
    trip_id: UUID
    vehicle_id: UUID
    method: FareMethod
    amount: Money
    currency: str
    status: FareStatus
    account_ref: str | None
    created_at: datetime
    local_id: str
    voided_at: datetime | None
    void_reason: str | None


class FareVoidCreate(QueuedBody):
    fare_id: UUID | None = None
    fare_local_id: LocalId | None = None
    reason: LongText


class FareVoidResponse(ApiModel):
    id: UUID
    fare_local_id: str
    reason: str
    recorded_at: datetime
