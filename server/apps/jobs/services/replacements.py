"""Declining a quote in order to get another vendor."""

from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.common.errors import ConflictError
from apps.common.queries import save_changes
from apps.jobs.enums import JobAction, JobStatus
from apps.jobs.services.assignments import request_reassignment
from apps.jobs.services.completion import close_unrepaired
from apps.jobs.services.quotes import decline_quote, get_pending_quote
from apps.jobs.services.requests import create_replacement_job
from apps.jobs.workflow.conditions import WRONG_STATUS_CODE, WRONG_STATUS_MESSAGE
from apps.jobs.workflow.state import JobState, lock_job
from apps.jobs.workflow.transitions import check_transition


@transaction.atomic
def decline_vendor(
    *, user: User, job_id: UUID, quote_id: UUID, reason: str
) -> JobState:
    """Decline `quote_id`, and queue the request of `job_id` for another vendor.

    After a diagnosis visit the vendor is owed its call-out, so the job stays with it
    to be invoiced, and a new job carries the request.
    """
    state = lock_job(user=user, job_id=job_id)
    check_transition(state, JobAction.DECLINE_QUOTE)
    quote = get_pending_quote(state, quote_id)
    if state.job.status == JobStatus.QUOTED:
        return request_reassignment(user=user, job_id=job_id, reason=reason)
    if not state.is_repair_quote(quote):
        raise ConflictError(WRONG_STATUS_CODE, WRONG_STATUS_MESSAGE)
    decline_quote(user=user, job_id=job_id, quote_id=quote_id, reason=reason)
    state = close_unrepaired(user=user, job_id=job_id, reason=reason)
    replacement = create_replacement_job(user=user, job=state.job)
    save_changes(state.job, {"replacement_job": replacement})
    return state
