"""Copies one seeded vendor's rate cards to the currency of a new organisation."""

from typing import Any

from apps.organisations.models import Organisation
from apps.vendors.models import RateCard
from apps.vendors.services import upsert_rate_cards

ALL_TRADES_VENDOR_NAME = "Atlas Facility Services"
SEED_CURRENCY = "USD"


def add_rates_for_organisation(
    instance: Organisation, created: bool, **kwargs: Any
) -> None:
    if not created or instance.currency == SEED_CURRENCY:
        return
    rate_cards = RateCard.objects.filter(
        vendor__name=ALL_TRADES_VENDOR_NAME, currency=SEED_CURRENCY
    ).values("vendor_id", "category_id", "hourly_rate", "after_hours_rate", "trip_fee")
    upsert_rate_cards(
        [RateCard(currency=instance.currency, **rates) for rates in rate_cards]
    )
