"""Sets a job's technician, and reads earlier ones from its events."""

from datetime import datetime
from uuid import UUID

from apps.accounts.models import User
from apps.common.locks import acquire_shared_row_lock
from apps.jobs.models import Job, JobEvent


def set_technician(event: JobEvent, technician: User | None) -> None:
    """Change the technician of `event.job`, inside the `apply_transition` block."""
    if event.job.technician != technician:
        event.previous_technician = event.job.technician
        event.job.technician = technician
        event.job.clear_arrival_estimate()


def set_actor_as_default_technician(event: JobEvent) -> None:
    """Make `event.actor`, an office user, the technician if the job has none."""
    if event.actor is None or event.job.technician_id is not None:
        return
    # The lock orders this change with a concurrent removal of the actor.
    acquire_shared_row_lock(User, event.actor.id)
    if User.objects.filter(pk=event.actor.id, is_active=True).exists():
        set_technician(event, event.actor)


def get_technician_id_at(job: Job, time: datetime) -> UUID | None:
    """Return the ID of the user who was the technician of `job` at `time`."""
    events = job.events.filter(created_at__lte=time).order_by("-created_at")
    return events.values_list("technician_id", flat=True).first()
