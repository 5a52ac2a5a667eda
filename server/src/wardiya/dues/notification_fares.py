"""The fares of notifications. Totals change by differences, so a large digest costs no more."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.dues.models import NotificationFare
from wardiya.fares.models import Fare
from wardiya.notifications.events import emit_notification_updated
from wardiya.notifications.models import Notification, NotificationKind
from wardiya.notifications.service import lock_notifications
from wardiya.vehicles.models import Vehicle


def build_notification(recipient_id: UUID, kind: NotificationKind, **columns: Any) -> Notification:
    """Return a notification without fares, which `attach_fares` raises to revision 1."""
    defaults = {"id": uuid4(), "revision": 0, "total_amount": Decimal(0), "fare_counts": {}}
    return Notification(recipient_id=recipient_id, kind=kind, **defaults | columns)


def _change_totals(
    notification: Notification, entries: Sequence[tuple[str, Decimal]], sign: int
) -> None:
    """Add (`sign` 1) or subtract (`sign` -1) fares given as (fleet_no, amount)."""
    fare_counts = Counter(notification.fare_counts)
    for fleet_no, amount in entries:
        fare_counts[fleet_no] += sign
        notification.total_amount += sign * amount
    notification.fare_counts = {key: count for key, count in fare_counts.items() if count}


async def attach_fares(
    session: AsyncSession, fares_by_notification: Mapping[Notification, Sequence[Fare]]
) -> None:
    """Store a new revision of each notification. The caller holds `lock_notifications`."""
    vehicle_ids = {fare.vehicle_id for fares in fares_by_notification.values() for fare in fares}
    vehicles = await session.execute(
        select(Vehicle.id, Vehicle.fleet_no).where(Vehicle.id.in_(vehicle_ids))
    )
    fleet_nos = {vehicle.id: vehicle.fleet_no for vehicle in vehicles}
    now = get_now()
    for notification, fares in fares_by_notification.items():
        _change_totals(
            notification, [(fleet_nos[fare.vehicle_id], fare.amount) for fare in fares], 1
        )
        notification.revision += 1
        notification.notified_at = now
        notification.is_emitted = False
    session.add_all(fares_by_notification)
    await session.flush()
    links = [
        {
            "notification_id": notification.id,
            "fare_id": fare.id,
            "fleet_no": fleet_nos[fare.vehicle_id],
        }
        for notification, fares in fares_by_notification.items()
        for fare in fares
    ]
    await session.execute(insert(NotificationFare), links)


async def recount_fares(session: AsyncSession, fares: Sequence[Fare], *, are_due: bool) -> None:
    """Update the notifications of `fares`, which have stopped or resumed being due.

    A notification with no fare left is withdrawn for good. No revision rises, so nobody is alerted.
    """
    await lock_notifications(session)
    amounts = {fare.id: fare.amount for fare in fares}
    links = await session.execute(
        update(NotificationFare)
        .where(NotificationFare.fare_id.in_(amounts), NotificationFare.is_counted != are_due)
        .values(is_counted=are_due)
        .returning(
            NotificationFare.notification_id, NotificationFare.fare_id, NotificationFare.fleet_no
        )
    )
    entries = defaultdict(list)
    for link in links:
        entries[link.notification_id].append((link.fleet_no, amounts[link.fare_id]))
    notifications = await session.scalars(
        select(Notification).where(
            Notification.id.in_(entries), Notification.withdrawn_at.is_(None)
        )
    )
    for notification in notifications:
        _change_totals(notification, entries[notification.id], 1 if are_due else -1)
        if notification.fare_count == 0:
            notification.withdrawn_at = get_now()
        emit_notification_updated(session, notification)
