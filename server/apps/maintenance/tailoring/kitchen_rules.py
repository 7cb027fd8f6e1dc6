"""The rules that read the kitchen profile and the drains' history."""

from django.utils.translation import gettext_lazy as _

from apps.maintenance.enums import (
    CookingFuel,
    GreaseTrap,
    RecommendationPriority,
    RuleKey,
)
from apps.maintenance.intervals import get_grease_trap_rule_key, get_hood_rule_key
from apps.maintenance.tailoring.facts import REPEAT_FAULT_COUNT, KitchenFacts
from apps.maintenance.tailoring.suggestion import Suggestion

CAUSE_BY_RULE_KEY = {
    RuleKey.HOOD_SOLID_FUEL: _(
        "You cook with wood or charcoal, so the hood is typically due %(interval)s."
    ),
    RuleKey.HOOD_HIGH_VOLUME: _(
        "You cook at high volume, so the hood is typically due %(interval)s."
    ),
    RuleKey.HOOD_MODERATE_VOLUME: _(
        "You cook at moderate volume, so the hood is typically due %(interval)s."
    ),
    RuleKey.HOOD_LOW_VOLUME: _(
        "Even with light cooking like yours, the hood is typically due %(interval)s."
    ),
    RuleKey.GREASE_UNDER_SINK: _(
        "Your under-sink grease trap fills quickly, so it is typically cleaned "
        "%(interval)s."
    ),
    RuleKey.GREASE_INTERCEPTOR: _(
        "Your kitchen drains into an in-ground grease trap, which is typically "
        "pumped %(interval)s."
    ),
}


def suggest_hood_cleaning(facts: KitchenFacts) -> Suggestion | None:
    if facts.profile is None or not facts.profile.has_hood:
        return None
    rule_key = get_hood_rule_key(facts.profile)
    return Suggestion(
        rule_key=rule_key,
        title=_("Inspect and clean the hood"),
        cause=CAUSE_BY_RULE_KEY[rule_key],
        priority=RecommendationPriority.HIGH,
        labour_hours=4,
    )


def suggest_fire_suppression_inspection(facts: KitchenFacts) -> Suggestion | None:
    if facts.profile is None or not facts.profile.has_hood:
        return None
    return Suggestion(
        rule_key=RuleKey.FIRE_SUPPRESSION,
        title=_("Inspect the fire suppression"),
        cause=_(
            "You cook with %(fuel)s under a hood, so its fire-suppression system is "
            "typically inspected %(interval)s."
        ),
        values={"fuel": CookingFuel(facts.profile.cooking_fuel).label},
        priority=RecommendationPriority.HIGH,
        labour_hours=2,
    )


def suggest_extinguisher_service(facts: KitchenFacts) -> Suggestion | None:
    if facts.profile is None:
        return None
    return Suggestion(
        rule_key=RuleKey.EXTINGUISHERS,
        title=_("Service the extinguishers"),
        cause=_(
            "You cook with %(fuel)s, so your extinguishers must be ready. They are "
            "typically serviced %(interval)s."
        ),
        values={"fuel": CookingFuel(facts.profile.cooking_fuel).label},
        priority=RecommendationPriority.MEDIUM,
        labour_hours=1,
    )


def suggest_grease_trap_cleaning(facts: KitchenFacts) -> Suggestion | None:
    if facts.profile is None or facts.profile.grease_trap == GreaseTrap.NONE:
        return None
    rule_key = get_grease_trap_rule_key(facts.profile)
    return Suggestion(
        rule_key=rule_key,
        title=_("Empty the grease trap"),
        cause=CAUSE_BY_RULE_KEY[rule_key],
        priority=_get_drain_priority(facts),
        labour_hours=1 if rule_key == RuleKey.GREASE_UNDER_SINK else 2,
    )


def suggest_grease_line_jetting(facts: KitchenFacts) -> Suggestion | None:
    if facts.blockage_count < REPEAT_FAULT_COUNT:
        return None
    return Suggestion(
        rule_key=RuleKey.GREASE_LINE_JETTING,
        title=_("Jet the grease lines"),
        cause=_(
            "Your drains blocked %(count)s times in the last 12 months. Jetting "
            "clears the grease that causes it, and is typically done %(interval)s."
        ),
        values={"count": facts.blockage_count},
        priority=_get_drain_priority(facts),
        labour_hours=3,
        is_recurring=False,
    )


def _get_drain_priority(facts: KitchenFacts) -> RecommendationPriority:
    if facts.blockage_count > REPEAT_FAULT_COUNT:
        return RecommendationPriority.HIGH
    return RecommendationPriority.MEDIUM


KITCHEN_RULES = (
    suggest_hood_cleaning,
    suggest_fire_suppression_inspection,
    suggest_extinguisher_service,
    suggest_grease_trap_cleaning,
    suggest_grease_line_jetting,
)
