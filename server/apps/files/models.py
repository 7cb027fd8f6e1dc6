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
    # SHA-256 of the received bytes. Distinguishes a replay from a reused `client_id`.
    content_hash = models.CharField(max_length=64, default="")
    kind = models.CharField(max_length=10, choices=UploadKind)
    file = models.FileField()
    thumbnail = models.FileField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["owner", "client_id"], name="upload_client_id_unique"
            )
        ]
