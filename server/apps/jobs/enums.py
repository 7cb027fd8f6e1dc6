from django.db import models


class JobStatus(models.TextChoices):
    SUBMITTED = "submitted"
    ASSIGNED = "assigned"
    QUOTED = "quoted"
    QUOTE_APPROVED = "quote_approved"
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    INVOICED = "invoiced"
    INVOICE_APPROVED = "invoice_approved"
    PAID = "paid"
    CANCELLED = "cancelled"
    DISPUTED = "disputed"


PAST_STATUSES = (JobStatus.PAID, JobStatus.CANCELLED)
CURRENT_STATUSES = tuple(status for status in JobStatus if status not in PAST_STATUSES)
UNSTARTED_STATUSES = (
    JobStatus.SUBMITTED,
    JobStatus.ASSIGNED,
    JobStatus.QUOTED,
    JobStatus.QUOTE_APPROVED,
    JobStatus.SCHEDULED,
)
OPEN_STATUSES = (*UNSTARTED_STATUSES, JobStatus.IN_PROGRESS)
UNPAID_STATUSES = (JobStatus.INVOICED, JobStatus.DISPUTED, JobStatus.INVOICE_APPROVED)


class Urgency(models.TextChoices):
    EMERGENCY = "emergency"
    WITHIN_48H = "within_48h"
    FLEXIBLE = "flexible"


class JobAction(models.TextChoices):
    UPDATE_REQUEST = "update_request"
    CHANGE_URGENCY = "change_urgency"
    ASSIGN_VENDOR = "assign_vendor"
    ACCEPT_ASSIGNMENT = "accept_assignment"
    REJECT_ASSIGNMENT = "reject_assignment"
    UNASSIGN_VENDOR = "unassign_vendor"
    REQUEST_REASSIGNMENT = "request_reassignment"
    EXPIRE_ASSIGNMENT = "expire_assignment"
    ASSIGN_TECHNICIAN = "assign_technician"
    SUBMIT_QUOTE = "submit_quote"
    SEND_CALL_OUT = "send_call_out"
    APPROVE_QUOTE = "approve_quote"
    AUTO_APPROVE_QUOTE = "auto_approve_quote"
    DECLINE_QUOTE = "decline_quote"
    PROPOSE_SLOTS = "propose_slots"
    CONFIRM_SLOT = "confirm_slot"
    EXPIRE_SLOTS = "expire_slots"
    REQUEST_RESCHEDULE = "request_reschedule"
    REPORT_MISSED_VISIT = "report_missed_visit"
    SEND_ARRIVAL_ESTIMATE = "send_arrival_estimate"
    START_VISIT = "start_visit"
    FINISH_VISIT = "finish_visit"
    CORRECT_VISIT_TIME = "correct_visit_time"
    CONFIRM_COMPLETION = "confirm_completion"
    CLOSE_UNREPAIRED = "close_unrepaired"
    REJECT_COMPLETION = "reject_completion"
    SUBMIT_INVOICE = "submit_invoice"
    APPROVE_INVOICE = "approve_invoice"
    SETTLE_ZERO_INVOICE = "settle_zero_invoice"
    DISPUTE_INVOICE = "dispute_invoice"
    PAY_INVOICE = "pay_invoice"
    SEND_PAYMENT_NOTICE = "send_payment_notice"
    WITHDRAW_PAYMENT_NOTICE = "withdraw_payment_notice"
    RECORD_PAYMENT = "record_payment"
    REVERSE_PAYMENT = "reverse_payment"
    WAIVE_PAYMENT = "waive_payment"
    CANCEL_JOB = "cancel_job"
    RATE_VENDOR = "rate_vendor"


class JobEventKind(models.TextChoices):
    JOB_SUBMITTED = "job_submitted"
    REQUEST_UPDATED = "request_updated"
    URGENCY_CHANGED = "urgency_changed"
    DUE_DATE_CHANGED = "due_date_changed"
    VENDOR_ASSIGNED = "vendor_assigned"
    ASSIGNMENT_ACCEPTED = "assignment_accepted"
    ASSIGNMENT_REJECTED = "assignment_rejected"
    VENDOR_UNASSIGNED = "vendor_unassigned"
    REASSIGNMENT_REQUESTED = "reassignment_requested"
    ASSIGNMENT_EXPIRED = "assignment_expired"
    TECHNICIAN_ASSIGNED = "technician_assigned"
    TECHNICIAN_REMOVED = "technician_removed"
    QUOTE_SUBMITTED = "quote_submitted"
    CHANGE_ORDER_SUBMITTED = "change_order_submitted"
    QUOTE_APPROVED = "quote_approved"
    QUOTE_AUTO_APPROVED = "quote_auto_approved"
    QUOTE_DECLINED = "quote_declined"
    SLOTS_PROPOSED = "slots_proposed"
    SLOT_CONFIRMED = "slot_confirmed"
    SLOTS_EXPIRED = "slots_expired"
    RESCHEDULE_REQUESTED = "reschedule_requested"
    VISIT_MISSED = "visit_missed"
    ARRIVAL_ESTIMATE_SENT = "arrival_estimate_sent"
    VISIT_STARTED = "visit_started"
    VISIT_STARTED_EARLY = "visit_started_early"
    WORK_FINISHED = "work_finished"
    RETURN_VISIT_NEEDED = "return_visit_needed"
    VISIT_TIME_CORRECTED = "visit_time_corrected"
    COMPLETION_CONFIRMED = "completion_confirmed"
    CLOSED_UNREPAIRED = "closed_unrepaired"
    COMPLETION_REJECTED = "completion_rejected"
    INVOICE_SUBMITTED = "invoice_submitted"
    INVOICE_APPROVED = "invoice_approved"
    INVOICE_DISPUTED = "invoice_disputed"
    INVOICE_PAID = "invoice_paid"
    PAYMENT_NOTICE_SENT = "payment_notice_sent"
    PAYMENT_NOTICE_WITHDRAWN = "payment_notice_withdrawn"
    PAYMENT_RECORDED = "payment_recorded"
    PAYMENT_REVERSED = "payment_reversed"
    PAYMENT_WAIVED = "payment_waived"
    JOB_CANCELLED = "job_cancelled"
    VENDOR_RATED = "vendor_rated"


INVOICE_EVENT_KINDS = (
    JobEventKind.INVOICE_SUBMITTED,
    JobEventKind.INVOICE_APPROVED,
    JobEventKind.INVOICE_DISPUTED,
    JobEventKind.INVOICE_PAID,
    JobEventKind.PAYMENT_NOTICE_SENT,
    JobEventKind.PAYMENT_NOTICE_WITHDRAWN,
    JobEventKind.PAYMENT_RECORDED,
    JobEventKind.PAYMENT_REVERSED,
    JobEventKind.PAYMENT_WAIVED,
)


class NextStep(models.TextChoices):
    ASSIGN_VENDOR = "assign_vendor"
    ACCEPT_ASSIGNMENT = "accept_assignment"
    SUBMIT_QUOTE = "submit_quote"
    APPROVE_QUOTE = "approve_quote"
    APPROVE_CHANGE_ORDER = "approve_change_order"
    PROPOSE_SLOTS = "propose_slots"
    CONFIRM_SLOT = "confirm_slot"
    START_VISIT = "start_visit"
    FINISH_VISIT = "finish_visit"
    CONFIRM_COMPLETION = "confirm_completion"
    SUBMIT_INVOICE = "submit_invoice"
    APPROVE_INVOICE = "approve_invoice"
    REVISE_INVOICE = "revise_invoice"
    PAY_INVOICE = "pay_invoice"
    NONE = "none"


# The vendor's steps that a technician cannot take.
OFFICE_STEPS = (
    NextStep.ACCEPT_ASSIGNMENT,
    NextStep.SUBMIT_INVOICE,
    NextStep.REVISE_INVOICE,
)


class JobParty(models.TextChoices):
    """The party that must act next. RESTAURANT is a requester or an approver."""

    COORDINATOR = "coordinator"
    VENDOR = "vendor"
    RESTAURANT = "restaurant"
    APPROVER = "approver"
    NOBODY = "nobody"


PARTY_BY_NEXT_STEP: dict[str, JobParty] = {
    NextStep.ASSIGN_VENDOR: JobParty.COORDINATOR,
    NextStep.ACCEPT_ASSIGNMENT: JobParty.VENDOR,
    NextStep.SUBMIT_QUOTE: JobParty.VENDOR,
    NextStep.APPROVE_QUOTE: JobParty.APPROVER,
    NextStep.APPROVE_CHANGE_ORDER: JobParty.APPROVER,
    NextStep.PROPOSE_SLOTS: JobParty.VENDOR,
    NextStep.CONFIRM_SLOT: JobParty.RESTAURANT,
    NextStep.START_VISIT: JobParty.VENDOR,
    NextStep.FINISH_VISIT: JobParty.VENDOR,
    NextStep.CONFIRM_COMPLETION: JobParty.RESTAURANT,
    NextStep.SUBMIT_INVOICE: JobParty.VENDOR,
    NextStep.APPROVE_INVOICE: JobParty.APPROVER,
    NextStep.REVISE_INVOICE: JobParty.VENDOR,
    NextStep.PAY_INVOICE: JobParty.APPROVER,
    NextStep.NONE: JobParty.NOBODY,
}


def get_awaited_party(next_step: str, *, has_payment_notice: bool) -> JobParty:
    return JobParty.VENDOR if has_payment_notice else PARTY_BY_NEXT_STEP[next_step]


class ReturnReason(models.TextChoices):
    """Why an assignment ended and its job returned to the queue."""

    REJECTED = "rejected"
    EXPIRED = "expired"
    UNASSIGNED = "unassigned"
    # The restaurant asked for another vendor.
    REQUESTED = "requested"


class DispatchReason(models.TextChoices):
    """Why a dispatch rule chose an assignment's vendor, in order of precedence."""

    CALLBACK = "callback"
    LOCATION_PREFERENCE = "location_preference"
    ORGANISATION_PREFERENCE = "organisation_preference"
    BEST_MATCH = "best_match"


class DispatchHoldReason(models.TextChoices):
    """Why the dispatch rules leave a queued job to a coordinator."""

    NO_ELIGIBLE_VENDOR = "no_eligible_vendor"
    ATTEMPTS_EXHAUSTED = "attempts_exhausted"
    UNDER_WARRANTY = "under_warranty"
    EMAIL_UNVERIFIED = "email_unverified"
    NEW_ORGANISATION_LIMIT = "new_organisation_limit"
    ORGANISATION_SUSPENDED = "organisation_suspended"
    CLAIMED = "claimed"


class LineKind(models.TextChoices):
    LABOUR = "labour"
    PARTS = "parts"
    TRIP = "trip"
    OTHER = "other"


class QuoteStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    SUPERSEDED = "superseded"


class InvoiceStatus(models.TextChoices):
    SUBMITTED = "submitted"
    APPROVED = "approved"
    DISPUTED = "disputed"
    PAID = "paid"


class AppointmentStatus(models.TextChoices):
    PROPOSED = "proposed"
    CONFIRMED = "confirmed"
    RESCHEDULED = "rescheduled"
    MISSED = "missed"


class AppointmentStage(models.TextChoices):
    """An appointment's derived state. DROPPED is withdrawn, passed, moved or missed."""

    OFFERED = "offered"
    BOOKED = "booked"
    STARTED = "started"
    FINISHED = "finished"
    DROPPED = "dropped"


class AttachmentPurpose(models.TextChoices):
    REQUEST_PHOTO = "request_photo"
    QUOTE_PHOTO = "quote_photo"
    VISIT_PHOTO = "visit_photo"
    CERTIFICATE = "certificate"
