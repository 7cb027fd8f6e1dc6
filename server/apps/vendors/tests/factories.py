from decimal import Decimal

import factory

from apps.catalog.tests.factories import CategoryFactory
from apps.common.text import normalize_text
from apps.vendors.models import RateCard, Vendor


class VendorFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Vendor

    name = factory.Sequence(lambda index: f"Vendor {index}")
    normalized_name = factory.LazyAttribute(lambda vendor: normalize_text(vendor.name))
    service_area_postcodes = factory.List(["10013"])


class RateCardFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = RateCard
        skip_postgeneration_save = True

    vendor = factory.SubFactory(VendorFactory)
    category = factory.SubFactory(CategoryFactory)
    hourly_rate = Decimal("110.00")
    after_hours_rate = Decimal("165.00")
    trip_fee = Decimal("75.00")
    currency = "USD"

    @factory.post_generation
    def add_category_to_vendor(self, create, extracted):
        self.vendor.categories.add(self.category)
