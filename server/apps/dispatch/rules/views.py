from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.edits import build_edit_serializer, parse_edit
from apps.common.parsers import NullPreservingJSONParser
from apps.common.requests import get_user, parse_query
from apps.dispatch.rules.serializers import (
    DispatchRuleInputSerializer,
    DispatchRuleSerializer,
    DispatchSummaryQuerySerializer,
    DispatchSummarySerializer,
)
from apps.dispatch.rules.services import get_dispatch_rules, update_dispatch_rule
from apps.dispatch.rules.summary import count_dispatched_jobs


class DispatchRuleListView(APIView):
    @extend_schema(
        operation_id="list_dispatch_rules", responses=DispatchRuleSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        rules = get_dispatch_rules(user=get_user(request))
        return Response(DispatchRuleSerializer(rules, many=True).data)


class DispatchRuleView(APIView):
    parser_classes = [NullPreservingJSONParser]

    @extend_schema(
        operation_id="update_dispatch_rule",
        request=build_edit_serializer(DispatchRuleInputSerializer),
        responses=DispatchRuleSerializer,
    )
    def put(self, request: Request, urgency: str) -> Response:
        rule = update_dispatch_rule(
            user=get_user(request),
            urgency=urgency,
            **parse_edit(request, DispatchRuleInputSerializer),
        )
        return Response(DispatchRuleSerializer(rule).data)


class DispatchSummaryView(APIView):
    @extend_schema(
        operation_id="get_dispatch_summary",
        parameters=[DispatchSummaryQuerySerializer],
        responses=DispatchSummarySerializer,
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, DispatchSummaryQuerySerializer)
        counts = count_dispatched_jobs(user=get_user(request), **query)
        return Response(DispatchSummarySerializer(counts).data)
