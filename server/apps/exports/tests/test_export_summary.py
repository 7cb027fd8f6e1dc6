from dataclasses import replace
from decimal import Decimal

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory, CoordinatorFactory
from apps.exports.invoice_csv.layouts import PROGRAMS_BY_LAYOUT
from apps.exports.invoice_csv.quickbooks import QUICKBOOKS
from apps.exports.tests.approved_invoices import (
    build_line,
    create_approved_invoice,
    export_rows,
    get_column,
)
from apps.organisations.tests.factories import LocationFactory
from apps.spending.tests.spent_jobs import create_spent_job

pytestmark = pytest.mark.django_db


def get_summary(user, **query):
    return create_client(user).get("/reports/export-summary", query).json()


def list_parts(user, layout):
    return get_summary(user, layout=layout)["program"]["parts"]


def export_part(user, layout, part):
    job_numbers = {name: part[name] for name in ("jobNumberFrom", "jobNumberTo")}
    return export_rows(user, layout, **job_numbers)


def export_numbers_by_part(user, parts):
    files = [export_part(user, "quickbooks", part) for part in parts]
    return [get_column(rows, "Bill no.") for rows in files]


@pytest.fixture
def scenarios(monkeypatch):
    """Invoices A, B and C of one location, with a QuickBooks limit of two."""
    program = replace(QUICKBOOKS, max_invoice_count=2)
    monkeypatch.setitem(PROGRAMS_BY_LAYOUT, "quickbooks", program)
    location = LocationFactory()
    return [
        create_approved_invoice(invoice_number=number, location=location)
        for number in "ABC"
    ]


def test_summary_totals_the_period():
    location = LocationFactory()
    for spent_on in ("2026-03-01", "2026-03-31", "2026-04-01"):
        create_spent_job(location, "100.25", spent_on)
    owner = ApproverFactory(organisation=location.organisation)

    assert get_summary(owner, dateFrom="2026-03-01", dateTo="2026-03-31") == {
        "totals": [{"currency": "USD", "invoiceCount": 2, "total": "200.50"}],
        "program": None,
    }


def test_currencies_have_separate_totals():
    for currency in ("USD", "CAD"):
        create_spent_job(LocationFactory(organisation__currency=currency), "100.00")

    totals = get_summary(CoordinatorFactory())["totals"]

    assert get_column(totals, "currency") == ["CAD", "USD"]


def test_empty_period_has_no_parts():
    assert get_summary(ApproverFactory(), layout="quickbooks")["program"] == {
        "dateFormat": "MM/DD/YYYY",
        "defaultAccount": "Repairs & Maintenance",
        "parts": [],
    }


def test_invoice_limit_starts_a_new_part(scenarios):
    owner = scenarios[0].approver

    parts = list_parts(owner, "quickbooks")

    assert export_numbers_by_part(owner, parts) == [["A", "B"], ["C"]]


def test_file_without_job_numbers_has_the_whole_period(scenarios):
    rows = export_rows(scenarios[0].approver, "quickbooks")

    assert get_column(rows, "Bill no.") == ["A", "B", "C"]


def test_waiver_moves_no_invoice_between_listed_parts(scenarios):
    first = scenarios[0]
    parts = list_parts(first.approver, "quickbooks")

    create_client(first.coordinator).post(
        f"{first.url}/payment/waiver", {"note": "Goodwill"}
    )

    assert export_numbers_by_part(first.approver, parts) == [["B"], ["C"]]


def test_invoice_that_would_pass_row_limit_moves_whole_to_next_part():
    location = LocationFactory(tax_rate=Decimal("0.1"))
    for _ in range(5):
        create_approved_invoice(*[build_line("1.00")] * 99, location=location)
    owner = ApproverFactory(organisation=location.organisation)

    files = [export_part(owner, "xero", part) for part in list_parts(owner, "xero")]

    assert [len(rows) for rows in files] == [400, 100]
