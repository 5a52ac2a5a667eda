from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.database import load_entity
from wardiya.core.errors import ForbiddenError
from wardiya.shifts.models import Shift
from wardiya.users.models import Principal


def check_shift_access(principal: Principal, shift: Shift) -> None:
    if not principal.is_dispatcher and shift.driver_id != principal.id:
        raise ForbiddenError(f"shift_id={shift.id} is not assigned to user_id={principal.id}")


async def load_accessible_shift(
    session: AsyncSession, principal: Principal, shift_id: UUID, *, for_update: bool = False
) -> Shift:
    shift = await load_entity(session, Shift, shift_id, for_update=for_update)
    check_shift_access(principal, shift)
    return shift
