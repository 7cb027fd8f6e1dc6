"""An invoice and its receipt show the parties as they were at issue."""

from datetime import UTC, datetime

import pytest

from apps.account_deletion.services import delete_account
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import PASSWORD, VendorUserFactory
from apps.common.queries import save_changes
from apps.common.tests.downloads import read_pdf_pages
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import EquipmentFactory
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario(time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 20, tzinfo=UTC))
    equipment = EquipmentFactory(location__street="88 Canal Street")
    rate_card = RateCardFactory(
        vendor__billing_address="12 Dock Street\nBrooklyn, NY 11201",
        vendor__tax_id="12-3456789",
        vendor__payment_instructions="Mail a check",
    )
    scenario = JobScenario(
        location=equipment.location, rate_card=rate_card, equipment_id=equipment.id
    )
    create_client(scenario.approver).patch("/organisation", {"taxId": "98-7654321"})
    scenario.advance_to("completed").submit_invoice(invoice_number="NR-2207")
    return scenario.approve_invoice()


def read_pdf(scenario, kind):
    path = f"/reports/{kind}/{scenario.job.current_invoice_id}.pdf"
    return " ".join(read_pdf_pages(create_client(scenario.approver).get(path).content))


def get_receipt(scenario):
    path = f"/receipts/{scenario.job.current_invoice_id}"
    return create_client(scenario.approver).get(path).json()


def edit_parties(scenario):
    fields_by_record = {
        scenario.vendor: "name phone billing_address tax_id payment_instructions",
        scenario.organisation: "name tax_id",
        scenario.location: "name street city postcode",
        scenario.job.equipment: "label",
        scenario.vendor_user: "name",
    }
    for record, field_names in fields_by_record.items():
        save_changes(record, dict.fromkeys(field_names.split(), "Edited"))
    save_changes(scenario.location, {"timezone": "Asia/Tokyo"})
    save_changes(scenario.vendor, {"payment_terms_days": 7})


@pytest.mark.parametrize("kind", ["invoices", "receipts"])
def test_pdf_shows_number_dates_addresses_and_tax_ids(scenario, kind):
    expected_texts = [
        "Invoice NR-2207",
        "January 11, 2027",
        "February 10, 2027 Net 30",
        "12 Dock Street Brooklyn, NY 11201",
        "88 Canal Street",
        "Tax ID: 12-3456789",
        "Tax ID: 98-7654321",
    ]

    pdf_text = read_pdf(scenario.pay_invoice(), kind)

    assert [text for text in expected_texts if text not in pdf_text] == []


def test_address_taller_than_a_page_continues_on_the_next():
    rate_card = RateCardFactory(vendor__billing_address="x\n" * 140 + "Last line")
    scenario = JobScenario(rate_card=rate_card).advance_to("invoiced")

    assert "Last line" in read_pdf(scenario, "invoices")


def test_edits_leave_the_invoice_pdf_unchanged(scenario):
    expected_text = read_pdf(scenario, "invoices")

    edit_parties(scenario)

    assert read_pdf(scenario, "invoices") == expected_text


def test_edits_leave_the_receipt_pdf_unchanged(scenario):
    expected_text = read_pdf(scenario.pay_invoice(), "receipts")

    edit_parties(scenario)

    assert read_pdf(scenario, "receipts") == expected_text


def test_edits_leave_the_receipt_unchanged(scenario):
    expected_receipt = get_receipt(scenario.pay_invoice())

    edit_parties(scenario)

    assert get_receipt(scenario) == expected_receipt


def test_account_deletion_removes_the_name_from_the_receipt(scenario):
    scenario.pay_invoice()
    VendorUserFactory(vendor=scenario.vendor)

    delete_account(user=scenario.vendor_user, password=PASSWORD)

    assert get_receipt(scenario)["actorName"] == "Former user"
    assert "Former user" in read_pdf(scenario, "receipts")
