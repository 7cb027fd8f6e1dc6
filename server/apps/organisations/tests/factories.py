import factory

from apps.catalog.tests.factories import CategoryFactory
from apps.organisations.models import Equipment, Location, Organisation


class OrganisationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Organisation

    name = factory.Sequence(lambda index: f"Restaurant {index}")
    country = "US"
    currency = "USD"


class LocationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Location

    organisation = factory.SubFactory(OrganisationFactory)
    name = factory.Sequence(lambda index: f"Location {index}")
    street = "210 Canal Street"
    city = "New York"
    postcode = "10013"
    timezone = "America/New_York"


class EquipmentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Equipment

    location = factory.SubFactory(LocationFactory)
    category = factory.SubFactory(CategoryFactory)
    label = factory.Sequence(lambda index: f"Cooler {index}")
