import pytest

from apps.dispatch.tests.queued_jobs import create_vendor, run_dispatch, set_delay
from apps.jobs.services.replacements import decline_vendor
from apps.jobs.tests.scenario import JobScenario
from apps.vendor_preferences.tests.factories import prefer_vendor

pytestmark = pytest.mark.django_db


def decline_repair_quote(scenario):
    """Return the job that replaces the assigned job of `scenario`."""
    quote = scenario.finish_diagnosis_visit().submit_quote().state.pending_quote
    scenario.run_service(
        decline_vendor, scenario.approver, quote_id=quote.id, reason="Too expensive"
    )
    return scenario.job.replacement_job


@pytest.fixture
def scenario():
    set_delay("within_48h", 0)
    return JobScenario().assign_vendor()


def test_replacement_job_skips_the_declined_vendor_even_if_preferred(scenario):
    prefer_vendor(scenario.organisation, scenario.vendor, scenario.job.category.group)
    other_vendor = create_vendor()

    assert run_dispatch(decline_repair_quote(scenario)).vendor == other_vendor


def test_second_replacement_job_skips_both_declined_vendors(scenario):
    other_vendor = create_vendor()
    scenario.job_id = run_dispatch(decline_repair_quote(scenario)).id
    scenario.vendor_user = other_vendor.users.get()

    job = run_dispatch(decline_repair_quote(scenario))

    assert job.dispatch_hold_reason == "no_eligible_vendor"
