from django.urls import path

from apps.payments.listing import views

urlpatterns = [
    path("invoices", views.InvoiceListView.as_view()),
    path("invoices/approval-summary", views.ApprovalSummaryView.as_view()),
    path("payable-invoices", views.PayableInvoiceListView.as_view()),
    path("payable-vendors", views.PayableVendorListView.as_view()),
    path("receivables", views.ReceivablesView.as_view()),
]
