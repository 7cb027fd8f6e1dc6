from django.urls import include, path

from apps.payments.views import actions, cards, invoices

urlpatterns = [
    path("jobs/<uuid:job_id>/payment", actions.PaymentView.as_view()),
    path("jobs/<uuid:job_id>/payment/notice", actions.PaymentNoticeView.as_view()),
    path(
        "jobs/<uuid:job_id>/payment/notice/withdrawal",
        actions.NoticeWithdrawalView.as_view(),
    ),
    path("jobs/<uuid:job_id>/payment/record", actions.RecordedPaymentView.as_view()),
    path("jobs/<uuid:job_id>/payment/reversal", actions.ReversalView.as_view()),
    path("jobs/<uuid:job_id>/payment/waiver", actions.WaiverView.as_view()),
    path("cards", cards.CardListView.as_view()),
    path("cards/setup", cards.CardSetupView.as_view()),
    path("cards/<str:card_id>", cards.CardView.as_view()),
    path("", include("apps.payments.listing.urls")),
    path("receipts", invoices.ReceiptListView.as_view()),
    path("receipts/<uuid:invoice_id>", invoices.ReceiptView.as_view()),
]
