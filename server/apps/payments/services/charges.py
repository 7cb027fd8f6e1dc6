"""Finding a job's charge at the gateway, and storing it."""

from uuid import UUID

from apps.common.queries import save_changes
from apps.jobs.enums import JobAction
from apps.jobs.invoice_ids import derive_invoice_id
from apps.jobs.models import Job
from apps.jobs.workflow.state import JobState
from apps.jobs.workflow.transitions import apply_transition
from apps.payments.gateway import GatewayReceipt, get_gateway
from apps.payments.models import DatabaseRestore, PaymentAttempt
from apps.payments.services.attempts import mark_paid

# How many revisions of an invoice may have been sent after a restored dump.
MAX_LOST_REVISION_COUNT = 5


def find_charge(job: Job) -> GatewayReceipt | None:
    """Return a successful charge of the invoiced `job`, whatever its key."""
    gateway = get_gateway()
    for invoice_id in _list_chargeable_invoice_ids(job):
        if receipts := gateway.list_receipts(invoice_id=invoice_id):
            return receipts[0]
    return None


def store_charge(
    state: JobState, attempt: PaymentAttempt, receipt: GatewayReceipt
) -> None:
    """Resolve the pending `attempt` of a locked `state` with `receipt`."""
    if receipt.idempotency_key != attempt.gateway_key:
        # The attempt that made this charge is lost, and with it the card and payer.
        unknown_card = {"card_id": "", "card_brand": "", "card_last4": ""}
        save_changes(
            attempt,
            {
                **unknown_card,
                "created_by": None,
                "actor_name": None,
                "amount": receipt.amount,
            },
        )
    with apply_transition(state, JobAction.PAY_INVOICE) as event:
        mark_paid(state, attempt, event, reference=receipt.reference)


def _list_chargeable_invoice_ids(job: Job) -> list[UUID]:
    assert job.current_invoice_id, f"job {job.id} has no invoice"
    if not DatabaseRestore.objects.filter(created_at__gt=job.created_at).exists():
        return [job.current_invoice_id]
    invoice_ids = list(job.invoices.order_by("created_at").values_list("id", flat=True))
    for _ in range(MAX_LOST_REVISION_COUNT):
        invoice_ids.append(derive_invoice_id(invoice_ids[-1]))
    return invoice_ids
