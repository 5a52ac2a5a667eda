from fastapi import APIRouter

from wardiya.api.queued_write import QueuedWrite

router = APIRouter(tags=["reports"])

QUEUED_WRITES: dict[str, QueuedWrite] = {}
