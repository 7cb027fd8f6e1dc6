from django.db import models

from apps.jobs.enums import Urgency


class DispatchRule(models.Model):
    """The coordinators' setting for one urgency. Without a row, it has its default."""

    urgency = models.CharField(primary_key=True, max_length=10, choices=Urgency)
    # From the request until the best match is assigned. Null is never.
    delay_minutes = models.PositiveIntegerField(null=True)
