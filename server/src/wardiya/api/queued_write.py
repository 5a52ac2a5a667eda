from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from wardiya.core.schemas import ApiModel


@dataclass(frozen=True)
class QueuedWrite:
    """An endpoint that `POST /sync` also calls, with `session`, `principal` and `body`."""

    endpoint: Callable[..., Awaitable[ApiModel | None]]
    body_model: type[ApiModel]
    path_parameter: str | None = None
    """Name of the endpoint's parameter that receives the item's `targetId`."""
