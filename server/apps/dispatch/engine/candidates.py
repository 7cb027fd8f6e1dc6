"""The vendors to which a rule may assign a job."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from apps.dispatch.eligibility import (
    build_availability_filter,
    build_coverage_filter,
    get_job_preferences,
)
from apps.dispatch.ranking import Match, rank_matches
from apps.dispatch.selectors import build_matches
from apps.jobs.callbacks import find_callback_repair
from apps.jobs.enums import DispatchReason
from apps.jobs.models import Job
from apps.vendor_preferences.selectors import ApplicablePreferences
from apps.vendors.models import RateCard
from apps.vendors.selectors import get_assignable_rate_cards


@dataclass(frozen=True)
class Candidate:
    vendor_id: UUID
    reason: DispatchReason
    is_preferred: bool


def list_candidates(job: Job) -> list[Candidate]:
    """Return the eligible vendors for `job`, by DispatchReason and then by score."""
    preferences = get_job_preferences(job)
    callback = find_callback_repair(job)
    matches = build_matches(
        job,
        get_eligible_rate_cards(job, preferences),
        preferences,
        callback_vendor_id=callback.vendor_id if callback else None,
    )
    return [
        Candidate(
            vendor_id=match.vendor_id,
            reason=_get_reason(match),
            is_preferred=match.is_preferred,
        )
        for match in rank_matches(matches)
    ]


def get_eligible_rate_cards(
    job: Job, preferences: ApplicablePreferences
) -> QuerySet[RateCard]:
    return get_assignable_rate_cards(
        category_id=job.category_id, currency=job.organisation.currency
    ).filter(
        build_coverage_filter(job, preferences),
        build_availability_filter(job, preferences),
    )


def _get_reason(match: Match) -> DispatchReason:
    if match.is_callback_vendor:
        return DispatchReason.CALLBACK
    if match.is_location_preference:
        return DispatchReason.LOCATION_PREFERENCE
    if match.is_preferred:
        return DispatchReason.ORGANISATION_PREFERENCE
    return DispatchReason.BEST_MATCH
