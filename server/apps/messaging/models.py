from typing import Self

from django.db import models

from apps.accounts.models import User
from apps.common.access import JOB_RECORD_PATHS
from apps.common.models import BaseModel
from apps.files.models import Upload
from apps.jobs.models import Assignment, Job

MAX_TEXT_LENGTH = 2000


class MessageQuerySet(models.QuerySet["Message"]):
    def restrict(self, user: User) -> Self:
        """Keep the rows in scope, and the shared ones of a vendor's accepted jobs."""
        scope = user.access_scope
        is_visible = scope.build_filter(JOB_RECORD_PATHS)
        if scope.vendor_id:
            accepted_job = Job.objects.restrict(user).filter(
                id=models.OuterRef("job"), accepted_at__isnull=False
            )
            is_visible |= models.Q(
                models.Exists(accepted_job), is_shared_with_vendor=True
            )
        return self.filter(is_visible)


class Message(BaseModel):
    job = models.ForeignKey(
        Job, models.PROTECT, related_name="messages", db_index=False
    )
    # The job's assignment when the message was sent. Its vendor may read it.
    assignment = models.ForeignKey(
        Assignment, models.PROTECT, null=True, related_name="+", db_index=False
    )
    # Lets any other vendor read it too, once that vendor has accepted the job.
    is_shared_with_vendor = models.BooleanField(default=False, db_default=False)
    author = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    client_id = models.UUIDField()
    text = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    photo = models.ForeignKey(Upload, models.PROTECT, null=True, related_name="+")

    objects = MessageQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["author", "client_id"], name="message_client_id_unique"
            )
        ]
        indexes = [
            models.Index(fields=["job", "created_at", "id"], name="message_order")
        ]
