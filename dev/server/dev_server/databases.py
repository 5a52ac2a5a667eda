"""Creation and removal of the databases that development, tests and benchmarks use."""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.migrations import upgrade_database
from wardiya.core.models import Base


def build_database_url(database_name: str) -> str:
    """Return the address of `database_name` on the PostgreSQL server at DATABASE_URL."""
    server_url = make_url(os.environ.get("DATABASE_URL") or "postgresql://localhost")
    return server_url.set(database=database_name).render_as_string(hide_password=False)


def _execute_on_server(statement: str, database_name: str) -> None:
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL(statement).format(sql.Identifier(database_name)))


def prepare_database(database_name: str) -> str:
    """Create `database_name` if it is missing, migrate it and return its address."""
    with suppress(psycopg.errors.DuplicateDatabase):
        _execute_on_server("CREATE DATABASE {}", database_name)
    database_url = build_database_url(database_name)
    upgrade_database(database_url)
    return database_url


@contextmanager
def create_temporary_database() -> Iterator[str]:
    database_name = f"wardiya_test_{uuid4().hex[:12]}"
    try:
        yield prepare_database(database_name)
    finally:
        _execute_on_server("DROP DATABASE IF EXISTS {} WITH (FORCE)", database_name)


async def delete_all_rows(session: AsyncSession) -> None:
    # DELETE is faster than TRUNCATE on tables that are nearly empty.
    tables = reversed(Base.metadata.sorted_tables)
    await session.execute(text("; ".join(f'DELETE FROM "{table.name}"' for table in tables)))
