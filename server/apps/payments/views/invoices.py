from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.pagination import (
    KeysetPagination,
    PageQuerySerializer,
    build_page_schema,
    get_paginated_response,
)
from apps.common.requests import get_user
from apps.payments.selectors import (
    get_by_invoice_id,
    get_payable_invoice_rows,
    get_payable_totals,
    get_receipt_rows,
)
from apps.payments.serializers import PayableInvoicePageSerializer, ReceiptSerializer


class PayableInvoiceListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("spent_on", "job_number")

    @extend_schema(
        operation_id="list_payable_invoices",
        parameters=[PageQuerySerializer],
        responses=PayableInvoicePageSerializer,
    )
    def get(self, request: Request) -> Response:
        user = get_user(request)
        rows = get_payable_invoice_rows(user=user)
        paginator = self.Pagination()
        page = paginator.paginate_queryset(rows, request)
        totals = get_payable_totals(user=user)
        body = {"results": page, "next": paginator.next_url, **totals}
        return Response(PayableInvoicePageSerializer(body).data)


class ReceiptListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("-resolved_at", "-id")

    @extend_schema(
        operation_id="list_receipts",
        parameters=[PageQuerySerializer],
        responses=build_page_schema(ReceiptSerializer),
    )
    def get(self, request: Request) -> Response:
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=ReceiptSerializer,
            queryset=get_receipt_rows(user=get_user(request)),
            request=request,
        )


class ReceiptView(APIView):
    @extend_schema(operation_id="get_receipt", responses=ReceiptSerializer)
    def get(self, request: Request, invoice_id: UUID) -> Response:
        rows = get_receipt_rows(user=get_user(request))
        return Response(ReceiptSerializer(get_by_invoice_id(rows, invoice_id)).data)
