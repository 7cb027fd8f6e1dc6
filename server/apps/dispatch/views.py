from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.idempotency import IdempotentView, StoredResult
from apps.common.requests import get_user, parse_body, parse_query
from apps.dispatch.selectors import get_job_matches
from apps.dispatch.serializers import (
    JobMatchesSerializer,
    MatchQuerySerializer,
    TransferInputSerializer,
    TransferSerializer,
)
from apps.dispatch.transfers import transfer_open_work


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


class TransferView(IdempotentView):
    stored_fields = ("job_count", "plan_count", "has_more")

    @extend_schema(
        operation_id="transfer_open_work",
        description="Moves a batch of the plans and unstarted jobs that can move.",
        request=TransferInputSerializer,
        responses=TransferSerializer,
    )
    def post(self, request: Request, vendor_id: UUID) -> Response:
        body = parse_body(request, TransferInputSerializer)
        transfer = transfer_open_work(
            user=get_user(request), source_vendor_id=vendor_id, **body
        )
        return Response(TransferSerializer(transfer).data)

    def replay(self, request: Request, result: StoredResult) -> Response:
        return Response(TransferSerializer(result).data)
