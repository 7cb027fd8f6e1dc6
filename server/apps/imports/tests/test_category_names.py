import pytest

from apps.imports.category_names import CategoryIndex
from apps.imports.tests.equipment_calls import (
    HEADER,
    create_approver_client,
    import_lines,
)
from apps.imports.tests.spreadsheets import create_csv
from apps.organisations.models import Equipment
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def location():
    return LocationFactory()


@pytest.mark.parametrize(
    "name",
    ["fryer repair", "FRYER", "Freidoras", "fryer-repair", "Fryers", "Deep fryer"],
)
def test_category_is_found_by_its_name_or_the_equipment_type(location, name):
    import_lines(location, f"Left fryer;{name}")

    assert Equipment.objects.get().category.slug == "fryer-repair"


@pytest.mark.parametrize(
    ("keyword", "expected_slug"),
    [
        ("Ice maker", "ice-machine-repair"),
        ("Fridge", "reach-in-fridge-repair"),
        ("Neveras", "reach-in-fridge-repair"),
        ("Congeladores", "reach-in-freezer-repair"),
    ],
)
def test_category_is_found_by_a_catalog_keyword(location, keyword, expected_slug):
    import_lines(location, f"Unit;{keyword}")

    assert Equipment.objects.get().category.slug == expected_slug


@pytest.mark.parametrize("language", ["en", "es"])
def test_each_category_name_resolves_to_its_own_category(language):
    index = CategoryIndex(includes_groups=False)
    names = [choice.categories[0].names[language] for choice in index.choices]

    assert [index.get_choice(name) for name in names] == index.choices


def test_suggestion_is_in_the_language_of_the_user(location):
    body = {"file": create_csv(HEADER, "Horno;Ovn repair"), "locationId": location.id}

    response = create_approver_client(location).post(
        "/equipment/import", body, format="multipart", headers={"Accept-Language": "es"}
    )

    assert "Reparación de horno" in response.json()["errors"][0]["message"]
