import pytest

from apps.accounts.tests.clients import create_client
from apps.jobs.tests.scenario import JobScenario, build_period

pytestmark = pytest.mark.django_db

STANDARD_RATE = {"amount": "110.00", "isAfterHours": False}
AFTER_HOURS_RATE = {"amount": "165.00", "isAfterHours": True}


def get_listed_rate(scenario):
    [row] = create_client(scenario.vendor_user).get("/jobs").json()["results"]
    return row["applicableRate"]


@pytest.mark.parametrize(
    ("urgency", "local_time", "expected"),
    [
        ("emergency", "22:45", AFTER_HOURS_RATE),
        ("emergency", "18:50", AFTER_HOURS_RATE),
        ("emergency", "06:50", STANDARD_RATE),
        ("within_48h", "22:45", STANDARD_RATE),
    ],
)
def test_rate_of_a_new_job_follows_its_expected_arrival(
    time_machine, urgency, local_time, expected
):
    time_machine.move_to(f"2027-01-11T{local_time}:00-05:00")

    assert get_listed_rate(JobScenario(urgency=urgency).assign_vendor()) == expected


def test_rate_of_a_booked_job_follows_its_visit(mock_clock):
    scenario = JobScenario().advance_to("quote_approved")

    scenario.propose_slots(build_period(hours_ahead=14)).confirm_slot()

    assert get_listed_rate(scenario) == AFTER_HOURS_RATE
