from datetime import timedelta

import pytest

from apps.common.queries import save_changes
from apps.jobs.enums import NextStep
from apps.jobs.tests.api_calls import get_detail
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario(mock_clock):
    scenario = JobScenario().advance_to(NextStep.CONFIRM_COMPLETION)
    save_changes(scenario.requester, {"phone": "+12125550101"})
    save_changes(scenario.approver, {"phone": "+12125550102"})
    return scenario


def get_contact(scenario):
    return get_detail(scenario, scenario.vendor_user)["waitsForContact"]


def test_vendor_gets_no_contact_before_3_days(scenario, mock_clock):
    mock_clock.shift(timedelta(hours=71))

    assert get_contact(scenario) is None


def test_vendor_gets_the_author_after_3_days(scenario, mock_clock):
    mock_clock.shift(timedelta(days=3))

    assert get_contact(scenario)["phone"] == scenario.requester.phone


def test_approver_replaces_an_author_without_a_phone(scenario, mock_clock):
    save_changes(scenario.requester, {"phone": ""})
    mock_clock.shift(timedelta(days=3))

    assert get_contact(scenario)["phone"] == scenario.approver.phone
