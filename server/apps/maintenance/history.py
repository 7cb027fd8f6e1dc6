"""The last completion date of each category, from jobs and ExternalService rows."""

from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from django.db.models import Max, Q
from django.utils.timezone import localdate

from apps.jobs.enums import JobStatus
from apps.jobs.models import Job
from apps.jobs.selectors import IS_SERVICE_DONE
from apps.maintenance.models import ExternalService
from apps.organisations.models import Location

IS_OPEN_JOB = Q(completed_at=None) & ~Q(status=JobStatus.CANCELLED)


def get_last_service_dates(
    locations: Sequence[Location], category_slugs: Collection[str]
) -> dict[UUID, dict[str, date]]:
    """Return the latest local date for each of `locations` and `category_slugs`."""
    is_relevant = Q(location__in=locations, category__slug__in=category_slugs)
    group_key = ("location_id", "category__slug")
    zones = {location.id: location.zone for location in locations}
    dates: dict[UUID, dict[str, date]] = {location.id: {} for location in locations}

    jobs = Job.objects.filter(is_relevant, IS_SERVICE_DONE).values_list(*group_key)
    for location_id, slug, finished_at in jobs.annotate(Max("work_finished_at")):
        dates[location_id][slug] = localdate(finished_at, zones[location_id])

    services = ExternalService.objects.filter(is_relevant).values_list(*group_key)
    for location_id, slug, done_on in services.annotate(Max("done_on")):
        dates[location_id][slug] = max(done_on, dates[location_id].get(slug, done_on))
    return dates
