"""Closing a job without the gateway."""

from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.errors import ConflictError
from apps.common.queries import save_changes
from apps.jobs.enums import InvoiceStatus, JobAction, QuoteStatus
from apps.jobs.services.quotes import supersede_quotes
from apps.jobs.services.validation import require_text
from apps.jobs.workflow.state import JobState, lock_job
from apps.jobs.workflow.transitions import apply_transition
from apps.payments.models import PaymentMethod
from apps.payments.services.attempts import (
    create_attempt,
    find_pending_attempt,
    mark_paid,
)


@transaction.atomic
def record_payment(*, user: User, job_id: UUID, reference: str) -> JobState:
    """Record a payment of the whole invoice by the check or transfer `reference`."""
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.RECORD_PAYMENT, note=reference) as event:
        require_text("reference", reference)
        _require_no_pending_attempt(state)
        attempt = create_attempt(state, user=user, method=PaymentMethod.RECORDED)
        mark_paid(state, attempt, event, reference=reference)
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
