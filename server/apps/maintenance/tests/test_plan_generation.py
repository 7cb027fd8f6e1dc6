from datetime import date

import pytest
import time_machine
from django.core.management import call_command

from apps.common.queries import save_changes
from apps.common.tests.concurrency import run_concurrently
from apps.jobs.services.requests import create_plan_job
from apps.maintenance.plans import generation
from apps.maintenance.plans.generation import generate_plan_jobs
from apps.maintenance.tests.factories import PlanFactory
from apps.organisations.tests.factories import EquipmentFactory
from apps.scheduler.tasks import run_hourly_steps

pytestmark = pytest.mark.django_db


def get_due_dates(plan):
    return [str(job.due_date) for job in plan.jobs.order_by("due_date")]


def get_next_due(plan):
    plan.refresh_from_db()
    return str(plan.next_due)


def test_scheduler_creates_an_assigned_flexible_job():
    plan = PlanFactory()

    call_command("run_scheduler")

    job = plan.jobs.get()
    assert (job.status, job.vendor, job.urgency) == (
        "assigned",
        plan.vendor,
        "flexible",
    )


def test_job_takes_the_description_and_equipment_of_its_plan(location):
    equipment = EquipmentFactory(location=location)
    plan = PlanFactory(location=location, equipment=equipment, description="Clean it")

    generate_plan_jobs()

    job = plan.jobs.get()
    assert (job.description, job.equipment) == ("Clean it", equipment)


def test_default_description_is_in_the_language_of_the_approver(location, approver):
    save_changes(approver, {"language": "es"})
    plan = PlanFactory(location=location)

    generate_plan_jobs()

    assert plan.jobs.get().description.startswith("Mantenimiento planificado: ")


def test_jobs_are_listed_by_plan_with_their_due_date(location, approver_client):
    plan, _other_plan = PlanFactory.create_batch(2, location=location)
    generate_plan_jobs()

    [job] = approver_client.get("/jobs", {"planId": plan.id}).json()["results"]

    assert (job["planId"], job["dueDate"]) == (str(plan.id), "2027-01-18")


@pytest.mark.parametrize(
    ("next_due", "expected_count"), [("2027-01-22", 1), ("2027-01-23", 0)]
)
def test_job_is_created_14_days_ahead(next_due, expected_count):
    plan = PlanFactory(next_due=next_due)

    generate_plan_jobs()

    assert plan.jobs.count() == expected_count


@pytest.mark.django_db(transaction=True)
def test_two_concurrent_runs_and_a_third_create_each_weekly_job_once(caplog):
    plan = PlanFactory(every_days=7, next_due="2027-01-11")

    run_concurrently(generate_plan_jobs, generate_plan_jobs)
    generate_plan_jobs()

    assert get_due_dates(plan) == ["2027-01-11", "2027-01-18"]
    assert get_next_due(plan) == "2027-01-25"
    assert "failed" not in caplog.text


def test_late_run_advances_from_the_old_due_date():
    plan = PlanFactory(every_days=90, next_due="2027-01-15")

    with time_machine.travel("2027-01-20T17:00Z"):
        generate_plan_jobs()

    assert (get_due_dates(plan), get_next_due(plan)) == (["2027-01-15"], "2027-04-15")


def test_overdue_dates_produce_one_job_in_all():
    plan = PlanFactory(every_days=7, next_due="2026-10-05")

    generate_plan_jobs()

    assert get_due_dates(plan) == ["2027-01-04", "2027-01-11", "2027-01-18"]


def test_due_date_that_is_set_again_gets_no_second_job():
    plan = PlanFactory(next_due="2027-01-18")
    generate_plan_jobs()
    save_changes(plan, {"next_due": date(2027, 1, 18)})

    generate_plan_jobs()

    assert (get_due_dates(plan), get_next_due(plan)) == (["2027-01-18"], "2027-04-18")


@pytest.mark.parametrize(
    ("zone", "now", "expected_count"),
    [
        ("Pacific/Auckland", "2027-01-08T10:59Z", 0),
        ("Pacific/Auckland", "2027-01-08T11:00Z", 1),
        ("Pacific/Honolulu", "2027-01-09T09:59Z", 0),
        ("Pacific/Honolulu", "2027-01-09T10:00Z", 1),
    ],
)
def test_command_counts_from_local_midnight(zone, now, expected_count):
    plan = PlanFactory(location__timezone=zone, next_due="2027-01-23")

    with time_machine.travel(now):
        call_command("run_scheduler")

    assert plan.jobs.count() == expected_count


@pytest.mark.parametrize(
    ("zone", "local_7_am", "local_8_am"),
    [
        ("Pacific/Auckland", "2027-01-08T18:00Z", "2027-01-08T19:00Z"),
        ("Pacific/Honolulu", "2027-01-08T17:00Z", "2027-01-08T18:00Z"),
        pytest.param(
            "America/New_York", "2027-03-14T11:00Z", "2027-03-14T12:00Z", id="dst-start"
        ),
        pytest.param(
            "America/New_York", "2027-11-07T12:00Z", "2027-11-07T13:00Z", id="dst-end"
        ),
    ],
)
def test_beat_waits_for_the_local_morning(zone, local_7_am, local_8_am):
    with time_machine.travel(local_7_am):
        plan = PlanFactory(location__timezone=zone)
        run_hourly_steps()
    assert plan.jobs.count() == 0

    with time_machine.travel(local_8_am):
        run_hourly_steps()
    assert plan.jobs.count() == 1


def test_beat_creates_no_job_in_the_evening():
    plan = PlanFactory()

    with time_machine.travel("2027-01-08T23:00Z"):
        run_hourly_steps()

    assert plan.jobs.count() == 0


@pytest.mark.parametrize(
    ("now", "expected_dates"),
    [
        ("2027-03-08T04:30Z", ["2027-03-14", "2027-03-21"]),
        ("2027-10-31T04:30Z", ["2027-11-07", "2027-11-14"]),
    ],
)
def test_due_dates_do_not_shift_at_a_daylight_saving_change(now, expected_dates):
    plan = PlanFactory(every_days=7, next_due=expected_dates[0])

    with time_machine.travel(now):
        generate_plan_jobs()

    assert get_due_dates(plan) == expected_dates


@pytest.mark.parametrize("fields", [{"active": False}, {"location__is_archived": True}])
def test_paused_plan_or_archived_location_gets_no_job(fields):
    plan = PlanFactory(**fields)

    generate_plan_jobs()

    assert plan.jobs.count() == 0


def test_archived_equipment_gets_no_job(location):
    equipment = EquipmentFactory(location=location, is_archived=True)
    plan = PlanFactory(location=location, equipment=equipment)

    generate_plan_jobs()

    assert plan.jobs.count() == 0


def test_job_of_an_inactive_vendor_goes_to_the_coordinators(coordinator_client):
    plan = PlanFactory()
    save_changes(plan.vendor, {"active": False})

    generate_plan_jobs()

    job = plan.jobs.get()
    [notification] = coordinator_client.get("/notifications").json()["results"]
    assert (job.status, notification["jobId"]) == ("submitted", str(job.id))


def test_failing_plan_is_rolled_back_and_does_not_stop_the_rest(monkeypatch):
    plans = PlanFactory.create_batch(3)

    def create_job_or_fail(*, job, vendor_id):
        create_plan_job(job=job, vendor_id=vendor_id)
        if job.plan == plans[1]:
            raise RuntimeError("plan failure")

    monkeypatch.setattr(generation, "create_plan_job", create_job_or_fail)

    call_command("run_scheduler")

    assert [plan.jobs.count() for plan in plans] == [1, 0, 1]
