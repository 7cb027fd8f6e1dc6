from django.http import HttpResponse
from django.utils.translation import gettext as _
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.downloads import FileView
from apps.common.idempotency import IdempotentView, StoredResult
from apps.common.permissions import Permission, require_permission
from apps.common.requests import get_user, parse_body
from apps.imports.locations.columns import COLUMNS
from apps.imports.locations.serializers import LocationImportInputSerializer
from apps.imports.locations.services import import_locations
from apps.imports.spreadsheets.serializers import ImportReportSerializer
from apps.imports.spreadsheets.templates import XLSX_RESPONSES, build_template_response


class LocationImportView(IdempotentView):
    parser_classes = (CamelCaseMultiPartParser,)
    stored_fields = ("created_count", "updated_count")

    @extend_schema(
        operation_id="import_locations",
        request=LocationImportInputSerializer,
        responses=ImportReportSerializer,
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, LocationImportInputSerializer)
        report = import_locations(user=get_user(request), **body)
        return Response(ImportReportSerializer(report).data)

    def replay(self, request: Request, result: StoredResult) -> Response:
        body = parse_body(request, LocationImportInputSerializer)
        body["dry_run"] = True
        report = import_locations(user=get_user(request), **body)
        return Response({**ImportReportSerializer(report).data, **result})


class LocationImportTemplateView(FileView):
    @extend_schema(
        operation_id="get_location_import_template", responses=XLSX_RESPONSES
    )
    def get(self, request: Request) -> HttpResponse:
        require_permission(get_user(request), Permission.MANAGE_LOCATIONS)
        return build_template_response(title=_("Locations"), columns=COLUMNS)
