from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIRequestFactory

from apps.common.errors import RateLimitedError
from apps.common.models import RateLimitCounter
from apps.common.rate_limits import (
    RateLimit,
    consume_rate_limit,
    delete_expired_rate_limit_counters,
    get_client_address,
)
from apps.common.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

LIMIT = RateLimit("test", 2, timedelta(minutes=1))


@pytest.fixture(autouse=True)
def use_production_limits(settings):
    settings.RATE_LIMIT_FACTOR = 1


def is_attempt_allowed(key="ana"):
    try:
        consume_rate_limit(LIMIT, key=key)
    except RateLimitedError:
        return False
    return True


def exhaust_limit():
    for _ in range(LIMIT.max_count):
        consume_rate_limit(LIMIT, key="ana")


def test_attempt_past_the_limit_is_rejected():
    assert [is_attempt_allowed() for _ in range(3)] == [True, True, False]


def test_each_key_has_its_own_count():
    exhaust_limit()

    assert is_attempt_allowed("ben")


def test_error_contains_the_time_until_the_window_ends(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    exhaust_limit()
    time_machine.shift(timedelta(seconds=20))

    with pytest.raises(RateLimitedError) as error:
        consume_rate_limit(LIMIT, key="ana")

    assert error.value.headers["Retry-After"] == "40"


def test_count_resets_after_the_window(time_machine):
    exhaust_limit()
    time_machine.move_to(timezone.now() + LIMIT.window)

    assert is_attempt_allowed()


def test_factor_scales_the_limit(settings):
    settings.RATE_LIMIT_FACTOR = 2

    assert [is_attempt_allowed() for _ in range(5)].count(True) == 4


@pytest.mark.django_db(transaction=True)
def test_concurrent_attempts_do_not_exceed_the_limit():
    results = run_concurrently(*[is_attempt_allowed] * 8)

    assert results.count(True) == LIMIT.max_count


def test_cleanup_deletes_only_expired_counters(time_machine):
    consume_rate_limit(LIMIT, key="ana")
    time_machine.move_to(timezone.now() + LIMIT.window)
    consume_rate_limit(LIMIT, key="ben")

    delete_expired_rate_limit_counters()

    assert RateLimitCounter.objects.get().expires_at > timezone.now()


@pytest.mark.parametrize(
    ("proxy_count", "expected_address"), [(0, "127.0.0.1"), (1, "203.0.113.7")]
)
def test_client_address_trusts_only_the_configured_proxies(
    settings, proxy_count, expected_address
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    request = APIRequestFactory().get(
        "/", headers={"X-Forwarded-For": "198.51.100.1, 203.0.113.7"}
    )

    assert get_client_address(request) == expected_address
