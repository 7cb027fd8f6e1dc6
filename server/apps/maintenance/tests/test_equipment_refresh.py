import pytest

from apps.catalog.tests.factories import CategoryFactory
from apps.imports.tests.spreadsheets import create_csv
from apps.maintenance.tests.drafts import get_drafts, get_refreshed_drafts
from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db


def test_added_equipment_gets_its_draft(
    approver_client, location, django_capture_on_commit_callbacks
):
    category = CategoryFactory(slug="ice-machine-repair")
    body = {"locationId": location.id, "categoryId": category.id, "label": "Bar ice"}

    with django_capture_on_commit_callbacks(execute=True):
        approver_client.post("/equipment", body)

    assert "ice-machine-cleaning" in get_drafts(location)


def test_imported_equipment_gets_its_draft(
    approver_client, location, django_capture_on_commit_callbacks
):
    file = create_csv("Name,Category", "Bar ice,Ice machine")
    body = {"locationId": location.id, "file": file}

    with django_capture_on_commit_callbacks(execute=True):
        approver_client.post("/equipment/import", body, format="multipart")

    assert "ice-machine-cleaning" in get_drafts(location)


def test_equipment_with_only_a_draft_is_deleted_not_archived(approver_client, location):
    EquipmentFactory(location=location, category__slug="ice-machine-repair")
    draft = get_refreshed_drafts(location)["ice-machine-cleaning"]

    approver_client.delete(f"/equipment/{draft.equipment_id}")

    assert not location.equipment.exists()
