from django.db import models

from apps.accounts.models import User
from apps.common.models import BaseModel


class UploadKind(models.TextChoices):
    PHOTO = "photo"
    DOCUMENT = "document"


class Upload(BaseModel):
    """A private photo or PDF."""

    owner = models.ForeignKey(User, models.PROTECT, related_name="uploads")
    client_id = models.UUIDField(null=True)
    kind = models.CharField(max_length=10, choices=UploadKind)
    file = models.FileField()
    thumbnail = models.FileField(blank=True)
