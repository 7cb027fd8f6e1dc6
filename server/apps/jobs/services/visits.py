"""Starting, finishing and correcting visits.

`occurred_at` is the time on the phone, which may have queued its report for hours.
"""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import ConflictError
from apps.common.queries import save_changes
from apps.files.selectors import get_own_uploads
from apps.jobs.enums import (
    AppointmentStatus,
    AttachmentPurpose,
    JobAction,
    JobEventKind,
    JobStatus,
)
from apps.jobs.models import Appointment, JobEvent
from apps.jobs.periods import Period
from apps.jobs.services.appointments import (
    get_appointment,
    replace_open_slots,
    withdraw_unstarted_appointments,
)
from apps.jobs.services.attachments import attach_uploads
from apps.jobs.services.visit_report_access import lock_job_for_report
from apps.jobs.services.visit_times import (
    resolve_finish_time,
    resolve_start_time,
    validate_parts_date,
    validate_worked_period,
)
from apps.jobs.technicians import set_actor_as_default_technician
from apps.jobs.workflow.state import JobState, lock_job
from apps.jobs.workflow.transitions import (
    apply_transition,
    check_transition,
    get_change_time,
    record_change,
)

UNBOOKED_VISIT_DURATION = timedelta(hours=1)
START_EVENT_KINDS = (JobEventKind.VISIT_STARTED, JobEventKind.VISIT_STARTED_EARLY)


@transaction.atomic
def start_visit(
    *, user: User, job_id: UUID, occurred_at: datetime | None = None
) -> JobState:
    state = lock_job_for_report(user=user, job_id=job_id, occurred_at=occurred_at)
    visit = state.unstarted_visit
    if occurred_at:
        occurred_at = resolve_start_time(state, occurred_at)
        if _is_started_on_behalf_of(state, user):
            _merge_start(state, user, occurred_at)
            return state
        visit = _restore_released_visit(state, occurred_at) or visit
    with apply_transition(state, JobAction.START_VISIT) as event:
        event.occurred_at = occurred_at
        started_at = occurred_at or event.created_at
        visit = visit or _add_unbooked_visit(state, started_at)
        if not user.is_technician:
            set_actor_as_default_technician(event)
        start = {
            "started_at": started_at,
            "technician": user if user.is_technician else state.job.technician,
            "is_reported_late": event.is_reported_late,
        }
        save_changes(visit, start)
        state.job.work_finished_at = None
        event.visit_start = visit.start
        if started_at < visit.early_until:
            event.kind = JobEventKind.VISIT_STARTED_EARLY
    return state


@transaction.atomic
def finish_visit(
    *,
    user: User,
    job_id: UUID,
    note: str,
    is_work_finished: bool,
    photo_ids: Sequence[UUID] = (),
    certificate_ids: Sequence[UUID] = (),
    occurred_at: datetime | None = None,
    parts_expected_on: date | None = None,
) -> JobState:
    state = lock_job_for_report(user=user, job_id=job_id, occurred_at=occurred_at)
    job, visit = state.job, state.active_visit
    if occurred_at:
        occurred_at = resolve_finish_time(state, occurred_at)
    with apply_transition(state, JobAction.FINISH_VISIT, note=note) as event:
        assert visit, "finish_visit requires HAS_ACTIVE_VISIT"
        event.occurred_at = occurred_at
        finished_at = occurred_at or event.created_at
        if parts_expected_on:
            validate_parts_date(
                parts_expected_on,
                finished_on=timezone.localdate(finished_at, job.location.zone),
                is_work_finished=is_work_finished,
            )
        photos = get_own_uploads(user=user, upload_ids=photo_ids)
        certificates = get_own_uploads(user=user, upload_ids=certificate_ids, kind=None)
        attach_uploads(job, photos, AttachmentPurpose.VISIT_PHOTO, visit)
        attach_uploads(job, certificates, AttachmentPurpose.CERTIFICATE, visit)
        report = {
            "finished_at": finished_at,
            "work_note": note,
            "is_work_finished": is_work_finished,
            "is_reported_late": visit.is_reported_late or event.is_reported_late,
        }
        save_changes(visit, report)
        if is_work_finished:
            job.work_finished_at = finished_at
            if visit.released_at:
                # They were to replace this visit, which took place after all.
                withdraw_unstarted_appointments(state, event.created_at)
        else:
            event.kind = JobEventKind.RETURN_VISIT_NEEDED
            job.parts_expected_on = event.parts_expected_on = parts_expected_on
    return state


@transaction.atomic
def correct_visit_time(
    *,
    user: User,
    job_id: UUID,
    appointment_id: UUID,
    worked_period: Period,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    check_transition(state, JobAction.CORRECT_VISIT_TIME)
    visit = get_appointment(state, appointment_id, among=state.finished_visits)
    if worked_period == visit.worked_period:
        return state
    with apply_transition(state, JobAction.CORRECT_VISIT_TIME) as event:
        require_expected_values(
            visit, expected_values, {"worked_period": worked_period}
        )
        validate_worked_period(state, visit, worked_period, now=event.created_at)
        # The inspection record dates the job by the visit that finished its work.
        if state.job.work_finished_at == visit.finished_at:
            state.job.work_finished_at = worked_period.end
        correction = {
            "started_at": worked_period.start,
            "finished_at": worked_period.end,
            "is_time_edited": True,
        }
        save_changes(visit, correction)
        event.visit_start = worked_period.start
    return state


def _is_started_on_behalf_of(state: JobState, user: User) -> bool:
    """Return whether a colleague started the active visit of `user`."""
    if state.active_visit is None or state.active_visit.technician_id != user.id:
        return False
    start_events = state.job.events.filter(kind__in=START_EVENT_KINDS)
    return start_events.latest("created_at").actor_id != user.id


def _merge_start(state: JobState, technician: User, started_at: datetime) -> None:
    """Move the active visit's start to `started_at`, if that is earlier."""
    job, visit = state.job, state.active_visit
    assert visit, f"job {job.id} has no active visit"
    assert visit.started_at, "an active visit has started_at"
    if started_at >= visit.started_at:
        return
    event = JobEvent(
        job=job,
        kind=JobEventKind.VISIT_TIME_CORRECTED,
        assignment=job.assignment,
        actor=technician,
        visit_start=started_at,
        occurred_at=started_at,
        created_at=get_change_time(job),
    )
    start = {
        "started_at": started_at,
        "is_reported_late": event.is_reported_late,
    }
    save_changes(visit, start)
    record_change(state, event)


def _restore_released_visit(
    state: JobState, started_at: datetime
) -> Appointment | None:
    """Confirm again the visit that was booked at `started_at` and released since."""
    released_visits = [
        visit
        for visit in state.appointments
        if visit.released_at
        and visit.created_at <= started_at < visit.released_at
        and not visit.is_visit
    ]
    if released_visits:
        return save_changes(
            released_visits[-1], {"status": AppointmentStatus.CONFIRMED}
        )
    if state.job.status == JobStatus.QUOTE_APPROVED:
        raise ConflictError(
            "visit_not_booked",
            _("No visit was booked for that time. It was moved or reported as missed."),
        )
    return None


def _add_unbooked_visit(state: JobState, start: datetime) -> Appointment:
    """Record an unbooked visit from `start`, such as a return with a part."""
    period = Period(start, start + UNBOOKED_VISIT_DURATION)
    [slot] = replace_open_slots(state, [period], start)
    return save_changes(slot, {"status": AppointmentStatus.CONFIRMED})
