"""A job's events, as one reader may see them."""

from collections.abc import Iterable
from typing import Any

from django.db.models import F, QuerySet
from django.db.models.functions import Coalesce

from apps.accounts.models import User, get_display_name, get_optional_display_name
from apps.common.roles import Role
from apps.jobs.contacts import PLATFORM_NAME
from apps.jobs.enums import JobEventKind
from apps.jobs.models import Job, JobEvent
from apps.jobs.notes import can_read_note

EventRow = dict[str, Any]


def select_event_rows(job: Job, user: User) -> QuerySet[JobEvent, Any]:
    """Select the events of `job` that `user` may read, newest first."""
    events = job.events.restrict(user).order_by("-created_at")
    return events.annotate(
        actor_name=F("actor__name"),
        actor_role=F("actor__role"),
        vendor_name=F("assignment__vendor__name"),
        technician_name=Coalesce("technician__name", "previous_technician__name"),
        dispatch_reason=F("assignment__dispatch_reason"),
        advance_approver_name=F("advance_approver__name"),
    ).values()


def describe_events(rows: Iterable[EventRow], role: str) -> list[EventRow]:
    """Name the actor of each of `rows`, and blank the notes that `role` cannot read."""
    return [_describe_event(row, role) for row in rows]


def _describe_event(row: EventRow, role: str) -> EventRow:
    is_note_visible = can_read_note(role=role, event_kind=row["kind"])
    has_dispatch_reason = (
        row["kind"] == JobEventKind.VENDOR_ASSIGNED and role != Role.VENDOR
    )
    has_advance_approver = row["advance_approver_id"] and role != Role.VENDOR
    return row | {
        "actor_name": (
            get_display_name(row["actor_name"]) if row["actor_id"] else PLATFORM_NAME
        ),
        "technician_id": row["technician_id"] or row["previous_technician_id"],
        "technician_name": get_optional_display_name(row["technician_name"]),
        "note": row["note"] if is_note_visible else "",
        "dispatch_reason": row["dispatch_reason"] if has_dispatch_reason else None,
        "advance_approver_name": (
            get_display_name(row["advance_approver_name"])
            if has_advance_approver
            else None
        ),
    }
