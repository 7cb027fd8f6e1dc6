from apps.common.models import RateLimitCounter
from apps.common.rate_limits import count_attempts


def exhaust_limit(limit, key):
    """Leave `key` no attempts under `limit`, and reset every other counter."""
    RateLimitCounter.objects.all().delete()
    count_attempts(limit, keys=[str(key)])
    RateLimitCounter.objects.update(attempt_count=limit.max_count)
