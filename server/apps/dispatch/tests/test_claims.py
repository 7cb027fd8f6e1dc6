from functools import partial

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory
from apps.common.queries import save_changes
from apps.common.tests.concurrency import run_concurrently
from apps.dispatch.queue.claims import release_claims_of_inactive_users
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db

QUEUE_QUERY = {"nextStep": "assign_vendor", "ordering": "urgent"}


@pytest.fixture
def scenario():
    return JobScenario()


def post_claim(scenario, user, **body):
    return create_client(user).post(f"{scenario.url}/claim", body)


def post_release(scenario, user, **body):
    return create_client(user).post(f"{scenario.url}/claim/release", body)


def list_queued_ids(user, **query):
    response = create_client(user).get("/jobs", QUEUE_QUERY | query)
    return [row["id"] for row in response.json()["results"]]


def test_claim_holds_the_job_for_its_coordinator(scenario):
    job = post_claim(scenario, scenario.coordinator).json()

    assert job["dispatchHoldReason"] == "claimed"
    assert job["claimedByName"] == scenario.coordinator.name


def test_second_claim_names_the_first_coordinator(scenario):
    post_claim(scenario, CoordinatorFactory(name="Priya"))

    response = post_claim(scenario, scenario.coordinator)

    assert "Priya already took this job." in response.text


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_claims_succeeds(scenario):
    users = [scenario.coordinator, CoordinatorFactory()]

    responses = run_concurrently(
        *(partial(post_claim, scenario, user) for user in users)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_claim_that_names_the_holder_replaces_it(scenario):
    holder = CoordinatorFactory()
    post_claim(scenario, holder)

    post_claim(
        scenario, scenario.coordinator, expectedValues={"claimedById": holder.id}
    )

    assert scenario.job.claimed_by == scenario.coordinator


def test_assigned_job_cannot_be_claimed(scenario):
    scenario.assign_vendor()

    assert post_claim(scenario, scenario.coordinator).status_code == 409


def test_release_ends_the_hold(scenario):
    post_claim(scenario, scenario.coordinator)

    job = post_release(scenario, scenario.coordinator).json()

    assert (job["claimedById"], job["dispatchHoldReason"]) == (None, None)


def test_stale_release_keeps_a_newer_claim(scenario):
    holder, user = CoordinatorFactory(), scenario.coordinator
    post_claim(scenario, holder)

    post_release(scenario, user, expectedValues={"claimedById": user.id})

    assert scenario.job.claimed_by == holder


@pytest.mark.parametrize("is_active", [True, False])
def test_scheduler_keeps_only_the_claims_of_active_users(scenario, is_active):
    post_claim(scenario, scenario.coordinator)
    save_changes(scenario.coordinator, {"is_active": is_active})

    release_claims_of_inactive_users()

    assert (scenario.job.claimed_by is not None) == is_active


@pytest.mark.parametrize("path", ["/jobs", "/jobs/{}"])
def test_restaurant_does_not_see_the_claim(scenario, path):
    post_claim(scenario, CoordinatorFactory(name="Priya"))

    response = create_client(scenario.approver).get(path.format(scenario.job_id))

    assert '"claimedById":null,"claimedByName":null' in response.text


def test_restaurant_cannot_filter_by_claim(scenario):
    response = create_client(scenario.approver).get("/jobs", {"isClaimed": "true"})

    assert response.status_code == 403


def test_queue_filters_by_claimant(scenario):
    user = scenario.coordinator
    post_claim(scenario, CoordinatorFactory())
    post_claim(scenario.create_job(), user)

    assert list_queued_ids(user, claimedById=user.id) == [str(scenario.job_id)]


def test_queue_filters_unclaimed_jobs(scenario):
    user = scenario.coordinator
    post_claim(scenario, user)
    scenario.create_job()

    assert list_queued_ids(user, isClaimed="false") == [str(scenario.job_id)]


def test_queue_filters_by_urgency(scenario):
    scenario.create_job(urgency="flexible")

    job_ids = list_queued_ids(scenario.coordinator, urgency="flexible")

    assert job_ids == [str(scenario.job_id)]


def test_returned_emergency_stays_above_a_newer_one():
    older = JobScenario(urgency="emergency").assign_vendor()
    newer = JobScenario(urgency="emergency")

    older.reject_assignment()

    assert list_queued_ids(older.coordinator) == [str(older.job_id), str(newer.job_id)]
