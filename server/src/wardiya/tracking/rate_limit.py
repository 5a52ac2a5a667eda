from dataclasses import dataclass

from wardiya.core.errors import ApiError

MAX_BURST_COUNT = 10
MAX_UPDATES_PER_SEC = 2


@dataclass(slots=True)
class TokenBucket:
    """Limits the position updates of one socket."""

    token_count: float = MAX_BURST_COUNT
    refilled_at: float = 0

    def consume_token(self, timestamp: float) -> None:
        refill_count = max(timestamp - self.refilled_at, 0) * MAX_UPDATES_PER_SEC
        self.token_count = min(self.token_count + refill_count, MAX_BURST_COUNT)
        self.refilled_at = timestamp
        if self.token_count < 1:
            raise ApiError(
                "rate_limited", f"A socket may send {MAX_UPDATES_PER_SEC} positions per second"
            )
        self.token_count -= 1
