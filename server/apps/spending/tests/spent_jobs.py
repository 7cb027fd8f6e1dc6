from datetime import date
from decimal import Decimal

from apps.jobs.enums import JobStatus, NextStep
from apps.jobs.tests.factories import JobFactory
from apps.vendors.tests.factories import VendorFactory


def create_spent_job(location, amount, spent_on="2026-03-15", **fields):
    """Create a job paid with `amount`, setting only the columns that reports read."""
    return JobFactory(
        location=location,
        vendor=fields.pop("vendor", None) or VendorFactory(),
        status=JobStatus.PAID,
        next_step=NextStep.NONE,
        amount=Decimal(amount),
        spent_on=date.fromisoformat(spent_on),
        **fields,
    )
