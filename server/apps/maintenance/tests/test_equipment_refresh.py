import pytest

from apps.catalog.tests.factories import CategoryFactory
from apps.imports.tests.spreadsheets import create_csv
from apps.maintenance.tests.drafts import get_drafts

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
