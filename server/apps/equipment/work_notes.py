"""Work notes from earlier jobs on the same equipment, for the assigned vendor."""

from dataclasses import dataclass
from datetime import datetime

from apps.equipment.redaction import redact_note
from apps.jobs.models import Appointment, Job

MAX_NOTE_COUNT = 10


@dataclass(frozen=True)
class WorkNote:
    visit_start: datetime
    category_name: str
    text: str


def list_past_work_notes(job: Job) -> list[WorkNote]:
    """Return the notes of other jobs on the equipment of `job`, newest first."""
    visits = (
        Appointment.objects.filter(job__equipment=job.equipment)
        .exclude(job=job)
        .exclude(work_note="")
        .select_related("assignment", "job__category", "vendor")
        .prefetch_related("job__quotes", "job__invoices")
        .order_by("-finished_at")
    )
    return [
        WorkNote(
            visit_start=visit.started_at or visit.start,
            category_name=visit.job.category.name,
            text=(
                visit.work_note
                if visit.vendor_id == job.vendor_id
                else redact_note(visit)
            ),
        )
        for visit in visits[:MAX_NOTE_COUNT]
    ]
