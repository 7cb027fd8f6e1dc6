"""Job detail: one job as its reader may see it, in the shape of its serializers."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import F
from rest_framework.request import Request

from apps.accounts.models import get_display_name
from apps.common.queries import get_row_by_id
from apps.common.requests import get_user
from apps.common.roles import Role
from apps.files.serializers import AttachmentSerializer, PhotoSerializer
from apps.jobs.contacts import PLATFORM_NAME, get_author, get_awaited_contact
from apps.jobs.enums import (
    PARTY_BY_NEXT_STEP,
    AttachmentPurpose,
    JobAction,
    JobEventKind,
)
from apps.jobs.models import Appointment, Invoice, Job, JobEvent, Quote
from apps.jobs.notes import can_read_note
from apps.jobs.periods import Period
from apps.jobs.pricing.audit import audit_invoice
from apps.jobs.pricing.comparison import compare_with_quote
from apps.jobs.pricing.default_lines import build_default_lines
from apps.jobs.selectors import can_see_site_details
from apps.jobs.workflow.state import JobState
from apps.jobs.workflow.transitions import get_allowed_actions, is_action_allowed

# Serialized files by appointment ID, which is None for the request, and purpose.
FileGroups = dict[tuple[UUID | None, str], list[dict[str, Any]]]

_EVENT_ROWS = (
    JobEvent.objects.annotate(
        actor_name=F("actor__name"),
        actor_role=F("actor__role"),
        vendor_name=F("assignment__vendor__name"),
    )
    .order_by("-created_at")
    .values()
)


def build_job_detail(request: Request, state: JobState) -> dict[str, Any]:
    job, user = state.job, get_user(request)
    is_vendor = user.role == Role.VENDOR
    has_site_access = can_see_site_details(user=user, job=job)
    hidden_site_fields = {} if has_site_access else {"phone": "", "access_notes": ""}
    files = _serialise_files(request, state)
    photos = files[None, AttachmentPurpose.REQUEST_PHOTO]

    def is_visible(row: Quote | Appointment) -> bool:
        return not is_vendor or row.assignment_id == job.assignment_id

    return vars(job) | {
        "organisation": job.organisation,
        "location": vars(job.location) | hidden_site_fields,
        "category": job.category,
        "equipment": job.equipment,
        "vendor": job.assignment.vendor if job.assignment else None,
        "rate_card": job.assignment,
        "author": get_author(job, has_site_access),
        "rating": None if is_vendor else job.rating,
        "return_note": job.return_note if user.role == Role.COORDINATOR else "",
        "photos": photos,
        "photo_urls": [photo["url"] for photo in photos],
        "waits_for": PARTY_BY_NEXT_STEP[job.next_step],
        "waits_for_contact": get_awaited_contact(job, has_site_access),
        "support_phone": settings.SUPPORT_PHONE,
        "allowed_actions": get_allowed_actions(state),
        "can_send_call_out": is_action_allowed(state, JobAction.SEND_CALL_OUT),
        "default_lines": build_default_lines(state),
        "quotes": [
            _describe_quote(state, quote) for quote in state.quotes if is_visible(quote)
        ],
        "invoices": [
            _describe_invoice(state, invoice, user.role) for invoice in state.invoices
        ],
        "appointments": [
            _describe_appointment(job, appointment, files)
            for appointment in state.appointments
            if is_visible(appointment)
        ],
        "events": _get_events(job, user.role),
    }


def _describe_quote(state: JobState, quote: Quote) -> dict[str, Any]:
    base_quote = quote.base_quote_id and get_row_by_id(
        state.quotes, quote.base_quote_id
    )
    return vars(quote) | {
        "lines": quote.lines,
        "decided_by": "auto" if quote.is_auto_approved else quote.decided_by_id,
        "comparison": compare_with_quote(quote, base_quote) if base_quote else None,
    }


def _describe_invoice(state: JobState, invoice: Invoice, role: str) -> dict[str, Any]:
    quote, lines = state.approved_quote, invoice.lines
    is_note_visible = can_read_note(role=role, event_kind=JobEventKind.INVOICE_APPROVED)
    return vars(invoice) | {
        "lines": lines,
        "approval_note": invoice.approval_note if is_note_visible else "",
        "comparison": compare_with_quote(invoice, quote) if quote else None,
        "audit": audit_invoice(lines, state.visits),
    }


def _describe_appointment(
    job: Job, appointment: Appointment, files: FileGroups
) -> dict[str, Any]:
    period = appointment.booked_period
    return vars(appointment) | {
        "stage": appointment.stage,
        "early_until": appointment.early_until,
        "is_after_hours": period.has_after_hours_time(job.location.zone),
        "is_preferred": any(
            Period.from_iso_strings(**window).get_overlap(period) == period.duration
            for window in job.preferred_windows
        ),
        "photos": files[appointment.id, AttachmentPurpose.VISIT_PHOTO],
        "certificates": files[appointment.id, AttachmentPurpose.CERTIFICATE],
    }


def _serialise_files(request: Request, state: JobState) -> FileGroups:
    files: FileGroups = defaultdict(list)
    if not state.job.photo_count and not state.finished_visits:
        return files
    photo_serializer = PhotoSerializer(context={"request": request})
    certificate_serializer = AttachmentSerializer(context={"request": request})
    for row in state.job.attachments.select_related("upload").order_by("position"):
        is_certificate = row.purpose == AttachmentPurpose.CERTIFICATE
        serializer = certificate_serializer if is_certificate else photo_serializer
        files[row.appointment_id, row.purpose].append(
            serializer.to_representation(row.upload)
        )
    return files


def _get_events(job: Job, role: str) -> list[dict[str, Any]]:
    events = _EVENT_ROWS.filter(job_id=job.id)
    if role == Role.VENDOR:
        events = events.filter(assignment=job.assignment).exclude(
            kind=JobEventKind.VENDOR_RATED
        )
    return [_describe_event(dict(row), role) for row in events]


def _describe_event(row: dict[str, Any], role: str) -> dict[str, Any]:
    is_note_visible = can_read_note(role=role, event_kind=row["kind"])
    return row | {
        "actor_name": (
            get_display_name(row["actor_name"]) if row["actor_id"] else PLATFORM_NAME
        ),
        "note": row["note"] if is_note_visible else "",
    }
