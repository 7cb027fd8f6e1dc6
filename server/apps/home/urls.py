from django.urls import path

from apps.home.overview.views import LocationOverviewView
from apps.home.views import HomeView, SetupView

urlpatterns = [
    path("home", HomeView.as_view()),
    path("reports/locations", LocationOverviewView.as_view()),
    path("setup", SetupView.as_view()),
]
