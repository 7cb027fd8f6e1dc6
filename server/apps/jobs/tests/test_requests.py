from uuid import uuid4

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    CoordinatorFactory,
    RequesterFactory,
    VendorUserFactory,
)
from apps.catalog.tests.factories import CategoryFactory
from apps.common.queries import save_changes
from apps.files.tests.factories import PhotoFactory
from apps.jobs.models import Job
from apps.jobs.tests.api_calls import call_action
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import EquipmentFactory, LocationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def location():
    return LocationFactory()


@pytest.fixture
def requester(location):
    return RequesterFactory(organisation=location.organisation)


@pytest.fixture
def post_job(location, requester):
    def post(user=requester, **fields):
        body = {
            "locationId": location.id,
            "categoryId": CategoryFactory().id,
            "description": "The walk-in is warm.",
            "urgency": "emergency",
        }
        return create_client(user).post("/jobs", body | fields)

    return post


def test_request_becomes_a_submitted_job_with_an_event(post_job, requester):
    response = post_job()

    job = response.json()
    assert response.status_code == 201
    assert job["status"] == "submitted"
    assert [(event["kind"], event["actorName"]) for event in job["events"]] == [
        ("job_submitted", requester.name)
    ]


def test_jobs_get_consecutive_numbers(post_job):
    first_number = post_job().json()["jobNumber"]

    assert post_job().json()["jobNumber"] == first_number + 1


def test_photos_keep_their_order(post_job, requester):
    photo_ids = [str(PhotoFactory(owner=requester).id) for _ in range(6)]

    job = post_job(photoIds=photo_ids).json()

    assert [photo["id"] for photo in job["photos"]] == photo_ids
    assert job["photoUrls"] == [photo["url"] for photo in job["photos"]]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("description", "  123456789  "),
        ("description", "x" * 1001),
        ("urgency", "soon"),
        ("photoIds", [str(uuid4()) for _ in range(7)]),
    ],
    ids=["short", "long", "urgency", "photos"],
)
def test_invalid_value_is_a_field_error(post_job, field, value):
    response = post_job(**{field: value})

    assert response.status_code == 400
    assert response.json()["fields"].keys() == {field}


def test_window_that_passed_while_the_request_was_queued_is_accepted(post_job):
    window = {"start": "2020-01-06T14:00:00Z", "end": "2020-01-06T17:00:00Z"}

    assert post_job(preferredWindows=[window]).json()["preferredWindows"] == [window]


def test_repeated_client_id_returns_the_same_job(post_job):
    client_id = uuid4()
    first_job = post_job(clientId=client_id).json()

    response = post_job(clientId=client_id)

    assert (response.status_code, response.json()["id"]) == (200, first_job["id"])
    assert Job.objects.count() == 1


def test_repeated_client_id_is_recognized_after_an_edit(post_job, requester):
    client_id = uuid4()
    job = post_job(clientId=client_id).json()
    edit = {"description": "Edited in the meantime."}
    create_client(requester).patch(f"/jobs/{job['id']}", edit)

    assert post_job(clientId=client_id).json()["description"] == edit["description"]


def test_repeated_client_id_with_other_content_is_a_conflict(post_job):
    client_id = uuid4()
    first_job = post_job(clientId=client_id).json()

    response = post_job(clientId=client_id, description="A different problem.")

    assert response.status_code == 409
    assert response.json()["existingId"] == first_job["id"]


def test_client_id_of_another_user_creates_a_new_job(post_job):
    client_id = uuid4()
    post_job(clientId=client_id)

    assert post_job(CoordinatorFactory(), clientId=client_id).status_code == 201


def test_coordinator_creates_a_job_for_a_restaurant(post_job, location):
    job = post_job(CoordinatorFactory()).json()

    assert job["orgId"] == str(location.organisation_id)


def test_vendor_cannot_create_a_job(post_job):
    assert post_job(VendorUserFactory()).status_code == 403


def test_ids_of_another_organisation_are_not_found(post_job):
    assert post_job(locationId=LocationFactory().id).status_code == 404
    assert post_job(equipmentId=EquipmentFactory().id).status_code == 404
    assert post_job(photoIds=[PhotoFactory().id]).status_code == 404


def test_equipment_of_another_location_is_rejected(post_job, location):
    equipment = EquipmentFactory(location__organisation=location.organisation)

    assert "equipmentId" in post_job(equipmentId=equipment.id).json()["fields"]


def test_unverified_equipment_of_the_location_is_attached(post_job, location):
    equipment = EquipmentFactory(location=location)

    job = post_job(unverifiedEquipmentId=equipment.id).json()

    assert job["equipmentId"] == str(equipment.id)


def test_unverified_equipment_of_another_location_is_ignored(post_job):
    job = post_job(unverifiedEquipmentId=EquipmentFactory().id).json()

    assert job["equipmentId"] is None


def test_archived_location_is_rejected(post_job, location):
    save_changes(location, {"is_archived": True})

    assert "locationId" in post_job().json()["fields"]


def test_inactive_category_is_rejected(post_job):
    save_changes(CategoryFactory(), {"active": False})

    assert "categoryId" in post_job().json()["fields"]


def test_edit_can_keep_a_photo_of_another_user(post_job, requester):
    kept_photo, removed_photo = PhotoFactory.create_batch(2, owner=requester)
    job = post_job(photoIds=[removed_photo.id, kept_photo.id]).json()

    response = create_client(CoordinatorFactory()).patch(
        f"/jobs/{job['id']}", {"photoIds": [kept_photo.id]}
    )

    assert [photo["id"] for photo in response.json()["photos"]] == [str(kept_photo.id)]


def test_coordinator_corrects_the_category():
    scenario = JobScenario()
    category = CategoryFactory(slug="fryer-repair")

    response = call_action(
        scenario, scenario.coordinator, "update_request", categoryId=category.id
    )

    assert response.json()["category"]["slug"] == "fryer-repair"


def test_edit_rejects_a_window_without_an_end():
    scenario = JobScenario()
    windows = [{"start": "2027-01-11T14:00:00Z"}]

    response = call_action(
        scenario, scenario.requester, "update_request", preferredWindows=windows
    )

    assert response.status_code == 400
