from contextlib import suppress
from http import HTTPStatus

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import APIException, NotAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.account_deletion.selectors import get_deletion_preview
from apps.account_deletion.serializers import (
    AccountDeletionInputSerializer,
    DeletionPreviewSerializer,
)
from apps.account_deletion.services import delete_account
from apps.accounts.rate_limits import PASSWORD_CHECK_BY_USER
from apps.common.errors import ApiError, UnauthenticatedError
from apps.common.idempotency import (
    is_completed,
    mark_completed,
    parse_client_id,
)
from apps.common.rate_limits import consume_rate_limit
from apps.common.requests import get_user, parse_body


class AccountDeletionView(APIView):
    @extend_schema(
        operation_id="get_deletion_preview", responses=DeletionPreviewSerializer
    )
    def get(self, request: Request) -> Response:
        preview = get_deletion_preview(user=get_user(request))
        return Response(DeletionPreviewSerializer(preview).data)

    @extend_schema(
        operation_id="delete_account",
        request=AccountDeletionInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        user = get_user(request)
        body = parse_body(request, AccountDeletionInputSerializer)
        consume_rate_limit(PASSWORD_CHECK_BY_USER, key=str(user.id))
        client_id = body.pop("client_id", None)
        with transaction.atomic():
            delete_account(user=user, **body)
            if client_id:
                mark_completed(f"{request.path} {client_id}")
        return Response(status=HTTPStatus.NO_CONTENT)

    def handle_exception(self, exc: Exception) -> Response:
        """Accept a repeated request, whose session ended with the first."""
        if isinstance(exc, NotAuthenticated | UnauthenticatedError):
            with suppress(APIException, ApiError):
                client_id = parse_client_id(self.request)
                if client_id and is_completed(f"{self.request.path} {client_id}"):
                    return Response(status=HTTPStatus.NO_CONTENT)
        return super().handle_exception(exc)
