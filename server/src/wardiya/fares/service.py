"""Recording and listing fares."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.errors import InvalidFieldError
from wardiya.core.pagination import Page, PageRequest, fetch_page
from wardiya.core.text import normalize_identifier
from wardiya.fares.accounts import build_account_key
from wardiya.fares.models import Fare, FareMethod, FareStatus, FareVoid
from wardiya.fares.schemas import FareCreate, FareResponse
from wardiya.shifts.recording import clamp_recorded_at, find_vehicle_id_at, flag_if_closed
from wardiya.trips.access import load_accessible_trip
from wardiya.users.models import Principal

_SELECT_EARLIER_VOID = select(FareVoid.recorded_at, FareVoid.reason).where(
    FareVoid.driver_id == bindparam("driver_id"), FareVoid.fare_local_id == bindparam("local_id")
)


def assign_account(fare: Fare, account_ref: str | None) -> None:
    account_key = build_account_key(account_ref or "")
    if not (account_ref and account_key):
        raise InvalidFieldError(
            "accountRef", "missing", "method=postpaid requires account_ref with a letter or digit"
        )
    fare.account_ref = normalize_identifier(account_ref)
    fare.account_key = account_key


async def create_fare(
    session: AsyncSession, driver: Principal, fare_id: UUID, body: FareCreate
) -> Fare:
    trip = await load_accessible_trip(session, driver, body.trip_id)
    created_at = clamp_recorded_at(trip.shift, body.recorded_at)
    fare = Fare(
        id=fare_id,
        trip_id=trip.id,
        driver_id=driver.id,
        vehicle_id=await find_vehicle_id_at(session, trip.shift, created_at),
        method=body.method,
        amount=body.amount,
        status=FareStatus.PAID,
        created_at=created_at,
        local_id=body.local_id,
    )
    if body.method is FareMethod.POSTPAID:
        fare.status = FareStatus.PENDING
        assign_account(fare, body.account_ref)
    parameters = {"driver_id": driver.id, "local_id": body.local_id}
    if earlier_void := (await session.execute(_SELECT_EARLIER_VOID, parameters)).first():
        fare.voided_at, fare.void_reason = earlier_void
    flag_if_closed(session, trip.shift)
    session.add(fare)
    await session.flush()
    return fare


async def list_fares(
    session: AsyncSession, condition: ColumnElement[bool], page: PageRequest
) -> Page[FareResponse]:
    rows, next_cursor = await fetch_page(
        session, select(Fare).where(condition), [Fare.created_at, Fare.id], page, descending=True
    )
    items = [FareResponse.model_validate(row.Fare) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
