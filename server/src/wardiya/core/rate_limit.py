from dataclasses import dataclass

from wardiya.core.clock import get_now
from wardiya.core.errors import RateLimitedError


@dataclass(slots=True)
class _TokenBucket:
    token_count: float
    refilled_at: float


class RateLimiter:
    """One token bucket per key, in the memory of one worker."""

    def __init__(self, burst_count: int, rate_per_sec: float) -> None:
        self._burst_count = burst_count
        self._rate_per_sec = rate_per_sec
        self._buckets: dict[str, _TokenBucket] = {}
        self._evicted_at = 0.0

    def consume_token(self, key: str) -> None:
        """Raise RateLimitedError if the bucket of `key` is empty."""
        timestamp = get_now().timestamp()
        self._evict_full_buckets(timestamp)
        bucket = self._buckets.setdefault(key, _TokenBucket(self._burst_count, timestamp))
        refill_count = max(timestamp - bucket.refilled_at, 0) * self._rate_per_sec
        bucket.token_count = min(bucket.token_count + refill_count, self._burst_count)
        bucket.refilled_at = timestamp
        if bucket.token_count < 1:
            raise RateLimitedError(
                f"The limit is {self._rate_per_sec} per second after a burst of {self._burst_count}"
            )
        bucket.token_count -= 1

    def _evict_full_buckets(self, timestamp: float) -> None:
        cutoff = timestamp - self._burst_count / self._rate_per_sec
        if self._evicted_at < cutoff:
            self._evicted_at = timestamp
            self._buckets = {
                key: bucket for key, bucket in self._buckets.items() if bucket.refilled_at > cutoff
            }
