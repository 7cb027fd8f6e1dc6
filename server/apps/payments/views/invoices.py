from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.pagination import (
    KeysetPagination,
    PageQuerySerializer,
    build_page_schema,
)
from apps.common.requests import get_user
from apps.payments.models import PaymentAttempt
from apps.payments.selectors import (
    get_by_invoice_id,
    get_receipts,
    select_receipt_rows,
)
from apps.payments.serializers import ReceiptSerializer


class ReceiptListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("-resolved_at", "-id")

    @extend_schema(
        operation_id="list_receipts",
        parameters=[PageQuerySerializer],
        responses=build_page_schema(ReceiptSerializer),
    )
    def get(self, request: Request) -> Response:
        user, paginator = get_user(request), self.Pagination()
        # Paged without joins. With them, PostgreSQL joins every receipt of a
        # manager's locations before it sorts.
        keys = get_receipts(user=user).values("id", "resolved_at")
        ids = [key["id"] for key in paginator.paginate_queryset(keys, request)]
        rows = select_receipt_rows(PaymentAttempt.objects.filter(pk__in=ids))
        return paginator.get_paginated_response(
            ReceiptSerializer(rows.order_by(*paginator.ordering), many=True).data
        )


class ReceiptView(APIView):
    @extend_schema(operation_id="get_receipt", responses=ReceiptSerializer)
    def get(self, request: Request, invoice_id: UUID) -> Response:
        rows = select_receipt_rows(get_receipts(user=get_user(request)))
        return Response(ReceiptSerializer(get_by_invoice_id(rows, invoice_id)).data)
