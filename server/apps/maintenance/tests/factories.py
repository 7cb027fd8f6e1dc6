from datetime import timedelta
from decimal import Decimal

import factory
from django.utils import timezone

from apps.catalog.tests.factories import CategoryFactory
from apps.jobs.enums import JobStatus
from apps.jobs.tests.factories import JobFactory
from apps.maintenance.models import KitchenProfile, MaintenancePlan, Recommendation
from apps.organisations.tests.factories import LocationFactory
from apps.vendors.tests.factories import RateCardFactory, VendorFactory


class PlanFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = MaintenancePlan

    location = factory.SubFactory(LocationFactory)
    category = factory.SubFactory(CategoryFactory, slug="hood-cleaning")
    vendor = factory.LazyAttribute(
        lambda plan: RateCardFactory(category=plan.category).vendor
    )
    every_days = 90
    next_due = factory.LazyAttribute(
        lambda plan: plan.location.get_local_date() + timedelta(days=10)
    )


class RecommendationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Recommendation

    class Params:
        is_recurring = factory.Trait(
            every_days=90,
            vendor=factory.LazyAttribute(
                lambda row: RateCardFactory(category=row.category).vendor
            ),
        )

    location = factory.SubFactory(LocationFactory)
    category = factory.SubFactory(CategoryFactory, slug="hood-cleaning")
    titles = {"en": "Clean the hood", "es": "Limpiar la campana"}
    reasons = {"en": "You charbroil daily.", "es": "Usas la parrilla a diario."}
    est_cost = Decimal("480.00")
    priority = "medium"
    status = "open"


class KitchenProfileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = KitchenProfile

    location = factory.SubFactory(LocationFactory)
    cooking_volume = "moderate"
    cooking_fuel = "gas"
    has_hood = True
    grease_trap = "interceptor"
    water_hardness = "unknown"


class CompletedJobFactory(JobFactory):
    class Params:
        days_ago = 0

    status = JobStatus.COMPLETED
    vendor = factory.SubFactory(VendorFactory)
    completed_at = factory.LazyAttribute(
        lambda job: timezone.now() - timedelta(days=job.days_ago)
    )
    work_finished_at = factory.SelfAttribute("completed_at")
    created_at = factory.SelfAttribute("completed_at")
