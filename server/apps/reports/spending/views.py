from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.pagination import PageQuerySerializer, build_page_schema, get_page
from apps.common.requests import get_user, parse_query
from apps.common.roles import Role, require_role
from apps.reports.spending.breakdowns import add_names, get_breakdown_rows
from apps.reports.spending.selectors import get_spending, get_spending_jobs
from apps.reports.spending.serializers import (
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
        user = get_user(request)
        require_role(user, Role.APPROVER)
        query = parse_query(request, SpendingQuerySerializer)
        return Response(SpendingSerializer(get_spending(user=user, **query)).data)


class SpendingBreakdownView(APIView):
    @extend_schema(
        operation_id="list_spending_breakdown",
        parameters=[BreakdownQuerySerializer, PageQuerySerializer],
        responses=build_page_schema(BreakdownRowSerializer),
    )
    def get(self, request: Request) -> Response:
        user = get_user(request)
        require_role(user, Role.APPROVER)
        query = parse_query(request, BreakdownQuerySerializer)
        dimension = query.pop("dimension")
        jobs = get_spending_jobs(user=user, **query)
        page = get_page(
            request,
            get_breakdown_rows(jobs=jobs, dimension=dimension),
            ordering=("-total", "key"),
        )
        rows = add_names(rows=page.rows, dimension=dimension)
        results = BreakdownRowSerializer(rows, many=True).data
        return Response({"results": results, "next": page.next_url})
