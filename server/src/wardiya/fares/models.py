import enum
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, and_
from sqlalchemy.orm import Mapped, mapped_column

from wardiya.core.models import Entity
from wardiya.core.rules import CURRENCY, MAX_FARE_AMOUNT


class FareMethod(enum.StrEnum):
    CARD = "card"
    CASH = "cash"
    POSTPAID = "postpaid"


class FareStatus(enum.StrEnum):
    PAID = "paid"
    PENDING = "pending"
    SETTLED = "settled"


class Fare(Entity):
    __tablename__ = "fares"
    __table_args__ = (
        CheckConstraint(f"amount > 0 AND amount <= {MAX_FARE_AMOUNT}", name="amount_in_range"),
        CheckConstraint("(method = 'postpaid') = (account_key IS NOT NULL)", name="account"),
        CheckConstraint("(method = 'postpaid') = (status <> 'paid')", name="status"),
        CheckConstraint("status <> 'settled' OR voided_at IS NULL", name="settled_not_voided"),
        UniqueConstraint("driver_id", "local_id"),
    )

    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id"), index=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"))
    method: Mapped[FareMethod]
    amount: Mapped[Decimal]
    currency: Mapped[str] = mapped_column(default=CURRENCY)
    status: Mapped[FareStatus]
    account_ref: Mapped[str | None]
    account_key: Mapped[str | None]
    """`account_ref` without separators. Fares with equal keys belong to one account."""
    created_at: Mapped[datetime]
    """Time of the ride, not of the sync."""
    local_id: Mapped[str]
    voided_at: Mapped[datetime | None]
    void_reason: Mapped[str | None]
    notified_age_days: Mapped[int] = mapped_column(server_default="0")
    """The highest reminder level that was sent: 0 (none), 1, 3, 7 or 30."""


IS_DUE = and_(Fare.status == FareStatus.PENDING, Fare.voided_at.is_(None))
IS_POSTPAID = Fare.account_key.is_not(None)

Index(
    "ix_fares_due_account",
    Fare.account_key,
    Fare.created_at,
    postgresql_include=["amount", "vehicle_id", "trip_id"],
    postgresql_where=IS_DUE,
)
Index(
    "ix_fares_due_age",
    Fare.created_at,
    Fare.id,
    postgresql_include=["amount"],
    postgresql_where=IS_DUE,
)
# For a search that is too short for trigrams. Widening the index above would slow the summary.
Index(
    "ix_fares_due_age_account",
    Fare.created_at,
    postgresql_include=["id", "account_key"],
    postgresql_where=IS_DUE,
)
Index("ix_fares_due_level", Fare.notified_age_days, Fare.created_at, postgresql_where=IS_DUE)
Index("ix_fares_due_vehicle", Fare.vehicle_id, postgresql_where=IS_DUE)
Index("ix_fares_due_driver", Fare.driver_id, postgresql_where=IS_DUE)
Index("ix_fares_postpaid_driver", Fare.driver_id, Fare.created_at, postgresql_where=IS_POSTPAID)
Index(
    "ix_fares_postpaid_account_trigrams",
    Fare.account_key,
    postgresql_using="gin",
    postgresql_ops={"account_key": "gin_trgm_ops"},
    postgresql_where=IS_POSTPAID,
)


class FareVoid(Entity):
    """A request to void a fare. It also applies to a fare that syncs later."""

    __tablename__ = "fare_voids"
    __table_args__ = (Index(None, "driver_id", "fare_local_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    fare_local_id: Mapped[str]
    reason: Mapped[str]
    recorded_at: Mapped[datetime]
