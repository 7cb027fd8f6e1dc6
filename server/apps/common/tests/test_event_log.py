import pytest
from django.utils import timezone

from apps.common.event_log import (
    MAX_DELIVERY_SECONDS,
    RETENTION_SECONDS,
    get_event_cache,
    get_idle_seconds,
    record_events,
)

GROUPS = ["user.1", "organisation.1"]


@pytest.fixture(autouse=True)
def start_event_log(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    get_event_cache().clear()
    get_idle_seconds(GROUPS)
    time_machine.shift(100)


def test_idle_time_counts_from_the_latest_event_of_any_group(time_machine):
    record_events(["user.1"])
    time_machine.shift(20)
    record_events(["organisation.1"])
    time_machine.shift(30)

    assert get_idle_seconds(GROUPS) == 30 - MAX_DELIVERY_SECONDS


def test_event_of_another_group_is_ignored():
    record_events(["organisation.2"])

    assert get_idle_seconds(GROUPS) == 100 - MAX_DELIVERY_SECONDS


def test_idle_time_never_reaches_past_an_expired_event(time_machine):
    record_events(GROUPS)
    time_machine.shift(RETENTION_SECONDS + 1)

    assert get_idle_seconds(GROUPS) == RETENTION_SECONDS - MAX_DELIVERY_SECONDS


def test_idle_time_restarts_after_the_log_is_lost(time_machine):
    record_events(GROUPS)
    get_event_cache().clear()
    time_machine.shift(30)

    assert [get_idle_seconds(GROUPS), get_idle_seconds(GROUPS)] == [0, 0]
