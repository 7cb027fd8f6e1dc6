from django.urls import path

from apps.jobs.listing.views import JobCountsView, VisitListView

urlpatterns = [
    path("jobs/counts", JobCountsView.as_view()),
    path("visits", VisitListView.as_view()),
]
