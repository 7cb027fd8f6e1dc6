import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.jobs import copied_columns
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


def test_rename_changes_only_the_search_text(scenario):
    scenario.advance_to(JobStatus.SCHEDULED)
    old_row = Job.objects.values().get()

    rename_vendor(scenario, "Polar")

    row = Job.objects.values().get()
    assert {name for name in row if row[name] != old_row[name]} == {"search_text"}


def test_rename_reaches_the_jobs_of_every_batch(scenario, monkeypatch):
    monkeypatch.setattr(copied_columns, "BATCH_SIZE", 2)
    scenario.create_job().assign_vendor().create_job().assign_vendor()

    rename_vendor(scenario, "Polar")

    assert Job.objects.filter(search_text__endswith="polar").count() == 3


def test_rename_makes_no_query_for_each_job(scenario):
    expected_query_count = count_rename_queries(scenario, "Polar")
    scenario.create_job().assign_vendor().create_job().assign_vendor()

    assert count_rename_queries(scenario, "Boreal") == expected_query_count
