from django.urls import path

from apps.exports.invoice_csv.views import InvoiceExportView
from apps.exports.invoice_pdfs.views import InvoicePdfView, ReceiptPdfView

urlpatterns = [
    path("reports/invoices.csv", InvoiceExportView.as_view()),
    path("reports/invoices/<uuid:invoice_id>.pdf", InvoicePdfView.as_view()),
    path("reports/receipts/<uuid:invoice_id>.pdf", ReceiptPdfView.as_view()),
]
