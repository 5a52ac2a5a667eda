"""The recipients of a dispatcher's message."""

from uuid import UUID

from sqlalchemy import Select, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.database import load_entity
from wardiya.core.errors import InvalidFieldError
from wardiya.messages.models import Audience
from wardiya.messages.schemas import MessageAddress
from wardiya.routes.models import Route
from wardiya.shifts.queries import select_current_shifts
from wardiya.users.models import Role, User


def classify_address(address: MessageAddress) -> Audience:
    if address.to_driver_id and address.to_route_id:
        raise InvalidFieldError(
            "toRouteId", "ambiguous_audience", "to_driver_id and to_route_id exclude each other"
        )
    if address.to_driver_id:
        return Audience.DRIVER
    return Audience.ROUTE if address.to_route_id else Audience.ALL


async def build_recipient_query(session: AsyncSession, address: MessageAddress) -> Select[UUID]:
    statement = select(User.id).where(User.role == Role.DRIVER, User.active)
    if address.to_driver_id:
        await load_entity(session, User, address.to_driver_id)
        return statement.where(User.id == address.to_driver_id)
    if address.to_route_id:
        route = await load_entity(session, Route, address.to_route_id)
        # Only one route of a pair may name the other as its return route.
        route_ids = select(Route.id).where(
            or_(Route.id.in_([route.id, route.return_route_id]), Route.return_route_id == route.id)
        )
        shifts = select_current_shifts().subquery()
        driver_ids = select(shifts.c.driver_id).where(shifts.c.route_id.in_(route_ids))
        return statement.where(User.id.in_(driver_ids))
    return statement


async def count_recipients(session: AsyncSession, address: MessageAddress) -> int:
    classify_address(address)
    recipients = await build_recipient_query(session, address)
    return (await session.scalars(select(func.count()).select_from(recipients.subquery()))).one()
