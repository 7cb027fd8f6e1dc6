"""Of two simultaneous edits that expect the same value, only one is saved."""

from functools import partial

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory
from apps.common.tests.concurrency import run_interleaved
from apps.maintenance.tests.factories import KitchenProfileFactory, PlanFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.mark.parametrize(
    ("route", "field_name", "values"),
    [
        ("patch /plans/{plan.id}", "everyDays", (90, 30, 60)),
        ("patch /locations/{plan.location_id}", "accessNotes", ("", "4471", "9912")),
        ("put /maintenance-rules/backflow", "everyDays", (365, 30, 60)),
        (
            "put /locations/{plan.location_id}/kitchen-profile",
            "cookingFuel",
            ("gas", "solid", "electric"),
        ),
    ],
)
def test_one_of_two_edits_is_a_conflict(route, field_name, values):
    plan = PlanFactory(location__access_notes="")
    KitchenProfileFactory(location=plan.location, cooking_fuel="gas")
    method, path = route.format(plan=plan).split()
    old_value, *new_values = values
    edits = [
        partial(
            getattr(create_client(CoordinatorFactory()), method),
            path,
            {field_name: value, "expectedValues": {field_name: old_value}},
        )
        for value in new_values
    ]

    responses = run_interleaved(*edits)

    assert sorted(response.status_code for response in responses) == [200, 409]
