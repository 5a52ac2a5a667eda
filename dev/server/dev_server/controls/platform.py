from datetime import timedelta
from uuid import uuid4

import time_machine
from fastapi import APIRouter

from wardiya.api.dependencies import Context, Session
from wardiya.api.platform import ApiKeyId, verify_staff_token
from wardiya.api_keys.service import issue_api_key
from wardiya.staff_cards.schemas import CardHolderResponse, StaffTokenVerification

router = APIRouter()


@router.post("/api-keys", status_code=201)
async def create_dev_api_key(session: Session) -> dict[str, str]:
    """Stands in for `wardiya create-api-key`, which cannot address a temporary database."""
    return {"key": await issue_api_key(session, f"dev-{uuid4()}")}


@router.post("/staff-tokens/verify-later")
async def verify_staff_token_later(
    context: Context,
    session: Session,
    api_key_id: ApiKeyId,
    body: StaffTokenVerification,
    delay_sec: int,
) -> CardHolderResponse:
    """The real verification, on a clock that is `delay_sec` ahead for the length of this call."""
    with time_machine.travel(timedelta(seconds=delay_sec)):
        return await verify_staff_token(context, session, api_key_id, body)
