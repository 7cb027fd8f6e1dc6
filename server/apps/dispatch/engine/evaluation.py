from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from apps.dispatch.eligibility import get_job_preferences
from apps.dispatch.engine.candidates import (
    Candidate,
    get_eligible_rate_cards,
    list_candidates,
)
from apps.dispatch.engine.holds import find_hold_reason
from apps.jobs.enums import DispatchHoldReason, DispatchReason
from apps.jobs.models import Job


@dataclass(frozen=True)
class Evaluation:
    candidates: list[Candidate]
    hold_reason: DispatchHoldReason | None

    @property
    def is_assignable(self) -> bool:
        return self.hold_reason is None and bool(self.candidates)


def evaluate_rules(job: Job, delay_minutes: int | None) -> Evaluation:
    """Return what the rules will do with the unclaimed `job` once it is due."""
    candidates = list_candidates(job)
    if delay_minutes is None:
        candidates = [
            item for item in candidates if item.reason != DispatchReason.BEST_MATCH
        ]
        if not candidates:
            # No rule covers the job, so there is nothing to hold.
            return Evaluation(candidates, hold_reason=None)
    return Evaluation(candidates, find_hold_reason(job, has_candidate=bool(candidates)))


def needs_evaluation(job: Job, delay_minutes: int | None) -> bool:
    """Return False only if the rules would neither assign `job` nor change its hold.

    It locks nothing and ranks no vendors, so a waiting or held job costs little.
    """
    if delay_minutes is None:
        return True
    if job.dispatch_hold_reason is None and has_delay_passed(job, delay_minutes):
        return True
    preferences = get_job_preferences(job)
    rate_cards = get_eligible_rate_cards(job, preferences)
    vendor_ids = list(rate_cards.values_list("vendor_id", flat=True))
    hold_reason = find_hold_reason(job, has_candidate=bool(vendor_ids))
    if hold_reason != job.dispatch_hold_reason:
        return True
    return hold_reason is None and any(map(preferences.is_preferred, vendor_ids))


def has_delay_passed(job: Job, delay_minutes: int) -> bool:
    return job.created_at + timedelta(minutes=delay_minutes) <= timezone.now()
