from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.edits import build_edit_serializer, parse_edit
from apps.common.idempotency import IdempotentView, StoredResult
from apps.common.pagination import (
    KeysetPagination,
    build_page_schema,
    get_paginated_response,
)
from apps.common.requests import get_user, parse_body, parse_query
from apps.maintenance.filters import PlanFilterSet
from apps.maintenance.plans.selectors import (
    PLAN_ORDER_KEY,
    get_listed_plans,
    get_plan,
    get_plan_vendors,
)
from apps.maintenance.plans.serializers import (
    NewPlanInputSerializer,
    PlanInputSerializer,
    PlanSerializer,
    PlanVendorQuerySerializer,
    PlanVendorSerializer,
)
from apps.maintenance.plans.services import create_plan, end_plan, update_plan


class PlanListView(IdempotentView):
    class Pagination(KeysetPagination):
        ordering = PLAN_ORDER_KEY

    @extend_schema(
        operation_id="list_plans",
        parameters=[PlanFilterSet],
        responses=build_page_schema(PlanSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, PlanFilterSet)
        plans = get_listed_plans(user=get_user(request), filters=query)
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=PlanSerializer,
            queryset=plans,
            request=request,
        )

    @extend_schema(
        operation_id="create_plan",
        request=NewPlanInputSerializer,
        responses={201: PlanSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, NewPlanInputSerializer)
        plan = create_plan(user=get_user(request), **body)
        return Response(PlanSerializer(plan).data, HTTPStatus.CREATED)

    def replay(self, request: Request, result: StoredResult) -> Response:
        return PlanView().get(request, result["id"])


class PlanView(APIView):
    @extend_schema(operation_id="get_plan", responses=PlanSerializer)
    def get(self, request: Request, plan_id: UUID) -> Response:
        plan = get_plan(user=get_user(request), plan_id=plan_id)
        return Response(PlanSerializer(plan).data)

    @extend_schema(
        operation_id="update_plan",
        request=build_edit_serializer(PlanInputSerializer),
        responses=PlanSerializer,
    )
    def patch(self, request: Request, plan_id: UUID) -> Response:
        edit = parse_edit(request, PlanInputSerializer)
        plan = update_plan(user=get_user(request), plan_id=plan_id, **edit)
        return Response(PlanSerializer(plan).data)


class PlanEndView(IdempotentView):
    @extend_schema(operation_id="end_plan", request=None, responses=PlanSerializer)
    def post(self, request: Request, plan_id: UUID) -> Response:
        plan = end_plan(user=get_user(request), plan_id=plan_id)
        return Response(PlanSerializer(plan).data)

    def replay(self, request: Request, result: StoredResult) -> Response:
        return PlanView().get(request, result["id"])


class PlanVendorListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("-is_in_area", "name", "vendor_id")

    @extend_schema(
        operation_id="list_plan_vendors",
        parameters=[PlanVendorQuerySerializer],
        responses=build_page_schema(PlanVendorSerializer),
    )
    def get(self, request: Request, location_id: UUID) -> Response:
        query = parse_query(request, PlanVendorQuerySerializer)
        vendors = get_plan_vendors(
            user=get_user(request),
            location_id=location_id,
            category_id=query["category_id"],
        )
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=PlanVendorSerializer,
            queryset=vendors,
            request=request,
        )
