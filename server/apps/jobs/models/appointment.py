from django.db import models

from apps.common.models import BaseModel
from apps.jobs.enums import AppointmentStatus
from apps.jobs.models.assignment import Assignment
from apps.jobs.models.job import Job
from apps.organisations.models import Organisation
from apps.vendors.models import Vendor

# Matches the appointments for which `is_visit` is true.
IS_VISIT = models.Q(status=AppointmentStatus.CONFIRMED, withdrawn_at__isnull=True)


class Appointment(BaseModel):
    """A proposed slot, which becomes a visit when it is confirmed."""

    job = models.ForeignKey(Job, models.PROTECT, related_name="appointments")
    assignment = models.ForeignKey(
        Assignment, models.PROTECT, related_name="+", db_index=False
    )
    # Copies that let a schedule be read from one index.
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
    started_at = models.DateTimeField(null=True)
    finished_at = models.DateTimeField(null=True)
    is_time_edited = models.BooleanField(default=False)
    work_note = models.TextField(blank=True)
    is_work_finished = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(end__gt=models.F("start")),
                name="appointment_ends_after_start",
            )
        ]
        indexes = [
            models.Index(
                fields=["organisation", "end"],
                condition=IS_VISIT,
                name="visit_organisation_end",
            ),
            models.Index(
                fields=["vendor", "end"], condition=IS_VISIT, name="visit_vendor_end"
            ),
        ]

    @property
    def is_open_slot(self) -> bool:
        return self.status == AppointmentStatus.PROPOSED and not self.withdrawn_at

    @property
    def is_visit(self) -> bool:
        return self.status == AppointmentStatus.CONFIRMED and not self.withdrawn_at
