from django.urls import path

from apps.dispatch.views import JobMatchesView, TransferView

urlpatterns = [
    path("jobs/<uuid:job_id>/matches", JobMatchesView.as_view()),
    path("vendors/<uuid:vendor_id>/transfer", TransferView.as_view()),
]
