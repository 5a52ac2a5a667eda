from datetime import timedelta

import pytest

from wardiya.core.errors import RateLimitedError
from wardiya.core.rate_limit import RateLimiter


@pytest.fixture
def limiter(clock):
    """The bucket of the key `exhausted` is empty."""
    limiter = RateLimiter(burst_count=3, rate_per_sec=1)
    for _ in range(3):
        limiter.consume_token("exhausted")
    return limiter


def count_tokens(limiter, key):
    for token_count in range(100):
        try:
            limiter.consume_token(key)
        except RateLimitedError:
            return token_count
    return None


def test_keys_do_not_share_tokens(limiter):
    assert count_tokens(limiter, "other") == 3


@pytest.mark.parametrize(("elapsed_sec", "expected_count"), [(-60, 0), (0, 0), (2, 2), (60, 3)])
def test_tokens_refill_up_to_the_burst_count(limiter, clock, elapsed_sec, expected_count):
    clock.shift(timedelta(seconds=elapsed_sec))

    assert count_tokens(limiter, "exhausted") == expected_count
