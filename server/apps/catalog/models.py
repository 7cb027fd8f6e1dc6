from django.db import models
from django.utils.translation import get_language

from apps.common.models import BaseModel


class CategoryGroup(models.TextChoices):
    REFRIGERATION = "refrigeration"
    COOKING = "cooking"
    KITCHEN_EQUIPMENT = "kitchen_equipment"
    BEVERAGE = "beverage"
    PLUMBING = "plumbing"
    HVAC = "hvac"
    ELECTRICAL = "electrical"
    HOODS_AND_GREASE = "hoods_and_grease"
    FIRE_AND_SECURITY = "fire_and_security"
    CLEANING = "cleaning"
    BUILDING = "building"
    EXTERIOR = "exterior"
    PEST_AND_WASTE = "pest_and_waste"
    TECHNOLOGY = "technology"
    OTHER = "other"


class ServiceCategory(BaseModel):
    slug = models.SlugField(max_length=60, unique=True)
    group = models.CharField(max_length=30, choices=CategoryGroup)
    # Both are keyed by language code.
    names = models.JSONField()
    keywords = models.JSONField(default=dict)
    active = models.BooleanField(default=True)

    @property
    def name(self) -> str:
        return self.names[get_language()]
