from django.urls import path

from apps.scheduler.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
