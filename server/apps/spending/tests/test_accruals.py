from datetime import UTC, datetime

import pytest

from apps.accounts.tests.clients import create_client
from apps.jobs.enums import JobStatus, NextStep
from apps.jobs.tests.scenario import JobScenario
from apps.payments.listing.tests.invoiced_jobs import add_job, get_json, list_all_rows
from apps.payments.services.manual_payments import waive_payment

pytestmark = pytest.mark.django_db

JANUARY_URL = "/reports/accruals?dateTo=2027-01-31"
# At the location, which is in New York.
LAST_HOUR_OF_JANUARY = datetime(2027, 2, 1, 4, tzinfo=UTC)
FIRST_HOUR_OF_FEBRUARY = datetime(2027, 2, 1, 5, tzinfo=UTC)


@pytest.fixture
def scenario(time_machine):
    time_machine.move_to(LAST_HOUR_OF_JANUARY)
    return JobScenario()


def get_january_total(scenario):
    return get_json(scenario.approver, JANUARY_URL)["total"]


@pytest.mark.parametrize(
    ("target", "expected_total"),
    [
        (NextStep.FINISH_VISIT, "0.00"),
        (NextStep.CONFIRM_COMPLETION, "500.00"),
        (JobStatus.COMPLETED, "500.00"),
        (JobStatus.INVOICED, "500.00"),
        (JobStatus.DISPUTED, "500.00"),
        (JobStatus.INVOICE_APPROVED, "0.00"),
    ],
)
def test_job_accrues_from_finished_work_until_approval(
    scenario, target, expected_total
):
    assert get_january_total(scenario.advance_to(target)) == expected_total


def test_later_approval_and_payment_keep_the_quoted_amount(scenario, time_machine):
    scenario.advance_to(JobStatus.COMPLETED)
    time_machine.move_to(FIRST_HOUR_OF_FEBRUARY)

    scenario.submit_invoice("520.00").advance_to(JobStatus.PAID)

    assert get_january_total(scenario) == "500.00"


def test_work_finished_after_the_date_does_not_accrue(scenario, time_machine):
    scenario.advance_to(NextStep.FINISH_VISIT)
    time_machine.move_to(FIRST_HOUR_OF_FEBRUARY)

    assert get_january_total(scenario.finish_visit()) == "0.00"


def test_pending_change_order_does_not_accrue(scenario):
    scenario.advance_to(NextStep.CONFIRM_COMPLETION).submit_quote("900.00")

    assert get_january_total(scenario) == "500.00"


def test_approved_change_order_replaces_the_quote(scenario):
    scenario.advance_to(NextStep.CONFIRM_COMPLETION).submit_quote("900.00")

    assert get_january_total(scenario.approve_quote()) == "900.00"


def test_job_closed_unrepaired_accrues(scenario):
    scenario.advance_to(NextStep.FINISH_VISIT).close_unrepaired()

    assert get_january_total(scenario) == "500.00"


def test_waived_job_does_not_accrue(scenario):
    scenario.advance_to(JobStatus.COMPLETED)

    scenario.run_service(waive_payment, scenario.coordinator, note="Goodwill")

    assert get_january_total(scenario) == "0.00"


def test_pages_list_each_job_once(scenario):
    for subtotal in ("10.00", "20.00", "30.00"):
        add_job(scenario, JobStatus.COMPLETED, subtotal)

    rows = list_all_rows(scenario.approver, f"{JANUARY_URL}&pageSize=2")

    assert [row["quotedTotal"] for row in rows] == ["10.00", "20.00", "30.00"]


def test_date_is_required(scenario):
    response = create_client(scenario.approver).get("/reports/accruals")

    assert list(response.json()["fields"]) == ["dateTo"]
