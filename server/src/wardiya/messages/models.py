import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wardiya.core.models import Base, Entity
from wardiya.routes.models import Route
from wardiya.users.models import User


class MessageKind(enum.StrEnum):
    CHAT = "chat"
    INSTRUCTION = "instruction"


class Audience(enum.StrEnum):
    DISPATCH = "dispatch"
    DRIVER = "driver"
    ROUTE = "route"
    ALL = "all"


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        CheckConstraint("(audience = 'driver') = (to_driver_id IS NOT NULL)", name="to_driver"),
        CheckConstraint("audience <> 'dispatch' OR kind = 'chat'", name="driver_sends_chat"),
        Index(None, "thread_driver_id", "seq"),
        Index(
            "ix_messages_broadcasts",
            "seq",
            postgresql_where=text("thread_driver_id IS NULL OR kind = 'instruction'"),
        ),
    )

    seq: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    """Order of arrival. `sent_at` cannot order a thread: an offline message arrives late."""
    from_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    audience: Mapped[Audience]
    to_driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    to_route_id: Mapped[UUID | None] = mapped_column(ForeignKey("routes.id", ondelete="SET NULL"))
    thread_driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    """The driver who sent the message or is its only addressee. None for a route or all drivers."""
    report_id: Mapped[UUID | None] = mapped_column(ForeignKey("reports.id"), index=True)
    kind: Mapped[MessageKind]
    body: Mapped[str]
    """Empty after the erasure of a user's data."""
    sent_at: Mapped[datetime]
    local_id: Mapped[str]

    sender: Mapped[User] = relationship(foreign_keys=[from_id], lazy="raise")
    to_driver: Mapped[User | None] = relationship(foreign_keys=[to_driver_id], lazy="raise")
    to_route: Mapped[Route | None] = relationship(lazy="raise")


class MessageReceipt(Base):
    """A message in one driver's thread. For a driver's own message, dispatch is the reader."""

    __tablename__ = "message_receipts"
    __table_args__ = (
        Index(None, "driver_id", "message_seq"),
        Index(
            "ix_message_receipts_pending",
            "is_from_driver",
            "driver_id",
            postgresql_where=text("read_at IS NULL OR (requires_ack AND ack_at IS NULL)"),
        ),
    )

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    read_at: Mapped[datetime | None]
    ack_at: Mapped[datetime | None]
    # Copied from the message, so that the indexes of this table serve threads and unread counts.
    message_seq: Mapped[int] = mapped_column(BigInteger)
    is_from_driver: Mapped[bool]
    requires_ack: Mapped[bool]

    driver: Mapped[User] = relationship(lazy="raise")
