from django.db.models import Case, F, Q, TextField, Value, When
from django.db.models.functions import Coalesce

from apps.jobs.enums import OPEN_STATUSES


def build_technician_phone(job_prefix: str = "") -> Case:
    """Return `Job.technician_phone` as SQL, for the job at the lookup `job_prefix`."""
    has_shared_phone = Q(
        (f"{job_prefix}status__in", OPEN_STATUSES),
        (f"{job_prefix}technician__phone__gt", ""),
    )
    return Case(
        When(has_shared_phone, then=F(f"{job_prefix}technician__phone")),
        default=Coalesce(f"{job_prefix}vendor__phone", Value("")),
        output_field=TextField(),
    )
