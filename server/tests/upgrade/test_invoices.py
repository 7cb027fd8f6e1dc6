"""The invoices of 1.0.0 get a number, dates and parties."""

from datetime import timedelta

from django.forms import model_to_dict
from django.utils.timezone import localdate

from apps.jobs.models import Invoice
from tests.upgrade.release import JOB_IDS, get_job, get_json, post_job_action


def test_invoice_gets_the_default_number_and_keeps_its_total():
    job = get_job("paidByCard")
    [invoice] = job["invoices"]

    assert invoice["invoiceNumber"] == f"PL-{job['jobNumber']}"
    assert invoice["total"] == "804.96"


def test_every_invoice_is_due_30_days_after_its_local_issue_date():
    for invoice in Invoice.objects.all():
        issued_on = localdate(invoice.created_at, invoice.job.location.zone)

        assert invoice.issued_on == issued_on
        assert invoice.due_on == issued_on + timedelta(days=30)


def test_service_date_is_that_of_the_last_visit():
    invoice = Invoice.objects.get(job=JOB_IDS["paidByCard"])
    visit = invoice.job.appointments.exclude(finished_at=None).latest("finished_at")

    assert invoice.service_date == localdate(visit.finished_at, invoice.zone)


def test_every_invoice_has_the_parties_that_a_new_one_would_store():
    for invoice in Invoice.objects.all():
        migrated_values = model_to_dict(invoice)

        invoice.set_snapshot(invoice.job, invoice.assignment.vendor)

        assert migrated_values == model_to_dict(invoice)


def test_revision_keeps_the_migrated_number():
    line = {"kind": "parts", "description": "Valve", "qty": "1", "unitPrice": "40.00"}

    job = post_job_action("vendor", "disputed", "invoice", {"lines": [line]})

    numbers = {invoice["invoiceNumber"] for invoice in job["invoices"]}
    assert numbers == {f"PL-{job['jobNumber']}"}


def test_search_finds_a_migrated_number():
    [invoice] = get_job("paidByCard")["invoices"]

    page = get_json("approver", f"/jobs?search={invoice['invoiceNumber']}")

    assert [job["id"] for job in page["results"]] == [JOB_IDS["paidByCard"]]
