from decimal import Decimal

import pytest

from apps.accounts.tests.clients import create_client
from apps.common.queries import save_changes
from apps.equipment.tests.equipment_jobs import (
    create_equipment_scenario,
    create_paid_repair,
)
from apps.jobs.enums import JobStatus, NextStep
from apps.jobs.pricing.lines import Line
from apps.jobs.services.invoices import submit_invoice
from apps.jobs.tests.factories import VisitFactory
from apps.jobs.tests.scenario import build_lines
from apps.organisations.tests.factories import EquipmentFactory
from apps.vendors.tests.factories import VendorFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def equipment():
    return EquipmentFactory()


def get_service_record(scenario):
    response = create_client(scenario.vendor_user).get(f"{scenario.url}/equipment")
    return response.json()["serviceRecord"]


def create_work_note(equipment, text, vendor):
    job = create_paid_repair(equipment, vendor=vendor)
    VisitFactory(assignment__job=job, assignment__vendor=vendor, work_note=text)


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
    equipment, stage, is_visible
):
    scenario = create_equipment_scenario(equipment).advance_to(stage)

    assert bool(get_service_record(scenario)) == is_visible


def test_vendor_loses_the_record_when_the_job_is_cancelled(equipment):
    scenario = (
        create_equipment_scenario(equipment)
        .advance_to(NextStep.SUBMIT_QUOTE)
        .cancel_job()
    )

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
def test_name_and_prices_are_redacted_from_the_note_of_another_vendor(
    equipment, text, expected
):
    create_work_note(equipment, text, VendorFactory(name="Coldline (NY)"))
    scenario = create_equipment_scenario(equipment).advance_to(NextStep.SUBMIT_QUOTE)

    [note] = get_service_record(scenario)["workNotes"]

    assert note.keys() == {"visitStart", "categoryName", "text"}
    assert note["text"] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Call Munoz for the fan and belt.", "Call […] for the fan and belt."),
        ("Compressor was 1250, or 1,250.00.", "Compressor was […], or […]."),
        ("Compresor a 1.250,00", "Compresor a […]"),
        ("Model X1250 at 1250°F and 125 psi.", "Model X1250 at 1250°F and 125 psi."),
    ],
)
def test_short_name_and_bare_price_are_redacted(equipment, text, expected):
    repair = create_equipment_scenario(equipment).advance_to(JobStatus.COMPLETED)
    repair.run_service(submit_invoice, repair.vendor_user, lines=build_lines("1250.00"))
    repair.job.appointments.exclude(work_note="").update(work_note=text)
    save_changes(repair.vendor, {"name": "Lee and Muñoz Mechanical"})
    scenario = create_equipment_scenario(equipment).advance_to(NextStep.SUBMIT_QUOTE)

    assert get_service_record(scenario)["workNotes"][0]["text"] == expected


def test_bare_discount_is_redacted(equipment):
    repair = create_equipment_scenario(equipment).advance_to(JobStatus.COMPLETED)
    discount = Line("other", "Discount", Decimal(1), Decimal(-45))
    repair.submit_invoice(lines=[*build_lines("500.00"), discount])
    repair.job.appointments.exclude(work_note="").update(work_note="Took 45 off.")
    scenario = create_equipment_scenario(equipment).advance_to(NextStep.SUBMIT_QUOTE)

    assert get_service_record(scenario)["workNotes"][0]["text"] == "Took […] off."


def test_vendors_own_note_is_unchanged(equipment):
    scenario = create_equipment_scenario(equipment).advance_to(NextStep.SUBMIT_QUOTE)
    create_work_note(equipment, "Valve was $80.", scenario.vendor)

    assert get_service_record(scenario)["workNotes"][0]["text"] == "Valve was $80."


def test_notes_of_other_equipment_are_excluded(equipment):
    scenario = create_equipment_scenario(equipment).advance_to(NextStep.SUBMIT_QUOTE)
    create_work_note(
        EquipmentFactory(location=equipment.location), "Oiled.", scenario.vendor
    )

    assert get_service_record(scenario)["workNotes"] == []


@pytest.mark.parametrize("note_count", [1, 10])
def test_vendors_report_runs_six_queries(
    equipment, note_count, django_assert_num_queries
):
    for vendor in VendorFactory.create_batch(note_count):
        create_work_note(equipment, "Oiled.", vendor)
    scenario = create_equipment_scenario(equipment).advance_to(NextStep.SUBMIT_QUOTE)
    client = create_client(scenario.vendor_user)

    with django_assert_num_queries(6):
        report = client.get(f"{scenario.url}/equipment").json()

    assert len(report["serviceRecord"]["workNotes"]) == note_count
