from datetime import timedelta

import pytest

from apps.jobs.enums import JobStatus
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import LocationFactory
from apps.payments.listing.tests.invoiced_jobs import (
    add_job,
    add_payment_notice,
    get_json,
)
from apps.payments.services.manual_payments import waive_payment
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db

AGING_FIELDS = ("notDueTotal", "recentlyOverdueTotal", "longOverdueTotal")


def get_receivables(scenario):
    return get_json(scenario.vendor_user, "/receivables")


def test_completed_and_disputed_jobs_are_to_send_and_not_owed(scenario):
    add_job(scenario, JobStatus.COMPLETED)
    add_job(scenario, JobStatus.DISPUTED)

    receivables = get_receivables(scenario)

    assert (receivables["toSendCount"], receivables["owed"]) == (2, [])


def test_unapproved_invoice_is_a_part_of_the_owed_total(scenario):
    add_job(scenario, JobStatus.INVOICED, "120.00")
    add_job(scenario)

    [owed] = get_receivables(scenario)["owed"]

    assert (owed["total"], owed["unapprovedTotal"]) == ("620.00", "120.00")


def test_invoice_with_a_notice_is_still_owed(scenario):
    add_job(scenario)
    add_payment_notice(scenario)

    assert get_receivables(scenario)["owed"][0]["total"] == "500.00"


@pytest.mark.parametrize(
    ("overdue_day_count", "expected_field"),
    [
        (0, "notDueTotal"),
        (1, "recentlyOverdueTotal"),
        (30, "recentlyOverdueTotal"),
        (31, "longOverdueTotal"),
    ],
)
def test_invoice_is_in_one_aging_total(
    scenario, time_machine, overdue_day_count, expected_field
):
    add_job(scenario)
    time_machine.shift(timedelta(days=30 + overdue_day_count))

    [owed] = get_receivables(scenario)["owed"]

    assert [name for name in AGING_FIELDS if owed[name] != "0.00"] == [expected_field]


def test_each_currency_has_its_own_total(scenario):
    add_job(scenario)
    location = LocationFactory(organisation__currency="CAD")
    rate_card = RateCardFactory(vendor=scenario.vendor, currency="CAD")
    add_job(JobScenario(location=location, rate_card=rate_card), subtotal="80.00")

    owed = get_receivables(scenario)["owed"]

    totals = {row["currency"]: row["total"] for row in owed}
    assert totals == {"USD": "500.00", "CAD": "80.00"}


def test_recently_paid_covers_30_days(scenario, time_machine):
    add_job(scenario, JobStatus.PAID)
    time_machine.shift(timedelta(days=31))
    add_job(scenario, JobStatus.PAID, "75.00")

    [paid] = get_receivables(scenario)["recentlyPaid"]

    assert paid == {"currency": "USD", "invoiceCount": 1, "total": "75.00"}


def test_waived_invoice_is_neither_owed_nor_paid(scenario):
    add_job(scenario)

    scenario.run_service(waive_payment, scenario.coordinator, note="Goodwill")

    assert get_receivables(scenario) == {
        "toSendCount": 0,
        "owed": [],
        "recentlyPaid": [],
    }
