import pytest

from apps.accounts.tests.factories import (
    RequesterFactory,
)
from apps.jobs.tests.api_calls import call_action
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


def test_requester_cannot_cancel_a_colleagues_job():
    scenario = JobScenario()
    colleague = RequesterFactory(organisation=scenario.organisation)

    assert call_action(scenario, colleague, "cancel_job").status_code == 403


def test_cancellation_supersedes_the_quote_and_withdraws_the_slots():
    scenario = JobScenario().advance_to("quoted").propose_slots()

    job = call_action(scenario, scenario.approver, "cancel_job").json()

    assert job["quotes"][0]["status"] == "superseded"
    assert job["appointments"][0]["withdrawnAt"] is not None
