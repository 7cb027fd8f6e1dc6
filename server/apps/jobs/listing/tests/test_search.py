import pytest

from apps.accounts.tests.clients import create_client
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import EquipmentFactory
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    equipment = EquipmentFactory(label="Pâtisserie case")
    return JobScenario(
        location=equipment.location,
        rate_card=RateCardFactory(vendor__name="Peña Cooling"),
        equipment_id=equipment.id,
        description="The crème brûlée shelf is warm.",
    ).assign_vendor()


def count_matches(scenario, search):
    response = create_client(scenario.approver).get("/jobs", {"search": search})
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
