from datetime import UTC, datetime

import pytest


@pytest.fixture
def mock_clock(time_machine):
    """`time_machine`, running from Monday 2027-01-11 at 09:00 in New York."""
    time_machine.move_to(datetime(2027, 1, 11, 14, tzinfo=UTC))
    return time_machine
