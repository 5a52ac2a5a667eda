"""Issue, rotate and revoke the tokens of a sign-in."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.auth.models import AuthSession
from wardiya.auth.schemas import TokenPair
from wardiya.core.clock import get_now
from wardiya.core.database import run_after_commit
from wardiya.core.errors import UnauthorizedError
from wardiya.core.realtime import get_session_room
from wardiya.core.settings import Settings
from wardiya.core.tokens import decode_token, encode_token
from wardiya.users.models import User

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=30)


def _issue_tokens(settings: Settings, session_id: UUID, generation: int) -> TokenPair:
    now = get_now()
    claims = {"sid": str(session_id)}
    return TokenPair(
        access_token=encode_token(settings, "access", claims, now + ACCESS_TOKEN_LIFETIME),
        refresh_token=encode_token(
            settings, "refresh", {**claims, "gen": generation}, now + REFRESH_TOKEN_LIFETIME
        ),
    )


async def open_session(session: AsyncSession, settings: Settings, user_id: UUID) -> TokenPair:
    auth_session = AuthSession(user_id=user_id)
    session.add(auth_session)
    await session.flush()
    return _issue_tokens(settings, auth_session.id, auth_session.generation)


async def refresh_session(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> TokenPair:
    """A refresh token stays valid until its successor is used, so a lost response is harmless."""
    claims = decode_token(settings, "refresh", refresh_token)
    session_id = await session.scalar(
        update(AuthSession)
        .where(
            AuthSession.id == UUID(claims["sid"]),
            AuthSession.generation <= claims["gen"],
            AuthSession.user_id == User.id,
            User.active,
        )
        .values(generation=claims["gen"], refreshed_at=get_now())
        .returning(AuthSession.id)
    )
    if session_id is None:
        raise UnauthorizedError("invalid_token", "refresh_token is revoked or superseded")
    return _issue_tokens(settings, session_id, claims["gen"] + 1)


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    run_after_commit(
        session, lambda realtime: realtime.disconnect_room(get_session_room(session_id))
    )


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, *, kept_session_id: UUID | None = None
) -> None:
    statement = select(AuthSession.id).where(
        AuthSession.user_id == user_id, AuthSession.id.is_distinct_from(kept_session_id)
    )
    for session_id in (await session.scalars(statement)).all():
        await revoke_session(session, session_id)
