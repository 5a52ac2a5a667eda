"""How `POST /sync` applies each kind of item."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from wardiya.core.schemas import ApiModel, QueuedBody


@dataclass(frozen=True)
class QueuedWrite:
    """An endpoint that `POST /sync` also calls, with `session`, `principal` and `body`."""

    endpoint: Callable[..., Awaitable[ApiModel | None]]
    body_model: type[ApiModel]
    path_parameter: str | None = None
    """Name of the endpoint's parameter that receives the item's `targetId`."""


@dataclass(frozen=True)
class QueuedTripWrite:
    """A kind that `record_trip_writes` applies, as it does for the kind's own endpoint."""

    body_model: type[QueuedBody]
    response_model: type[ApiModel]
    path_parameter: str | None = None
    """None if the body has the `trip_id`."""
