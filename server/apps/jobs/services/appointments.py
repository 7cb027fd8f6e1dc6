"""Proposing, confirming and rescheduling visits."""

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
from apps.common.errors import ConflictError, InvalidFieldError
from apps.common.queries import get_row_by_id, save_changes
from apps.jobs.enums import AppointmentStatus, JobAction
from apps.jobs.models import Appointment
from apps.jobs.periods import Period
from apps.jobs.services.validation import require_text
from apps.jobs.workflow.state import JobState, lock_job
from apps.jobs.workflow.transitions import apply_transition, check_transition

# How long ago a slot may have started, which allows for the time to fill in a form.
PAST_START_TOLERANCE = timedelta(minutes=15)


class AppointmentReplacedError(ConflictError):
    def __init__(self) -> None:
        super().__init__(
            "appointment_replaced",
            _("That time has passed or was changed. Check the latest times."),
        )


@transaction.atomic
def propose_slots(
    *,
    user: User,
    job_id: UUID,
    slots: Sequence[Period],
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> JobState:
    """Replace any earlier offer with `slots`. A confirmed visit is unchanged."""
    state = lock_job(user=user, job_id=job_id)
    check_transition(state, JobAction.PROPOSE_SLOTS)
    if set(slots) == {slot.booked_period for slot in state.confirmable_slots}:
        return state
    with apply_transition(state, JobAction.PROPOSE_SLOTS) as event:
        open_periods = [
            slot.booked_period
            for slot in state.open_slots
            if slot.end > event.created_at
        ]
        require_expected_values(
            state.job, expected_values, {"slots": slots}, slots=open_periods
        )
        replace_open_slots(state, slots, event.created_at)
    return state


@transaction.atomic
def confirm_slot(*, user: User, job_id: UUID, appointment_id: UUID) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    book_slot(state, appointment_id)
    return state


@transaction.atomic
def expire_slots(*, job_id: UUID) -> None:
    state = lock_job(user=None, job_id=job_id)
    with apply_transition(state, JobAction.EXPIRE_SLOTS) as event:
        withdraw_appointments(state.open_slots, event.created_at)


@transaction.atomic
def request_reschedule(
    *, user: User, job_id: UUID, reason: str, appointment_id: UUID | None = None
) -> JobState:
    """Release the confirmed visit and offered slots of `job_id`, for a new offer."""
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.REQUEST_RESCHEDULE, note=reason) as event:
        require_text("reason", reason)
        visit = state.unstarted_visit
        if appointment_id:
            get_appointment(state, appointment_id, among=[visit, *state.open_slots])
        if visit:
            _release_visit(visit, AppointmentStatus.RESCHEDULED, event.created_at)
            event.visit_start = visit.start
        withdraw_appointments(state.open_slots, event.created_at)
    return state


@transaction.atomic
def report_missed_visit(
    *, user: User, job_id: UUID, appointment_id: UUID, note: str = ""
) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.REPORT_MISSED_VISIT, note=note) as event:
        visit = get_appointment(state, appointment_id, among=[state.unstarted_visit])
        _release_visit(visit, AppointmentStatus.MISSED, event.created_at)
        event.visit_start = visit.start
    return state


def book_slot(state: JobState, appointment_id: UUID) -> None:
    with apply_transition(state, JobAction.CONFIRM_SLOT) as event:
        slot = get_appointment(state, appointment_id, among=state.confirmable_slots)
        if earlier_visit := state.unstarted_visit:
            _release_visit(
                earlier_visit, AppointmentStatus.RESCHEDULED, event.created_at
            )
        save_changes(slot, {"status": AppointmentStatus.CONFIRMED})
        withdraw_appointments(state.open_slots, event.created_at)
        event.visit_start = slot.start


def get_appointment(
    state: JobState, appointment_id: UUID, *, among: Sequence[Appointment | None]
) -> Appointment:
    """Return the appointment with `appointment_id`, if it is still in `among`."""
    appointment = get_row_by_id(state.appointments, appointment_id)
    if appointment not in among:
        raise AppointmentReplacedError
    return appointment


def replace_open_slots(
    state: JobState, periods: Sequence[Period], changed_at: datetime
) -> list[Appointment]:
    earliest_start = changed_at - PAST_START_TOLERANCE
    if any(
        period.start < earliest_start or period.end <= changed_at for period in periods
    ):
        raise InvalidFieldError("slots", _("Choose a time that hasn't passed."))
    withdraw_appointments(state.open_slots, changed_at)
    slots = Appointment.objects.bulk_create(
        Appointment(
            job=state.job,
            assignment=state.assignment,
            organisation_id=state.job.organisation_id,
            vendor_id=state.assignment.vendor_id,
            start=period.start,
            end=period.end,
            created_at=changed_at,
        )
        for period in sorted(set(periods))
    )
    state.appointments[:0] = slots
    return slots


def withdraw_unstarted_appointments(state: JobState, changed_at: datetime) -> None:
    visits = [state.unstarted_visit] if state.unstarted_visit else []
    withdraw_appointments([*visits, *state.open_slots], changed_at)


def withdraw_appointments(
    appointments: Sequence[Appointment], withdrawn_at: datetime
) -> None:
    for appointment in appointments:
        appointment.withdrawn_at = withdrawn_at
    Appointment.objects.bulk_update(appointments, ["withdrawn_at"])


def _release_visit(
    visit: Appointment, status: AppointmentStatus, released_at: datetime
) -> None:
    save_changes(visit, {"status": status, "released_at": released_at})
