from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.requests import get_user, parse_body
from apps.jobs.serializers import inputs
from apps.jobs.services.completion import (
    close_unrepaired,
    confirm_completion,
    rate_vendor,
    reject_completion,
)
from apps.jobs.views.responses import (
    JobActionView,
    build_detail_response,
    describe_action,
)


class CompletionDecisionView(JobActionView):
    @describe_action("decide_completion", inputs.CompletionDecisionInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.CompletionDecisionInputSerializer)
        is_confirmation = body["decision"] == inputs.CompletionDecision.CONFIRM
        decide_completion = confirm_completion if is_confirmation else reject_completion
        state = decide_completion(
            user=get_user(request), job_id=job_id, reason=body.get("reason", "")
        )
        return build_detail_response(request, state)


class UnrepairedView(JobActionView):
    @describe_action("close_unrepaired", inputs.ReasonInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.ReasonInputSerializer)
        state = close_unrepaired(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class RatingView(JobActionView):
    @describe_action("rate_vendor", inputs.RatingInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.RatingInputSerializer)
        state = rate_vendor(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)
