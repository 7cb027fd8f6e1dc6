from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils.translation import get_language

from apps.common.models import BaseModel

DELIVERY_ORDER = ("-is_urgent", "failure_count", "created_at")


class QueuedEmail(BaseModel):
    """An e-mail that the mail server has not accepted yet. Delivery deletes it."""

    recipient = models.EmailField()
    subject = models.TextField()
    paragraphs = ArrayField(models.TextField())
    code = models.CharField(max_length=40, blank=True)
    link_label = models.TextField(blank=True)
    # The deep link's path after `pilotlight://`.
    link_path = models.TextField(blank=True)
    language = models.CharField(max_length=2, default=get_language)
    # Sent before all others.
    is_urgent = models.BooleanField(default=False, db_default=False)
    failure_count = models.PositiveSmallIntegerField(default=0, db_default=0)
    # Null until the first failure.
    retry_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=DELIVERY_ORDER, name="email_delivery_order")]


class BouncedEmail(BaseModel):
    """Records that the QueuedEmail with the same ID could not be delivered."""
