"""One location's inspection record, with the visits and certificates behind it."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.db.models import Prefetch, Q
from django.utils.timezone import localdate

from apps.accounts.models import User
from apps.catalog.models import ServiceCategory
from apps.catalog.selectors import get_categories
from apps.common.roles import Role
from apps.files.models import Upload
from apps.jobs.enums import AttachmentPurpose
from apps.jobs.models import Attachment
from apps.jobs.selectors import IS_SERVICE_DONE
from apps.maintenance.history import IS_OPEN_JOB
from apps.maintenance.inspections.summaries import (
    INSPECTED_CATEGORY_SLUGS,
    InspectionSummary,
    ServiceState,
    get_inspection_summaries,
)
from apps.maintenance.selectors import get_running_plans
from apps.organisations.models import Location
from apps.organisations.selectors import get_location

# Municipal codes ask for grease manifests to be kept this long.
HISTORY_DURATION = relativedelta(years=3)

IS_INSPECTED = Q(category__slug__in=INSPECTED_CATEGORY_SLUGS)


@dataclass(frozen=True)
class ServiceEntry:
    # The ID of the job, or of the ExternalService when `job_number` is None.
    id: UUID
    category_id: UUID
    done_on: date
    provider_name: str
    certificates: list[Upload]
    job_number: int | None = None
    is_recorded_by_coordinator: bool = False


@dataclass(frozen=True)
class InspectionItem:
    category: ServiceCategory
    state: ServiceState
    # Newest first.
    entries: list[ServiceEntry]
    open_job_id: UUID | None
    plan_id: UUID | None


@dataclass(frozen=True)
class InspectionRecord:
    summary: InspectionSummary
    items: list[InspectionItem]


def get_inspection_record(*, user: User, location_id: UUID) -> InspectionRecord:
    location = get_location(user=user, location_id=location_id)
    [summary] = get_inspection_summaries([location])
    categories = get_categories().in_bulk(INSPECTED_CATEGORY_SLUGS, field_name="slug")
    since = location.get_local_date() - HISTORY_DURATION
    entries = sorted(
        [*_get_job_entries(location, since), *_get_external_entries(location, since)],
        key=lambda entry: entry.done_on,
        reverse=True,
    )
    # The last row of a category, its oldest open job, overwrites the others.
    open_jobs = location.jobs.filter(IS_INSPECTED, IS_OPEN_JOB).order_by("-job_number")
    open_job_ids = dict(open_jobs.values_list("category_id", "id"))
    plans = get_running_plans().filter(IS_INSPECTED, location=location)
    plan_ids = dict(plans.values_list("category_id", "id"))

    def build_item(state: ServiceState) -> InspectionItem:
        category = categories[state.rule.category_slug]
        return InspectionItem(
            category=category,
            state=state,
            entries=[entry for entry in entries if entry.category_id == category.id],
            open_job_id=open_job_ids.get(category.id),
            plan_id=plan_ids.get(category.id),
        )

    return InspectionRecord(summary, [build_item(state) for state in summary.states])


def _get_job_entries(location: Location, since: date) -> Iterator[ServiceEntry]:
    jobs = location.jobs.filter(
        IS_INSPECTED, IS_SERVICE_DONE, work_finished_at__date__gte=since
    ).values("id", "category_id", "work_finished_at", "vendor__name", "job_number")
    certificates = _get_certificates_by_job_id([job["id"] for job in jobs])
    for job in jobs:
        yield ServiceEntry(
            id=job["id"],
            category_id=job["category_id"],
            done_on=localdate(job["work_finished_at"], location.zone),
            provider_name=job["vendor__name"],
            certificates=certificates[job["id"]],
            job_number=job["job_number"],
        )


def _get_certificates_by_job_id(job_ids: list[UUID]) -> defaultdict[UUID, list[Upload]]:
    attachments = Attachment.objects.filter(
        job__in=job_ids, purpose=AttachmentPurpose.CERTIFICATE
    )
    certificates = defaultdict(list)
    for attachment in attachments.select_related("upload").order_by("position"):
        certificates[attachment.job_id].append(attachment.upload)
    return certificates


def _get_external_entries(location: Location, since: date) -> Iterator[ServiceEntry]:
    services = location.external_services.filter(done_on__gte=since).prefetch_related(
        Prefetch("certificates", Upload.objects.order_by("created_at"))
    )
    for service in services.select_related("recorded_by"):
        yield ServiceEntry(
            id=service.id,
            category_id=service.category_id,
            done_on=service.done_on,
            provider_name=service.provider_name,
            certificates=list(service.certificates.all()),
            is_recorded_by_coordinator=service.recorded_by.role == Role.COORDINATOR,
        )
