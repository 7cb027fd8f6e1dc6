from django.urls import path

from apps.reports.equipment import views as equipment
from apps.reports.home.views import HomeView
from apps.reports.invoice_export.views import InvoiceExportView
from apps.reports.invoice_pdfs.views import InvoicePdfView, ReceiptPdfView
from apps.reports.matching.views import JobMatchesView
from apps.reports.spending.views import SpendingBreakdownView, SpendingView

urlpatterns = [
    path("home", HomeView.as_view()),
    path("equipment/warnings", equipment.EquipmentWarningsListView.as_view()),
    path(
        "equipment/<uuid:equipment_id>/history",
        equipment.EquipmentHistoryView.as_view(),
    ),
    path(
        "equipment/<uuid:equipment_id>/label.pdf",
        equipment.EquipmentLabelView.as_view(),
    ),
    path(
        "locations/<uuid:location_id>/labels.pdf",
        equipment.LocationLabelsView.as_view(),
    ),
    path("jobs/<uuid:job_id>/equipment", equipment.JobEquipmentReportView.as_view()),
    path("jobs/<uuid:job_id>/matches", JobMatchesView.as_view()),
    path("reports/spending", SpendingView.as_view()),
    path("reports/spending/breakdown", SpendingBreakdownView.as_view()),
    path("reports/invoices.csv", InvoiceExportView.as_view()),
    path("reports/invoices/<uuid:invoice_id>.pdf", InvoicePdfView.as_view()),
    path("reports/receipts/<uuid:invoice_id>.pdf", ReceiptPdfView.as_view()),
]
