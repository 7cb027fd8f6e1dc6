from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.common.failures import isolate_failure
from apps.common.queries import save_changes
from apps.jobs.models import Job
from apps.jobs.notifications import send_job_notification


def send_stall_reminders() -> None:
    """Notify the awaited party of each stalled job, once for each stalled step."""
    for job_id in _get_jobs_to_remind().values_list("id", flat=True):
        with isolate_failure("Stall reminder failed for job %s", job_id):
            _send_stall_reminder(job_id)


def _get_jobs_to_remind() -> QuerySet[Job]:
    return Job.objects.filter(stalls_at__lte=timezone.now(), is_stall_reminded=False)


@transaction.atomic
def _send_stall_reminder(job_id: UUID) -> None:
    job = _get_jobs_to_remind().select_for_update(no_key=True).filter(id=job_id).first()
    if job is None:
        return
    save_changes(job, {"is_stall_reminded": True})
    send_job_notification("job_stalled", job, job.assignment)
