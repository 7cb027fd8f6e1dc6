from collections.abc import Callable
from http import HTTPStatus
from typing import Any
from uuid import UUID

from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from apps.common.errors import NotFoundError
from apps.common.idempotency import StoredResult
from apps.common.requests import get_user, parse_body
from apps.jobs.serializers import inputs
from apps.jobs.serializers.detail import JobDetailSerializer
from apps.jobs.services.arrival_estimates import send_arrival_estimate
from apps.jobs.services.visit_report_access import can_see_job
from apps.jobs.services.visits import correct_visit_time, finish_visit, start_visit
from apps.jobs.views.responses import (
    EVENT_LIMIT_HEADER,
    JobActionView,
    build_detail_response,
    describe_action,
)
from apps.jobs.workflow.state import JobState


def _describe_report(operation_id: str, body: type[Serializer]) -> Callable[[Any], Any]:
    no_access_response = OpenApiResponse(
        description="Only with `occurredAt`: accepted from a former technician."
    )
    return extend_schema(
        operation_id=operation_id,
        parameters=[EVENT_LIMIT_HEADER],
        request=body,
        responses={200: JobDetailSerializer, 204: no_access_response},
    )


def _build_report_response(request: Request, state: JobState) -> Response:
    if can_see_job(get_user(request), state.job):
        return build_detail_response(request, state)
    return Response(status=HTTPStatus.NO_CONTENT)


class ArrivalEstimateView(JobActionView):
    @describe_action("send_arrival_estimate", inputs.ArrivalEstimateInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.ArrivalEstimateInputSerializer)
        state = send_arrival_estimate(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class VisitReportView(JobActionView):
    """The base of a view whose POST a phone can queue, with `occurredAt`."""

    def replay(self, request: Request, result: StoredResult) -> Response:
        try:
            return super().replay(request, result)
        except NotFoundError:
            if "occurred_at" not in request.data:
                raise
            # A 404 would make the phone show a recorded report as rejected.
            return Response(status=HTTPStatus.NO_CONTENT)


class VisitStartView(VisitReportView):
    @_describe_report("start_visit", inputs.VisitStartInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.VisitStartInputSerializer)
        state = start_visit(user=get_user(request), job_id=job_id, **body)
        return _build_report_response(request, state)


class VisitFinishView(VisitReportView):
    @_describe_report("finish_visit", inputs.VisitReportInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.VisitReportInputSerializer)
        state = finish_visit(user=get_user(request), job_id=job_id, **body)
        return _build_report_response(request, state)


class VisitTimeView(JobActionView):
    @describe_action("correct_visit_time", inputs.VisitTimeInputSerializer)
    def post(self, request: Request, job_id: UUID, appointment_id: UUID) -> Response:
        body = parse_body(request, inputs.VisitTimeInputSerializer)
        state = correct_visit_time(
            user=get_user(request), job_id=job_id, appointment_id=appointment_id, **body
        )
        return build_detail_response(request, state)
