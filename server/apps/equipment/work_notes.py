"""Work notes from earlier jobs on the same equipment, for the assigned vendor."""

import re
from dataclasses import dataclass
from datetime import datetime

from apps.jobs.models import Appointment, Job

MAX_NOTE_COUNT = 10

NUMBER = r"\d(?:[\d.,]{0,12}\d)?"
CURRENCY = (
    r"[$€£¥]|(?<![a-z])(?:usd|cad|mxn|eur|gbp|dollars|dólares|pesos|euros)(?![a-z])"
)
PRICE = re.compile(rf"(?:{CURRENCY}) ?{NUMBER}|{NUMBER} ?(?:{CURRENCY})(?! ?\d)", re.I)
REDACTION = "[…]"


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
        .select_related("job__category", "vendor")
        .order_by("-finished_at")
    )
    return [
        WorkNote(
            visit_start=visit.started_at or visit.start,
            category_name=visit.job.category.name,
            text=(
                visit.work_note
                if visit.vendor_id == job.vendor_id
                else _redact_note(visit)
            ),
        )
        for visit in visits[:MAX_NOTE_COUNT]
    ]


def _redact_note(visit: Appointment) -> str:
    """Return the note of `visit` without the vendor's name or any price."""
    vendor_name = re.compile(rf"(?<!\w){re.escape(visit.vendor.name)}(?!\w)", re.I)
    return PRICE.sub(REDACTION, vendor_name.sub(REDACTION, visit.work_note))
