"""Extends one seeded vendor to each new currency and postcode."""

from typing import Any

from django.db.models import F, Func, Value

from apps.common.postcodes import normalize_area_postcode
from apps.organisations.models import Location, Organisation
from apps.vendors.models import RateCard, Vendor
from apps.vendors.services import upsert_rate_cards
from dev.seed.vendors import POSTCODES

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


def add_postcode_of_location(instance: Location, **kwargs: Any) -> None:
    postcode = normalize_area_postcode(instance.postcode)
    if postcode in POSTCODES:
        return
    vendors = Vendor.objects.filter(name=ALL_TRADES_VENDOR_NAME)
    vendors.exclude(service_area_postcodes__contains=[postcode]).update(
        service_area_postcodes=Func(
            F("service_area_postcodes"),
            Value(postcode),
            function="array_append",
            output_field=Vendor._meta.get_field("service_area_postcodes"),
        )
    )
