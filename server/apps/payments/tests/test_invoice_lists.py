import pytest

from apps.account_deletion.services import delete_account
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import PASSWORD, ApproverFactory
from apps.jobs.enums import JobStatus
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import EquipmentFactory, LocationFactory
from apps.payments.tests.scenario import PaymentScenario

pytestmark = pytest.mark.django_db


def test_card_payment_lists_receipt(scenario):
    scenario.post_payment()

    [receipt] = scenario.list_receipts()

    expected = {
        "invoiceId": str(scenario.invoice_id),
        "title": "Walk-in cooler repair",
        "vendorName": scenario.vendor.name,
        "amount": "500.00",
        "method": "card",
        "cardLast4": "4242",
        "actorName": scenario.approver.name,
    }
    assert receipt.items() >= expected.items()


def test_recorded_payment_lists_receipt(scenario):
    scenario.post_recorded_payment("Check 2041")

    [receipt] = scenario.list_receipts()

    assert (receipt["method"], receipt["reference"]) == ("recorded", "Check 2041")


def test_declined_payment_lists_no_receipt(scenario):
    scenario.post_payment(card=scenario.declined_card)

    assert scenario.list_receipts() == []


def test_waived_payment_lists_no_receipt(scenario):
    scenario.post_waiver()

    assert scenario.list_receipts() == []


def test_receipt_still_names_removed_card(scenario):
    scenario.post_payment()

    scenario.client.delete(f"/cards/{scenario.card.id}")

    assert scenario.list_receipts()[0]["cardLast4"] == "4242"


def test_receipt_names_deleted_user_as_former_user(scenario):
    scenario.post_recorded_payment()

    delete_account(user=scenario.vendor_user, password=PASSWORD)

    assert scenario.list_receipts()[0]["actorName"] == "Former user"


def test_receipt_detail_equals_its_list_row(scenario):
    scenario.post_payment()

    receipt = scenario.client.get(f"/receipts/{scenario.invoice_id}").json()

    assert [receipt] == scenario.list_receipts()


def test_receipt_of_another_organisation_is_not_found(scenario):
    scenario.post_payment()

    response = create_client(ApproverFactory()).get(f"/receipts/{scenario.invoice_id}")

    assert response.status_code == 404


def test_only_approved_unpaid_invoices_are_payable(scenario):
    JobScenario(location=scenario.location).advance_to(JobStatus.INVOICED)
    JobScenario(location=scenario.location).advance_to(JobStatus.PAID)

    invoices = scenario.client.get("/payable-invoices").json()["results"]

    assert [invoice["invoiceId"] for invoice in invoices] == [str(scenario.invoice_id)]


def test_payable_totals_cover_every_page(scenario):
    JobScenario(location=scenario.location).advance_to(JobStatus.INVOICE_APPROVED)

    page = scenario.client.get("/payable-invoices?pageSize=1").json()

    assert len(page["results"]) == 1
    assert (page["invoiceCount"], page["total"]) == (2, "1000.00")


def test_invoice_for_equipment_is_titled_with_its_label():
    equipment = EquipmentFactory(label="Left fryer")
    scenario = PaymentScenario(location=equipment.location, equipment_id=equipment.id)

    [invoice] = scenario.client.get("/payable-invoices").json()["results"]

    assert invoice["title"] == "Left fryer"


@pytest.mark.parametrize("path", ["/receipts", "/payable-invoices"])
def test_lists_are_for_approvers_only(path):
    scenario = JobScenario()
    users = [scenario.requester, scenario.vendor_user, scenario.coordinator]

    assert {create_client(user).get(path).status_code for user in users} == {403}


@pytest.mark.parametrize("row_count", [1, 3])
@pytest.mark.parametrize(
    ("path", "status", "query_count"),
    [
        ("/receipts", JobStatus.PAID, 3),
        ("/payable-invoices", JobStatus.INVOICE_APPROVED, 3),
    ],
)
def test_query_count_is_independent_of_row_count(
    django_assert_num_queries, path, status, query_count, row_count
):
    location = LocationFactory()
    for _ in range(row_count):
        JobScenario(location=location).advance_to(status)
    client = create_client(ApproverFactory(organisation=location.organisation))

    with django_assert_num_queries(query_count):
        assert len(client.get(path).json()["results"]) == row_count
