"""Completed shifts with believable arrivals, passenger counts and fares."""

import random
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import asdict
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.models import Entity
from wardiya.fares.models import Fare, FareMethod, FareStatus
from wardiya.routes.models import Stop
from wardiya.shifts.models import Shift, ShiftEndSource, ShiftStatus
from wardiya.shifts.schemas import ShiftCreate
from wardiya.trips.generation import PlannedTrip, generate_trips, load_route_cycle
from wardiya.trips.models import PassengerCount, StopEvent, Trip, TripStatus

FARE_AMOUNTS = [Decimal("3.00"), Decimal("3.00"), Decimal("5.00"), Decimal("7.50")]
CONGESTED_TRIP_SHARE = 0.15
STOP_WITH_FARE_SHARE = 0.35


class _HistoryBuilder:
    """Collects rows by table, so that each table is written with one statement."""

    def __init__(self) -> None:
        self.rows: defaultdict[type[Entity], list[dict[str, Any]]] = defaultdict(list)
        self._random = random.Random(0)

    def _add_row(self, model: type[Entity], **columns: object) -> None:
        self.rows[model].append({"id": uuid4(), **columns})

    def _add_fare(self, plan: ShiftCreate, trip_id: UUID, created_at: datetime) -> None:
        self._add_row(
            Fare,
            trip_id=trip_id,
            driver_id=plan.driver_id,
            vehicle_id=plan.vehicle_id,
            method=self._random.choice([FareMethod.CARD, FareMethod.CASH]),
            amount=self._random.choice(FARE_AMOUNTS),
            status=FareStatus.PAID,
            created_at=created_at,
            local_id=str(uuid4()),
        )

    def add_trip(
        self, plan: ShiftCreate, shift_id: UUID, seq: int, trip: PlannedTrip, stops: list[Stop]
    ) -> datetime:
        """Return the trip's actual end."""
        trip_id, load = uuid4(), 0
        delay_sec = self._random.randint(-10, 90)
        actual_start = arrived_at = trip.planned_start + timedelta(seconds=delay_sec)
        is_congested = self._random.random() < CONGESTED_TRIP_SHARE
        mean_loss_sec = (450 if is_congested else 60) / len(stops)
        for stop in stops:
            planned_at = trip.planned_start + timedelta(seconds=stop.planned_offset_sec)
            arrived_at = max(arrived_at, planned_at + timedelta(seconds=delay_sec))
            delay_sec += round(self._random.gauss(mean_loss_sec, 15))
            is_last = stop is stops[-1]
            boarded = 0 if is_last else self._random.randint(0, 6)
            alighted = load if is_last else self._random.randint(0, load // 3)
            load += boarded - alighted
            key = {"trip_id": trip_id, "stop_id": stop.id}
            self._add_row(
                StopEvent, **key, seq=stop.seq, planned_at=planned_at, arrived_at=arrived_at
            )
            self._add_row(
                PassengerCount,
                **key,
                boarded=boarded,
                alighted=alighted,
                recorded_at=arrived_at,
                local_id=str(uuid4()),
            )
            if boarded and self._random.random() < STOP_WITH_FARE_SHARE:
                self._add_fare(plan, trip_id, arrived_at + timedelta(seconds=10))
        actual_end = arrived_at + timedelta(seconds=30)
        self._add_row(
            Trip,
            **asdict(trip),
            id=trip_id,
            shift_id=shift_id,
            seq=seq,
            actual_start=actual_start,
            actual_end=actual_end,
            delay_sec=round((arrived_at - trip.planned_end).total_seconds()),
            status=TripStatus.COMPLETED,
        )
        return actual_end

    def add_shift(
        self, plan: ShiftCreate, trips: list[PlannedTrip], stops: dict[UUID, list[Stop]]
    ) -> UUID:
        shift_id = uuid4()
        trip_ends = [
            self.add_trip(plan, shift_id, seq, trip, stops[trip.route_version_id])
            for seq, trip in enumerate(trips, start=1)
        ]
        actual_end = trip_ends[-1] + timedelta(minutes=self._random.randint(2, 8))
        self._add_row(
            Shift,
            **plan.model_dump(by_alias=False, exclude={"external_trip_ids"}),
            id=shift_id,
            actual_start=plan.planned_start - timedelta(minutes=self._random.randint(3, 15)),
            actual_end=actual_end,
            driver_ended_at=actual_end,
            status=ShiftStatus.COMPLETED,
            end_source=ShiftEndSource.DRIVER,
        )
        return shift_id


async def insert_completed_shifts(
    session: AsyncSession, plans: Sequence[ShiftCreate]
) -> list[UUID]:
    """Store each of `plans` as a shift that was driven to its end. Return the shift ids."""
    route_ids = {plan.route_id for plan in plans}
    cycles = {route_id: await load_route_cycle(session, route_id) for route_id in route_ids}
    version_ids = [version.id for cycle in cycles.values() for version in cycle]
    stops: defaultdict[UUID, list[Stop]] = defaultdict(list)
    for stop in await session.scalars(
        select(Stop).where(Stop.route_version_id.in_(version_ids)).order_by(Stop.seq)
    ):
        stops[stop.route_version_id].append(stop)
    builder = _HistoryBuilder()
    shift_ids = []
    for plan in plans:
        trips = generate_trips(
            cycles[plan.route_id], plan.planned_start, plan.planned_end, plan.headway_minutes
        )
        shift_ids.append(builder.add_shift(plan, trips, stops))
    for model in (Shift, Trip, StopEvent, PassengerCount, Fare):
        if rows := builder.rows[model]:
            await session.execute(insert(model), rows)
    return shift_ids
