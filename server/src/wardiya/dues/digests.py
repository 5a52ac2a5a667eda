"""Notification of dues that have passed a reminder level."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from itertools import pairwise
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.dues.ageing import OVERDUE_LEVEL, REMINDER_LEVELS, find_reached_level, is_older_than
from wardiya.dues.events import emit_dues_updated
from wardiya.dues.filters import is_paused
from wardiya.dues.history import add_account_events
from wardiya.dues.models import AccountEventKind
from wardiya.dues.notification_fares import attach_fares, build_notification
from wardiya.fares.models import IS_DUE, Fare
from wardiya.notifications.models import Notification, NotificationKind
from wardiya.notifications.service import IS_UNREAD, lock_notifications
from wardiya.shifts.models import Shift, ShiftStatus
from wardiya.users.models import Role, User

BATCH_SIZE = 1000

DigestKey = tuple[UUID, int]
"""Recipient id and reminder level."""


async def _claim_fares(session: AsyncSession, now: datetime) -> dict[Fare, int]:
    """Lock a batch of dues that have passed a new level, and return the level of each."""
    levels: dict[Fare, int] = {}
    # One query per level is a range scan of an index; their disjunction scans every due.
    for notified_level, next_level in pairwise((0, *REMINDER_LEVELS)):
        rows = await session.execute(
            select(Fare, is_paused(now))
            .where(
                IS_DUE,
                Fare.notified_age_days == notified_level,
                is_older_than(next_level, now),
                true() if next_level == OVERDUE_LEVEL else ~is_paused(now),
            )
            .order_by(Fare.created_at)
            .limit(BATCH_SIZE - len(levels))
            # A settlement or a void locks its fares first and then waits for lock_notifications.
            .with_for_update(of=Fare, key_share=True, skip_locked=True)
        )
        for fare, is_account_paused in rows:
            reached_level = find_reached_level(fare.created_at, now)
            levels[fare] = OVERDUE_LEVEL if is_account_paused else reached_level
    return levels


async def _group_by_driver(session: AsyncSession, fares: Sequence[Fare]) -> dict[UUID, list[Fare]]:
    """Assign each fare to the driver who recorded it and to the driver now on its vehicle."""
    shifts = await session.execute(
        select(Shift.vehicle_id, Shift.driver_id).where(
            Shift.status == ShiftStatus.ACTIVE,
            Shift.vehicle_id.in_({fare.vehicle_id for fare in fares}),
        )
    )
    driver_ids_by_vehicle = defaultdict(set)
    for vehicle_id, driver_id in shifts:
        driver_ids_by_vehicle[vehicle_id].add(driver_id)
    fares_by_driver = defaultdict(list)
    for fare in fares:
        for driver_id in {fare.driver_id} | driver_ids_by_vehicle[fare.vehicle_id]:
            fares_by_driver[driver_id].append(fare)
    active_ids = await session.scalars(
        select(User.id).where(User.id.in_(fares_by_driver), User.active)
    )
    return {driver_id: fares_by_driver[driver_id] for driver_id in active_ids}


async def _add_to_digests(
    session: AsyncSession, fares_by_key: dict[DigestKey, list[Fare]]
) -> dict[DigestKey, Notification]:
    unread_notifications = await session.scalars(
        select(Notification).where(
            Notification.recipient_id.in_({recipient_id for recipient_id, _ in fares_by_key}),
            Notification.age_days.is_not(None),
            IS_UNREAD,
        )
    )
    unread = {(item.recipient_id, item.age_days): item for item in unread_notifications}
    digests = {}
    for recipient_id, level in fares_by_key:
        kind = NotificationKind.OVERDUE if level == OVERDUE_LEVEL else NotificationKind.ESCALATION
        key = (recipient_id, level)
        digests[key] = unread.get(key) or build_notification(recipient_id, kind, age_days=level)
    await attach_fares(session, {digests[key]: fares for key, fares in fares_by_key.items()})
    return digests


async def _notify_drivers(session: AsyncSession, fares: Sequence[Fare]) -> None:
    fares_by_driver = await _group_by_driver(session, fares)
    if not fares_by_driver:
        return
    digests = await _add_to_digests(
        session, {(key, OVERDUE_LEVEL): value for key, value in fares_by_driver.items()}
    )
    for (driver_id, _), digest in digests.items():
        add_account_events(
            session,
            AccountEventKind.DRIVER_NOTIFIED,
            fares_by_driver[driver_id],
            notification_ids=[digest.id],
        )


async def _notify_dispatchers(session: AsyncSession, levels: dict[Fare, int]) -> None:
    statement = select(User.id).where(User.role == Role.DISPATCHER, User.active).order_by(User.name)
    dispatcher_ids = (await session.scalars(statement)).all()
    if not dispatcher_ids:
        return
    fares_by_level = defaultdict(list)
    for fare, level in levels.items():
        fares_by_level[level].append(fare)
    digests = await _add_to_digests(
        session,
        {(key, level): fares for key in dispatcher_ids for level, fares in fares_by_level.items()},
    )
    for level, fares in fares_by_level.items():
        add_account_events(
            session,
            AccountEventKind.DISPATCH_NOTIFIED,
            fares,
            notification_ids=[digests[key, level].id for key in dispatcher_ids],
        )


async def store_digest_batch(session: AsyncSession) -> int:
    """Store the notifications of up to BATCH_SIZE dues, and return the number of dues.

    A due's level is committed with its notifications, which is what prevents a repeat.
    """
    await lock_notifications(session)
    levels = await _claim_fares(session, get_now())
    if not levels:
        return 0
    await _notify_drivers(session, [fare for fare in levels if fare.notified_age_days == 0])
    await _notify_dispatchers(session, levels)
    for fare, level in levels.items():
        fare.notified_age_days = level
    await emit_dues_updated(session)
    return len(levels)
