from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from fastapi import Query
from pydantic import AfterValidator, Field, StringConstraints

from wardiya.core.schemas import ApiModel, Identifier, LocalId, LongText, Money, Text
from wardiya.dues.ageing import AgeBucket
from wardiya.dues.models import AccountEventKind
from wardiya.fares.accounts import build_account_key
from wardiya.fares.schemas import AccountRef
from wardiya.notifications.models import NotificationKind

MAX_FARE_ID_COUNT = 5000

FareIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_FARE_ID_COUNT)]
SearchText = Annotated[Text, StringConstraints(max_length=100)]
# Unicode normalization can make a key much longer than its reference.
AccountKey = Annotated[Text, StringConstraints(max_length=800), AfterValidator(build_account_key)]


@dataclass(frozen=True)
class DueFilter:
    search: SearchText | None = None
    """Part of an account, the start of a fleet number, or a route code."""
    bucket: AgeBucket | None = None
    is_overdue: Annotated[bool, Query(alias="isOverdue")] = False
    account_key: Annotated[AccountKey | None, Query(alias="accountKey")] = None
    vehicle_id: Annotated[UUID | None, Query(alias="vehicleId")] = None
    notification_id: Annotated[UUID | None, Query(alias="notificationId")] = None


class DueResponse(ApiModel):
    """A driver gets null for `trip_id`, `local_id` and `driver_name` of another driver's fare."""

    id: UUID
    account_ref: str
    account_key: str
    amount: Money
    created_at: datetime
    route_code: str
    vehicle_id: UUID
    fleet_no: str
    trip_id: UUID | None
    local_id: str | None
    driver_name: str | None


class DueTotal(ApiModel):
    fare_count: int
    amount: Money


class BucketTotal(DueTotal):
    bucket: AgeBucket


class DuesSummaryResponse(ApiModel):
    outstanding: DueTotal
    overdue: DueTotal
    buckets: list[BucketTotal]
    account_count: int
    overdue_account_count: int
    reminders_checked_at: datetime | None
    is_reminder_job_stale: bool


class AccountLabel(ApiModel):
    account_key: str
    account_ref: str


class RecentAccountsResponse(ApiModel):
    account_refs: list[str]


class AccountSummaryResponse(AccountLabel):
    """The totals of the account's dues that match the filter."""

    fare_count: int
    amount: Money
    oldest_created_at: datetime
    vehicle_count: int
    fleet_no: str | None
    """Null unless `vehicle_count` is 1."""
    paused_until: date | None


class PauseUpdate(ApiModel):
    paused_until: date = Field(lt=date(3000, 1, 1))
    """The last day of the pause, in the agency's time zone."""
    note: LongText


class PauseResponse(ApiModel):
    paused_until: date
    note: str


class AccountResponse(ApiModel):
    account_key: str
    pause: PauseResponse | None


class AccountCorrectionCreate(ApiModel):
    local_id: LocalId
    fare_ids: FareIds
    account_ref: AccountRef


class ReminderCreate(ApiModel):
    local_id: LocalId
    vehicle_id: UUID
    account_key: AccountKey | None = None
    """Limits the reminder to one account."""


class ReminderResponse(ApiModel):
    id: UUID
    driver_name: str


class SettlementCreate(ApiModel):
    local_id: LocalId
    fare_ids: FareIds
    receipt_number: Identifier | None = None


class SettlementResponse(ApiModel):
    id: UUID
    dispatcher_id: UUID
    dispatcher_name: str
    settled_at: datetime
    receipt_number: str | None
    fare_ids: list[UUID]
    amount: Money
    accounts: list[AccountLabel]


class ReversalCreate(ApiModel):
    local_id: LocalId
    reason: LongText


class ReversalResponse(ApiModel):
    id: UUID
    settlement_id: UUID
    reversed_at: datetime
    reason: str


class RecipientResponse(ApiModel):
    name: str
    kind: NotificationKind
    age_days: int | None
    read_at: datetime | None


class AccountEventResponse(ApiModel):
    id: int
    kind: AccountEventKind
    occurred_at: datetime
    user_name: str | None
    fare_ids: list[UUID]
    amount: Money | None
    note: str | None
    settlement_id: UUID | None
    receipt_number: str | None
    is_reversed: bool
    other_account_ref: str | None
    paused_until: date | None
    recipients: list[RecipientResponse]


class EmailResponse(ApiModel):
    recipient: str
