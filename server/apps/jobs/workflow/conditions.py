"""A transition's preconditions, besides its permission and status."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from apps.common.errors import ApiError, ConflictError, ForbiddenError
from apps.common.permissions import (
    Permission,
)
from apps.common.roles import Role
from apps.jobs.approval_limits import (
    is_within_approval_limit,
    is_within_emergency_limit,
)
from apps.jobs.callbacks import is_routine_job
from apps.jobs.enums import JobStatus, NextStep, Urgency
from apps.jobs.models import Invoice, Job, Quote
from apps.jobs.workflow.state import JobState

WRONG_STATUS_CODE = "wrong_status"
WRONG_STATUS_MESSAGE = _("That isn't possible at this stage of the job.")
# Until any restaurant user may ask for another vendor for an unaccepted emergency.
REASSIGNMENT_DELAY = timedelta(minutes=15)


@dataclass(frozen=True)
class Condition:
    is_met: Callable[[JobState], bool]
    # The error for a state that does not meet the condition.
    code: str = WRONG_STATUS_CODE
    message: StrOrPromise = WRONG_STATUS_MESSAGE
    error_class: type[ApiError] = ConflictError


def _can_user_cancel(state: JobState) -> bool:
    if state.user is None or state.user.has_permission(Permission.MANAGE_JOBS):
        return True
    return state.job.created_by_id == state.user.id and state.approved_quote is None


def can_user_approve_invoice(state: JobState) -> bool:
    is_coordinator = state.user is not None and state.user.role == Role.COORDINATOR
    return not is_coordinator or state.job.organisation.is_closed


def can_user_send_call_out(state: JobState) -> bool:
    """A call-out for an unaccepted job also accepts it."""
    if state.user is None or state.job.accepted_at:
        return True
    return state.user.has_permission(Permission.DECIDE_ASSIGNMENTS)


def _is_quote_within_approval_limit(state: JobState) -> bool:
    quote = state.pending_quote
    return quote is not None and (
        is_within_approval_limit(state.job, quote)
        or is_within_emergency_limit(state.job, quote)
    )


def _can_user_request_reassignment(state: JobState) -> bool:
    if state.user is None or state.user.has_permission(Permission.MANAGE_JOBS):
        return True
    return is_vendor_unresponsive(state.job)


def is_vendor_unresponsive(job: Job) -> bool:
    """Return whether `job` is an emergency unaccepted for REASSIGNMENT_DELAY."""
    return (
        job.next_step == NextStep.ACCEPT_ASSIGNMENT
        and job.unanswered_since is not None
        and job.unanswered_since + REASSIGNMENT_DELAY <= timezone.now()
    )


def _build_spending_limit_condition(
    get_document: Callable[[JobState], Quote | Invoice | None],
) -> Condition:
    def is_within_limit(state: JobState) -> bool:
        document = get_document(state)
        assert document, f"job {state.job.id} has no document to approve or pay"
        return state.user is None or state.user.is_within_spending_limit(document.total)

    return Condition(
        is_within_limit,
        "over_spending_limit",
        _("This total is above your limit. Ask an owner."),
        ForbiddenError,
    )


def _is_invoice_total_zero(state: JobState) -> bool:
    return state.current_invoice is not None and state.current_invoice.total == 0


def _has_payment_notice(state: JobState) -> bool:
    invoice = state.current_invoice
    return invoice is not None and invoice.has_payment_notice


def _is_payment_recorded(state: JobState) -> bool:
    invoice = state.current_invoice
    return invoice is not None and invoice.is_payment_recorded


IS_ACCEPTED = Condition(
    lambda state: state.assignment.accepted_at is not None,
    "assignment_not_accepted",
    _("Accept the job first."),
)
IS_UNACCEPTED = Condition(
    lambda state: state.assignment.accepted_at is None,
    "assignment_already_accepted",
    _("This job has already been accepted."),
)
IS_BEFORE_DEADLINE = Condition(
    lambda state: timezone.now() < state.assignment.acceptance_deadline,
    "acceptance_deadline_passed",
    _("The time to accept this job has run out."),
)
IS_ACCEPTED_OR_BEFORE_DEADLINE = Condition(
    lambda state: IS_ACCEPTED.is_met(state) or IS_BEFORE_DEADLINE.is_met(state),
    IS_BEFORE_DEADLINE.code,
    IS_BEFORE_DEADLINE.message,
)
IS_PAST_DEADLINE = Condition(
    lambda state: timezone.now() >= state.assignment.acceptance_deadline,
    "acceptance_deadline_not_passed",
    _("The vendor still has time to accept this job."),
)
HAS_PENDING_QUOTE = Condition(
    lambda state: state.pending_quote is not None,
    "no_pending_quote",
    _("No quote is waiting for a decision."),
)
IS_QUOTE_WITHIN_APPROVAL_LIMIT = Condition(_is_quote_within_approval_limit)
IS_QUOTE_WITHIN_SPENDING_LIMIT = _build_spending_limit_condition(
    lambda state: state.pending_quote
)
IS_INVOICE_WITHIN_SPENDING_LIMIT = _build_spending_limit_condition(
    lambda state: state.current_invoice
)
IS_CALL_OUT_JOB = Condition(
    lambda state: (
        state.job.urgency == Urgency.EMERGENCY or not is_routine_job(state.job)
    ),
    "call_out_not_available",
    _("A call-out is only for a repair or an emergency that has no quote yet."),
)
HAS_CONFIRMABLE_SLOT = Condition(
    lambda state: bool(state.confirmable_slots),
    "no_open_slot",
    _("No visit time is on offer. Ask the vendor for new times."),
)
HAS_ONLY_PAST_SLOTS = Condition(
    lambda state: bool(state.open_slots) and not state.confirmable_slots,
    "slots_not_expired",
    _("The offered times haven't passed yet."),
)
HAS_UNSTARTED_APPOINTMENT = Condition(
    lambda state: bool(state.unstarted_visit or state.open_slots),
    "nothing_to_reschedule",
    _("There is no visit or offered time to change."),
)
IS_VISIT_OVERDUE = Condition(
    lambda state: state.is_visit_overdue,
    "visit_not_overdue",
    _("A visit can be reported as missed only after its time has passed."),
)
# A `quote_approved` job has a booking only when `start_visit` has just restored one.
HAS_BOOKING_OR_IS_RETURN = Condition(
    lambda state: (
        bool(state.unstarted_visit) or state.job.status == JobStatus.IN_PROGRESS
    )
)
HAS_NO_ACTIVE_VISIT = Condition(
    lambda state: state.active_visit is None,
    "visit_already_started",
    _("This visit has already started."),
)
HAS_WORK_LEFT = Condition(
    lambda state: bool(state.unstarted_visit) or state.job.work_finished_at is None,
    "work_already_finished",
    _("The work has already been reported as finished."),
)
HAS_ACTIVE_VISIT = Condition(
    lambda state: state.active_visit is not None,
    "visit_not_started",
    _("Start the visit before you finish it."),
)
HAS_FINISHED_VISIT = Condition(
    lambda state: bool(state.finished_visits),
    "visit_not_finished",
    _("Finish the visit before you correct its time."),
)
IS_WORK_FINISHED = Condition(
    lambda state: state.job.work_finished_at is not None,
    "work_not_finished",
    _("The vendor hasn't reported the work as finished yet."),
)
IS_INVOICE_TOTAL_ZERO = Condition(_is_invoice_total_zero)
HAS_PAYMENT_NOTICE = Condition(
    _has_payment_notice,
    "no_payment_notice",
    _("No check or transfer is marked as sent for this invoice."),
)
HAS_NO_PAYMENT_NOTICE = Condition(
    lambda state: not _has_payment_notice(state),
    "payment_sent",
    _("A check or transfer was already sent for this invoice."),
)
IS_PAYMENT_RECORDED = Condition(
    _is_payment_recorded,
    "payment_not_reversible",
    _("Only a recorded check or transfer can be reversed."),
)
CAN_USER_CANCEL = Condition(
    _can_user_cancel,
    "wrong_role",
    _("Ask an owner or manager to cancel this job."),
    ForbiddenError,
)
CAN_USER_REQUEST_REASSIGNMENT = Condition(
    _can_user_request_reassignment,
    "wrong_role",
    _("Ask an owner or manager to change the vendor."),
    ForbiddenError,
)
IS_UNRATED = Condition(
    lambda state: state.job.rating is None,
    "already_rated",
    _("This job has already been rated."),
)
