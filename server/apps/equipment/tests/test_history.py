from datetime import date

import pytest

from apps.accounts.tests.clients import create_client
from apps.equipment.history import MAX_ENTRY_COUNT
from apps.equipment.tests.equipment_jobs import (
    create_equipment_job,
    create_equipment_scenario,
    create_paid_repair,
    create_staff_client,
)
from apps.jobs.enums import JobStatus, NextStep
from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def equipment():
    return EquipmentFactory()


def get_history(equipment):
    return (
        create_staff_client(equipment).get(f"/equipment/{equipment.id}/history").json()
    )


def test_only_completed_repairs_are_counted(equipment):
    create_paid_repair(equipment)
    create_paid_repair(equipment, is_unrepaired=True)
    create_paid_repair(equipment, due_date=date(2027, 1, 15))
    create_equipment_job(equipment)

    assert get_history(equipment)["repairCount"] == 1


def test_total_spent_is_every_approved_invoice(equipment):
    create_paid_repair(equipment, "735.10")
    create_paid_repair(equipment, "120.05", due_date=date(2027, 1, 15))
    create_equipment_scenario(equipment).advance_to(JobStatus.INVOICED)

    assert get_history(equipment)["totalSpent"] == "855.15"


def test_jobs_are_listed_newest_first_with_their_work_note(equipment):
    create_equipment_scenario(equipment).advance_to(JobStatus.COMPLETED)
    create_equipment_scenario(equipment)

    notes = [job["workNote"] for job in get_history(equipment)["jobs"]]

    assert notes == [None, "Replaced the fan motor."]


@pytest.mark.parametrize("job_count", [1, 50])
def test_history_runs_five_queries(equipment, job_count, django_assert_num_queries):
    for _ in range(job_count):
        create_equipment_job(equipment)
    client = create_staff_client(equipment)

    with django_assert_num_queries(5):
        history = client.get(f"/equipment/{equipment.id}/history").json()

    assert history["jobCount"] == job_count
    assert len(history["jobs"]) == min(job_count, MAX_ENTRY_COUNT)


def test_history_of_another_organisation_is_not_found(equipment):
    client = create_staff_client(EquipmentFactory())

    assert client.get(f"/equipment/{equipment.id}/history").status_code == 404


def test_assigned_vendor_cannot_read_the_priced_history(equipment):
    scenario = create_equipment_scenario(equipment).advance_to(NextStep.SUBMIT_QUOTE)

    response = create_client(scenario.vendor_user).get(
        f"/equipment/{equipment.id}/history"
    )

    assert response.status_code == 403
