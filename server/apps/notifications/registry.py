from collections.abc import Collection
from dataclasses import dataclass

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from apps.common.roles import RESTAURANT_ROLES, Role
from apps.notifications.audiences import Audience
from apps.notifications.enums import NotificationTopic as Topic

ALL_ROLES = frozenset(Role)
NO_ROLES: frozenset[Role] = frozenset()

REMINDER_DIGEST_SUBJECT = _("{count} invoices are due soon or overdue")


@dataclass(frozen=True)
class NotificationType:
    # May contain {actor}, {amount}, {due_on} and {visit_start}.
    title: StrOrPromise
    topic: Topic
    audience: Audience
    # E-mail is for automatic approvals, changed visits, payments and the recipient's
    # own next step. In an emergency, every role gets it for the EMERGENCY_TOPICS.
    email_roles: Collection[Role] = ALL_ROLES
    # E-mails every role if the job had a booked visit.
    cancels_visit: bool = False
    # Makes the job's description the excerpt, in place of the event's note.
    shows_description: bool = False
    # The subject of one e-mail for several notifications. Contains {count}.
    digest_subject: StrOrPromise = ""


# Keyed by `Notification.kind`, which is stored, so never rename or remove a key.
# A job event sends the entry that has its JobEventKind, if there is one.
NOTIFICATION_TYPES: dict[str, NotificationType] = {
    "job_submitted": NotificationType(
        _("New request"),
        Topic.JOBS,
        Audience.COORDINATORS,
        shows_description=True,
        email_roles=NO_ROLES,
    ),
    "urgency_changed": NotificationType(
        _("The urgency changed"),
        Topic.JOBS,
        Audience.VENDOR | Audience.COORDINATORS,
        email_roles=NO_ROLES,
    ),
    "due_date_changed": NotificationType(
        _("The due date changed"), Topic.JOBS, Audience.RESTAURANT_AND_VENDOR
    ),
    "vendor_assigned": NotificationType(
        _("New job to accept"), Topic.JOBS, Audience.OFFICE, shows_description=True
    ),
    "assignment_accepted": NotificationType(
        _("A vendor accepted your job"),
        Topic.JOBS,
        Audience.RESTAURANT,
        email_roles=NO_ROLES,
    ),
    "assignment_rejected": NotificationType(
        _("The vendor rejected a job"),
        Topic.JOBS,
        Audience.COORDINATORS,
        email_roles=NO_ROLES,
    ),
    "reassignment_requested": NotificationType(
        _("The restaurant asked for another vendor"),
        Topic.JOBS,
        Audience.COORDINATORS,
        email_roles=NO_ROLES,
    ),
    "assignment_expired": NotificationType(
        _("A job wasn't accepted in time"),
        Topic.JOBS,
        Audience.COORDINATORS,
        email_roles=NO_ROLES,
    ),
    "technician_assigned": NotificationType(
        _("{actor} gave you a job"),
        Topic.JOBS,
        Audience.TECHNICIAN,
        shows_description=True,
    ),
    # Reaches the office only if the technician left the team, when it has no actor.
    "technician_removed": NotificationType(
        _("A job needs a technician"), Topic.JOBS, Audience.OFFICE
    ),
    "job_cancelled": NotificationType(
        _("Job canceled"),
        Topic.JOBS,
        Audience.RESTAURANT_AND_VENDOR,
        email_roles=[Role.VENDOR],
        cancels_visit=True,
    ),
    "quote_submitted": NotificationType(
        _("Quote to approve: {amount}"), Topic.QUOTES, Audience.DECIDERS
    ),
    "change_order_submitted": NotificationType(
        _("New total to approve: {amount}"), Topic.QUOTES, Audience.DECIDERS
    ),
    "repair_quote_submitted": NotificationType(
        _("Repair quote to approve: {amount}"), Topic.QUOTES, Audience.DECIDERS
    ),
    "quote_approved": NotificationType(
        _("Quote approved: {amount}"), Topic.QUOTES, Audience.VENDOR
    ),
    "quote_auto_approved": NotificationType(
        _("Quote approved automatically: {amount}"),
        Topic.QUOTES,
        Audience.MANAGERS | Audience.OWNERS,
    ),
    "quote_declined": NotificationType(
        _("Quote declined"), Topic.QUOTES, Audience.VENDOR
    ),
    "slots_proposed": NotificationType(
        _("Pick a visit time"), Topic.VISITS, Audience.RESTAURANT
    ),
    "slot_confirmed": NotificationType(
        _("Visit confirmed: {visit_start}"),
        Topic.VISITS,
        Audience.RESTAURANT_AND_VENDOR,
    ),
    "slots_expired": NotificationType(
        _("Your offered times passed: offer new ones"), Topic.VISITS, Audience.VENDOR
    ),
    "reschedule_requested": NotificationType(
        _("A visit needs a new time"), Topic.VISITS, Audience.RESTAURANT_AND_VENDOR
    ),
    "visit_missed": NotificationType(
        _("A visit was missed"),
        Topic.VISITS,
        Audience.RESTAURANT_AND_VENDOR | Audience.COORDINATORS,
        email_roles=[*RESTAURANT_ROLES, Role.VENDOR],
    ),
    "arrival_estimate_sent": NotificationType(
        _("{actor} is on the way, arriving about {visit_start}"),
        Topic.VISITS,
        Audience.RESTAURANT,
        email_roles=NO_ROLES,
    ),
    "visit_started": NotificationType(
        _("The visit has started"),
        Topic.VISITS,
        Audience.RESTAURANT,
        email_roles=NO_ROLES,
    ),
    "visit_started_early": NotificationType(
        _("The visit has started early"), Topic.VISITS, Audience.RESTAURANT
    ),
    "work_finished": NotificationType(
        _("Confirm that the work is done"), Topic.VISITS, Audience.RESTAURANT
    ),
    "return_visit_needed": NotificationType(
        _("The vendor needs to come back"),
        Topic.VISITS,
        Audience.RESTAURANT,
        email_roles=NO_ROLES,
    ),
    "completion_confirmed": NotificationType(
        _("Work confirmed: send the invoice"), Topic.INVOICES, Audience.OFFICE
    ),
    "closed_unrepaired": NotificationType(
        _("Job closed without a repair"),
        Topic.JOBS,
        Audience.RESTAURANT_AND_VENDOR,
        email_roles=[Role.VENDOR],
        cancels_visit=True,
    ),
    "completion_rejected": NotificationType(
        _("Reported as not fixed"), Topic.VISITS, Audience.VENDOR
    ),
    "invoice_submitted": NotificationType(
        _("Invoice to approve: {amount}"), Topic.INVOICES, Audience.DECIDERS
    ),
    "invoice_approved": NotificationType(
        _("Invoice approved: {amount}"),
        Topic.INVOICES,
        Audience.OFFICE,
        email_roles=NO_ROLES,
    ),
    "invoice_disputed": NotificationType(
        _("Invoice disputed"),
        Topic.INVOICES,
        Audience.OFFICE | Audience.COORDINATORS,
        email_roles=[Role.VENDOR],
    ),
    "invoice_paid": NotificationType(
        _("Invoice paid: {amount}"),
        Topic.INVOICES,
        Audience.OFFICE,
        digest_subject=_("{count} invoices paid"),
    ),
    "payment_notice_sent": NotificationType(
        _("A payment is on its way: {amount}"),
        Topic.INVOICES,
        Audience.OFFICE,
        digest_subject=_("Payment is on its way for {count} invoices"),
    ),
    "payment_notice_withdrawn": NotificationType(
        _("A payment is no longer on its way: {amount}"),
        Topic.INVOICES,
        Audience.OFFICE,
    ),
    "payment_recorded": NotificationType(
        _("Payment recorded: {amount}"),
        Topic.INVOICES,
        Audience.MANAGERS | Audience.PAYERS | Audience.OFFICE,
        digest_subject=_("Payment recorded for {count} invoices"),
    ),
    "payment_reversed": NotificationType(
        _("Payment reversed, invoice unpaid again: {amount}"),
        Topic.INVOICES,
        Audience.MANAGERS | Audience.PAYERS | Audience.OFFICE,
    ),
    "payment_waived": NotificationType(
        _("Job closed with no charge"),
        Topic.INVOICES,
        Audience.MANAGERS | Audience.PAYERS | Audience.OFFICE,
    ),
    # The kinds from here on are not job events.
    "auto_approved_warranty": NotificationType(
        _("Under warranty, but approved automatically: {amount}"),
        Topic.QUOTES,
        Audience.MANAGERS | Audience.OWNERS,
    ),
    "auto_approved_callback": NotificationType(
        _("Possible callback, but approved automatically: {amount}"),
        Topic.QUOTES,
        Audience.MANAGERS | Audience.OWNERS,
    ),
    "auto_approved_both_warnings": NotificationType(
        _("Possible callback under warranty, but approved automatically: {amount}"),
        Topic.QUOTES,
        Audience.MANAGERS | Audience.OWNERS,
    ),
    "visit_start_reported_late": NotificationType(
        _("The visit started {visit_start}"),
        Topic.VISITS,
        Audience.RESTAURANT,
        email_roles=NO_ROLES,
    ),
    "waiting_for_parts": NotificationType(
        _("Waiting for parts, expected {due_on}"),
        Topic.VISITS,
        Audience.RESTAURANT,
        email_roles=NO_ROLES,
    ),
    "payment_due": NotificationType(
        _("Invoice to pay: {amount}"),
        Topic.INVOICES,
        Audience.PAYERS,
        digest_subject=_("{count} invoices to pay"),
    ),
    "payment_not_received": NotificationType(
        _("Payment not received: {amount}"),
        Topic.INVOICES,
        Audience.MANAGERS | Audience.PAYERS | Audience.OFFICE,
    ),
    "invoice_due_soon": NotificationType(
        _("Invoice due soon: {amount}"),
        Topic.INVOICES,
        Audience.PAYERS,
        digest_subject=REMINDER_DIGEST_SUBJECT,
    ),
    "invoice_overdue": NotificationType(
        _("Invoice overdue: {amount}"),
        Topic.INVOICES,
        Audience.PAYERS,
        digest_subject=REMINDER_DIGEST_SUBJECT,
    ),
    # These two replace the stall reminder, so they also reach the owners.
    "unapproved_invoice_due_soon": NotificationType(
        _("Invoice due soon and not approved: {amount}"),
        Topic.INVOICES,
        Audience.DECIDERS | Audience.OWNERS | Audience.PAYERS,
        digest_subject=REMINDER_DIGEST_SUBJECT,
    ),
    "unapproved_invoice_overdue": NotificationType(
        _("Invoice overdue and not approved: {amount}"),
        Topic.INVOICES,
        Audience.DECIDERS | Audience.OWNERS | Audience.PAYERS,
        digest_subject=REMINDER_DIGEST_SUBJECT,
    ),
    "follow_up_due": NotificationType(
        _("Time to follow up"), Topic.JOBS, Audience.FOLLOW_UP_RECIPIENT
    ),
    "emergency_reported": NotificationType(
        _("{actor} reported an emergency"),
        Topic.JOBS,
        Audience.MANAGERS | Audience.OWNERS,
        shows_description=True,
    ),
    "assignment_repeated": NotificationType(
        _("Still waiting for you to accept"), Topic.JOBS, Audience.OFFICE
    ),
    "quote_repeated": NotificationType(
        _("Still waiting for your approval: {amount}"), Topic.QUOTES, Audience.DECIDERS
    ),
    "slots_repeated": NotificationType(
        _("Still waiting for you to pick a time"), Topic.VISITS, Audience.RESTAURANT
    ),
    "reassignment_offered": NotificationType(
        _("The vendor hasn't answered: you can ask for another"),
        Topic.JOBS,
        Audience.RESTAURANT,
    ),
    # These two are REMINDERS, so that muting every new request does not mute them.
    "emergency_escalated": NotificationType(
        _("No answer to an emergency: call now"),
        Topic.REMINDERS,
        Audience.COORDINATORS,
    ),
    "emergency_held": NotificationType(
        _("An emergency needs you to choose a vendor"),
        Topic.REMINDERS,
        Audience.COORDINATORS,
        shows_description=True,
    ),
    "plan_job_unassigned": NotificationType(
        _("A plan's vendor can't be assigned: choose another"),
        Topic.JOBS,
        Audience.COORDINATORS,
    ),
    "assignment_ended": NotificationType(
        _("A job is no longer assigned to you"), Topic.JOBS, Audience.VENDOR
    ),
    "technician_unassigned": NotificationType(
        _("You were taken off a job"), Topic.JOBS, Audience.TECHNICIAN
    ),
    "vendor_changing": NotificationType(
        _("We're finding you another vendor"),
        Topic.JOBS,
        Audience.RESTAURANT,
        email_roles=NO_ROLES,
        cancels_visit=True,
    ),
    "job_stalled": NotificationType(
        _("A job is waiting for you"), Topic.REMINDERS, Audience.AWAITED_PARTY
    ),
    # `send_unread_message_emails` e-mails it later.
    "message_received": NotificationType(
        _("Message from {actor}"),
        Topic.MESSAGES,
        Audience.THREAD_PARTICIPANTS,
        email_roles=NO_ROLES,
    ),
    "recommendation_published": NotificationType(
        _("New maintenance recommendation"),
        Topic.MAINTENANCE,
        Audience.MANAGERS,
        email_roles=NO_ROLES,
    ),
    "plan_requested": NotificationType(
        _("A restaurant asked for a plan"), Topic.MAINTENANCE, Audience.COORDINATORS
    ),
    "plan_request_fulfilled": NotificationType(
        _("The plan you asked for is set up"),
        Topic.MAINTENANCE,
        Audience.MANAGERS | Audience.OWNERS,
        email_roles=NO_ROLES,
    ),
    "plan_request_declined": NotificationType(
        _("We couldn't set up your plan"),
        Topic.MAINTENANCE,
        Audience.MANAGERS | Audience.OWNERS,
        email_roles=NO_ROLES,
    ),
    "vendor_suggested": NotificationType(
        _("A restaurant suggested a vendor"), Topic.JOBS, Audience.COORDINATORS
    ),
    "vendor_suggestion_linked": NotificationType(
        _("Your vendor is now your first choice"),
        Topic.JOBS,
        Audience.OWNERS,
        email_roles=NO_ROLES,
    ),
    "vendor_suggestion_declined": NotificationType(
        _("We couldn't add your vendor"),
        Topic.JOBS,
        Audience.OWNERS,
        email_roles=NO_ROLES,
    ),
    "insurance_expiring": NotificationType(
        _("A vendor is insured only until {due_on}"),
        Topic.REMINDERS,
        Audience.COORDINATORS,
    ),
    "job_organisation_closed": NotificationType(
        _("The restaurant closed its account: a coordinator will settle this job"),
        Topic.INVOICES,
        Audience.OFFICE | Audience.COORDINATORS,
    ),
    "invoice_needs_settlement": NotificationType(
        _("Invoice to settle for a closed account: {amount}"),
        Topic.INVOICES,
        Audience.COORDINATORS,
    ),
    "organisation_closed": NotificationType(
        _("A restaurant closed its account"),
        Topic.JOBS,
        Audience.COORDINATORS,
        email_roles=NO_ROLES,
    ),
}
