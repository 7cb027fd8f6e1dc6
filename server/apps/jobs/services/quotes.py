from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.edits import NO_EXPECTED_VALUES, ExpectedValues
from apps.common.errors import ClientIdConflictError, ConflictError
from apps.common.queries import get_row_by_id, save_changes
from apps.jobs.approval_limits import find_advance_approver_id
from apps.jobs.enums import AttachmentPurpose, JobAction, JobEventKind, QuoteStatus
from apps.jobs.models import JobEvent, Quote
from apps.jobs.periods import Period
from apps.jobs.pricing.lines import Line
from apps.jobs.pricing.rates import add_agreed_rates
from apps.jobs.services.appointments import (
    book_slot,
    replace_open_slots,
    withdraw_appointments,
)
from apps.jobs.services.attachments import attach_uploads
from apps.jobs.services.evidence import NO_EVIDENCE, Evidence, get_quote_photos
from apps.jobs.services.priced_documents import (
    build_document,
    find_replayed_document,
    require_expected_documents,
)
from apps.jobs.services.validation import require_text
from apps.jobs.workflow.state import JobState, lock_job
from apps.jobs.workflow.transitions import (
    apply_transition,
    check_transition,
    is_action_allowed,
)


@transaction.atomic
def submit_quote(
    *,
    user: User,
    job_id: UUID,
    lines: Sequence[Line],
    diagnosis: str = "",
    photo_ids: Sequence[UUID] = (),
    guarantee_days: int | None = None,
    client_id: UUID | None = None,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    photos = get_quote_photos(user, state.job, photo_ids)
    if guarantee_days is None and state.approved_quote:
        guarantee_days = state.approved_quote.guarantee_days
    evidence = Evidence(diagnosis, photos, guarantee_days)
    if quote := find_replayed_document(state, state.quotes, lines, client_id):
        if not evidence.matches_quote(quote):
            raise ClientIdConflictError(quote.id)
        return state
    check_transition(state, JobAction.SUBMIT_QUOTE)
    require_expected_documents(state, expected_values)
    add_quote(state, JobAction.SUBMIT_QUOTE, lines, evidence, client_id=client_id)
    return state


@transaction.atomic
def approve_quote(*, user: User, job_id: UUID, quote_id: UUID) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.APPROVE_QUOTE) as event:
        quote = get_pending_quote(state, quote_id)
        _mark_approved(state, quote, approver=user, decided_at=event.created_at)
        event.amount = quote.total
    _book_call_out_window(state, quote)
    return state


@transaction.atomic
def decline_quote(*, user: User, job_id: UUID, quote_id: UUID, reason: str) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.DECLINE_QUOTE, note=reason) as event:
        quote = get_pending_quote(state, quote_id)
        require_text("reason", reason)
        decision = {
            "status": QuoteStatus.DECLINED,
            "decided_by": user,
            "decided_at": event.created_at,
            "decline_reason": reason,
        }
        save_changes(quote, decision)
        call_out_slots = [
            slot
            for slot in state.open_slots
            if slot.id == quote.call_out_appointment_id
        ]
        withdraw_appointments(call_out_slots, event.created_at)
        event.amount = quote.total
    return state


def add_quote(
    state: JobState,
    action: JobAction,
    lines: Sequence[Line],
    evidence: Evidence = NO_EVIDENCE,
    *,
    client_id: UUID | None = None,
    arrival_window: Period | None = None,
) -> None:
    """Save a quote of `lines` through `action`: SUBMIT_QUOTE or SEND_CALL_OUT."""
    with apply_transition(state, action) as event:
        supersede_quotes(state, QuoteStatus.PENDING, QuoteStatus.DECLINED)
        priced_lines = add_agreed_rates(lines, state.assignment)
        quote = build_document(Quote, event, priced_lines, client_id)
        quote.base_quote = state.approved_quote
        quote.diagnosis = evidence.diagnosis
        quote.photo_count = len(evidence.photos)
        quote.guarantee_days = evidence.guarantee_days
        if arrival_window:
            [slot] = replace_open_slots(state, [arrival_window], event.created_at)
            quote.call_out_appointment = slot
            event.visit_start = slot.start
        quote.save()
        attach_uploads(
            state.job, evidence.photos, AttachmentPurpose.QUOTE_PHOTO, quote=quote
        )
        state.quotes.insert(0, quote)
        event.amount = quote.total
        if quote.base_quote:
            event.kind = JobEventKind.CHANGE_ORDER_SUBMITTED
            event.is_repair_quote = state.is_repair_quote(quote)
        _auto_approve_quote(state.as_system(), quote, event)
    if quote.is_auto_approved:
        _book_call_out_window(state.as_system(), quote)


def supersede_quotes(state: JobState, *statuses: QuoteStatus) -> None:
    for quote in state.quotes:
        if quote.status in statuses:
            save_changes(quote, {"status": QuoteStatus.SUPERSEDED})


def get_pending_quote(state: JobState, quote_id: UUID) -> Quote:
    quote = get_row_by_id(state.quotes, quote_id)
    if quote.status != QuoteStatus.PENDING:
        raise ConflictError(
            "quote_replaced", _("The vendor has sent a new quote. Review that one.")
        )
    return quote


def _auto_approve_quote(state: JobState, quote: Quote, event: JobEvent) -> None:
    if is_action_allowed(state, JobAction.AUTO_APPROVE_QUOTE):
        with apply_transition(state, JobAction.AUTO_APPROVE_QUOTE, outer_event=event):
            _mark_approved(state, quote, approver=None, decided_at=event.created_at)
            event.advance_approver_id = find_advance_approver_id(state.job, quote)


def _mark_approved(
    state: JobState, quote: Quote, *, approver: User | None, decided_at: datetime
) -> None:
    supersede_quotes(state, QuoteStatus.APPROVED)
    decision = {
        "status": QuoteStatus.APPROVED,
        "decided_by": approver,
        "decided_at": decided_at,
    }
    save_changes(quote, decision)


def _book_call_out_window(state: JobState, quote: Quote) -> None:
    """Confirm the arrival window of `quote`, unless it has passed or been replaced."""
    for slot in state.confirmable_slots:
        if slot.id == quote.call_out_appointment_id:
            book_slot(state, slot.id)
