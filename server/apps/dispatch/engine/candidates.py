"""The vendors to which a rule may assign a job."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from apps.accounts.models import User
from apps.common.permissions import Permission, build_permission_filter
from apps.dispatch.ranking import Match, rank_matches
from apps.dispatch.selectors import build_matches
from apps.jobs.callbacks import find_callback_repair
from apps.jobs.enums import DispatchReason, Urgency
from apps.jobs.models import Job
from apps.vendor_preferences.selectors import (
    ApplicablePreferences,
    get_applicable_preferences,
)
from apps.vendors.models import RateCard
from apps.vendors.selectors import (
    build_local_rate_card_filter,
    get_assignable_rate_cards,
)


@dataclass(frozen=True)
class Candidate:
    vendor_id: UUID
    reason: DispatchReason
    is_preferred: bool


def list_candidates(job: Job) -> list[Candidate]:
    """Return the eligible vendors for `job`, by DispatchReason and then by score."""
    preferences = get_applicable_preferences(
        organisation_id=job.organisation_id,
        location_id=job.location_id,
        category_group=job.category.group,
    )
    callback = find_callback_repair(job)
    matches = build_matches(
        job,
        _get_eligible_rate_cards(job, preferences),
        callback_vendor_id=callback.vendor_id if callback else None,
    )
    candidates = [
        Candidate(
            vendor_id=match.vendor_id,
            reason=_get_reason(match, preferences),
            is_preferred=preferences.is_preferred(match.vendor_id),
        )
        for match in rank_matches(matches)
    ]
    return sorted(candidates, key=lambda item: DispatchReason.values.index(item.reason))


def _get_eligible_rate_cards(
    job: Job, preferences: ApplicablePreferences
) -> QuerySet[RateCard]:
    today = job.location.get_local_date()
    preferred_ids = [preferences.location_vendor_id, preferences.organisation_vendor_id]
    office_users = User.objects.filter(
        build_permission_filter(Permission.DECIDE_ASSIGNMENTS),
        vendor=OuterRef("vendor"),
        is_active=True,
    )
    rate_cards = (
        get_assignable_rate_cards(
            category_id=job.category_id, currency=job.organisation.currency
        )
        .filter(
            build_local_rate_card_filter(job.location.postcode)
            | Q(vendor__in=preferred_ids),
            Exists(office_users),
        )
        .exclude(vendor__in=preferences.blocked_vendor_ids)
        .exclude(vendor__in=job.assignments.values("vendor"))
        .exclude(vendor__unavailable_until__gte=today)
        .exclude(vendor__insurance_expires_on__lt=today)
    )
    if job.urgency == Urgency.EMERGENCY:
        return rate_cards.filter(vendor__accepts_emergencies=True)
    return rate_cards


def _get_reason(match: Match, preferences: ApplicablePreferences) -> DispatchReason:
    if match.is_callback_vendor:
        return DispatchReason.CALLBACK
    if match.vendor_id == preferences.location_vendor_id:
        return DispatchReason.LOCATION_PREFERENCE
    if match.vendor_id == preferences.organisation_vendor_id:
        return DispatchReason.ORGANISATION_PREFERENCE
    return DispatchReason.BEST_MATCH
