from decimal import Decimal
from unittest.mock import patch

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory
from apps.jobs.enums import JobStatus
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import OrganisationFactory
from apps.payments.tests.scenario import add_card
from dev.gateway.fake import FakePaymentGateway

pytestmark = pytest.mark.django_db


def post_payment(scenario, invoice_id):
    card = add_card(scenario.organisation)
    body = {"invoiceId": invoice_id, "cardId": card.id, "idempotencyKey": "key-1"}
    return create_client(scenario.approver).post(f"{scenario.url}/payment", body)


def test_payment_marks_job_and_invoice_paid(scenario):
    job = scenario.post_payment().json()

    assert (job["status"], job["invoices"][0]["status"]) == ("paid", "paid")


def test_payment_charges_invoice_total(scenario):
    scenario.post_payment()

    [charge] = scenario.list_charges()
    assert (charge.amount, charge.currency) == (Decimal("500.00"), "USD")


def test_payment_names_vendor_as_payee(scenario):
    charge = FakePaymentGateway().charge
    with patch.object(FakePaymentGateway, "charge", wraps=charge) as charge_spy:
        scenario.post_payment()

    assert charge_spy.call_args.kwargs["payee"] == scenario.vendor


def test_invoice_stores_provider_reference(scenario):
    invoice = scenario.post_payment().json()["invoices"][0]

    assert invoice["paymentRef"] == scenario.list_charges()[0].reference


def test_payment_event_names_payer(scenario):
    event = scenario.post_payment().json()["events"][0]

    assert event["kind"] == "invoice_paid"
    assert event["actorId"] == str(scenario.approver.id)


def test_declined_card_returns_provider_reason(scenario):
    response = scenario.post_payment(card=scenario.declined_card)

    assert response.status_code == 402
    assert response.json() == {"code": "payment_declined", "message": "Card declined"}


def test_declined_card_leaves_invoice_approved(scenario):
    scenario.post_payment(card=scenario.declined_card)

    assert scenario.job.status == JobStatus.INVOICE_APPROVED


@pytest.mark.parametrize("second_key", ["key-1", "key-2"])
def test_another_card_pays_after_decline(scenario, second_key):
    scenario.post_payment(card=scenario.declined_card, key="key-1")

    scenario.post_payment(key=second_key)

    assert scenario.list_attempt_statuses() == ["declined", "succeeded"]


def test_repeated_payment_succeeds_without_second_charge(scenario):
    scenario.post_payment(key="key-1")

    response = scenario.post_payment(key="key-1")

    assert response.json()["status"] == "paid"
    assert len(scenario.list_charges()) == 1


def test_repeated_declined_payment_makes_no_second_attempt(scenario):
    scenario.post_payment(card=scenario.declined_card, key="key-1")

    response = scenario.post_payment(card=scenario.declined_card, key="key-1")

    assert response.status_code == 402
    assert scenario.list_attempt_statuses() == ["declined"]


def test_paid_invoice_rejects_new_key(scenario):
    scenario.post_payment()

    assert scenario.post_payment().status_code == 409


def test_same_key_charges_each_invoice():
    first, second = (
        JobScenario().advance_to(JobStatus.INVOICE_APPROVED) for _ in range(2)
    )
    post_payment(first, first.job.current_invoice_id)

    post_payment(second, invoice_id := second.job.current_invoice_id)

    assert len(FakePaymentGateway().list_receipts(invoice_id=invoice_id)) == 1


def test_unapproved_invoice_cannot_be_paid():
    scenario = JobScenario().advance_to(JobStatus.INVOICED)

    assert post_payment(scenario, scenario.job.current_invoice_id).status_code == 409


def test_replaced_invoice_cannot_be_paid():
    scenario = JobScenario().advance_to(JobStatus.INVOICED)
    replaced_invoice_id = scenario.job.current_invoice_id
    scenario.submit_invoice("520.00").approve_invoice()

    response = post_payment(scenario, replaced_invoice_id)

    assert response.json()["code"] == "invoice_replaced"


@pytest.mark.parametrize("user_name", ["requester", "vendor_user", "coordinator"])
def test_only_approver_pays(scenario, user_name):
    client = create_client(getattr(scenario, user_name))

    assert scenario.post_payment(client=client).status_code == 403


def test_another_organisation_cannot_pay(scenario):
    client = create_client(ApproverFactory())

    assert scenario.post_payment(client=client).status_code == 404


def test_card_of_another_organisation_is_not_found(scenario):
    response = scenario.post_payment(card=add_card(OrganisationFactory()))

    assert response.status_code == 404


def test_payment_without_gateway_is_unavailable(scenario, settings):
    settings.PAYMENT_GATEWAY = ""

    response = scenario.post_payment()

    assert response.status_code == 503
    assert response.json()["code"] == "gateway_not_configured"


def test_payment_without_gateway_leaves_no_attempt(scenario, settings):
    settings.PAYMENT_GATEWAY = ""

    scenario.post_payment()

    assert scenario.list_attempt_statuses() == []
