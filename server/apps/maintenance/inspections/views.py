from http import HTTPStatus
from uuid import UUID

from django.http import StreamingHttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.downloads import PDF_RESPONSES, FileView, build_large_pdf_response
from apps.common.idempotency import IdempotentView, StoredResult, idempotent_deletion
from apps.common.pagination import (
    KeysetPagination,
    PageQuerySerializer,
    build_page_schema,
)
from apps.common.requests import get_user, parse_body
from apps.maintenance.inspections.pdf import render_inspection_pdf
from apps.maintenance.inspections.record import get_inspection_record
from apps.maintenance.inspections.serializers import (
    ExternalServiceInputSerializer,
    InspectionRecordSerializer,
    InspectionSummarySerializer,
)
from apps.maintenance.inspections.services import (
    record_external_service,
    remove_external_service,
)
from apps.maintenance.inspections.summaries import get_inspection_summaries
from apps.organisations.models import Location


class InspectionSummaryListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("name", "id")

    @extend_schema(
        operation_id="list_inspection_summaries",
        parameters=[PageQuerySerializer],
        responses=build_page_schema(InspectionSummarySerializer),
    )
    def get(self, request: Request) -> Response:
        locations = Location.objects.restrict(get_user(request)).filter(
            is_archived=False
        )
        paginator = self.Pagination()
        page = paginator.paginate_queryset(locations, request)
        summaries = get_inspection_summaries(page)
        serializer = InspectionSummarySerializer(summaries, many=True)
        return paginator.get_paginated_response(serializer.data)


class InspectionRecordView(APIView):
    @extend_schema(
        operation_id="get_inspection_record", responses=InspectionRecordSerializer
    )
    def get(self, request: Request, location_id: UUID) -> Response:
        return _build_record_response(request, location_id)


class InspectionPdfView(FileView):
    @extend_schema(operation_id="get_inspection_pdf", responses=PDF_RESPONSES)
    def get(self, request: Request, location_id: UUID) -> StreamingHttpResponse:
        record = get_inspection_record(user=get_user(request), location_id=location_id)
        content = render_inspection_pdf(record)
        today = record.summary.location.get_local_date()
        return build_large_pdf_response(
            content, file_name=f"inspection-record-{today}.pdf"
        )


class ExternalServiceListView(IdempotentView):
    @extend_schema(
        operation_id="record_external_service",
        request=ExternalServiceInputSerializer,
        responses={201: InspectionRecordSerializer},
    )
    def post(self, request: Request, location_id: UUID) -> Response:
        body = parse_body(request, ExternalServiceInputSerializer)
        record_external_service(user=get_user(request), location_id=location_id, **body)
        return _build_record_response(request, location_id, HTTPStatus.CREATED)

    def replay(self, request: Request, result: StoredResult) -> Response:
        return _build_record_response(request, self.kwargs["location_id"])


class ExternalServiceView(APIView):
    @extend_schema(operation_id="remove_external_service", responses={204: None})
    @idempotent_deletion
    def delete(self, request: Request, service_id: UUID) -> Response:
        remove_external_service(user=get_user(request), service_id=service_id)
        return Response(status=HTTPStatus.NO_CONTENT)


def _build_record_response(
    request: Request, location_id: UUID, status: int = HTTPStatus.OK
) -> Response:
    record = get_inspection_record(user=get_user(request), location_id=location_id)
    serializer = InspectionRecordSerializer(record, context={"request": request})
    return Response(serializer.data, status)
