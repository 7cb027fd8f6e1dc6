import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory
from apps.jobs.tests.factories import JobFactory
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import EquipmentFactory
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    equipment = EquipmentFactory(
        label="Pâtisserie case",
        location__name="Hoboken",
        location__organisation__name="Sal's Grill",
    )
    return JobScenario(
        location=equipment.location,
        rate_card=RateCardFactory(vendor__name="Peña Cooling"),
        equipment_id=equipment.id,
        description="The crème brûlée shelf is warm.",
    ).assign_vendor()


def count_matches(scenario, search, role="approver"):
    response = create_client(getattr(scenario, role)).get("/jobs", {"search": search})
    return len(response.json()["results"])


@pytest.mark.parametrize(
    "search",
    ["CREME BRULEE", "patisserie", "pena", "PEÑA", "walk-in", "warm  pena", " "],
)
def test_search_ignores_case_and_accents(scenario, search):
    assert count_matches(scenario, search) == 1


@pytest.mark.parametrize("template", ["{}", "#{}"])
def test_search_finds_the_job_number(scenario, template):
    assert count_matches(scenario, template.format(scenario.job.job_number)) == 1


def test_search_requires_every_word(scenario):
    assert count_matches(scenario, "warm fryer") == 0


@pytest.mark.parametrize("search", ["%", "_", "\\", "% _"])
def test_wildcard_characters_are_plain_text(scenario, search):
    assert count_matches(scenario, search) == 0


def test_search_follows_renamed_equipment(scenario):
    url = f"/equipment/{scenario.job.equipment_id}"
    create_client(scenario.approver).patch(url, {"label": "Dessert display"})

    assert count_matches(scenario, "dessert") == 1


def test_search_follows_a_renamed_vendor(scenario):
    url = f"/vendors/{scenario.vendor.id}"
    create_client(scenario.coordinator).patch(url, {"name": "Polar Service"})

    assert count_matches(scenario, "polar") == 1


@pytest.mark.parametrize("search", ["refrigeration", "refrigeración"])
def test_search_finds_the_trade(scenario, search):
    assert count_matches(scenario, search) == 1


@pytest.mark.parametrize("role", ["coordinator", "vendor_user"])
def test_search_finds_the_restaurant(scenario, role):
    assert count_matches(scenario, "Sal\u2019s Hoboken", role) == 1


def test_own_name_matches_none_of_the_jobs_of_a_restaurant(scenario):
    assert count_matches(scenario, "grill") == 0


@pytest.mark.parametrize("url", ["/organisation", "/locations/{}"])
def test_search_follows_a_renamed_restaurant(scenario, url):
    client = create_client(scenario.approver)
    client.patch(url.format(scenario.job.location_id), {"name": "Trattoria"})

    assert count_matches(scenario, "trattoria", "coordinator") == 1


@pytest.mark.parametrize("search", ["7042", "#7042", "# 7042"])
def test_exact_job_number_is_listed_first_and_once(search):
    for job_number in (7042, 70420, 70421):
        JobFactory(job_number=job_number, search_text=f"\n#{job_number}")
    client = create_client(CoordinatorFactory())

    first_page = client.get("/jobs", {"search": search, "pageSize": 1}).json()
    second_page = client.get(first_page["next"]).json()

    jobs = first_page["results"] + second_page["results"]
    assert [job["jobNumber"] for job in jobs] == [7042, 70421, 70420]
