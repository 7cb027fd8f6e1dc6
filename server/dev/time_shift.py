from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from django.db import transaction
from django.db.models import F
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.requests import parse_body
from apps.common.views import PublicView
from apps.jobs.models import Appointment, Assignment
from apps.jobs.workflow.derived_columns import update_derived_columns
from apps.jobs.workflow.state import lock_job


class TimeShiftInputSerializer(serializers.Serializer):
    hours = serializers.FloatField(min_value=0, max_value=1000)


class TimeShiftView(PublicView):
    @transaction.atomic
    def post(self, request: Request, job_id: UUID) -> Response:
        """Move the request, deadline and appointments of `job_id` back in time."""
        shift = timedelta(**parse_body(request, TimeShiftInputSerializer))
        Assignment.objects.filter(job_id=job_id).update(
            acceptance_deadline=F("acceptance_deadline") - shift
        )
        Appointment.objects.filter(job_id=job_id).update(
            start=F("start") - shift, end=F("end") - shift
        )
        state = lock_job(user=None, job_id=job_id)
        state.job.created_at -= shift
        update_derived_columns(state, changed_at=state.job.updated_at)
        state.job.save()
        return Response(status=HTTPStatus.NO_CONTENT)
