"""The queries that let a client load a part of an organisation's equipment."""

from datetime import date

import pytest

from apps.organisations.tests.factories import EquipmentFactory, LocationFactory

pytestmark = pytest.mark.django_db


def search_ids(client, search):
    rows = client.get("/equipment", {"search": search}).json()["results"]
    return [row["id"] for row in rows]


@pytest.mark.parametrize(
    "search", ["CAMARA", "chefs cámara", "g18-0044", "hot line", "camara harbor"]
)
def test_search_matches_every_word_as_users_type_it(approver_client, location, search):
    harbor = LocationFactory(organisation=location.organisation, name="Harbor")
    EquipmentFactory(location=harbor, label="Prep sink")
    equipment = EquipmentFactory(
        location=harbor,
        label="Chef\u2019s Cámara",
        area="Hot line",
        serial="G18\u2013004471",
    )

    assert search_ids(approver_client, search) == [str(equipment.id)]


def test_search_matches_the_category_in_another_language(approver_client, location):
    equipment = EquipmentFactory(location=location, label="Unit 7")

    search = equipment.category.names["es"]

    assert search_ids(approver_client, search) == [str(equipment.id)]


def test_search_treats_a_wildcard_as_text(approver_client, location):
    EquipmentFactory(location=location, label="Prep sink")

    assert search_ids(approver_client, "%") == []


def test_search_excludes_other_organisations(approver_client):
    EquipmentFactory(label="Prep sink")

    assert search_ids(approver_client, "sink") == []


def test_warnings_are_limited_to_the_visible_equipment_ids(approver_client, location):
    warranty = {"warranty_ends_on": date(2099, 1, 1)}
    equipment, _ = EquipmentFactory.create_batch(2, location=location, **warranty)
    query = {"equipmentIds": [equipment.id, EquipmentFactory(**warranty).id]}

    rows = approver_client.get("/equipment/warnings", query).json()["results"]

    assert [row["equipmentId"] for row in rows] == [str(equipment.id)]


def test_listed_location_counts_its_equipment_in_use(approver_client, location):
    EquipmentFactory.create_batch(2, location=location)
    EquipmentFactory(location=location, is_archived=True)

    rows = approver_client.get("/locations").json()["results"]

    assert [row["equipmentCount"] for row in rows] == [2]
