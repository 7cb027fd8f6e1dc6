import pytest
import time_machine

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import VendorUserFactory
from apps.common.queries import save_changes
from apps.jobs.services.assignments import accept_assignment
from apps.jobs.services.quotes import submit_quote
from apps.jobs.tests.scenario import build_lines
from apps.maintenance.plans.generation import generate_plan_jobs
from apps.maintenance.tests.factories import PlanFactory
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db


def create_plan_with_approved_quote():
    plan = PlanFactory(location__organisation__approval_limit=1000)
    generate_plan_jobs()
    action = {
        "user": VendorUserFactory(vendor=plan.vendor),
        "job_id": plan.jobs.get().id,
    }
    accept_assignment(**action)
    submit_quote(**action, lines=build_lines("480.00"))
    return plan


def get_next_default_prices(plan):
    with time_machine.travel("2027-04-10T17:00Z"):
        generate_plan_jobs()
        client = create_client(VendorUserFactory(vendor=plan.vendor))
        job = client.get(f"/jobs/{plan.jobs.latest('due_date').id}").json()
    return [line["unitPrice"] for line in job["defaultLines"]]


def test_default_lines_are_the_last_approved_quote_of_the_plan():
    plan = create_plan_with_approved_quote()

    assert get_next_default_prices(plan) == ["480.00"]


def test_new_vendor_does_not_get_the_quote_of_the_former_one():
    plan = create_plan_with_approved_quote()
    save_changes(plan, {"vendor": RateCardFactory(category=plan.category).vendor})

    assert get_next_default_prices(plan) == ["110.00", "75.00"]
