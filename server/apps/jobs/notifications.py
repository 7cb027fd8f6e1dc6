"""Who is told of each job event. The actor never is."""

from dataclasses import dataclass

from apps.common.sockets import SocketEvent, SocketEventType, publish_record_event
from apps.jobs.audiences import Audience, build_user_filter
from apps.jobs.enums import JobEventKind as Event
from apps.jobs.models import Assignment, Job, JobEvent
from apps.notifications.enums import NotificationKind
from apps.notifications.enums import NotificationTopic as Topic
from apps.notifications.models import InboxEntry, Notification
from apps.notifications.services import send_notification


@dataclass(frozen=True)
class Rule:
    topic: Topic
    audience: Audience
    # For what can't wait until the app is opened.
    is_emailed: bool = True
    shows_note: bool = True


# An event without a rule only updates the screens that show its job.
RULES: dict[str, Rule] = {
    Event.JOB_SUBMITTED: Rule(Topic.JOBS, Audience.COORDINATORS),
    Event.URGENCY_CHANGED: Rule(Topic.JOBS, Audience.VENDOR | Audience.COORDINATORS),
    Event.VENDOR_ASSIGNED: Rule(Topic.JOBS, Audience.VENDOR),
    Event.ASSIGNMENT_ACCEPTED: Rule(Topic.JOBS, Audience.RESTAURANT, is_emailed=False),
    Event.ASSIGNMENT_REJECTED: Rule(Topic.JOBS, Audience.COORDINATORS),
    Event.ASSIGNMENT_EXPIRED: Rule(Topic.JOBS, Audience.COORDINATORS),
    Event.JOB_CANCELLED: Rule(Topic.JOBS, Audience.RESTAURANT_AND_VENDOR),
    Event.QUOTE_SUBMITTED: Rule(Topic.QUOTES, Audience.APPROVERS),
    Event.CHANGE_ORDER_SUBMITTED: Rule(Topic.QUOTES, Audience.APPROVERS),
    Event.QUOTE_APPROVED: Rule(Topic.QUOTES, Audience.VENDOR),
    Event.QUOTE_AUTO_APPROVED: Rule(Topic.QUOTES, Audience.APPROVERS),
    Event.QUOTE_DECLINED: Rule(Topic.QUOTES, Audience.VENDOR),
    Event.SLOTS_PROPOSED: Rule(Topic.VISITS, Audience.RESTAURANT),
    Event.SLOT_CONFIRMED: Rule(Topic.VISITS, Audience.RESTAURANT_AND_VENDOR),
    Event.SLOTS_EXPIRED: Rule(Topic.VISITS, Audience.VENDOR),
    Event.RESCHEDULE_REQUESTED: Rule(Topic.VISITS, Audience.RESTAURANT_AND_VENDOR),
    Event.VISIT_MISSED: Rule(
        Topic.VISITS, Audience.RESTAURANT_AND_VENDOR | Audience.COORDINATORS
    ),
    Event.VISIT_STARTED: Rule(Topic.VISITS, Audience.RESTAURANT, is_emailed=False),
    Event.VISIT_STARTED_EARLY: Rule(Topic.VISITS, Audience.RESTAURANT),
    Event.WORK_FINISHED: Rule(Topic.VISITS, Audience.RESTAURANT),
    Event.RETURN_VISIT_NEEDED: Rule(Topic.VISITS, Audience.RESTAURANT),
    Event.COMPLETION_REJECTED: Rule(Topic.VISITS, Audience.VENDOR),
    Event.COMPLETION_CONFIRMED: Rule(Topic.INVOICES, Audience.VENDOR),
    Event.CLOSED_UNREPAIRED: Rule(Topic.JOBS, Audience.RESTAURANT_AND_VENDOR),
    Event.INVOICE_SUBMITTED: Rule(Topic.INVOICES, Audience.APPROVERS),
    # Vendors never see an approval note.
    Event.INVOICE_APPROVED: Rule(Topic.INVOICES, Audience.VENDOR, shows_note=False),
    Event.INVOICE_DISPUTED: Rule(
        Topic.INVOICES, Audience.VENDOR | Audience.COORDINATORS
    ),
    Event.INVOICE_PAID: Rule(Topic.INVOICES, Audience.VENDOR),
    Event.PAYMENT_RECORDED: Rule(
        Topic.INVOICES, Audience.APPROVERS | Audience.VENDOR, is_emailed=False
    ),
    Event.PAYMENT_WAIVED: Rule(Topic.INVOICES, Audience.APPROVERS | Audience.VENDOR),
}


def broadcast_event(event: JobEvent) -> None:
    """Notify the event's audience, and update every screen that shows its job."""
    job, assignment = event.job, event.assignment
    job_changed = SocketEvent(SocketEventType.JOB_CHANGED, job_id=job.id)
    publish_record_event(job.get_ownership(assignment), job_changed)
    if assignment and assignment.ended_at:
        _notify_assignment_end(event, assignment)
    if rule := RULES.get(event.kind):
        notification = build_notification(job, kind=event.kind, topic=rule.topic)
        notification.actor = event.actor
        notification.created_at = event.created_at
        notification.amount = event.amount
        notification.visit_start = event.visit_start
        notification.excerpt = _get_excerpt(event) if rule.shows_note else ""
        notify_audience(
            notification, rule.audience, job, assignment, is_emailed=rule.is_emailed
        )


def build_notification(job: Job, *, kind: str, topic: Topic) -> Notification:
    return Notification(
        kind=kind,
        topic=topic,
        organisation_id=job.organisation_id,
        location_id=job.location_id,
        job=job,
        job_number=job.job_number,
    )


def notify_audience(
    notification: Notification,
    audience: Audience,
    job: Job,
    assignment: Assignment | None,
    *,
    is_emailed: bool = True,
) -> None:
    # A vendor's dispatch address may be the actor's, so none of that vendor is told.
    if notification.actor and notification.actor.vendor_id:
        audience &= ~Audience.VENDOR
    vendor = assignment.vendor if assignment and Audience.VENDOR in audience else None
    send_notification(
        notification=notification,
        users=build_user_filter(audience, job),
        ownership=job.get_ownership(assignment),
        is_emailed=is_emailed,
        dispatch_email=vendor.dispatch_email if vendor else "",
    )


def _get_excerpt(event: JobEvent) -> str:
    introduces_job = event.kind in (Event.JOB_SUBMITTED, Event.VENDOR_ASSIGNED)
    return event.job.description if introduces_job else event.note


def _notify_assignment_end(event: JobEvent, assignment: Assignment) -> None:
    """Replace the former vendor's notifications of the job by one without a link."""
    job = event.job
    InboxEntry.objects.filter(
        notification__job=job, user__vendor_id=assignment.vendor_id
    ).delete()
    for_vendor = build_notification(
        job, kind=NotificationKind.ASSIGNMENT_ENDED, topic=Topic.JOBS
    )
    for_vendor.actor, for_vendor.job = event.actor, None
    notify_audience(for_vendor, Audience.VENDOR, job, assignment)

    # The restaurant hears of a vendor only once it accepts.
    if assignment.accepted_at:
        for_restaurant = build_notification(
            job, kind=NotificationKind.VENDOR_CHANGING, topic=Topic.JOBS
        )
        notify_audience(for_restaurant, Audience.RESTAURANT, job, assignment)
