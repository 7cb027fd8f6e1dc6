from datetime import date
from decimal import Decimal
from zoneinfo import ZoneInfo

from django.db import models
from django.utils import timezone as django_timezone

from apps.catalog.models import ServiceCategory
from apps.common.access import (
    LOCATION_RECORD_PATHS,
    AccessPaths,
    Ownership,
    RestrictedQuerySet,
)
from apps.common.models import BaseModel
from apps.common.money import ZERO

# Compares digits as numbers, so that "Pier 2" precedes "Pier 10".
NATURAL_ORDER_COLLATION = "natural_order"


class Organisation(BaseModel):
    name = models.CharField(max_length=120)
    country = models.CharField(max_length=2)
    currency = models.CharField(max_length=3)
    tax_id = models.CharField(max_length=40, blank=True, default="")
    approval_limit = models.DecimalField(max_digits=12, decimal_places=2, default=ZERO)
    emergency_approval_limit = models.DecimalField(
        max_digits=12, decimal_places=2, null=True
    )
    # The normalized name, with every location's name and address.
    search_text = models.TextField(blank=True)
    # Blocks new requests, invites and plan jobs.
    is_suspended = models.BooleanField(default=False)
    # True once the last member has deleted their account.
    is_closed = models.BooleanField(default=False)
    # True from closing until the payment gateway has removed the saved cards.
    is_card_removal_pending = models.BooleanField(default=False)

    access_paths = AccessPaths(organisation="id")
    objects = RestrictedQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(fields=["name", "id"], name="organisation_name")]


class Location(BaseModel):
    organisation = models.ForeignKey(
        Organisation, models.PROTECT, related_name="locations", db_index=False
    )
    name = models.CharField(max_length=120, db_collation=NATURAL_ORDER_COLLATION)
    street = models.CharField(max_length=200)
    city = models.CharField(max_length=120)
    postcode = models.CharField(max_length=12)
    lat = models.DecimalField(max_digits=8, decimal_places=6, null=True)
    lng = models.DecimalField(max_digits=9, decimal_places=6, null=True)
    timezone = models.CharField(max_length=64)
    phone = models.CharField(max_length=30, blank=True)
    access_notes = models.TextField(blank=True)
    tax_rate = models.DecimalField(max_digits=6, decimal_places=5, default=Decimal(0))
    # Distinguishes a rate of 0 that a coordinator chose from the default.
    is_tax_rate_set = models.BooleanField(default=False)
    is_labour_taxed = models.BooleanField(default=True, db_default=True)
    is_archived = models.BooleanField(default=False)

    # A vendor sees a location and its equipment only through an assigned job.
    access_paths = AccessPaths(organisation="organisation", location="id")
    objects = RestrictedQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["name", "id"], name="location_name"),
            models.Index(
                fields=["organisation", "name", "id"], name="location_organisation_name"
            ),
        ]

    @property
    def ownership(self) -> Ownership:
        return Ownership(self.organisation_id, self.id)

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    def get_local_date(self) -> date:
        return django_timezone.localdate(timezone=self.zone)


class Equipment(BaseModel):
    location = models.ForeignKey(Location, models.PROTECT, related_name="equipment")
    category = models.ForeignKey(ServiceCategory, models.PROTECT, related_name="+")
    label = models.CharField(max_length=120, db_collation=NATURAL_ORDER_COLLATION)
    # The equipment's position within the location, such as "Hot line".
    area = models.CharField(max_length=120, blank=True)
    make = models.CharField(max_length=120, blank=True)
    model = models.CharField(max_length=120, blank=True)
    serial = models.CharField(max_length=120, blank=True)
    installed_on = models.DateField(null=True)
    warranty_ends_on = models.DateField(null=True)
    replacement_cost = models.DecimalField(max_digits=12, decimal_places=2, null=True)
    data_plate_photo = models.ForeignKey(
        "files.Upload", models.PROTECT, null=True, related_name="equipment"
    )
    is_archived = models.BooleanField(default=False)

    access_paths = LOCATION_RECORD_PATHS
    objects = RestrictedQuerySet.as_manager()


class SelfCheck(models.TextChoices):
    """A check that staff can do before a call-out. The app defines its text."""

    POWER = "power"
    SET_POINT = "setPoint"
    DEFROST = "defrost"
    DOOR_SEAL = "doorSeal"
    FAN_CLEAR = "fanClear"
    ICE_SWITCH = "iceSwitch"
    BIN_SENSOR = "binSensor"
    VENTS_CLEAR = "ventsClear"
    OIL_LEVEL = "oilLevel"
    CHEMICALS = "chemicals"
    SPRAY_ARMS = "sprayArms"
    HOT_WATER = "hotWater"
    THERMOSTAT = "thermostat"
    THAW = "thaw"
    PLUNGE = "plunge"


class SelfCheckFix(BaseModel):
    """A fault that a self-check solved, so that no request was sent."""

    equipment = models.ForeignKey(
        Equipment, models.PROTECT, related_name="self_check_fixes"
    )
    self_check = models.CharField(max_length=20, choices=SelfCheck)
    # The fault, as it was written in the unsent request.
    description = models.TextField(blank=True)
    created_by = models.ForeignKey(
        "accounts.User", models.PROTECT, related_name="+", db_index=False
    )
    client_id = models.UUIDField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["created_by", "client_id"],
                name="self_check_fix_client_id_unique",
            )
        ]
