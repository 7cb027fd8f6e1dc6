from datetime import date, datetime, timedelta

import pytest

from apps.accounts.tests.clients import create_client
from apps.equipment.tests.equipment_jobs import (
    create_equipment_scenario,
    create_paid_repair,
    create_staff_client,
)
from apps.jobs.enums import NextStep
from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-03-10T12:00-05:00").timestamp())


def create_fryer(**fields):
    defaults = {
        "category__slug": "nine-year-fryer",
        "category__service_life_years": 9,
        "installed_on": date(2018, 6, 1),
        "replacement_cost": 3000,
    }
    return EquipmentFactory(**defaults | fields)


def get_advice(equipment):
    return (
        create_staff_client(equipment)
        .get(f"/equipment/{equipment.id}/history")
        .json()["advice"]
    )


def create_quoted_scenario(equipment, subtotal):
    scenario = create_equipment_scenario(equipment).advance_to(NextStep.SUBMIT_QUOTE)
    return scenario.submit_quote(subtotal)


def get_quote_advice(scenario, user):
    return create_client(user).get(f"{scenario.url}/equipment").json()["advice"]


@pytest.mark.parametrize(("amount", "is_advised"), [("1500", False), ("1500.01", True)])
def test_repairs_must_exceed_half_the_replacement_cost(amount, is_advised):
    equipment = create_fryer()
    create_paid_repair(equipment, amount)

    assert bool(get_advice(equipment)) == is_advised


@pytest.mark.parametrize(
    ("installed_on", "is_advised"),
    [(date(2022, 9, 10), False), (date(2022, 9, 9), True)],
)
def test_equipment_must_be_past_half_its_service_life(installed_on, is_advised):
    equipment = create_fryer(installed_on=installed_on)
    create_paid_repair(equipment, "2000")

    assert bool(get_advice(equipment)) == is_advised


@pytest.mark.parametrize(("age_days", "is_advised"), [(364, True), (365, False)])
def test_only_repairs_of_the_last_12_months_count(age_days, is_advised):
    equipment = create_fryer()
    create_paid_repair(equipment, "2000", age=timedelta(days=age_days))

    assert bool(get_advice(equipment)) == is_advised


def test_planned_visits_do_not_count():
    equipment = create_fryer()
    create_paid_repair(equipment, "2000", due_date=date(2027, 1, 15))

    assert get_advice(equipment) is None


@pytest.mark.parametrize(
    "fields",
    [
        {"installed_on": None},
        {"replacement_cost": None},
        {"replacement_cost": 0},
        {"category__service_life_years": None},
    ],
)
def test_no_advice_is_given_on_an_unknown_input(fields):
    equipment = create_fryer(**fields)
    create_paid_repair(equipment, "2000")

    assert get_advice(equipment) is None


@pytest.mark.parametrize(("subtotal", "is_advised"), [("500", False), ("500.01", True)])
def test_pending_quote_counts_towards_the_threshold(subtotal, is_advised):
    equipment = create_fryer()
    create_paid_repair(equipment, "1000")
    scenario = create_quoted_scenario(equipment, subtotal)

    assert bool(get_quote_advice(scenario, scenario.approver)) == is_advised


def test_advice_on_a_quote_contains_its_input_amounts():
    equipment = create_fryer()
    create_paid_repair(equipment, "735")
    create_paid_repair(equipment, "975")
    scenario = create_quoted_scenario(equipment, "540")

    assert get_quote_advice(scenario, scenario.approver) == {
        "ageYears": 8,
        "serviceLifeYears": 9,
        "repairTotal": "1710.00",
        "quoteTotal": "540.00",
        "total": "2250.00",
        "replacementCost": "3000.00",
        "costFraction": 0.75,
    }


def test_advice_ends_when_the_quote_is_decided():
    scenario = create_quoted_scenario(create_fryer(), "2000").approve_quote()

    assert get_quote_advice(scenario, scenario.approver) is None


def test_vendor_gets_no_advice():
    scenario = create_quoted_scenario(create_fryer(), "2000")

    assert get_quote_advice(scenario, scenario.vendor_user) is None


def test_report_with_advice_runs_six_queries(django_assert_num_queries):
    scenario = create_quoted_scenario(create_fryer(), "2000")
    client = create_client(scenario.approver)

    with django_assert_num_queries(6):
        assert client.get(f"{scenario.url}/equipment").json()["advice"]
