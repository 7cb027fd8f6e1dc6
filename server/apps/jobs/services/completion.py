"""Confirming, rejecting and rating the work."""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import F

from apps.accounts.models import User
from apps.common.queries import save_changes
from apps.common.roles import Role
from apps.jobs.enums import JobAction
from apps.jobs.services.appointments import withdraw_unstarted_appointments
from apps.jobs.services.validation import require_text
from apps.jobs.workflow.state import JobState, lock_job
from apps.jobs.workflow.transitions import apply_transition
from apps.maintenance.triggers import handle_completed_service
from apps.vendors.models import Vendor


@transaction.atomic
def confirm_completion(*, user: User, job_id: UUID, reason: str = "") -> JobState:
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.CONFIRM_COMPLETION, note=reason) as event:
        if user.role == Role.COORDINATOR:
            require_text("reason", reason)
        _complete_job(state, event.created_at)
    return state


@transaction.atomic
def reject_completion(*, user: User, job_id: UUID, reason: str) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.REJECT_COMPLETION, note=reason):
        require_text("reason", reason)
        state.job.work_finished_at = None
    return state


@transaction.atomic
def close_unrepaired(*, user: User, job_id: UUID, reason: str) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.CLOSE_UNREPAIRED, note=reason) as event:
        require_text("reason", reason)
        visit = state.active_visit
        if visit and visit.started_at:
            # A visit that the vendor left open counts for its booked length at most.
            latest_end = visit.started_at + visit.booked_period.duration
            save_changes(visit, {"finished_at": min(event.created_at, latest_end)})
        state.job.is_unrepaired = True
        _complete_job(state, event.created_at)
    return state


@transaction.atomic
def rate_vendor(*, user: User, job_id: UUID, rating: int, note: str = "") -> JobState:
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.RATE_VENDOR, note=note):
        state.job.rating = rating
        Vendor.objects.filter(pk=state.assignment.vendor_id).update(
            rating_sum=F("rating_sum") + rating, rating_count=F("rating_count") + 1
        )
        state.assignment.vendor.refresh_from_db(fields=["rating_sum", "rating_count"])
    return state


def _complete_job(state: JobState, completed_at: datetime) -> None:
    state.job.completed_at = completed_at
    withdraw_unstarted_appointments(state, completed_at)
    handle_completed_service(state.job.location_id, state.job.category_id)
