from django.db import models

from apps.accounts.models import User
from apps.common.access import JOB_RECORD_PATHS, RestrictedQuerySet
from apps.common.models import BaseModel
from apps.files.models import Upload
from apps.jobs.models import Assignment, Job

MAX_TEXT_LENGTH = 2000


class Message(BaseModel):
    job = models.ForeignKey(
        Job, models.PROTECT, related_name="messages", db_index=False
    )
    # The job's assignment when the message was sent. Only its vendor may read it.
    assignment = models.ForeignKey(
        Assignment, models.PROTECT, null=True, related_name="+", db_index=False
    )
    author = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    client_id = models.UUIDField()
    text = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    photo = models.ForeignKey(Upload, models.PROTECT, null=True, related_name="+")

    access_paths = JOB_RECORD_PATHS
    objects = RestrictedQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["author", "client_id"], name="message_client_id_unique"
            )
        ]
        indexes = [
            models.Index(fields=["job", "created_at", "id"], name="message_order")
        ]
