from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection, transaction
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory
from apps.jobs.listing import sync
from apps.jobs.tests.factories import JobFactory
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


def get_changes(user, since, **query):
    return create_client(user).get("/jobs", {"updatedSince": since, **query}).json()


def get_result_ids(page):
    return [row["id"] for row in page["results"]]


def test_sync_returns_only_changed_jobs():
    scenario = JobScenario()
    JobFactory(location=scenario.location)
    since = timezone.now()
    scenario.assign_vendor()

    changes = get_changes(scenario.approver, since)

    assert get_result_ids(changes) == [str(scenario.job_id)]


def test_sync_returns_the_job_as_removed_to_its_former_vendor():
    scenario = JobScenario().assign_vendor()
    since = timezone.now()
    scenario.reject_assignment()

    changes = get_changes(scenario.vendor_user, since)

    assert (changes["results"], changes["removedIds"]) == ([], [str(scenario.job_id)])


def test_job_that_returns_to_the_same_vendor_is_not_removed():
    scenario = JobScenario().assign_vendor()
    since = timezone.now()
    scenario.reject_assignment().assign_vendor()

    assert get_changes(scenario.vendor_user, since)["removedIds"] == []


def test_job_that_leaves_the_filter_is_removed():
    scenario = JobScenario()
    since = timezone.now()
    scenario.cancel_job()

    changes = get_changes(scenario.approver, since, segment="current")

    assert (changes["results"], changes["removedIds"]) == ([], [str(scenario.job_id)])


def test_pages_contain_every_job_with_the_same_update_time():
    updated_at = timezone.now()
    jobs = JobFactory.create_batch(5, updated_at=updated_at)
    coordinator = CoordinatorFactory()

    pages = [get_changes(coordinator, updated_at, pageSize=2)]
    while pages[-1]["next"]:
        pages.append(create_client(coordinator).get(pages[-1]["next"]).json())

    job_ids = [job_id for page in pages for job_id in get_result_ids(page)]
    assert job_ids == sorted(str(job.id) for job in jobs)


def test_time_without_offset_is_rejected():
    changes = get_changes(CoordinatorFactory(), "2027-01-08T10:00:00")

    assert list(changes["fields"]) == ["updatedSince"]


def read_sync_time_on_own_connection():
    try:
        return sync.get_sync_time()
    finally:
        connection.close()


@pytest.mark.django_db(transaction=True)
def test_change_that_commits_after_a_sync_is_in_the_next_one(monkeypatch):
    monkeypatch.setattr(sync, "MAX_CLOCK_SKEW", timedelta(0))
    scenario = JobScenario()

    with transaction.atomic(), ThreadPoolExecutor() as executor:
        scenario.assign_vendor()
        synced_at = executor.submit(read_sync_time_on_own_connection).result()

    changes = get_changes(scenario.approver, synced_at)
    assert get_result_ids(changes) == [str(scenario.job_id)]
