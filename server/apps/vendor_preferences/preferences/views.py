from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.idempotency import IdempotentView, StoredResult, idempotent_deletion
from apps.common.pagination import (
    KeysetPagination,
    PageQuerySerializer,
    build_page_schema,
    get_paginated_response,
)
from apps.common.queries import get_by_id
from apps.common.requests import get_user, parse_body
from apps.vendor_preferences.preferences.selectors import (
    get_organisation_vendors,
    get_preferences,
)
from apps.vendor_preferences.preferences.serializers import (
    OrganisationVendorSerializer,
    VendorPreferenceInputSerializer,
    VendorPreferenceSerializer,
)
from apps.vendor_preferences.preferences.services import (
    create_preference,
    delete_preference,
)


class OrganisationVendorListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("normalized_name", "id")

    @extend_schema(
        operation_id="list_organisation_vendors",
        parameters=[PageQuerySerializer],
        responses=build_page_schema(OrganisationVendorSerializer),
    )
    def get(self, request: Request) -> Response:
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=OrganisationVendorSerializer,
            queryset=get_organisation_vendors(user=get_user(request)),
            request=request,
        )


class PreferenceListView(IdempotentView):
    class Pagination(KeysetPagination):
        ordering = ("created_at", "id")

    @extend_schema(
        operation_id="list_vendor_preferences",
        parameters=[PageQuerySerializer],
        responses=build_page_schema(VendorPreferenceSerializer),
    )
    def get(self, request: Request) -> Response:
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=VendorPreferenceSerializer,
            queryset=get_preferences(user=get_user(request)),
            request=request,
        )

    @extend_schema(
        operation_id="create_vendor_preference",
        request=VendorPreferenceInputSerializer,
        responses={201: VendorPreferenceSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, VendorPreferenceInputSerializer)
        preference = create_preference(user=get_user(request), **body)
        return Response(VendorPreferenceSerializer(preference).data, HTTPStatus.CREATED)

    def replay(self, request: Request, result: StoredResult) -> Response:
        preference = get_by_id(get_preferences(user=get_user(request)), result["id"])
        return Response(VendorPreferenceSerializer(preference).data)


class PreferenceView(APIView):
    @extend_schema(operation_id="delete_vendor_preference", responses={204: None})
    @idempotent_deletion
    def delete(self, request: Request, preference_id: UUID) -> Response:
        delete_preference(user=get_user(request), preference_id=preference_id)
        return Response(status=HTTPStatus.NO_CONTENT)
