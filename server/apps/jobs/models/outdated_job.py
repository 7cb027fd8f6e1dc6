from django.db import models

from apps.jobs.models.job import Job


class OutdatedJob(models.Model):
    """A queue entry for a job that a rename has not reached yet."""

    # Checking a constraint would lock every job in the rename's transaction.
    job = models.ForeignKey(
        Job, models.DO_NOTHING, related_name="+", db_constraint=False, db_index=False
    )
