"""The columns of Job that summarize its state for lists."""

from datetime import datetime, time, timedelta
from decimal import Decimal

from django.utils import timezone

from apps.common.money import ZERO
from apps.jobs.claims import set_claim
from apps.jobs.copied_columns import set_copied_columns
from apps.jobs.enums import UNPAID_STATUSES, JobStatus, NextStep, Urgency
from apps.jobs.models import Job
from apps.jobs.periods import STANDARD_HOURS_START
from apps.jobs.reminder_dates import get_first_overdue_date, get_next_reminder_date
from apps.jobs.workflow.state import JobState

STALL_DELAYS: dict[str, timedelta] = {
    Urgency.EMERGENCY: timedelta(minutes=30),
    Urgency.WITHIN_48H: timedelta(hours=24),
    Urgency.FLEXIBLE: timedelta(days=3),
}

# The steps of an emergency that `escalate_unanswered_emergencies` covers.
ESCALATED_STEPS = (
    NextStep.ACCEPT_ASSIGNMENT,
    NextStep.APPROVE_QUOTE,
    NextStep.APPROVE_CHANGE_ORDER,
    NextStep.CONFIRM_SLOT,
)

# The statuses that decide the next step by themselves.
NEXT_STEP_BY_STATUS: dict[str, NextStep] = {
    JobStatus.SUBMITTED: NextStep.ASSIGN_VENDOR,
    JobStatus.QUOTED: NextStep.APPROVE_QUOTE,
    JobStatus.INVOICED: NextStep.APPROVE_INVOICE,
    JobStatus.DISPUTED: NextStep.REVISE_INVOICE,
    JobStatus.INVOICE_APPROVED: NextStep.PAY_INVOICE,
    JobStatus.PAID: NextStep.NONE,
    JobStatus.CANCELLED: NextStep.NONE,
}


def update_derived_columns(state: JobState, *, changed_at: datetime) -> None:
    job = state.job
    job.updated_at = changed_at
    invoice = job.current_invoice = state.current_invoice
    set_copied_columns(job)
    _update_visit_columns(state)

    job.amount = _get_amount(state)
    job.guaranteed_until = _get_guarantee_end(state)
    # The location's zone can be edited, which would move an exported invoice's date.
    job.spent_on = (
        timezone.localdate(invoice.approved_at, invoice.zone)
        if invoice and invoice.approved_at and not invoice.waived_at
        else None
    )
    is_unpaid = job.status in UNPAID_STATUSES
    job.invoice_due_on = invoice.due_on if invoice and is_unpaid else None
    job.has_payment_notice = invoice is not None and invoice.has_payment_notice

    quote = state.pending_quote
    job.is_repair_quote_pending = quote is not None and state.is_repair_quote(quote)
    next_step = _get_next_step(state)
    if next_step != job.next_step:
        _start_step(job, next_step, changed_at)
    job.stalls_at = _get_stall_time(job)
    job.invoice_reminder_at = get_invoice_reminder_time(job)
    _update_escalation(job, changed_at)


def get_invoice_reminder_time(job: Job) -> datetime | None:
    invoice = job.current_invoice
    reminder_date = get_next_reminder_date(invoice) if invoice else None
    if reminder_date is None:
        return None
    return datetime.combine(reminder_date, time.min, job.location.zone)


def _update_visit_columns(state: JobState) -> None:
    job = state.job
    visit = state.active_visit or state.unstarted_visit
    visit_times = (visit.start, visit.end) if visit else (None, None)
    if visit_times != (job.visit_start, job.visit_end):
        job.visit_start, job.visit_end = visit_times
        job.clear_arrival_estimate()
    if state.active_visit or job.completed_at:
        job.clear_arrival_estimate()
        job.parts_expected_on = None


def _start_step(job: Job, next_step: NextStep, changed_at: datetime) -> None:
    job.next_step = next_step
    job.unanswered_since = None
    if next_step == NextStep.ASSIGN_VENDOR:
        # A returned job keeps its age, so it may be stalled already. Only the return
        # of an emergency is e-mailed, which a reminder would repeat.
        job.waiting_since = job.created_at
        is_stalled = job.created_at + STALL_DELAYS[job.urgency] <= changed_at
        job.is_stall_reminded = is_stalled and job.urgency == Urgency.EMERGENCY
    else:
        job.waiting_since = changed_at
        # The invoice reminders replace the stall reminder of a payment.
        job.is_stall_reminded = next_step == NextStep.PAY_INVOICE
        set_claim(job, None)


def _update_escalation(job: Job, changed_at: datetime) -> None:
    is_open_emergency = job.urgency == Urgency.EMERGENCY and not _is_after_work(job)
    if not is_open_emergency or job.next_step not in ESCALATED_STEPS:
        job.unanswered_since = None
    elif job.unanswered_since is None:
        job.unanswered_since = changed_at
        job.escalation_stage_count = 0


def _get_next_step(state: JobState) -> NextStep:
    job = state.job
    if job.status in NEXT_STEP_BY_STATUS:
        return NEXT_STEP_BY_STATUS[job.status]
    if job.status == JobStatus.ASSIGNED:
        return NextStep.SUBMIT_QUOTE if job.accepted_at else NextStep.ACCEPT_ASSIGNMENT
    if state.pending_quote:
        return NextStep.APPROVE_CHANGE_ORDER
    if job.status == JobStatus.COMPLETED:
        return NextStep.SUBMIT_INVOICE
    if state.active_visit:
        return NextStep.FINISH_VISIT
    if job.work_finished_at:
        return NextStep.CONFIRM_COMPLETION
    if state.confirmable_slots and (state.is_visit_overdue or not job.visit_start):
        return NextStep.CONFIRM_SLOT
    if state.unstarted_visit:
        return NextStep.START_VISIT
    if state.is_repair_quote_due:
        return NextStep.SUBMIT_QUOTE
    return NextStep.PROPOSE_SLOTS


def _get_amount(state: JobState) -> Decimal | None:
    if state.job.is_no_charge:
        return ZERO
    document = state.current_invoice or state.pending_quote or state.approved_quote
    if document is None or state.job.status == JobStatus.CANCELLED:
        return None
    return document.total


def _get_guarantee_end(state: JobState) -> datetime | None:
    quote, finished_at = state.approved_quote, state.job.work_finished_at
    if quote is None or not quote.guarantee_days or finished_at is None:
        return None
    return finished_at + timedelta(days=quote.guarantee_days)


def _get_stall_time(job: Job) -> datetime | None:
    if job.next_step == NextStep.NONE or job.has_payment_notice:
        return None
    due_at = job.waiting_since
    if job.visit_end and job.next_step in (NextStep.START_VISIT, NextStep.FINISH_VISIT):
        due_at = max(due_at, job.visit_end)
    # The vendor may not order the parts until their price is approved.
    if job.parts_expected_on and job.next_step != NextStep.APPROVE_CHANGE_ORDER:
        parts_due_at = datetime.combine(
            job.parts_expected_on, STANDARD_HOURS_START, job.location.zone
        )
        due_at = max(due_at, parts_due_at)
    urgency = Urgency.FLEXIBLE if _is_after_work(job) else job.urgency
    stalls_at = due_at + STALL_DELAYS[urgency]
    if job.current_invoice and job.next_step == NextStep.PAY_INVOICE:
        overdue_date = get_first_overdue_date(job.current_invoice)
        overdue_at = datetime.combine(overdue_date, time.min, job.location.zone)
        return max(stalls_at, overdue_at)
    return stalls_at


def _is_after_work(job: Job) -> bool:
    return bool(job.work_finished_at or job.completed_at)
