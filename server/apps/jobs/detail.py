"""The values of a job's detail that are computed or depend on the reader."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import TYPE_CHECKING, Any
from uuid import UUID

from django.conf import settings

from apps.accounts.models import User
from apps.common.permissions import (
    Permission,
)
from apps.common.queries import get_row_by_id
from apps.common.roles import Role
from apps.files.models import Upload
from apps.jobs.awaited_steps import is_waiting_for
from apps.jobs.contacts import Contact, get_author, get_awaited_contact
from apps.jobs.deciders import list_deciders
from apps.jobs.enums import (
    AttachmentPurpose,
    JobAction,
    JobEventKind,
)
from apps.jobs.models import Appointment, Invoice, Job, Quote
from apps.jobs.notes import can_read_note
from apps.jobs.periods import Period
from apps.jobs.pricing.audit import InvoiceAudit, audit_invoice, find_declined_total
from apps.jobs.pricing.comparison import Comparison, compare_with_quote
from apps.jobs.pricing.default_lines import build_default_lines
from apps.jobs.pricing.invoice_basis import InvoiceBasis, build_invoice_basis
from apps.jobs.pricing.lines import Line
from apps.jobs.pricing.review import ReviewReason, find_review_reasons
from apps.jobs.selectors import can_see_site_details
from apps.jobs.timeline import describe_events, select_event_rows
from apps.jobs.workflow.conditions import is_vendor_unresponsive
from apps.jobs.workflow.state import JobState
from apps.jobs.workflow.transitions import get_allowed_actions, is_action_allowed
from apps.organisations.models import Location

if TYPE_CHECKING:
    from apps.payments.models import PaymentAttempt

# Uploads by appointment or quote ID (None for the request) and AttachmentPurpose.
UploadGroups = dict[tuple[UUID | None, str], list[Upload]]


@dataclass(frozen=True)
class LocationDetail:
    location: Location
    phone: str
    access_notes: str


@dataclass(frozen=True)
class QuoteDetail:
    document: Quote
    comparison: Comparison | None
    decided_by: UUID | str | None
    is_repair_quote: bool
    author_name: str
    photos: list[Upload]


@dataclass(frozen=True)
class PendingPayment:
    card_id: str = ""
    card_brand: str = ""
    card_last4: str = ""


@dataclass(frozen=True)
class InvoiceDetail:
    document: Invoice
    comparison: Comparison | None
    audit: InvoiceAudit
    declined_total: Decimal | None
    approval_note: str
    pending_payment: PendingPayment | None
    review_reasons: list[ReviewReason]

    @property
    def needs_review(self) -> bool:
        return bool(self.review_reasons)


@dataclass(frozen=True)
class AppointmentDetail:
    appointment: Appointment
    is_after_hours: bool
    is_preferred: bool
    photos: list[Upload]
    certificates: list[Upload]


@dataclass(frozen=True)
class JobDetail:
    job: Job
    location: LocationDetail
    author: Contact | None
    rating: int | None
    amount: Decimal | None
    replacement_job_id: UUID | None
    return_note: str
    dispatch_hold_reason: str | None
    claimed_by: User | None
    follow_up_at: datetime | None
    photos: list[Upload]
    is_waiting_for_me: bool
    waits_for_contact: Contact | None
    deciders: list[User]
    support_phone: str
    allowed_actions: list[JobAction]
    can_send_call_out: bool
    is_vendor_unresponsive: bool
    default_lines: list[Line]
    invoice_basis: InvoiceBasis | None
    quotes: list[QuoteDetail]
    invoices: list[InvoiceDetail]
    appointments: list[AppointmentDetail]
    events: list[dict[str, Any]]


def build_job_detail(
    *, user: User, state: JobState, event_limit: int | None = None
) -> JobDetail:
    job = state.job
    is_vendor = user.role == Role.VENDOR
    can_see_invoices = not user.is_technician
    can_dispatch = user.has_permission(Permission.DISPATCH_JOBS)
    has_site_access = can_see_site_details(user=user, job=job)
    uploads = _group_uploads(state)
    review_reasons = find_review_reasons(user=user, states=[state])

    def is_visible(row: Quote | Appointment) -> bool:
        return not is_vendor or row.assignment_id == job.assignment_id

    return JobDetail(
        job=job,
        location=LocationDetail(
            location=job.location,
            phone=job.location.phone if has_site_access else "",
            access_notes=job.location.access_notes if has_site_access else "",
        ),
        author=get_author(job, has_site_access),
        rating=None if is_vendor else job.rating,
        amount=job.amount if can_see_invoices or not state.invoices else None,
        replacement_job_id=None if is_vendor else job.replacement_job_id,
        return_note=job.return_note if user.role == Role.COORDINATOR else "",
        dispatch_hold_reason=job.dispatch_hold_reason if can_dispatch else None,
        claimed_by=job.claimed_by if can_dispatch else None,
        follow_up_at=job.follow_up_at if can_dispatch else None,
        photos=uploads[None, AttachmentPurpose.REQUEST_PHOTO],
        is_waiting_for_me=is_waiting_for(job, user),
        waits_for_contact=get_awaited_contact(job, has_site_access),
        deciders=list_deciders(user=user, state=state),
        support_phone=settings.SUPPORT_PHONE,
        allowed_actions=get_allowed_actions(state),
        can_send_call_out=is_action_allowed(state, JobAction.SEND_CALL_OUT),
        is_vendor_unresponsive=is_vendor_unresponsive(job),
        default_lines=build_default_lines(state),
        invoice_basis=(
            build_invoice_basis(state)
            if can_see_invoices and state.finished_visits
            else None
        ),
        quotes=[
            _build_quote_detail(state, quote, uploads)
            for quote in state.quotes
            if is_visible(quote)
        ],
        invoices=[
            _build_invoice_detail(state, invoice, user, review_reasons[invoice.id])
            for invoice in state.invoices
            if can_see_invoices
        ],
        appointments=[
            _build_appointment_detail(job, appointment, uploads)
            for appointment in state.appointments
            if is_visible(appointment)
        ],
        events=describe_events(select_event_rows(job, user)[:event_limit], user.role),
    )


def _build_quote_detail(
    state: JobState, quote: Quote, uploads: UploadGroups
) -> QuoteDetail:
    base_quote = quote.base_quote_id and get_row_by_id(
        state.quotes, quote.base_quote_id
    )
    return QuoteDetail(
        document=quote,
        comparison=compare_with_quote(quote, base_quote) if base_quote else None,
        decided_by="auto" if quote.is_auto_approved else quote.decided_by_id,
        is_repair_quote=state.is_repair_quote(quote),
        author_name=quote.created_by.name,
        photos=uploads[quote.id, AttachmentPurpose.QUOTE_PHOTO],
    )


def _build_invoice_detail(
    state: JobState, invoice: Invoice, user: User, review_reasons: list[ReviewReason]
) -> InvoiceDetail:
    quote = state.approved_quote
    is_note_visible = can_read_note(
        role=user.role, event_kind=JobEventKind.INVOICE_APPROVED
    )
    return InvoiceDetail(
        document=invoice,
        comparison=compare_with_quote(invoice, quote) if quote else None,
        audit=audit_invoice(invoice.lines, state.visits),
        declined_total=find_declined_total(state, invoice),
        approval_note=invoice.approval_note if is_note_visible else "",
        pending_payment=build_pending_payment(invoice.find_pending_attempt(), user),
        review_reasons=review_reasons,
    )


def build_pending_payment(
    attempt: "PaymentAttempt | None", user: User
) -> PendingPayment | None:
    if attempt is None:
        return None
    if not user.has_permission(Permission.PAY_INVOICES):
        return PendingPayment()
    return PendingPayment(attempt.card_id, attempt.card_brand, attempt.card_last4)


def _build_appointment_detail(
    job: Job, appointment: Appointment, uploads: UploadGroups
) -> AppointmentDetail:
    period = appointment.booked_period
    return AppointmentDetail(
        appointment=appointment,
        is_after_hours=period.has_after_hours_time(job.location.zone),
        is_preferred=any(
            Period.from_iso_strings(**window).get_overlap(period) == period.duration
            for window in job.preferred_windows
        ),
        photos=uploads[appointment.id, AttachmentPurpose.VISIT_PHOTO],
        certificates=uploads[appointment.id, AttachmentPurpose.CERTIFICATE],
    )


def _group_uploads(state: JobState) -> UploadGroups:
    uploads: UploadGroups = defaultdict(list)
    has_quote_photos = any(quote.photo_count for quote in state.quotes)
    if state.job.photo_count or has_quote_photos or state.finished_visits:
        for row in state.job.attachments.select_related("upload").order_by("position"):
            uploads[row.appointment_id or row.quote_id, row.purpose].append(row.upload)
    return uploads
