"""Paying by card.

An attempt is committed before the gateway is called, and the call holds no lock or
transaction. Whatever interrupts it, the pending attempt remains, blocks every other
payment of its invoice, and is later resolved with its original gateway key.
"""

from dataclasses import dataclass, replace
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import User
from apps.common.failures import isolate_failure
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.queries import save_changes
from apps.common.sockets import ChangeTopic, publish_record_event
from apps.jobs.change_scopes import build_row_event
from apps.jobs.enums import JobAction
from apps.jobs.models import Job
from apps.jobs.services.invoices import get_current_invoice
from apps.jobs.workflow.state import JobState, load_job, lock_job
from apps.jobs.workflow.transitions import (
    check_transition,
    get_change_time,
)
from apps.payments.errors import CardDeclinedError, OtherCardPendingError
from apps.payments.gateway import GatewayReceipt, get_gateway
from apps.payments.models import AttemptStatus, PaymentAttempt, PaymentMethod
from apps.payments.selectors import get_card
from apps.payments.services.attempts import (
    create_attempt,
    find_pending_attempt,
)
from apps.payments.services.charges import find_charge, store_charge

# The scheduler leaves a younger attempt to the request that created it.
ABANDONED_ATTEMPT_AGE = timedelta(minutes=2)


@dataclass(frozen=True)
class PaymentRequest:
    user: User
    job_id: UUID
    invoice_id: UUID
    card_id: str
    idempotency_key: str


def pay_invoice(
    *, user: User, job_id: UUID, invoice_id: UUID, card_id: str, idempotency_key: str
) -> JobState:
    """Charge `card_id` for `invoice_id`, and return the paid job.

    Raises CardDeclinedError, OtherCardPendingError or GatewayTimeoutError.
    """
    request = PaymentRequest(user, job_id, invoice_id, card_id, idempotency_key)
    # The loop repeats only when another request's attempt resolves as declined.
    while True:
        attempt = _get_or_create_attempt(request)
        is_pending = attempt.status == AttemptStatus.PENDING
        if is_pending and (paid_state := _resolve_attempt(attempt)):
            return replace(paid_state, user=user)
        if attempt.status == AttemptStatus.SUCCEEDED:
            return load_job(user=user, job_id=job_id)
        if (attempt.idempotency_key, attempt.card_id) == (idempotency_key, card_id):
            raise CardDeclinedError(attempt.decline_reason)


def resolve_abandoned_attempts() -> None:
    """Resolve the pending attempts that no client has retried."""
    attempts = PaymentAttempt.objects.filter(
        status=AttemptStatus.PENDING,
        created_at__lte=timezone.now() - ABANDONED_ATTEMPT_AGE,
    )
    for attempt in attempts.order_by("created_at"):
        with isolate_failure("Payment attempt %s is still pending", attempt.id):
            _resolve_attempt(attempt)


def _get_or_create_attempt(request: PaymentRequest) -> PaymentAttempt:
    user, job_id = request.user, request.job_id
    if attempt := _find_attempt(load_job(user=user, job_id=job_id), request):
        return attempt
    card = get_card(user=user, card_id=request.card_id)
    with transaction.atomic():
        state = lock_job(user=user, job_id=job_id)
        if attempt := _find_attempt(state, request):
            return attempt
        _publish_attempt_change(state.job)
        return create_attempt(
            state,
            user=user,
            method=PaymentMethod.CARD,
            idempotency_key=request.idempotency_key,
            card_id=card.id,
            card_brand=card.brand,
            card_last4=card.last4,
        )


def _find_attempt(state: JobState, request: PaymentRequest) -> PaymentAttempt | None:
    """Return the attempt that `request` repeats, else the invoice's pending one.

    Raises an ApiError if `request` repeats nothing and may not pay the invoice.
    """
    require_permission(request.user, Permission.PAY_INVOICES)
    repeated_attempt = (
        PaymentAttempt.objects.filter(
            Q(card_id=request.card_id) | Q(status=AttemptStatus.SUCCEEDED),
            job=state.job,
            invoice_id=request.invoice_id,
            idempotency_key=request.idempotency_key,
        )
        .order_by("created_at")
        .last()
    )
    if repeated_attempt:
        return repeated_attempt
    check_transition(state, JobAction.PAY_INVOICE)
    get_current_invoice(state, request.invoice_id)
    attempt = find_pending_attempt(state)
    if attempt and attempt.card_id != request.card_id:
        raise OtherCardPendingError(attempt.card_last4)
    return attempt


def _publish_attempt_change(job: Job) -> None:
    """Make every device reload the locked `job`, whose pending payment changed."""
    save_changes(job, {"updated_at": get_change_time(job)})
    event = build_row_event(job, ChangeTopic.INVOICES)
    publish_record_event(job.get_ownership(job.assignment), event)


def _resolve_attempt(attempt: PaymentAttempt) -> JobState | None:
    """Store the gateway's outcome, and update `attempt` with it.

    Returns the paid job, or None if the card was declined.
    """
    try:
        receipt = _charge_once(attempt)
    except CardDeclinedError as error:
        _record_decline(attempt, reason=error.message)
        return None
    return _record_charge(attempt, receipt)


def _charge_once(attempt: PaymentAttempt) -> GatewayReceipt:
    # Providers expire idempotency keys, and a restore loses them. Charges remain.
    return find_charge(attempt.job) or get_gateway().charge(
        organisation_id=attempt.organisation_id,
        invoice_id=attempt.invoice_id,
        card_id=attempt.card_id,
        idempotency_key=attempt.gateway_key,
        amount=attempt.amount,
        currency=attempt.currency,
        payee=attempt.invoice.assignment.vendor,
    )


@transaction.atomic
def _record_decline(attempt: PaymentAttempt, *, reason: str) -> None:
    _publish_attempt_change(lock_job(user=None, job_id=attempt.job_id).job)
    PaymentAttempt.objects.filter(id=attempt.id, status=AttemptStatus.PENDING).update(
        status=AttemptStatus.DECLINED, decline_reason=reason, resolved_at=timezone.now()
    )
    attempt.refresh_from_db()


@transaction.atomic
def _record_charge(attempt: PaymentAttempt, receipt: GatewayReceipt) -> JobState:
    # The charge succeeded, so the payer's current role and access are irrelevant.
    state = lock_job(user=None, job_id=attempt.job_id)
    attempt.refresh_from_db(fields=["status"])
    if attempt.status != AttemptStatus.SUCCEEDED:
        store_charge(state, attempt, receipt)
    return state
