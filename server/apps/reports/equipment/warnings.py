"""What to know before paying for a call-out: an open job, a warranty, a repair."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.common.queries import get_by_id
from apps.common.roles import Role
from apps.jobs.enums import UNSTARTED_STATUSES, JobStatus
from apps.jobs.listing.filters import build_status_filter
from apps.jobs.models import Job
from apps.jobs.selectors import build_visibility_filter
from apps.organisations.models import Equipment
from apps.organisations.selectors import get_visible_equipment, get_visible_locations
from apps.reports.equipment.callbacks import (
    find_callback_repair,
    get_recent_repairs,
    is_routine_job,
)

# After the work only the bill is open, and a new fault is no longer a duplicate.
OPEN_STATUSES = (*UNSTARTED_STATUSES, JobStatus.IN_PROGRESS)

_LISTED_JOB_COLUMNS = (
    "equipment",
    "job_number",
    "description",
    "created_at",
    "completed_at",
    "amount",
    "vendor__name",
)


@dataclass(frozen=True)
class EquipmentWarnings:
    equipment_id: UUID
    open_job: Job | None = None
    # Null unless the warranty applies.
    warranty_ends_on: date | None = None
    recent_repair: Job | None = None


def get_units_with_warnings(
    *, user: User, location_id: UUID | None = None
) -> QuerySet[Equipment]:
    units = get_visible_equipment(user=user).filter(is_archived=False)
    if location_id:
        location = get_by_id(get_visible_locations(user=user), location_id)
        units = units.filter(location=location)
    now = timezone.now()
    # A location's date can be a day behind UTC. `list_warnings` applies the exact one.
    earliest_local_date = now.date() - timedelta(days=1)
    # PostgreSQL may run a subquery once for all units, so it needs the organisation.
    is_for_unit = Q(build_visibility_filter(user), equipment=OuterRef("pk"))
    units = units.select_related("location").only(
        "warranty_ends_on", "location__timezone"
    )
    return units.filter(
        Q(warranty_ends_on__gte=earliest_local_date)
        | Exists(_get_open_jobs().filter(is_for_unit))
        | Exists(get_recent_repairs(before=now).filter(is_for_unit))
    )


def list_warnings(units: Sequence[Equipment]) -> list[EquipmentWarnings]:
    """Return the warnings for a request made now about each of `units`."""
    now = timezone.now()
    open_jobs = _get_first_job_by_unit_id(_get_open_jobs(), units)
    repairs = _get_first_job_by_unit_id(get_recent_repairs(before=now), units)
    return [
        EquipmentWarnings(
            equipment_id=unit.id,
            open_job=open_jobs.get(unit.id),
            warranty_ends_on=_get_warranty_end(unit, requested_at=now),
            recent_repair=repairs.get(unit.id),
        )
        for unit in units
    ]


def get_job_warnings(*, user: User, job: Job, unit: Equipment) -> EquipmentWarnings:
    """Return the warnings for `job`. A vendor learns only of its own repair."""
    if is_routine_job(job):
        return EquipmentWarnings(unit.id)
    warranty_ends_on = _get_warranty_end(unit, requested_at=job.created_at)
    repair = find_callback_repair(job)
    if user.role == Role.VENDOR:
        own_repair = repair if repair and repair.vendor_id == user.vendor_id else None
        return EquipmentWarnings(unit.id, None, warranty_ends_on, own_repair)
    other_job = _get_open_jobs().filter(equipment=unit).exclude(pk=job.pk).first()
    return EquipmentWarnings(unit.id, other_job, warranty_ends_on, repair)


def _get_open_jobs() -> QuerySet[Job]:
    return Job.objects.filter(build_status_filter(OPEN_STATUSES)).order_by(
        "-created_at"
    )


def _get_first_job_by_unit_id(
    jobs: QuerySet[Job], units: Sequence[Equipment]
) -> dict[UUID | None, Job]:
    unit_jobs = (
        jobs.filter(equipment__in=units)
        .select_related("vendor")
        .only(*_LISTED_JOB_COLUMNS)
    )
    return {job.equipment_id: job for job in unit_jobs.reverse()}


def _get_warranty_end(unit: Equipment, *, requested_at: datetime) -> date | None:
    requested_on = timezone.localdate(requested_at, unit.location.zone)
    if unit.warranty_ends_on and requested_on <= unit.warranty_ends_on:
        return unit.warranty_ends_on
    return None
