"""The accountant's CSV file of approved and paid invoices."""

import codecs
import csv
from collections.abc import AsyncIterator, Mapping
from io import StringIO
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import OuterRef, QuerySet, Subquery
from django.utils.timezone import localdate
from django.utils.translation import get_language
from django.utils.translation import gettext_lazy as _

from apps.jobs.models import Job
from apps.payments.models import AttemptStatus, PaymentAttempt, PaymentMethod

CHUNK_CHARACTER_COUNT = 64 * 1024
FORMULA_PREFIXES = ("=", "+", "-", "@")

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
}

METHOD_NAMES = {
    PaymentMethod.CARD: _("Card"),
    PaymentMethod.RECORDED: _("Check or transfer"),
}


async def stream_invoices_csv(jobs: QuerySet[Job]) -> AsyncIterator[bytes]:
    """Stream `jobs` asynchronously, since ASGI Django buffers a sync iterator."""
    # Without the byte order mark, Excel reads the file in the system's code page.
    yield codecs.BOM_UTF8
    buffer = StringIO()
    writer = csv.writer(buffer)
    writer.writerow(HEADINGS.values())
    async for row in _get_rows(jobs).aiterator():
        cells = {**row, **_build_derived_cells(row)}
        writer.writerow(_escape_formula(cells[column]) for column in HEADINGS)
        if buffer.tell() >= CHUNK_CHARACTER_COUNT:
            yield buffer.getvalue().encode()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue().encode()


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
        "location__timezone",
        "vendor__name",
        "category__names",
        "equipment__label",
        "current_invoice__subtotal",
        "current_invoice__tax",
        "current_invoice__total",
        "current_invoice__paid_at",
        "current_invoice__payment_ref",
        method=Subquery(receipts.values("method")),
    )


def _build_derived_cells(row: Mapping[str, Any]) -> dict[str, Any]:
    paid_at = row["current_invoice__paid_at"]
    return {
        "service": row["category__names"][get_language()],
        "planning": _("Planned") if row["due_date"] else _("Unplanned"),
        "status": _("Paid") if paid_at else _("Approved"),
        "paid_on": paid_at and localdate(paid_at, ZoneInfo(row["location__timezone"])),
        "payment_method": METHOD_NAMES.get(row["method"]),
    }


def _escape_formula(cell: object) -> object:
    """Prefix an apostrophe if a spreadsheet would evaluate `cell` as a formula."""
    is_formula = isinstance(cell, str) and cell.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell
