from collections.abc import Iterator
from datetime import timedelta
from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.apps import apps
from django.db import transaction
from django.db.models import DateField, DateTimeField, F, QuerySet
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.requests import parse_body
from apps.common.sockets import SocketEvent, SocketEventType, publish_record_event
from apps.common.views import PublicView
from apps.jobs.models import Job
from apps.jobs.periods import Period
from apps.jobs.workflow.derived_columns import update_derived_columns
from apps.jobs.workflow.state import load_job, lock_job
from apps.jobs.workflow.transitions import get_change_time
from apps.notifications.models import InboxEntry

MAX_SHIFT_HOURS = 10 * 365 * 24


class TimeShiftInputSerializer(serializers.Serializer):
    hours = serializers.FloatField(min_value=0, max_value=MAX_SHIFT_HOURS)


class TimeShiftView(PublicView):
    def post(self, request: Request, job_id: UUID) -> Response:
        shift = timedelta(**parse_body(request, TimeShiftInputSerializer))
        _shift_job(job_id, shift)
        return Response(status=HTTPStatus.NO_CONTENT)


@transaction.atomic
def _shift_job(job_id: UUID, shift: timedelta) -> None:
    """Move every time of `job_id` back by `shift`, and its dates by whole days."""
    # Only `updated_at` moves forward, so that clients sync the change.
    changed_at = get_change_time(lock_job(user=None, job_id=job_id).job)
    for rows in _get_job_rows(job_id):
        _shift_rows(rows, shift)
    state = load_job(user=None, job_id=job_id)
    job = state.job
    windows = [Period.from_iso_strings(**window) for window in job.preferred_windows]
    job.preferred_windows = [
        Period(window.start - shift, window.end - shift).to_iso_strings()
        for window in windows
    ]
    update_derived_columns(state, changed_at=changed_at)
    job.save()
    event = SocketEvent(SocketEventType.JOB_CHANGED, job_id=job_id)
    publish_record_event(job.get_ownership(job.assignment), event)


def _get_job_rows(job_id: UUID) -> Iterator[QuerySet[Any]]:
    yield Job.objects.filter(id=job_id)
    yield InboxEntry.objects.filter(notification__job=job_id)
    for model in apps.get_models():
        # A recommendation references a job, but is not part of it.
        if model._meta.app_label != "maintenance" and hasattr(model, "job_id"):
            yield model._default_manager.filter(job_id=job_id)


def _shift_rows(rows: QuerySet[Any], shift: timedelta) -> None:
    changes = {}
    for field in rows.model._meta.concrete_fields:
        if isinstance(field, DateTimeField):
            changes[field.name] = F(field.name) - shift
        elif isinstance(field, DateField):
            changes[field.name] = F(field.name) - timedelta(days=shift.days)
    rows.update(**changes)
