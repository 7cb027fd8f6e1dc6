from unittest.mock import Mock

import pytest

from apps.common import publishing


@pytest.fixture
def clock(monkeypatch):
    clock = Mock(return_value=100)
    monkeypatch.setattr(publishing, "time", Mock(monotonic=clock))
    return clock


@pytest.mark.parametrize(
    ("failure_seconds", "idle_seconds", "is_called"),
    [(0, 0, True), (2, 4, False), (2, 5, True)],
    ids=["after a refusal", "soon after a timeout", "later after a timeout"],
)
def test_call_is_skipped_only_soon_after_a_timeout(
    clock, failure_seconds, idle_seconds, is_called
):
    def fail_call():
        clock.return_value += failure_seconds
        raise ConnectionError

    circuit_breaker, next_call = publishing.CircuitBreaker(), Mock()
    with pytest.raises(ConnectionError):
        circuit_breaker.run_call(fail_call)
    clock.return_value += idle_seconds

    circuit_breaker.run_call(next_call)

    assert next_call.called == is_called
