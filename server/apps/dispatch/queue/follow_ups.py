from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import InvalidFieldError
from apps.common.failures import isolate_failure
from apps.common.permissions import Permission, require_permission
from apps.common.queries import save_changes
from apps.dispatch.queue.changes import save_private_change
from apps.jobs.models import Job
from apps.jobs.notifications import send_job_notification
from apps.jobs.workflow.state import JobState, lock_job


@transaction.atomic
def set_follow_up(
    *,
    user: User,
    job_id: UUID,
    follow_up_at: datetime | None = None,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> JobState:
    """Remind `user` of the job at `follow_up_at`. None clears the follow-up."""
    state = lock_job(user=user, job_id=job_id)
    require_permission(user, Permission.DISPATCH_JOBS)
    job = state.job
    require_expected_values(job, expected_values)
    if follow_up_at and follow_up_at <= timezone.now():
        raise InvalidFieldError("follow_up_at", _("That time has passed."))
    job.follow_up_at = follow_up_at
    job.follow_up_recipient = user if follow_up_at else None
    save_private_change(job)
    return state


def send_follow_up_reminders() -> None:
    for job_id in _get_jobs_to_remind().values_list("id", flat=True):
        with isolate_failure("Follow-up reminder failed for job %s", job_id):
            _send_follow_up_reminder(job_id)


def _get_jobs_to_remind() -> QuerySet[Job]:
    return Job.objects.filter(
        follow_up_at__lte=timezone.now(), follow_up_recipient__isnull=False
    )


@transaction.atomic
def _send_follow_up_reminder(job_id: UUID) -> None:
    job = _get_jobs_to_remind().select_for_update(no_key=True).filter(id=job_id).first()
    if job:
        send_job_notification("follow_up_due", job, None)
        save_changes(job, {"follow_up_recipient": None})
