"""Creating, correcting and cancelling a request."""

import hashlib
import json
from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import ClientIdConflictError
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.rate_limits import consume_write_limit
from apps.files.selectors import get_own_uploads
from apps.jobs import rate_limits
from apps.jobs.claims import set_claim
from apps.jobs.enums import (
    AttachmentPurpose,
    JobAction,
    JobEventKind,
    QuoteStatus,
    ReturnReason,
    Urgency,
)
from apps.jobs.models import Job, JobEvent, JobNumberSequence
from apps.jobs.periods import Period
from apps.jobs.services.appointments import withdraw_unstarted_appointments
from apps.jobs.services.assignments import (
    shorten_acceptance_deadline,
    start_assignment,
)
from apps.jobs.services.attachments import attach_uploads
from apps.jobs.services.quotes import supersede_quotes
from apps.jobs.services.references import (
    find_active_equipment,
    find_rate_card,
    get_active_category,
    get_active_equipment,
    get_active_location,
)
from apps.jobs.services.validation import require_text
from apps.jobs.workflow.state import JobState, load_job, lock_job
from apps.jobs.workflow.transitions import (
    apply_transition,
    check_transition,
    record_change,
)
from apps.organisations.services.suspension import require_unsuspended
from apps.vendors.models import Vendor


@transaction.atomic
def create_job(
    *,
    user: User,
    location_id: UUID,
    category_id: UUID,
    description: str,
    urgency: str,
    equipment_id: UUID | None = None,
    unverified_equipment_id: UUID | None = None,
    photo_ids: Sequence[UUID] = (),
    preferred_windows: Sequence[Period] = (),
    client_id: UUID | None = None,
) -> tuple[JobState, bool]:
    """Return `(job, is_new)`. `is_new` is False for a repeated `client_id`."""
    require_permission(user, Permission.REQUEST_WORK)
    windows = _format_windows(preferred_windows)
    digest = _compute_digest(
        location_id, category_id, equipment_id, description, urgency, windows, photo_ids
    )
    if client_id and (existing_job := _find_job_by_client_id(user, client_id)):
        if existing_job.request_digest != digest:
            raise ClientIdConflictError(existing_job.id)
        return load_job(user=user, job_id=existing_job.id), False

    location = get_active_location(user, location_id)
    require_unsuspended(location.organisation)
    _consume_job_limits(user)
    photos = get_own_uploads(user=user, upload_ids=photo_ids)
    job = Job(
        organisation=location.organisation,
        location=location,
        category=get_active_category(category_id),
        equipment=get_active_equipment(user, location, equipment_id)
        or find_active_equipment(location, unverified_equipment_id),
        description=description,
        urgency=urgency,
        preferred_windows=windows,
        photo_count=len(photos),
        created_by=user,
        client_id=client_id,
        request_digest=digest,
        job_number=JobNumberSequence.allocate_number(),
    )
    state = JobState(job=job, user=user)
    _record_submission(state)
    attach_uploads(job, photos, AttachmentPurpose.REQUEST_PHOTO)
    return state, True


@transaction.atomic
def create_plan_job(*, job: Job, vendor_id: UUID) -> JobState:
    """Save a new `job` assigned to `vendor_id`, or queued if that is unassignable."""
    job.job_number = JobNumberSequence.allocate_number()
    job.save()
    state = JobState(job=job, user=None)
    rate_card = find_rate_card(vendor_id, job.category_id, job.organisation)
    if rate_card and not _is_uninsured(rate_card.vendor, job):
        start_assignment(state, rate_card)
    else:
        _record_submission(state)
    return state


def create_replacement_job(*, user: User, job: Job) -> Job:
    """Queue a copy of the request of `job`, for any vendor but those it declined."""
    require_unsuspended(job.organisation)
    _consume_job_limits(user)
    declined_assignments = job.assignments.filter(
        Q(ended_at=None) | Q(end_reason=ReturnReason.REQUESTED)
    )
    attachments = job.attachments.filter(purpose=AttachmentPurpose.REQUEST_PHOTO)
    photos = [
        row.upload for row in attachments.select_related("upload").order_by("position")
    ]
    replacement = Job(
        organisation=job.organisation,
        location=job.location,
        category=job.category,
        equipment=job.equipment,
        description=job.description,
        urgency=job.urgency,
        photo_count=len(photos),
        created_by=user,
        declined_vendor_ids=[
            *job.declined_vendor_ids,
            *declined_assignments.values_list("vendor_id", flat=True),
        ],
        job_number=JobNumberSequence.allocate_number(),
    )
    _record_submission(JobState(job=replacement, user=user))
    attach_uploads(replacement, photos, AttachmentPurpose.REQUEST_PHOTO)
    return replacement


@transaction.atomic
def update_request(
    *,
    user: User,
    job_id: UUID,
    changes: Mapping[str, Any],
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> JobState:
    """Apply `changes`, whose keys are among the parameters of `create_job`."""
    state = lock_job(user=user, job_id=job_id)
    job = state.job
    check_transition(state, JobAction.UPDATE_REQUEST)
    if expected_values:
        require_expected_values(job, expected_values, changes, **_load_lists(job))
    if all(_has_value(job, name, value) for name, value in changes.items()):
        return state
    with apply_transition(state, JobAction.UPDATE_REQUEST):
        if "description" in changes:
            job.description = changes["description"]
        if "category_id" in changes and changes["category_id"] != job.category_id:
            job.category = get_active_category(changes["category_id"])
        if "equipment_id" in changes and changes["equipment_id"] != job.equipment_id:
            job.equipment = get_active_equipment(
                user, job.location, changes["equipment_id"]
            )
        if "preferred_windows" in changes:
            job.preferred_windows = _format_windows(changes["preferred_windows"])
        if "photo_ids" in changes:
            _replace_photos(user, job, changes["photo_ids"])
    return state


@transaction.atomic
def change_urgency(
    *,
    user: User,
    job_id: UUID,
    urgency: str,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    check_transition(state, JobAction.CHANGE_URGENCY)
    if urgency == state.job.urgency:
        return state
    consume_write_limit(
        rate_limits.URGENCY_CHANGE_BY_USER_AND_JOB, key=f"{user.id} {job_id}"
    )
    with apply_transition(state, JobAction.CHANGE_URGENCY) as event:
        require_expected_values(state.job, expected_values, {"urgency": urgency})
        state.job.urgency = event.urgency = urgency
        shorten_acceptance_deadline(state.job, changed_at=event.created_at)
        if urgency == Urgency.EMERGENCY:
            set_claim(state.job, None)
    return state


@transaction.atomic
def cancel_job(*, user: User | None, job_id: UUID, reason: str) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    with apply_transition(state, JobAction.CANCEL_JOB, note=reason) as event:
        require_text("reason", reason)
        supersede_quotes(state, QuoteStatus.PENDING)
        withdraw_unstarted_appointments(state, event.created_at)
    return state


def _is_uninsured(vendor: Vendor, job: Job) -> bool:
    expires_on = vendor.insurance_expires_on
    return expires_on is not None and expires_on < job.location.get_local_date()


def _consume_job_limits(user: User) -> None:
    consume_write_limit(rate_limits.JOB_BY_USER, key=str(user.id))
    if user.organisation_id:
        key = str(user.organisation_id)
        consume_write_limit(rate_limits.JOB_BY_ORGANISATION, key=key)


def _has_value(job: Job, name: str, value: Any) -> bool:
    """Return whether the request field `name` of `job` already equals `value`."""
    if name == "preferred_windows":
        return job.preferred_windows == _format_windows(value)
    if name == "photo_ids":
        return _load_lists(job)[name] == list(value)
    return getattr(job, name) == value


def _format_windows(windows: Sequence[Period]) -> list[dict[str, str]]:
    return [window.to_iso_strings() for window in sorted(set(windows))]


def _compute_digest(*values: object) -> str:
    return hashlib.sha256(json.dumps(values, default=str).encode()).hexdigest()


def _find_job_by_client_id(user: User, client_id: UUID) -> Job | None:
    # The user's row lock serializes concurrent duplicates of the request.
    User.objects.select_for_update(no_key=True).filter(pk=user.pk).exists()
    return Job.objects.filter(created_by=user, client_id=client_id).first()


def _record_submission(state: JobState) -> None:
    event = JobEvent(job=state.job, kind=JobEventKind.JOB_SUBMITTED, actor=state.user)
    record_change(state, event)


def _load_lists(job: Job) -> dict[str, list[Any]]:
    """Return the list fields of the request of `job`, in the types of `create_job`."""
    attachments = job.attachments.filter(purpose=AttachmentPurpose.REQUEST_PHOTO)
    return {
        "photo_ids": list(
            attachments.order_by("position").values_list("upload_id", flat=True)
        ),
        "preferred_windows": [
            Period.from_iso_strings(**window) for window in job.preferred_windows
        ],
    }


def _replace_photos(user: User, job: Job, photo_ids: Sequence[UUID]) -> None:
    attachments = job.attachments.filter(purpose=AttachmentPurpose.REQUEST_PHOTO)
    photos = get_own_uploads(
        user=user,
        upload_ids=photo_ids,
        attached_ids=attachments.values_list("upload_id", flat=True),
    )
    attachments.delete()
    attach_uploads(job, photos, AttachmentPurpose.REQUEST_PHOTO)
    job.photo_count = len(photos)
