from datetime import timedelta

from django.utils import timezone

from apps.accounts.tests.factories import ApproverFactory, VendorUserFactory
from apps.catalog.tests.factories import CategoryFactory
from apps.dispatch.engine.run import dispatch_queued_jobs
from apps.dispatch.models import DispatchRule
from apps.jobs.enums import JobStatus, NextStep
from apps.jobs.services.assignments import reject_assignment
from apps.jobs.tests.factories import JobFactory
from apps.organisations.tests.factories import EquipmentFactory, LocationFactory
from apps.vendor_preferences.tests.factories import prefer_vendor
from apps.vendors.tests.factories import RateCardFactory, VendorFactory

LOW_RATING = {"rating_sum": 60, "rating_count": 20}


def create_vendor(**fields):
    vendor = VendorFactory(**fields)
    RateCardFactory(vendor=vendor)
    VendorUserFactory(vendor=vendor)
    return vendor


def create_preferred_vendor(job, location=None, **fields):
    vendor = create_vendor(**LOW_RATING, **fields)
    prefer_vendor(job.organisation, vendor, job.category.group, location)
    return vendor


def create_callback_vendor(job):
    """Return a vendor that has just repaired the equipment of `job`."""
    return JobFactory(
        location=job.location,
        equipment=job.equipment,
        vendor=create_vendor(**LOW_RATING),
        status=JobStatus.COMPLETED,
        next_step=NextStep.SUBMIT_INVOICE,
        work_finished_at=timezone.now() - timedelta(days=1),
    ).vendor


def create_queued_job(*, urgency="emergency", age_minutes=5, location=None):
    """Return a job whose organisation has a verified owner."""
    location = location or LocationFactory()
    return JobFactory(
        location=location,
        equipment=EquipmentFactory(location=location, category=CategoryFactory()),
        urgency=urgency,
        created_by=ApproverFactory(organisation=location.organisation),
        created_at=timezone.now() - timedelta(minutes=age_minutes),
    )


def set_delay(urgency, delay_minutes):
    DispatchRule(urgency=urgency, delay_minutes=delay_minutes).save()


def run_dispatch(job):
    """Run the scheduler's step, and return `job` reloaded."""
    dispatch_queued_jobs()
    job.refresh_from_db()
    return job


def reject_job(job):
    reject_assignment(user=job.vendor.users.get(), job_id=job.id, reason="Fully booked")
