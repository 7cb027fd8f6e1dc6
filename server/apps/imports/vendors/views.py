from django.http import HttpResponse
from django.utils.translation import gettext as _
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
from apps.imports.spreadsheets.templates import XLSX_RESPONSES, build_template_response
from apps.imports.vendors.columns import COLUMNS
from apps.imports.vendors.invites import (
    InviteReport,
    invite_imported_vendors,
    list_uninvited_vendors,
)
from apps.imports.vendors.serializers import (
    VendorImportInputSerializer,
    VendorImportReportSerializer,
    VendorInvitesInputSerializer,
    VendorInvitesSerializer,
)
from apps.imports.vendors.services import import_vendors


class VendorImportView(IdempotentView):
    parser_classes = (CamelCaseMultiPartParser,)
    stored_fields = ("created_count", "updated_count", "invitable_vendor_ids")

    @extend_schema(
        operation_id="import_vendors",
        request=VendorImportInputSerializer,
        responses=VendorImportReportSerializer,
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, VendorImportInputSerializer)
        report = import_vendors(user=get_user(request), **body)
        return Response(VendorImportReportSerializer(report).data)

    def replay(self, request: Request, result: StoredResult) -> Response:
        body = parse_body(request, VendorImportInputSerializer)
        body["dry_run"] = True
        report = import_vendors(user=get_user(request), **body)
        return Response({**VendorImportReportSerializer(report).data, **result})


class VendorImportTemplateView(FileView):
    @extend_schema(operation_id="get_vendor_import_template", responses=XLSX_RESPONSES)
    def get(self, request: Request) -> HttpResponse:
        require_permission(get_user(request), Permission.MANAGE_VENDORS)
        choices = CategoryIndex(includes_groups=True).choices
        return build_template_response(
            title=_("Vendors"),
            columns=COLUMNS,
            category_names=[choice.name for choice in choices],
        )


class VendorInvitesView(IdempotentView):
    stored_fields = ("invited_count",)

    @extend_schema(
        operation_id="invite_vendors",
        request=VendorInvitesInputSerializer,
        responses=VendorInvitesSerializer,
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, VendorInvitesInputSerializer)
        report = invite_imported_vendors(user=get_user(request), **body)
        return Response(VendorInvitesSerializer(report).data)

    def replay(self, request: Request, result: StoredResult) -> Response:
        body = parse_body(request, VendorInvitesInputSerializer)
        skipped_vendors = list_uninvited_vendors(user=get_user(request), **body)
        report = InviteReport(result["invited_count"], skipped_vendors)
        return Response(VendorInvitesSerializer(report).data)
