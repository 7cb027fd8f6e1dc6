"""Closing a job without the gateway, and reversing a recorded payment."""

from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import ConflictError
from apps.common.queries import save_changes
from apps.jobs.enums import InvoiceStatus, JobAction, QuoteStatus
from apps.jobs.services.quotes import supersede_quotes
from apps.jobs.services.validation import require_text
from apps.jobs.workflow.state import JobState, lock_job
from apps.jobs.workflow.transitions import apply_transition
from apps.payments.models import AttemptStatus, PaymentMethod
from apps.payments.services.attempts import (
    create_attempt,
    find_pending_attempt,
    mark_paid,
)
from apps.payments.services.notices import clear_payment_notice


@transaction.atomic
def record_payment(*, user: User, job_id: UUID, reference: str = "") -> JobState:
    """Record a payment of the whole invoice. `reference` defaults to the notice's."""
    state = lock_job(user=user, job_id=job_id)
    if state.current_invoice and not reference:
        reference = state.current_invoice.payment_sent_reference
    with apply_transition(state, JobAction.RECORD_PAYMENT, note=reference) as event:
        require_text("reference", reference)
        _require_no_pending_attempt(state)
        attempt = create_attempt(state, user=user, method=PaymentMethod.RECORDED)
        mark_paid(state, attempt, event, reference=reference)
    return state


@transaction.atomic
def reverse_payment(
    *,
    user: User,
    job_id: UUID,
    reason: str,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.REVERSE_PAYMENT, note=reason) as event:
        invoice = state.current_invoice
        assert invoice, f"job {job_id} has no invoice"
        require_text("reason", reason)
        require_expected_values(invoice, expected_values)
        receipts = invoice.payment_attempts.filter(status=AttemptStatus.SUCCEEDED)
        receipts.update(status=AttemptStatus.REVERSED)
        reversal = {
            "status": InvoiceStatus.APPROVED,
            "paid_at": None,
            "payment_ref": "",
            "is_payment_recorded": False,
        }
        save_changes(invoice, reversal)
        clear_payment_notice(invoice)
        event.amount = invoice.total
    return state


@transaction.atomic
def waive_payment(*, user: User, job_id: UUID, note: str) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.WAIVE_PAYMENT, note=note) as event:
        require_text("note", note)
        _require_no_pending_attempt(state)
        supersede_quotes(state, QuoteStatus.PENDING)
        state.job.is_no_charge = True
        if state.current_invoice:
            save_changes(
                state.current_invoice,
                {"status": InvoiceStatus.PAID, "waived_at": event.created_at},
            )
    return state


def _require_no_pending_attempt(state: JobState) -> None:
    if find_pending_attempt(state):
        raise ConflictError(
            "payment_pending",
            _("The restaurant is paying this by card. Check again in a few minutes."),
        )
