from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import ConflictError
from apps.common.permissions import Permission, require_permission
from apps.dispatch.queue.changes import save_private_change
from apps.jobs.claims import set_claim
from apps.jobs.enums import JobStatus
from apps.jobs.models import Job
from apps.jobs.workflow.state import JobState, lock_job


@transaction.atomic
def claim_job(
    *, user: User, job_id: UUID, expected_values: ExpectedValues = NO_EXPECTED_VALUES
) -> JobState:
    """Claim a queued job. Replacing a claim needs its holder in `expected_values`."""
    state = lock_job(user=user, job_id=job_id)
    require_permission(user, Permission.DISPATCH_JOBS)
    job = state.job
    if job.status != JobStatus.SUBMITTED:
        raise ConflictError("not_in_queue", _("This job has left the queue."))
    if job.claimed_by_id == user.id:
        return state
    if job.claimed_by and not expected_values:
        message = _("%(name)s already took this job.") % {"name": job.claimed_by.name}
        raise ConflictError("already_claimed", message)
    require_expected_values(job, expected_values)
    set_claim(job, user)
    save_private_change(job)
    return state


@transaction.atomic
def release_claim(
    *, user: User, job_id: UUID, expected_values: ExpectedValues = NO_EXPECTED_VALUES
) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    require_permission(user, Permission.DISPATCH_JOBS)
    require_expected_values(state.job, expected_values)
    if state.job.claimed_by_id:
        set_claim(state.job, None)
        save_private_change(state.job)
    return state


@transaction.atomic
def release_claims_of_inactive_users() -> None:
    jobs = Job.objects.filter(claimed_by__isnull=False, claimed_by__is_active=False)
    for job in jobs.select_for_update(no_key=True, skip_locked=True, of=["self"]):
        set_claim(job, None)
        save_private_change(job)
