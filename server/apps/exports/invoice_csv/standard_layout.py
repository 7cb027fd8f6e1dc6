"""The spreadsheet of approved and paid invoices, with one row for each."""

from collections.abc import Mapping
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import OuterRef, QuerySet, Subquery
from django.utils.timezone import localdate
from django.utils.translation import get_language
from django.utils.translation import gettext_lazy as _

from apps.exports.csv_responses import CsvRows
from apps.jobs.models import Job
from apps.payments.models import AttemptStatus, PaymentAttempt, PaymentMethod

# Clients may read columns by index, so a new one goes at the end.
HEADINGS = {
    "spent_on": _("Approved on"),
    "job_number": _("Job number"),
    "organisation__name": _("Restaurant"),
    "location__name": _("Location"),
    "vendor__name": _("Vendor"),
    "service": _("Service"),
    "equipment__label": _("Equipment"),
    "planning": _("Type of work"),
    "current_invoice__subtotal": _("Subtotal"),
    "current_invoice__tax": _("Tax"),
    "current_invoice__total": _("Total"),
    "organisation__currency": _("Currency"),
    "status": _("Status"),
    "paid_on": _("Paid on"),
    "payment_method": _("Payment method"),
    "current_invoice__payment_ref": _("Payment reference"),
    "current_invoice__invoice_number": _("Invoice number"),
    "current_invoice__issued_on": _("Invoice date"),
    "current_invoice__service_date": _("Service date"),
    "current_invoice__due_on": _("Due date"),
    "current_invoice__vendor_tax_id": _("Vendor tax ID"),
}

METHOD_NAMES = {
    PaymentMethod.CARD: _("Card"),
    PaymentMethod.RECORDED: _("Check or transfer"),
}


async def stream_standard_rows(jobs: QuerySet[Job]) -> CsvRows:
    yield HEADINGS.values()
    async for row in _get_rows(jobs).aiterator():
        cells = {**row, **_build_derived_cells(row)}
        yield [cells[column] for column in HEADINGS]


def _get_rows(jobs: QuerySet[Job]) -> QuerySet[Job, Any]:
    receipts = PaymentAttempt.objects.filter(
        invoice_id=OuterRef("current_invoice_id"), status=AttemptStatus.SUCCEEDED
    )
    return jobs.order_by("spent_on", "job_number").values(
        "spent_on",
        "job_number",
        "due_date",
        "organisation__name",
        "organisation__currency",
        "location__name",
        "vendor__name",
        "category__names",
        "equipment__label",
        "current_invoice__subtotal",
        "current_invoice__tax",
        "current_invoice__total",
        "current_invoice__paid_at",
        "current_invoice__payment_ref",
        "current_invoice__invoice_number",
        "current_invoice__issued_on",
        "current_invoice__service_date",
        "current_invoice__due_on",
        "current_invoice__vendor_tax_id",
        "current_invoice__timezone",
        method=Subquery(receipts.values("method")),
    )


def _build_derived_cells(row: Mapping[str, Any]) -> dict[str, Any]:
    paid_at = row["current_invoice__paid_at"]
    zone_name = row["current_invoice__timezone"]
    return {
        "service": row["category__names"][get_language()],
        "planning": _("Planned") if row["due_date"] else _("Unplanned"),
        "status": _("Paid") if paid_at else _("Approved"),
        "paid_on": paid_at and localdate(paid_at, ZoneInfo(zone_name)),
        "payment_method": METHOD_NAMES.get(row["method"]),
    }
