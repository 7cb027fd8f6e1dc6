from datetime import timedelta

from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import RequesterFactory
from apps.jobs.tests.factories import JobFactory
from apps.jobs.tests.scenario import JobScenario
from apps.spending.tests.spent_jobs import create_spent_job


def create_staff_client(equipment):
    return create_client(RequesterFactory(organisation=equipment.location.organisation))


def create_equipment_job(equipment, **fields):
    return JobFactory(location=equipment.location, equipment=equipment, **fields)


def create_equipment_scenario(equipment, **arguments):
    return JobScenario(
        location=equipment.location, equipment_id=equipment.id, **arguments
    )


def create_paid_repair(equipment, amount="400", *, age=timedelta(days=60), **fields):
    completed_at = timezone.now() - age
    spent_on = timezone.localdate(completed_at, equipment.location.zone)
    return create_spent_job(
        equipment.location,
        amount,
        spent_on.isoformat(),
        equipment=equipment,
        work_finished_at=completed_at,
        completed_at=completed_at,
        **fields,
    )
