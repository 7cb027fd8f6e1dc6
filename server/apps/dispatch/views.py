from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.requests import get_user, parse_query
from apps.dispatch.selectors import get_job_matches
from apps.dispatch.serializers import JobMatchesSerializer, MatchQuerySerializer


class JobMatchesView(APIView):
    @extend_schema(
        operation_id="get_job_matches",
        parameters=[MatchQuerySerializer],
        responses=JobMatchesSerializer,
    )
    def get(self, request: Request, job_id: UUID) -> Response:
        query = parse_query(request, MatchQuerySerializer)
        job_matches = get_job_matches(user=get_user(request), job_id=job_id, **query)
        return Response(JobMatchesSerializer(job_matches).data)
