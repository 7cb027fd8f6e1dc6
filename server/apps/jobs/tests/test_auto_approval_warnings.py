from datetime import date, timedelta

import pytest

from apps.equipment.tests.equipment_jobs import (
    create_equipment_scenario,
    create_paid_repair,
)
from apps.notifications.tests.calls import list_notifications
from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db

WARRANTY_END = date(2028, 1, 1)


@pytest.mark.parametrize(
    ("warranty_ends_on", "repair_age_days", "expected"),
    [
        (None, 60, "Quote approved automatically"),
        (WARRANTY_END, 60, "Under warranty, but approved automatically"),
        (None, 5, "Possible callback, but approved automatically"),
        (
            WARRANTY_END,
            5,
            "Possible callback under warranty, but approved automatically",
        ),
    ],
)
def test_notification_names_the_warnings(
    mock_clock, warranty_ends_on, repair_age_days, expected
):
    equipment = EquipmentFactory(
        warranty_ends_on=warranty_ends_on, location__organisation__approval_limit=300
    )
    create_paid_repair(equipment, age=timedelta(days=repair_age_days))
    scenario = create_equipment_scenario(equipment).advance_to("submit_quote")

    scenario.submit_quote("250")

    assert list_notifications(scenario.approver)[0]["title"] == f"{expected}: $250.00"
