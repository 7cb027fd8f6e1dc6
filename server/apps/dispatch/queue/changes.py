from apps.common.sockets import publish_coordinator_event
from apps.jobs.change_scopes import build_row_event
from apps.jobs.models import Job
from apps.jobs.workflow.transitions import get_change_time


def save_private_change(job: Job) -> None:
    """Save the locked `job` without a JobEvent, and publish only to coordinators."""
    job.updated_at = get_change_time(job)
    job.save()
    publish_coordinator_event(build_row_event(job))
