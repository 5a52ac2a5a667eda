"""The search of dues and settlements: part of an account, start of a fleet number, route code."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, any_, exists, false, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.text import normalize_identifier
from wardiya.dues.models import Settlement
from wardiya.fares.accounts import build_account_key
from wardiya.fares.models import Fare
from wardiya.routes.models import Route
from wardiya.trips.models import Trip
from wardiya.vehicles.models import Vehicle

TRIGRAM_LENGTH = 3
MIN_COMMON_MATCH_COUNT = 2000


@dataclass(frozen=True)
class _SearchTerms:
    identifier: str
    account_key: str
    vehicle_ids: list[UUID]
    route_ids: list[UUID]


async def _resolve_search(session: AsyncSession, search: str) -> _SearchTerms:
    """Resolving the ids first keeps the alternatives that cannot match out of the main query."""
    identifier = normalize_identifier(search)
    vehicle_ids = await session.scalars(
        select(Vehicle.id).where(Vehicle.fleet_no.startswith(identifier, autoescape=True))
    )
    route_ids = await session.scalars(select(Route.id).where(func.upper(Route.code) == identifier))
    return _SearchTerms(identifier, build_account_key(search), list(vehicle_ids), list(route_ids))


def list_short_substrings(account_keys: Iterable[str]) -> list[str]:
    """Return the parts of `account_keys` that a trigram index cannot find."""
    return sorted(
        {
            key[start : start + length]
            for key in account_keys
            for start in range(len(key))
            for length in range(1, TRIGRAM_LENGTH)
        }
    )


async def build_due_search(session: AsyncSession, search: str) -> ColumnElement[bool]:
    terms = await _resolve_search(session, search)
    conditions: list[ColumnElement[bool]] = [false()]
    if len(terms.account_key) >= TRIGRAM_LENGTH:
        conditions.append(Fare.account_key.contains(terms.account_key, autoescape=True))
    elif terms.account_key:
        # With LIKE, PostgreSQL would read the whole trigram index, which has settled fares too.
        conditions.append(func.strpos(Fare.account_key, terms.account_key) > 0)
    if terms.vehicle_ids:
        conditions.append(Fare.vehicle_id.in_(terms.vehicle_ids))
    if terms.route_ids:
        trip_matches = exists().where(Trip.id == Fare.trip_id, Trip.route_id.in_(terms.route_ids))
        conditions.append(trip_matches.correlate(Fare))
    return or_(*conditions)


async def build_settlement_search(session: AsyncSession, search: str) -> ColumnElement[bool]:
    """Match settlements by their receipt number or by one of their fares."""
    terms = await _resolve_search(session, search)
    conditions = [Settlement.receipt_number == terms.identifier]
    if len(terms.account_key) >= TRIGRAM_LENGTH:
        conditions.append(Settlement.account_keys.contains(terms.account_key, autoescape=True))
    elif terms.account_key:
        conditions.append(Settlement.short_substrings.contains([terms.account_key]))
    if terms.vehicle_ids:
        conditions.append(Settlement.vehicle_ids.overlap(terms.vehicle_ids))
    if terms.route_ids:
        conditions.append(Settlement.route_ids.overlap(terms.route_ids))
    # For one page, PostgreSQL reads from the newest settlement until it has enough matches. That is
    # every row when the matches are rare, so those are collected from the indexes instead.
    match_ids = select(Settlement.id).where(or_(*conditions)).correlate(None)
    sample = match_ids.limit(MIN_COMMON_MATCH_COUNT).subquery()
    if await session.scalar(select(func.count()).select_from(sample)) == MIN_COMMON_MATCH_COUNT:
        return or_(*conditions)
    return Settlement.id == any_(func.array(match_ids.scalar_subquery()))
