from datetime import timedelta

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import TechnicianFactory
from apps.common.queries import save_changes
from apps.jobs.tests.api_calls import call_action
from apps.jobs.tests.factories import VisitFactory
from apps.jobs.tests.scenario import JobScenario, build_period

pytestmark = pytest.mark.django_db

MONDAY = {"periodStart": "2027-01-11T05:00Z", "periodEnd": "2027-01-12T05:00Z"}
TUESDAY = {"periodStart": "2027-01-12T05:00Z", "periodEnd": "2027-01-13T05:00Z"}


@pytest.fixture
def scenario(mock_clock):
    return JobScenario().advance_to("scheduled")


def list_visits(scenario, query=None):
    return create_client(scenario.vendor_user).get("/visits", query).json()["results"]


def include_finished(period):
    return period | {"finishedSince": period["periodStart"]}


def count_by_day(scenario):
    return [
        len(list_visits(scenario, include_finished(day))) for day in (MONDAY, TUESDAY)
    ]


@pytest.mark.parametrize(
    ("hours_ahead", "expected_counts"), [(2, [1, 0]), (14, [1, 1]), (24, [0, 1])]
)
def test_visit_is_listed_on_each_day_that_it_overlaps(
    scenario, hours_ahead, expected_counts
):
    scenario.propose_slots(build_period(hours_ahead=hours_ahead)).confirm_slot()

    assert count_by_day(scenario) == expected_counts


def test_visit_started_a_day_early_is_listed_today(scenario):
    scenario.propose_slots(build_period(hours_ahead=24)).confirm_slot().start_visit()

    assert [row["stage"] for row in list_visits(scenario, MONDAY)] == ["started"]


def test_finished_visit_is_listed_on_the_day_that_it_finished(scenario):
    scenario.propose_slots(build_period(hours_ahead=24)).confirm_slot()

    assert count_by_day(scenario.start_visit().finish_visit()) == [1, 0]


def test_period_alone_lists_no_finished_visit(scenario):
    assert list_visits(scenario.start_visit().finish_visit(), MONDAY) == []


def test_vendor_sees_no_site_details_after_completion(scenario):
    save_changes(scenario.location, {"access_notes": "Code 4417", "phone": "555 0100"})
    scenario.advance_to("completed")

    [row] = list_visits(scenario, include_finished(MONDAY))

    assert (row["stage"], row["accessNotes"], row["phone"]) == ("finished", "", "")


def test_finished_visits_are_limited_to_31_days(scenario):
    client = create_client(scenario.vendor_user)

    response = client.get("/visits", {"finishedSince": "2026-12-01T00:00Z"})

    assert "finishedSince" in response.json()["fields"]


def test_visits_are_filtered_by_technician(scenario):
    technician = scenario.add_technician(name="Ana Ortiz")
    VisitFactory(assignment__vendor=scenario.vendor)

    rows = list_visits(scenario, {"technicianId": technician.id})

    assert [row["technicianName"] for row in rows] == ["Ana Ortiz"]


def test_visits_without_a_technician_are_filtered(scenario):
    scenario.add_technician()
    visit = VisitFactory(assignment__vendor=scenario.vendor)

    rows = list_visits(scenario, {"hasTechnician": "false"})

    assert [row["id"] for row in rows] == [str(visit.id)]


def test_only_the_return_visit_has_the_previous_note(scenario):
    scenario.start_visit().finish_visit(note="Fan motor", is_work_finished=False)
    scenario.propose_slots(build_period(hours_ahead=5)).confirm_slot()

    rows = list_visits(scenario, include_finished(MONDAY))

    assert [row["returnVisitNote"] for row in rows] == [None, "Fan motor"]


def test_return_after_not_fixed_has_the_restaurants_reason(scenario):
    scenario.start_visit().finish_visit()
    call_action(scenario, scenario.requester, "reject_completion", reason="Still warm")
    scenario.propose_slots().confirm_slot()

    assert list_visits(scenario)[0]["returnVisitNote"] == "Still warm"


def list_overlapping_names(scenario, *technicians, **query):
    """Give each of `technicians` a visit at one time, and list the overlaps."""
    period = build_period(hours_ahead=24)
    for index, technician in enumerate(technicians):
        VisitFactory(
            assignment__vendor=scenario.vendor,
            assignment__job__technician=technician,
            start=period.start + timedelta(minutes=index),
        )
    response = create_client(scenario.vendor_user).get(
        f"{scenario.url}/overlapping-visits", period.to_iso_strings() | query
    )
    return [row["technicianName"] for row in response.json()["results"]]


def list_same_technician_names(scenario, *technicians):
    return list_overlapping_names(scenario, *technicians, isSameTechnicianOnly="true")


def test_overlaps_can_be_limited_to_the_jobs_technician(scenario):
    technician = scenario.add_technician(name="Ana")
    colleague = TechnicianFactory(vendor=scenario.vendor)

    assert list_same_technician_names(scenario, technician, colleague, None) == ["Ana"]


def test_job_without_a_technician_overlaps_own_and_unassigned_visits(scenario):
    user, colleague = scenario.vendor_user, TechnicianFactory(vendor=scenario.vendor)

    names = list_same_technician_names(scenario, user, colleague, None)

    assert names == [user.name, None]


def test_overlaps_of_all_technicians_are_listed_by_default(scenario):
    technician = scenario.add_technician(name="Ana")
    colleague = TechnicianFactory(vendor=scenario.vendor, name="Theo")

    names = list_overlapping_names(scenario, technician, colleague)

    assert names == ["Ana", "Theo"]
