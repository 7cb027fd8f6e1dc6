from django.db import models
from django.utils.translation import get_language
from django.utils.translation import gettext_lazy as _

from apps.common.models import BaseModel


class CategoryGroup(models.TextChoices):
    REFRIGERATION = "refrigeration", _("Refrigeration")
    COOKING = "cooking", _("Cooking equipment")
    KITCHEN_EQUIPMENT = "kitchen_equipment", _("Kitchen equipment")
    BEVERAGE = "beverage", _("Drinks equipment")
    PLUMBING = "plumbing", _("Plumbing")
    HVAC = "hvac", _("HVAC")
    ELECTRICAL = "electrical", _("Electrical")
    HOODS_AND_GREASE = "hoods_and_grease", _("Hoods and grease")
    FIRE_AND_SECURITY = "fire_and_security", _("Fire and security")
    CLEANING = "cleaning", _("Cleaning")
    BUILDING = "building", _("Building and furniture")
    EXTERIOR = "exterior", _("Outside areas")
    PEST_AND_WASTE = "pest_and_waste", _("Pests and waste")
    TECHNOLOGY = "technology", _("Technology")
    OTHER = "other", _("Other services")


class ServiceCategory(BaseModel):
    slug = models.SlugField(max_length=60, unique=True)
    group = models.CharField(max_length=30, choices=CategoryGroup)
    # The sort order: by group, with the most requested categories first.
    position = models.PositiveSmallIntegerField(default=0)
    # Both are keyed by language code.
    names = models.JSONField()
    keywords = models.JSONField(default=dict)
    # An icon key of the app, which falls back to the group's icon for an unknown key.
    icon = models.CharField(max_length=30, blank=True)
    # False for routine work such as cleaning, which is never a callback.
    is_repair = models.BooleanField(default=True)
    service_life_years = models.PositiveSmallIntegerField(null=True)
    active = models.BooleanField(default=True)

    @property
    def name(self) -> str:
        return self.names[get_language()]

    @property
    def group_name(self) -> str:
        # `get_group_display` would translate the name of every group.
        return str(CategoryGroup(self.group).label)
