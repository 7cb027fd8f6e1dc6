"""The format of "Import data > Bills" in QuickBooks Online."""

from django.utils.translation import gettext as _

from apps.exports.invoice_csv.program_rows import (
    Program,
    ProgramRow,
    describe_with_quantity,
)

HEADINGS = (
    "Bill no.",
    "Vendor",
    "Bill Date",
    "Due Date",
    "Location",
    "Memo",
    "Account",
    "Line Description",
    "Line Amount",
    "Line Tax Code",
    "Currency",
)

# The US edition has no tax codes for purchases.
UNTAXED_CODES_BY_COUNTRY = {"US": "", "GB": "No VAT"}
DEFAULT_UNTAXED_CODE = "Out of Scope"


def _build_cells(row: ProgramRow) -> dict[str, object]:
    tax_code = UNTAXED_CODES_BY_COUNTRY.get(row.country, DEFAULT_UNTAXED_CODE)
    return {
        "Bill no.": row.invoice_number,
        "Vendor": row.vendor_name,
        "Bill Date": row.issue_date_text,
        "Due Date": row.due_date_text,
        "Location": row.location_name,
        "Memo": _("Job #%(number)s") % {"number": row.job_number},
        "Account": row.account,
        "Line Description": describe_with_quantity(row.line),
        "Line Amount": row.line.amount,
        "Line Tax Code": tax_code,
        "Currency": row.currency,
    }


QUICKBOOKS = Program(
    headings=HEADINGS,
    build_cells=_build_cells,
    get_default_account=lambda _country: "Repairs & Maintenance",
    max_invoice_count=100,
    # A file must have fewer than 1,000 rows.
    max_row_count=998,
)
