import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.accounts.tests.clients import create_client
from apps.common.tests.concurrency import run_interleaved
from apps.jobs import renames
from apps.jobs.enums import JobStatus
from apps.jobs.models import Job
from apps.jobs.tests.scenario import JobScenario
from apps.vendors.services import update_vendor
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    return JobScenario(rate_card=RateCardFactory(vendor__name="Arctic")).assign_vendor()


def rename_vendor(scenario, name):
    update_vendor(
        user=scenario.coordinator, vendor_id=scenario.vendor.id, changes={"name": name}
    )


def count_rename_queries(scenario, name):
    with CaptureQueriesContext(connection) as queries:
        rename_vendor(scenario, name)
    return len(queries)


def test_rename_writes_the_same_search_text_as_a_transition(scenario):
    Job.objects.update(search_text="outdated")

    rename_vendor(scenario, "Polar")

    search_text = scenario.job.search_text
    assert search_text == scenario.accept_assignment().job.search_text


def test_rename_changes_only_the_search_text_and_update_time(scenario):
    scenario.advance_to(JobStatus.SCHEDULED)
    old_row = Job.objects.values().get()

    rename_vendor(scenario, "Polar")

    row = Job.objects.values().get()
    assert {name for name in row if row[name] != old_row[name]} == {
        "search_text",
        "updated_at",
    }


def count_renamed_jobs():
    return Job.objects.filter(search_text__contains="polar").count()


def test_rename_itself_rewrites_one_batch(scenario, monkeypatch):
    monkeypatch.setattr(renames, "BATCH_SIZE", 2)
    scenario.create_job().assign_vendor().create_job().assign_vendor()

    rename_vendor(scenario, "Polar")

    assert count_renamed_jobs() == 2


def test_scheduler_rewrites_the_remaining_batches(scenario, monkeypatch):
    monkeypatch.setattr(renames, "BATCH_SIZE", 1)
    scenario.create_job().assign_vendor().create_job().assign_vendor()
    rename_vendor(scenario, "Polar")

    renames.refresh_outdated_jobs()

    assert count_renamed_jobs() == 3


@pytest.mark.django_db(transaction=True)
def test_rename_during_an_acceptance_reaches_the_job(scenario):
    run_interleaved(
        scenario.accept_assignment, lambda: rename_vendor(scenario, "Polar")
    )

    renames.refresh_outdated_jobs()

    assert count_renamed_jobs() == 1


@pytest.mark.parametrize(
    "path",
    ["/organisation", "/locations/{job.location_id}"],
    ids=["organisation", "location"],
)
def test_restaurant_rename_updates_its_jobs(scenario, path):
    job = scenario.job

    create_client(scenario.approver).patch(path.format(job=job), {"name": "Harbour"})

    assert Job.objects.get().updated_at > job.updated_at


def test_rename_makes_no_query_for_each_job(scenario):
    expected_query_count = count_rename_queries(scenario, "Polar")
    scenario.create_job().assign_vendor().create_job().assign_vendor()

    assert count_rename_queries(scenario, "Boreal") == expected_query_count
