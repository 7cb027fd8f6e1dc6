"""Sends tasks and socket events to Redis after commit."""

import time
from collections.abc import Callable

from django.db import transaction

# A failure that took this long was a timeout. A connection error fails immediately.
SLOW_FAILURE_SECONDS = 1
SUSPENSION_SECONDS = 5


class CircuitBreaker:
    """Skips calls after a timeout, so that later writes don't each time out too."""

    def __init__(self) -> None:
        self.resume_time = 0.0

    def run_call(self, call: Callable[[], object]) -> None:
        start_time = time.monotonic()
        if start_time < self.resume_time:
            return
        try:
            call()
        except Exception:
            if time.monotonic() - start_time > SLOW_FAILURE_SECONDS:
                self.resume_time = time.monotonic() + SUSPENSION_SECONDS
            raise


_circuit_breaker = CircuitBreaker()


def publish_after_commit(publish: Callable[[], object]) -> None:
    """Call `publish` at most once. Its failure is logged and never fails the write."""
    transaction.on_commit(lambda: _circuit_breaker.run_call(publish), robust=True)
