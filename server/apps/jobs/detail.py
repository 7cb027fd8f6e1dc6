"""Job detail: one job as its reader may see it, in the shape of its serializers."""

from dataclasses import dataclass
from typing import Any

from django.conf import settings
from django.db.models import F

from apps.accounts.models import User, get_display_name
from apps.common.roles import Role
from apps.files.models import Upload
from apps.jobs.enums import (
    PARTY_BY_NEXT_STEP,
    AttachmentPurpose,
    JobEventKind,
    JobParty,
)
from apps.jobs.models import Appointment, Attachment, Invoice, Job, Quote
from apps.jobs.periods import Period
from apps.jobs.pricing.audit import audit_invoice
from apps.jobs.pricing.comparison import compare_with_quote
from apps.jobs.pricing.default_lines import build_default_lines
from apps.jobs.selectors import can_see_site_details
from apps.jobs.services.call_outs import can_send_call_out
from apps.jobs.services.validation import find_by_id
from apps.jobs.workflow.state import JobState
from apps.jobs.workflow.transitions import get_allowed_actions

PLATFORM_NAME = "Pilotlight"


@dataclass(frozen=True)
class Contact:
    name: str
    phone: str


def build_job_detail(state: JobState, *, user: User) -> dict[str, Any]:
    job = state.job
    is_vendor = user.role == Role.VENDOR
    has_site_access = can_see_site_details(user=user, job=job)
    hidden_site_fields = {} if has_site_access else {"phone": "", "access_notes": ""}
    attachments = _get_attachments(state)

    def is_visible(row: Quote | Appointment) -> bool:
        return not is_vendor or row.assignment_id == job.assignment_id

    return vars(job) | {
        "organisation": job.organisation,
        "location": vars(job.location) | hidden_site_fields,
        "category": job.category,
        "equipment": job.equipment,
        "vendor": job.assignment.vendor if job.assignment else None,
        "rate_card": job.assignment,
        "author": _get_author(job, has_site_access),
        "rating": None if is_vendor else job.rating,
        "photos": _select_uploads(attachments, AttachmentPurpose.REQUEST_PHOTO),
        "waits_for": PARTY_BY_NEXT_STEP[job.next_step],
        "waits_for_contact": _get_awaited_contact(job, has_site_access),
        "support_phone": settings.SUPPORT_PHONE,
        "allowed_actions": get_allowed_actions(state),
        "can_send_call_out": can_send_call_out(state),
        "default_lines": build_default_lines(state),
        "quotes": [
            _describe_quote(state, quote) for quote in state.quotes if is_visible(quote)
        ],
        "invoices": [
            _describe_invoice(state, invoice, is_vendor) for invoice in state.invoices
        ],
        "appointments": [
            _describe_appointment(job, appointment, attachments)
            for appointment in state.appointments
            if is_visible(appointment)
        ],
        "events": _get_events(job, is_vendor),
    }


def _describe_quote(state: JobState, quote: Quote) -> dict[str, Any]:
    base_quote = quote.base_quote_id and find_by_id(state.quotes, quote.base_quote_id)
    return vars(quote) | {
        "lines": quote.lines,
        "decided_by": "auto" if quote.is_auto_approved else quote.decided_by_id,
        "comparison": compare_with_quote(quote, base_quote) if base_quote else None,
    }


def _describe_invoice(
    state: JobState, invoice: Invoice, is_vendor: bool
) -> dict[str, Any]:
    quote, lines = state.approved_quote, invoice.lines
    return vars(invoice) | {
        "lines": lines,
        "approval_note": "" if is_vendor else invoice.approval_note,
        "comparison": compare_with_quote(invoice, quote) if quote else None,
        "audit": audit_invoice(lines, state.visits),
    }


def _describe_appointment(
    job: Job, appointment: Appointment, attachments: list[Attachment]
) -> dict[str, Any]:
    period = appointment.booked_period
    own_attachments = [
        attachment
        for attachment in attachments
        if attachment.appointment_id == appointment.id
    ]
    return vars(appointment) | {
        "stage": appointment.stage,
        "early_until": appointment.early_until,
        "is_after_hours": period.has_after_hours_time(job.location.zone),
        "is_preferred": any(
            Period.from_iso_strings(**window).get_overlap(period) == period.duration
            for window in job.preferred_windows
        ),
        "photos": _select_uploads(own_attachments, AttachmentPurpose.VISIT_PHOTO),
        "certificates": _select_uploads(own_attachments, AttachmentPurpose.CERTIFICATE),
    }


def _get_attachments(state: JobState) -> list[Attachment]:
    if not state.job.photo_count and not state.finished_visits:
        return []
    return list(state.job.attachments.select_related("upload").order_by("position"))


def _select_uploads(
    attachments: list[Attachment], purpose: AttachmentPurpose
) -> list[Upload]:
    return [row.upload for row in attachments if row.purpose == purpose]


def _get_events(job: Job, is_vendor: bool) -> list[dict[str, Any]]:
    events = job.events.order_by("-created_at")
    if is_vendor:
        events = events.filter(assignment=job.assignment).exclude(
            kind=JobEventKind.VENDOR_RATED
        )
    rows = events.annotate(
        actor_name=F("actor__name"),
        actor_role=F("actor__role"),
        vendor_name=F("assignment__vendor__name"),
    ).values()
    return [_describe_event(dict(row), is_vendor) for row in rows]


def _describe_event(row: dict[str, Any], is_vendor: bool) -> dict[str, Any]:
    is_note_hidden = is_vendor and row["kind"] == JobEventKind.INVOICE_APPROVED
    return row | {
        "actor_name": (
            get_display_name(row["actor_name"]) if row["actor_id"] else PLATFORM_NAME
        ),
        "note": "" if is_note_hidden else row["note"],
    }


def _get_author(job: Job, has_site_access: bool) -> Contact | None:
    author = job.created_by
    if author is None:
        return None
    has_phone = has_site_access and author.is_active and author.role != Role.COORDINATOR
    return Contact(author.display_name, author.phone if has_phone else "")


def _get_awaited_contact(job: Job, has_site_access: bool) -> Contact | None:
    """Return whom to call about the next step, if anyone there has a phone number."""
    party = PARTY_BY_NEXT_STEP[job.next_step]
    contacts: list[Contact | None] = []
    if party == JobParty.COORDINATOR:
        contacts = [Contact(PLATFORM_NAME, settings.SUPPORT_PHONE)]
    elif party == JobParty.VENDOR and job.assignment:
        contacts = [Contact(job.assignment.vendor.name, job.assignment.vendor.phone)]
    elif party != JobParty.NOBODY and has_site_access:
        contacts = [
            _get_approver(job) if party == JobParty.APPROVER else None,
            Contact(job.location.name, job.location.phone),
            _get_author(job, has_site_access),
        ]
    return next((contact for contact in contacts if contact and contact.phone), None)


def _get_approver(job: Job) -> Contact | None:
    approvers = job.organisation.members.filter(role=Role.APPROVER, is_active=True)
    approver = approvers.exclude(phone="").order_by("created_at").first()
    return Contact(approver.display_name, approver.phone) if approver else None
