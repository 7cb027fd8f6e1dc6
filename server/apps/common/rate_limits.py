"""Counters in PostgreSQL, so limits apply across processes and in a Redis outage."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from django_stubs_ext import StrOrPromise
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from apps.common.errors import RateLimitedError
from apps.common.models import RateLimitCounter

# The ORM's upsert cannot compute a value from the existing row.
_INCREMENT_SQL = """
    INSERT INTO common_ratelimitcounter AS counter (key_hash, attempt_count, expires_at)
    SELECT unnest(%(hashes)s::text[]), 1, %(end)s
    ON CONFLICT (key_hash) DO UPDATE SET
        attempt_count = CASE
            WHEN counter.expires_at > %(now)s THEN counter.attempt_count + 1 ELSE 1
        END,
        expires_at = CASE
            WHEN counter.expires_at > %(now)s THEN counter.expires_at ELSE %(end)s
        END
    RETURNING *
"""


@dataclass(frozen=True)
class RateLimit:
    """Allows each key `max_count` attempts in a `window` that starts at the first."""

    name: str
    max_count: int
    window: timedelta
    # Replaces the default message of RateLimitedError.
    message: StrOrPromise = ""
    # False for a product rule, which RATE_LIMIT_FACTOR does not multiply.
    is_scaled: bool = True


# Durable, because an outer rollback would also undo the count of a failed attempt.
@transaction.atomic(durable=True)
def consume_rate_limit(limit: RateLimit, *, key: str) -> None:
    """Count one attempt by `key`, or raise RateLimitedError if none is left."""
    consume_write_limit(limit, key=key)


def consume_write_limit(limit: RateLimit, *, key: str) -> None:
    """Like `consume_rate_limit`, but inside a write, so only a committed one counts."""
    if delays := count_attempts(limit, keys=[key]):
        raise RateLimitedError(ceil(delays[key].total_seconds()), limit.message)


def count_attempts(limit: RateLimit, *, keys: Iterable[str]) -> dict[str, timedelta]:
    """Count one attempt by each of `keys`, in one query.

    Returns the time left in the window of each key that has exceeded `limit`.
    """
    now = timezone.now()
    keys_by_hash = {_hash_key(limit, key): key for key in keys}
    # A fixed order prevents deadlocks.
    parameters = {"hashes": sorted(keys_by_hash), "now": now, "end": now + limit.window}
    factor = settings.RATE_LIMIT_FACTOR if limit.is_scaled else 1
    return {
        keys_by_hash[counter.key_hash]: counter.expires_at - now
        for counter in RateLimitCounter.objects.raw(_INCREMENT_SQL, parameters)
        if counter.attempt_count > limit.max_count * factor
    }


def reset_rate_limit(limit: RateLimit, *, key: str) -> None:
    # Deleting the row would fail a concurrent `get_or_create` of it.
    RateLimitCounter.objects.filter(key_hash=_hash_key(limit, key)).update(
        attempt_count=0
    )


def delete_expired_rate_limit_counters() -> None:
    RateLimitCounter.objects.filter(expires_at__lte=timezone.now()).delete()


def get_client_address(request: Request) -> str:
    """Return the client IP address of `request`.

    Only the last NUM_PROXIES entries of X-Forwarded-For are trusted.
    """
    return BaseThrottle().get_ident(request)


def _hash_key(limit: RateLimit, key: str) -> str:
    # Keys contain e-mail and IP addresses, which must not outlive a deleted account.
    return salted_hmac(limit.name, key, algorithm="sha256").hexdigest()
