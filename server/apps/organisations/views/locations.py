from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.edits import build_edit_serializer, parse_edit
from apps.common.idempotency import IdempotentView, StoredResult
from apps.common.pagination import (
    KeysetPagination,
    build_page_schema,
    get_paginated_response,
)
from apps.common.queries import get_by_id
from apps.common.requests import get_user, parse_body, parse_query
from apps.organisations.filters import LocationFilterSet
from apps.organisations.models import Location
from apps.organisations.selectors import get_listed_locations
from apps.organisations.serializers.locations import (
    LocationInputSerializer,
    LocationSerializer,
    NewLocationInputSerializer,
)
from apps.organisations.services.locations import create_location, update_location


class LocationListView(IdempotentView):
    class Pagination(KeysetPagination):
        ordering = ("name", "id")

    @extend_schema(
        operation_id="list_locations",
        parameters=[LocationFilterSet],
        responses=build_page_schema(LocationSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, LocationFilterSet)
        locations = get_listed_locations(user=get_user(request), filters=query)
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=LocationSerializer,
            queryset=locations,
            request=request,
        )

    @extend_schema(
        operation_id="create_location",
        request=NewLocationInputSerializer,
        responses={201: LocationSerializer},
    )
    def post(self, request: Request) -> Response:
        details = parse_body(request, NewLocationInputSerializer)
        organisation_id = details.pop("org_id", None)
        location = create_location(
            user=get_user(request), organisation_id=organisation_id, details=details
        )
        return Response(LocationSerializer(location).data, HTTPStatus.CREATED)

    def replay(self, request: Request, result: StoredResult) -> Response:
        return LocationView().get(request, result["id"])


class LocationView(APIView):
    @extend_schema(operation_id="get_location", responses=LocationSerializer)
    def get(self, request: Request, location_id: UUID) -> Response:
        location = get_by_id(Location.objects.restrict(get_user(request)), location_id)
        return Response(LocationSerializer(location).data)

    @extend_schema(
        operation_id="update_location",
        request=build_edit_serializer(LocationInputSerializer),
        responses=LocationSerializer,
    )
    def patch(self, request: Request, location_id: UUID) -> Response:
        edit = parse_edit(request, LocationInputSerializer)
        location = update_location(
            user=get_user(request), location_id=location_id, **edit
        )
        return Response(LocationSerializer(location).data)
