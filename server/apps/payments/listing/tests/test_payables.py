from datetime import UTC, datetime

import pytest

from apps.common.queries import save_changes
from apps.jobs.enums import JobStatus
from apps.jobs.tests.scenario import JobScenario
from apps.payments.listing.payables import MAX_INVOICES_PER_VENDOR
from apps.payments.listing.tests.invoiced_jobs import (
    add_job,
    add_payment_notice,
    get_json,
    list_all_rows,
)
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db


def test_vendor_row_totals_its_approved_invoices(scenario):
    save_changes(scenario.vendor, {"payment_instructions": "Checks to PO Box 12"})
    add_job(scenario, subtotal="100.10")
    add_job(scenario, subtotal="200.20")
    add_job(scenario, JobStatus.INVOICED)

    [vendor] = list_all_rows(scenario.approver, "/payable-vendors")

    expected = {
        "vendorName": scenario.vendor.name,
        "paymentInstructions": "Checks to PO Box 12",
        "invoiceCount": 2,
        "total": "300.30",
        "earliestDueOn": "2027-02-10",
    }
    assert vendor.items() >= expected.items()


def test_vendors_are_paged_by_earliest_due_date(scenario):
    for day_count in (30, 7, 30):
        rate_card = RateCardFactory(vendor__payment_terms_days=day_count)
        add_job(JobScenario(location=scenario.location, rate_card=rate_card))

    vendors = list_all_rows(scenario.approver, "/payable-vendors?pageSize=1")

    due_dates = [vendor["earliestDueOn"] for vendor in vendors]
    assert due_dates == ["2027-01-18", "2027-02-10", "2027-02-10"]


def test_totals_cover_every_page(scenario):
    add_job(scenario)
    add_job(JobScenario(location=scenario.location))

    page = get_json(scenario.approver, "/payable-vendors?pageSize=1")

    assert (page["invoiceCount"], page["total"]) == (2, "1000.00")


def test_vendor_row_has_only_the_invoices_that_are_due_first(scenario):
    ids = [add_job(scenario) for _ in range(MAX_INVOICES_PER_VENDOR)]
    save_changes(scenario.vendor, {"payment_terms_days": 0})
    earliest_id = add_job(scenario)

    [vendor] = list_all_rows(scenario.approver, "/payable-vendors")

    assert [row["invoiceId"] for row in vendor["invoices"]] == [earliest_id, *ids[:-1]]


@pytest.mark.parametrize(("utc_hour", "expected_total"), [(4, "0.00"), (5, "500.00")])
def test_overdue_total_changes_at_the_locations_midnight(
    scenario, time_machine, utc_hour, expected_total
):
    add_job(scenario)
    time_machine.move_to(datetime(2027, 2, 11, utc_hour, tzinfo=UTC))

    page = get_json(scenario.approver, "/payable-vendors")

    assert page["overdueTotal"] == page["results"][0]["overdueTotal"] == expected_total


def test_invoice_with_a_notice_is_counted_only_as_sent(scenario):
    add_job(scenario)
    add_payment_notice(scenario)

    page = get_json(scenario.approver, "/payable-vendors")

    expected = {"results": [], "total": "0.00", "sentCount": 1, "sentTotal": "500.00"}
    assert page.items() >= expected.items()


def test_unfiltered_payable_invoices_include_one_with_a_notice(scenario):
    add_job(scenario)
    add_payment_notice(scenario)

    [row] = list_all_rows(scenario.approver, "/payable-invoices")

    assert row["paymentNotice"]["senderName"] == scenario.approver.name


def test_payable_invoice_totals_follow_the_filters(scenario):
    add_job(scenario)
    add_payment_notice(scenario)
    add_job(scenario, subtotal="120.00")

    page = get_json(scenario.approver, "/payable-invoices?hasPaymentNotice=false")

    assert (page["invoiceCount"], page["total"]) == (1, "120.00")


def test_job_with_a_notice_does_not_wait_for_the_payer(scenario):
    add_payment_notice(scenario.advance_to(JobStatus.INVOICE_APPROVED))

    [group] = get_json(scenario.approver, "/home")["groups"]
    job = get_json(scenario.approver, scenario.url)

    assert (group["isWaitingForMe"], job["isWaitingForMe"]) == (False, False)


@pytest.mark.parametrize(("utc_hour", "expected_total"), [(4, "0.00"), (5, "500.00")])
def test_invoice_is_overdue_from_midnight_at_its_location(
    scenario, time_machine, utc_hour, expected_total
):
    add_job(scenario)
    time_machine.move_to(datetime(2027, 2, 11, utc_hour, tzinfo=UTC))

    payables = get_json(scenario.approver, "/payable-vendors")

    assert payables["overdueTotal"] == expected_total
