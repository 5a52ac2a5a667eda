"""Translation of constraint violations into API errors."""

from collections.abc import Mapping

import psycopg
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.errors import ApiError


async def flush_or_raise(session: AsyncSession, errors: Mapping[str, ApiError]) -> None:
    """Flush `session`, raising the entry of `errors` that names the violated constraint."""
    try:
        await session.flush()
    except IntegrityError as error:
        cause = error.orig
        name = cause.diag.constraint_name if isinstance(cause, psycopg.Error) else None
        if name is not None and name in errors:
            raise errors[name] from None
        raise
