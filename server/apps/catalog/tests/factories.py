import factory

from apps.catalog.models import CategoryGroup, ServiceCategory


class CategoryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ServiceCategory
        django_get_or_create = ["slug"]

    slug = "walk-in-cooler-repair"
    group = CategoryGroup.REFRIGERATION
    names = {"en": "Walk-in cooler repair", "es": "Reparación de cuarto frío"}
