"""The organisation's two limits, under which a quote is approved as it arrives."""

from uuid import UUID

from apps.change_log.models import ChangeKind
from apps.change_log.selectors import find_last_actor_id
from apps.common.permissions import Permission
from apps.jobs.enums import JobEventKind, Urgency
from apps.jobs.models import Job, Quote


def is_within_approval_limit(job: Job, quote: Quote) -> bool:
    return quote.total <= job.organisation.approval_limit


def is_within_emergency_limit(job: Job, quote: Quote) -> bool:
    limit = job.organisation.emergency_approval_limit
    return (
        limit is not None
        and quote.total <= limit
        and not any(line.is_above_rate_card for line in quote.lines)
        and _is_authorized_emergency(job)
    )


def find_advance_approver_id(job: Job, quote: Quote) -> UUID | None:
    """Return the owner who set the emergency limit, if `quote` needed that limit."""
    if is_within_approval_limit(job, quote):
        return None
    return find_last_actor_id(
        organisation_id=job.organisation_id, kind=ChangeKind.EMERGENCY_LIMIT_CHANGED
    )


def _is_authorized_emergency(job: Job) -> bool:
    """Return whether `job` was requested so, or raised by an owner or coordinator."""
    if job.urgency != Urgency.EMERGENCY:
        return False
    urgency_changes = job.events.filter(kind=JobEventKind.URGENCY_CHANGED)
    last_change = urgency_changes.select_related("actor").order_by("created_at").last()
    if last_change is None:
        return True
    actor = last_change.actor
    return actor is not None and (
        actor.has_permission(Permission.MANAGE_ORGANISATION)
        or actor.has_permission(Permission.DISPATCH_JOBS)
    )
