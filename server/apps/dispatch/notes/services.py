"""A note never changes its subject's row, so no other role's sync can detect it."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet

from apps.accounts.models import User
from apps.common.permissions import Permission, require_permission
from apps.common.queries import get_by_id
from apps.common.sockets import SocketEvent, SocketEventType, publish_coordinator_event
from apps.dispatch.models import CoordinatorNote
from apps.jobs.models import Job
from apps.organisations.models import Organisation
from apps.vendors.models import Vendor

NOTES_CHANGED = SocketEvent(SocketEventType.COORDINATOR_NOTES_CHANGED)


def get_notes(*, user: User, **subject_ids: UUID) -> QuerySet[CoordinatorNote]:
    """Return a subject's notes. A job's include its organisation's and its vendor's."""
    notes = _get_visible_notes(user)
    match _get_subject(user, subject_ids):
        case Organisation() as organisation:
            return notes.filter(organisation=organisation)
        case Vendor() as vendor:
            return notes.filter(vendor=vendor)
        case job:
            is_related = Q(job=job) | Q(organisation=job.organisation_id)
            if job.vendor_id:
                is_related |= Q(vendor=job.vendor_id)
            return notes.filter(is_related)


def get_note(*, user: User, note_id: UUID) -> CoordinatorNote:
    return get_by_id(_get_visible_notes(user), note_id)


@transaction.atomic
def create_note(*, user: User, text: str, **subject_ids: UUID) -> CoordinatorNote:
    require_permission(user, Permission.DISPATCH_JOBS)
    subject = _get_subject(user, subject_ids)
    note = CoordinatorNote.objects.create(
        job=subject if isinstance(subject, Job) else None,
        organisation=subject if isinstance(subject, Organisation) else None,
        vendor=subject if isinstance(subject, Vendor) else None,
        author=user,
        text=text,
    )
    publish_coordinator_event(NOTES_CHANGED)
    return note


@transaction.atomic
def delete_note(*, user: User, note_id: UUID) -> None:
    get_note(user=user, note_id=note_id).delete()
    publish_coordinator_event(NOTES_CHANGED)


def _get_visible_notes(user: User) -> QuerySet[CoordinatorNote]:
    require_permission(user, Permission.DISPATCH_JOBS)
    return CoordinatorNote.objects.restrict(user).select_related("author")


def _get_subject(user: User, ids: dict[str, UUID]) -> Job | Organisation | Vendor:
    """`ids` has exactly one of the keys `job_id`, `org_id` and `vendor_id`."""
    if "job_id" in ids:
        return get_by_id(Job.objects.restrict(user), ids["job_id"])
    if "org_id" in ids:
        return get_by_id(Organisation.objects.restrict(user), ids["org_id"])
    return get_by_id(Vendor.objects.restrict(user), ids["vendor_id"])
