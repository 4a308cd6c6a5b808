"""Sliding-window rate limits, counted atomically in Redis and shared by all processes."""

import math
import time
from functools import cache

import limits
from django.conf import settings
from django.utils.crypto import salted_hmac
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from redis import RedisError
from rest_framework import status
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from playbow.core.errors import ServiceUnavailableError


class RateLimitError(APIException):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = "throttled"

    def __init__(self, retry_after_seconds: float) -> None:
        # DRF copies `wait` to the Retry-After header.
        self.wait = max(1, math.ceil(retry_after_seconds))
        super().__init__(f"Too many attempts. Try again in {math.ceil(self.wait / 60)} min.")


def enforce_rate_limit(scope: str, key: object) -> None:
    """Count one hit for `key`; raise RateLimitError once `settings.RATE_LIMITS[scope]` is spent."""
    limit = limits.parse(settings.RATE_LIMITS[scope])
    # Keys can be email or IP addresses, which must not be stored in Redis.
    hashed_key = salted_hmac(scope, str(key), algorithm="sha256").hexdigest()
    limiter = get_limiter(settings.REDIS_URL, settings.REDIS_KEY_PREFIX)
    try:
        if limiter.hit(limit, hashed_key):
            return
        reset_time = limiter.get_window_stats(limit, hashed_key).reset_time
    except RedisError as error:
        raise ServiceUnavailableError from error
    raise RateLimitError(reset_time - time.time())


def get_client_ip(request: Request) -> str:
    """Return the client's address, trusting X-Forwarded-For only as far as PROXY_COUNT."""
    return BaseThrottle().get_ident(request)


@cache
def get_limiter(redis_url: str, key_prefix: str) -> MovingWindowRateLimiter:
    storage = RedisStorage(
        redis_url, key_prefix=f"{key_prefix}:limits", **settings.REDIS_TIMEOUT_OPTIONS
    )
    return MovingWindowRateLimiter(storage)
