from dataclasses import dataclass
from datetime import date
from uuid import UUID

from apps.accounts.models import User
from apps.common.errors import NotFoundError
from apps.common.queries import get_by_id
from apps.common.roles import Role
from apps.equipment.advice import ReplacementAdvice, get_quote_advice
from apps.equipment.warnings import EquipmentWarnings, get_job_warnings
from apps.equipment.work_notes import WorkNote, list_past_work_notes
from apps.jobs.models import Job
from apps.jobs.selectors import can_see_site_details


@dataclass(frozen=True)
class ServiceRecord:
    installed_on: date | None
    warranty_ends_on: date | None
    data_plate_photo_id: UUID | None
    work_notes: list[WorkNote]


@dataclass(frozen=True)
class JobEquipmentReport:
    warnings: EquipmentWarnings
    # None for a vendor, because it contains other vendors' prices.
    advice: ReplacementAdvice | None = None
    # Only for the vendor, from acceptance until completion.
    service_record: ServiceRecord | None = None


def get_job_equipment_report(*, user: User, job_id: UUID) -> JobEquipmentReport:
    """Return the equipment details of `job_id` that are visible to `user`."""
    jobs = Job.objects.restrict(user).select_related(
        "category", "location", "equipment__category", "equipment__location"
    )
    job = get_by_id(jobs, job_id)
    equipment = job.equipment
    if equipment is None:
        raise NotFoundError
    warnings = get_job_warnings(user=user, job=job, equipment=equipment)
    if user.role != Role.VENDOR:
        return JobEquipmentReport(
            warnings, advice=get_quote_advice(job=job, equipment=equipment)
        )
    if not can_see_site_details(user=user, job=job):
        return JobEquipmentReport(warnings)
    service_record = ServiceRecord(
        installed_on=equipment.installed_on,
        warranty_ends_on=equipment.warranty_ends_on,
        data_plate_photo_id=equipment.data_plate_photo_id,
        work_notes=list_past_work_notes(job),
    )
    return JobEquipmentReport(warnings, service_record=service_record)
