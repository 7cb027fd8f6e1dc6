from django.urls import path

from apps.dispatch.views import JobMatchesView

urlpatterns = [path("jobs/<uuid:job_id>/matches", JobMatchesView.as_view())]
