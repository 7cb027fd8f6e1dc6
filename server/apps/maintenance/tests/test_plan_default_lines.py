from decimal import Decimal

import pytest
import time_machine

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import VendorUserFactory
from apps.common.queries import save_changes
from apps.jobs.pricing.lines import Line
from apps.jobs.services.assignments import accept_assignment
from apps.jobs.services.quotes import submit_quote
from apps.jobs.tests.scenario import build_lines
from apps.maintenance.plans.generation import generate_plan_jobs
from apps.maintenance.tests.factories import PlanFactory
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db


def create_plan_with_approved_quote(lines=None):
    plan = PlanFactory(
        location__organisation__approval_limit=1000,
        location__tax_rate=Decimal("0.08875"),
    )
    generate_plan_jobs()
    action = {
        "user": VendorUserFactory(vendor=plan.vendor),
        "job_id": plan.jobs.get().id,
    }
    accept_assignment(**action)
    submit_quote(**action, lines=lines or build_lines("480.00"))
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


def create_plan_with_lowered_rates(labour_price):
    plan = create_plan_with_approved_quote(
        [
            Line("labour", "Labor", Decimal(1), Decimal(labour_price)),
            Line("trip", "Trip fee", Decimal(1), Decimal(75)),
        ]
    )
    plan.vendor.rate_cards.update(hourly_rate=95, trip_fee=60)
    return plan


def test_lines_at_the_agreed_rates_follow_the_new_rate_card():
    plan = create_plan_with_lowered_rates("110.00")

    with time_machine.travel("2027-04-10T17:00Z"):
        generate_plan_jobs()
        client = create_client(VendorUserFactory(vendor=plan.vendor))
        url = f"/jobs/{plan.jobs.latest('due_date').id}"
        job = client.post(f"{url}/assignment/decision", {"decision": "accept"}).json()
        job = client.post(f"{url}/quote", {"lines": job["defaultLines"]}).json()

    assert job["amount"] == "168.76"


@pytest.mark.parametrize(
    ("labour_price", "expected"),
    [("80.00", "80.00"), ("100.00", "95.00"), ("130.00", "130.00")],
    ids=["below_both_rates", "between_the_rates", "approved_above_the_rate"],
)
def test_own_price_is_kept_unless_a_discount_exceeds_the_new_rate(
    labour_price, expected
):
    plan = create_plan_with_lowered_rates(labour_price)

    assert get_next_default_prices(plan) == [expected, "60.00"]


@pytest.mark.parametrize(
    ("new_trip_fee", "expected"), [(60, ["60.00", "-50.00"]), (40, ["40.00"])]
)
def test_discount_line_is_copied_unless_it_exceeds_the_repriced_lines(
    new_trip_fee, expected
):
    plan = create_plan_with_approved_quote(
        [
            Line("trip", "Trip fee", Decimal(1), Decimal(75)),
            Line("other", "Contract discount", Decimal(1), Decimal(-50)),
        ]
    )
    plan.vendor.rate_cards.update(trip_fee=new_trip_fee)

    assert get_next_default_prices(plan) == expected
