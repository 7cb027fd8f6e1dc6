from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.parsers import NullPreservingJSONParser
from apps.common.requests import get_user, parse_body
from apps.jobs.serializers import inputs
from apps.jobs.services.technicians import assign_technician
from apps.jobs.views.responses import (
    JobActionView,
    build_detail_response,
    describe_action,
)


class TechnicianView(JobActionView):
    parser_classes = [NullPreservingJSONParser]

    @describe_action("assign_technician", inputs.TechnicianInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.TechnicianInputSerializer)
        state = assign_technician(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)
