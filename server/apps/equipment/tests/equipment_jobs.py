from datetime import timedelta

from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import RequesterFactory
from apps.jobs.tests.factories import JobFactory
from apps.jobs.tests.scenario import JobScenario
from apps.spending.tests.spent_jobs import create_spent_job


def create_staff_client(unit):
    return create_client(RequesterFactory(organisation=unit.location.organisation))


def create_unit_job(unit, **fields):
    return JobFactory(location=unit.location, equipment=unit, **fields)


def create_unit_scenario(unit, **arguments):
    return JobScenario(location=unit.location, equipment_id=unit.id, **arguments)


def create_paid_repair(unit, amount="400", *, age=timedelta(days=60), **fields):
    completed_at = timezone.now() - age
    spent_on = timezone.localdate(completed_at, unit.location.zone)
    return create_spent_job(
        unit.location,
        amount,
        spent_on.isoformat(),
        equipment=unit,
        completed_at=completed_at,
        **fields,
    )
