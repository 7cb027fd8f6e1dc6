from dataclasses import replace
from datetime import datetime
from functools import partial
from typing import Any
from uuid import UUID

from apps.accounts.models import User
from apps.common.access import Ownership
from apps.common.roles import Role
from apps.common.sockets import SocketEvent, SocketEventType, publish_events
from apps.jobs.callbacks import get_callback_repairs
from apps.jobs.change_scopes import build_event_scope
from apps.jobs.email_details import list_email_details
from apps.jobs.enums import JobEventKind, JobStatus, NextStep, Urgency
from apps.jobs.models import Assignment, Job, JobEvent
from apps.jobs.notes import can_read_note
from apps.jobs.shared_messages import deliver_earlier_messages, deliver_shared_messages
from apps.jobs.warranties import get_job_warranty_end
from apps.notifications.digests import Digest
from apps.notifications.emails import get_email_roles
from apps.notifications.enums import NotificationTopic
from apps.notifications.models import InboxEntry, Notification
from apps.notifications.registry import NOTIFICATION_TYPES
from apps.notifications.services import send_notification

EMERGENCY_START_KINDS = (JobEventKind.JOB_SUBMITTED, JobEventKind.URGENCY_CHANGED)


def broadcast_event(event: JobEvent, *, previous_job: Job) -> None:
    """Publish `event` to its job's sockets, and send its notification if it has one."""
    job, assignment = event.job, event.assignment
    previous_visit_start = previous_job.visit_start
    _publish_job_change(event, previous_job)
    if assignment and assignment.ended_at:
        _notify_assignment_end(event, assignment, previous_visit_start)
    elif event.previous_technician_id:
        _notify_lost_job("technician_unassigned", event)
    if event.kind == JobEventKind.TECHNICIAN_ASSIGNED and job.technician:
        deliver_earlier_messages(job, job.technician)
    if assignment and event.kind == JobEventKind.ASSIGNMENT_ACCEPTED:
        deliver_shared_messages(job, assignment)
    if event.kind in NOTIFICATION_TYPES:
        send_job_notification(
            _get_notification_kind(event),
            job,
            assignment,
            actor=_get_notification_actor(event),
            created_at=event.created_at,
            amount=event.amount,
            visit_start=_get_notification_time(event, previous_visit_start),
            due_on=event.parts_expected_on,
            excerpt=_get_excerpt(event),
        )
    if event.kind in EMERGENCY_START_KINDS and job.urgency == Urgency.EMERGENCY:
        send_job_notification(
            "emergency_reported",
            job,
            assignment,
            actor=event.actor,
            excerpt=job.description,
        )
    is_payable = job.next_step == NextStep.PAY_INVOICE
    if event.kind == JobEventKind.INVOICE_APPROVED and is_payable:
        send_job_notification(
            "payment_due", job, assignment, actor=event.actor, amount=job.amount
        )
    if event.kind == JobEventKind.INVOICE_SUBMITTED and job.organisation.is_closed:
        send_job_notification(
            "invoice_needs_settlement", job, assignment, amount=event.amount
        )


def send_job_notification(
    kind: str,
    job: Job,
    assignment: Assignment | None,
    *,
    has_link: bool = True,
    ownership: Ownership | None = None,
    digest: Digest | None = None,
    **fields: Any,
) -> list[UUID]:
    """Send a Notification of `kind` with `fields`, and return its recipients' IDs.

    The audience's vendor is that of `assignment`, which may have just ended.
    `ownership` replaces the job's present parties.
    """
    notification = Notification(
        kind=kind,
        organisation_id=job.organisation_id,
        location_id=job.location_id,
        job=job if has_link else None,
        job_number=job.job_number,
        **fields,
    )
    if NOTIFICATION_TYPES[kind].topic == NotificationTopic.INVOICES:
        _set_invoice_details(notification, job)
    dispatch_email = ""
    if assignment and Role.VENDOR in get_email_roles(notification):
        dispatch_email = assignment.vendor.dispatch_email
    return send_notification(
        notification=notification,
        ownership=ownership or job.get_ownership(assignment),
        dispatch_email=dispatch_email,
        list_email_details=partial(list_email_details, job) if has_link else None,
        digest=digest,
    )


def _set_invoice_details(notification: Notification, job: Job) -> None:
    if invoice := job.current_invoice:
        notification.invoice_number = invoice.invoice_number
        if job.status in (JobStatus.INVOICED, JobStatus.INVOICE_APPROVED):
            notification.due_on = invoice.due_on


def _publish_job_change(event: JobEvent, previous_job: Job) -> None:
    """Publish `job_changed`, without its scope to a party that just lost the job."""
    job = event.job
    groups = {
        *job.get_ownership(event.assignment).get_socket_groups(),
        *_get_previous_ownership(event).get_socket_groups(),
    }
    current_groups = job.get_ownership(job.assignment).get_socket_groups()
    unscoped_event = SocketEvent(SocketEventType.JOB_CHANGED, job_id=job.id)
    scoped_event = replace(unscoped_event, scope=build_event_scope(event, previous_job))
    publish_events(
        [
            (group, scoped_event if group in current_groups else unscoped_event)
            for group in groups
        ]
    )


def _get_previous_ownership(event: JobEvent) -> Ownership:
    """Return the job's parties with the technician that `event` removed, if any."""
    ownership = event.job.get_ownership(event.assignment)
    return replace(ownership, technician_id=event.previous_technician_id)


def _notify_lost_job(kind: str, event: JobEvent) -> None:
    """Send `kind` without a link, since `event` may end its recipients' access."""
    send_job_notification(
        kind,
        event.job,
        event.assignment,
        has_link=False,
        ownership=_get_previous_ownership(event),
        actor=event.actor,
    )


def _get_notification_actor(event: JobEvent) -> User | None:
    # The office can send a technician's estimate, whose title names the technician.
    is_estimate = event.kind == JobEventKind.ARRIVAL_ESTIMATE_SENT
    return event.job.technician if is_estimate else event.actor


def _get_notification_time(
    event: JobEvent, previous_visit_start: datetime | None
) -> datetime | None:
    if NOTIFICATION_TYPES[event.kind].cancels_visit:
        return previous_visit_start
    return event.occurred_at or event.visit_start


def _get_notification_kind(event: JobEvent) -> str:
    if event.parts_expected_on:
        return "waiting_for_parts"
    if event.is_repair_quote:
        return "repair_quote_submitted"
    if event.kind == JobEventKind.VISIT_STARTED and event.is_reported_late:
        return "visit_start_reported_late"
    if event.kind == JobEventKind.JOB_SUBMITTED and event.job.plan_id:
        return "plan_job_unassigned"
    if event.kind == JobEventKind.PAYMENT_NOTICE_WITHDRAWN:
        is_by_payer = event.actor is not None and event.actor.role == Role.APPROVER
        return event.kind if is_by_payer else "payment_not_received"
    if event.kind != JobEventKind.QUOTE_AUTO_APPROVED:
        return event.kind
    # An automatic approval names the warnings that no approver saw before it.
    is_under_warranty = get_job_warranty_end(event.job) is not None
    is_callback = get_callback_repairs(event.job).exists()
    if is_under_warranty and is_callback:
        return "auto_approved_both_warnings"
    if is_under_warranty:
        return "auto_approved_warranty"
    return "auto_approved_callback" if is_callback else event.kind


def _get_excerpt(event: JobEvent) -> str:
    notification_type = NOTIFICATION_TYPES[event.kind]
    if notification_type.shows_description:
        return event.job.description
    # All recipients share one excerpt.
    is_note_readable = all(
        can_read_note(role=role, event_kind=event.kind)
        for role in notification_type.audience.roles
    )
    return event.note if is_note_readable else ""


def _notify_assignment_end(
    event: JobEvent, assignment: Assignment, visit_start: datetime | None
) -> None:
    """Replace the notifications of the vendor of `assignment` by an unlinked one."""
    job = event.job
    InboxEntry.objects.filter(
        notification__job=job, user__vendor_id=assignment.vendor_id
    ).delete()
    _notify_lost_job("assignment_ended", event)
    # The restaurant is first notified of a vendor at its acceptance.
    if assignment.accepted_at:
        send_job_notification(
            "vendor_changing",
            job,
            assignment,
            visit_start=visit_start,
            actor=event.actor,
        )
