import pytest

from apps.jobs.periods import Period
from apps.jobs.tests.api_calls import get_detail
from apps.jobs.tests.scenario import JobScenario, build_period

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario(mock_clock):
    return JobScenario().advance_to("submit_quote")


def get_default_lines(scenario):
    return [
        (line["kind"], line["qty"], line["unitPrice"], line["isAfterHours"])
        for line in get_detail(scenario, scenario.vendor_user)["defaultLines"]
    ]


def test_default_lines_without_a_slot_are_one_standard_hour(scenario):
    assert get_default_lines(scenario) == [
        ("labour", "1.00", "110.00", False),
        ("trip", "1.00", "75.00", False),
    ]


def test_default_lines_split_the_earliest_slot_at_19_00(scenario):
    from_17_30 = Period.from_iso_strings(
        start="2027-01-11T17:30-05:00", end="2027-01-11T19:30-05:00"
    )
    scenario.propose_slots(build_period(hours_ahead=24), from_17_30)

    assert get_default_lines(scenario) == [
        ("labour", "1.50", "110.00", False),
        ("labour", "0.50", "165.00", True),
        ("trip", "1.00", "75.00", False),
    ]


def test_default_lines_sum_the_confirmed_visits(scenario):
    scenario.advance_to("in_progress").finish_visit(is_work_finished=False)
    scenario.propose_slots(build_period(hours_ahead=24, hours=2)).confirm_slot()

    assert get_default_lines(scenario) == [
        ("labour", "5.00", "110.00", False),
        ("trip", "2.00", "75.00", False),
    ]


def test_default_line_for_a_week_of_nights_is_flat(scenario):
    scenario.propose_slots(build_period(hours=7 * 24))

    assert get_default_lines(scenario) == [("other", "1.00", "0.00", False)]
