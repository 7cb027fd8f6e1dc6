from datetime import date
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.jobs.enums import JobEventKind
from apps.jobs.models import JobEvent
from apps.jobs.workflow.state import lock_job
from apps.jobs.workflow.transitions import get_change_time, record_change


@transaction.atomic
def change_due_date(*, user: User, job_id: UUID, due_date: date) -> None:
    """Move a plan's job to `due_date`. The caller authorizes `user` for the plan."""
    state = lock_job(user=user, job_id=job_id)
    job = state.job
    job.due_date = due_date
    event = JobEvent(
        job=job,
        kind=JobEventKind.DUE_DATE_CHANGED,
        assignment=job.assignment,
        actor=user,
        created_at=get_change_time(job),
    )
    record_change(state, event)
