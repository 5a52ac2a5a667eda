"""Rows inserted directly. Keyword arguments override columns."""

from datetime import timedelta
from decimal import Decimal
from itertools import count
from uuid import uuid4

import polyline
from sqlalchemy import select, update

from wardiya.core.clock import get_now
from wardiya.fares.accounts import build_account_key
from wardiya.fares.models import Fare, FareMethod, FareStatus
from wardiya.routes.models import Route, RouteVersion, Stop
from wardiya.shifts.models import Shift, ShiftStatus
from wardiya.trips.models import StopEvent, Trip, TripStatus
from wardiya.users.models import Role, User
from wardiya.users.passwords import crypt_context
from wardiya.vehicles.models import Vehicle

PASSWORD = "correct horse"
STOP_SPACING_M = 1107.7
STOP_INTERVAL_SEC = 300

serial_numbers = count(1000)


def build_queued_payload(recorded_at=None, **fields):
    payload = {"localId": str(uuid4()), **fields}
    return payload | {"recordedAt": recorded_at.isoformat()} if recorded_at else payload


class Factory:
    def __init__(self, context):
        self.database = context.database

    async def insert_row(self, row):
        async with self.database.begin_transaction() as session:
            session.add(row)
        return row

    async def update_row(self, row, **columns):
        model = type(row)
        async with self.database.begin_transaction() as session:
            await session.execute(update(model).where(model.id == row.id).values(**columns))

    async def fetch_rows(self, model, *conditions):
        async with self.database.begin_transaction() as session:
            return (await session.scalars(select(model).where(*conditions))).all()

    async def reload_row(self, row):
        async with self.database.begin_transaction() as session:
            return await session.get(type(row), row.id)

    async def create_user(self, role=Role.DRIVER, **columns):
        number = next(serial_numbers)
        defaults = {
            "staff_id": f"S-{number}",
            "name": f"User {number}",
            "password_hash": crypt_context.hash(PASSWORD),
        }
        return await self.insert_row(User(role=role, **defaults | columns))

    async def create_vehicle(self, **columns):
        number = next(serial_numbers)
        defaults = {"plate": f"K {number}", "fleet_no": str(number), "capacity": 60}
        return await self.insert_row(Vehicle(**defaults | columns))

    async def create_route_version(self, stop_count=3, **route_columns):
        """A straight line due north. `route` and `stops` are loaded on the result."""
        number = next(serial_numbers)
        defaults = {"code": f"R{number}", "name": f"Route {number}", "color": "#7C3AED"}
        route = await self.insert_row(Route(**defaults | route_columns))
        stops = [
            Stop(
                route_id=route.id,
                seq=index + 1,
                name=f"Stop {index + 1}",
                lat=25.1 + index * 0.01,
                lng=55.2,
                dwell_sec=20,
                distance_m=index * STOP_SPACING_M,
                planned_offset_sec=index * STOP_INTERVAL_SEC,
            )
            for index in range(stop_count)
        ]
        version = RouteVersion(
            route=route,
            polyline=polyline.encode([(stop.lat, stop.lng) for stop in stops]),
            is_line_approximate=False,
            length_m=stops[-1].distance_m,
            run_time_sec=stops[-1].planned_offset_sec,
            stops=stops,
        )
        return await self.insert_row(version)

    async def create_trips(
        self, driver=None, vehicle=None, route_version=None, trip_count=2, **shift_columns
    ):
        """The scheduled trips of a new shift, by default planned from now, 30 minutes apart.

        `shift`, `route_version` and `stop_events` are loaded on each trip.
        """
        version = route_version or await self.create_route_version()
        shift_start = shift_columns.get("planned_start", get_now())
        defaults = {
            "driver_id": (driver or await self.create_user()).id,
            "vehicle_id": (vehicle or await self.create_vehicle()).id,
            "route_id": version.route_id,
            "planned_start": shift_start,
            "planned_end": shift_start + timedelta(minutes=30 * trip_count),
            "headway_minutes": 30,
        }
        shift = Shift(**defaults | shift_columns)
        trips = []
        for index in range(trip_count):
            trip_start = shift_start + timedelta(minutes=shift.headway_minutes * index)
            stop_events = [
                StopEvent(
                    stop_id=stop.id,
                    seq=stop.seq,
                    planned_at=trip_start + timedelta(seconds=stop.planned_offset_sec),
                )
                for stop in version.stops
            ]
            trip = Trip(
                shift=shift,
                route_id=version.route_id,
                route_version=version,
                seq=index + 1,
                planned_start=trip_start,
                planned_end=trip_start + timedelta(seconds=version.run_time_sec),
                stop_events=stop_events,
            )
            trips.append(trip)
        async with self.database.begin_transaction() as session:
            session.add_all(trips)
        return trips

    async def create_running_trip(self, **arguments):
        """The first trip of an active shift. Takes the arguments of `create_trips`."""
        actual_start = arguments.get("planned_start", get_now())
        defaults = {"status": ShiftStatus.ACTIVE, "actual_start": actual_start}
        trip = (await self.create_trips(**defaults | arguments))[0]
        trip.status, trip.actual_start = TripStatus.RUNNING, actual_start
        return await self.insert_row(trip)

    async def create_fare(self, trip, account_ref=None, **columns):
        """A cash fare, or a pending post-paid fare when `account_ref` is given."""
        defaults = {
            "trip_id": trip.id,
            "driver_id": trip.shift.driver_id,
            "vehicle_id": trip.shift.vehicle_id,
            "method": FareMethod.POSTPAID if account_ref else FareMethod.CASH,
            "status": FareStatus.PENDING if account_ref else FareStatus.PAID,
            "amount": Decimal("5.00"),
            "account_ref": account_ref,
            "account_key": account_ref and build_account_key(account_ref),
            "created_at": get_now(),
            "local_id": str(uuid4()),
        }
        return await self.insert_row(Fare(**defaults | columns))
