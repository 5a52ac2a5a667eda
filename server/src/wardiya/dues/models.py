import enum
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from wardiya.core.clock import get_now
from wardiya.core.models import Base, Entity


class Settlement(Entity):
    """Never updated or deleted: an undo adds a SettlementReversal."""

    __tablename__ = "settlements"
    __table_args__ = (
        Index(None, "settled_at", "id"),
        Index(
            "ix_settlements_account_trigrams",
            "account_keys",
            postgresql_using="gin",
            postgresql_ops={"account_keys": "gin_trgm_ops"},
        ),
        Index(None, "short_substrings", postgresql_using="gin"),
        Index(None, "vehicle_ids", postgresql_using="gin"),
        Index(None, "route_ids", postgresql_using="gin"),
    )

    dispatcher_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    settled_at: Mapped[datetime]
    receipt_number: Mapped[str | None] = mapped_column(index=True)
    # Copied from the fares, which cannot change while settled, so that a search needs no join.
    account_keys: Mapped[str]
    """Separated by spaces, which no key contains."""
    short_substrings: Mapped[list[str]] = mapped_column(ARRAY(Text))
    """Every part of one or two characters of the account keys."""
    vehicle_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    route_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))


class SettlementFare(Base):
    __tablename__ = "settlement_fares"

    settlement_id: Mapped[UUID] = mapped_column(ForeignKey("settlements.id"), primary_key=True)
    fare_id: Mapped[UUID] = mapped_column(ForeignKey("fares.id"), primary_key=True, index=True)


class SettlementReversal(Entity):
    __tablename__ = "settlement_reversals"

    settlement_id: Mapped[UUID] = mapped_column(ForeignKey("settlements.id"), unique=True)
    dispatcher_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reversed_at: Mapped[datetime]
    reason: Mapped[str]


class NotificationFare(Base):
    __tablename__ = "notification_fares"

    notification_id: Mapped[UUID] = mapped_column(ForeignKey("notifications.id"), primary_key=True)
    fare_id: Mapped[UUID] = mapped_column(ForeignKey("fares.id"), primary_key=True, index=True)
    fleet_no: Mapped[str]
    """The key in `Notification.fare_counts`, which outlives a renumbering of the vehicle."""
    is_counted: Mapped[bool] = mapped_column(server_default="true")
    """Whether the notification's totals include the fare."""


class AccountPause(Base):
    __tablename__ = "account_pauses"

    account_key: Mapped[str] = mapped_column(primary_key=True)
    paused_until: Mapped[date]
    ends_at: Mapped[datetime]
    """The end of `paused_until` in the agency's time zone."""
    note: Mapped[str]


class AccountEventKind(enum.StrEnum):
    SETTLED = "settled"
    REVERSED = "reversed"
    VOIDED = "voided"
    MOVED_IN = "moved_in"
    MOVED_OUT = "moved_out"
    PAUSED = "paused"
    RESUMED = "resumed"
    DRIVER_NOTIFIED = "driver_notified"
    DISPATCH_NOTIFIED = "dispatch_notified"
    EMAILED = "emailed"


IS_EMAILED_EVENT = text("kind = 'emailed'")


class AccountEvent(Base):
    """One entry of an account's history."""

    __tablename__ = "account_events"
    __table_args__ = (
        Index(None, "account_key", "occurred_at", "id"),
        # An account keeps only its latest email, which would otherwise add an entry a day.
        Index(
            "uq_account_events_emailed",
            "account_key",
            unique=True,
            postgresql_where=IS_EMAILED_EVENT,
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    account_key: Mapped[str]
    kind: Mapped[AccountEventKind]
    occurred_at: Mapped[datetime] = mapped_column(default=get_now)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    """None when a job acted."""
    fare_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    amount: Mapped[Decimal | None]
    note: Mapped[str | None]
    settlement_id: Mapped[UUID | None] = mapped_column(ForeignKey("settlements.id"))
    other_account_ref: Mapped[str | None]
    paused_until: Mapped[date | None]
    notification_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")


class DailyEmail(Base):
    """A day whose email was sent, or that needed none."""

    __tablename__ = "daily_emails"

    agency_date: Mapped[date] = mapped_column(primary_key=True)
