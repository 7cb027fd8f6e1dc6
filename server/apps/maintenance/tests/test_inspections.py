import pytest

from apps.catalog.tests.factories import CategoryFactory
from apps.files.tests.factories import DocumentFactory
from apps.jobs.enums import JobStatus
from apps.jobs.tests.factories import JobFactory
from apps.jobs.tests.scenario import JobScenario
from apps.maintenance.tailoring.refresh import refresh_recommendations
from apps.maintenance.tests.factories import CompletedJobFactory, KitchenProfileFactory
from apps.organisations.tests.factories import LocationFactory
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db

HOOD_SLUG = "hood-cleaning"


def get_record(client, location):
    return client.get(f"/locations/{location.id}/inspection-record").json()


def get_hood_item(client, location):
    return get_record(client, location)["items"][0]


def record_hood_service(client, location, **fields):
    body = {
        "categoryId": CategoryFactory(slug=HOOD_SLUG).id,
        "doneOn": "2027-01-02",
        "providerName": "Hood & <Duct> Co",
    }
    return client.post(f"/locations/{location.id}/external-services", body | fields)


def test_new_location_has_no_record_in_five_categories(requester_client, location):
    items = get_record(requester_client, location)["items"]

    assert [item["status"] for item in items] == ["no_record"] * 5


def test_due_services_omit_those_up_to_date_or_not_applicable(
    approver_client, location
):
    KitchenProfileFactory(location=location, has_hood=False, grease_trap="none")
    CompletedJobFactory(location=location, category__slug="backflow-test", days_ago=1)

    summary = get_record(approver_client, location)["summary"]

    assert [service["categorySlug"] for service in summary["dueServices"]] == [
        "fire-extinguisher-service"
    ]


def test_review_is_pending_while_a_profile_has_drafts(approver_client, location):
    KitchenProfileFactory(location=location)
    refresh_recommendations(location=location)

    assert get_record(approver_client, location)["summary"]["isReviewPending"]


def test_review_is_not_pending_without_drafts(approver_client, location):
    KitchenProfileFactory(location=location)

    assert not get_record(approver_client, location)["summary"]["isReviewPending"]


@pytest.mark.parametrize(
    ("days_ago", "expected_status"),
    [(149, "up_to_date"), (150, "due_soon"), (180, "due_soon"), (181, "overdue")],
)
def test_status_follows_the_last_job(
    approver_client, location, days_ago, expected_status
):
    CompletedJobFactory(location=location, category__slug=HOOD_SLUG, days_ago=days_ago)

    assert get_hood_item(approver_client, location)["status"] == expected_status


def test_next_due_date_follows_the_profile(approver_client, location):
    KitchenProfileFactory(location=location, cooking_fuel="solid")
    CompletedJobFactory(location=location, category__slug=HOOD_SLUG)

    item = get_hood_item(approver_client, location)

    assert (item["nextDueOn"], item["status"]) == ("2027-02-07", "up_to_date")


def test_job_is_dated_in_the_time_zone_of_the_location(coordinator_client):
    location = LocationFactory(timezone="Pacific/Auckland")
    CompletedJobFactory(location=location, category__slug=HOOD_SLUG)

    assert get_hood_item(coordinator_client, location)["lastDoneOn"] == "2027-01-09"


def test_job_closed_unrepaired_does_not_count(approver_client, location):
    CompletedJobFactory(location=location, category__slug=HOOD_SLUG, is_unrepaired=True)

    item = get_hood_item(approver_client, location)

    assert (item["status"], item["entries"]) == ("no_record", [])


def test_item_names_its_open_job(approver_client, location):
    job = JobFactory(location=location, category__slug=HOOD_SLUG)

    assert get_hood_item(approver_client, location)["openJobId"] == str(job.id)


def test_summary_excludes_inapplicable_categories(approver_client, location):
    KitchenProfileFactory(location=location, has_hood=False, grease_trap="none")
    CompletedJobFactory(location=location, category__slug="backflow-test")

    [summary] = approver_client.get("/inspection-summaries").json()["results"]

    assert (summary["upToDateCount"], summary["requiredCount"]) == (1, 2)


def test_certificate_of_a_vendor_is_in_the_record(approver_client, location):
    rate_card = RateCardFactory(category__slug=HOOD_SLUG)
    scenario = JobScenario(location=location, rate_card=rate_card)
    certificate = DocumentFactory(owner=scenario.vendor_user)
    scenario.advance_to(JobStatus.IN_PROGRESS)
    scenario.finish_visit(certificate_ids=[certificate.id]).confirm_completion()

    [entry] = get_hood_item(approver_client, location)["entries"]

    assert entry["providerName"] == scenario.vendor.name
    assert [file["id"] for file in entry["certificates"]] == [str(certificate.id)]


@pytest.mark.parametrize(
    ("job_days_ago", "expected_date"), [(1, "2027-01-07"), (100, "2027-01-02")]
)
def test_last_date_is_the_later_of_job_and_external_service(
    approver_client, location, job_days_ago, expected_date
):
    CompletedJobFactory(
        location=location, category__slug=HOOD_SLUG, days_ago=job_days_ago
    )

    record_hood_service(approver_client, location, doneOn="2027-01-02")

    assert get_hood_item(approver_client, location)["lastDoneOn"] == expected_date


@pytest.mark.parametrize("done_on", ["2027-01-09", "2024-01-07"])
def test_date_outside_the_last_3_years_is_a_field_error(
    approver_client, location, done_on
):
    response = record_hood_service(approver_client, location, doneOn=done_on)

    assert response.json()["fields"].keys() == {"doneOn"}


def test_uninspected_category_is_a_field_error(approver_client, location):
    category_id = CategoryFactory(slug="plumbing").id

    response = record_hood_service(approver_client, location, categoryId=category_id)

    assert response.json()["fields"].keys() == {"categoryId"}


def test_upload_of_another_user_cannot_be_attached(approver_client, location):
    upload_ids = [DocumentFactory().id]

    response = record_hood_service(approver_client, location, certificateIds=upload_ids)

    assert response.json()["code"] == "upload_not_found"


def test_requester_cannot_record_a_service(requester_client, location):
    assert record_hood_service(requester_client, location).status_code == 403


def test_removed_external_service_no_longer_counts(approver_client, location):
    record_hood_service(approver_client, location)
    [entry] = get_hood_item(approver_client, location)["entries"]

    approver_client.delete(f"/external-services/{entry['id']}")

    assert get_hood_item(approver_client, location)["status"] == "no_record"


@pytest.mark.parametrize(
    "path", ["inspection-record", "inspection-record.pdf", "kitchen-profile"]
)
def test_location_of_another_organisation_is_not_found(approver_client, path):
    response = approver_client.get(f"/locations/{LocationFactory().id}/{path}")

    assert response.status_code == 404
