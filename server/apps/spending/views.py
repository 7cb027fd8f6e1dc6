from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.pagination import (
    KeysetPagination,
    PageQuerySerializer,
    build_page_schema,
)
from apps.common.requests import get_user, parse_query
from apps.spending.accruals import (
    ACCRUAL_ORDER_KEY,
    get_accrual_rows,
    get_accrual_totals,
)
from apps.spending.breakdowns import add_names, get_breakdown_rows
from apps.spending.filters import AccrualFilterSet
from apps.spending.selectors import get_spending
from apps.spending.serializers import (
    AccrualPageSerializer,
    BreakdownQuerySerializer,
    BreakdownRowSerializer,
    SpendingQuerySerializer,
    SpendingSerializer,
)


class SpendingView(APIView):
    @extend_schema(
        operation_id="get_spending",
        parameters=[SpendingQuerySerializer],
        responses=SpendingSerializer,
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, SpendingQuerySerializer)
        spending = get_spending(user=get_user(request), filters=query)
        return Response(SpendingSerializer(spending).data)


class SpendingBreakdownView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("-total", "key")

    @extend_schema(
        operation_id="list_spending_breakdown",
        parameters=[BreakdownQuerySerializer, PageQuerySerializer],
        responses=build_page_schema(BreakdownRowSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, BreakdownQuerySerializer)
        totals = get_breakdown_rows(
            user=get_user(request), dimension=query["dimension"], filters=query
        )
        paginator = self.Pagination()
        page = paginator.paginate_queryset(totals, request)
        rows = add_names(rows=page, dimension=query["dimension"])
        return paginator.get_paginated_response(
            BreakdownRowSerializer(rows, many=True).data
        )


class AccrualListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ACCRUAL_ORDER_KEY

    @extend_schema(
        operation_id="list_accruals",
        parameters=[AccrualFilterSet, PageQuerySerializer],
        responses=AccrualPageSerializer,
    )
    def get(self, request: Request) -> Response:
        user, query = get_user(request), parse_query(request, AccrualFilterSet)
        paginator = self.Pagination()
        rows = get_accrual_rows(user=user, filters=query)
        page = paginator.paginate_queryset(rows, request)
        totals = get_accrual_totals(user=user, filters=query)
        body = {"results": page, "next": paginator.next_url, **totals}
        return Response(AccrualPageSerializer(body).data)
