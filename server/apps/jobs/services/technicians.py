"""A user's row is locked before any job's, so a removed user never keeps a job."""

from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import InvalidFieldError, NotFoundError
from apps.common.locks import acquire_shared_row_lock
from apps.jobs.enums import OPEN_STATUSES, JobAction, JobEventKind
from apps.jobs.models import Job
from apps.jobs.models.job_indexes import IS_CURRENT
from apps.jobs.technicians import set_technician
from apps.jobs.workflow.state import JobState, load_job, lock_job
from apps.jobs.workflow.transitions import apply_transition, check_transition


@transaction.atomic
def assign_technician(
    *,
    user: User,
    job_id: UUID,
    technician_id: UUID | None,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> JobState:
    """Give `job_id` to the user `technician_id` of its vendor, or to nobody."""
    technician = _lock_colleague(user, technician_id) if technician_id else None
    state = lock_job(user=user, job_id=job_id)
    check_transition(state, JobAction.ASSIGN_TECHNICIAN)
    if technician_id and technician is None:
        raise NotFoundError
    if technician and not technician.is_active:
        message = _("That person has left your team. Choose someone else.")
        raise InvalidFieldError("user_id", message)
    if technician_id != state.job.technician_id:
        require_expected_values(state.job, expected_values)
        _change_technician(state, technician)
    return state


def release_technician_jobs(*, technician: User) -> None:
    """Remove `technician`, whose row the caller has locked, from their open jobs."""
    jobs = (
        Job.objects.select_for_update(no_key=True)
        .filter(IS_CURRENT, technician=technician, status__in=OPEN_STATUSES)
        .order_by("id")
    )
    for job_id in jobs.values_list("id", flat=True):
        _change_technician(load_job(user=None, job_id=job_id), None)


def _lock_colleague(user: User, colleague_id: UUID) -> User | None:
    if user.vendor_id is None:
        return None
    # Shared, because `set_actor_as_default_technician` takes it after the job's lock.
    acquire_shared_row_lock(User, colleague_id)
    return User.objects.filter(vendor=user.vendor_id, pk=colleague_id).first()


def _change_technician(state: JobState, technician: User | None) -> None:
    with apply_transition(state, JobAction.ASSIGN_TECHNICIAN) as event:
        set_technician(event, technician)
        if technician is None:
            event.kind = JobEventKind.TECHNICIAN_REMOVED
