"""The SQL conditions of the dues lists, and who may read what."""

from datetime import datetime

from sqlalchemy import ColumnElement, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.errors import ForbiddenError
from wardiya.dues.ageing import is_in_bucket, is_overdue
from wardiya.dues.models import AccountPause, NotificationFare
from wardiya.dues.schemas import DueFilter
from wardiya.dues.search import build_due_search
from wardiya.fares.models import IS_DUE, Fare
from wardiya.shifts.queries import find_current_shift
from wardiya.users.models import Principal


def is_paused(now: datetime) -> ColumnElement[bool]:
    return exists().where(AccountPause.account_key == Fare.account_key, AccountPause.ends_at > now)


async def _build_driver_condition(
    session: AsyncSession, driver: Principal, due_filter: DueFilter
) -> ColumnElement[bool]:
    shift = await find_current_shift(session, driver.id)
    vehicle_id = shift.vehicle_id if shift else None
    if due_filter.vehicle_id not in (None, vehicle_id):
        raise ForbiddenError(
            f"vehicle_id={due_filter.vehicle_id} is not on the current shift of user_id={driver.id}"
        )
    is_own = Fare.driver_id == driver.id
    return or_(is_own, Fare.vehicle_id == vehicle_id) if vehicle_id else is_own


async def build_due_conditions(
    session: AsyncSession, principal: Principal, due_filter: DueFilter, now: datetime
) -> list[ColumnElement[bool]]:
    """Return the conditions for the dues that match `due_filter` and that `principal` may read."""
    conditions: list[ColumnElement[bool]] = [IS_DUE]
    if not principal.is_dispatcher:
        conditions.append(await _build_driver_condition(session, principal, due_filter))
    if due_filter.search:
        conditions.append(await build_due_search(session, due_filter.search))
    if due_filter.bucket is not None:
        conditions.append(is_in_bucket(due_filter.bucket, now))
    if due_filter.is_overdue:
        conditions.append(is_overdue(now))
    if due_filter.account_key is not None:
        conditions.append(Fare.account_key == due_filter.account_key)
    if due_filter.vehicle_id is not None:
        conditions.append(Fare.vehicle_id == due_filter.vehicle_id)
    if due_filter.notification_id is not None:
        fare_ids = select(NotificationFare.fare_id).where(
            NotificationFare.notification_id == due_filter.notification_id
        )
        conditions.append(Fare.id.in_(fare_ids))
    return conditions
