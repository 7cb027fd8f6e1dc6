import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest

from apps.accounts.tests.calls import get_error
from apps.common.tests.processes import wait_until
from apps.organisations.models import Organisation
from apps.payments.services.card_payments import ABANDONED_ATTEMPT_AGE
from apps.payments.tests.scenario import add_card
from dev.gateway.fake import FakePaymentGateway, TimeoutPhase
from tests.faults.gateway import pause_after_charge
from tests.stack.clients import read_json
from tests.stack.jobs import advance_to_approved_invoice, create_job, create_vendor_user

pytestmark = pytest.mark.slow


class PayableInvoice:
    def __init__(self, approver, coordinator):
        job = create_job(approver)
        vendor_user = create_vendor_user(coordinator, job["categoryId"])
        job = advance_to_approved_invoice(
            job, approver=approver, coordinator=coordinator, vendor_user=vendor_user
        )
        self.id = job["invoices"][0]["id"]
        self.job_path = f"/jobs/{job['id']}"
        self.approver = approver
        self.card = add_card(Organisation(id=job["orgId"]))

    def post_payment(self):
        """Use a new key each time, like an app that has lost the previous one."""
        key = str(uuid.uuid4())
        body = {"invoiceId": self.id, "cardId": self.card.id, "idempotencyKey": key}
        return self.approver.post(f"{self.job_path}/payment", body)

    def count_charges(self):
        return len(FakePaymentGateway().list_receipts(invoice_id=self.id))

    def get_job_status(self):
        return read_json(self.approver.get(self.job_path))["status"]


@pytest.fixture
def invoice(approver, coordinator):
    return PayableInvoice(approver, coordinator)


def crash_between_charge_and_record(service, invoice):
    with ThreadPoolExecutor() as executor, pause_after_charge():
        executor.submit(invoice.post_payment)
        wait_until(invoice.count_charges)
        service.stop()
    service.start()
    assert invoice.get_job_status() == "invoice_approved"


@pytest.mark.parametrize("phase", TimeoutPhase)
def test_retry_after_a_gateway_timeout_charges_once(invoice, phase):
    FakePaymentGateway().schedule_timeout(invoice_id=invoice.id, phase=phase)
    assert get_error(invoice.post_payment()) == (504, "gateway_timeout")

    invoice.post_payment()

    assert (invoice.get_job_status(), invoice.count_charges()) == ("paid", 1)


@pytest.mark.parametrize("service_name", ["api_server", "postgresql"])
def test_retry_after_a_crash_between_charge_and_record_charges_once(
    stack, invoice, service_name
):
    crash_between_charge_and_record(getattr(stack, service_name), invoice)

    invoice.post_payment()

    assert (invoice.get_job_status(), invoice.count_charges()) == ("paid", 1)


def test_scheduler_records_the_charge_of_a_killed_server(stack, invoice):
    crash_between_charge_and_record(stack.api_server, invoice)

    stack.postgresql.run_query(
        "UPDATE payments_paymentattempt SET created_at = created_at - %s"
        " WHERE invoice_id = %s RETURNING id",
        ABANDONED_ATTEMPT_AGE,
        invoice.id,
    )

    wait_until(lambda: invoice.get_job_status() == "paid")
    assert invoice.count_charges() == 1
