from importlib import import_module

import pytest
from django.apps import apps
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory
from apps.common.queries import save_changes
from apps.dispatch.tests.queued_jobs import (
    create_queued_job,
    create_vendor,
    reject_job,
    run_dispatch,
    set_delay,
)
from apps.jobs.claims import set_claim
from apps.jobs.models import Job
from apps.jobs.services.assignments import assign_vendor, unassign_vendor
from apps.jobs.services.requests import cancel_job, change_urgency
from apps.jobs.tests.scenario import JobScenario
from apps.mail.models import QueuedEmail
from apps.notifications.tests.calls import set_preference

pytestmark = pytest.mark.django_db


@pytest.fixture
def job():
    return create_queued_job()


@pytest.fixture
def coordinator():
    return CoordinatorFactory()


def claim_job(job, coordinator):
    set_claim(job, coordinator)
    job.save()


def count_alerts(coordinator):
    return coordinator.inbox_entries.filter(notification__kind="emergency_held").count()


def get_shown_hold_reasons(job, user):
    """Return the values in the detail and in the list row of `job`."""
    client = create_client(user)
    bodies = [
        client.get(f"/jobs/{job.id}").json(),
        *client.get("/jobs").json()["results"],
    ]
    return [body["dispatchHoldReason"] for body in bodies]


def create_third_job(first_job):
    create_queued_job(location=first_job.location)
    return create_queued_job(location=first_job.location)


def test_job_is_held_after_three_vendors(job):
    for _ in range(4):
        create_vendor()
    for _ in range(3):
        reject_job(run_dispatch(job))

    assert run_dispatch(job).dispatch_hold_reason == "attempts_exhausted"


@pytest.mark.parametrize(
    ("urgency", "expected_reason"),
    [("flexible", "under_warranty"), ("emergency", None)],
)
def test_warranty_holds_all_but_an_emergency(urgency, expected_reason):
    create_vendor()
    set_delay(urgency, 0)
    job = create_queued_job(urgency=urgency)
    save_changes(job.equipment, {"warranty_ends_on": "2199-01-01"})

    assert run_dispatch(job).dispatch_hold_reason == expected_reason


def test_job_is_held_while_no_owner_is_verified(job):
    create_vendor()
    save_changes(job.created_by, {"is_email_verified": False})

    assert run_dispatch(job).dispatch_hold_reason == "email_unverified"


def test_job_of_a_suspended_organisation_is_held(job):
    create_vendor()
    save_changes(job.organisation, {"is_suspended": True})

    assert run_dispatch(job).dispatch_hold_reason == "organisation_suspended"


def test_third_open_job_of_a_new_organisation_is_held(job):
    vendor = create_vendor()

    third_job = run_dispatch(create_third_job(job))

    assert third_job.dispatch_hold_reason == "new_organisation_limit"
    assert vendor.jobs.count() == 2


def test_paid_job_lifts_the_limit(job):
    JobScenario(location=job.location).advance_to("paid")

    assert run_dispatch(create_third_job(job)).status == "assigned"


def test_cancelled_job_does_not_count_towards_the_limit(job):
    create_vendor()
    third_job = run_dispatch(create_third_job(job))

    cancel_job(user=job.created_by, job_id=job.id, reason="It works again")

    assert run_dispatch(third_job).status == "assigned"


def test_hold_ends_when_a_vendor_becomes_eligible(job):
    run_dispatch(job)
    vendor = create_vendor()

    run_dispatch(job)

    assert (job.vendor, job.dispatch_hold_reason) == (vendor, None)


def test_hold_ends_when_its_rule_is_turned_off(job):
    run_dispatch(job)
    set_delay("emergency", None)

    assert run_dispatch(job).dispatch_hold_reason is None


def test_hold_updates_the_job_for_sync(job):
    updated_at = job.updated_at

    assert run_dispatch(job).updated_at > updated_at


def test_held_emergency_alerts_coordinators_before_its_delay_ends(coordinator):
    run_dispatch(create_queued_job(age_minutes=0))

    assert count_alerts(coordinator) == 1


def test_held_emergency_is_emailed_to_a_coordinator_who_muted_jobs(job, coordinator):
    set_preference(coordinator, "jobs", "email", is_enabled=False)

    run_dispatch(job)

    assert QueuedEmail.objects.filter(recipient=coordinator.email).count() == 1


def test_held_emergency_email_has_the_description_once(job, coordinator):
    run_dispatch(job)

    assert "".join(QueuedEmail.objects.get().paragraphs).count(job.description) == 1


def test_unchanged_hold_is_not_alerted_again(job, coordinator):
    run_dispatch(job)
    run_dispatch(job)

    assert count_alerts(coordinator) == 1


def test_held_job_is_alerted_only_once_it_becomes_an_emergency(coordinator):
    set_delay("flexible", 0)
    job = run_dispatch(create_queued_job(urgency="flexible"))
    assert count_alerts(coordinator) == 0

    change_urgency(user=job.created_by, job_id=job.id, urgency="emergency")
    run_dispatch(job)

    assert count_alerts(coordinator) == 1


def test_only_a_coordinator_sees_the_hold_reason(job, coordinator):
    run_dispatch(job)

    assert get_shown_hold_reasons(job, coordinator) == ["no_eligible_vendor"] * 2
    assert get_shown_hold_reasons(job, job.created_by) == [None] * 2


def test_removing_a_vendor_claims_the_job(job, coordinator):
    create_vendor()
    create_vendor()
    run_dispatch(job)

    unassign_vendor(user=coordinator, job_id=job.id, reason="Wrong trade")

    assert run_dispatch(job).dispatch_hold_reason == "claimed"


def test_migration_claims_a_job_whose_vendor_was_removed(job, coordinator):
    migration = import_module("apps.jobs.migrations.0011_claim_unassigned_jobs")
    assign_vendor(
        user=CoordinatorFactory(), job_id=job.id, vendor_id=create_vendor().id
    )
    unassign_vendor(user=coordinator, job_id=job.id, reason="Wrong trade")
    Job.objects.update(claimed_by=None, dispatch_hold_reason=None)

    migration.claim_unassigned_jobs(apps, None)

    job.refresh_from_db()
    assert (job.claimed_by, job.dispatch_hold_reason) == (coordinator, "claimed")


def test_assignment_ends_a_claim(job, coordinator):
    claim_job(job, coordinator)

    assign_vendor(user=coordinator, job_id=job.id, vendor_id=create_vendor().id)

    job.refresh_from_db()
    assert (job.claimed_by, job.dispatch_hold_reason) == (None, None)


@pytest.mark.parametrize(
    ("urgency", "expected_reason"), [("emergency", None), ("within_48h", "claimed")]
)
def test_only_a_change_to_emergency_ends_a_claim(coordinator, urgency, expected_reason):
    create_vendor()
    job = create_queued_job(urgency="flexible")
    claim_job(job, coordinator)

    change_urgency(user=job.created_by, job_id=job.id, urgency=urgency)

    assert run_dispatch(job).dispatch_hold_reason == expected_reason


def test_returned_job_stays_ahead_of_a_newer_one(job, coordinator):
    create_vendor()
    run_dispatch(job)
    newer_job = create_queued_job(age_minutes=0)

    reject_job(job)

    page = create_client(coordinator).get("/jobs", {"ordering": "urgent"}).json()
    assert [row["id"] for row in page["results"]] == [str(job.id), str(newer_job.id)]


def test_waiting_job_is_held_once_its_last_vendor_is_deactivated():
    vendor = create_vendor()
    job = run_dispatch(create_queued_job(age_minutes=0))

    save_changes(vendor, {"active": False})

    assert run_dispatch(job).dispatch_hold_reason == "no_eligible_vendor"


def test_unchanged_hold_is_recomputed_without_a_lock(job):
    run_dispatch(job)

    with CaptureQueriesContext(connection) as queries:
        run_dispatch(job)

    assert not any("FOR NO KEY UPDATE" in query["sql"] for query in queries)
