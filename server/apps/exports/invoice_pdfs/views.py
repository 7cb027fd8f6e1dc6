from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.common.downloads import PDF_RESPONSES, FileView, build_pdf_response
from apps.common.requests import get_user
from apps.exports.invoice_pdfs.documents import render_invoice_pdf, render_receipt_pdf
from apps.exports.invoice_pdfs.selectors import get_invoice
from apps.payments.selectors import get_by_invoice_id, get_receipts


class InvoicePdfView(FileView):
    @extend_schema(operation_id="get_invoice_pdf", responses=PDF_RESPONSES)
    def get(self, request: Request, invoice_id: UUID) -> HttpResponse:
        invoice = get_invoice(user=get_user(request), invoice_id=invoice_id)
        return build_pdf_response(
            render_invoice_pdf(invoice),
            file_name=f"invoice-{invoice.job.job_number}.pdf",
        )


class ReceiptPdfView(FileView):
    @extend_schema(operation_id="get_receipt_pdf", responses=PDF_RESPONSES)
    def get(self, request: Request, invoice_id: UUID) -> HttpResponse:
        user = get_user(request)
        receipt = get_by_invoice_id(get_receipts(user=user), invoice_id)
        invoice = get_invoice(user=user, invoice_id=invoice_id)
        return build_pdf_response(
            render_receipt_pdf(receipt, invoice),
            file_name=f"receipt-{invoice.job.job_number}.pdf",
        )
