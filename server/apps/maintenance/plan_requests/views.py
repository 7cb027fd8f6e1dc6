from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.idempotency import IdempotentView, StoredResult, idempotent_deletion
from apps.common.pagination import (
    KeysetPagination,
    build_page_schema,
    get_paginated_response,
)
from apps.common.requests import get_user, parse_body, parse_query
from apps.maintenance.filters import PlanRequestFilterSet
from apps.maintenance.plan_requests.selectors import (
    get_listed_plan_requests,
    get_plan_request,
)
from apps.maintenance.plan_requests.serializers import (
    PlanRequestDeclineInputSerializer,
    PlanRequestInputSerializer,
    PlanRequestSerializer,
)
from apps.maintenance.plan_requests.services import (
    create_plan_request,
    decline_plan_request,
    delete_plan_request,
)


class PlanRequestWriteView(IdempotentView):
    def replay(self, request: Request, result: StoredResult) -> Response:
        plan_request = get_plan_request(
            user=get_user(request), plan_request_id=result["id"]
        )
        return Response(PlanRequestSerializer(plan_request).data)


class PlanRequestListView(PlanRequestWriteView):
    class Pagination(KeysetPagination):
        ordering = ("created_at", "id")

    @extend_schema(
        operation_id="list_plan_requests",
        parameters=[PlanRequestFilterSet],
        responses=build_page_schema(PlanRequestSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, PlanRequestFilterSet)
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=PlanRequestSerializer,
            queryset=get_listed_plan_requests(user=get_user(request), filters=query),
            request=request,
        )

    @extend_schema(
        operation_id="create_plan_request",
        request=PlanRequestInputSerializer,
        responses={201: PlanRequestSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, PlanRequestInputSerializer)
        plan_request = create_plan_request(user=get_user(request), **body)
        return Response(PlanRequestSerializer(plan_request).data, HTTPStatus.CREATED)


class PlanRequestView(APIView):
    @extend_schema(operation_id="delete_plan_request", responses={204: None})
    @idempotent_deletion
    def delete(self, request: Request, plan_request_id: UUID) -> Response:
        delete_plan_request(user=get_user(request), plan_request_id=plan_request_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class PlanRequestDeclineView(PlanRequestWriteView):
    @extend_schema(
        operation_id="decline_plan_request",
        request=PlanRequestDeclineInputSerializer,
        responses=PlanRequestSerializer,
    )
    def post(self, request: Request, plan_request_id: UUID) -> Response:
        body = parse_body(request, PlanRequestDeclineInputSerializer)
        plan_request = decline_plan_request(
            user=get_user(request), plan_request_id=plan_request_id, **body
        )
        return Response(PlanRequestSerializer(plan_request).data)
