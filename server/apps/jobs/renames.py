"""Propagates a new name to job search, `updatedSince` and open screens.

A rename holds its record's lock, which a job action may need while it holds the job's.
Nothing here waits for a job's lock, so the two cannot deadlock.
"""

import time
from collections.abc import Iterable

from django.db import connection, transaction
from django.db.models import QuerySet

from apps.accounts.models import User
from apps.common.access import Ownership
from apps.common.sockets import SocketEvent, SocketEventType, publish_events
from apps.jobs.copied_columns import COPIED_FIELDS, SOURCE_RELATIONS, set_copied_columns
from apps.jobs.models import Job, OutdatedJob
from apps.jobs.models.job_indexes import IS_CURRENT
from apps.jobs.workflow.transitions import get_change_time

# A job action waits for at most one batch.
BATCH_SIZE = 100
TIME_BUDGET_SECONDS = 20


@transaction.atomic(savepoint=False)
def propagate_rename(jobs: QuerySet[Job]) -> None:
    """Queue `jobs`, and refresh the batch of them that changed most recently.

    Call it last in the transaction that saves the new name.
    """
    if jobs.exists():
        _queue_jobs(jobs)
        _publish_names_changed(_get_socket_groups(_refresh_batch()))


def refresh_outdated_jobs() -> None:
    """Refresh queued jobs until none is left or TIME_BUDGET_SECONDS has passed."""
    deadline = time.monotonic() + TIME_BUDGET_SECONDS
    groups: set[str] = set()
    while time.monotonic() < deadline and (ownerships := _refresh_batch()):
        groups |= _get_socket_groups(ownerships)
    _publish_names_changed(groups)


def propagate_user_rename(user: User) -> None:
    """Refresh the team of `user`, their jobs as a technician, and their chats."""
    if user.vendor_id:
        propagate_rename(Job.objects.filter(vendor=user.vendor_id, technician=user))
    parties = (
        Job.objects.filter(messages__author=user)
        .values_list("organisation_id", "location_id", "vendor_id", "technician_id")
        .distinct()
    )
    groups = _get_socket_groups(Ownership(*party_ids) for party_ids in parties)
    _publish_names_changed(groups.union(user.access_scope.get_socket_groups()))


def refresh_technician_phone(user: User) -> None:
    propagate_rename(Job.objects.filter(IS_CURRENT, technician=user))


def _queue_jobs(jobs: QuerySet[Job]) -> None:
    # The ORM has no INSERT ... SELECT, and `bulk_create` builds an object for each row.
    select_sql, params = (
        jobs.order_by("updated_at").values("id").query.sql_with_params()
    )
    with connection.cursor() as cursor:
        cursor.execute(
            f"INSERT INTO {OutdatedJob._meta.db_table} (job_id) {select_sql}", params
        )


@transaction.atomic(savepoint=False)
def _refresh_batch() -> set[Ownership]:
    """Refresh the last queued jobs that are not locked, and return their parties."""
    entries = list(
        OutdatedJob.objects.select_related("job")
        .select_for_update(no_key=True, skip_locked=True)
        # Unlike a join, a prefetch reads the sources after the jobs are locked.
        .prefetch_related(*(f"job__{relation}" for relation in SOURCE_RELATIONS))
        .order_by("-id")[:BATCH_SIZE]
    )
    # Two renames can queue the same job.
    jobs = {entry.job for entry in entries}
    for job in jobs:
        set_copied_columns(job)
        job.updated_at = get_change_time(job)
    # `bulk_update` builds a CASE branch for each value, and takes twice as long.
    Job.objects.bulk_create(
        jobs,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[*COPIED_FIELDS, "updated_at"],
    )
    OutdatedJob.objects.filter(id__in=[entry.id for entry in entries]).delete()
    return {job.get_ownership(job.assignment) for job in jobs}


def _get_socket_groups(ownerships: Iterable[Ownership]) -> set[str]:
    return {group for item in ownerships for group in item.get_socket_groups()}


def _publish_names_changed(groups: Iterable[str]) -> None:
    event = SocketEvent(SocketEventType.NAMES_CHANGED)
    publish_events([(group, event) for group in groups])
