from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.db.models import Q
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.filters import TeamFilterSet
from apps.accounts.models import Invite
from apps.accounts.rate_limits import INVITE_BY_USER
from apps.accounts.selectors import (
    get_listed_invites,
    get_managed_invites,
    get_managed_members,
    get_organisation_members,
)
from apps.accounts.serializers.invites import (
    InviteInputSerializer,
    InviteSerializer,
    SentInviteSerializer,
)
from apps.accounts.serializers.users import (
    MemberInputSerializer,
    MemberSerializer,
)
from apps.accounts.services.invites import (
    create_invite,
    derive_invite_code,
    resend_invite,
    revoke_invite,
)
from apps.accounts.services.members import remove_member, update_member
from apps.common.edits import build_edit_serializer, parse_edit
from apps.common.idempotency import IdempotentView, StoredResult, idempotent_deletion
from apps.common.pagination import (
    KeysetPagination,
    PageQuerySerializer,
    build_page_schema,
    get_paginated_response,
)
from apps.common.queries import get_by_id
from apps.common.rate_limits import consume_rate_limit
from apps.common.requests import get_user, parse_body, parse_query


class MemberListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("name", "id")

    @extend_schema(
        operation_id="list_members",
        parameters=[TeamFilterSet],
        responses=build_page_schema(MemberSerializer),
    )
    def get(self, request: Request) -> Response:
        members = get_managed_members(user=get_user(request))
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=MemberSerializer,
            queryset=members.filter(_parse_team_filter(request)),
            request=request,
        )


class OrganisationMemberListView(APIView):
    @extend_schema(
        operation_id="list_organisation_members",
        parameters=[PageQuerySerializer],
        responses=build_page_schema(MemberSerializer),
    )
    def get(self, request: Request, org_id: UUID) -> Response:
        user = get_user(request)
        return get_paginated_response(
            pagination_class=MemberListView.Pagination,
            serializer_class=MemberSerializer,
            queryset=get_organisation_members(user=user, organisation_id=org_id),
            request=request,
        )


class MemberView(APIView):
    @extend_schema(
        operation_id="change_member_role",
        request=build_edit_serializer(MemberInputSerializer),
        responses=MemberSerializer,
    )
    def patch(self, request: Request, member_id: UUID) -> Response:
        edit = parse_edit(request, MemberInputSerializer)
        member = update_member(user=get_user(request), member_id=member_id, **edit)
        return Response(MemberSerializer(member, context={"request": request}).data)

    @extend_schema(operation_id="remove_member", responses={204: None})
    @idempotent_deletion
    def delete(self, request: Request, member_id: UUID) -> Response:
        remove_member(user=get_user(request), member_id=member_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class InviteSendingView(IdempotentView):
    """The base of a view whose POST sends an invite and returns its code."""

    def consume_rate_limits(self, request: Request) -> None:
        consume_rate_limit(INVITE_BY_USER, key=str(get_user(request).id))

    def replay(self, request: Request, result: StoredResult) -> Response:
        user = get_user(request)
        own_invites = get_managed_invites(user=user).filter(sent_by=user)
        invite = get_by_id(own_invites, result["id"])
        return Response(
            _serialize_sent_invite(request, invite, derive_invite_code(invite))
        )


class InviteListView(InviteSendingView):
    class Pagination(KeysetPagination):
        ordering = ("email", "id")

    @extend_schema(
        operation_id="list_invites",
        parameters=[TeamFilterSet],
        responses=build_page_schema(InviteSerializer),
    )
    def get(self, request: Request) -> Response:
        invites = get_listed_invites(user=get_user(request))
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=InviteSerializer,
            queryset=invites.filter(_parse_team_filter(request)),
            request=request,
        )

    @extend_schema(
        operation_id="create_invite",
        request=InviteInputSerializer,
        responses={201: SentInviteSerializer},
    )
    def post(self, request: Request) -> Response:
        user = get_user(request)
        body = parse_body(request, InviteInputSerializer)
        invite, code = create_invite(user=user, **body)
        return Response(
            _serialize_sent_invite(request, invite, code), HTTPStatus.CREATED
        )


class InviteView(APIView):
    @extend_schema(operation_id="revoke_invite", responses={204: None})
    @idempotent_deletion
    def delete(self, request: Request, invite_id: UUID) -> Response:
        revoke_invite(user=get_user(request), invite_id=invite_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class InviteResendView(InviteSendingView):
    @extend_schema(
        operation_id="resend_invite", request=None, responses=SentInviteSerializer
    )
    def post(self, request: Request, invite_id: UUID) -> Response:
        user = get_user(request)
        invite, code = resend_invite(user=user, invite_id=invite_id)
        return Response(_serialize_sent_invite(request, invite, code))


def _serialize_sent_invite(
    request: Request, invite: Invite, code: str
) -> dict[str, Any]:
    context = {"request": request, "code": code}
    return SentInviteSerializer(invite, context=context).data


def _parse_team_filter(request: Request) -> Q:
    query = parse_query(request, TeamFilterSet)
    return TeamFilterSet.build_condition(query, get_user(request))
