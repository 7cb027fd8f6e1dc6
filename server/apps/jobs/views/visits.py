from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.requests import get_user, parse_body
from apps.jobs.serializers import inputs
from apps.jobs.services.visits import correct_visit_time, finish_visit, start_visit
from apps.jobs.views.responses import (
    JobActionView,
    build_detail_response,
    describe_action,
)


class VisitStartView(JobActionView):
    @describe_action("start_visit")
    def post(self, request: Request, job_id: UUID) -> Response:
        state = start_visit(user=get_user(request), job_id=job_id)
        return build_detail_response(request, state)


class VisitFinishView(JobActionView):
    @describe_action("finish_visit", inputs.VisitReportInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.VisitReportInputSerializer)
        state = finish_visit(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class VisitTimeView(JobActionView):
    @describe_action("correct_visit_time", inputs.VisitTimeInputSerializer)
    def post(self, request: Request, job_id: UUID, appointment_id: UUID) -> Response:
        body = parse_body(request, inputs.VisitTimeInputSerializer)
        state = correct_visit_time(
            user=get_user(request), job_id=job_id, appointment_id=appointment_id, **body
        )
        return build_detail_response(request, state)
