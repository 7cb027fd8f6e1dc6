from dataclasses import dataclass

from apps.dispatch.engine.candidates import Candidate, list_candidates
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
