from apps.accounts.models import User
from apps.common.roles import AccessLevel
from apps.jobs.enums import DispatchHoldReason, JobStatus, Urgency
from apps.jobs.models import Job
from apps.jobs.models.job_indexes import IS_CURRENT
from apps.jobs.warranties import get_job_warranty_end

MAX_ATTEMPT_COUNT = 3
MAX_NEW_ORGANISATION_JOB_COUNT = 2


def find_hold_reason(job: Job, *, has_candidate: bool) -> DispatchHoldReason | None:
    """Return why the unclaimed `job` needs a coordinator, if it does."""
    if job.organisation.is_suspended:
        return DispatchHoldReason.ORGANISATION_SUSPENDED
    if job.assignments.values("vendor").distinct().count() >= MAX_ATTEMPT_COUNT:
        return DispatchHoldReason.ATTEMPTS_EXHAUSTED
    if job.urgency != Urgency.EMERGENCY and get_job_warranty_end(job):
        return DispatchHoldReason.UNDER_WARRANTY
    if not _has_verified_owner(job):
        return DispatchHoldReason.EMAIL_UNVERIFIED
    if _is_at_new_organisation_limit(job):
        return DispatchHoldReason.NEW_ORGANISATION_LIMIT
    return None if has_candidate else DispatchHoldReason.NO_ELIGIBLE_VENDOR


def _has_verified_owner(job: Job) -> bool:
    return User.objects.filter(
        organisation_id=job.organisation_id,
        access_level=AccessLevel.OWNER,
        is_active=True,
        is_email_verified=True,
    ).exists()


def _is_at_new_organisation_limit(job: Job) -> bool:
    jobs = Job.objects.filter(organisation_id=job.organisation_id)
    # Without the filter and order on `spent_on`, PostgreSQL may scan the whole table.
    paid_jobs = jobs.filter(
        status=JobStatus.PAID, is_no_charge=False, spent_on__isnull=False
    )
    if paid_jobs.order_by("spent_on").values("id").first():
        return False
    dispatched_jobs = jobs.filter(IS_CURRENT, assignment__dispatch_reason__isnull=False)
    return dispatched_jobs.count() >= MAX_NEW_ORGANISATION_JOB_COUNT
