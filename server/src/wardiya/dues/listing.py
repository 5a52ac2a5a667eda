"""Lists of dues, by fare and by account."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, case, distinct, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.core.pagination import Page, PageRequest, fetch_page
from wardiya.dues.filters import build_due_conditions
from wardiya.dues.models import AccountPause
from wardiya.dues.schemas import AccountSummaryResponse, DueFilter, DueResponse
from wardiya.fares.models import IS_POSTPAID, Fare
from wardiya.routes.models import Route
from wardiya.trips.models import Trip
from wardiya.users.models import Principal, User
from wardiya.vehicles.models import Vehicle

RECENT_FARE_COUNT = 50

_HIDDEN_FROM_OTHER_DRIVERS = {"trip_id": None, "local_id": None, "driver_name": None}


def select_dues(conditions: Sequence[ColumnElement[bool]]) -> Select[*tuple[Any, ...]]:
    return (
        select(
            Fare.id,
            Fare.account_ref,
            Fare.account_key,
            Fare.amount,
            Fare.created_at,
            Fare.vehicle_id,
            Fare.trip_id,
            Fare.local_id,
            Fare.driver_id,
            Route.code.label("route_code"),
            Vehicle.fleet_no,
            User.name.label("driver_name"),
        )
        .join(Trip, Trip.id == Fare.trip_id)
        .join(Route, Route.id == Trip.route_id)
        .join(Vehicle, Vehicle.id == Fare.vehicle_id)
        .join(User, User.id == Fare.driver_id)
        .where(*conditions)
    )


async def list_dues(
    session: AsyncSession, principal: Principal, due_filter: DueFilter, page: PageRequest
) -> Page[DueResponse]:
    conditions = await build_due_conditions(session, principal, due_filter, get_now())
    rows, next_cursor = await fetch_page(
        session, select_dues(conditions), [Fare.created_at, Fare.id], page
    )
    items = []
    for row in rows:
        due = DueResponse.model_validate(row)
        if not principal.is_dispatcher and row.driver_id != principal.id:
            due = due.model_copy(update=_HIDDEN_FROM_OTHER_DRIVERS)
        items.append(due)
    return Page(items=items, next_cursor=next_cursor)


async def list_recent_account_refs(session: AsyncSession, driver: Principal) -> list[str]:
    """Return the accounts of the driver's latest post-paid fares, settled or not, newest first."""
    rows = await session.execute(
        select(Fare.account_key, Fare.account_ref)
        .where(Fare.driver_id == driver.id, IS_POSTPAID, Fare.voided_at.is_(None))
        .order_by(Fare.created_at.desc())
        .limit(RECENT_FARE_COUNT)
    )
    return list({row.account_key: row.account_ref for row in rows}.values())


async def list_accounts(
    session: AsyncSession, dispatcher: Principal, due_filter: DueFilter, page: PageRequest
) -> Page[AccountSummaryResponse]:
    now = get_now()
    conditions = await build_due_conditions(session, dispatcher, due_filter, now)
    # Paging through each account's oldest due stops after one page; GROUP BY would read every due.
    dues = select(Fare.id, Fare.account_key, Fare.created_at).where(*conditions)
    due, other_due = dues.subquery(), dues.subquery()
    has_older_due = exists().where(
        other_due.c.account_key == due.c.account_key,
        tuple_(other_due.c.created_at, other_due.c.id) < tuple_(due.c.created_at, due.c.id),
    )
    rows, next_cursor = await fetch_page(
        session,
        select(due.c.account_key).where(~has_older_due),
        [due.c.created_at, due.c.account_key],
        page,
    )
    vehicle_count = func.count(distinct(Fare.vehicle_id))
    totals = await session.execute(
        select(
            Fare.account_key,
            func.mode().within_group(Fare.account_ref).label("account_ref"),
            func.count().label("fare_count"),
            func.sum(Fare.amount).label("amount"),
            func.min(Fare.created_at).label("oldest_created_at"),
            vehicle_count.label("vehicle_count"),
            case((vehicle_count == 1, func.min(Vehicle.fleet_no))).label("fleet_no"),
            AccountPause.paused_until,
        )
        .join(Vehicle, Vehicle.id == Fare.vehicle_id)
        .outerjoin(
            AccountPause,
            and_(AccountPause.account_key == Fare.account_key, AccountPause.ends_at > now),
        )
        .where(*conditions, Fare.account_key.in_([row.account_key for row in rows]))
        .group_by(Fare.account_key, AccountPause.paused_until)
        .order_by("oldest_created_at", Fare.account_key)
    )
    items = [AccountSummaryResponse.model_validate(row) for row in totals]
    return Page(items=items, next_cursor=next_cursor)
