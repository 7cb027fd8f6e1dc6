from dataclasses import replace
from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.common.access import JOB_RECORD_PATHS, RestrictedQuerySet
from apps.common.models import BaseModel
from apps.jobs.enums import AppointmentStage, AppointmentStatus
from apps.jobs.models.assignment import Assignment
from apps.jobs.models.job import Job
from apps.jobs.periods import Period
from apps.organisations.models import Organisation
from apps.vendors.models import Vendor

EARLY_START_MARGIN = timedelta(hours=2)

# Matches the appointments for which `is_visit` is true and `finished_at` is null.
IS_UNFINISHED_VISIT = models.Q(
    status=AppointmentStatus.CONFIRMED, withdrawn_at=None, finished_at=None
)


class Appointment(BaseModel):
    """A proposed slot, which becomes a visit when it is confirmed."""

    job = models.ForeignKey(Job, models.PROTECT, related_name="appointments")
    assignment = models.ForeignKey(
        Assignment, models.PROTECT, related_name="+", db_index=False
    )
    # Denormalized, so that a schedule is read from one index.
    organisation = models.ForeignKey(
        Organisation, models.PROTECT, related_name="+", db_index=False
    )
    vendor = models.ForeignKey(Vendor, models.PROTECT, related_name="+", db_index=False)
    start = models.DateTimeField()
    end = models.DateTimeField()
    status = models.CharField(
        max_length=11, choices=AppointmentStatus, default=AppointmentStatus.PROPOSED
    )
    withdrawn_at = models.DateTimeField(null=True)
    # When the visit was rescheduled or reported missed. A restored visit keeps it.
    released_at = models.DateTimeField(null=True)
    # Who made the visit. Null until it starts, and for a visit of release 1.0.0.
    technician = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    started_at = models.DateTimeField(null=True)
    finished_at = models.DateTimeField(null=True)
    is_time_edited = models.BooleanField(default=False)
    is_reported_late = models.BooleanField(default=False, db_default=False)
    work_note = models.TextField(blank=True)
    is_work_finished = models.BooleanField(default=False)

    access_paths = replace(
        JOB_RECORD_PATHS, organisation="organisation", vendor="vendor"
    )
    objects = RestrictedQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(end__gt=models.F("start")),
                name="appointment_ends_after_start",
            )
        ]
        indexes = [
            models.Index(
                fields=["organisation", "start", "id"],
                condition=IS_UNFINISHED_VISIT,
                name="visit_organisation_start",
            ),
            models.Index(
                fields=["vendor", "start", "id"],
                condition=IS_UNFINISHED_VISIT,
                name="visit_vendor_start",
            ),
            models.Index(
                fields=["start", "id"],
                condition=IS_UNFINISHED_VISIT,
                name="visit_start",
            ),
            *(
                models.Index(
                    fields=[*prefix, "finished_at"],
                    condition=models.Q(finished_at__isnull=False),
                    name=name,
                )
                for name, prefix in (
                    ("visit_organisation_finished", ["organisation"]),
                    ("visit_vendor_finished", ["vendor"]),
                    ("visit_finished", []),
                )
            ),
        ]

    @property
    def is_open_slot(self) -> bool:
        return self.status == AppointmentStatus.PROPOSED and not self.withdrawn_at

    @property
    def is_visit(self) -> bool:
        return self.status == AppointmentStatus.CONFIRMED and not self.withdrawn_at

    @property
    def stage(self) -> AppointmentStage:
        if self.finished_at:
            return AppointmentStage.FINISHED
        if self.started_at:
            return AppointmentStage.STARTED
        if self.is_visit:
            return AppointmentStage.BOOKED
        if self.is_open_slot and self.end > timezone.now():
            return AppointmentStage.OFFERED
        return AppointmentStage.DROPPED

    @property
    def booked_period(self) -> Period:
        return Period(self.start, self.end)

    @property
    def worked_period(self) -> Period | None:
        if self.started_at and self.finished_at:
            return Period(self.started_at, self.finished_at)
        return None

    @property
    def early_until(self) -> datetime:
        """A start before this time is early, and notifies the restaurant."""
        return self.start - EARLY_START_MARGIN
