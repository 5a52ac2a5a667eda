"""Keyset pagination."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Query
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Label, Row, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.errors import InvalidFieldError
from wardiya.core.schemas import ApiModel

ItemT = TypeVar("ItemT")

MAX_PAGE_SIZE = 200


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: Annotated[str | None, Query(max_length=2000)] = None
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 50


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    sort_keys: Sequence[SQLColumnExpression[Any]],
    page: PageRequest,
    *,
    descending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the next cursor.

    `sort_keys` must be non-null and unique together. They are appended to each row's columns.
    """
    keys: list[Label[Any]] = [key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)]
    if page.cursor:
        try:
            values = from_json(base64.urlsafe_b64decode(page.cursor))
            bounds = [
                literal(TypeAdapter(key.type.python_type).validate_python(value), key.type)
                for key, value in zip(keys, values, strict=True)
            ]
        except (TypeError, ValueError):
            raise InvalidFieldError(
                "cursor", "invalid_cursor", "cursor is not a nextCursor of this list"
            ) from None
        position, bound = tuple_(*sort_keys), tuple_(*bounds)
        statement = statement.where(position < bound if descending else position > bound)
    ordering = [key.desc() if descending else key.asc() for key in keys]
    statement = statement.add_columns(*keys).order_by(*ordering).limit(page.limit + 1)
    rows = (await session.execute(statement)).all()
    if len(rows) <= page.limit:
        return rows, None
    last_values = tuple(rows[page.limit - 1])[-len(keys) :]
    return rows[: page.limit], base64.urlsafe_b64encode(to_json(last_values)).decode()
