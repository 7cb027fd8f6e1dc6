"""The time of each socket group's latest event.

A phone needs no resync for a gap in which its groups had none.
"""

from collections.abc import Iterable
from functools import cache

from django.core.cache import DEFAULT_CACHE_ALIAS, BaseCache, caches
from django.utils import timezone

RETENTION_SECONDS = 5 * 60
# Covers the time from recording an event to its delivery, and the servers' clock skew.
MAX_DELIVERY_SECONDS = 10
# Holds the time since which the log is complete. A Redis that lost its data lacks it.
_START_KEY = "start"


def record_events(groups: Iterable[str]) -> None:
    """Must precede the sending, or a socket that joins in between would miss both."""
    timestamps = dict.fromkeys(groups, _get_timestamp())
    get_event_cache().set_many(timestamps, timeout=RETENTION_SECONDS)


def get_idle_seconds(groups: Iterable[str]) -> int:
    """Return a lower bound of the time since an event was delivered to `groups`."""
    timestamps: dict[str, int] = get_event_cache().get_many([_START_KEY, *groups])
    if _START_KEY not in timestamps:
        get_event_cache().set(_START_KEY, _get_timestamp(), timeout=None)
        return 0
    age_seconds = min(_get_timestamp() - max(timestamps.values()), RETENTION_SECONDS)
    return max(age_seconds - MAX_DELIVERY_SECONDS, 0)


@cache
def get_event_cache() -> BaseCache:
    """Share one backend, since `caches` would connect to Redis for each request."""
    return caches.create_connection(DEFAULT_CACHE_ALIAS)


def _get_timestamp() -> int:
    return int(timezone.now().timestamp())
