from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.pagination import build_page_response, build_page_schema
from apps.common.queries import get_by_id
from apps.common.requests import get_user, parse_body, parse_query
from apps.files.selectors import get_own_upload
from apps.operations.renaming import update_equipment_and_jobs
from apps.organisations.selectors import (
    get_visible_equipment,
    get_visible_locations,
    get_visible_organisations,
)
from apps.organisations.serializers.equipment import (
    EquipmentInputSerializer,
    EquipmentQuerySerializer,
    EquipmentSerializer,
    NewEquipmentInputSerializer,
)
from apps.organisations.services.equipment import (
    create_equipment,
    remove_equipment,
)


class EquipmentListView(APIView):
    @extend_schema(
        operation_id="list_equipment",
        parameters=[EquipmentQuerySerializer],
        responses=build_page_schema(EquipmentSerializer),
    )
    def get(self, request: Request) -> Response:
        user = get_user(request)
        query = parse_query(request, EquipmentQuerySerializer)
        equipment = get_visible_equipment(user=user)
        if "org_id" in query:
            organisations = get_visible_organisations(user=user)
            organisation = get_by_id(organisations, query["org_id"])
            equipment = equipment.filter(location__organisation=organisation)
        if "location_id" in query:
            location = get_by_id(get_visible_locations(user=user), query["location_id"])
            equipment = equipment.filter(location=location)
        if not query["include_archived"]:
            equipment = equipment.filter(is_archived=False, location__is_archived=False)
        return build_page_response(
            request,
            equipment.select_related("category").defer("category__keywords"),
            EquipmentSerializer,
            ordering=["label", "id"],
        )

    @extend_schema(
        operation_id="create_equipment",
        request=NewEquipmentInputSerializer,
        responses={201: EquipmentSerializer},
    )
    def post(self, request: Request) -> Response:
        user = get_user(request)
        details = parse_body(request, NewEquipmentInputSerializer)
        if photo_id := details.pop("data_plate_photo_id", None):
            details["data_plate_photo"] = get_own_upload(user=user, upload_id=photo_id)
        equipment = create_equipment(user=user, **details)
        serializer = EquipmentSerializer(equipment, context={"request": request})
        return Response(serializer.data, HTTPStatus.CREATED)


class EquipmentView(APIView):
    @extend_schema(operation_id="get_equipment", responses=EquipmentSerializer)
    def get(self, request: Request, equipment_id: UUID) -> Response:
        user = get_user(request)
        equipment = get_by_id(get_visible_equipment(user=user), equipment_id)
        serializer = EquipmentSerializer(equipment, context={"request": request})
        return Response(serializer.data)

    @extend_schema(
        operation_id="update_equipment",
        request=EquipmentInputSerializer,
        responses=EquipmentSerializer,
    )
    def patch(self, request: Request, equipment_id: UUID) -> Response:
        user = get_user(request)
        changes = parse_body(request, EquipmentInputSerializer)
        equipment = get_by_id(get_visible_equipment(user=user), equipment_id)
        # The photo that is already attached may be a colleague's upload.
        if changes.get("data_plate_photo_id") not in (
            None,
            equipment.data_plate_photo_id,
        ):
            photo_id = changes.pop("data_plate_photo_id")
            changes["data_plate_photo"] = get_own_upload(user=user, upload_id=photo_id)
        equipment = update_equipment_and_jobs(
            user=user, equipment_id=equipment_id, changes=changes
        )
        serializer = EquipmentSerializer(equipment, context={"request": request})
        return Response(serializer.data)

    @extend_schema(operation_id="remove_equipment", responses={204: None})
    def delete(self, request: Request, equipment_id: UUID) -> Response:
        remove_equipment(user=get_user(request), equipment_id=equipment_id)
        return Response(status=HTTPStatus.NO_CONTENT)
