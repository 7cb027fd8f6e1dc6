from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.requests import get_user, parse_body
from apps.dispatch.queue.claims import claim_job, release_claim
from apps.dispatch.queue.follow_ups import set_follow_up
from apps.dispatch.queue.serializers import (
    ClaimInputSerializer,
    FollowUpInputSerializer,
)
from apps.jobs.views.responses import (
    JobActionView,
    build_detail_response,
    describe_action,
)


class ClaimView(JobActionView):
    @describe_action("claim_job", ClaimInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, ClaimInputSerializer)
        state = claim_job(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class ClaimReleaseView(JobActionView):
    @describe_action("release_claim", ClaimInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, ClaimInputSerializer)
        state = release_claim(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class FollowUpView(JobActionView):
    @describe_action("set_follow_up", FollowUpInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, FollowUpInputSerializer)
        state = set_follow_up(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)
