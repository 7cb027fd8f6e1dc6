import codecs
from datetime import UTC, datetime
from decimal import Decimal

import pytest
import time_machine

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    ApproverFactory,
    CoordinatorFactory,
    RequesterFactory,
    TechnicianFactory,
)
from apps.common.tests.downloads import read_chunks, read_csv_rows
from apps.exports import csv_responses
from apps.organisations.tests.factories import LocationFactory
from apps.payments.tests.scenario import PaymentScenario
from apps.spending.tests.spent_jobs import create_spent_job

pytestmark = pytest.mark.django_db


def export_invoices(user=None, *, headers=None, **query):
    client = create_client(user or CoordinatorFactory())
    return client.get("/reports/invoices.csv", query, headers=headers)


@time_machine.travel(datetime(2026, 4, 1, 2, tzinfo=UTC))
def test_paid_invoice_has_local_dates_and_plain_amounts():
    scenario = PaymentScenario(location=LocationFactory(tax_rate=Decimal("0.08875")))
    scenario.post_recorded_payment("Check 2041")

    assert read_csv_rows(export_invoices(scenario.approver)) == [
        {
            "Approved on": "2026-03-31",
            "Job number": str(scenario.job.job_number),
            "Restaurant": scenario.organisation.name,
            "Location": scenario.location.name,
            "Vendor": scenario.vendor.name,
            "Service": "Walk-in cooler repair",
            "Equipment": "",
            "Type of work": "Unplanned",
            "Subtotal": "500.00",
            "Tax": "44.38",
            "Total": "544.38",
            "Currency": "USD",
            "Status": "Paid",
            "Paid on": "2026-03-31",
            "Payment method": "Check or transfer",
            "Payment reference": "Check 2041",
            "Invoice number": f"PL-{scenario.job.job_number}",
            "Invoice date": "2026-03-31",
            "Service date": "2026-03-31",
            "Due date": "2026-04-30",
            "Vendor tax ID": "",
        }
    ]


def test_released_columns_keep_their_indexes():
    content = b"".join(read_chunks(export_invoices(layout="standard")))

    assert content.decode("utf-8-sig").startswith(
        "Approved on,Job number,Restaurant,Location,Vendor,Service,Equipment,"
        "Type of work,Subtotal,Tax,Total,Currency,Status,Paid on,Payment method,"
        "Payment reference,"
    )


def test_unpaid_invoice_has_no_payment():
    [row] = read_csv_rows(export_invoices(PaymentScenario().approver))

    assert row["Status"] == "Approved"
    assert row["Paid on"] == row["Payment method"] == ""


def test_file_starts_with_byte_order_mark():
    assert read_chunks(export_invoices())[0] == codecs.BOM_UTF8


def test_accents_commas_quotes_and_line_breaks_are_preserved():
    name = 'Peña\'s "Café",\nsecond floor'
    create_spent_job(LocationFactory(name=name), "100.00")

    assert read_csv_rows(export_invoices())[0]["Location"] == name


@pytest.mark.parametrize("name", ["=1+1", "+39 Pizza", "-Cellar", "@Home", "\t=1+1"])
def test_text_that_looks_like_formula_stays_text(name):
    create_spent_job(LocationFactory(name=name), "100.00")

    assert read_csv_rows(export_invoices())[0]["Location"] == f"'{name}"


def test_rows_stream_in_asynchronous_chunks(monkeypatch):
    monkeypatch.setattr(csv_responses, "CHUNK_CHARACTER_COUNT", 1)
    for name in ("Canal Street", "Park Slope"):
        create_spent_job(LocationFactory(name=name), "100.00")

    *_, first_chunk, second_chunk, _ = read_chunks(export_invoices())

    assert b"Canal Street" in first_chunk
    assert second_chunk.count(b"\r\n") == 1


def test_coordinator_exports_every_restaurant():
    for _ in range(2):
        create_spent_job(LocationFactory(), "100.00")

    assert len(read_csv_rows(export_invoices(CoordinatorFactory()))) == 2


def test_approver_exports_no_other_restaurant():
    create_spent_job(LocationFactory(), "100.00")

    assert read_csv_rows(export_invoices(ApproverFactory())) == []


def test_vendor_office_exports_only_its_own_invoices():
    scenario = PaymentScenario()
    PaymentScenario(location=scenario.location)

    rows = read_csv_rows(export_invoices(scenario.vendor_user))

    assert [row["Vendor"] for row in rows] == [scenario.vendor.name]


def test_dates_filter_rows():
    location = LocationFactory()
    for spent_on in ("2026-02-28", "2026-03-01", "2026-04-01"):
        create_spent_job(location, "100.00", spent_on)

    rows = read_csv_rows(export_invoices(dateFrom="2026-03-01", dateTo="2026-03-31"))

    assert [row["Approved on"] for row in rows] == ["2026-03-01"]


@pytest.mark.parametrize("user_factory", [RequesterFactory, TechnicianFactory])
def test_requesters_and_technicians_cannot_export(user_factory):
    assert export_invoices(user_factory()).status_code == 403


def test_client_that_accepts_only_csv_is_served():
    assert export_invoices(headers={"Accept": "text/csv"}).status_code == 200


def test_file_follows_language_of_request():
    create_spent_job(LocationFactory(), "100.00")

    [row] = read_csv_rows(export_invoices(headers={"Accept-Language": "es"}))

    assert row["Tipo de trabajo"] == "Imprevisto"
