from django.urls import include, path

from config.urls import handler400, handler404, handler500
from config.urls import urlpatterns as api_urlpatterns
from dev import views
from dev.time_shift import TimeShiftView

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    *api_urlpatterns,
    path("dev/emails/<str:recipient>", views.EmailsView.as_view()),
    path("dev/jobs", views.RecentJobsView.as_view()),
    path("dev/jobs/<uuid:job_id>/time-shift", TimeShiftView.as_view()),
    path("dev/scheduler", views.SchedulerView.as_view()),
    path("dev/vendors", views.RecentVendorsView.as_view()),
    path("dev/vendors/<uuid:vendor_id>/session", views.VendorSessionView.as_view()),
    path("dev/gateway/", include("dev.gateway.urls")),
]
