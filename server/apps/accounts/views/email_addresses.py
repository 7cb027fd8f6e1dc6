from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts import rate_limits
from apps.accounts.filters import UnverifiedUserFilterSet
from apps.accounts.selectors import get_unverified_users
from apps.accounts.serializers.email_addresses import (
    EmailChangeInputSerializer,
    EmailInputSerializer,
    EmailVerificationInputSerializer,
)
from apps.accounts.serializers.users import UnverifiedUserSerializer, UserSerializer
from apps.accounts.services import email_addresses
from apps.common.idempotency import IdempotentView, StoredResult
from apps.common.pagination import (
    KeysetPagination,
    build_page_schema,
    get_paginated_response,
)
from apps.common.rate_limits import consume_rate_limit
from apps.common.requests import get_user, parse_body, parse_query


class ProfileWriteView(IdempotentView):
    def replay(self, request: Request, result: StoredResult) -> Response:
        return Response(UserSerializer(get_user(request)).data)


class EmailChangeView(ProfileWriteView):
    def consume_rate_limits(self, request: Request) -> None:
        user = get_user(request)
        consume_rate_limit(rate_limits.PASSWORD_CHECK_BY_USER, key=str(user.id))

    @extend_schema(
        operation_id="request_email_change",
        request=EmailChangeInputSerializer,
        responses=UserSerializer,
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, EmailChangeInputSerializer)
        user = email_addresses.request_email_change(user=get_user(request), **body)
        return Response(UserSerializer(user).data)


class PendingEmailView(APIView):
    @extend_schema(operation_id="cancel_email_change", responses={200: UserSerializer})
    def delete(self, request: Request) -> Response:
        user = email_addresses.cancel_email_change(user=get_user(request))
        return Response(UserSerializer(user).data)


class VerificationCodeView(IdempotentView):
    @extend_schema(
        operation_id="resend_verification_code", request=None, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        email_addresses.resend_verification_code(user=get_user(request))
        return Response(status=HTTPStatus.NO_CONTENT)


class EmailVerificationView(ProfileWriteView):
    def consume_rate_limits(self, request: Request) -> None:
        user = get_user(request)
        consume_rate_limit(rate_limits.CODE_ENTRY_BY_USER, key=str(user.id))

    @extend_schema(
        operation_id="verify_email",
        request=EmailVerificationInputSerializer,
        responses=UserSerializer,
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, EmailVerificationInputSerializer)
        user = email_addresses.verify_email(user=get_user(request), **body)
        return Response(UserSerializer(user).data)


class UnverifiedUserListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("name", "id")

    @extend_schema(
        operation_id="list_unverified_users",
        parameters=[UnverifiedUserFilterSet],
        responses=build_page_schema(UnverifiedUserSerializer),
    )
    def get(self, request: Request) -> Response:
        user = get_user(request)
        users = get_unverified_users(user=user).select_related("organisation", "vendor")
        query = parse_query(request, UnverifiedUserFilterSet)
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=UnverifiedUserSerializer,
            queryset=users.filter(UnverifiedUserFilterSet.build_condition(query, user)),
            request=request,
        )


class UserVerificationView(IdempotentView):
    @extend_schema(
        operation_id="verify_user_email",
        request=EmailInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request, user_id: UUID) -> Response:
        body = parse_body(request, EmailInputSerializer)
        email_addresses.verify_user_email(
            user=get_user(request), user_id=user_id, **body
        )
        return Response(status=HTTPStatus.NO_CONTENT)


class UnverifiedEmailView(APIView):
    @extend_schema(operation_id="release_user_email", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        email_addresses.release_user_email(user=get_user(request), user_id=user_id)
        return Response(status=HTTPStatus.NO_CONTENT)
