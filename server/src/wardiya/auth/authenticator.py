"""The check of an access token, for requests and sockets."""

from uuid import UUID

from sqlalchemy import Uuid, any_, select

from wardiya.auth.models import AuthSession
from wardiya.core.batching import Batcher
from wardiya.core.context import AppContext
from wardiya.core.errors import UnauthorizedError
from wardiya.core.parameters import bind_array
from wardiya.core.tokens import decode_token
from wardiya.users.models import Principal, User

_SELECT_PRINCIPALS = (
    select(User.id, User.role, AuthSession.id)
    .join(AuthSession)
    .where(AuthSession.id == any_(bind_array("session_ids", Uuid)), User.active)
)


class Authenticator:
    """One per server process. Concurrent checks share a query.

    Nothing is cached, and a check never joins a query that has started, so a revocation applies
    to the next call on every worker.
    """

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._batcher = Batcher(self._load_principals, batch_size=500)

    async def authenticate_token(self, access_token: str) -> Principal:
        session_id = UUID(decode_token(self._context.settings, "access", access_token)["sid"])
        principal = (await self._batcher.process_items([session_id])).get(session_id)
        if principal is None:
            raise UnauthorizedError("invalid_token", f"session_id={session_id} is revoked")
        return principal

    async def _load_principals(self, session_ids: list[UUID]) -> dict[UUID, Principal]:
        async with self._context.database.engine.connect() as connection:
            rows = await connection.execute(_SELECT_PRINCIPALS, {"session_ids": session_ids})
        return {
            session_id: Principal(user_id, role, session_id) for user_id, role, session_id in rows
        }
