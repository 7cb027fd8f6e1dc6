from http import HTTPStatus
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.edits import build_edit_serializer, parse_edit
from apps.common.idempotency import IdempotentView, StoredResult, idempotent_deletion
from apps.common.pagination import (
    KeysetPagination,
    build_page_schema,
    get_paginated_response,
)
from apps.common.queries import get_by_id
from apps.common.requests import get_user, parse_body, parse_query
from apps.vendors import selectors, services
from apps.vendors.filters import RateCardFilterSet, VendorFilterSet
from apps.vendors.models import RateCard
from apps.vendors.serializers import (
    BulkRatesInputSerializer,
    RateCardIdsInputSerializer,
    RateCardInputSerializer,
    RateCardSerializer,
    VendorInputSerializer,
    VendorSerializer,
)


class VendorListView(IdempotentView):
    class Pagination(KeysetPagination):
        ordering = ("normalized_name", "id")

    @extend_schema(
        operation_id="list_vendors",
        parameters=[VendorFilterSet],
        responses=build_page_schema(VendorSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, VendorFilterSet)
        vendors = selectors.get_vendor_profiles(user=get_user(request), filters=query)
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=VendorSerializer,
            queryset=vendors,
            request=request,
        )

    @extend_schema(
        operation_id="create_vendor",
        request=VendorInputSerializer,
        responses={201: VendorSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, VendorInputSerializer)
        vendor = services.create_vendor(user=get_user(request), **body)
        return Response(_serialize_vendor(request, vendor.id), HTTPStatus.CREATED)

    def replay(self, request: Request, result: StoredResult) -> Response:
        return Response(_serialize_vendor(request, result["id"]))


class VendorView(APIView):
    @extend_schema(operation_id="get_vendor", responses=VendorSerializer)
    def get(self, request: Request, vendor_id: UUID) -> Response:
        return Response(_serialize_vendor(request, vendor_id))

    @extend_schema(
        operation_id="update_vendor",
        request=build_edit_serializer(VendorInputSerializer),
        responses=VendorSerializer,
    )
    def patch(self, request: Request, vendor_id: UUID) -> Response:
        services.update_vendor(
            user=get_user(request),
            vendor_id=vendor_id,
            **parse_edit(request, VendorInputSerializer),
        )
        return Response(_serialize_vendor(request, vendor_id))


class RateCardListView(IdempotentView):
    class Pagination(KeysetPagination):
        ordering = ("id",)

    @extend_schema(
        operation_id="list_rate_cards",
        parameters=[RateCardFilterSet],
        responses=build_page_schema(RateCardSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, RateCardFilterSet)
        rate_cards = selectors.get_listed_rate_cards(
            user=get_user(request), filters=query
        )
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=RateCardSerializer,
            queryset=rate_cards,
            request=request,
        )

    @extend_schema(
        operation_id="create_rate_card",
        request=RateCardInputSerializer,
        responses={201: RateCardSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, RateCardInputSerializer)
        rate_card = services.create_rate_card(user=get_user(request), **body)
        return Response(RateCardSerializer(rate_card).data, HTTPStatus.CREATED)

    def replay(self, request: Request, result: StoredResult) -> Response:
        rate_cards = RateCard.objects.restrict(get_user(request))
        return Response(RateCardSerializer(get_by_id(rate_cards, result["id"])).data)


class RateCardView(APIView):
    @extend_schema(
        operation_id="update_rate_card",
        request=build_edit_serializer(RateCardInputSerializer),
        responses=RateCardSerializer,
    )
    def patch(self, request: Request, rate_card_id: UUID) -> Response:
        rate_card = services.update_rate_card(
            user=get_user(request),
            rate_card_id=rate_card_id,
            **parse_edit(request, RateCardInputSerializer),
        )
        return Response(RateCardSerializer(rate_card).data)

    @extend_schema(operation_id="delete_rate_card", responses={204: None})
    @idempotent_deletion
    def delete(self, request: Request, rate_card_id: UUID) -> Response:
        services.delete_rate_card(user=get_user(request), rate_card_id=rate_card_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class BulkRatesView(IdempotentView):
    @extend_schema(
        operation_id="set_rates",
        description="Give one vendor the same rates for many categories.",
        request=BulkRatesInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, BulkRatesInputSerializer)
        services.set_rates(user=get_user(request), **body)
        return Response(status=HTTPStatus.NO_CONTENT)


class RateCardDeletionView(IdempotentView):
    @extend_schema(
        operation_id="delete_rate_cards",
        description="Delete all of the rate cards, or none.",
        request=RateCardIdsInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, RateCardIdsInputSerializer)
        services.delete_rate_cards(user=get_user(request), **body)
        return Response(status=HTTPStatus.NO_CONTENT)


def _serialize_vendor(request: Request, vendor_id: UUID) -> dict[str, Any]:
    vendors = selectors.get_vendor_profiles(user=get_user(request), filters={})
    return VendorSerializer(
        get_by_id(vendors, vendor_id), context={"request": request}
    ).data
