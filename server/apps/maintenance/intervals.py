"""Default maintenance intervals. docs/maintenance.md gives the sources."""

from dataclasses import dataclass
from datetime import date, timedelta

from django.utils.translation import gettext as _

from apps.maintenance.enums import (
    CookingFuel,
    CookingVolume,
    GreaseTrap,
    InspectionStatus,
    RuleKey,
)
from apps.maintenance.models import KitchenProfile, RuleInterval

DAYS_PER_MONTH = 30
DAYS_PER_YEAR = 365
MAX_DUE_SOON_DAYS = 30

# The slug of each rule's category, and its default interval in days.
RULE_DEFAULTS = {
    RuleKey.HOOD_SOLID_FUEL: ("hood-cleaning", 30),
    RuleKey.HOOD_HIGH_VOLUME: ("hood-cleaning", 90),
    RuleKey.HOOD_MODERATE_VOLUME: ("hood-cleaning", 180),
    RuleKey.HOOD_LOW_VOLUME: ("hood-cleaning", 365),
    RuleKey.FIRE_SUPPRESSION: ("fire-suppression-inspection", 180),
    RuleKey.EXTINGUISHERS: ("fire-extinguisher-service", 365),
    RuleKey.GREASE_INTERCEPTOR: ("grease-trap-cleaning", 90),
    RuleKey.GREASE_UNDER_SINK: ("grease-trap-cleaning", 30),
    RuleKey.GREASE_LINE_JETTING: ("grease-line-jetting", 365),
    RuleKey.BACKFLOW: ("backflow-test", 365),
    RuleKey.ICE_MACHINE: ("ice-machine-cleaning", 180),
    RuleKey.ICE_MACHINE_HARD_WATER: ("ice-machine-cleaning", 90),
    RuleKey.WATER_FILTER: ("water-filter-change", 180),
    RuleKey.CONDENSER_COILS: ("condenser-coil-cleaning", 120),
    RuleKey.CONDENSER_COILS_WORN: ("condenser-coil-cleaning", 90),
    RuleKey.HVAC_FILTER: ("hvac-filter-change", 90),
    RuleKey.HVAC_SERVICE: ("hvac-service", 180),
    RuleKey.COOKING_TUNE_UP: ("cooking-equipment-service", 365),
}
RULE_CATEGORY_SLUGS = {slug for slug, _default_days in RULE_DEFAULTS.values()}

_HOOD_KEY_BY_VOLUME: dict[str, RuleKey] = {
    CookingVolume.HIGH: RuleKey.HOOD_HIGH_VOLUME,
    CookingVolume.MODERATE: RuleKey.HOOD_MODERATE_VOLUME,
    CookingVolume.LOW: RuleKey.HOOD_LOW_VOLUME,
}


@dataclass(frozen=True)
class Rule:
    key: RuleKey
    category_slug: str
    default_every_days: int
    every_days: int

    def get_due_date(self, last_done_on: date) -> date:
        return last_done_on + timedelta(days=self.every_days)

    def get_status(self, last_done_on: date | None, today: date) -> InspectionStatus:
        if last_done_on is None:
            return InspectionStatus.NO_RECORD
        remaining_days = (self.get_due_date(last_done_on) - today).days
        if remaining_days < 0:
            return InspectionStatus.OVERDUE
        # With a fixed window, a monthly interval would always be due soon.
        if remaining_days <= min(self.every_days // 4, MAX_DUE_SOON_DAYS):
            return InspectionStatus.DUE_SOON
        return InspectionStatus.UP_TO_DATE


def get_rules() -> dict[RuleKey, Rule]:
    """Return every rule, with the interval that a coordinator set or its default."""
    edited_days = dict(RuleInterval.objects.values_list("key", "every_days"))
    return {
        key: Rule(key, slug, default_days, edited_days.get(key, default_days))
        for key, (slug, default_days) in RULE_DEFAULTS.items()
    }


def get_hood_rule_key(profile: KitchenProfile) -> RuleKey:
    if profile.cooking_fuel == CookingFuel.SOLID:
        return RuleKey.HOOD_SOLID_FUEL
    return _HOOD_KEY_BY_VOLUME[profile.cooking_volume]


def get_grease_trap_rule_key(profile: KitchenProfile) -> RuleKey:
    if profile.grease_trap == GreaseTrap.UNDER_SINK:
        return RuleKey.GREASE_UNDER_SINK
    return RuleKey.GREASE_INTERCEPTOR


def describe_interval(every_days: int) -> str:
    """Format `every_days` as a phrase such as "every 3 months"."""
    if every_days == DAYS_PER_YEAR:
        return _("once a year")
    if every_days == DAYS_PER_MONTH:
        return _("every month")
    if every_days % DAYS_PER_MONTH == 0:
        return _("every %(count)s months") % {"count": every_days // DAYS_PER_MONTH}
    return _("every %(count)s days") % {"count": every_days}
