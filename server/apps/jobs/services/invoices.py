from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils.timezone import localdate
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import ClientIdConflictError, ConflictError, InvalidFieldError
from apps.common.queries import get_row_by_id, save_changes
from apps.common.roles import Role
from apps.common.text import normalize_text
from apps.files.models import Upload, UploadKind
from apps.files.selectors import get_own_uploads
from apps.jobs.enums import InvoiceStatus, JobAction, QuoteStatus
from apps.jobs.invoice_ids import derive_invoice_id
from apps.jobs.invoice_numbers import set_invoice_number
from apps.jobs.models import Invoice, JobEvent
from apps.jobs.pricing.invoice_basis import get_invoice_rates
from apps.jobs.pricing.lines import Line
from apps.jobs.pricing.rates import add_agreed_rates
from apps.jobs.pricing.review import find_review_reasons
from apps.jobs.services.priced_documents import (
    build_document,
    find_replayed_document,
    require_expected_documents,
)
from apps.jobs.services.quotes import supersede_quotes
from apps.jobs.services.validation import require_text
from apps.jobs.workflow.state import JobState, lock_job
from apps.jobs.workflow.transitions import (
    apply_transition,
    check_transition,
    is_action_allowed,
)

# An invoice is flagged when it exceeds the approved quote times this factor.
FLAG_FACTOR = Decimal("1.10")


@transaction.atomic
def submit_invoice(
    *,
    user: User,
    job_id: UUID,
    lines: Sequence[Line],
    invoice_number: str = "",
    document_id: UUID | None = None,
    client_id: UUID | None = None,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    if replayed := find_replayed_document(state, state.invoices, lines, client_id):
        _require_same_details(replayed, invoice_number, document_id)
        return state
    with apply_transition(state, JobAction.SUBMIT_INVOICE) as event:
        require_expected_documents(state, expected_values)
        assert state.approved_quote, "completed work has an approved quote"
        supersede_quotes(state, QuoteStatus.PENDING)
        if state.current_invoice:
            save_changes(state.current_invoice, {"superseded_at": event.created_at})
        priced_lines = add_agreed_rates(lines, get_invoice_rates(state))
        invoice = build_document(Invoice, event, priced_lines, client_id)
        invoice.id = derive_invoice_id(state.job.current_invoice_id or job_id)
        invoice.is_flagged = invoice.total > state.approved_quote.total * FLAG_FACTOR
        invoice.vendor = state.assignment.vendor
        invoice.set_snapshot(state.job, invoice.vendor)
        _set_dates(invoice, state)
        if document_id:
            invoice.document = _get_document(user, state, document_id)
        set_invoice_number(invoice, invoice_number, state.current_invoice)
        invoice.save()
        state.invoices.insert(0, invoice)
        event.amount = invoice.total
    return state


@transaction.atomic
def approve_invoice(
    *,
    user: User | None,
    job_id: UUID,
    invoice_id: UUID,
    note: str = "",
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    _require_expected_review(
        state, JobAction.APPROVE_INVOICE, invoice_id, expected_values
    )
    with apply_transition(state, JobAction.APPROVE_INVOICE, note=note) as event:
        invoice = get_current_invoice(state, invoice_id)
        if user and invoice.is_flagged and not note.strip():
            raise InvalidFieldError(
                "note",
                _("This invoice is well over the quote. Add a note to approve it."),
                code="note_required",
            )
        if user and user.role == Role.COORDINATOR:
            require_text("note", note)
        approval = {
            "status": InvoiceStatus.APPROVED,
            "approved_at": event.created_at,
            "approval_note": note,
        }
        save_changes(invoice, approval)
        event.amount = invoice.total
        _settle_zero_invoice(state.as_system(), invoice, event)
    return state


@transaction.atomic
def dispute_invoice(
    *,
    user: User,
    job_id: UUID,
    invoice_id: UUID,
    note: str,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    _require_expected_review(
        state, JobAction.DISPUTE_INVOICE, invoice_id, expected_values
    )
    with apply_transition(state, JobAction.DISPUTE_INVOICE, note=note) as event:
        invoice = get_current_invoice(state, invoice_id)
        require_text("note", note)
        save_changes(invoice, {"status": InvoiceStatus.DISPUTED, "dispute_note": note})
        event.amount = invoice.total
    return state


def get_current_invoice(state: JobState, invoice_id: UUID) -> Invoice:
    """Return the invoice with `invoice_id`, unless a revision has replaced it."""
    invoice = get_row_by_id(state.invoices, invoice_id)
    if invoice.superseded_at:
        raise ConflictError(
            "invoice_replaced", _("The vendor has sent a new invoice. Review that one.")
        )
    return invoice


def _require_expected_review(
    state: JobState,
    action: JobAction,
    invoice_id: UUID,
    expected_values: ExpectedValues,
) -> None:
    """Compare `needs_review` before `action` changes the status that it depends on."""
    if not expected_values or state.user is None:
        return
    check_transition(state, action)
    invoice = get_current_invoice(state, invoice_id)
    reasons = find_review_reasons(user=state.user, states=[state])[invoice.id]
    require_expected_values(invoice, expected_values, needs_review=bool(reasons))


def _require_same_details(
    invoice: Invoice, invoice_number: str, document_id: UUID | None
) -> None:
    is_same_number = normalize_text(invoice_number) in ("", invoice.normalized_number)
    if not is_same_number or document_id != invoice.document_id:
        raise ClientIdConflictError(invoice.id)


def _set_dates(invoice: Invoice, state: JobState) -> None:
    zone = state.job.location.zone
    invoice.issued_on = localdate(invoice.created_at, zone)
    invoice.due_on = invoice.issued_on + timedelta(
        days=invoice.vendor.payment_terms_days
    )
    invoice.service_date = localdate(_get_service_time(state), zone)


def _get_service_time(state: JobState) -> datetime:
    """Return the last recorded time on site, or else that of the confirmation."""
    assert state.job.completed_at, f"job {state.job.id} is not completed"
    visit_times = [
        visit.finished_at or visit.started_at for visit in state.appointments
    ]
    return max(filter(None, visit_times), default=state.job.completed_at)


def _get_document(user: User, state: JobState, document_id: UUID) -> Upload:
    [upload] = get_own_uploads(
        user=user,
        upload_ids=[document_id],
        kind=None,
        attached_ids=[row.document_id for row in state.invoices if row.document_id],
    )
    if upload.kind != UploadKind.DOCUMENT:
        raise InvalidFieldError("document_id", _("Attach your invoice as a PDF."))
    return upload


def _settle_zero_invoice(state: JobState, invoice: Invoice, event: JobEvent) -> None:
    if is_action_allowed(state, JobAction.SETTLE_ZERO_INVOICE):
        with apply_transition(state, JobAction.SETTLE_ZERO_INVOICE, outer_event=event):
            payment = {"status": InvoiceStatus.PAID, "paid_at": event.created_at}
            save_changes(invoice, payment)
            state.job.is_no_charge = True
