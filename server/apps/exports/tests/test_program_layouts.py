from datetime import UTC, datetime
from decimal import Decimal

import pytest
import time_machine

from apps.accounts.tests.factories import (
    ApproverFactory,
    CoordinatorFactory,
    VendorUserFactory,
)
from apps.common.queries import save_changes
from apps.common.tests.downloads import read_chunks
from apps.exports.tests.approved_invoices import (
    build_line,
    create_approved_invoice,
    export_rows,
    get_column,
    request_export,
)
from apps.jobs.enums import JobStatus, LineKind
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import LocationFactory
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db

MARCH_4 = datetime(2026, 3, 4, 15, tzinfo=UTC)


def get_row_total(row):
    """Return what a program adds for `row`, without any rounding."""
    if "Line Amount" in row:
        return Decimal(row["Line Amount"])
    amount = Decimal(row["*Quantity"]) * Decimal(row["*UnitAmount"])
    return amount + Decimal(row["TaxAmount"])


@time_machine.travel(MARCH_4)
def test_quickbooks_row_is_complete_without_setup():
    scenario = create_approved_invoice(build_line("40.00", "2"), invoice_number="NR-7")

    assert export_rows(scenario.approver, "quickbooks") == [
        {
            "Bill no.": "NR-7",
            "Vendor": scenario.vendor.name,
            "Bill Date": "03/04/2026",
            "Due Date": "04/03/2026",
            "Location": scenario.location.name,
            "Memo": f"Job #{scenario.job.job_number}",
            "Account": "Repairs & Maintenance",
            "Line Description": "Gasket (2 x 40.00)",
            "Line Amount": "80.00",
            "Line Tax Code": "",
            "Currency": "USD",
        }
    ]


@time_machine.travel(MARCH_4)
def test_xero_row_is_complete_without_setup():
    scenario = create_approved_invoice(
        build_line("40.00", "2"),
        invoice_number="NR-7",
        location=LocationFactory(organisation__country="GB"),
    )

    [row] = export_rows(scenario.approver, "xero")

    assert {heading: cell for heading, cell in row.items() if cell} == {
        "*ContactName": scenario.vendor.name,
        "*InvoiceNumber": "NR-7",
        "*InvoiceDate": "04/03/2026",
        "*DueDate": "03/04/2026",
        "Description": "Gasket",
        "*Quantity": "2",
        "*UnitAmount": "40.00",
        "*AccountCode": "473",
        "*TaxType": "No VAT",
        "TaxAmount": "0.00",
        "TrackingName1": "Location",
        "TrackingOption1": scenario.location.name,
        "Currency": "USD",
    }


@pytest.mark.parametrize("layout", ["quickbooks", "xero"])
@pytest.mark.parametrize("is_labour_taxed", [True, False])
def test_rows_add_up_to_total(layout, is_labour_taxed):
    scenario = create_approved_invoice(
        build_line("95.55", "1.5", kind=LineKind.LABOUR),
        build_line("33.33", "2.75", kind=LineKind.PARTS),
        build_line("-10.06", "1.5"),
        location=LocationFactory(
            tax_rate=Decimal("0.08875"), is_labour_taxed=is_labour_taxed
        ),
    )

    rows = export_rows(scenario.approver, layout)

    assert sum(map(get_row_total, rows)) == scenario.job.amount


def test_xero_gets_rounded_amount_of_inexact_product():
    scenario = create_approved_invoice(build_line("95.55", "1.50"))

    [row] = export_rows(scenario.approver, "xero")

    assert (row["*Quantity"], row["*UnitAmount"]) == ("1", "143.33")
    assert row["Description"] == "Gasket (1.5 x 95.55)"


@pytest.mark.parametrize(
    ("layout", "text_heading", "amount_heading"),
    [
        ("quickbooks", "Line Description", "Line Amount"),
        ("xero", "Description", "*UnitAmount"),
    ],
)
def test_minus_sign_is_escaped_only_in_text(layout, text_heading, amount_heading):
    discount = build_line("-50.00", description="-10% loyalty")
    scenario = create_approved_invoice(build_line("500.00"), discount)

    _, row = export_rows(scenario.approver, layout)

    assert (row[text_heading], row[amount_heading]) == ("'-10% loyalty", "-50.00")


@time_machine.travel(MARCH_4)
@pytest.mark.parametrize(
    ("country", "expected_date"),
    [("US", "03/04/2026"), ("MX", "04/03/2026"), ("JP", "2026-03-04")],
)
def test_date_order_follows_country(country, expected_date):
    location = LocationFactory(organisation__country=country)
    scenario = create_approved_invoice(location=location)

    assert export_rows(scenario.approver, "quickbooks")[0]["Bill Date"] == expected_date


@pytest.mark.parametrize("layout", ["standard", "quickbooks", "xero"])
@pytest.mark.parametrize(
    ("utc_hour", "expected_row_counts"), [(3, [1, 0]), (4, [0, 1])]
)
def test_invoice_is_in_month_of_its_local_approval(
    layout, utc_hour, expected_row_counts
):
    with time_machine.travel(MARCH_4):
        scenario = JobScenario().advance_to(JobStatus.INVOICED)
    with time_machine.travel(datetime(2026, 4, 1, utc_hour, tzinfo=UTC)):
        scenario.approve_invoice()

    row_counts = [
        len(export_rows(scenario.approver, layout, dateFrom=start, dateTo=end))
        for start, end in [("2026-03-01", "2026-03-31"), ("2026-04-01", "2026-04-30")]
    ]

    assert row_counts == expected_row_counts


def test_time_zone_change_keeps_dates_of_approval_and_payment():
    with time_machine.travel(datetime(2026, 4, 1, 3, tzinfo=UTC)):
        scenario = create_approved_invoice()
        save_changes(scenario.location, {"timezone": "Europe/London"})
        scenario.pay_invoice()

    [row] = export_rows(
        scenario.approver, "standard", dateFrom="2026-03-01", dateTo="2026-04-30"
    )

    assert (row["Approved on"], row["Paid on"]) == ("2026-03-31", "2026-03-31")


def export_same_number_from(*vendor_names):
    location = LocationFactory()
    for name in vendor_names:
        scenario = create_approved_invoice(
            invoice_number="1001",
            location=location,
            rate_card=RateCardFactory(vendor__name=name),
        )
    return scenario, get_column(
        export_rows(scenario.approver, "xero"), "*InvoiceNumber"
    )


def test_later_invoice_with_same_vendor_name_and_number_gets_default_number():
    last_scenario, numbers = export_same_number_from("Ace Plumbing", "ACE plumbing")

    assert numbers == ["1001", f"PL-{last_scenario.job.job_number}"]


def test_vendors_with_different_names_keep_same_number():
    _, numbers = export_same_number_from("Ace Plumbing", "Bowery Plumbing")

    assert numbers == ["1001", "1001"]


@pytest.mark.parametrize(
    ("layout", "first_heading"),
    [("quickbooks", b"Bill no."), ("xero", b"*ContactName")],
)
def test_file_has_no_byte_order_mark(layout, first_heading):
    [content] = read_chunks(request_export(ApproverFactory(), layout))

    assert content.startswith(first_heading)


@pytest.mark.parametrize("user_factory", [VendorUserFactory, CoordinatorFactory])
def test_user_without_organisation_cannot_use_program_layout(user_factory):
    assert request_export(user_factory(), "xero").status_code == 403


def test_unknown_layout_is_rejected():
    assert request_export(ApproverFactory(), "sage").status_code == 400
