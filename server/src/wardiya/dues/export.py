"""The CSV file of dues."""

import asyncio
import csv
import io
from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Row, and_
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.rules import CURRENCY
from wardiya.dues.ageing import is_overdue
from wardiya.dues.listing import select_dues
from wardiya.dues.models import AccountPause
from wardiya.fares.models import Fare

_HEADER = (
    "Account",
    f"Amount ({CURRENCY})",
    "Ride time",
    "Age (days)",
    "Status",
    "Route",
    "Bus",
    "Driver",
    "Reminders paused until",
    "Pause note",
    "Fare ID",
)
_FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def _escape_formula(text: str) -> str:
    """Keep a spreadsheet from evaluating text that a user typed."""
    return f"'{text}" if text.startswith(_FORMULA_PREFIXES) else text


def _write_csv(rows: Iterable[Row[*tuple[Any, ...]]], now: datetime, time_zone: ZoneInfo) -> bytes:
    output = io.StringIO()
    # Quoting every field keeps a semicolon in one from starting a cell in locales that split on it.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(_HEADER)
    writer.writerows(
        (
            _escape_formula(row.account_ref),
            row.amount,
            f"{row.created_at.astimezone(time_zone):%Y-%m-%d %H:%M}",
            (now - row.created_at).days,
            "overdue" if row.is_overdue else "pending",
            _escape_formula(row.route_code),
            _escape_formula(row.fleet_no),
            _escape_formula(row.driver_name),
            row.paused_until,
            _escape_formula(row.note or ""),
            row.id,
        )
        for row in rows
    )
    # Excel reads a file without a byte order mark in the system's code page, garbling Arabic.
    return output.getvalue().encode("utf-8-sig")


def build_file_name(now: datetime, time_zone: ZoneInfo) -> str:
    return f"dues-{now.astimezone(time_zone):%Y-%m-%d}.csv"


async def export_dues(
    session: AsyncSession,
    conditions: Sequence[ColumnElement[bool]],
    now: datetime,
    time_zone: ZoneInfo,
) -> bytes:
    rows = await session.execute(
        select_dues(conditions)
        .add_columns(
            is_overdue(now).label("is_overdue"), AccountPause.paused_until, AccountPause.note
        )
        .outerjoin(
            AccountPause,
            and_(AccountPause.account_key == Fare.account_key, AccountPause.ends_at > now),
        )
        .order_by(Fare.created_at, Fare.id)
    )
    return await asyncio.to_thread(_write_csv, rows, now, time_zone)
