from django.db import models

from apps.accounts.models import User
from apps.common.access import AccessPaths, RestrictedQuerySet
from apps.common.models import BaseModel
from apps.jobs.enums import Urgency
from apps.jobs.models import Job
from apps.organisations.models import Organisation
from apps.vendors.models import Vendor


class DispatchRule(models.Model):
    """The coordinators' setting for one urgency. Without a row, it has its default."""

    urgency = models.CharField(primary_key=True, max_length=10, choices=Urgency)
    # From the request until the best match is assigned. Null is never.
    delay_minutes = models.PositiveIntegerField(null=True)


class CoordinatorNote(BaseModel):
    """A note on exactly one job, organisation or vendor."""

    job = models.ForeignKey(Job, models.CASCADE, null=True, related_name="+")
    organisation = models.ForeignKey(
        Organisation, models.CASCADE, null=True, related_name="+"
    )
    vendor = models.ForeignKey(Vendor, models.CASCADE, null=True, related_name="+")
    author = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    text = models.TextField()

    # Without a path to any party, only coordinators have access.
    access_paths = AccessPaths()
    objects = RestrictedQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(job__isnull=False, organisation=None, vendor=None)
                | models.Q(job=None, organisation__isnull=False, vendor=None)
                | models.Q(job=None, organisation=None, vendor__isnull=False),
                name="coordinator_note_one_subject",
            )
        ]
