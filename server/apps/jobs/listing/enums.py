from django.db import models


class JobSegment(models.TextChoices):
    CURRENT = "current"
    PAST = "past"


class JobOrdering(models.TextChoices):
    NEWEST = "newest"
    # Emergencies first, then the longest wait.
    URGENT = "urgent"
