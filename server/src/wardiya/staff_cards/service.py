"""The signed token in the staff QR code."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.core.errors import InvalidFieldError, UnauthorizedError
from wardiya.core.settings import Settings
from wardiya.core.tokens import decode_token, encode_token
from wardiya.staff_cards.schemas import StaffTokenResponse
from wardiya.users.models import User

TOKEN_LIFETIME = timedelta(seconds=120)
# Leaves 5 seconds for the request, so that the code on screen changes within 60.
REFRESH_INTERVAL = timedelta(seconds=55)

_AUDIENCE = "card"


def issue_staff_token(settings: Settings, user_id: UUID) -> StaffTokenResponse:
    now = get_now()
    # The `exp` claim holds whole seconds.
    expires_at = now.replace(microsecond=0) + TOKEN_LIFETIME
    # Short claims keep the QR code coarse enough for a gate reader.
    claims = {"sub": user_id.hex, "jti": secrets.token_urlsafe(4)}
    return StaffTokenResponse(
        token=encode_token(settings, _AUDIENCE, claims, expires_at),
        expires_at=expires_at,
        refresh_at=now + REFRESH_INTERVAL,
        refresh_interval_sec=REFRESH_INTERVAL.seconds,
    )


async def find_card_holder(session: AsyncSession, settings: Settings, token: str) -> User:
    """A refused token is a field error, because 401 means that the reader's API key is wrong."""
    try:
        user_id = UUID(decode_token(settings, _AUDIENCE, token)["sub"])
    except UnauthorizedError as error:
        raise InvalidFieldError("token", error.response.code, error.response.message) from None
    user = await session.scalar(select(User).where(User.id == user_id, User.active))
    if user is None:
        raise InvalidFieldError("token", "holder_inactive", f"user_id={user_id} is not active")
    return user
