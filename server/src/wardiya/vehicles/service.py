from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.constraints import flush_or_raise
from wardiya.core.errors import InvalidFieldError
from wardiya.vehicles.models import Vehicle
from wardiya.vehicles.schemas import VehicleCreate


async def create_vehicle(session: AsyncSession, body: VehicleCreate) -> Vehicle:
    vehicle = Vehicle(plate=body.plate, fleet_no=body.fleet_no, capacity=body.capacity)
    session.add(vehicle)
    errors = {
        "uq_vehicles_plate": InvalidFieldError(
            "plate", "already_exists", f"plate={vehicle.plate} is in use"
        ),
        "uq_vehicles_fleet_no": InvalidFieldError(
            "fleetNo", "already_exists", f"fleet_no={vehicle.fleet_no} is in use"
        ),
    }
    await flush_or_raise(session, errors)
    return vehicle
