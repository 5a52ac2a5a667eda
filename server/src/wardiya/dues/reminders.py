"""Reminders to the driver of a vehicle: at Start shift, and at a dispatcher's request."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.core.database import load_entity
from wardiya.core.errors import ConflictError
from wardiya.core.idempotency import claim_local_id
from wardiya.dues.ageing import is_overdue
from wardiya.dues.events import emit_dues_updated
from wardiya.dues.filters import is_paused
from wardiya.dues.history import add_account_events
from wardiya.dues.models import AccountEventKind
from wardiya.dues.notification_fares import attach_fares, build_notification
from wardiya.dues.schemas import ReminderCreate, ReminderResponse
from wardiya.dues.vehicle_shifts import list_vehicle_shifts
from wardiya.fares.models import IS_DUE, Fare
from wardiya.notifications.events import emit_due_pending
from wardiya.notifications.models import Notification, NotificationKind
from wardiya.notifications.service import lock_notifications
from wardiya.shifts.models import Shift, ShiftStatus
from wardiya.users.models import Principal, User
from wardiya.vehicles.models import Vehicle


async def _fetch_unpaused_dues(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[Fare]:
    statement = select(Fare).where(IS_DUE, ~is_paused(get_now()), *conditions)
    return (await session.scalars(statement)).all()


async def _send_reminder(
    session: AsyncSession,
    notification: Notification,
    fares: Sequence[Fare],
    sender_id: UUID | None = None,
) -> None:
    await attach_fares(session, {notification: fares})
    notification.is_emitted = True
    emit_due_pending(session, notification)
    add_account_events(
        session,
        AccountEventKind.DRIVER_NOTIFIED,
        fares,
        user_id=sender_id,
        notification_ids=[notification.id],
    )
    await emit_dues_updated(session)


async def remind_on_shift_start(session: AsyncSession, shift: Shift) -> None:
    """Tell the driver of an active shift, once, about the overdue dues of its vehicle."""
    if shift.status is not ShiftStatus.ACTIVE:
        return
    await lock_notifications(session)
    fares = await _fetch_unpaused_dues(
        session,
        Fare.vehicle_id == shift.vehicle_id,
        is_overdue(get_now()),
        ~exists().where(Notification.shift_id == shift.id),
    )
    if fares:
        kind = NotificationKind.SHIFT_START
        await _send_reminder(
            session, build_notification(shift.driver_id, kind, shift_id=shift.id), fares
        )


async def _create_manual_reminder(
    session: AsyncSession, dispatcher: Principal, notification_id: UUID, body: ReminderCreate
) -> None:
    await load_entity(session, Vehicle, body.vehicle_id)
    shifts = await list_vehicle_shifts(session, [body.vehicle_id])
    if not shifts:
        raise ConflictError(
            "vehicle_has_no_driver", f"vehicle_id={body.vehicle_id} is on no current shift"
        )
    await lock_notifications(session)
    conditions = [Fare.vehicle_id == body.vehicle_id]
    if body.account_key is not None:
        conditions.append(Fare.account_key == body.account_key)
    fares = await _fetch_unpaused_dues(session, *conditions)
    if not fares:
        raise ConflictError(
            "no_dues_to_remind", f"vehicle_id={body.vehicle_id} has no dues of unpaused accounts"
        )
    notification = build_notification(
        shifts[0].driver_id, NotificationKind.MANUAL, id=notification_id
    )
    await _send_reminder(session, notification, fares, dispatcher.id)


async def remind_vehicle_driver(
    session: AsyncSession, dispatcher: Principal, body: ReminderCreate
) -> ReminderResponse:
    """Remind the driver who is on the vehicle now, or else the one who takes it next."""
    claim = await claim_local_id(session, dispatcher.id, body.local_id, "due.remind")
    if not claim.is_repeat:
        await _create_manual_reminder(session, dispatcher, claim.record_id, body)
    driver_names = await session.scalars(
        select(User.name)
        .join(Notification, Notification.recipient_id == User.id)
        .where(Notification.id == claim.record_id)
    )
    return ReminderResponse(id=claim.record_id, driver_name=driver_names.one())
