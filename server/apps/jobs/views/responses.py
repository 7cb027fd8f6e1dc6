from collections.abc import Callable
from http import HTTPStatus
from typing import Any

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import IntegerField, Serializer

from apps.common.idempotency import IdempotentView, StoredResult
from apps.common.requests import get_user
from apps.jobs.detail import build_job_detail
from apps.jobs.serializers.detail import JobDetailSerializer
from apps.jobs.workflow.state import JobState, load_job

EVENT_LIMIT_HEADER = OpenApiParameter(
    "X-Event-Limit",
    int,
    OpenApiParameter.HEADER,
    description="Limits `events` to the newest 1 to 200. Other values are ignored.",
)


class EventLimitSerializer(Serializer):
    event_limit = IntegerField(min_value=1, max_value=200)


class JobActionView(IdempotentView):
    """The base of a view whose POST takes an action on a job."""

    def replay(self, request: Request, result: StoredResult) -> Response:
        if "id" not in result:
            # The action ended the caller's access to the job.
            return Response(status=HTTPStatus.NO_CONTENT)
        state = load_job(user=get_user(request), job_id=result["id"])
        return build_detail_response(request, state)


def build_detail_response(
    request: Request, state: JobState, *, status: int | None = None
) -> Response:
    detail = build_job_detail(
        user=get_user(request), state=state, event_limit=_parse_event_limit(request)
    )
    serializer = JobDetailSerializer(detail, context={"request": request})
    return Response(serializer.data, status=status)


def describe_action(
    operation_id: str, body: type[Serializer] | None = None
) -> Callable[[Any], Any]:
    """Document a route that takes `body` and returns the job detail."""
    return extend_schema(
        operation_id=operation_id,
        parameters=[EVENT_LIMIT_HEADER],
        request=body,
        responses=JobDetailSerializer,
    )


def _parse_event_limit(request: Request) -> int | None:
    # An invalid value raises no error, because the action has already committed.
    header_value = request.headers.get(EVENT_LIMIT_HEADER.name)
    serializer = EventLimitSerializer(data={"event_limit": header_value})
    return serializer.validated_data["event_limit"] if serializer.is_valid() else None
