from functools import partial

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory
from apps.common.tests.concurrency import run_concurrently, run_interleaved
from apps.dispatch.engine.run import dispatch_queued_jobs
from apps.dispatch.tests.queued_jobs import create_queued_job, create_vendor

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def job():
    create_vendor()
    return create_queued_job()


@pytest.fixture
def assign_as_coordinator(job):
    client = create_client(CoordinatorFactory())
    return partial(
        client.post, f"/jobs/{job.id}/assignment", {"vendorId": create_vendor().id}
    )


def test_two_schedulers_and_a_coordinator_make_one_assignment(
    job, assign_as_coordinator, caplog
):
    run_concurrently(dispatch_queued_jobs, dispatch_queued_jobs, assign_as_coordinator)

    assert job.assignments.count() == 1
    assert "Dispatch failed" not in caplog.text


def test_scheduler_skips_a_job_that_a_coordinator_is_assigning(
    job, assign_as_coordinator, caplog
):
    run_interleaved(assign_as_coordinator, dispatch_queued_jobs)

    assert job.assignments.get().dispatch_reason is None
    assert "Dispatch failed" not in caplog.text


def test_coordinator_gets_a_conflict_while_the_scheduler_assigns(assign_as_coordinator):
    _, response = run_interleaved(dispatch_queued_jobs, assign_as_coordinator)

    assert response.status_code == 409
