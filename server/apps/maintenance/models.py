from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone
from django.utils.translation import get_language

from apps.accounts.models import User
from apps.catalog.models import ServiceCategory
from apps.common.access import LOCATION_RECORD_PATHS, RestrictedQuerySet
from apps.common.models import BaseModel
from apps.files.models import Upload
from apps.jobs.models import Job
from apps.maintenance.enums import (
    UNPUBLISHED_STATUSES,
    CookingFuel,
    CookingVolume,
    GreaseTrap,
    PlanRequestStatus,
    RecommendationPriority,
    RecommendationStatus,
    WaterHardness,
)
from apps.organisations.models import Equipment, Location
from apps.vendors.models import Vendor

MIN_INTERVAL_DAYS = 7
MAX_INTERVAL_DAYS = 365
IS_VALID_INTERVAL = models.Q(every_days__range=(MIN_INTERVAL_DAYS, MAX_INTERVAL_DAYS))


class MaintenancePlan(BaseModel):
    location = models.ForeignKey(Location, models.PROTECT, related_name="plans")
    category = models.ForeignKey(ServiceCategory, models.PROTECT, related_name="+")
    vendor = models.ForeignKey(Vendor, models.PROTECT, related_name="+")
    equipment = models.ForeignKey(
        Equipment, models.PROTECT, null=True, related_name="plans"
    )
    description = models.TextField(blank=True)
    every_days = models.PositiveSmallIntegerField()
    # The first due date that has no job yet.
    next_due = models.DateField()
    active = models.BooleanField(default=True)
    # An ended plan is inactive, and never changes again.
    ended_at = models.DateTimeField(null=True)

    access_paths = LOCATION_RECORD_PATHS
    objects = RestrictedQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(condition=IS_VALID_INTERVAL, name="plan_interval")
        ]
        indexes = [models.Index(fields=["-active", "next_due", "id"], name="plan_due")]

    @property
    def is_archived(self) -> bool:
        """True when the location or equipment is archived, which stops generation."""
        is_equipment_archived = bool(self.equipment and self.equipment.is_archived)
        return self.location.is_archived or is_equipment_archived


class PlanRequest(BaseModel):
    location = models.ForeignKey(Location, models.CASCADE, related_name="plan_requests")
    category = models.ForeignKey(ServiceCategory, models.PROTECT, related_name="+")
    # Null lets the coordinator choose.
    every_days = models.PositiveSmallIntegerField(null=True)
    note = models.TextField(blank=True)
    status = models.CharField(
        max_length=10, choices=PlanRequestStatus, default=PlanRequestStatus.PENDING
    )
    decline_reason = models.TextField(blank=True)

    access_paths = LOCATION_RECORD_PATHS
    objects = RestrictedQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["location", "category"],
                condition=models.Q(status=PlanRequestStatus.PENDING),
                name="plan_request_one_pending",
            )
        ]


class RecommendationQuerySet(RestrictedQuerySet["Recommendation"]):
    def restrict(self, user: User) -> Self:
        recommendations = super().restrict(user)
        if user.access_scope.is_unrestricted:
            return recommendations
        return recommendations.exclude(status__in=UNPUBLISHED_STATUSES)


class Recommendation(BaseModel):
    location = models.ForeignKey(
        Location, models.PROTECT, related_name="recommendations", db_index=False
    )
    category = models.ForeignKey(ServiceCategory, models.PROTECT, related_name="+")
    equipment = models.ForeignKey(
        Equipment, models.PROTECT, null=True, related_name="+"
    )
    # Both are keyed by language code. A coordinator's text is the same in each.
    titles = models.JSONField()
    reasons = models.JSONField()
    # Null only in a draft for which no local vendor has rates.
    est_cost = models.DecimalField(max_digits=12, decimal_places=2, null=True)
    priority = models.CharField(max_length=6, choices=RecommendationPriority)
    # Null for a one-off. A published recurring recommendation also has a vendor.
    every_days = models.PositiveSmallIntegerField(null=True)
    vendor = models.ForeignKey(Vendor, models.PROTECT, null=True, related_name="+")
    status = models.CharField(max_length=10, choices=RecommendationStatus)
    snooze_until = models.DateField(null=True)
    status_changed_at = models.DateTimeField(default=timezone.now)
    # The RuleKey that it follows. Empty if a coordinator wrote it.
    rule_key = models.CharField(max_length=40, blank=True)
    # The fields that a coordinator changed, which a refresh doesn't overwrite.
    edited_fields = ArrayField(models.CharField(max_length=20), default=list)
    # The job or plan created after acceptance.
    job = models.ForeignKey(Job, models.PROTECT, null=True, related_name="+")
    plan = models.ForeignKey(
        MaintenancePlan, models.PROTECT, null=True, related_name="+"
    )

    access_paths = LOCATION_RECORD_PATHS
    objects = RecommendationQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=IS_VALID_INTERVAL, name="recommendation_interval"
            ),
            models.UniqueConstraint(
                fields=["location", "category"],
                condition=models.Q(status=RecommendationStatus.DRAFT),
                name="recommendation_one_draft",
            ),
        ]
        indexes = [
            models.Index(fields=["location", "status"], name="recommendation_status"),
            models.Index(
                fields=["snooze_until"],
                condition=models.Q(status=RecommendationStatus.SNOOZED),
                name="recommendation_snoozed",
            ),
        ]

    @property
    def title(self) -> str:
        return self.titles[get_language()]

    @property
    def reason(self) -> str:
        return self.reasons[get_language()]

    @property
    def is_request_pending(self) -> bool:
        """True from the acceptance of a one-off until its request is sent."""
        is_accepted = self.status == RecommendationStatus.ACCEPTED
        return is_accepted and self.job_id is None and self.plan_id is None


class KitchenProfile(models.Model):
    location = models.OneToOneField(
        Location, models.CASCADE, primary_key=True, related_name="+"
    )
    cooking_volume = models.CharField(max_length=12, choices=CookingVolume)
    cooking_fuel = models.CharField(max_length=12, choices=CookingFuel)
    has_hood = models.BooleanField()
    grease_trap = models.CharField(max_length=12, choices=GreaseTrap)
    water_hardness = models.CharField(max_length=12, choices=WaterHardness)


class RuleInterval(models.Model):
    """A coordinator's replacement for the default interval of one rule."""

    # A RuleKey. As `choices`, each new rule would be a migration.
    key = models.CharField(primary_key=True, max_length=40)
    every_days = models.PositiveSmallIntegerField()

    class Meta:
        constraints = [
            models.CheckConstraint(condition=IS_VALID_INTERVAL, name="rule_interval")
        ]


class ExternalService(BaseModel):
    """A service of the inspection record that was done outside Pilotlight."""

    location = models.ForeignKey(
        Location, models.PROTECT, related_name="external_services"
    )
    category = models.ForeignKey(ServiceCategory, models.PROTECT, related_name="+")
    done_on = models.DateField()
    provider_name = models.CharField(max_length=120)
    certificates = models.ManyToManyField(Upload, related_name="+")
    recorded_by = models.ForeignKey(
        User, models.PROTECT, related_name="+", db_index=False
    )

    access_paths = LOCATION_RECORD_PATHS
    objects = RestrictedQuerySet.as_manager()
