"""The rules that read the equipment, its age and its repairs."""

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from apps.catalog.models import CategoryGroup
from apps.maintenance.enums import RecommendationPriority, RuleKey
from apps.maintenance.tailoring.facts import EquipmentFacts, KitchenFacts
from apps.maintenance.tailoring.suggestion import Suggestion

ICE_MACHINE_SLUGS = ("ice-machine-repair", "ice-machine-cleaning")
FILTERED_WATER_SLUGS = (
    *ICE_MACHINE_SLUGS,
    "espresso-machine-repair",
    "coffee-brewer-repair",
    "soda-system-repair",
    "combi-oven-repair",
    "steamer-repair",
)
MAINS_WATER_SLUGS = (*FILTERED_WATER_SLUGS, "dishwasher-repair", "glasswasher-repair")
AIR_HANDLER_SLUGS = (
    "hvac",
    "air-conditioning-repair",
    "rooftop-unit-service",
    "make-up-air-repair",
)


def suggest_backflow_test(facts: KitchenFacts) -> Suggestion | None:
    equipment_facts = facts.find_equipment_by_slug(MAINS_WATER_SLUGS)
    if equipment_facts is None:
        return None
    return Suggestion(
        rule_key=RuleKey.BACKFLOW,
        title=_("Test the backflow preventer"),
        cause=_(
            "“%(label)s” is connected to your drinking water, so the backflow "
            "preventer is typically tested %(interval)s."
        ),
        values=_get_template_values(equipment_facts),
        priority=RecommendationPriority.MEDIUM,
        labour_hours=1,
    )


def suggest_ice_machine_cleaning(facts: KitchenFacts) -> Suggestion | None:
    equipment_facts = facts.find_equipment_by_slug(ICE_MACHINE_SLUGS)
    if equipment_facts is None:
        return None
    if facts.has_hard_water:
        rule_key = RuleKey.ICE_MACHINE_HARD_WATER
        cause = _(
            "Your water is hard, so scale builds up quickly in “%(label)s”. "
            "Descaling is typically due %(interval)s."
        )
    else:
        rule_key = RuleKey.ICE_MACHINE
        cause = _(
            "“%(label)s” makes ice that your guests consume. Descaling and "
            "sanitizing are typically due %(interval)s."
        )
    return Suggestion(
        rule_key=rule_key,
        title=_("Descale the ice machine"),
        cause=cause,
        values=_get_template_values(equipment_facts),
        priority=RecommendationPriority.MEDIUM,
        labour_hours=2,
        equipment=equipment_facts.equipment,
    )


def suggest_water_filter_change(facts: KitchenFacts) -> Suggestion | None:
    equipment_facts = facts.find_equipment_by_slug(FILTERED_WATER_SLUGS)
    if facts.has_hard_water:
        priority = RecommendationPriority.MEDIUM
        cause = _(
            "Your water is hard, and a spent filter lets scale into your equipment. "
            "Filters are typically changed %(interval)s."
        )
    elif equipment_facts:
        priority = RecommendationPriority.LOW
        cause = _(
            "“%(label)s” needs filtered water. Filters are typically changed "
            "%(interval)s."
        )
    else:
        return None
    return Suggestion(
        rule_key=RuleKey.WATER_FILTER,
        title=_("Change the water filters"),
        cause=cause,
        values=_get_template_values(equipment_facts) if equipment_facts else {},
        priority=priority,
        labour_hours=1,
    )


def suggest_condenser_coil_cleaning(facts: KitchenFacts) -> Suggestion | None:
    equipment_facts = facts.find_equipment_by_group(CategoryGroup.REFRIGERATION)
    if equipment_facts is None:
        return None
    rule_key, priority = RuleKey.CONDENSER_COILS_WORN, RecommendationPriority.MEDIUM
    if equipment_facts.has_repeat_repairs:
        cause = _(
            "“%(label)s” needed %(repair_count)s repairs in the last 12 months. Dirty "
            "coils strain a compressor, so they are typically cleaned %(interval)s."
        )
    elif equipment_facts.is_past_half_life:
        cause = _(
            "“%(label)s” is %(age_years)s years old. Dirty coils strain an older "
            "compressor, so they are typically cleaned %(interval)s."
        )
    else:
        rule_key, priority = RuleKey.CONDENSER_COILS, RecommendationPriority.LOW
        cause = _(
            "Kitchen grease and dust clog the coils of units such as “%(label)s”. "
            "They are typically cleaned %(interval)s."
        )
    return Suggestion(
        rule_key=rule_key,
        title=_("Clean the condenser coils"),
        cause=cause,
        values=_get_template_values(equipment_facts),
        priority=priority,
        labour_hours=2,
    )


def suggest_hvac_filter_change(facts: KitchenFacts) -> Suggestion | None:
    equipment_facts = facts.find_equipment_by_slug(AIR_HANDLER_SLUGS)
    if equipment_facts is None:
        return None
    return Suggestion(
        rule_key=RuleKey.HVAC_FILTER,
        title=_("Change the HVAC filters"),
        cause=_(
            "Kitchen air clogs the filters of “%(label)s”, so they are typically "
            "changed %(interval)s."
        ),
        values=_get_template_values(equipment_facts),
        priority=RecommendationPriority.LOW,
        labour_hours=1,
    )


def suggest_hvac_service(facts: KitchenFacts) -> Suggestion | None:
    equipment_facts = facts.find_equipment_by_slug(AIR_HANDLER_SLUGS)
    if equipment_facts is None or not equipment_facts.is_worn:
        return None
    return Suggestion(
        rule_key=RuleKey.HVAC_SERVICE,
        title=_("Service the HVAC each season"),
        cause=_get_wear_cause(equipment_facts),
        values=_get_template_values(equipment_facts),
        priority=_get_wear_priority(equipment_facts),
        labour_hours=2,
        equipment=equipment_facts.equipment,
    )


def suggest_cooking_tune_up(facts: KitchenFacts) -> Suggestion | None:
    equipment_facts = facts.find_equipment_by_group(CategoryGroup.COOKING)
    if equipment_facts is None or not equipment_facts.is_worn:
        return None
    return Suggestion(
        rule_key=RuleKey.COOKING_TUNE_UP,
        title=_("Tune up the cooking equipment"),
        cause=_get_wear_cause(equipment_facts),
        values=_get_template_values(equipment_facts),
        priority=_get_wear_priority(equipment_facts),
        labour_hours=2,
        is_recurring=False,
        equipment=equipment_facts.equipment,
    )


def _get_wear_cause(equipment_facts: EquipmentFacts) -> StrOrPromise:
    if equipment_facts.has_repeat_repairs:
        return _(
            "“%(label)s” needed %(repair_count)s repairs in the last 12 months. A "
            "check %(interval)s finds worn parts before they fail."
        )
    return _(
        "“%(label)s” is %(age_years)s years old. A check %(interval)s finds worn "
        "parts before they fail."
    )


def _get_wear_priority(equipment_facts: EquipmentFacts) -> RecommendationPriority:
    if equipment_facts.has_repeat_repairs:
        return RecommendationPriority.MEDIUM
    return RecommendationPriority.LOW


def _get_template_values(equipment_facts: EquipmentFacts) -> dict[str, object]:
    return {
        "label": equipment_facts.equipment.label,
        "age_years": equipment_facts.age_years,
        "repair_count": equipment_facts.repair_count,
    }


EQUIPMENT_RULES = (
    suggest_backflow_test,
    suggest_ice_machine_cleaning,
    suggest_water_filter_change,
    suggest_condenser_coil_cleaning,
    suggest_hvac_filter_change,
    suggest_hvac_service,
    suggest_cooking_tune_up,
)
