"""The steps that card payments and recorded payments share."""

from apps.accounts.models import User
from apps.common.queries import get_row_by_id, save_changes
from apps.jobs.enums import InvoiceStatus
from apps.jobs.models import JobEvent
from apps.jobs.workflow.state import JobState
from apps.payments.models import AttemptStatus, PaymentAttempt, PaymentMethod


def create_attempt(
    state: JobState, *, user: User | None, method: PaymentMethod, **card_details: str
) -> PaymentAttempt:
    """Create a pending attempt for the current invoice of a locked `state`."""
    assert state.current_invoice, f"job {state.job.id} has no invoice"
    return PaymentAttempt.objects.create(
        invoice=state.current_invoice,
        job=state.job,
        organisation=state.job.organisation,
        location=state.job.location,
        created_by=user,
        actor_name=user.name if user else None,
        method=method,
        amount=state.current_invoice.total,
        currency=state.assignment.currency,
        **card_details,
    )


def mark_paid(
    state: JobState, attempt: PaymentAttempt, event: JobEvent, *, reference: str
) -> None:
    paid_at = event.created_at
    event.actor = attempt.created_by
    event.amount = attempt.amount
    save_changes(
        attempt,
        {
            "status": AttemptStatus.SUCCEEDED,
            "resolved_at": paid_at,
            "reference": reference,
        },
    )
    save_changes(
        get_row_by_id(state.invoices, attempt.invoice_id),
        {
            "status": InvoiceStatus.PAID,
            "paid_at": paid_at,
            "payment_ref": reference,
            "is_payment_recorded": attempt.method == PaymentMethod.RECORDED,
        },
    )


def find_pending_attempt(state: JobState) -> PaymentAttempt | None:
    if state.current_invoice is None:
        return None
    return state.current_invoice.find_pending_attempt()
