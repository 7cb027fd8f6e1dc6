from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils.translation import get_language

from apps.common.models import BaseModel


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
