"""Synchronizes each location's draft recommendations with the rules."""

from collections.abc import Iterator, Sequence
from datetime import date, timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone, translation

from apps.accounts.models import User
from apps.catalog.models import ServiceCategory
from apps.catalog.selectors import get_active_categories
from apps.common.failures import isolate_failure
from apps.maintenance.enums import (
    UNDECIDED_STATUSES,
    InspectionStatus,
    RecommendationStatus,
)
from apps.maintenance.filters import IS_DRAFT
from apps.maintenance.history import IS_OPEN_JOB
from apps.maintenance.intervals import RULE_CATEGORY_SLUGS, Rule, get_rules
from apps.maintenance.models import Recommendation
from apps.maintenance.selectors import get_running_plans
from apps.maintenance.tailoring.equipment_rules import EQUIPMENT_RULES
from apps.maintenance.tailoring.estimates import estimate_visit
from apps.maintenance.tailoring.facts import load_kitchen_facts
from apps.maintenance.tailoring.kitchen_rules import KITCHEN_RULES
from apps.maintenance.tailoring.suggestion import Suggestion
from apps.organisations.models import Location, Organisation

REJECTED_STATUSES = (RecommendationStatus.DISMISSED, RecommendationStatus.DISCARDED)


def refresh_all_drafts() -> None:
    members = User.objects.filter(organisation=OuterRef("organisation"), is_active=True)
    locations = Location.objects.filter(Exists(members), is_archived=False)
    for location in locations.select_related("organisation"):
        with isolate_failure("Draft refresh failed for location %s", location.id):
            refresh_drafts(location=location)


@transaction.atomic
def refresh_drafts(*, location: Location) -> None:
    """Create, update and delete drafts of `location`. Edits are never overwritten."""
    # The first lock excludes another refresh, and the second excludes a review.
    Location.objects.select_for_update(no_key=True).filter(pk=location.pk).exists()
    recommendations = list(location.recommendations.select_for_update())
    old_drafts = {
        recommendation.category_id: recommendation
        for recommendation in recommendations
        if recommendation.status == RecommendationStatus.DRAFT
    }
    for draft in _build_drafts(location, recommendations):
        old_draft = old_drafts.pop(draft.category_id, None)
        if old_draft is None:
            draft.save()
        elif not old_draft.is_edited:
            draft.id, draft.created_at = old_draft.id, old_draft.created_at
            draft.save(force_update=True)
    for obsolete_draft in old_drafts.values():
        obsolete_draft.delete()


def delete_drafts(*, organisation: Organisation) -> None:
    Recommendation.objects.filter(
        IS_DRAFT, location__organisation=organisation
    ).delete()


def _build_drafts(
    location: Location, recommendations: Sequence[Recommendation]
) -> Iterator[Recommendation]:
    facts, rules = load_kitchen_facts(location), get_rules()
    today = location.get_local_date()
    categories = _get_uncovered_categories(location)
    for apply_rule in (*KITCHEN_RULES, *EQUIPMENT_RULES):
        suggestion = apply_rule(facts)
        if suggestion is None:
            continue
        rule = rules[suggestion.rule_key]
        category = categories.get(rule.category_slug)
        if category is None or _is_suppressed(category, rule, recommendations):
            continue
        last_done_on = facts.last_service_dates.get(rule.category_slug)
        if rule.get_status(last_done_on, today) != InspectionStatus.UP_TO_DATE:
            yield _build_draft(suggestion, rule, location, category, last_done_on)


def _get_uncovered_categories(location: Location) -> dict[str, ServiceCategory]:
    """Return rule categories with no active plan or open job at `location`, by slug."""
    plans = get_running_plans().filter(location=location)
    return (
        get_active_categories()
        .exclude(id__in=plans.values("category"))
        .exclude(id__in=location.jobs.filter(IS_OPEN_JOB).values("category"))
        .in_bulk(RULE_CATEGORY_SLUGS, field_name="slug")
    )


def _is_suppressed(
    category: ServiceCategory, rule: Rule, recommendations: Sequence[Recommendation]
) -> bool:
    """Return whether `category` is recommended, or was rejected within its interval."""
    cutoff = timezone.now() - timedelta(days=rule.every_days)
    return any(
        other.status in UNDECIDED_STATUSES
        or other.is_request_pending
        or (other.status in REJECTED_STATUSES and other.status_changed_at > cutoff)
        for other in recommendations
        if other.category_id == category.id
    )


def _build_draft(
    suggestion: Suggestion,
    rule: Rule,
    location: Location,
    category: ServiceCategory,
    last_done_on: date | None,
) -> Recommendation:
    titles, reasons = {}, {}
    for language, _name in settings.LANGUAGES:
        with translation.override(language):
            titles[language] = str(suggestion.title)
            reasons[language] = suggestion.format_reason(rule.every_days, last_done_on)
    estimate = estimate_visit(suggestion, location, category.id)
    return Recommendation(
        location=location,
        category=category,
        equipment=suggestion.equipment,
        titles=titles,
        reasons=reasons,
        est_cost=estimate.cost,
        priority=suggestion.priority,
        every_days=rule.every_days if suggestion.is_recurring else None,
        vendor=estimate.vendor,
        status=RecommendationStatus.DRAFT,
    )
