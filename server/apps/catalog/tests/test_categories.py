import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import RequesterFactory
from apps.catalog.models import CategoryGroup, ServiceCategory

pytestmark = pytest.mark.django_db


def list_categories(language="en"):
    response = create_client(RequesterFactory()).get(
        "/categories?pageSize=200", headers={"Accept-Language": language}
    )
    return {category["slug"]: category for category in response.json()["results"]}


def test_catalog_has_more_than_100_categories():
    assert len(list_categories()) > 100


def test_catalog_has_the_core_categories():
    names = {category["name"] for category in list_categories().values()}

    assert names >= {
        "HVAC",
        "Refrigeration",
        "Equipment repair",
        "Plumbing",
        "Electrical",
        "Nightly cleaning",
        "Handy work",
        "Hood cleaning",
        "Grease trap cleaning",
        "Something else",
    }


def test_every_group_has_categories():
    groups = {category["group"] for category in list_categories().values()}

    assert groups == set(CategoryGroup.values)


@pytest.mark.parametrize("language", ["en", "es"])
def test_names_are_distinct(language):
    names = [category["name"] for category in list_categories(language).values()]

    assert len(set(names)) == len(names)


def test_names_follow_the_request_language():
    category = list_categories("es-MX")["walk-in-cooler-repair"]

    assert category["name"] == "Reparación de cuarto frío"
    assert category["groupName"] == "Refrigeración"


def test_keywords_contain_both_languages():
    keywords = list_categories()["reach-in-fridge-repair"]["keywords"]

    assert {"fridge", "nevera"} <= set(keywords)


def test_archived_category_is_listed_as_inactive():
    ServiceCategory.objects.filter(slug="painting").update(active=False)

    assert list_categories()["painting"]["active"] is False


@pytest.mark.parametrize("page_size", [1, 50])
def test_query_count_does_not_depend_on_row_count(page_size, django_assert_num_queries):
    client = create_client(RequesterFactory())

    with django_assert_num_queries(2):
        client.get(f"/categories?pageSize={page_size}")
