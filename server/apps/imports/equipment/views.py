from django.http import HttpResponse
from django.utils.translation import pgettext
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.downloads import FileView
from apps.common.idempotency import IdempotentView, StoredResult
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.requests import get_user, parse_body
from apps.imports.category_names import CategoryIndex
from apps.imports.equipment.columns import COLUMNS
from apps.imports.equipment.serializers import EquipmentImportInputSerializer
from apps.imports.equipment.services import import_equipment
from apps.imports.spreadsheets.serializers import ImportReportSerializer
from apps.imports.spreadsheets.templates import XLSX_RESPONSES, build_template_response


class EquipmentImportView(IdempotentView):
    parser_classes = (CamelCaseMultiPartParser,)
    stored_fields = ("created_count", "updated_count")

    @extend_schema(
        operation_id="import_equipment",
        request=EquipmentImportInputSerializer,
        responses=ImportReportSerializer,
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, EquipmentImportInputSerializer)
        report = import_equipment(user=get_user(request), **body)
        return Response(ImportReportSerializer(report).data)

    def replay(self, request: Request, result: StoredResult) -> Response:
        body = parse_body(request, EquipmentImportInputSerializer)
        body["dry_run"] = True
        report = import_equipment(user=get_user(request), **body)
        return Response({**ImportReportSerializer(report).data, **result})


class EquipmentImportTemplateView(FileView):
    @extend_schema(
        operation_id="get_equipment_import_template", responses=XLSX_RESPONSES
    )
    def get(self, request: Request) -> HttpResponse:
        require_permission(get_user(request), Permission.MANAGE_EQUIPMENT)
        choices = CategoryIndex(includes_groups=False).choices
        return build_template_response(
            title=pgettext("plural", "Equipment"),
            columns=COLUMNS,
            category_names=[choice.name for choice in choices],
        )
