from datetime import UTC, datetime

import pytest

from apps.accounts.tests.clients import create_client
from apps.common.queries import save_changes
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


def get_summary(scenario, **query):
    return create_client(scenario.coordinator).get("/dispatch-summary", query).json()


def test_only_assignments_by_rule_count_as_dispatched():
    scenario = JobScenario().assign_vendor()
    save_changes(scenario.job.assignment, {"dispatch_reason": "best_match"})
    scenario.create_job().assign_vendor()
    scenario.create_job()

    assert get_summary(scenario) == {"jobCount": 3, "dispatchedCount": 1}


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [({}, 0), ({"timezone": "America/New_York"}, 1), ({"dayCount": 2}, 1)],
)
def test_period_starts_at_local_midnight(time_machine, query, expected_count):
    time_machine.move_to(datetime(2027, 1, 11, 23, tzinfo=UTC))
    scenario = JobScenario()
    time_machine.move_to(datetime(2027, 1, 12, 1, tzinfo=UTC))

    assert get_summary(scenario, **query)["jobCount"] == expected_count
