from datetime import date

import pytest

from apps.catalog.tests.factories import CategoryFactory
from apps.files.tests.factories import PhotoFactory
from apps.jobs.tests.factories import JobFactory
from apps.organisations.tests.factories import EquipmentFactory, LocationFactory

pytestmark = pytest.mark.django_db


def create_equipment(client, location, **fields):
    body = {"locationId": location.id, "categoryId": CategoryFactory().id}
    return client.post("/equipment", body | {"label": "Left fryer"} | fields)


def update_equipment(client, equipment, **changes):
    return client.patch(f"/equipment/{equipment.id}", changes)


def list_labels(client, **query):
    return [row["label"] for row in client.get("/equipment", query).json()["results"]]


def test_requester_adds_equipment_with_only_a_label(requester_client, location):
    create_equipment(requester_client, location)

    assert list_labels(requester_client) == ["Left fryer"]


def test_equipment_keeps_every_detail(approver_client, location):
    details = {
        "area": "Hot line",
        "make": "Hotside",
        "model": "GF-45",
        "serial": "004471",
        "installedOn": "2018-06-01",
        "warrantyEndsOn": "2020-06-01",
        "replacementCost": "3000.00",
    }

    equipment_id = create_equipment(approver_client, location, **details).json()["id"]

    equipment = approver_client.get(f"/equipment/{equipment_id}").json()
    assert equipment.items() >= details.items()


def test_equipment_cannot_be_added_to_another_organisation(approver_client):
    assert create_equipment(approver_client, LocationFactory()).status_code == 404


def test_equipment_cannot_be_added_to_an_archived_location(approver, approver_client):
    location = LocationFactory(organisation=approver.organisation, is_archived=True)

    response = create_equipment(approver_client, location)

    assert list(response.json()["fields"]) == ["locationId"]


def test_equipment_of_another_organisation_is_not_listed(approver_client):
    EquipmentFactory()

    assert list_labels(approver_client) == []


def test_list_filters_by_location(approver_client, location):
    EquipmentFactory(location=location, label="Walk-in")
    EquipmentFactory(location__organisation=location.organisation)

    assert list_labels(approver_client, locationId=location.id) == ["Walk-in"]


def test_requester_cannot_edit_equipment(requester_client, location):
    equipment = EquipmentFactory(location=location)

    assert update_equipment(requester_client, equipment, make="A").status_code == 403


def test_changed_category_is_returned_with_its_name(approver_client, location):
    equipment = EquipmentFactory(location=location)
    category = CategoryFactory(slug="fryer-repair")

    response = update_equipment(approver_client, equipment, categoryId=category.id)

    assert response.json()["categoryName"] == category.name


def test_installation_date_cannot_be_in_the_future(approver_client, location):
    response = create_equipment(approver_client, location, installedOn="2062-06-01")

    assert list(response.json()["fields"]) == ["installedOn"]


def test_warranty_cannot_end_before_installation(approver_client, location):
    equipment = EquipmentFactory(location=location, installed_on=date(2024, 5, 2))

    response = update_equipment(approver_client, equipment, warrantyEndsOn="2024-05-01")

    assert list(response.json()["fields"]) == ["warrantyEndsOn"]


def test_own_upload_becomes_the_data_plate_photo(approver, approver_client, location):
    photo = PhotoFactory(owner=approver)

    response = create_equipment(approver_client, location, dataPlatePhotoId=photo.id)

    assert response.json()["dataPlatePhoto"]["id"] == str(photo.id)


def test_upload_of_another_user_cannot_be_attached(approver_client, location):
    equipment, photo = EquipmentFactory(location=location), PhotoFactory()

    response = update_equipment(approver_client, equipment, dataPlatePhotoId=photo.id)

    assert response.status_code == 404


def test_photo_that_a_colleague_attached_can_be_kept(approver_client, location):
    photo = PhotoFactory()
    equipment = EquipmentFactory(location=location, data_plate_photo=photo)

    response = update_equipment(approver_client, equipment, dataPlatePhotoId=photo.id)

    assert response.status_code == 200


def test_equipment_without_history_is_deleted(approver_client, location):
    equipment = EquipmentFactory(location=location)

    approver_client.delete(f"/equipment/{equipment.id}")

    assert list_labels(approver_client, includeArchived=True) == []


def test_equipment_with_a_job_is_archived(approver_client, location):
    equipment = EquipmentFactory(location=location)
    JobFactory(location=location, equipment=equipment)

    approver_client.delete(f"/equipment/{equipment.id}")

    assert list_labels(approver_client) == []
    assert list_labels(approver_client, includeArchived=True) == [equipment.label]
