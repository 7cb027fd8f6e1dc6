from datetime import date

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import VendorUserFactory
from apps.maintenance.plans.generation import generate_plan_jobs
from apps.maintenance.tests.factories import CompletedJobFactory, PlanFactory

pytestmark = pytest.mark.django_db


def create_plan_with_jobs(**fields):
    plan = PlanFactory(next_due="2027-01-12", **fields)
    generate_plan_jobs()
    return plan


def get_schedule(plan):
    """Run the scheduler, and return the due dates of the jobs and `next_due`."""
    generate_plan_jobs()
    plan.refresh_from_db()
    due_dates = [str(job.due_date) for job in plan.jobs.order_by("due_date")]
    return due_dates, str(plan.next_due)


def test_plan_resumes_from_the_chosen_date(approver_client, location):
    plan = PlanFactory(location=location, next_due="2026-10-14", active=False)

    approver_client.patch(
        f"/plans/{plan.id}", {"active": True, "nextDue": "2027-01-20"}
    )

    assert get_schedule(plan) == (["2027-01-20"], "2027-04-20")


def test_plan_resumed_without_a_date_skips_past_dates(approver_client, location):
    plan = PlanFactory(location=location, next_due="2026-11-14", active=False)

    approver_client.patch(f"/plans/{plan.id}", {"active": True})

    assert get_schedule(plan) == ([], "2027-02-12")


def test_upcoming_visit_replaces_a_long_overdue_one():
    plan = PlanFactory(next_due="2026-10-14")

    assert get_schedule(plan) == (["2027-01-12"], "2027-04-12")


@pytest.mark.parametrize(
    ("every_days", "expected_date"), [(30, "2027-02-11"), (365, "2028-01-12")]
)
def test_new_interval_counts_from_the_last_visit(
    coordinator_client, every_days, expected_date
):
    plan = create_plan_with_jobs(every_days=180)

    coordinator_client.patch(f"/plans/{plan.id}", {"everyDays": every_days})

    assert get_schedule(plan) == (["2027-01-12"], expected_date)


def test_interval_that_has_already_passed_is_due_today(coordinator_client):
    plan = PlanFactory(every_days=180, next_due="2027-03-30")
    CompletedJobFactory(location=plan.location, plan=plan, due_date=date(2026, 10, 1))

    response = coordinator_client.patch(f"/plans/{plan.id}", {"everyDays": 30})

    assert response.json()["nextDue"] == "2027-01-08"


def test_new_interval_keeps_the_first_due_date(coordinator_client):
    plan = PlanFactory(every_days=180, next_due="2027-06-01")

    coordinator_client.patch(f"/plans/{plan.id}", {"everyDays": 30})

    assert get_schedule(plan) == ([], "2027-06-01")


@pytest.mark.parametrize("field", ["nextVisitDue", "nextDue"])
def test_postponing_moves_the_existing_job(coordinator_client, field):
    plan = create_plan_with_jobs()

    coordinator_client.patch(f"/plans/{plan.id}", {field: "2027-01-19"})

    assert get_schedule(plan) == (["2027-01-19"], "2027-04-19")


def test_postponing_moves_every_weekly_job(coordinator_client):
    plan = create_plan_with_jobs(every_days=7)

    coordinator_client.patch(f"/plans/{plan.id}", {"nextVisitDue": "2027-01-19"})

    assert get_schedule(plan) == (["2027-01-19", "2027-01-26"], "2027-02-02")


def test_date_of_the_following_visit_keeps_the_existing_job(coordinator_client):
    plan = create_plan_with_jobs()

    coordinator_client.patch(f"/plans/{plan.id}", {"nextDue": "2027-04-01"})

    assert get_schedule(plan) == (["2027-01-12"], "2027-04-01")


def test_vendor_is_notified_of_a_postponed_job(coordinator_client):
    plan = create_plan_with_jobs()
    vendor_client = create_client(VendorUserFactory(vendor=plan.vendor))

    coordinator_client.patch(f"/plans/{plan.id}", {"nextVisitDue": "2027-01-19"})

    [notification] = vendor_client.get("/notifications").json()["results"]
    assert notification["kind"] == "due_date_changed"


@pytest.mark.parametrize(
    ("status", "due_date"),
    [
        ("scheduled", "2027-01-19"),
        ("cancelled", "2027-01-12"),
        ("assigned", "2027-01-07"),
    ],
    ids=["booked", "date_of_another_job", "past"],
)
def test_visit_that_cannot_move_is_a_field_error(coordinator_client, status, due_date):
    plan = create_plan_with_jobs()
    plan.jobs.update(status=status)

    response = coordinator_client.patch(f"/plans/{plan.id}", {"nextVisitDue": due_date})

    assert response.json()["fields"].keys() == {"nextVisitDue"}
