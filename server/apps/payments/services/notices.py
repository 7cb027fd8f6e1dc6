"""A payer's notice that a check or transfer was sent.

A notice and a card attempt are both created under the job's row lock, and each
rejects the other.
"""

from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.queries import save_changes
from apps.jobs.enums import JobAction
from apps.jobs.models import Invoice
from apps.jobs.services.invoices import get_current_invoice
from apps.jobs.services.validation import require_text
from apps.jobs.workflow.state import JobState, lock_job
from apps.jobs.workflow.transitions import apply_transition
from apps.payments.errors import OtherCardPendingError
from apps.payments.services.attempts import find_pending_attempt


@transaction.atomic
def send_payment_notice(
    *, user: User, job_id: UUID, invoice_id: UUID, reference: str
) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    action = JobAction.SEND_PAYMENT_NOTICE
    with apply_transition(state, action, note=reference) as event:
        invoice = get_current_invoice(state, invoice_id)
        require_text("reference", reference)
        if attempt := find_pending_attempt(state):
            raise OtherCardPendingError(attempt.card_last4)
        notice = {
            "payment_sent_at": event.created_at,
            "payment_sent_by": user,
            "payment_sent_reference": reference,
        }
        save_changes(invoice, notice)
        event.amount = invoice.total
    return state


@transaction.atomic
def withdraw_payment_notice(
    *,
    user: User,
    job_id: UUID,
    note: str = "",
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.WITHDRAW_PAYMENT_NOTICE, note=note) as event:
        invoice = state.current_invoice
        assert invoice, f"job {job_id} has no invoice"
        require_expected_values(
            invoice, expected_values, sent_at=invoice.payment_sent_at
        )
        clear_payment_notice(invoice)
        event.amount = invoice.total
    return state


def clear_payment_notice(invoice: Invoice) -> None:
    save_changes(
        invoice,
        {
            "payment_sent_at": None,
            "payment_sent_by": None,
            "payment_sent_reference": "",
        },
    )
