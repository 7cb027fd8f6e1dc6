"""The state of the five inspected categories."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date

from django.db.models import Exists, OuterRef

from apps.maintenance.enums import (
    CookingFuel,
    CookingVolume,
    GreaseTrap,
    InspectionStatus,
    RecommendationStatus,
    RuleKey,
)
from apps.maintenance.history import get_last_service_dates
from apps.maintenance.intervals import (
    Rule,
    get_grease_trap_rule_key,
    get_hood_rule_key,
    get_rules,
)
from apps.maintenance.models import KitchenProfile, Recommendation
from apps.organisations.models import Location

INSPECTED_CATEGORY_SLUGS = (
    "hood-cleaning",
    "fire-suppression-inspection",
    "fire-extinguisher-service",
    "grease-trap-cleaning",
    "backflow-test",
)

DUE_STATUSES = (
    InspectionStatus.OVERDUE,
    InspectionStatus.DUE_SOON,
    InspectionStatus.NO_RECORD,
)

# Applies until a location has a profile. It is never saved.
DEFAULT_PROFILE = KitchenProfile(
    cooking_volume=CookingVolume.MODERATE,
    cooking_fuel=CookingFuel.GAS,
    has_hood=True,
    grease_trap=GreaseTrap.INTERCEPTOR,
)


@dataclass(frozen=True)
class ServiceState:
    rule: Rule
    status: InspectionStatus
    last_done_on: date | None = None

    @property
    def next_due_on(self) -> date | None:
        return self.rule.get_due_date(self.last_done_on) if self.last_done_on else None


@dataclass(frozen=True)
class InspectionSummary:
    location: Location
    has_profile: bool
    is_review_pending: bool
    states: list[ServiceState]

    @property
    def due_states(self) -> list[ServiceState]:
        return [state for state in self.states if state.status in DUE_STATUSES]

    @property
    def required_count(self) -> int:
        return len(self.states) - self._count_states(InspectionStatus.NOT_APPLICABLE)

    @property
    def up_to_date_count(self) -> int:
        return self._count_states(
            InspectionStatus.UP_TO_DATE, InspectionStatus.DUE_SOON
        )

    @property
    def overdue_count(self) -> int:
        return self._count_states(InspectionStatus.OVERDUE)

    def _count_states(self, *statuses: InspectionStatus) -> int:
        return sum(state.status in statuses for state in self.states)


def get_inspection_summaries(locations: Sequence[Location]) -> list[InspectionSummary]:
    rules = get_rules()
    drafts = Recommendation.objects.filter(
        location=OuterRef("location"), status=RecommendationStatus.DRAFT
    )
    profiles = (
        KitchenProfile.objects.filter(location__in=locations)
        .annotate(has_drafts=Exists(drafts))
        .in_bulk()
    )
    dates = get_last_service_dates(locations, INSPECTED_CATEGORY_SLUGS)
    return [
        InspectionSummary(
            location=location,
            has_profile=location.id in profiles,
            is_review_pending=(
                location.id in profiles and profiles[location.id].has_drafts
            ),
            states=_build_states(
                profiles.get(location.id, DEFAULT_PROFILE),
                rules,
                dates[location.id],
                location.get_local_date(),
            ),
        )
        for location in locations
    ]


def _build_states(
    profile: KitchenProfile,
    rules: Mapping[RuleKey, Rule],
    last_service_dates: Mapping[str, date],
    today: date,
) -> list[ServiceState]:
    def build_state(key: RuleKey, *, is_applicable: bool = True) -> ServiceState:
        rule = rules[key]
        if not is_applicable:
            return ServiceState(rule, InspectionStatus.NOT_APPLICABLE)
        last_done_on = last_service_dates.get(rule.category_slug)
        return ServiceState(rule, rule.get_status(last_done_on, today), last_done_on)

    has_grease_trap = profile.grease_trap != GreaseTrap.NONE
    return [
        build_state(get_hood_rule_key(profile), is_applicable=profile.has_hood),
        build_state(RuleKey.FIRE_SUPPRESSION, is_applicable=profile.has_hood),
        build_state(RuleKey.EXTINGUISHERS),
        build_state(get_grease_trap_rule_key(profile), is_applicable=has_grease_trap),
        build_state(RuleKey.BACKFLOW),
    ]
