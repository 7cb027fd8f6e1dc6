"""The scheduler's step for an emergency whose assignment or decision is unanswered."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.common.failures import isolate_failure
from apps.common.queries import save_changes
from apps.common.sockets import publish_record_event
from apps.jobs.change_scopes import build_row_event
from apps.jobs.contacts import list_escalation_contacts
from apps.jobs.enums import NextStep
from apps.jobs.models import Job
from apps.jobs.notifications import send_job_notification
from apps.jobs.workflow.conditions import REASSIGNMENT_DELAY
from apps.notifications.models import Notification

REPEAT_KIND_BY_STEP: dict[str, str] = {
    NextStep.ACCEPT_ASSIGNMENT: "assignment_repeated",
    NextStep.APPROVE_QUOTE: "quote_repeated",
    NextStep.APPROVE_CHANGE_ORDER: "quote_repeated",
    NextStep.CONFIRM_SLOT: "slots_repeated",
}


@dataclass(frozen=True)
class EscalationStage:
    # Counted from `Job.unanswered_since`.
    delay: timedelta
    run: Callable[[Job], None]


def _repeat_notification(job: Job) -> None:
    kind = REPEAT_KIND_BY_STEP[job.next_step]
    send_job_notification(kind, job, job.assignment, amount=job.amount)


def _offer_reassignment(job: Job) -> None:
    if job.next_step != NextStep.ACCEPT_ASSIGNMENT:
        return
    # `allowedActions` has changed with time alone, so open apps must reload the job.
    publish_record_event(job.get_ownership(None), build_row_event(job))
    send_job_notification("reassignment_offered", job, job.assignment)


def _alert_coordinators(job: Job) -> None:
    phone_list = " · ".join(
        f"{contact.name}: {contact.phone}" for contact in list_escalation_contacts(job)
    )
    send_job_notification(
        "emergency_escalated", job, job.assignment, excerpt=phone_list
    )


ESCALATION_STAGES = (
    EscalationStage(timedelta(minutes=10), _repeat_notification),
    EscalationStage(REASSIGNMENT_DELAY, _offer_reassignment),
    EscalationStage(timedelta(minutes=20), _alert_coordinators),
)


def escalate_unanswered_emergencies() -> None:
    """Run each due stage, once for each unanswered step of a job."""
    for index, stage in enumerate(ESCALATION_STAGES):
        due_jobs = Job.objects.filter(
            escalation_stage_count=index,
            unanswered_since__lte=timezone.now() - stage.delay,
        )
        for job_id in due_jobs.values_list("id", flat=True):
            with isolate_failure("Escalation failed for job %s", job_id):
                _run_stage(stage, due_jobs.filter(id=job_id))


def erase_escalated_contacts(user: User) -> None:
    """Blank the phone list of each escalation that may name `user`."""
    escalations = Notification.objects.filter(kind="emergency_escalated")
    if user.organisation_id:
        escalations.filter(job__organisation=user.organisation_id).update(excerpt="")
    elif user.vendor_id:
        escalations.filter(job__assignments__vendor=user.vendor_id).update(excerpt="")


@transaction.atomic
def _run_stage(stage: EscalationStage, due_jobs: QuerySet[Job]) -> None:
    for job in due_jobs.select_for_update(no_key=True):
        save_changes(job, {"escalation_stage_count": job.escalation_stage_count + 1})
        stage.run(job)
