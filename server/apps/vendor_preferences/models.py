from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from apps.accounts.models import User
from apps.catalog.models import CategoryGroup
from apps.common.access import AccessPaths, RestrictedQuerySet
from apps.common.models import BaseModel
from apps.organisations.models import Location, Organisation
from apps.vendors.models import Vendor


class PreferenceKind(models.TextChoices):
    PREFERRED = "preferred"
    BLOCKED = "blocked"


class SuggestionStatus(models.TextChoices):
    PENDING = "pending"
    LINKED = "linked"
    DECLINED = "declined"


class VendorPreference(BaseModel):
    organisation = models.ForeignKey(
        Organisation, models.CASCADE, related_name="vendor_preferences"
    )
    vendor = models.ForeignKey(Vendor, models.CASCADE, related_name="preferences")
    kind = models.CharField(max_length=10, choices=PreferenceKind)
    # Null for a block, which covers every group.
    category_group = models.CharField(max_length=30, choices=CategoryGroup, null=True)
    # Null for every location. A block always covers every location.
    location = models.ForeignKey(Location, models.CASCADE, null=True, related_name="+")

    access_paths = AccessPaths(organisation="organisation")
    objects = RestrictedQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(kind=PreferenceKind.PREFERRED, category_group__isnull=False)
                | Q(kind=PreferenceKind.BLOCKED, category_group=None, location=None),
                name="vendor_preference_scope",
            ),
            models.UniqueConstraint(
                fields=["organisation", "category_group"],
                condition=Q(kind=PreferenceKind.PREFERRED, location=None),
                name="organisation_preferred_vendor_unique",
            ),
            models.UniqueConstraint(
                fields=["location", "category_group"],
                name="location_preferred_vendor_unique",
            ),
            models.UniqueConstraint(
                fields=["organisation", "vendor"],
                condition=Q(kind=PreferenceKind.BLOCKED),
                name="blocked_vendor_unique",
            ),
        ]


class VendorSuggestion(BaseModel):
    organisation = models.ForeignKey(
        Organisation, models.CASCADE, related_name="vendor_suggestions"
    )
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    name = models.CharField(max_length=120)
    category_groups = ArrayField(models.CharField(max_length=30, choices=CategoryGroup))
    phone = models.CharField(max_length=30, blank=True)
    email = models.EmailField(blank=True)
    note = models.TextField(blank=True)
    status = models.CharField(
        max_length=10, choices=SuggestionStatus, default=SuggestionStatus.PENDING
    )
    # Set when `status` is `linked`.
    vendor = models.ForeignKey(
        Vendor, models.CASCADE, null=True, related_name="suggestions"
    )
    decline_reason = models.TextField(blank=True)
    decided_at = models.DateTimeField(null=True)

    access_paths = AccessPaths(organisation="organisation")
    objects = RestrictedQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(
                fields=["status", "created_at", "id"], name="vendor_suggestion_status"
            )
        ]
