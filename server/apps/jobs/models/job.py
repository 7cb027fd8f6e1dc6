from typing import TYPE_CHECKING

from django.contrib.postgres.fields import ArrayField
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.catalog.models import ServiceCategory
from apps.common.access import AccessPaths, Ownership, RestrictedQuerySet
from apps.common.models import BaseModel
from apps.jobs.enums import (
    OFFICE_STEPS,
    OPEN_STATUSES,
    DispatchHoldReason,
    JobParty,
    JobStatus,
    NextStep,
    ReturnReason,
    Urgency,
    get_awaited_party,
)
from apps.jobs.models.job_indexes import JOB_INDEXES
from apps.organisations.models import Equipment, Location, Organisation
from apps.vendors.models import Vendor

if TYPE_CHECKING:
    from apps.jobs.models.assignment import Assignment

JOB_NUMBER_OFFSET = 1000


class JobNumberSequence(models.Model):
    """Issues job numbers, because Django auto-increments only a primary key."""

    @classmethod
    def allocate_number(cls) -> int:
        return JOB_NUMBER_OFFSET + cls.objects.create().pk


class Job(BaseModel):
    job_number = models.PositiveIntegerField(unique=True)
    organisation = models.ForeignKey(
        Organisation, models.PROTECT, related_name="jobs", db_index=False
    )
    location = models.ForeignKey(
        Location, models.PROTECT, related_name="jobs", db_index=False
    )
    category = models.ForeignKey(
        ServiceCategory, models.PROTECT, related_name="jobs", db_index=False
    )
    equipment = models.ForeignKey(
        Equipment, models.PROTECT, null=True, related_name="jobs", db_index=False
    )
    description = models.TextField()
    urgency = models.CharField(max_length=10, choices=Urgency)
    # A list of {start, end} in ISO 8601.
    preferred_windows = models.JSONField(default=list, encoder=DjangoJSONEncoder)
    photo_count = models.PositiveSmallIntegerField(default=0)
    # Null for a job that a plan created.
    created_by = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    client_id = models.UUIDField(null=True)
    # Hash of the content first sent with `client_id`. Edits leave it unchanged.
    request_digest = models.CharField(max_length=64, blank=True)
    plan = models.ForeignKey(
        "maintenance.MaintenancePlan",
        models.PROTECT,
        null=True,
        related_name="jobs",
        db_index=False,
    )
    # The plan's due date that this job serves.
    due_date = models.DateField(null=True)
    # The vendors that the restaurant declined in the jobs that this one replaces.
    declined_vendor_ids = ArrayField(models.UUIDField(), default=list, db_default=[])

    status = models.CharField(
        max_length=16, choices=JobStatus, default=JobStatus.SUBMITTED
    )
    # The current assignment. A cancelled or paid job keeps its last one.
    assignment = models.ForeignKey(
        "jobs.Assignment", models.PROTECT, null=True, related_name="+", db_index=False
    )
    # Any user of the current vendor. Set it with `set_technician`.
    technician = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    # Set from a return to the queue until the next assignment.
    return_reason = models.CharField(max_length=10, choices=ReturnReason, null=True)
    return_note = models.TextField(blank=True)
    # Null unless the job is in the queue.
    dispatch_hold_reason = models.CharField(
        max_length=24, choices=DispatchHoldReason, null=True
    )
    # The coordinator who took the queued job. Set it with `set_claim`.
    claimed_by = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    follow_up_at = models.DateTimeField(null=True)
    # The coordinator to remind at `follow_up_at`. Null once the reminder is sent.
    follow_up_recipient = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    # The technician's estimate for the next visit. See `clear_arrival_estimate`.
    expected_arrival_at = models.DateTimeField(null=True)
    arrival_estimate_sent_at = models.DateTimeField(null=True)
    # Null unless the job is waiting for parts between two visits.
    parts_expected_on = models.DateField(null=True)
    # When the vendor reported the work finished. "Not fixed" clears it.
    work_finished_at = models.DateTimeField(null=True)
    completed_at = models.DateTimeField(null=True)
    is_unrepaired = models.BooleanField(default=False)
    # The same request for another vendor, after a declined repair quote.
    replacement_job = models.ForeignKey(
        "self", models.PROTECT, null=True, related_name="+", db_index=False
    )
    # True once payment is waived or an invoice of 0.00 is approved.
    is_no_charge = models.BooleanField(default=False)
    rating = models.PositiveSmallIntegerField(null=True)

    # Derived under the row lock by every change, so that lists read only this table.
    updated_at = models.DateTimeField(default=timezone.now)
    vendor = models.ForeignKey(
        Vendor, models.PROTECT, null=True, related_name="jobs", db_index=False
    )
    acceptance_deadline = models.DateTimeField(null=True)
    accepted_at = models.DateTimeField(null=True)
    next_step = models.CharField(
        max_length=20, choices=NextStep, default=NextStep.ASSIGN_VENDOR
    )
    # Whether the pending quote is a change order to a call-out.
    is_repair_quote_pending = models.BooleanField(default=False, db_default=False)
    # When `next_step` took its present value.
    waiting_since = models.DateTimeField(default=timezone.now)
    # Null for a past job, and during a payment notice.
    stalls_at = models.DateTimeField(null=True)
    is_stall_reminded = models.BooleanField(default=False)
    # The start, at the location, of the current invoice's next reminder date.
    invoice_reminder_at = models.DateTimeField(null=True)
    # When `next_step` began, or the job became an emergency if that was later. Null
    # unless an emergency waits for its acceptance or for a decision.
    unanswered_since = models.DateTimeField(null=True)
    # How many ESCALATION_STAGES have run since `unanswered_since`.
    escalation_stage_count = models.PositiveSmallIntegerField(default=0, db_default=0)
    # The visit in progress, else the next confirmed one.
    visit_start = models.DateTimeField(null=True)
    visit_end = models.DateTimeField(null=True)
    # The invoice that no revision has replaced.
    current_invoice = models.ForeignKey(
        "jobs.Invoice", models.PROTECT, null=True, related_name="+", db_index=False
    )
    # The total of the current invoice, else the pending quote, else the approved one.
    amount = models.DecimalField(max_digits=12, decimal_places=2, null=True)
    # The location's date when the invoice was approved. Null when it was waived.
    spent_on = models.DateField(null=True)
    # The current invoice's `due_on`. Null once it is paid or waived.
    invoice_due_on = models.DateField(null=True)
    has_payment_notice = models.BooleanField(default=False, db_default=False)
    # `work_finished_at` plus the approved quote's `guarantee_days`.
    guaranteed_until = models.DateTimeField(null=True)
    search_text = models.TextField(blank=True)

    access_paths = AccessPaths(
        organisation="organisation",
        location="location",
        vendor="vendor",
        technician="technician",
    )
    objects = RestrictedQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["created_by", "client_id"], name="job_client_id_unique"
            ),
            models.UniqueConstraint(
                fields=["plan", "due_date"],
                condition=models.Q(plan__isnull=False),
                name="job_plan_due_date_unique",
            ),
            models.CheckConstraint(
                condition=models.Q(rating__range=(1, 5)), name="job_rating_range"
            ),
        ]
        indexes = JOB_INDEXES

    @property
    def waits_for(self) -> JobParty:
        return get_awaited_party(
            self.next_step, has_payment_notice=self.has_payment_notice
        )

    @property
    def waits_for_office(self) -> bool:
        return self.next_step in OFFICE_STEPS or self.has_payment_notice

    @property
    def is_stalled(self) -> bool:
        return self.stalls_at is not None and self.stalls_at <= timezone.now()

    @property
    def technician_phone(self) -> str:
        """The technician's own number is shared only while the job is open."""
        if self.technician and self.technician.phone and self.status in OPEN_STATUSES:
            return self.technician.phone
        return self.assignment.vendor.phone if self.assignment else ""

    def clear_arrival_estimate(self) -> None:
        """Call when the next visit starts, moves, is dropped or changes technician."""
        self.expected_arrival_at = None
        self.arrival_estimate_sent_at = None

    def get_ownership(self, assignment: "Assignment | None") -> Ownership:
        """Return the job's parties during `assignment`, which may have just ended."""
        if assignment is None:
            return Ownership(self.organisation_id, self.location_id)
        return Ownership(
            self.organisation_id,
            self.location_id,
            assignment.vendor_id,
            self.technician_id,
        )
