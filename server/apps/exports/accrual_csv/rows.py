"""The spreadsheet of finished work that had no approved invoice on a date."""

from collections.abc import Mapping
from typing import Any

from django.db.models import QuerySet
from django.utils.translation import gettext_lazy as _

from apps.exports.csv_responses import CsvRows
from apps.exports.ledger_accounts.selectors import get_group_account
from apps.jobs.models import Job
from apps.spending.accruals import ACCRUAL_ORDER_KEY

HEADINGS = {
    "finished_on": _("Service date"),
    "job_number": _("Job number"),
    "location_name": _("Location"),
    "vendor_name": _("Vendor"),
    "title": _("Description"),
    "account": _("Account"),
    "quoted_total": _("Quoted total"),
    "currency": _("Currency"),
    "invoice_number": _("Invoice number"),
    "spent_on": _("Approved on"),
}


async def stream_accrual_rows(
    accruals: QuerySet[Job, Any], *, accounts: Mapping[str, str]
) -> CsvRows:
    yield HEADINGS.values()
    async for row in accruals.order_by(*ACCRUAL_ORDER_KEY).aiterator():
        cells = {**row, "account": get_group_account(accounts, row["category_group"])}
        yield [cells[column] for column in HEADINGS]
