from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.requests import get_user, parse_body
from apps.equipment.serializers.self_checks import (
    SelfCheckFixInputSerializer,
    SelfCheckFixSerializer,
)
from apps.equipment.services.self_checks import record_self_check_fix


class SelfCheckFixListView(APIView):
    @extend_schema(
        operation_id="record_self_check_fix",
        request=SelfCheckFixInputSerializer,
        responses={200: SelfCheckFixSerializer, 201: SelfCheckFixSerializer},
    )
    def post(self, request: Request, equipment_id: UUID) -> Response:
        body = parse_body(request, SelfCheckFixInputSerializer)
        fix, is_new = record_self_check_fix(
            user=get_user(request), equipment_id=equipment_id, **body
        )
        status = HTTPStatus.CREATED if is_new else HTTPStatus.OK
        return Response(SelfCheckFixSerializer(fix).data, status)
