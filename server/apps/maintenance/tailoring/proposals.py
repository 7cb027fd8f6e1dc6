"""What the rules recommend for a location today."""

from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from django.conf import settings
from django.utils import translation

from apps.catalog.models import ServiceCategory
from apps.catalog.selectors import get_active_categories
from apps.maintenance.enums import InspectionStatus
from apps.maintenance.intervals import RULE_CATEGORY_SLUGS, Rule, get_rules
from apps.maintenance.tailoring.equipment_rules import EQUIPMENT_RULES
from apps.maintenance.tailoring.estimates import estimate_visit, price_visit
from apps.maintenance.tailoring.facts import load_kitchen_facts
from apps.maintenance.tailoring.kitchen_rules import KITCHEN_RULES
from apps.maintenance.tailoring.suggestion import Suggestion
from apps.organisations.models import Location
from apps.vendors.models import RateCard


@dataclass(frozen=True)
class Proposal:
    location: Location
    category_id: UUID
    rule: Rule
    suggestion: Suggestion
    last_done_on: date | None

    def build_values(self, rate_card: RateCard | None = None) -> dict[str, Any]:
        """Return Recommendation's fields, priced by `rate_card` or local vendors."""
        suggestion, every_days = self.suggestion, self.rule.every_days
        titles, reasons = {}, {}
        for language, _name in settings.LANGUAGES:
            with translation.override(language):
                titles[language] = str(suggestion.title)
                reasons[language] = suggestion.format_reason(
                    every_days, self.last_done_on
                )
        estimate = (
            price_visit(suggestion, rate_card)
            if rate_card
            else estimate_visit(suggestion, self.location, self.category_id)
        )
        return {
            "rule_key": self.rule.key,
            "equipment_id": suggestion.equipment.id if suggestion.equipment else None,
            "titles": titles,
            "reasons": reasons,
            "est_cost": estimate.cost,
            "priority": suggestion.priority,
            "every_days": every_days if suggestion.is_recurring else None,
            "vendor_id": estimate.vendor_id,
        }


def build_proposals(location: Location) -> dict[UUID, Proposal]:
    """Return the services of `location` that are due and unplanned, by category ID."""
    facts, rules = load_kitchen_facts(location), get_rules()
    today = location.get_local_date()
    categories = _get_unplanned_categories(location)
    proposals = {}
    for apply_rule in (*KITCHEN_RULES, *EQUIPMENT_RULES):
        suggestion = apply_rule(facts)
        if suggestion is None:
            continue
        rule = rules[suggestion.rule_key]
        category = categories.get(rule.category_slug)
        last_done_on = facts.last_service_dates.get(rule.category_slug)
        is_due = rule.get_status(last_done_on, today) != InspectionStatus.UP_TO_DATE
        if category and is_due:
            proposals[category.id] = Proposal(
                location, category.id, rule, suggestion, last_done_on
            )
    return proposals


def _get_unplanned_categories(location: Location) -> dict[str, ServiceCategory]:
    """Return rule categories with no active or paused plan at `location`, by slug."""
    plans = location.plans.filter(ended_at=None).exclude(equipment__is_archived=True)
    return (
        get_active_categories()
        .exclude(id__in=plans.values("category"))
        .in_bulk(RULE_CATEGORY_SLUGS, field_name="slug")
    )
