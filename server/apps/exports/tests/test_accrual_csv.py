from datetime import UTC, datetime

import pytest
import time_machine

from apps.accounts.tests.clients import create_client
from apps.common.tests.downloads import read_csv_rows
from apps.exports.ledger_accounts.services import update_ledger_accounts
from apps.jobs.enums import JobStatus
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    """A job that was quoted at 500.00, finished on 4 March and invoiced at 650.00."""
    with time_machine.travel(datetime(2026, 3, 4, 15, tzinfo=UTC)):
        return JobScenario().advance_to(JobStatus.COMPLETED).submit_invoice("650.00")


def export_accruals(user, date_to):
    response = create_client(user).get("/reports/accruals.csv", {"dateTo": date_to})
    return read_csv_rows(response)


def test_row_has_quoted_total_and_account(scenario):
    update_ledger_accounts(user=scenario.approver, changes={"refrigeration": "6100"})

    assert export_accruals(scenario.approver, "2026-03-31") == [
        {
            "Service date": "2026-03-04",
            "Job number": str(scenario.job.job_number),
            "Location": scenario.location.name,
            "Vendor": scenario.vendor.name,
            "Description": "Walk-in cooler repair",
            "Account": "6100",
            "Quoted total": "500.00",
            "Currency": "USD",
            "Invoice number": f"PL-{scenario.job.job_number}",
            "Approved on": "",
        }
    ]


def test_work_finished_after_the_date_is_excluded(scenario):
    assert export_accruals(scenario.approver, "2026-03-03") == []
