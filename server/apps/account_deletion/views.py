from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.account_deletion.services import delete_account
from apps.accounts.rate_limits import PASSWORD_CHECK_BY_USER
from apps.accounts.serializers.credentials import PasswordInputField
from apps.common.rate_limits import consume_rate_limit
from apps.common.requests import get_user, parse_body


class AccountDeletionInputSerializer(serializers.Serializer):
    password = PasswordInputField()


class AccountDeletionView(APIView):
    @extend_schema(
        operation_id="delete_account",
        request=AccountDeletionInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        user = get_user(request)
        body = parse_body(request, AccountDeletionInputSerializer)
        consume_rate_limit(PASSWORD_CHECK_BY_USER, key=str(user.id))
        delete_account(user=user, **body)
        return Response(status=HTTPStatus.NO_CONTENT)
