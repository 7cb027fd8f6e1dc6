from datetime import date

import pytest

from apps.accounts.tests.clients import create_client
from apps.equipment.history import MAX_ENTRY_COUNT
from apps.equipment.tests.equipment_jobs import (
    create_paid_repair,
    create_staff_client,
    create_unit_job,
    create_unit_scenario,
)
from apps.jobs.enums import JobStatus, NextStep
from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def unit():
    return EquipmentFactory()


def get_history(unit):
    return create_staff_client(unit).get(f"/equipment/{unit.id}/history").json()


def test_only_completed_repairs_are_counted(unit):
    create_paid_repair(unit)
    create_paid_repair(unit, is_unrepaired=True)
    create_paid_repair(unit, due_date=date(2027, 1, 15))
    create_unit_job(unit)

    assert get_history(unit)["repairCount"] == 1


def test_total_spent_is_every_approved_invoice(unit):
    create_paid_repair(unit, "735.10")
    create_paid_repair(unit, "120.05", due_date=date(2027, 1, 15))
    create_unit_scenario(unit).advance_to(JobStatus.INVOICED)

    assert get_history(unit)["totalSpent"] == "855.15"


def test_jobs_are_listed_newest_first_with_their_work_note(unit):
    create_unit_scenario(unit).advance_to(JobStatus.COMPLETED)
    create_unit_scenario(unit)

    notes = [job["workNote"] for job in get_history(unit)["jobs"]]

    assert notes == [None, "Replaced the fan motor."]


@pytest.mark.parametrize("job_count", [1, 50])
def test_history_takes_five_queries(unit, job_count, django_assert_num_queries):
    for _ in range(job_count):
        create_unit_job(unit)
    client = create_staff_client(unit)

    with django_assert_num_queries(5):
        history = client.get(f"/equipment/{unit.id}/history").json()

    assert history["jobCount"] == job_count
    assert len(history["jobs"]) == min(job_count, MAX_ENTRY_COUNT)


def test_history_of_another_organisation_is_not_found(unit):
    client = create_staff_client(EquipmentFactory())

    assert client.get(f"/equipment/{unit.id}/history").status_code == 404


def test_assigned_vendor_cannot_read_the_priced_history(unit):
    scenario = create_unit_scenario(unit).advance_to(NextStep.SUBMIT_QUOTE)

    response = create_client(scenario.vendor_user).get(f"/equipment/{unit.id}/history")

    assert response.status_code == 403
