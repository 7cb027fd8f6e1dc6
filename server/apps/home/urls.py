from django.urls import path

from apps.home.overview.views import LocationOverviewView
from apps.home.views import HomeChangesView, HomeView, SetupView

urlpatterns = [
    path("home", HomeView.as_view()),
    path("home/changes", HomeChangesView.as_view()),
    path("reports/locations", LocationOverviewView.as_view()),
    path("setup", SetupView.as_view()),
]
