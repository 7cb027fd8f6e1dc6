from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.edits import build_edit_serializer, parse_edit
from apps.common.requests import get_user, parse_body
from apps.jobs.listing.views import JobListView
from apps.jobs.serializers import inputs
from apps.jobs.serializers.detail import JobDetailSerializer
from apps.jobs.services.requests import (
    cancel_job,
    change_urgency,
    create_job,
    update_request,
)
from apps.jobs.views.responses import (
    JobActionView,
    build_detail_response,
    describe_action,
)
from apps.jobs.workflow.state import load_job
from apps.maintenance.recommendations.decisions import create_recommended_job


class JobListCreateView(JobListView):
    @extend_schema(
        operation_id="create_job",
        request=inputs.JobInputSerializer,
        responses={200: JobDetailSerializer, 201: JobDetailSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, inputs.JobInputSerializer)
        user = get_user(request)
        if recommendation_id := body.pop("recommendation_id", None):
            state, is_new = create_recommended_job(
                user=user, recommendation_id=recommendation_id, **body
            )
        else:
            state, is_new = create_job(user=user, **body)
        status = HTTPStatus.CREATED if is_new else HTTPStatus.OK
        return build_detail_response(request, state, status=status)


class JobView(APIView):
    @describe_action("get_job")
    def get(self, request: Request, job_id: UUID) -> Response:
        state = load_job(user=get_user(request), job_id=job_id)
        return build_detail_response(request, state)

    @describe_action(
        "update_request", build_edit_serializer(inputs.RequestInputSerializer)
    )
    def patch(self, request: Request, job_id: UUID) -> Response:
        edit = parse_edit(request, inputs.RequestInputSerializer)
        state = update_request(user=get_user(request), job_id=job_id, **edit)
        return build_detail_response(request, state)


class UrgencyView(JobActionView):
    @describe_action("change_urgency", inputs.UrgencyInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.UrgencyInputSerializer)
        state = change_urgency(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class CancellationView(JobActionView):
    @describe_action("cancel_job", inputs.ReasonInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.ReasonInputSerializer)
        state = cancel_job(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)
