"""Who may report a visit's start or finish, when the job has changed since."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.errors import ApiError, ConflictError, NotFoundError
from apps.common.permissions import Permission, require_permission
from apps.jobs.enums import JobEventKind, JobStatus
from apps.jobs.models import Assignment, Job, JobEvent
from apps.jobs.services.visit_times import validate_occurred_at
from apps.jobs.technicians import get_technician_id_at
from apps.jobs.workflow.state import JobState, lock_job


class JobAccessRevokedError(ApiError):
    """A 404 with its reason, for a user who once had the job."""

    status = HTTPStatus.NOT_FOUND


def lock_job_for_report(
    *, user: User, job_id: UUID, occurred_at: datetime | None
) -> JobState:
    """Like `lock_job`, but also for the user who was the technician at `occurred_at`.

    Check `can_see_job` before returning any of the state to `user`.
    """
    if occurred_at is None:
        return lock_job(user=user, job_id=job_id)
    try:
        state = lock_job(user=user, job_id=job_id)
    except NotFoundError:
        if not _has_had_job(user, job_id):
            raise
        state = _lock_revoked_job(user, job_id, occurred_at)
    require_permission(user, Permission.PERFORM_WORK)
    _require_open_job(user, state.job)
    validate_occurred_at(state, occurred_at)
    return state


def can_see_job(user: User, job: Job) -> bool:
    return user.access_scope.includes(job.get_ownership(job.assignment))


def _has_had_job(user: User, job_id: UUID) -> bool:
    if user.vendor_id is None:
        return False
    if user.is_technician:
        return JobEvent.objects.filter(job=job_id, technician=user).exists()
    return Assignment.objects.filter(
        job=job_id, vendor=user.vendor_id, accepted_at__isnull=False
    ).exists()


def _lock_revoked_job(user: User, job_id: UUID, occurred_at: datetime) -> JobState:
    state = lock_job(user=None, job_id=job_id)
    if state.job.vendor_id != user.vendor_id:
        raise JobAccessRevokedError(
            "job_reassigned", _("This job is no longer with your company.")
        )
    if get_technician_id_at(state.job, occurred_at) != user.id:
        raise JobAccessRevokedError(
            "technician_changed", _("Your office had already taken you off this job.")
        )
    state.user = user
    return state


def _require_open_job(user: User, job: Job) -> None:
    if job.status == JobStatus.CANCELLED:
        raise ConflictError("job_cancelled", _describe_cancellation(user, job))
    if job.completed_at:
        raise ConflictError(
            "job_closed", _("This job was closed before your report arrived.")
        )


def _describe_cancellation(user: User, job: Job) -> str:
    if not can_see_job(user, job):
        return _("This job was canceled.")
    event = job.events.get(kind=JobEventKind.JOB_CANCELLED)
    return _("This job was canceled: %(reason)s") % {"reason": event.note}
