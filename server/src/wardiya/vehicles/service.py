"""Creating, finding and editing vehicles."""

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.constraints import flush_or_raise
from wardiya.core.errors import InvalidFieldError
from wardiya.core.pagination import Page, PageRequest, fetch_page
from wardiya.core.text import normalize_identifier
from wardiya.vehicles.models import Vehicle
from wardiya.vehicles.schemas import VehicleCreate, VehicleResponse, VehicleUpdate


async def _flush_vehicle(session: AsyncSession, vehicle: Vehicle) -> None:
    errors = {
        "uq_vehicles_plate": InvalidFieldError(
            "plate", "already_exists", f"plate={vehicle.plate} is in use"
        ),
        "uq_vehicles_fleet_no": InvalidFieldError(
            "fleetNo", "already_exists", f"fleet_no={vehicle.fleet_no} is in use"
        ),
    }
    await flush_or_raise(session, errors)


async def create_vehicle(session: AsyncSession, body: VehicleCreate) -> Vehicle:
    vehicle = Vehicle(plate=body.plate, fleet_no=body.fleet_no, capacity=body.capacity)
    session.add(vehicle)
    await _flush_vehicle(session, vehicle)
    return vehicle


async def update_vehicle(session: AsyncSession, vehicle: Vehicle, body: VehicleUpdate) -> None:
    for name, value in body.model_dump(by_alias=False, exclude_none=True).items():
        setattr(vehicle, name, value)
    await _flush_vehicle(session, vehicle)


def match_vehicle(word: str) -> ColumnElement[bool]:
    identifier = normalize_identifier(word)
    return or_(
        Vehicle.fleet_no.contains(identifier, autoescape=True),
        Vehicle.plate.contains(identifier, autoescape=True),
    )


async def search_vehicles(
    session: AsyncSession,
    search: str,
    active: bool | None,
    page: PageRequest,
    *conditions: ColumnElement[bool],
) -> Page[VehicleResponse]:
    """Return a page of the vehicles whose fleet number or plate has every word of `search`."""
    statement = select(Vehicle).where(*conditions)
    if active is not None:
        statement = statement.where(Vehicle.active == active)
    for word in search.split():
        statement = statement.where(match_vehicle(word))
    # Length comes first, so that fleet number 9 precedes 10.
    sort_keys = [func.char_length(Vehicle.fleet_no), Vehicle.fleet_no]
    rows, next_cursor = await fetch_page(session, statement, sort_keys, page)
    items = [VehicleResponse.model_validate(row.Vehicle) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
