from datetime import date, datetime, timedelta

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory
from apps.catalog.tests.factories import CategoryFactory
from apps.equipment.tests.equipment_jobs import (
    create_equipment_job,
    create_equipment_scenario,
    create_paid_repair,
    create_staff_client,
)
from apps.jobs.enums import JobStatus
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def stop_clock(time_machine):
    """Set `time_machine` to a time at which the UTC date is already March 11."""
    now = datetime.fromisoformat("2027-03-10T22:00:00-05:00")
    time_machine.move_to(now.timestamp(), tick=False)


def list_warning_values(equipment, field):
    rows = create_staff_client(equipment).get("/equipment/warnings").json()["results"]
    return [row[field] for row in rows if row[field]]


def get_job_warnings(scenario, user):
    return create_client(user).get(f"{scenario.url}/equipment").json()["warnings"]


@pytest.mark.parametrize(
    ("status", "expected_count"),
    [
        (JobStatus.SUBMITTED, 1),
        (JobStatus.IN_PROGRESS, 1),
        (JobStatus.COMPLETED, 0),
        (JobStatus.CANCELLED, 0),
    ],
)
def test_job_is_open_until_its_work_is_completed(status, expected_count):
    equipment = EquipmentFactory()
    create_equipment_job(equipment, status=status)

    assert len(list_warning_values(equipment, "openJob")) == expected_count


@pytest.mark.parametrize(
    ("warranty_ends_on", "expected"),
    [(date(2027, 3, 10), ["2027-03-10"]), (date(2027, 3, 9), [])],
)
def test_warranty_covers_its_last_local_day(warranty_ends_on, expected):
    equipment = EquipmentFactory(warranty_ends_on=warranty_ends_on)

    assert list_warning_values(equipment, "warrantyEndsOn") == expected


def test_warranty_ends_first_in_an_earlier_time_zone():
    equipment = EquipmentFactory(
        warranty_ends_on=date(2027, 3, 10), location__timezone="Europe/Madrid"
    )

    assert list_warning_values(equipment, "warrantyEndsOn") == []


@pytest.mark.parametrize(
    ("age", "expected_count"),
    [(timedelta(days=30), 1), (timedelta(days=30, seconds=1), 0)],
)
def test_repair_is_recent_for_30_days(age, expected_count):
    equipment = EquipmentFactory()
    create_paid_repair(equipment, age=age)

    assert len(list_warning_values(equipment, "recentRepair")) == expected_count


def test_newest_of_two_open_jobs_is_named(time_machine):
    equipment = EquipmentFactory()
    create_equipment_job(equipment)
    time_machine.shift(timedelta(minutes=1))
    newest_job = create_equipment_job(equipment)

    [open_job] = list_warning_values(equipment, "openJob")

    assert open_job["jobId"] == str(newest_job.id)


def test_latest_of_two_recent_repairs_is_named():
    equipment = EquipmentFactory()
    latest_repair = create_paid_repair(equipment, age=timedelta(days=2))
    create_paid_repair(equipment, age=timedelta(days=20))

    [repair] = list_warning_values(equipment, "recentRepair")

    assert repair["vendorName"] == latest_repair.vendor.name


def test_equipment_of_other_organisations_is_excluded():
    create_equipment_job(EquipmentFactory())

    assert list_warning_values(EquipmentFactory(), "equipmentId") == []


def test_coordinator_filters_by_location():
    equipment, other_equipment = EquipmentFactory.create_batch(2)
    create_equipment_job(equipment)
    create_equipment_job(other_equipment)

    response = create_client(CoordinatorFactory()).get(
        "/equipment/warnings", {"locationId": equipment.location_id}
    )

    assert [row["equipmentId"] for row in response.json()["results"]] == [
        str(equipment.id)
    ]


@pytest.mark.parametrize("equipment_count", [1, 20])
def test_list_runs_three_queries(equipment_count, django_assert_num_queries):
    location = EquipmentFactory().location
    for equipment in EquipmentFactory.create_batch(equipment_count, location=location):
        create_equipment_job(equipment)
        create_paid_repair(equipment, age=timedelta(days=1))
    client = create_staff_client(equipment)

    with django_assert_num_queries(3):
        assert (
            len(client.get("/equipment/warnings").json()["results"]) == equipment_count
        )


@pytest.mark.parametrize("role", ["requester", "approver", "coordinator"])
def test_job_has_all_three_warnings(role):
    equipment = EquipmentFactory(warranty_ends_on=date(2028, 3, 1))
    repair = create_paid_repair(equipment, age=timedelta(days=19))
    other_job = create_equipment_job(equipment)
    scenario = create_equipment_scenario(equipment)

    warnings = get_job_warnings(scenario, getattr(scenario, role))

    assert warnings["openJob"]["jobId"] == str(other_job.id)
    assert warnings["warrantyEndsOn"] == "2028-03-01"
    assert warnings["recentRepair"]["jobId"] == str(repair.id)


@pytest.mark.parametrize("status", ["submitted", "quoted", "invoiced"])
def test_repair_confirmed_after_the_request_is_a_callback(status, time_machine):
    equipment = EquipmentFactory()
    repair = create_equipment_scenario(equipment).advance_to("confirm_completion")
    time_machine.shift(timedelta(hours=1))
    scenario = create_equipment_scenario(equipment)
    time_machine.shift(timedelta(hours=1))
    repair.confirm_completion()

    warnings = get_job_warnings(scenario.advance_to(status), scenario.coordinator)

    assert warnings["recentRepair"]["jobId"] == str(repair.job_id)


def test_job_is_not_its_own_duplicate():
    scenario = create_equipment_scenario(EquipmentFactory())

    assert get_job_warnings(scenario, scenario.approver)["openJob"] is None


def test_fault_reported_under_warranty_stays_covered(time_machine):
    scenario = create_equipment_scenario(
        EquipmentFactory(warranty_ends_on=date(2027, 3, 10))
    )
    time_machine.shift(timedelta(days=5))

    warnings = get_job_warnings(scenario, scenario.approver)

    assert warnings["warrantyEndsOn"] == "2027-03-10"


def test_routine_job_has_no_warranty_warning():
    equipment = EquipmentFactory(warranty_ends_on=date(2028, 3, 1))
    category = CategoryFactory(slug="routine", is_repair=False)
    scenario = create_equipment_scenario(equipment, category_id=category.id)

    assert get_job_warnings(scenario, scenario.approver)["warrantyEndsOn"] is None


def test_vendor_sees_the_warranty_but_not_the_jobs_of_other_vendors():
    equipment = EquipmentFactory(warranty_ends_on=date(2028, 3, 1))
    create_paid_repair(equipment, age=timedelta(days=19))
    create_equipment_job(equipment)
    scenario = create_equipment_scenario(equipment).assign_vendor()

    assert get_job_warnings(scenario, scenario.vendor_user) == {
        "equipmentId": str(equipment.id),
        "openJob": None,
        "warrantyEndsOn": "2028-03-01",
        "recentRepair": None,
    }


def test_vendor_sees_its_own_recent_repair():
    equipment = EquipmentFactory()
    scenario = create_equipment_scenario(equipment).assign_vendor()
    repair = create_paid_repair(
        equipment, age=timedelta(days=19), vendor=scenario.vendor
    )

    warnings = get_job_warnings(scenario, scenario.vendor_user)

    assert warnings["recentRepair"]["jobNumber"] == repair.job_number


def test_job_without_equipment_has_no_report():
    scenario = JobScenario()

    response = create_client(scenario.approver).get(f"{scenario.url}/equipment")

    assert response.status_code == 404
