"""Locking the dues that a dispatcher acts on."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.errors import ConflictError, NotFoundError
from wardiya.dues.models import Settlement, SettlementFare, SettlementReversal
from wardiya.fares.models import Fare, FareStatus
from wardiya.users.models import User

IS_REVERSED = exists().where(SettlementReversal.settlement_id == Settlement.id)


async def lock_fares(session: AsyncSession, condition: ColumnElement[bool]) -> Sequence[Fare]:
    # A fixed order keeps overlapping requests from deadlocking.
    statement = select(Fare).where(condition).order_by(Fare.id).with_for_update(key_share=True)
    return (await session.scalars(statement)).all()


async def _build_settled_error(session: AsyncSession, fare: Fare) -> ConflictError:
    rows = await session.execute(
        select(Settlement, User.name)
        .join(SettlementFare, SettlementFare.settlement_id == Settlement.id)
        .join(User, User.id == Settlement.dispatcher_id)
        .where(SettlementFare.fare_id == fare.id, ~IS_REVERSED)
    )
    settlement, dispatcher_name = rows.one()
    return ConflictError(
        "fare_already_settled",
        f"fare_id={fare.id} is settled by settlement_id={settlement.id}",
        {
            "fareId": str(fare.id),
            "settlementId": str(settlement.id),
            "dispatcherName": dispatcher_name,
            "settledAt": settlement.settled_at.isoformat(),
            "receiptNumber": settlement.receipt_number,
        },
    )


async def lock_dues(session: AsyncSession, fare_ids: Sequence[UUID]) -> Sequence[Fare]:
    """Lock and return the fares, or raise if any of them is not a due."""
    fares = await lock_fares(session, Fare.id.in_(fare_ids))
    if missing_ids := set(fare_ids) - {fare.id for fare in fares}:
        raise NotFoundError("Fare", min(missing_ids))
    for fare in fares:
        if fare.status is FareStatus.SETTLED:
            raise await _build_settled_error(session, fare)
        if fare.status is FareStatus.PAID:
            raise ConflictError("fare_not_postpaid", f"fare_id={fare.id} has method={fare.method}")
        if fare.voided_at is not None:
            raise ConflictError("fare_voided", f"fare_id={fare.id} is voided")
    return fares
