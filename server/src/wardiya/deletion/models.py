import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wardiya.core.models import Entity
from wardiya.users.models import User


class DeletionStatus(enum.StrEnum):
    RECEIVED = "received"
    DONE = "done"


class DeletionRequest(Entity):
    __tablename__ = "deletion_requests"
    __table_args__ = (
        Index(
            "uq_deletion_requests_open",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'received'"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    requested_at: Mapped[datetime]
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.RECEIVED)
    emailed_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
