"""Removal of a person's name and staff ID from text that other people wrote."""

import re

from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from wardiya.users.models import User

# Not a word, because one stored value is shown in both languages.
ERASED_NAME = "—"


def build_mention_pattern(user: User) -> str:
    """Return a PostgreSQL regular expression for the full name or staff ID as whole words."""
    phrases = (r"\s+".join(map(re.escape, text.split())) for text in (user.name, user.staff_id))
    return rf"(?i)(?<!\w)({'|'.join(phrases)})(?!\w)"


async def redact_mentions(
    session: AsyncSession,
    pattern: str,
    column: InstrumentedAttribute[str | None],
    *conditions: ColumnElement[bool],
) -> None:
    await session.execute(
        update(column.class_)
        .where(column.regexp_match(pattern), *conditions)
        .values({column: column.regexp_replace(pattern, ERASED_NAME, flags="g")})
        .execution_options(synchronize_session=False)
    )
