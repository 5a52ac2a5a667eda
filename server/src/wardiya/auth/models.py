from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wardiya.core.clock import get_now
from wardiya.core.models import Base, Entity


class AuthSession(Entity):
    """One sign-in on one phone. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    generation: Mapped[int] = mapped_column(default=0)
    """Generation of the newest refresh token that has been used. Older tokens are invalid."""
    refreshed_at: Mapped[datetime] = mapped_column(default=get_now)


class LoginFailure(Base):
    """Consecutive failures for a staff ID, whether or not a user has that ID."""

    __tablename__ = "login_failures"

    staff_id_hash: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    failed_at: Mapped[datetime]
