from django.http import StreamingHttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.downloads import CSV_RESPONSES, FileView
from apps.common.requests import get_user, parse_query
from apps.exports.csv_responses import build_csv_response
from apps.exports.invoice_csv.layouts import PROGRAMS_BY_LAYOUT, ExportLayout
from apps.exports.invoice_csv.program_rows import stream_program_rows
from apps.exports.invoice_csv.selectors import get_export_jobs, get_export_summary
from apps.exports.invoice_csv.serializers import (
    ExportQuerySerializer,
    ExportSummaryQuerySerializer,
    ExportSummarySerializer,
)
from apps.exports.invoice_csv.standard_layout import stream_standard_rows
from apps.exports.ledger_accounts.selectors import get_ledger_accounts


class InvoiceExportView(FileView):
    @extend_schema(
        operation_id="export_invoices",
        parameters=[ExportQuerySerializer],
        responses=CSV_RESPONSES,
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        query = parse_query(request, ExportQuerySerializer)
        user, layout = get_user(request), query["layout"]
        jobs = get_export_jobs(user=user, filters=query)
        if layout == ExportLayout.STANDARD:
            rows = stream_standard_rows(jobs)
            return build_csv_response(rows, file_name="invoices.csv")
        rows = stream_program_rows(
            jobs,
            program=PROGRAMS_BY_LAYOUT[layout],
            accounts=get_ledger_accounts(user=user),
        )
        # An importer may read a byte order mark as part of the first heading.
        return build_csv_response(
            rows, file_name=f"invoices-{layout}.csv", has_byte_order_mark=False
        )


class ExportSummaryView(APIView):
    @extend_schema(
        operation_id="get_export_summary",
        parameters=[ExportSummaryQuerySerializer],
        responses=ExportSummarySerializer,
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, ExportSummaryQuerySerializer)
        summary = get_export_summary(
            user=get_user(request), layout=query["layout"], filters=query
        )
        return Response(ExportSummarySerializer(summary).data)
