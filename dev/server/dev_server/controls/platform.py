from uuid import uuid4

from fastapi import APIRouter

from wardiya.api.dependencies import Session
from wardiya.api_keys.service import issue_api_key

router = APIRouter()


@router.post("/api-keys", status_code=201)
async def create_dev_api_key(session: Session) -> dict[str, str]:
    """Stands in for `wardiya create-api-key`, which cannot address a temporary database."""
    return {"key": await issue_api_key(session, f"dev-{uuid4()}")}
