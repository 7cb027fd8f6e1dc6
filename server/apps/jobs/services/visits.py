"""Starting, finishing and correcting visits."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import InvalidFieldError
from apps.common.queries import save_changes
from apps.files.selectors import get_own_uploads
from apps.jobs.enums import (
    AppointmentStatus,
    AttachmentPurpose,
    JobAction,
    JobEventKind,
)
from apps.jobs.models import Appointment
from apps.jobs.periods import Period
from apps.jobs.services.appointments import get_appointment, replace_open_slots
from apps.jobs.services.attachments import attach_uploads
from apps.jobs.workflow.state import JobState, lock_job
from apps.jobs.workflow.transitions import apply_transition, check_transition

UNBOOKED_VISIT_DURATION = timedelta(hours=1)


@transaction.atomic
def start_visit(*, user: User, job_id: UUID) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.START_VISIT) as event:
        visit = state.unstarted_visit or _add_unbooked_visit(state, event.created_at)
        save_changes(visit, {"started_at": event.created_at})
        state.job.work_finished_at = None
        event.visit_start = visit.start
        if event.created_at < visit.early_until:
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
) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    job, visit = state.job, state.active_visit
    with apply_transition(state, JobAction.FINISH_VISIT, note=note) as event:
        assert visit, "finish_visit requires HAS_ACTIVE_VISIT"
        photos = get_own_uploads(user=user, upload_ids=photo_ids)
        certificates = get_own_uploads(user=user, upload_ids=certificate_ids, kind=None)
        attach_uploads(job, photos, AttachmentPurpose.VISIT_PHOTO, visit)
        attach_uploads(job, certificates, AttachmentPurpose.CERTIFICATE, visit)
        report = {
            "finished_at": event.created_at,
            "work_note": note,
            "is_work_finished": is_work_finished,
        }
        save_changes(visit, report)
        if is_work_finished:
            job.work_finished_at = event.created_at
        else:
            event.kind = JobEventKind.RETURN_VISIT_NEEDED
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
        _validate_worked_period(state, visit, worked_period, now=event.created_at)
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


def _add_unbooked_visit(state: JobState, now: datetime) -> Appointment:
    """Record an unbooked visit from `now`, such as a return after fetching a part."""
    period = Period(now, now + UNBOOKED_VISIT_DURATION)
    [slot] = replace_open_slots(state, [period], now)
    return save_changes(slot, {"status": AppointmentStatus.CONFIRMED})


def _validate_worked_period(
    state: JobState, visit: Appointment, period: Period, *, now: datetime
) -> None:
    if period.end > now:
        raise InvalidFieldError("worked_period", _("A visit can't end in the future."))
    # The app sends whole minutes.
    if period.start < state.job.created_at.replace(second=0, microsecond=0):
        raise InvalidFieldError(
            "worked_period", _("A visit can't start before the job was requested.")
        )
    other_periods = [other.worked_period for other in state.visits if other != visit]
    if any(other and other.get_overlap(period) for other in other_periods):
        raise InvalidFieldError(
            "worked_period", _("That time overlaps another visit for this job.")
        )
