from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework_simplejwt.tokens import RefreshToken

from apps.accounts import rate_limits
from apps.accounts.serializers.credentials import (
    AccessTokenSerializer,
    InviteAcceptanceInputSerializer,
    PasswordChangeInputSerializer,
    PasswordResetInputSerializer,
    RefreshTokenInputSerializer,
    ResetCodeInputSerializer,
    SessionSerializer,
    SignInInputSerializer,
    SignUpInputSerializer,
)
from apps.accounts.services.passwords import (
    change_password,
    request_password_reset,
    reset_password,
)
from apps.accounts.services.registration import accept_invite, sign_up
from apps.accounts.services.sessions import sign_in, sign_out
from apps.accounts.tokens import get_session
from apps.common.errors import ClientIdConflictError
from apps.common.idempotency import IdempotentView, StoredResult
from apps.common.rate_limits import (
    consume_rate_limit,
    get_client_address,
    reset_rate_limit,
)
from apps.common.requests import get_current_session, get_user, parse_body
from apps.common.views import PublicView


class NewPasswordView(PublicView, IdempotentView):
    """The base of a view whose POST sets a password and starts a session."""

    def get_client_id_owner(self, request: Request) -> str:
        return str(parse_body(request, SignInInputSerializer)["email"])

    def replay(self, request: Request, result: StoredResult) -> Response:
        session = sign_in(**parse_body(request, SignInInputSerializer))
        return Response(SessionSerializer(session).data)


class SignUpView(NewPasswordView):
    def consume_rate_limits(self, request: Request) -> None:
        # An invalid form is not counted.
        parse_body(request, SignUpInputSerializer)
        consume_rate_limit(rate_limits.SIGN_UP_BY_IP, key=get_client_address(request))

    @extend_schema(
        operation_id="sign_up",
        request=SignUpInputSerializer,
        responses={201: SessionSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, SignUpInputSerializer)
        return Response(SessionSerializer(sign_up(**body)).data, HTTPStatus.CREATED)


class SignInView(PublicView):
    @extend_schema(
        operation_id="sign_in",
        request=SignInInputSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, SignInInputSerializer)
        ip_address = get_client_address(request)
        email_and_ip = f"{body['email']} {ip_address}"
        consume_rate_limit(rate_limits.SIGN_IN_BY_IP, key=ip_address)
        consume_rate_limit(rate_limits.SIGN_IN_BY_EMAIL_AND_IP, key=email_and_ip)
        consume_rate_limit(rate_limits.SIGN_IN_BY_EMAIL, key=body["email"])
        session = sign_in(**body)
        reset_rate_limit(rate_limits.SIGN_IN_BY_EMAIL_AND_IP, key=email_and_ip)
        return Response(SessionSerializer(session).data)


class InviteAcceptanceView(NewPasswordView):
    def consume_rate_limits(self, request: Request) -> None:
        body = parse_body(request, InviteAcceptanceInputSerializer)
        _limit_code_entry(request, body["email"])

    @extend_schema(
        operation_id="accept_invite",
        request=InviteAcceptanceInputSerializer,
        responses={201: SessionSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, InviteAcceptanceInputSerializer)
        session = accept_invite(**body)
        return Response(SessionSerializer(session).data, HTTPStatus.CREATED)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refresh_access_token",
        request=RefreshTokenInputSerializer,
        responses=AccessTokenSerializer,
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, RefreshTokenInputSerializer)
        session = get_session(body["refresh_token"], RefreshToken)
        return Response(AccessTokenSerializer(session).data)


class SignOutView(PublicView):
    @extend_schema(
        operation_id="sign_out",
        request=RefreshTokenInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        sign_out(**parse_body(request, RefreshTokenInputSerializer))
        return Response(status=HTTPStatus.NO_CONTENT)


class ResetCodeView(PublicView):
    @extend_schema(
        operation_id="request_password_reset",
        request=ResetCodeInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        email = parse_body(request, ResetCodeInputSerializer)["email"]
        ip_address = get_client_address(request)
        consume_rate_limit(rate_limits.RESET_REQUEST_BY_IP, key=ip_address)
        consume_rate_limit(rate_limits.RESET_REQUEST_BY_EMAIL, key=email)
        request_password_reset(email=email)
        return Response(status=HTTPStatus.NO_CONTENT)


class PasswordResetView(NewPasswordView):
    def consume_rate_limits(self, request: Request) -> None:
        body = parse_body(request, PasswordResetInputSerializer)
        _limit_code_entry(request, body["email"])

    @extend_schema(
        operation_id="reset_password",
        request=PasswordResetInputSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, PasswordResetInputSerializer)
        return Response(SessionSerializer(reset_password(**body)).data)


class PasswordChangeView(IdempotentView):
    def consume_rate_limits(self, request: Request) -> None:
        user = get_user(request)
        consume_rate_limit(rate_limits.PASSWORD_CHECK_BY_USER, key=str(user.id))

    @extend_schema(
        operation_id="change_password",
        request=PasswordChangeInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, PasswordChangeInputSerializer)
        change_password(session=get_current_session(request), **body)
        return Response(status=HTTPStatus.NO_CONTENT)

    def replay(self, request: Request, result: StoredResult) -> Response:
        body = parse_body(request, PasswordChangeInputSerializer)
        user = get_user(request)
        if not user.check_password(body["new_password"]):
            raise ClientIdConflictError(user.id)
        return Response(status=HTTPStatus.NO_CONTENT)


def _limit_code_entry(request: Request, email: str) -> None:
    consume_rate_limit(rate_limits.CODE_ENTRY_BY_IP, key=get_client_address(request))
    consume_rate_limit(rate_limits.CODE_ENTRY_BY_EMAIL, key=email)
