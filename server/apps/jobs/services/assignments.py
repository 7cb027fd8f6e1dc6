from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.queries import save_changes
from apps.jobs.claims import set_claim
from apps.jobs.enums import (
    DispatchReason,
    JobAction,
    QuoteStatus,
    ReturnReason,
    Urgency,
)
from apps.jobs.models import Assignment, Job, JobEvent
from apps.jobs.services.appointments import withdraw_unstarted_appointments
from apps.jobs.services.quotes import supersede_quotes
from apps.jobs.services.references import get_rate_card
from apps.jobs.services.validation import require_text
from apps.jobs.technicians import set_technician
from apps.jobs.workflow.state import JobState, lock_job
from apps.jobs.workflow.transitions import apply_transition, check_transition
from apps.vendors.models import RateCard, Vendor

ACCEPTANCE_TIMEOUT = timedelta(hours=4)
EMERGENCY_ACCEPTANCE_TIMEOUT = timedelta(hours=1)


@transaction.atomic
def assign_vendor(*, user: User, job_id: UUID, vendor_id: UUID) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    check_transition(state, JobAction.ASSIGN_VENDOR)
    job = state.job
    rate_card = get_rate_card(user, vendor_id, job.category_id, job.organisation)
    start_assignment(state, rate_card)
    return state


@transaction.atomic
def accept_assignment(*, user: User, job_id: UUID) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    record_acceptance(state)
    return state


@transaction.atomic
def reject_assignment(*, user: User, job_id: UUID, reason: str) -> None:
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.REJECT_ASSIGNMENT, note=reason) as event:
        require_text("reason", reason)
        _return_to_queue(state, event, ReturnReason.REJECTED)


@transaction.atomic
def unassign_vendor(*, user: User, job_id: UUID, reason: str) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.UNASSIGN_VENDOR, note=reason) as event:
        require_text("reason", reason)
        _return_to_queue(state, event, ReturnReason.UNASSIGNED)
        set_claim(state.job, user)
    return state


@transaction.atomic
def replace_vendor(
    *, user: User, job_id: UUID, vendor_id: UUID, reason: str
) -> JobState:
    """Move `job_id` to `vendor_id`. On an error, the job keeps its current vendor."""
    unassign_vendor(user=user, job_id=job_id, reason=reason)
    return assign_vendor(user=user, job_id=job_id, vendor_id=vendor_id)


@transaction.atomic
def request_reassignment(
    *,
    user: User,
    job_id: UUID,
    reason: str,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.REQUEST_REASSIGNMENT, note=reason) as event:
        require_expected_values(state.job, expected_values)
        require_text("reason", reason)
        _return_to_queue(state, event, ReturnReason.REQUESTED)
    return state


@transaction.atomic
def expire_assignment(*, job_id: UUID) -> None:
    state = lock_job(user=None, job_id=job_id)
    with apply_transition(state, JobAction.EXPIRE_ASSIGNMENT) as event:
        _return_to_queue(state, event, ReturnReason.EXPIRED)


def start_assignment(
    state: JobState, rate_card: RateCard, dispatch_reason: DispatchReason | None = None
) -> None:
    job = state.job
    with apply_transition(state, JobAction.ASSIGN_VENDOR) as event:
        job.assignment = event.assignment = Assignment.objects.create(
            job=job,
            vendor=rate_card.vendor,
            rate_card=rate_card,
            hourly_rate=rate_card.hourly_rate,
            after_hours_rate=rate_card.after_hours_rate,
            trip_fee=rate_card.trip_fee,
            currency=rate_card.currency,
            dispatch_reason=dispatch_reason,
            acceptance_deadline=event.created_at + _get_acceptance_timeout(job),
            created_at=event.created_at,
        )
        job.return_reason = None
        job.return_note = ""


def record_acceptance(state: JobState) -> None:
    with apply_transition(state, JobAction.ACCEPT_ASSIGNMENT) as event:
        assignment = save_changes(state.assignment, {"accepted_at": event.created_at})
        delay_seconds = int((event.created_at - assignment.created_at).total_seconds())
        Vendor.objects.filter(pk=assignment.vendor_id).update(
            accepted_count=F("accepted_count") + 1,
            acceptance_seconds_sum=F("acceptance_seconds_sum") + delay_seconds,
        )


def shorten_acceptance_deadline(job: Job, *, changed_at: datetime) -> None:
    """Limit an open deadline to the job's timeout, counted from `changed_at`."""
    assignment = job.assignment
    if assignment is None or assignment.accepted_at:
        return
    deadline = changed_at + _get_acceptance_timeout(job)
    if deadline < assignment.acceptance_deadline:
        save_changes(assignment, {"acceptance_deadline": deadline})


def _get_acceptance_timeout(job: Job) -> timedelta:
    is_emergency = job.urgency == Urgency.EMERGENCY
    return EMERGENCY_ACCEPTANCE_TIMEOUT if is_emergency else ACCEPTANCE_TIMEOUT


def _return_to_queue(state: JobState, event: JobEvent, reason: ReturnReason) -> None:
    assignment = save_changes(
        state.assignment, {"ended_at": event.created_at, "end_reason": reason}
    )
    is_caused_by_vendor = reason in (ReturnReason.REJECTED, ReturnReason.EXPIRED)
    if assignment.accepted_at is None and is_caused_by_vendor:
        Vendor.objects.filter(pk=assignment.vendor_id).update(
            unaccepted_count=F("unaccepted_count") + 1
        )
    supersede_quotes(state, QuoteStatus.PENDING, QuoteStatus.APPROVED)
    withdraw_unstarted_appointments(state, event.created_at)
    set_technician(event, None)
    state.job.assignment = None
    state.job.return_reason = reason
    state.job.return_note = event.note
