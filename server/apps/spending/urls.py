from django.urls import path

from apps.spending.views import AccrualListView, SpendingBreakdownView, SpendingView

urlpatterns = [
    path("reports/accruals", AccrualListView.as_view()),
    path("reports/spending", SpendingView.as_view()),
    path("reports/spending/breakdown", SpendingBreakdownView.as_view()),
]
