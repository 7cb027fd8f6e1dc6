from django.urls import path

from apps.exports.accrual_csv.views import AccrualExportView
from apps.exports.invoice_csv.views import ExportSummaryView, InvoiceExportView
from apps.exports.invoice_pdfs.views import InvoicePdfView, ReceiptPdfView
from apps.exports.ledger_accounts.views import LedgerAccountsView

urlpatterns = [
    path("organisation/ledger-accounts", LedgerAccountsView.as_view()),
    path("reports/accruals.csv", AccrualExportView.as_view()),
    path("reports/export-summary", ExportSummaryView.as_view()),
    path("reports/invoices.csv", InvoiceExportView.as_view()),
    path("reports/invoices/<uuid:invoice_id>.pdf", InvoicePdfView.as_view()),
    path("reports/receipts/<uuid:invoice_id>.pdf", ReceiptPdfView.as_view()),
]
