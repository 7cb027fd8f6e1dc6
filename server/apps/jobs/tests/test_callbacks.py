from datetime import date, timedelta

import pytest
from django.utils import timezone

from apps.jobs.callbacks import find_callback_repair
from apps.jobs.tests.factories import JobFactory
from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db

PLAN_JOB = {"due_date": date(2027, 1, 15)}
ROUTINE_SERVICE = {"category__slug": "routine", "category__is_repair": False}


def create_job(**fields):
    equipment = EquipmentFactory()
    return JobFactory(location=equipment.location, equipment=equipment, **fields)


def create_earlier_job(job, age=timedelta(days=1), **fields):
    return JobFactory(
        location=job.location,
        equipment=job.equipment,
        work_finished_at=job.created_at - age,
        **fields,
    )


def test_repair_30_days_before_the_request_is_found():
    job = create_job()
    repair = create_earlier_job(job, timedelta(days=30))

    assert find_callback_repair(job) == repair


def test_repair_over_30_days_before_the_request_is_ignored():
    job = create_job()
    create_earlier_job(job, timedelta(days=30, seconds=1))

    assert find_callback_repair(job) is None


def test_late_confirmation_does_not_extend_the_30_days():
    job = create_job()
    create_earlier_job(job, timedelta(days=31), completed_at=job.created_at)

    assert find_callback_repair(job) is None


def test_repair_that_finishes_after_the_request_is_found():
    job = create_job()
    repair = create_earlier_job(job, -timedelta(hours=3))

    assert find_callback_repair(job) == repair


def test_repair_is_not_a_callback_for_the_job_that_repeats_it():
    job = create_job(work_finished_at=timezone.now())
    repair = create_earlier_job(job, created_at=job.created_at - timedelta(days=2))

    assert find_callback_repair(repair) is None


def test_latest_of_two_repairs_is_found():
    job = create_job()
    create_earlier_job(job, timedelta(days=20))
    latest_repair = create_earlier_job(job, timedelta(days=2))

    assert find_callback_repair(job) == latest_repair


@pytest.mark.parametrize("fields", [{"is_unrepaired": True}, PLAN_JOB, ROUTINE_SERVICE])
def test_earlier_job_that_repaired_nothing_is_ignored(fields):
    job = create_job()
    create_earlier_job(job, **fields)

    assert find_callback_repair(job) is None


@pytest.mark.parametrize("fields", [PLAN_JOB, ROUTINE_SERVICE])
def test_routine_job_is_never_a_callback(fields):
    job = create_job(**fields)
    create_earlier_job(job)

    assert find_callback_repair(job) is None


def test_job_without_equipment_is_never_a_callback():
    job = JobFactory()
    create_earlier_job(job)

    assert find_callback_repair(job) is None
