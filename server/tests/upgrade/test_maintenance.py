from django.core.management import call_command

from apps.maintenance.models import KitchenProfile, MaintenancePlan, Recommendation
from apps.maintenance.tailoring.refresh import refresh_all_recommendations
from tests.upgrade.release import JOB_IDS, get_json


def test_edited_rule_interval_is_kept():
    rules = get_json("coordinator", "/maintenance-rules")["results"]

    assert {rule["key"]: rule["everyDays"] for rule in rules}["extinguishers"] == 300


def test_scheduler_does_not_repeat_plan_job():
    call_command("run_scheduler", verbosity=0)

    jobs = get_json("approver", "/jobs?isPlanned=true")["results"]
    assert [job["id"] for job in jobs] == [JOB_IDS["planned"]]


def test_duplicate_plans_are_kept():
    plans = MaintenancePlan.objects.filter(description="Duplicate")

    assert list(plans.values_list("active", "ended_at")) == [(True, None)] * 2


def test_stored_recommendation_follows_its_rule():
    rows = Recommendation.objects.filter(category__slug="fire-suppression-inspection")
    rows.update(
        status="open",
        est_cost=100,
        every_days=None,
        edited_fields=["est_cost", "every_days"],
    )
    KitchenProfile.objects.update(cooking_fuel="solid")

    refresh_all_recommendations()

    assert "wood or charcoal" in rows.get(status="open").reason


def test_recommendation_of_a_coordinator_is_kept():
    refresh_all_recommendations()

    assert Recommendation.objects.get(titles__en="Clean the duct").status == "open"
