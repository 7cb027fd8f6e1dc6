"""A rate card's vendor is eligible for a job if it matches both filters."""

from django.db.models import Q

from apps.accounts.selectors import build_office_user_check
from apps.jobs.enums import Urgency
from apps.jobs.models import Job
from apps.vendor_preferences.selectors import (
    ApplicablePreferences,
    get_applicable_preferences,
)
from apps.vendors.selectors import build_local_rate_card_filter


def get_job_preferences(job: Job) -> ApplicablePreferences:
    return get_applicable_preferences(
        organisation_id=job.organisation_id,
        location_id=job.location_id,
        category_group=job.category.group,
    )


def build_coverage_filter(job: Job, preferences: ApplicablePreferences) -> Q:
    """Match the vendors that serve the postcode of `job`, or are preferred for it."""
    preferred_ids = [preferences.location_vendor_id, preferences.organisation_vendor_id]
    is_local = build_local_rate_card_filter(job.location.postcode)
    return is_local | Q(vendor__in=preferred_ids)


def build_availability_filter(job: Job, preferences: ApplicablePreferences) -> Q:
    """Match the vendors that can take `job` today, wherever it is."""
    today = job.location.get_local_date()
    is_available = (
        Q(build_office_user_check())
        & ~Q(vendor__in=preferences.blocked_vendor_ids)
        & ~Q(vendor__in=job.assignments.values("vendor"))
        & ~Q(vendor__in=job.declined_vendor_ids)
        & ~Q(vendor__unavailable_until__gte=today)
        & ~Q(vendor__insurance_expires_on__lt=today)
    )
    if job.urgency == Urgency.EMERGENCY:
        return is_available & Q(vendor__accepts_emergencies=True)
    return is_available
