from decimal import Decimal

from apps.accounts.tests.clients import create_client
from apps.common.tests.downloads import read_csv_rows
from apps.jobs.enums import JobStatus, LineKind
from apps.jobs.pricing.lines import Line
from apps.jobs.services.invoices import submit_invoice
from apps.jobs.tests.scenario import JobScenario


def build_line(unit_price, qty="1", *, kind=LineKind.OTHER, description="Gasket"):
    return Line(kind, description, Decimal(qty), Decimal(unit_price))


def create_approved_invoice(*lines, invoice_number="", **options):
    """Return a `JobScenario(**options)` whose invoice has `lines`, or one of 500.00."""
    scenario = JobScenario(**options).advance_to(JobStatus.COMPLETED)
    scenario.run_service(
        submit_invoice,
        scenario.vendor_user,
        lines=lines or [build_line("500.00")],
        invoice_number=invoice_number,
    )
    return scenario.approve_invoice(note="Agreed by phone")


def request_export(user, layout, **query):
    return create_client(user).get("/reports/invoices.csv", {"layout": layout, **query})


def export_rows(user, layout, **query):
    return read_csv_rows(request_export(user, layout, **query))


def get_column(rows, heading):
    return [row[heading] for row in rows]
