from typing import Any

from django.conf import settings
from django.db.models import Count, QuerySet, Window

from apps.accounts.models import User
from apps.jobs.awaited_steps import is_waiting_for
from apps.jobs.contacts import PLATFORM_NAME, Contact, get_awaited_contact
from apps.jobs.enums import OPEN_STATUSES, Urgency
from apps.jobs.listing.filters import build_status_filter
from apps.jobs.listing.selectors import get_job_summaries
from apps.jobs.models import Job

MAX_EMERGENCY_COUNT = 3
# An emergency is open until the restaurant confirms the work.


def summarize_emergencies(jobs: QuerySet[Job], *, user: User) -> dict[str, Any]:
    """Return the count of open emergencies in `jobs`, and the newest with contacts."""
    newest_jobs = list(
        jobs.filter(build_status_filter(OPEN_STATUSES), urgency=Urgency.EMERGENCY)
        .select_related("location", "created_by", "technician", "assignment__vendor")
        .annotate(total_count=Window(Count("*")))
        .order_by("-created_at", "-job_number")[:MAX_EMERGENCY_COUNT]
    )
    job_ids = [job.id for job in newest_jobs]
    summaries = get_job_summaries(user=user).filter(id__in=job_ids)
    summary_by_id = {summary["id"]: summary for summary in summaries}
    return {
        "emergency_count": newest_jobs[0].total_count if newest_jobs else 0,
        "emergencies": [
            {"job": summary_by_id[job.id], "contact": _get_contact(job, user=user)}
            for job in newest_jobs
        ],
    }


def _get_contact(job: Job, *, user: User) -> Contact | None:
    """Return the awaited party unless it is `user`, else the vendor, else support."""
    contacts: list[Contact | None] = []
    if not is_waiting_for(job, user):
        contacts.append(get_awaited_contact(job, has_site_access=True))
    if job.assignment:
        vendor = job.assignment.vendor
        contacts.append(Contact(vendor.name, vendor.phone))
    contacts.append(Contact(PLATFORM_NAME, settings.SUPPORT_PHONE))
    for contact in contacts:
        if contact and contact.phone and contact.phone != user.phone:
            return contact
    return None
