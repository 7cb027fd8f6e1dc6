from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.idempotency import IdempotentView, StoredResult, idempotent_deletion
from apps.common.pagination import (
    KeysetPagination,
    build_page_schema,
    get_paginated_response,
)
from apps.common.requests import get_user, parse_body, parse_query
from apps.vendor_preferences.suggestions.filters import SuggestionFilterSet
from apps.vendor_preferences.suggestions.selectors import (
    get_suggestion,
    get_suggestions,
)
from apps.vendor_preferences.suggestions.serializers import (
    SuggestedVendorInputSerializer,
    SuggestionDeclineInputSerializer,
    SuggestionLinkInputSerializer,
    VendorSuggestionInputSerializer,
    VendorSuggestionSerializer,
)
from apps.vendor_preferences.suggestions.services import (
    create_suggested_vendor,
    create_suggestion,
    decline_suggestion,
    delete_suggestion,
    link_suggestion,
)


class SuggestionView(APIView):
    @extend_schema(
        operation_id="get_vendor_suggestion", responses=VendorSuggestionSerializer
    )
    def get(self, request: Request, suggestion_id: UUID) -> Response:
        suggestion = get_suggestion(user=get_user(request), suggestion_id=suggestion_id)
        return Response(VendorSuggestionSerializer(suggestion).data)

    @extend_schema(operation_id="delete_vendor_suggestion", responses={204: None})
    @idempotent_deletion
    def delete(self, request: Request, suggestion_id: UUID) -> Response:
        delete_suggestion(user=get_user(request), suggestion_id=suggestion_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class SuggestionWriteView(IdempotentView):
    def replay(self, request: Request, result: StoredResult) -> Response:
        return SuggestionView().get(request, result["id"])


class SuggestionListView(SuggestionWriteView):
    class Pagination(KeysetPagination):
        ordering = ("created_at", "id")

    @extend_schema(
        operation_id="list_vendor_suggestions",
        parameters=[SuggestionFilterSet],
        responses=build_page_schema(VendorSuggestionSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, SuggestionFilterSet)
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=VendorSuggestionSerializer,
            queryset=get_suggestions(user=get_user(request), filters=query),
            request=request,
        )

    @extend_schema(
        operation_id="create_vendor_suggestion",
        request=VendorSuggestionInputSerializer,
        responses={201: VendorSuggestionSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, VendorSuggestionInputSerializer)
        suggestion = create_suggestion(user=get_user(request), **body)
        return Response(VendorSuggestionSerializer(suggestion).data, HTTPStatus.CREATED)


class SuggestionLinkView(SuggestionWriteView):
    @extend_schema(
        operation_id="link_vendor_suggestion",
        request=SuggestionLinkInputSerializer,
        responses=VendorSuggestionSerializer,
    )
    def post(self, request: Request, suggestion_id: UUID) -> Response:
        body = parse_body(request, SuggestionLinkInputSerializer)
        suggestion = link_suggestion(
            user=get_user(request), suggestion_id=suggestion_id, **body
        )
        return Response(VendorSuggestionSerializer(suggestion).data)


class SuggestedVendorView(SuggestionWriteView):
    @extend_schema(
        operation_id="create_suggested_vendor",
        request=SuggestedVendorInputSerializer,
        responses=VendorSuggestionSerializer,
    )
    def post(self, request: Request, suggestion_id: UUID) -> Response:
        body = parse_body(request, SuggestedVendorInputSerializer)
        suggestion = create_suggested_vendor(
            user=get_user(request), suggestion_id=suggestion_id, **body
        )
        return Response(VendorSuggestionSerializer(suggestion).data)


class SuggestionDeclineView(SuggestionWriteView):
    @extend_schema(
        operation_id="decline_vendor_suggestion",
        request=SuggestionDeclineInputSerializer,
        responses=VendorSuggestionSerializer,
    )
    def post(self, request: Request, suggestion_id: UUID) -> Response:
        body = parse_body(request, SuggestionDeclineInputSerializer)
        suggestion = decline_suggestion(
            user=get_user(request), suggestion_id=suggestion_id, **body
        )
        return Response(VendorSuggestionSerializer(suggestion).data)
