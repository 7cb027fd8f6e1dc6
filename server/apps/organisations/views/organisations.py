from uuid import UUID

from django.utils.translation import get_language
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.edits import build_edit_serializer, parse_edit
from apps.common.pagination import (
    KeysetPagination,
    build_page_schema,
    get_paginated_response,
)
from apps.common.queries import get_by_id
from apps.common.requests import get_user, parse_query
from apps.common.views import PublicView
from apps.organisations.filters import OrganisationFilterSet
from apps.organisations.regions import get_countries, get_currencies
from apps.organisations.selectors import get_own_organisation, search_organisations
from apps.organisations.serializers.organisations import (
    OrganisationInputSerializer,
    OrganisationSerializer,
    OrganisationSummarySerializer,
)
from apps.organisations.serializers.regions import RegionsSerializer
from apps.organisations.services.organisations import update_organisation


class RegionsView(PublicView):
    @extend_schema(operation_id="get_regions", responses=RegionsSerializer)
    def get(self, request: Request) -> Response:
        regions = {
            "countries": get_countries(get_language()),
            "currencies": get_currencies(get_language()),
        }
        return Response(RegionsSerializer(regions).data)


class OwnOrganisationView(APIView):
    @extend_schema(
        operation_id="get_own_organisation", responses=OrganisationSerializer
    )
    def get(self, request: Request) -> Response:
        organisation = get_own_organisation(user=get_user(request))
        return Response(OrganisationSerializer(organisation).data)

    @extend_schema(
        operation_id="update_organisation",
        request=build_edit_serializer(OrganisationInputSerializer),
        responses=OrganisationSerializer,
    )
    def patch(self, request: Request) -> Response:
        edit = parse_edit(request, OrganisationInputSerializer)
        organisation = update_organisation(user=get_user(request), **edit)
        return Response(OrganisationSerializer(organisation).data)


class OrganisationListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("name", "id")

    @extend_schema(
        operation_id="list_organisations",
        parameters=[OrganisationFilterSet],
        responses=build_page_schema(OrganisationSummarySerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, OrganisationFilterSet)
        organisations = search_organisations(user=get_user(request), filters=query)
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=OrganisationSummarySerializer,
            queryset=organisations,
            request=request,
        )


class OrganisationView(APIView):
    @extend_schema(
        operation_id="get_organisation", responses=OrganisationSummarySerializer
    )
    def get(self, request: Request, org_id: UUID) -> Response:
        organisation = get_by_id(
            search_organisations(user=get_user(request), filters={}), org_id
        )
        return Response(OrganisationSummarySerializer(organisation).data)
