from django.db.models import QuerySet

from apps.accounts.models import User
from apps.common.roles import Role
from apps.jobs.enums import JobStatus
from apps.jobs.models import Job


def get_visible_jobs(*, user: User) -> QuerySet[Job]:
    if user.role == Role.COORDINATOR:
        return Job.objects.all()
    if user.role == Role.VENDOR and user.vendor_id:
        return Job.objects.filter(vendor_id=user.vendor_id)
    if user.organisation_id:
        return Job.objects.filter(organisation_id=user.organisation_id)
    return Job.objects.none()


def can_see_site_details(*, user: User, job: Job) -> bool:
    """Decide on a visible job's access notes, staff phones and equipment history."""
    return user.role != Role.VENDOR or (
        job.accepted_at is not None
        and job.completed_at is None
        and job.status != JobStatus.CANCELLED
    )
