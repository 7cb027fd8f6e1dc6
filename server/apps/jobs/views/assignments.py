from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.pagination import build_list_response, build_page_schema
from apps.common.requests import get_user, parse_body, parse_query
from apps.jobs.serializers import inputs
from apps.jobs.serializers.detail import JobDetailSerializer
from apps.jobs.serializers.priced_documents import CallOutOptionSerializer
from apps.jobs.services.assignments import (
    accept_assignment,
    assign_vendor,
    reject_assignment,
    replace_vendor,
    request_reassignment,
    unassign_vendor,
)
from apps.jobs.services.call_outs import get_call_out_options, send_call_out
from apps.jobs.views.responses import (
    JobActionView,
    build_detail_response,
    describe_action,
)


class AssignmentView(JobActionView):
    @describe_action("assign_vendor", inputs.AssignmentInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.AssignmentInputSerializer)
        state = assign_vendor(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class AssignmentDecisionView(JobActionView):
    @extend_schema(
        operation_id="decide_assignment",
        request=inputs.AssignmentDecisionInputSerializer,
        responses={200: JobDetailSerializer, 204: None},
    )
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.AssignmentDecisionInputSerializer)
        user = get_user(request)
        if body["decision"] == inputs.AssignmentDecision.REJECT:
            reject_assignment(user=user, job_id=job_id, reason=body.get("reason", ""))
            return Response(status=HTTPStatus.NO_CONTENT)
        state = accept_assignment(user=user, job_id=job_id)
        return build_detail_response(request, state)


class AssignmentRemovalView(JobActionView):
    @describe_action("unassign_vendor", inputs.ReasonInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.ReasonInputSerializer)
        state = unassign_vendor(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class AssignmentReplacementView(JobActionView):
    @describe_action("replace_vendor", inputs.ReplacementInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.ReplacementInputSerializer)
        state = replace_vendor(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class ReassignmentRequestView(JobActionView):
    @describe_action("request_reassignment", inputs.ReassignmentInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.ReassignmentInputSerializer)
        state = request_reassignment(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class CallOutView(JobActionView):
    @extend_schema(
        operation_id="list_call_out_options",
        parameters=[inputs.CallOutQuerySerializer],
        responses=build_page_schema(CallOutOptionSerializer),
    )
    def get(self, request: Request, job_id: UUID) -> Response:
        day = parse_query(request, inputs.CallOutQuerySerializer).get("date")
        options = get_call_out_options(user=get_user(request), job_id=job_id, day=day)
        return build_list_response(CallOutOptionSerializer(options, many=True))

    @describe_action("send_call_out", inputs.CallOutInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.CallOutInputSerializer)
        state = send_call_out(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)
