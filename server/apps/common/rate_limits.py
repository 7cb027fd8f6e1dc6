"""Counters in PostgreSQL, so limits apply across processes and in a Redis outage."""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from apps.common.errors import RateLimitedError
from apps.common.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    """Allows each key `max_count` attempts in a `window` that starts at the first."""

    name: str
    max_count: int
    window: timedelta


# Durable, because an outer rollback would also undo the count of a failed attempt.
@transaction.atomic(durable=True)
def consume_rate_limit(limit: RateLimit, *, key: str) -> None:
    """Count one attempt by `key`, or raise RateLimitedError if none is left."""
    now = timezone.now()
    counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
        key_hash=_hash_key(limit, key), defaults={"expires_at": now + limit.window}
    )
    if counter.expires_at <= now:
        counter.attempt_count = 0
        counter.expires_at = now + limit.window
    if counter.attempt_count >= limit.max_count * settings.RATE_LIMIT_FACTOR:
        raise RateLimitedError(ceil((counter.expires_at - now).total_seconds()))
    counter.attempt_count += 1
    counter.save()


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
