"""The scheduler's step that applies the dispatch rules. See docs/dispatch.md."""

from collections.abc import Mapping, Sequence

from django.db import transaction
from django.db.models import Exists, OuterRef, Q, QuerySet

from apps.common.failures import isolate_failure
from apps.common.locks import acquire_transaction_lock
from apps.common.queries import save_changes
from apps.common.sockets import publish_record_event
from apps.dispatch.engine.candidates import Candidate
from apps.dispatch.engine.evaluation import (
    evaluate_rules,
    has_delay_passed,
    needs_evaluation,
)
from apps.dispatch.rules.services import get_delay_minutes_by_urgency
from apps.jobs.callbacks import CALLBACK_PERIOD
from apps.jobs.change_scopes import build_row_event
from apps.jobs.enums import DispatchHoldReason, JobStatus, Urgency
from apps.jobs.models import Job
from apps.jobs.models.job_indexes import IS_UNCLAIMED_IN_QUEUE, URGENCY_RANK
from apps.jobs.notifications import send_job_notification
from apps.jobs.services.assignments import start_assignment
from apps.jobs.services.references import find_rate_card
from apps.jobs.workflow.state import JobState, lock_job
from apps.jobs.workflow.transitions import get_change_time
from apps.vendor_preferences.models import PreferenceKind, VendorPreference


def dispatch_queued_jobs() -> None:
    """Assign or hold each queued job that a rule covers, the most urgent first."""
    delays = get_delay_minutes_by_urgency()
    jobs = _get_jobs_to_evaluate(delays).order_by(URGENCY_RANK, "created_at")
    for job in jobs.select_related("organisation", "location", "category", "equipment"):
        with isolate_failure("Dispatch failed for job %s", job.id):
            if needs_evaluation(job, delays[job.urgency]):
                _dispatch_job(job, delays)


@transaction.atomic
def _dispatch_job(job: Job, delays: Mapping[str, int | None]) -> None:
    # Concurrent runs could otherwise exceed a new organisation's limit.
    acquire_transaction_lock(f"dispatch {job.organisation_id}")
    state = lock_job(user=None, job_id=job.id)
    if state.job.status == JobStatus.SUBMITTED and not state.job.claimed_by_id:
        _apply_rules(state, delays[state.job.urgency])


def _get_jobs_to_evaluate(delays: Mapping[str, int | None]) -> QuerySet[Job]:
    """Return a superset of the jobs that `_apply_rules` would change."""
    urgencies = [urgency for urgency, delay in delays.items() if delay is not None]
    preferences = VendorPreference.objects.filter(
        organisation=OuterRef("organisation"),
        kind=PreferenceKind.PREFERRED,
        category_group=OuterRef("category__group"),
    )
    recent_work = Job.objects.filter(
        Q(work_finished_at__gte=OuterRef("created_at") - CALLBACK_PERIOD)
        | Q(guaranteed_until__gte=OuterRef("created_at")),
        equipment=OuterRef("equipment"),
    )
    return Job.objects.filter(
        IS_UNCLAIMED_IN_QUEUE,
        Q(urgency__in=urgencies)
        | Q(dispatch_hold_reason__isnull=False)
        | Exists(preferences)
        | Exists(recent_work),
    )


def _apply_rules(state: JobState, delay_minutes: int | None) -> None:
    job = state.job
    evaluation = evaluate_rules(job, delay_minutes)
    if evaluation.is_assignable and _is_due(job, evaluation.candidates, delay_minutes):
        _assign_candidate(state, evaluation.candidates[0])
    else:
        _update_hold(job, evaluation.hold_reason)


def _is_due(
    job: Job, candidates: Sequence[Candidate], delay_minutes: int | None
) -> bool:
    if delay_minutes is None or any(item.is_preferred for item in candidates):
        return True
    return has_delay_passed(job, delay_minutes)


def _assign_candidate(state: JobState, candidate: Candidate) -> None:
    job = state.job
    # If the rate card was just deleted, the next run chooses again.
    if rate_card := find_rate_card(
        candidate.vendor_id, job.category_id, job.organisation
    ):
        start_assignment(state, rate_card, candidate.reason)


def _update_hold(job: Job, reason: DispatchHoldReason | None) -> None:
    if reason == job.dispatch_hold_reason:
        return
    save_changes(
        job, {"dispatch_hold_reason": reason, "updated_at": get_change_time(job)}
    )
    publish_record_event(job.get_ownership(None), build_row_event(job))
    if reason and job.urgency == Urgency.EMERGENCY:
        send_job_notification("emergency_held", job, None, excerpt=job.description)
