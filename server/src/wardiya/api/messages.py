from fastapi import APIRouter

from wardiya.api.queued_write import QueuedWrite

router = APIRouter(tags=["messages"])

QUEUED_WRITES: dict[str, QueuedWrite] = {}
