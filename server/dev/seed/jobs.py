from collections.abc import Callable

from django.utils import timezone

from apps.catalog.selectors import get_categories
from apps.common.roles import Role
from apps.jobs.claims import set_claim
from apps.jobs.enums import JobStatus, Urgency
from apps.jobs.models import Job
from apps.jobs.services.requests import create_job
from apps.jobs.workflow.state import JobState
from apps.organisations.models import Location
from dev.seed.clock import travel_to
from dev.seed.job_entry import JobEntry
from dev.seed.job_replay import JobReplay
from dev.seed.organisations import get_member
from dev.seed.photos import DRAWINGS, upload_drawing
from dev.seed.tables import read_table
from dev.seed.users import get_login_user

# The stage that each stage follows, and the step between the two.
STEPS_BY_STAGE: dict[str, tuple[str, Callable[[JobReplay], None]]] = {
    "assigned": ("submitted", JobReplay.assign_vendor),
    "cancelled": ("submitted", JobReplay.cancel_job),
    "accepted": ("assigned", JobReplay.accept_assignment),
    "rejected": ("assigned", JobReplay.reject_assignment),
    "expired": ("assigned", JobReplay.expire_assignment),
    "quoted": ("accepted", JobReplay.submit_quote),
    "quote_approved": ("quoted", JobReplay.approve_quote),
    "slots_offered": ("quote_approved", JobReplay.propose_slots),
    "scheduled": ("slots_offered", JobReplay.confirm_slot),
    "on_the_way": ("scheduled", JobReplay.send_arrival_estimate),
    "in_progress": ("scheduled", JobReplay.start_visit),
    "waiting_for_parts": ("in_progress", JobReplay.order_parts),
    "work_finished": ("in_progress", JobReplay.finish_visit),
    "completed": ("work_finished", JobReplay.confirm_completion),
    "rated": ("completed", JobReplay.rate_vendor),
    "waived": ("rated", JobReplay.waive_payment),
    "invoiced": ("rated", JobReplay.submit_invoice),
    "disputed": ("invoiced", JobReplay.dispute_invoice),
    "invoice_approved": ("invoiced", JobReplay.approve_invoice),
    "paid": ("invoice_approved", JobReplay.pay_invoice),
    "payment_sent": ("invoice_approved", JobReplay.send_payment_notice),
    "recorded": ("invoice_approved", JobReplay.record_payment),
}


def seed_jobs() -> None:
    now = timezone.now()
    entries = [JobEntry(**fields) for fields in read_table("jobs/*.toml", "jobs")]
    # Oldest first, so that job numbers rise with time.
    for entry in sorted(entries, key=lambda entry: entry.get_request_time(now)):
        replay = JobReplay(_submit_request(entry), entry)
        advance_job(replay, from_stage="submitted", to_stage=entry.stage)
        for message in entry.messages:
            replay.send_message(**message)
    _claim_queued_emergencies()


def advance_job(replay: JobReplay, *, from_stage: str, to_stage: str) -> None:
    if to_stage != from_stage:
        previous_stage, apply_step = STEPS_BY_STAGE[to_stage]
        advance_job(replay, from_stage=from_stage, to_stage=previous_stage)
        apply_step(replay)


def _submit_request(entry: JobEntry) -> JobState:
    now = timezone.now()
    location = Location.objects.get(name=entry.location)
    requester = get_member(location, Role.REQUESTER)
    equipment = (
        location.equipment.get(label=entry.equipment) if entry.equipment else None
    )
    category = (
        equipment.category if equipment else get_categories().get(slug=entry.category)
    )
    with travel_to(entry.get_request_time(now)):
        state, _ = create_job(
            user=requester,
            location_id=location.id,
            category_id=category.id,
            equipment_id=equipment.id if equipment else None,
            description=entry.description,
            urgency=entry.urgency,
            photo_ids=[
                upload_drawing(requester, DRAWINGS[name]()) for name in entry.photos
            ],
            preferred_windows=[entry.get_visit(now)] if entry.visit_day else [],
        )
    return state


def _claim_queued_emergencies() -> None:
    """Keep the dispatch rule from assigning them at the scheduler's first run."""
    for job in Job.objects.filter(
        status=JobStatus.SUBMITTED, urgency=Urgency.EMERGENCY
    ):
        set_claim(job, get_login_user(Role.COORDINATOR))
        job.save()
