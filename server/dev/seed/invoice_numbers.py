from datetime import date

from apps.jobs.models import Invoice
from dev.seed.tables import read_table

FIRST_NUMBER_OF_TODAY = 2300
NUMBERS_PER_DAY = 4

PREFIXES_BY_VENDOR_NAME = {
    entry["name"]: entry.get("invoice_prefix")
    for entry in read_table("vendors.toml", "vendors")
}


def build_invoice_number(*, vendor_name: str, issued_on: date, today: date) -> str:
    """Return "" for a vendor without an `invoice_prefix`, which gets the default.

    The number derives from `issued_on`, since jobs are not replayed in date order.
    """
    prefix = PREFIXES_BY_VENDOR_NAME[vendor_name]
    if prefix is None:
        return ""
    first_number = FIRST_NUMBER_OF_TODAY - (today - issued_on).days * NUMBERS_PER_DAY
    invoices = Invoice.objects.filter(vendor_name=vendor_name, issued_on=issued_on)
    return f"{prefix}{first_number + invoices.count():04}"
