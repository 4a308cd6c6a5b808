import time
from collections.abc import Callable
from typing import TypeVar

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.005

Value = TypeVar("Value")


def wait_until(
    get_value: Callable[[], Value], description: str, timeout_seconds: float = TIMEOUT_SECONDS
) -> Value:
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waiting for {description} exceeded {timeout_seconds} s.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return value
