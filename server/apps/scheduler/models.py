from django.db import models


class Heartbeat(models.Model):
    """One row, which holds the time of the last run of the minutely steps."""

    recorded_at = models.DateTimeField()
