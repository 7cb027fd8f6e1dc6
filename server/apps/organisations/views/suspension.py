from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.idempotency import IdempotentView
from apps.common.requests import get_user
from apps.organisations.services.suspension import set_suspension


class SuspensionView(IdempotentView):
    @extend_schema(
        operation_id="suspend_organisation", request=None, responses={204: None}
    )
    def post(self, request: Request, org_id: UUID) -> Response:
        user = get_user(request)
        set_suspension(user=user, organisation_id=org_id, is_suspended=True)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(operation_id="end_suspension", responses={204: None})
    def delete(self, request: Request, org_id: UUID) -> Response:
        user = get_user(request)
        set_suspension(user=user, organisation_id=org_id, is_suspended=False)
        return Response(status=HTTPStatus.NO_CONTENT)
