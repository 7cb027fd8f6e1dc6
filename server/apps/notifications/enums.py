from django.db import models
from django.utils.translation import gettext_lazy as _

from apps.common.roles import Role


class NotificationKind(models.TextChoices):
    """Each label is a title. A job event's kind has the value of its JobEventKind."""

    JOB_SUBMITTED = "job_submitted", _("New request")
    URGENCY_CHANGED = "urgency_changed", _("The urgency changed")
    VENDOR_ASSIGNED = "vendor_assigned", _("New job to accept")
    ASSIGNMENT_ACCEPTED = "assignment_accepted", _("A vendor accepted your job")
    ASSIGNMENT_REJECTED = "assignment_rejected", _("The vendor rejected a job")
    ASSIGNMENT_EXPIRED = "assignment_expired", _("A job wasn't accepted in time")
    JOB_CANCELLED = "job_cancelled", _("Job cancelled")
    QUOTE_SUBMITTED = "quote_submitted", _("Quote to approve: {amount}")
    CHANGE_ORDER_SUBMITTED = (
        "change_order_submitted",
        _("New total to approve: {amount}"),
    )
    QUOTE_APPROVED = "quote_approved", _("Quote approved: {amount}")
    QUOTE_AUTO_APPROVED = (
        "quote_auto_approved",
        _("Quote approved automatically: {amount}"),
    )
    QUOTE_DECLINED = "quote_declined", _("Quote declined")
    SLOTS_PROPOSED = "slots_proposed", _("Pick a visit time")
    SLOT_CONFIRMED = "slot_confirmed", _("Visit confirmed: {visit_start}")
    SLOTS_EXPIRED = "slots_expired", _("Your offered times passed: offer new ones")
    RESCHEDULE_REQUESTED = "reschedule_requested", _("A visit needs a new time")
    VISIT_MISSED = "visit_missed", _("A visit was missed")
    VISIT_STARTED = "visit_started", _("The visit has started")
    VISIT_STARTED_EARLY = "visit_started_early", _("The visit has started early")
    WORK_FINISHED = "work_finished", _("Confirm that the work is done")
    RETURN_VISIT_NEEDED = "return_visit_needed", _("The vendor needs to come back")
    COMPLETION_CONFIRMED = "completion_confirmed", _("Work confirmed: send the invoice")
    CLOSED_UNREPAIRED = "closed_unrepaired", _("Job closed without a repair")
    COMPLETION_REJECTED = "completion_rejected", _("Reported as not fixed")
    INVOICE_SUBMITTED = "invoice_submitted", _("Invoice to approve: {amount}")
    INVOICE_APPROVED = "invoice_approved", _("Invoice approved: {amount}")
    INVOICE_DISPUTED = "invoice_disputed", _("Invoice disputed")
    INVOICE_PAID = "invoice_paid", _("Invoice paid: {amount}")
    PAYMENT_RECORDED = "payment_recorded", _("Payment recorded: {amount}")
    PAYMENT_WAIVED = "payment_waived", _("Job closed with no charge")

    ASSIGNMENT_ENDED = "assignment_ended", _("A job is no longer assigned to you")
    VENDOR_CHANGING = "vendor_changing", _("We're finding you another vendor")
    JOB_STALLED = "job_stalled", _("A job is waiting for you")
    MESSAGE_RECEIVED = "message_received", _("Message from {actor}")
    RECOMMENDATION_PUBLISHED = (
        "recommendation_published",
        _("New maintenance recommendation"),
    )
    ORGANISATION_CLOSED = "organisation_closed", _("A restaurant closed its account")


class NotificationTopic(models.TextChoices):
    """A group of kinds that a user enables or disables together."""

    JOBS = "jobs"
    QUOTES = "quotes"
    VISITS = "visits"
    INVOICES = "invoices"
    MESSAGES = "messages"
    REMINDERS = "reminders"
    MAINTENANCE = "maintenance"


class NotificationChannel(models.TextChoices):
    # Also covers the banner inside the app.
    PUSH = "push"
    EMAIL = "email"


class JobTab(models.TextChoices):
    QUOTE = "quote"
    SCHEDULE = "schedule"
    INVOICE = "invoice"
    MESSAGES = "messages"


TAB_BY_TOPIC: dict[str, JobTab] = {
    NotificationTopic.QUOTES: JobTab.QUOTE,
    NotificationTopic.VISITS: JobTab.SCHEDULE,
    NotificationTopic.INVOICES: JobTab.INVOICE,
    NotificationTopic.MESSAGES: JobTab.MESSAGES,
}

# The roles that can receive each topic, and so have settings for it.
ROLES_BY_TOPIC: dict[NotificationTopic, set[Role]] = {
    NotificationTopic.JOBS: set(Role),
    NotificationTopic.QUOTES: {Role.APPROVER, Role.VENDOR},
    NotificationTopic.VISITS: set(Role),
    NotificationTopic.INVOICES: {Role.APPROVER, Role.VENDOR, Role.COORDINATOR},
    NotificationTopic.MESSAGES: set(Role),
    NotificationTopic.REMINDERS: set(Role),
    NotificationTopic.MAINTENANCE: {Role.APPROVER},
}

TOPICS_WITHOUT_EMAIL = {NotificationTopic.MESSAGES, NotificationTopic.MAINTENANCE}
