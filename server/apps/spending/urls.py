from django.urls import path

from apps.spending.views import SpendingBreakdownView, SpendingView

urlpatterns = [
    path("reports/spending", SpendingView.as_view()),
    path("reports/spending/breakdown", SpendingBreakdownView.as_view()),
]
