from apps.jobs.models.appointment import Appointment
from apps.jobs.models.assignment import Assignment
from apps.jobs.models.attachment import Attachment
from apps.jobs.models.event import JobEvent
from apps.jobs.models.job import Job, JobNumberSequence
from apps.jobs.models.outdated_job import OutdatedJob
from apps.jobs.models.priced_documents import Invoice, PricedDocument, Quote

__all__ = [
    "Appointment",
    "Assignment",
    "Attachment",
    "Invoice",
    "Job",
    "JobEvent",
    "JobNumberSequence",
    "OutdatedJob",
    "PricedDocument",
    "Quote",
]
