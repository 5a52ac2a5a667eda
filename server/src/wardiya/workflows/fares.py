"""Voiding a fare, and its effects on dues."""

from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.idempotency import claim_local_id
from wardiya.dues.fare_changes import handle_fare_changes
from wardiya.fares.models import FareVoid
from wardiya.fares.schemas import FareVoidCreate
from wardiya.fares.voiding import create_fare_void
from wardiya.users.models import Principal


async def void_fare(session: AsyncSession, principal: Principal, body: FareVoidCreate) -> FareVoid:
    claim = await claim_local_id(session, principal.id, body.local_id, "fare.void")
    if claim.is_repeat:
        return await session.get_one(FareVoid, claim.record_id)
    fare_void, fare = await create_fare_void(session, principal, claim.record_id, body)
    if fare is not None:
        await handle_fare_changes(session, {fare: principal})
    return fare_void
