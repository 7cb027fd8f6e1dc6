from django.db import models

from apps.common.models import BaseModel
from apps.files.models import Upload
from apps.jobs.enums import AttachmentPurpose
from apps.jobs.models.appointment import Appointment
from apps.jobs.models.job import Job
from apps.jobs.models.priced_documents import Quote


class Attachment(BaseModel):
    """A photo of the request or of a quote, or a photo or certificate of one visit."""

    job = models.ForeignKey(Job, models.PROTECT, related_name="attachments")
    appointment = models.ForeignKey(
        Appointment, models.PROTECT, null=True, related_name="+", db_index=False
    )
    quote = models.ForeignKey(
        Quote, models.PROTECT, null=True, related_name="+", db_index=False
    )
    upload = models.ForeignKey(Upload, models.PROTECT, related_name="job_attachments")
    purpose = models.CharField(max_length=13, choices=AttachmentPurpose)
    position = models.PositiveSmallIntegerField(default=0)
