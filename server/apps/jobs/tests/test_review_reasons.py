from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.common.queries import save_changes
from apps.equipment.tests.equipment_jobs import (
    create_equipment_job,
    create_equipment_scenario,
    create_paid_repair,
)
from apps.jobs.enums import JobStatus, LineKind, NextStep
from apps.jobs.pricing.lines import Line
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import EquipmentFactory

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("mock_clock")]


@pytest.fixture
def equipment():
    return EquipmentFactory()


@pytest.fixture
def scenario(equipment):
    return create_equipment_scenario(equipment).advance_to(JobStatus.COMPLETED)


def get_reasons(scenario, user=None):
    """Return the current invoice's reasons, asserting that list and detail agree."""
    client = create_client(user or scenario.approver)
    invoice = client.get(scenario.url).json()["invoices"][0]
    rows = client.get("/invoices").json()["results"]
    [row] = [row for row in rows if row["id"] == invoice["id"]]
    assert row["reviewReasons"] == invoice["reviewReasons"]
    assert row["needsReview"] == invoice["needsReview"] == bool(row["reviewReasons"])
    return invoice["reviewReasons"]


def get_kinds(scenario, user=None):
    return [reason["kind"] for reason in get_reasons(scenario, user)]


@pytest.mark.parametrize("subtotal", ["500.00", "499.99"])
def test_invoice_within_its_quote_needs_no_review(scenario, subtotal):
    assert get_kinds(scenario.submit_invoice(subtotal)) == []


def test_one_cent_over_the_quote_needs_review(scenario):
    assert get_kinds(scenario.submit_invoice("500.01")) == ["over_quote"]


def test_over_quote_reason_has_amount_and_percent(scenario):
    [reason] = get_reasons(scenario.submit_invoice("600.00"))

    assert (reason["amount"], reason["percent"]) == ("100.00", "20.0")


def test_disputed_invoice_needs_review(scenario):
    assert get_kinds(scenario.advance_to(JobStatus.DISPUTED)) == ["disputed"]


def test_matching_revision_of_disputed_invoice_needs_no_review(scenario):
    scenario.submit_invoice("600.00").dispute_invoice().submit_invoice()

    assert get_kinds(scenario) == []


@pytest.mark.parametrize(
    ("line_kind", "qty", "unit_price", "expected_kind"),
    [
        (LineKind.LABOUR, 1, 111, "above_rate_card"),
        (LineKind.LABOUR, 2, 110, "over_time_on_site"),
        (LineKind.TRIP, 2, 75, "extra_trips"),
    ],
)
def test_audit_finding_needs_review(
    scenario, line_kind, qty, unit_price, expected_kind
):
    line = Line(line_kind, "Repair", Decimal(qty), Decimal(unit_price))

    assert get_kinds(scenario.submit_invoice(lines=[line])) == [expected_kind]


def test_late_visit_report_needs_review(scenario):
    save_changes(scenario.state.visits[0], {"is_reported_late": True})

    assert get_kinds(scenario.submit_invoice()) == ["late_visit_report"]


def test_charging_a_declined_total_needs_review():
    scenario = JobScenario().advance_to(NextStep.SUBMIT_QUOTE)
    scenario.submit_quote("520.00").decline_quote().advance_to(JobStatus.COMPLETED)

    assert "declined_total" in get_kinds(scenario.submit_invoice("520.00"))


def test_recent_repair_reason_counts_days_to_the_request(scenario, equipment):
    create_paid_repair(equipment, age=timedelta(days=18))

    [reason] = get_reasons(scenario.submit_invoice())

    assert (reason["kind"], reason["dayCount"]) == ("recent_repair", 18)


def test_repair_before_the_callback_period_is_no_reason(scenario, equipment):
    create_paid_repair(equipment, age=timedelta(days=31))

    assert get_kinds(scenario.submit_invoice()) == []


def test_guaranteed_repair_is_a_reason_after_the_callback_period(scenario, equipment):
    guarantee_end = timezone.now() + timedelta(days=1)
    create_paid_repair(equipment, guaranteed_until=guarantee_end)

    assert get_kinds(scenario.submit_invoice()) == ["recent_repair"]


def test_later_repair_is_no_reason(scenario, equipment):
    create_equipment_scenario(equipment).advance_to(JobStatus.COMPLETED)

    assert get_kinds(scenario.submit_invoice()) == []


def test_warranty_needs_review(scenario, equipment):
    save_changes(equipment, {"warranty_ends_on": timezone.localdate()})

    assert get_kinds(scenario.submit_invoice()) == ["under_warranty"]


def test_other_open_job_needs_review(scenario, equipment):
    create_equipment_job(equipment)

    assert get_kinds(scenario.submit_invoice()) == ["other_open_job"]


def test_other_open_job_is_no_reason_after_approval(scenario, equipment):
    create_equipment_job(equipment)

    assert get_kinds(scenario.advance_to(JobStatus.INVOICE_APPROVED)) == []


def test_vendor_gets_no_reason_from_jobs_that_it_cannot_see(scenario, equipment):
    create_paid_repair(equipment, age=timedelta(days=18))
    create_equipment_job(equipment)

    assert get_kinds(scenario.submit_invoice(), scenario.vendor_user) == []


def test_vendor_sees_its_own_recent_repair(scenario, equipment):
    create_paid_repair(equipment, age=timedelta(days=18), vendor=scenario.vendor)
    scenario.submit_invoice()

    assert get_kinds(scenario, scenario.vendor_user) == ["recent_repair"]
