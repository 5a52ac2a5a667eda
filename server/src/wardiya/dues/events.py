from collections.abc import Collection

from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.database import emit_after_commit
from wardiya.core.realtime import DISPATCHERS_ROOM, ServerEvent, get_user_room
from wardiya.dues.vehicle_shifts import list_vehicle_shifts
from wardiya.fares.models import Fare


class DuesUpdatedEvent(ServerEvent):
    """Dues that the recipient can read have changed. It never raises an alert."""

    event_name = "dues:updated"


async def emit_dues_updated(session: AsyncSession, fares: Collection[Fare] = ()) -> None:
    """Tell dispatchers, and the drivers whose lists contain any of `fares`."""
    driver_ids = {fare.driver_id for fare in fares}
    if fares:
        shifts = await list_vehicle_shifts(session, {fare.vehicle_id for fare in fares})
        driver_ids.update(shift.driver_id for shift in shifts)
    rooms = [DISPATCHERS_ROOM, *map(get_user_room, driver_ids)]
    emit_after_commit(session, DuesUpdatedEvent(), rooms)
