from django.http import StreamingHttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.common.downloads import CSV_RESPONSES, FileView
from apps.common.requests import get_user, parse_query
from apps.exports.accrual_csv.rows import stream_accrual_rows
from apps.exports.csv_responses import build_csv_response
from apps.exports.ledger_accounts.selectors import get_ledger_accounts
from apps.spending.accruals import get_accrual_rows
from apps.spending.filters import AccrualFilterSet


class AccrualExportView(FileView):
    @extend_schema(
        operation_id="export_accruals",
        parameters=[AccrualFilterSet],
        responses=CSV_RESPONSES,
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        user, query = get_user(request), parse_query(request, AccrualFilterSet)
        rows = stream_accrual_rows(
            get_accrual_rows(user=user, filters=query),
            accounts=get_ledger_accounts(user=user),
        )
        return build_csv_response(rows, file_name="accruals.csv")
