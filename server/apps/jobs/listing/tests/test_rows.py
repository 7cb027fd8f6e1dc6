import json

import pytest
from rest_framework.serializers import Serializer

from apps.accounts.tests.factories import CoordinatorFactory
from apps.common.renderers import CamelCaseRenderer
from apps.jobs.enums import PARTY_BY_NEXT_STEP, ReturnReason
from apps.jobs.listing.rows import serialize_applicable_rate, serialize_job_summary
from apps.jobs.listing.selectors import get_job_summaries
from apps.jobs.listing.serializers import JobSummarySerializer
from apps.jobs.tests.factories import JobFactory
from apps.jobs.tests.stages import create_scenario_at
from apps.maintenance.tests.factories import PlanFactory
from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db


def convert_to_json(data):
    return json.loads(CamelCaseRenderer().render(data))


def assert_row_matches_schema():
    """Compare with DRF's output for the fields that generate the OpenAPI schema."""
    row = get_job_summaries(user=CoordinatorFactory()).get()
    row["waits_for"] = PARTY_BY_NEXT_STEP[row["next_step"]]
    row["applicable_rate"] = serialize_applicable_rate(row)
    expected = Serializer.to_representation(JobSummarySerializer(), row)

    assert convert_to_json(serialize_job_summary(row)) == convert_to_json(expected)


@pytest.mark.parametrize("stage", ["submitted", "unaccepted", "booked", "paid"])
def test_row_matches_schema(stage, time_machine):
    time_machine.move_to("2027-01-11T15:00:00Z")
    create_scenario_at(stage, time_machine)

    assert_row_matches_schema()


def test_row_of_returned_plan_job_matches_schema():
    plan = PlanFactory()
    JobFactory(
        location=plan.location,
        equipment=EquipmentFactory(location=plan.location),
        plan=plan,
        due_date="2027-02-01",
        return_reason=ReturnReason.REJECTED,
        return_note="Fully booked",
    )

    assert_row_matches_schema()
