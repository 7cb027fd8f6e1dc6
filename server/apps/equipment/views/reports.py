from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.downloads import PDF_RESPONSES, FileView, build_pdf_response
from apps.common.pagination import (
    KeysetPagination,
    PageQuerySerializer,
    build_page_schema,
)
from apps.common.queries import get_by_id
from apps.common.requests import get_user, parse_query
from apps.equipment.filters import EquipmentWarningsFilterSet
from apps.equipment.history import get_equipment_history
from apps.equipment.job_report import get_job_equipment_report
from apps.equipment.labels import list_labeled_equipment, render_labels_pdf
from apps.equipment.serializers.reports import (
    EquipmentHistorySerializer,
    EquipmentWarningsSerializer,
    JobEquipmentReportSerializer,
)
from apps.equipment.warnings import (
    WARNING_ORDER_KEY,
    get_equipment_with_warnings,
    list_warnings,
)
from apps.organisations.models import Equipment, Location


class EquipmentWarningsListView(APIView):
    class Pagination(KeysetPagination):
        ordering = WARNING_ORDER_KEY

    @extend_schema(
        operation_id="list_equipment_warnings",
        parameters=[EquipmentWarningsFilterSet, PageQuerySerializer],
        responses=build_page_schema(EquipmentWarningsSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, EquipmentWarningsFilterSet)
        equipment_list = get_equipment_with_warnings(
            user=get_user(request), filters=query
        )
        paginator = self.Pagination()
        page = paginator.paginate_queryset(equipment_list, request)
        serializer = EquipmentWarningsSerializer(list_warnings(page), many=True)
        return paginator.get_paginated_response(serializer.data)


class EquipmentHistoryView(APIView):
    @extend_schema(
        operation_id="get_equipment_history", responses=EquipmentHistorySerializer
    )
    def get(self, request: Request, equipment_id: UUID) -> Response:
        user = get_user(request)
        history = get_equipment_history(user=user, equipment_id=equipment_id)
        return Response(EquipmentHistorySerializer(history).data)


class JobEquipmentReportView(APIView):
    @extend_schema(
        operation_id="get_job_equipment_report", responses=JobEquipmentReportSerializer
    )
    def get(self, request: Request, job_id: UUID) -> Response:
        report = get_job_equipment_report(user=get_user(request), job_id=job_id)
        serializer = JobEquipmentReportSerializer(report, context={"request": request})
        return Response(serializer.data)


class EquipmentLabelView(FileView):
    @extend_schema(operation_id="get_equipment_label_pdf", responses=PDF_RESPONSES)
    def get(self, request: Request, equipment_id: UUID) -> HttpResponse:
        equipment = get_by_id(
            Equipment.objects.restrict(get_user(request)), equipment_id
        )
        content = render_labels_pdf(equipment.location, [equipment])
        return build_pdf_response(content, file_name="label.pdf")


class LocationLabelsView(FileView):
    @extend_schema(operation_id="get_location_labels_pdf", responses=PDF_RESPONSES)
    def get(self, request: Request, location_id: UUID) -> HttpResponse:
        location = get_by_id(Location.objects.restrict(get_user(request)), location_id)
        content = render_labels_pdf(location, list_labeled_equipment(location))
        return build_pdf_response(content, file_name="labels.pdf")
