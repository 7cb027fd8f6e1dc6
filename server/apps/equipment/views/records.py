from http import HTTPStatus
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
from apps.equipment.filters import EquipmentFilterSet
from apps.equipment.selectors import get_listed_equipment
from apps.equipment.serializers.records import (
    EquipmentInputSerializer,
    EquipmentSerializer,
    NewEquipmentInputSerializer,
)
from apps.equipment.services.records import (
    create_equipment,
    remove_equipment,
    update_equipment,
)
from apps.organisations.models import Equipment


class EquipmentListView(IdempotentView):
    class Pagination(KeysetPagination):
        ordering = ("label", "id")

    @extend_schema(
        operation_id="list_equipment",
        parameters=[EquipmentFilterSet],
        responses=build_page_schema(EquipmentSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, EquipmentFilterSet)
        equipment = get_listed_equipment(user=get_user(request), filters=query)
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=EquipmentSerializer,
            queryset=equipment,
            request=request,
        )

    @extend_schema(
        operation_id="create_equipment",
        request=NewEquipmentInputSerializer,
        responses={201: EquipmentSerializer},
    )
    def post(self, request: Request) -> Response:
        details = parse_body(request, NewEquipmentInputSerializer)
        equipment = create_equipment(user=get_user(request), **details)
        serializer = EquipmentSerializer(equipment, context={"request": request})
        return Response(serializer.data, HTTPStatus.CREATED)

    def replay(self, request: Request, result: StoredResult) -> Response:
        return EquipmentView().get(request, result["id"])


class EquipmentView(APIView):
    @extend_schema(operation_id="get_equipment", responses=EquipmentSerializer)
    def get(self, request: Request, equipment_id: UUID) -> Response:
        user = get_user(request)
        equipment = get_by_id(Equipment.objects.restrict(user), equipment_id)
        serializer = EquipmentSerializer(equipment, context={"request": request})
        return Response(serializer.data)

    @extend_schema(
        operation_id="update_equipment",
        request=build_edit_serializer(EquipmentInputSerializer),
        responses=EquipmentSerializer,
    )
    def patch(self, request: Request, equipment_id: UUID) -> Response:
        edit = parse_edit(request, EquipmentInputSerializer)
        equipment = update_equipment(
            user=get_user(request), equipment_id=equipment_id, **edit
        )
        serializer = EquipmentSerializer(equipment, context={"request": request})
        return Response(serializer.data)

    @extend_schema(operation_id="remove_equipment", responses={204: None})
    @idempotent_deletion
    def delete(self, request: Request, equipment_id: UUID) -> Response:
        remove_equipment(user=get_user(request), equipment_id=equipment_id)
        return Response(status=HTTPStatus.NO_CONTENT)
