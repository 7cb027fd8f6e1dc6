from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any

from django.conf import settings
from django.db.models import Count, Q, Window

from apps.accounts.models import User
from apps.common.queries import build_residual_filter
from apps.jobs.awaited_steps import is_waiting_for
from apps.jobs.contacts import PLATFORM_NAME, Contact, get_awaited_contact
from apps.jobs.enums import OPEN_STATUSES, Urgency
from apps.jobs.models import Job
from apps.jobs.models.job_indexes import IS_CURRENT

MAX_EMERGENCY_COUNT = 3

# What `_get_contact` reads. Every further column adds to the compilation time.
_CONTACT_FIELDS = (
    "job_number",
    "urgency",
    "next_step",
    "stalls_at",
    "amount",
    "has_payment_notice",
    "location__organisation",
    "location__name",
    "location__phone",
    "created_by__name",
    "created_by__phone",
    "created_by__is_active",
    "created_by__role",
    "created_by__access_level",
    "created_by__organisation",
    "created_by__location_ids",
    "technician__name",
    "technician__phone",
    "assignment__vendor__name",
    "assignment__vendor__phone",
)


def list_newest_emergencies(*, user: User) -> list[Job]:
    """An emergency is listed until the restaurant confirms the work."""
    return list(_select_emergencies().restrict(user)[:MAX_EMERGENCY_COUNT])


@cache
def _select_emergencies() -> Any:
    """Cache the unevaluated query, which is slow to construct."""
    is_open_emergency = Q(status__in=OPEN_STATUSES, urgency=Urgency.EMERGENCY)
    return (
        Job.objects.filter(IS_CURRENT, build_residual_filter(is_open_emergency))
        .select_related("location", "created_by", "technician", "assignment__vendor")
        .only(*_CONTACT_FIELDS)
        .annotate(total_count=Window(Count("*")))
        .order_by("-created_at", "-job_number")
    )


def summarize_emergencies(
    newest_jobs: Sequence[Any], summary_by_number: Mapping[int, Any], *, user: User
) -> dict[str, Any]:
    """Return Home's fields for the `newest_jobs` of `list_newest_emergencies`."""
    return {
        "emergency_count": newest_jobs[0].total_count if newest_jobs else 0,
        "emergencies": [
            {
                "job": summary_by_number[job.job_number],
                "contact": _get_contact(job, user=user),
            }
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
