from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.pagination import build_list_response, build_page_schema
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.requests import get_user, parse_body
from apps.maintenance.intervals import get_rules
from apps.maintenance.selectors import find_kitchen_profile
from apps.maintenance.tailoring.serializers import (
    KitchenAnswersInputSerializer,
    KitchenProfileSerializer,
    MaintenanceRuleSerializer,
    RuleInputSerializer,
)
from apps.maintenance.tailoring.services import save_kitchen_profile, set_rule_interval
from apps.organisations.selectors import get_location


class KitchenProfileView(APIView):
    @extend_schema(
        operation_id="get_kitchen_profile", responses=KitchenProfileSerializer
    )
    def get(self, request: Request, location_id: UUID) -> Response:
        location = get_location(user=get_user(request), location_id=location_id)
        profile = find_kitchen_profile(location)
        return Response(KitchenProfileSerializer({"answers": profile}).data)

    @extend_schema(
        operation_id="save_kitchen_profile",
        request=KitchenAnswersInputSerializer,
        responses=KitchenProfileSerializer,
    )
    def put(self, request: Request, location_id: UUID) -> Response:
        body = parse_body(request, KitchenAnswersInputSerializer)
        profile = save_kitchen_profile(
            user=get_user(request), location_id=location_id, **body
        )
        return Response(KitchenProfileSerializer({"answers": profile}).data)


class RuleListView(APIView):
    @extend_schema(
        operation_id="list_maintenance_rules",
        responses=build_page_schema(MaintenanceRuleSerializer),
    )
    def get(self, request: Request) -> Response:
        require_permission(get_user(request), Permission.TAILOR_MAINTENANCE)
        rules = list(get_rules().values())
        return build_list_response(MaintenanceRuleSerializer(rules, many=True))


class RuleView(APIView):
    @extend_schema(
        operation_id="set_rule_interval",
        request=RuleInputSerializer,
        responses=MaintenanceRuleSerializer,
    )
    def put(self, request: Request, key: str) -> Response:
        body = parse_body(request, RuleInputSerializer)
        rule = set_rule_interval(user=get_user(request), key=key, **body)
        return Response(MaintenanceRuleSerializer(rule).data)
