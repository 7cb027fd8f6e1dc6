from datetime import timedelta

import pytest

from apps.accounts.tests.factories import CoordinatorFactory
from apps.common.queries import save_changes
from apps.maintenance.plans.generation import generate_plan_jobs
from apps.maintenance.tests.factories import PlanFactory
from apps.vendor_preferences.tests.factories import block_vendor

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("remaining_days", "status"), [(-1, "submitted"), (0, "assigned")]
)
def test_job_is_queued_once_the_insurance_has_expired(remaining_days, status):
    plan = PlanFactory()
    expires_on = plan.location.get_local_date() + timedelta(days=remaining_days)
    save_changes(plan.vendor, {"insurance_expires_on": expires_on})

    generate_plan_jobs()

    assert plan.jobs.get().status == status


def test_job_of_a_blocked_vendor_goes_to_the_coordinators():
    plan, coordinator = PlanFactory(), CoordinatorFactory()
    block_vendor(plan.location.organisation, plan.vendor)

    generate_plan_jobs()

    assert plan.jobs.get().status == "submitted"
    assert coordinator.inbox_entries.get().notification.kind == "plan_job_unassigned"
