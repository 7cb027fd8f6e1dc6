from django.urls import path

from apps.change_log.views import ChangeLogView

urlpatterns = [path("change-log", ChangeLogView.as_view())]
