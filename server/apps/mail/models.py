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
    # If set, the e-mail waits for EMAIL_DIGEST_DELAY, and is merged with the
    # recipient's others of this `digest_subject`. Contains {count}.
    digest_subject = models.TextField(blank=True, default="", db_default="")
    digest_line = models.TextField(blank=True, default="", db_default="")
    failure_count = models.PositiveSmallIntegerField(default=0, db_default=0)
    # The earliest time of the next attempt. Null means at once.
    retry_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=DELIVERY_ORDER, name="email_delivery_order")]


class BouncedEmail(BaseModel):
    """Records that the QueuedEmail with the same ID could not be delivered."""
