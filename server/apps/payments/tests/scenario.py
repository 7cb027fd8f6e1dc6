from uuid import uuid4

from apps.accounts.tests.clients import create_client
from apps.jobs.enums import JobStatus
from apps.jobs.tests.scenario import JobScenario
from apps.payments.models import PaymentAttempt
from dev.gateway.fake import FakePaymentGateway


def add_card(organisation, last4="4242"):
    gateway = FakePaymentGateway()
    gateway.save_card(
        organisation_id=organisation.id,
        card_number=f"400000000000{last4}",
        expiry_month=11,
        expiry_year=2099,
    )
    return gateway.list_cards(organisation_id=organisation.id)[-1]


class PaymentScenario(JobScenario):
    """An approved invoice of 500.00, with a card that pays and one that is declined."""

    def __init__(self, **options):
        super().__init__(**options)
        self.advance_to(JobStatus.INVOICE_APPROVED)
        self.invoice_id = self.job.current_invoice_id
        self.client = create_client(self.approver)
        self.card = add_card(self.organisation)
        self.declined_card = add_card(self.organisation, "0002")

    def post_payment(self, *, card=None, key=None, client=None, **overrides):
        body = {
            "invoiceId": self.invoice_id,
            "cardId": (card or self.card).id,
            "idempotencyKey": key or str(uuid4()),
        }
        return (client or self.client).post(f"{self.url}/payment", body | overrides)

    def post_payment_with_timeout(self, phase, **options):
        FakePaymentGateway().schedule_timeout(invoice_id=self.invoice_id, phase=phase)
        return self.post_payment(**options)

    def post_notice(self, **overrides):
        body = {"invoiceId": self.invoice_id, "reference": "Check 4512"}
        return self.client.post(f"{self.url}/payment/notice", body | overrides)

    def post_recorded_payment(self, reference="Check 88", *, user=None):
        client = create_client(user or self.vendor_user)
        return client.post(f"{self.url}/payment/record", {"reference": reference})

    def post_waiver(self, note="Covered by warranty", *, user=None):
        client = create_client(user or self.coordinator)
        return client.post(f"{self.url}/payment/waiver", {"note": note})

    def list_charges(self):
        return FakePaymentGateway().list_receipts(invoice_id=self.invoice_id)

    def list_attempt_statuses(self):
        attempts = PaymentAttempt.objects.filter(invoice_id=self.invoice_id)
        return list(attempts.order_by("created_at").values_list("status", flat=True))

    def list_receipts(self):
        return self.client.get("/receipts").json()["results"]
