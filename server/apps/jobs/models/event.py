from datetime import timedelta
from typing import Self

from django.db import models

from apps.accounts.models import User
from apps.common.access import JOB_RECORD_PATHS, RestrictedQuerySet
from apps.common.models import BaseModel
from apps.jobs.enums import INVOICE_EVENT_KINDS, JobEventKind, Urgency
from apps.jobs.models.assignment import Assignment
from apps.jobs.models.job import Job

LATE_REPORT_THRESHOLD = timedelta(minutes=15)


class JobEventQuerySet(RestrictedQuerySet["JobEvent"]):
    def restrict(self, user: User) -> Self:
        events = super().restrict(user)
        if user.is_technician:
            events = events.exclude(kind__in=INVOICE_EVENT_KINDS)
        if user.access_scope.vendor_id:
            return events.exclude(kind=JobEventKind.VENDOR_RATED)
        return events


class JobEvent(BaseModel):
    """One change to a job. `created_at` is strictly increasing within a job."""

    job = models.ForeignKey(Job, models.PROTECT, related_name="events")
    assignment = models.ForeignKey(
        Assignment, models.PROTECT, null=True, related_name="+", db_index=False
    )
    kind = models.CharField(max_length=24, choices=JobEventKind)
    # Null for an automatic action.
    actor = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    note = models.TextField(blank=True)
    # When a visit started or finished, if its report gave the time.
    occurred_at = models.DateTimeField(null=True)
    # The job's technician after this event.
    technician = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    # Null unless this event replaced or removed a technician.
    previous_technician = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )

    # The parameters of the event's text, each set only where it applies.
    amount = models.DecimalField(max_digits=12, decimal_places=2, null=True)
    visit_start = models.DateTimeField(null=True)
    parts_expected_on = models.DateField(null=True)
    is_repair_quote = models.BooleanField(default=False, db_default=False)
    urgency = models.CharField(max_length=10, choices=Urgency, null=True)
    # The owner whose emergency limit approved the quote.
    advance_approver = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )

    access_paths = JOB_RECORD_PATHS
    objects = JobEventQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(
                fields=["previous_technician", "created_at"],
                condition=models.Q(previous_technician__isnull=False),
                name="event_previous_technician",
            )
        ]

    @property
    def is_reported_late(self) -> bool:
        return (
            self.occurred_at is not None
            and self.created_at - self.occurred_at > LATE_REPORT_THRESHOLD
        )
