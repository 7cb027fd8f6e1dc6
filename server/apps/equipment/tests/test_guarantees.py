from datetime import timedelta

import pytest

from apps.accounts.tests.clients import create_client
from apps.dispatch.tests.queued_jobs import run_dispatch
from apps.equipment.tests.equipment_jobs import create_equipment_scenario
from apps.jobs.enums import JobStatus, NextStep
from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def create_repeat_request(time_machine):
    def create(*, guarantee_days, elapsed_days):
        time_machine.move_to("2027-01-01T15:00Z")
        equipment = EquipmentFactory()
        scenario = create_equipment_scenario(equipment).advance_to(
            NextStep.SUBMIT_QUOTE
        )
        scenario.submit_quote(guarantee_days=guarantee_days).advance_to(JobStatus.PAID)
        time_machine.shift(timedelta(days=elapsed_days))
        return scenario.create_job(equipment_id=equipment.id)

    return create


def get_recent_repair(scenario):
    response = create_client(scenario.approver).get(f"{scenario.url}/equipment")
    return response.json()["warnings"]["recentRepair"]


def test_longer_guarantee_extends_the_callback_warning(create_repeat_request):
    scenario = create_repeat_request(guarantee_days=90, elapsed_days=89)

    assert get_recent_repair(scenario)["guaranteedUntil"].startswith("2027-04-01")


def test_request_form_is_warned_of_a_guaranteed_repair(create_repeat_request):
    scenario = create_repeat_request(guarantee_days=90, elapsed_days=89)

    response = create_client(scenario.approver).get("/equipment/warnings")

    assert response.json()["results"][0]["recentRepair"]["guaranteedUntil"]


def test_warning_ends_with_the_guarantee(create_repeat_request):
    scenario = create_repeat_request(guarantee_days=90, elapsed_days=91)

    assert get_recent_repair(scenario) is None


def test_shorter_guarantee_keeps_the_30_day_warning(create_repeat_request):
    scenario = create_repeat_request(guarantee_days=7, elapsed_days=20)

    assert get_recent_repair(scenario)["guaranteedUntil"] is None


def test_vendor_of_a_guaranteed_repair_is_assigned(create_repeat_request):
    scenario = create_repeat_request(guarantee_days=90, elapsed_days=60)

    assert run_dispatch(scenario.job).assignment.dispatch_reason == "callback"
