"""Equipment warnings: an open job, an active warranty or a recent repair."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Case, F, OuterRef, Q, QuerySet, Subquery, When
from django.utils import timezone

from apps.accounts.models import User
from apps.common.access import Ownership
from apps.common.filters import FilterValues
from apps.common.roles import Role
from apps.equipment.filters import EquipmentWarningsFilterSet
from apps.jobs.callbacks import (
    get_callback_repairs,
    get_recent_repairs,
    is_routine_job,
)
from apps.jobs.models import Job
from apps.jobs.selectors import get_open_jobs
from apps.jobs.warranties import get_job_warranty_end, get_valid_warranty_end
from apps.organisations.models import Equipment

# With the location first, PostgreSQL stops scanning equipment when a page is full.
WARNING_ORDER_KEY = ("location_name", "location_id", "id")

# A row of `_select_job_rows`.
JobRow = dict[str, Any]


@dataclass(frozen=True)
class EquipmentWarnings:
    equipment_id: UUID
    open_job: JobRow | None = None
    # Null unless the warranty applies.
    warranty_ends_on: date | None = None
    recent_repair: JobRow | None = None


def get_equipment_with_warnings(
    *, user: User, filters: FilterValues
) -> QuerySet[Equipment, Any]:
    """Return the input rows of `list_warnings` that are visible to `user`."""
    equipment_list = Equipment.objects.restrict(user).filter(
        EquipmentWarningsFilterSet.build_condition(filters, user), is_archived=False
    )
    now = timezone.now()
    # A location's date can be a day behind UTC. `list_warnings` applies the exact one.
    earliest_local_date = now.date() - timedelta(days=1)
    rows = equipment_list.values(
        "id",
        "location_id",
        "warranty_ends_on",
        location_name=F("location__name"),
        timezone=F("location__timezone"),
        open_job_id=_build_first_job_id(get_open_jobs()),
        repair_id=_build_first_job_id(get_recent_repairs(requested_at=now)),
    )
    return rows.filter(
        Q(warranty_ends_on__gte=earliest_local_date)
        | Q(open_job_id__isnull=False)
        | Q(repair_id__isnull=False)
    )


def list_warnings(equipment_list: Sequence[dict[str, Any]]) -> list[EquipmentWarnings]:
    """Return the warnings for a request made now, for each of `equipment_list`."""
    now = timezone.now()
    job_ids = {
        equipment[key]
        for equipment in equipment_list
        for key in ("open_job_id", "repair_id")
    }
    jobs = _select_job_rows(Job.objects.filter(pk__in=job_ids), now)
    jobs_by_id = {job["id"]: job for job in jobs}
    return [
        EquipmentWarnings(
            equipment_id=equipment["id"],
            open_job=jobs_by_id.get(equipment["open_job_id"]),
            warranty_ends_on=get_valid_warranty_end(
                equipment["warranty_ends_on"],
                requested_on=timezone.localdate(now, ZoneInfo(equipment["timezone"])),
            ),
            recent_repair=jobs_by_id.get(equipment["repair_id"]),
        )
        for equipment in equipment_list
    ]


def get_job_warnings(
    *, user: User, job: Job, equipment: Equipment
) -> EquipmentWarnings:
    """Return the warnings for `job`. A vendor `user` sees only its own repair."""
    if is_routine_job(job):
        return EquipmentWarnings(equipment.id)
    warranty_ends_on = get_job_warranty_end(job)
    repair = _select_job_rows(get_callback_repairs(job), job.created_at).first()
    if repair and not user.access_scope.includes(
        Ownership(
            job.organisation_id,
            job.location_id,
            repair["vendor_id"],
            repair["technician_id"],
        )
    ):
        repair = None
    if repair and user.is_technician:
        repair["amount"] = None
    if user.role == Role.VENDOR:
        return EquipmentWarnings(equipment.id, None, warranty_ends_on, repair)
    other_jobs = get_open_jobs().filter(equipment=equipment).exclude(pk=job.pk)
    other_job = _select_job_rows(other_jobs, job.created_at).first()
    return EquipmentWarnings(equipment.id, other_job, warranty_ends_on, repair)


def _build_first_job_id(jobs: QuerySet[Job]) -> Subquery:
    """Return an Equipment annotation: the ID of its first job in `jobs`."""
    return Subquery(jobs.filter(equipment=OuterRef("pk")).values("id")[:1])


def _select_job_rows(jobs: QuerySet[Job], requested_at: datetime) -> QuerySet[Job, Any]:
    return jobs.values(
        "id",
        "job_number",
        "description",
        "created_at",
        "work_finished_at",
        "amount",
        "vendor_id",
        "technician_id",
        vendor_name=F("vendor__name"),
        valid_guarantee_end=Case(
            When(guaranteed_until__gte=requested_at, then="guaranteed_until")
        ),
    )
