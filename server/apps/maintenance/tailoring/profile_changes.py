"""Withdraws the coordinators' own recommendations that a new answer contradicts.

A refresh has no rule to update them from. One that was written after an answer stays,
since its coordinator knew that answer.
"""

from apps.maintenance.enums import (
    UNDECIDED_STATUSES,
    GreaseTrap,
    RecommendationStatus,
    RuleKey,
)
from apps.maintenance.intervals import (
    get_grease_trap_rule_key,
    get_hood_rule_key,
    get_rules,
)
from apps.maintenance.models import KitchenProfile, Recommendation
from apps.maintenance.recommendations.statuses import set_status


def withdraw_contradicted_recommendations(
    old_profile: KitchenProfile | None, profile: KitchenProfile
) -> None:
    recommendations = Recommendation.objects.filter(
        location=profile.location_id, rule_key="", status__in=UNDECIDED_STATUSES
    ).select_for_update(of=["self"])
    old_states = _get_rule_states(old_profile) if old_profile else set()
    rules = get_rules()
    for rule_key, is_applicable in _get_rule_states(profile) - old_states:
        rule = rules[rule_key]
        contradicted = recommendations.filter(category__slug=rule.category_slug)
        if is_applicable:
            contradicted = contradicted.filter(every_days__gt=rule.every_days)
        for recommendation in contradicted:
            set_status(recommendation, RecommendationStatus.WITHDRAWN)


def _get_rule_states(profile: KitchenProfile) -> set[tuple[RuleKey, bool]]:
    """Return each hood and trap rule that `profile` selects, and whether it applies."""
    return {
        (get_hood_rule_key(profile), profile.has_hood),
        (RuleKey.FIRE_SUPPRESSION, profile.has_hood),
        (get_grease_trap_rule_key(profile), profile.grease_trap != GreaseTrap.NONE),
    }
