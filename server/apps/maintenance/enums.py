from django.db import models
from django.utils.translation import gettext_lazy as _


class PlanRequestStatus(models.TextChoices):
    PENDING = "pending"
    FULFILLED = "fulfilled"
    DECLINED = "declined"


class RecommendationPriority(models.TextChoices):
    HIGH = "high"
    MEDIUM = "medium"
    LOW = "low"


class RecommendationStatus(models.TextChoices):
    OPEN = "open"
    ACCEPTED = "accepted"
    SNOOZED = "snoozed"
    DISMISSED = "dismissed"
    DRAFT = "draft"
    DISCARDED = "discarded"
    # It was published, but the facts no longer support it.
    WITHDRAWN = "withdrawn"


# Only coordinators see a recommendation in these statuses.
UNPUBLISHED_STATUSES = (RecommendationStatus.DRAFT, RecommendationStatus.DISCARDED)
UNDECIDED_STATUSES = (RecommendationStatus.OPEN, RecommendationStatus.SNOOZED)
EDITABLE_STATUSES = (RecommendationStatus.DRAFT, *UNDECIDED_STATUSES)


class RecommendationSegment(models.TextChoices):
    PUBLISHED = "published"
    CURRENT = "current"
    DRAFTS = "drafts"


class RecommendationDecision(models.TextChoices):
    ACCEPT = "accept"
    SNOOZE = "snooze"
    DISMISS = "dismiss"
    REOPEN = "reopen"


class ReviewDecision(models.TextChoices):
    PUBLISH = "publish"
    DISCARD = "discard"


class CookingVolume(models.TextChoices):
    LOW = "low"
    MODERATE = "moderate"
    HIGH = "high"


class CookingFuel(models.TextChoices):
    # Each label completes "You cook with".
    GAS = "gas", _("gas")
    ELECTRIC = "electric", _("electricity")
    SOLID = "solid", _("wood or charcoal")


class GreaseTrap(models.TextChoices):
    NONE = "none"
    UNDER_SINK = "under_sink"
    INTERCEPTOR = "interceptor"


class WaterHardness(models.TextChoices):
    HARD = "hard"
    SOFT = "soft"
    UNKNOWN = "unknown"


class RuleKey(models.TextChoices):
    HOOD_SOLID_FUEL = "hood_solid_fuel"
    HOOD_HIGH_VOLUME = "hood_high_volume"
    HOOD_MODERATE_VOLUME = "hood_moderate_volume"
    HOOD_LOW_VOLUME = "hood_low_volume"
    FIRE_SUPPRESSION = "fire_suppression"
    EXTINGUISHERS = "extinguishers"
    GREASE_INTERCEPTOR = "grease_interceptor"
    GREASE_UNDER_SINK = "grease_under_sink"
    GREASE_LINE_JETTING = "grease_line_jetting"
    BACKFLOW = "backflow"
    ICE_MACHINE = "ice_machine"
    ICE_MACHINE_HARD_WATER = "ice_machine_hard_water"
    WATER_FILTER = "water_filter"
    CONDENSER_COILS = "condenser_coils"
    CONDENSER_COILS_WORN = "condenser_coils_worn"
    HVAC_FILTER = "hvac_filter"
    HVAC_SERVICE = "hvac_service"
    COOKING_TUNE_UP = "cooking_tune_up"


class InspectionStatus(models.TextChoices):
    UP_TO_DATE = "up_to_date", _("Up to date")
    DUE_SOON = "due_soon", _("Due soon")
    OVERDUE = "overdue", _("Overdue")
    NO_RECORD = "no_record", _("No record")
    NOT_APPLICABLE = "not_applicable", _("Not in this kitchen")
