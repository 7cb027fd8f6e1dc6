from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.pagination import KeysetPagination, build_page_schema
from apps.common.requests import get_user, parse_query
from apps.organisations.selectors import get_own_organisation
from apps.payments.listing import invoices, payables
from apps.payments.listing.filters import (
    ApprovalSummaryFilterSet,
    InvoiceFilterSet,
    PayableInvoiceFilterSet,
    PayableOrdering,
    PayableVendorFilterSet,
    are_all_unpaid,
)
from apps.payments.listing.receivables import get_receivables
from apps.payments.listing.serializers import (
    InvoiceSummarySerializer,
    InvoiceTotalSerializer,
    PayableInvoicePageSerializer,
    PayableVendorPageSerializer,
    ReceivablesSerializer,
)


class DueDatePagination(KeysetPagination):
    ordering = payables.DUE_ORDER_KEY


class ApprovalDatePagination(KeysetPagination):
    ordering = ("spent_on", "job_number")


class StatusChangePagination(KeysetPagination):
    ordering = ("-waiting_since", "-job_number")


class InvoiceListView(APIView):
    @extend_schema(
        operation_id="list_invoices",
        parameters=[InvoiceFilterSet],
        responses=build_page_schema(InvoiceSummarySerializer),
    )
    def get(self, request: Request) -> Response:
        user, query = get_user(request), parse_query(request, InvoiceFilterSet)
        is_unpaid = are_all_unpaid(query.get("status", ()))
        paginator = DueDatePagination() if is_unpaid else StatusChangePagination()
        keys = invoices.get_invoiced_job_keys(user=user, filters=query)
        page = paginator.paginate_queryset(keys, request)
        summaries = invoices.list_invoice_summaries(
            user=user, job_numbers=[row["job_number"] for row in page]
        )
        return paginator.get_paginated_response(
            InvoiceSummarySerializer(summaries, many=True).data
        )


class ApprovalSummaryView(APIView):
    @extend_schema(
        operation_id="get_invoice_approval_summary",
        parameters=[ApprovalSummaryFilterSet],
        responses=InvoiceTotalSerializer,
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, ApprovalSummaryFilterSet)
        summary = invoices.get_approval_summary(user=get_user(request), filters=query)
        return Response(InvoiceTotalSerializer(summary).data)


class PayableInvoiceListView(APIView):
    @extend_schema(
        operation_id="list_payable_invoices",
        parameters=[PayableInvoiceFilterSet],
        responses=PayableInvoicePageSerializer,
    )
    def get(self, request: Request) -> Response:
        user, query = get_user(request), parse_query(request, PayableInvoiceFilterSet)
        is_by_due_date = query["ordering"] == PayableOrdering.DUE_ON
        paginator = DueDatePagination() if is_by_due_date else ApprovalDatePagination()
        rows = payables.get_payable_invoice_rows(user=user, filters=query)
        page = paginator.paginate_queryset(rows, request)
        totals = payables.get_payable_totals(user=user, filters=query)
        body = {"results": page, "next": paginator.next_url, **totals}
        return Response(PayableInvoicePageSerializer(body).data)


class PayableVendorListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("earliest_due_on", "vendor_id")

    @extend_schema(
        operation_id="list_payable_vendors",
        parameters=[PayableVendorFilterSet],
        responses=PayableVendorPageSerializer,
    )
    def get(self, request: Request) -> Response:
        user, query = get_user(request), parse_query(request, PayableVendorFilterSet)
        paginator = self.Pagination()
        rows = payables.get_payable_vendor_rows(user=user, filters=query)
        page = paginator.paginate_queryset(rows, request)
        vendors = payables.add_first_invoices(user=user, filters=query, vendors=page)
        body = {
            "results": vendors,
            "next": paginator.next_url,
            "currency": get_own_organisation(user=user).currency,
            **payables.get_payable_vendor_totals(user=user, filters=query),
        }
        return Response(PayableVendorPageSerializer(body).data)


class ReceivablesView(APIView):
    @extend_schema(operation_id="get_receivables", responses=ReceivablesSerializer)
    def get(self, request: Request) -> Response:
        receivables = get_receivables(user=get_user(request))
        return Response(ReceivablesSerializer(receivables).data)
