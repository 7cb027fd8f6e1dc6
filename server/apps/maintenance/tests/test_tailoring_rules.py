from decimal import Decimal

import pytest

from apps.accounts.tests.factories import VendorUserFactory
from apps.maintenance.tests.drafts import get_refreshed_drafts
from apps.maintenance.tests.factories import CompletedJobFactory, KitchenProfileFactory
from apps.organisations.tests.factories import EquipmentFactory
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db


def create_blockages(location, count, *, days_ago=30):
    CompletedJobFactory.create_batch(
        count, location=location, category__slug="drain-clearing", days_ago=days_ago
    )


def test_location_without_facts_gets_no_draft(location):
    assert get_refreshed_drafts(location) == {}


def test_wood_fired_grill_gets_monthly_hood_cleaning(location):
    KitchenProfileFactory(location=location, cooking_fuel="solid")

    draft = get_refreshed_drafts(location)["hood-cleaning"]

    assert (draft.every_days, draft.priority) == (30, "high")
    assert draft.reasons == {
        "en": "You cook with wood or charcoal, so the hood is typically due every "
        "month. We have no visit on record.",
        "es": "Cocinas con leña o carbón, así que la campana suele revisarse cada "
        "mes. No tenemos ninguna visita registrada.",
    }


def test_cafe_without_a_hood_gets_water_and_extinguisher_drafts(location):
    KitchenProfileFactory(
        location=location, cooking_fuel="electric", has_hood=False, grease_trap="none"
    )
    EquipmentFactory(location=location, category__slug="espresso-machine-repair")

    assert get_refreshed_drafts(location).keys() == {
        "backflow-test",
        "fire-extinguisher-service",
        "water-filter-change",
    }


def test_three_blockages_this_year_get_one_off_jetting(location):
    create_blockages(location, 3)

    [draft] = get_refreshed_drafts(location).values()

    assert draft.category.slug == "grease-line-jetting"
    assert (draft.every_days, draft.priority) == (None, "high")
    assert draft.reasons["en"].startswith("Your drains blocked 3 times in the last 12")


def test_blockages_of_earlier_years_do_not_count(location):
    create_blockages(location, 1)
    create_blockages(location, 2, days_ago=400)

    assert get_refreshed_drafts(location) == {}


@pytest.mark.parametrize(
    ("volume", "expected_days"), [("high", 90), ("moderate", 180), ("low", 365)]
)
def test_hood_interval_follows_the_cooking_volume(location, volume, expected_days):
    KitchenProfileFactory(location=location, cooking_volume=volume)

    assert get_refreshed_drafts(location)["hood-cleaning"].every_days == expected_days


@pytest.mark.parametrize(("hardness", "expected_days"), [("hard", 90), ("soft", 180)])
def test_descaling_interval_follows_the_water(location, hardness, expected_days):
    KitchenProfileFactory(location=location, water_hardness=hardness)
    EquipmentFactory(location=location, category__slug="ice-machine-repair")

    draft = get_refreshed_drafts(location)["ice-machine-cleaning"]

    assert draft.every_days == expected_days


def test_reason_cites_the_last_visit(location):
    KitchenProfileFactory(location=location, cooking_volume="high")
    CompletedJobFactory(location=location, category__slug="hood-cleaning", days_ago=150)

    draft = get_refreshed_drafts(location)["hood-cleaning"]

    assert draft.reasons["en"].endswith("The last visit was on August 11, 2026.")


@pytest.mark.parametrize(
    ("category_slug", "draft_slug"),
    [
        ("walk-in-cooler-repair", "condenser-coil-cleaning"),
        ("rooftop-unit-service", "hvac-service"),
        ("oven-repair", "cooking-equipment-service"),
    ],
)
def test_reason_cites_the_age_of_the_oldest_equipment(
    location, category_slug, draft_slug
):
    equipment_fields = {"location": location, "category__slug": category_slug}
    EquipmentFactory(**equipment_fields, installed_on="2025-06-01")
    EquipmentFactory(**equipment_fields, installed_on="2014-06-01", label="100% old")

    draft = get_refreshed_drafts(location)[draft_slug]

    assert draft.reasons["en"].startswith("“100% old” is 12 years old.")


def test_reason_cites_repeat_repairs(location):
    fryer = EquipmentFactory(
        location=location, category__slug="fryer-repair", label="Left fryer"
    )
    CompletedJobFactory.create_batch(2, location=location, equipment=fryer)

    draft = get_refreshed_drafts(location)["cooking-equipment-service"]

    assert draft.reasons["en"].startswith("“Left fryer” needed 2 repairs in the last")


def test_new_cooking_equipment_gets_no_draft(location):
    EquipmentFactory(location=location, category__slug="fryer-repair")

    assert get_refreshed_drafts(location) == {}


def test_archived_equipment_gets_no_draft(location):
    EquipmentFactory(location=location, is_archived=True)

    assert get_refreshed_drafts(location) == {}


def test_plan_is_priced_at_the_best_rated_local_vendor_with_users(location):
    KitchenProfileFactory(location=location)
    rated = {"category__slug": "hood-cleaning", "vendor__rating_count": 1}
    cards = [
        RateCardFactory(**rated, vendor__rating_sum=4, hourly_rate=100, trip_fee=60),
        RateCardFactory(**rated, vendor__rating_sum=3, hourly_rate=70),
        RateCardFactory(
            **rated, vendor__rating_sum=5, vendor__service_area_postcodes=[]
        ),
    ]
    for card in cards:
        VendorUserFactory(vendor=card.vendor)
    RateCardFactory(**rated, vendor__rating_sum=5)

    draft = get_refreshed_drafts(location)["hood-cleaning"]

    assert (draft.vendor, draft.est_cost) == (cards[0].vendor, Decimal("460.00"))


def test_one_off_is_priced_at_the_local_median(location):
    create_blockages(location, 2)
    for rate in (80, 100, 160):
        RateCardFactory(
            category__slug="grease-line-jetting", hourly_rate=rate, trip_fee=50
        )

    draft = get_refreshed_drafts(location)["grease-line-jetting"]

    assert draft.est_cost == Decimal("350.00")


def test_draft_has_no_cost_without_local_rates(location):
    KitchenProfileFactory(location=location)

    assert get_refreshed_drafts(location)["hood-cleaning"].est_cost is None
