from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.pagination import (
    KeysetPagination,
    PageQuerySerializer,
    build_page_schema,
)
from apps.common.queries import get_by_id
from apps.common.requests import get_user
from apps.jobs.models import Job
from apps.jobs.serializers.detail import JobEventSerializer
from apps.jobs.timeline import describe_events, select_event_rows


class JobEventListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("-created_at", "-id")

    @extend_schema(
        operation_id="list_job_events",
        parameters=[PageQuerySerializer],
        responses=build_page_schema(JobEventSerializer),
    )
    def get(self, request: Request, job_id: UUID) -> Response:
        """List the job's events, newest first."""
        user = get_user(request)
        job = get_by_id(Job.objects.restrict(user).only("id"), job_id)
        paginator = self.Pagination()
        rows = paginator.paginate_queryset(select_event_rows(job, user), request)
        serializer = JobEventSerializer(describe_events(rows, user.role), many=True)
        return paginator.get_paginated_response(serializer.data)
