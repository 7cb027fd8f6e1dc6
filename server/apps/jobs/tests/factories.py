"""Rows written directly. For a job that went through the rules, use JobScenario."""

from datetime import timedelta
from decimal import Decimal

import factory
from django.utils import timezone

from apps.accounts.tests.factories import RequesterFactory
from apps.catalog.tests.factories import CategoryFactory
from apps.common.queries import save_changes
from apps.common.text import normalize_text
from apps.jobs.enums import AppointmentStatus, JobStatus, NextStep, Urgency
from apps.jobs.models import Appointment, Assignment, Job, JobNumberSequence
from apps.organisations.tests.factories import LocationFactory
from apps.vendors.tests.factories import VendorFactory


class JobFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Job

    job_number = factory.LazyFunction(JobNumberSequence.allocate_number)
    location = factory.SubFactory(LocationFactory)
    organisation = factory.SelfAttribute("location.organisation")
    category = factory.SubFactory(CategoryFactory)
    description = "Holding at 50°F and the fan has stopped."
    search_text = factory.LazyAttribute(lambda job: normalize_text(job.description))
    urgency = Urgency.WITHIN_48H
    created_by = factory.SubFactory(
        RequesterFactory, organisation=factory.SelfAttribute("..organisation")
    )


class AssignmentFactory(factory.django.DjangoModelFactory):
    """An accepted assignment, which becomes its job's current one unless ended."""

    class Meta:
        model = Assignment
        skip_postgeneration_save = True

    job = factory.SubFactory(
        JobFactory, status=JobStatus.ASSIGNED, next_step=NextStep.SUBMIT_QUOTE
    )
    vendor = factory.SubFactory(VendorFactory)
    hourly_rate = Decimal("110.00")
    after_hours_rate = Decimal("165.00")
    trip_fee = Decimal("75.00")
    currency = "USD"
    acceptance_deadline = factory.LazyFunction(
        lambda: timezone.now() + timedelta(hours=4)
    )
    accepted_at = factory.LazyFunction(timezone.now)

    @factory.post_generation
    def set_current_assignment(self, create, extracted):
        if self.ended_at is None:
            columns = {
                "assignment": self,
                "vendor": self.vendor,
                "acceptance_deadline": self.acceptance_deadline,
                "accepted_at": self.accepted_at,
            }
            save_changes(self.job, columns)


class VisitFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Appointment

    assignment = factory.SubFactory(AssignmentFactory)
    job = factory.SelfAttribute("assignment.job")
    organisation = factory.SelfAttribute("job.organisation")
    vendor = factory.SelfAttribute("assignment.vendor")
    start = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))
    end = factory.LazyAttribute(lambda visit: visit.start + timedelta(hours=3))
    status = AppointmentStatus.CONFIRMED
