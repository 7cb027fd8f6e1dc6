from collections.abc import Callable
from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from apps.common.requests import get_user
from apps.jobs.detail import build_job_detail
from apps.jobs.serializers.detail import JobDetailSerializer
from apps.jobs.workflow.state import JobState


def build_detail_response(
    request: Request, state: JobState, *, status: int | None = None
) -> Response:
    detail = build_job_detail(user=get_user(request), state=state)
    serializer = JobDetailSerializer(detail, context={"request": request})
    return Response(serializer.data, status=status)


def describe_action(
    operation_id: str, body: type[Serializer] | None = None
) -> Callable[[Any], Any]:
    """Document a route that takes `body` and returns the job detail."""
    return extend_schema(
        operation_id=operation_id, request=body, responses=JobDetailSerializer
    )
