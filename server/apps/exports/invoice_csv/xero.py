"""The format of Xero's bill template."""

from apps.common.money import ZERO
from apps.exports.invoice_csv.program_rows import (
    Program,
    ProgramRow,
    describe_with_quantity,
)

HEADINGS = (
    "*ContactName",
    "EmailAddress",
    "POAddressLine1",
    "POAddressLine2",
    "POAddressLine3",
    "POAddressLine4",
    "POCity",
    "PORegion",
    "POPostalCode",
    "POCountry",
    "*InvoiceNumber",
    "*InvoiceDate",
    "*DueDate",
    "Total",
    "InventoryItemCode",
    "Description",
    "*Quantity",
    "*UnitAmount",
    "*AccountCode",
    "*TaxType",
    "TaxAmount",
    "TrackingName1",
    "TrackingOption1",
    "TrackingName2",
    "TrackingOption2",
    "Currency",
)

# Each edition's name for its built-in rate of 0%.
UNTAXED_TYPES_BY_COUNTRY = {
    "AU": "BAS Excluded",
    "GB": "No VAT",
    "NZ": "No GST",
    "SG": "No Tax",
    "ZA": "No VAT",
}
DEFAULT_UNTAXED_TYPE = "Tax Exempt"


def _build_cells(row: ProgramRow) -> dict[str, object]:
    line = row.line
    # Xero multiplies and rounds by itself, so it only gets exact products.
    is_exact = line.qty * line.unit_price == line.amount
    return {
        "*ContactName": row.vendor_name,
        "*InvoiceNumber": row.invoice_number,
        "*InvoiceDate": row.issue_date_text,
        "*DueDate": row.due_date_text,
        "Description": line.description if is_exact else describe_with_quantity(line),
        "*Quantity": line.qty if is_exact else 1,
        "*UnitAmount": line.unit_price if is_exact else line.amount,
        "*AccountCode": row.account,
        "*TaxType": UNTAXED_TYPES_BY_COUNTRY.get(row.country, DEFAULT_UNTAXED_TYPE),
        "TaxAmount": ZERO,
        "TrackingName1": "Location",
        "TrackingOption1": row.location_name,
        "Currency": row.currency,
    }


def _get_default_account(country: str) -> str:
    """Return the code of Repairs and Maintenance in the default chart of `country`."""
    return "664" if country == "US" else "473"


XERO = Program(
    headings=HEADINGS,
    build_cells=_build_cells,
    get_default_account=_get_default_account,
    max_invoice_count=499,
    # A file may have 500 rows.
    max_row_count=499,
)
