from datetime import UTC, datetime

import pytest

from apps.jobs.tests.scenario import JobScenario


@pytest.fixture
def scenario(time_machine):
    """Runs from 2027-01-11 at 09:00 in New York, so invoices are due on 2027-02-10."""
    time_machine.move_to(datetime(2027, 1, 11, 14, tzinfo=UTC))
    return JobScenario()
