from django.http import StreamingHttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.common.downloads import CSV_RESPONSES, FileView, build_attachment_headers
from apps.common.requests import get_user, parse_query
from apps.exports.invoice_csv.csv_file import stream_invoices_csv
from apps.spending.selectors import get_spending_jobs
from apps.spending.serializers import PeriodQuerySerializer


class InvoiceExportView(FileView):
    @extend_schema(
        operation_id="export_invoices",
        parameters=[PeriodQuerySerializer],
        responses=CSV_RESPONSES,
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        query = parse_query(request, PeriodQuerySerializer)
        jobs = get_spending_jobs(user=get_user(request), filters=query)
        return StreamingHttpResponse(
            stream_invoices_csv(jobs),
            content_type="text/csv; charset=utf-8",
            headers=build_attachment_headers("invoices.csv"),
        )
