from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.database import emit_after_commit
from wardiya.core.realtime import DISPATCHERS_ROOM, ServerEvent, get_user_room
from wardiya.shifts.models import Shift, ShiftStatus


class ShiftUpdatedEvent(ServerEvent):
    event_name = "shift:updated"

    shift_id: UUID
    status: ShiftStatus


def emit_shift_updated(session: AsyncSession, shift: Shift) -> None:
    event = ShiftUpdatedEvent(shift_id=shift.id, status=shift.status)
    emit_after_commit(session, event, [get_user_room(shift.driver_id), DISPATCHERS_ROOM])
