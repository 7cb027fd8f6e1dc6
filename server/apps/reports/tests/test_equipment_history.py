from datetime import date

import pytest

from apps.accounts.tests.clients import create_client
from apps.jobs.enums import JobStatus, NextStep
from apps.jobs.tests.factories import VisitFactory
from apps.organisations.tests.factories import EquipmentFactory
from apps.reports.equipment.history import MAX_ENTRY_COUNT
from apps.reports.tests.unit_jobs import (
    create_paid_repair,
    create_staff_client,
    create_unit_job,
    create_unit_scenario,
)
from apps.vendors.tests.factories import VendorFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def unit():
    return EquipmentFactory()


def get_history(unit):
    return create_staff_client(unit).get(f"/equipment/{unit.id}/history").json()


def get_service_record(scenario):
    response = create_client(scenario.vendor_user).get(f"{scenario.url}/equipment")
    return response.json()["serviceRecord"]


def create_work_note(unit, text, vendor):
    job = create_paid_repair(unit, vendor=vendor)
    VisitFactory(assignment__job=job, assignment__vendor=vendor, work_note=text)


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


@pytest.mark.parametrize(
    ("stage", "is_visible"),
    [
        (NextStep.ACCEPT_ASSIGNMENT, False),
        (NextStep.SUBMIT_QUOTE, True),
        (NextStep.CONFIRM_COMPLETION, True),
        (JobStatus.COMPLETED, False),
    ],
)
def test_vendor_sees_the_record_from_acceptance_until_completion(
    unit, stage, is_visible
):
    scenario = create_unit_scenario(unit).advance_to(stage)

    assert bool(get_service_record(scenario)) == is_visible


def test_vendor_loses_the_record_when_the_job_is_cancelled(unit):
    scenario = create_unit_scenario(unit).advance_to(NextStep.SUBMIT_QUOTE).cancel_job()

    assert get_service_record(scenario) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Set to 38°F, 2.5 lb of R-404A.", "Set to 38°F, 2.5 lb of R-404A."),
        ("COLDLINE (NY) fitted the valve.", "[…] fitted the valve."),
        ("Compressor is $1,250.50, fan 95 USD.", "Compressor is […], fan […]."),
        ("Used 2 $40 fuses and 80,50 € of gas.", "Used 2 […] fuses and […] of gas."),
    ],
)
def test_other_vendors_note_loses_its_name_and_prices(unit, text, expected):
    create_work_note(unit, text, VendorFactory(name="Coldline (NY)"))
    scenario = create_unit_scenario(unit).advance_to(NextStep.SUBMIT_QUOTE)

    [note] = get_service_record(scenario)["workNotes"]

    assert note.keys() == {"visitStart", "categoryName", "text"}
    assert note["text"] == expected


def test_vendors_own_note_is_unchanged(unit):
    scenario = create_unit_scenario(unit).advance_to(NextStep.SUBMIT_QUOTE)
    create_work_note(unit, "Valve was $80.", scenario.vendor)

    assert get_service_record(scenario)["workNotes"][0]["text"] == "Valve was $80."


def test_notes_of_other_units_are_left_out(unit):
    scenario = create_unit_scenario(unit).advance_to(NextStep.SUBMIT_QUOTE)
    create_work_note(
        EquipmentFactory(location=unit.location), "Oiled.", scenario.vendor
    )

    assert get_service_record(scenario)["workNotes"] == []


@pytest.mark.parametrize("note_count", [1, 10])
def test_vendors_report_takes_four_queries(unit, note_count, django_assert_num_queries):
    for vendor in VendorFactory.create_batch(note_count):
        create_work_note(unit, "Oiled.", vendor)
    scenario = create_unit_scenario(unit).advance_to(NextStep.SUBMIT_QUOTE)
    client = create_client(scenario.vendor_user)

    with django_assert_num_queries(4):
        report = client.get(f"{scenario.url}/equipment").json()

    assert len(report["serviceRecord"]["workNotes"]) == note_count
