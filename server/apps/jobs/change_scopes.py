"""The responses that a job's change can alter. Clients refetch no others.

A topic follows from the job's state. An event kind only ever adds a topic or is
listed as an exception, so a new kind needs no entry here.
"""

from apps.common.sockets import ChangeScope, ChangeTopic, SocketEvent, SocketEventType
from apps.jobs.callbacks import is_routine_job
from apps.jobs.enums import (
    INVOICE_EVENT_KINDS,
    UNSTARTED_STATUSES,
    JobEventKind,
    JobStatus,
    NextStep,
    Urgency,
)
from apps.jobs.models import Job, JobEvent

_KINDS_WITHOUT_VISIT_CHANGE = (*INVOICE_EVENT_KINDS, JobEventKind.VENDOR_RATED)


def build_event_scope(event: JobEvent, previous_job: Job) -> ChangeScope:
    """Return the scope of `event`. `previous_job` has the earlier derived columns."""
    job, kind = event.job, event.kind
    next_steps = {job.next_step, previous_job.next_step or job.next_step}
    is_started = job.status not in (*UNSTARTED_STATUSES, JobStatus.CANCELLED)
    has_visit = is_started or bool(job.visit_start or previous_job.visit_start)
    # An edit may have replaced the category and the equipment.
    is_edited = kind == JobEventKind.REQUEST_UPDATED
    is_new = kind == JobEventKind.JOB_SUBMITTED
    is_queued = NextStep.ASSIGN_VENDOR in next_steps
    is_assigned_by_rule = bool(event.assignment and event.assignment.dispatch_reason)
    is_affected_by_topic = {
        ChangeTopic.COUNTS: (
            is_new or len(next_steps) > 1 or job.is_stalled != previous_job.is_stalled
        ),
        ChangeTopic.DISPATCH: is_queued,
        ChangeTopic.DISPATCH_SUMMARY: is_new or (is_queued and is_assigned_by_rule),
        ChangeTopic.EMERGENCIES: kind == JobEventKind.URGENCY_CHANGED,
        ChangeTopic.EQUIPMENT: is_edited,
        ChangeTopic.INVOICES: job.completed_at is not None,
        ChangeTopic.MAINTENANCE: is_edited or is_routine_job(job),
        ChangeTopic.VISITS: has_visit and kind not in _KINDS_WITHOUT_VISIT_CHANGE,
    }
    topics = {topic for topic in ChangeTopic if is_affected_by_topic[topic]}
    return ChangeScope(
        location_id=job.location_id,
        equipment_id=None if is_edited else job.equipment_id,
        next_steps=tuple(sorted(next_steps)),
        topics=tuple(sorted(topics | _get_row_topics(job))),
    )


def build_row_event(
    job: Job,
    *topics: ChangeTopic,
    event_type: SocketEventType = SocketEventType.JOB_CHANGED,
) -> SocketEvent:
    """Return the event of a change to only the list row of `job`, and to `topics`."""
    scope = ChangeScope(
        location_id=job.location_id,
        equipment_id=job.equipment_id,
        next_steps=(job.next_step,),
        topics=tuple(sorted({*topics, *_get_row_topics(job)})),
    )
    return SocketEvent(event_type, job_id=job.id, scope=scope)


def _get_row_topics(job: Job) -> set[ChangeTopic]:
    """Return the topics whose responses can include the list row of `job`."""
    topics = set()
    if job.urgency == Urgency.EMERGENCY:
        topics.add(ChangeTopic.EMERGENCIES)
    if job.equipment_id:
        topics.add(ChangeTopic.EQUIPMENT)
    return topics
