from django.db import models

from apps.common.models import BaseModel
from apps.jobs.enums import DispatchReason, ReturnReason
from apps.jobs.models.job import Job
from apps.vendors.models import RateCard, Rates, Vendor


class Assignment(BaseModel, Rates):
    """One vendor's period on a job, with a copy of its rates at the start."""

    job = models.ForeignKey(Job, models.PROTECT, related_name="assignments")
    vendor = models.ForeignKey(Vendor, models.PROTECT, related_name="assignments")
    rate_card = models.ForeignKey(
        RateCard, models.SET_NULL, null=True, related_name="+"
    )
    # Null unless a dispatch rule made the assignment.
    dispatch_reason = models.CharField(max_length=24, choices=DispatchReason, null=True)
    acceptance_deadline = models.DateTimeField()
    accepted_at = models.DateTimeField(null=True)
    # Set when the job returns to the queue, which ends the vendor's access.
    ended_at = models.DateTimeField(null=True)
    end_reason = models.CharField(max_length=10, choices=ReturnReason, null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["job"],
                condition=models.Q(ended_at__isnull=True),
                name="assignment_one_current",
            )
        ]
        indexes = [
            models.Index(
                fields=["vendor", "ended_at"],
                condition=models.Q(ended_at__isnull=False),
                name="assignment_vendor_ended",
            ),
            models.Index(
                fields=["job"],
                condition=models.Q(accepted_at__isnull=False, ended_at__isnull=False),
                include=["vendor"],
                name="assignment_accepted_ended",
            ),
            models.Index(
                fields=["created_at"],
                condition=models.Q(dispatch_reason__isnull=False),
                include=["id"],
                name="assignment_dispatched",
            ),
        ]
