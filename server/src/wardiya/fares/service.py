"""Recording and listing fares."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, Text, Uuid, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.errors import InvalidFieldError
from wardiya.core.pagination import Page, PageRequest, fetch_page
from wardiya.core.parameters import bind_rows
from wardiya.core.text import normalize_identifier
from wardiya.fares.accounts import build_account_key
from wardiya.fares.models import Fare, FareMethod, FareStatus, FareVoid
from wardiya.fares.schemas import FareCreate, FareResponse
from wardiya.shifts.models import Shift
from wardiya.shifts.recording import clamp_recorded_at, find_vehicle_id_at, flag_if_closed
from wardiya.trips.writes import TripWrite, load_written_trips

FareWrite = TripWrite[FareCreate]

_NEW_FARES = bind_rows(driver_id=Uuid, local_id=Text)
_SELECT_EARLIER_VOIDS = select(FareVoid).join(
    _NEW_FARES,
    (_NEW_FARES.c.driver_id == FareVoid.driver_id)
    & (_NEW_FARES.c.local_id == FareVoid.fare_local_id),
)


def assign_account(fare: Fare, account_ref: str | None) -> None:
    account_key = build_account_key(account_ref or "")
    if not (account_ref and account_key):
        raise InvalidFieldError(
            "accountRef", "missing", "method=postpaid requires account_ref with a letter or digit"
        )
    fare.account_ref = normalize_identifier(account_ref)
    fare.account_key = account_key


async def _build_fare(session: AsyncSession, write: FareWrite, shift: Shift) -> Fare:
    body = write.body
    created_at = clamp_recorded_at(shift, body.recorded_at)
    fare = Fare(
        id=write.record_id,
        trip_id=write.trip_id,
        driver_id=write.driver.id,
        vehicle_id=await find_vehicle_id_at(session, shift, created_at),
        method=body.method,
        amount=body.amount,
        status=FareStatus.PAID,
        created_at=created_at,
        local_id=body.local_id,
    )
    if body.method is FareMethod.POSTPAID:
        fare.status = FareStatus.PENDING
        assign_account(fare, body.account_ref)
    return fare


async def create_fares(session: AsyncSession, writes: Sequence[FareWrite]) -> dict[FareWrite, Fare]:
    trips = await load_written_trips(session, writes)
    parameters = {
        "driver_ids": [write.driver.id for write in writes],
        "local_ids": [write.body.local_id for write in writes],
    }
    earlier_voids = {
        (fare_void.driver_id, fare_void.fare_local_id): fare_void
        for fare_void in await session.scalars(_SELECT_EARLIER_VOIDS, parameters)
    }
    fares = {}
    for write in writes:
        shift = trips[write.trip_id].shift
        fare = fares[write] = await _build_fare(session, write, shift)
        if earlier_void := earlier_voids.get((fare.driver_id, fare.local_id)):
            fare.voided_at, fare.void_reason = earlier_void.recorded_at, earlier_void.reason
        flag_if_closed(session, shift)
    session.add_all(fares.values())
    await session.flush()
    return fares


async def list_fares(
    session: AsyncSession, condition: ColumnElement[bool], page: PageRequest
) -> Page[FareResponse]:
    rows, next_cursor = await fetch_page(
        session, select(Fare).where(condition), [Fare.created_at, Fare.id], page, descending=True
    )
    items = [FareResponse.model_validate(row.Fare) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
