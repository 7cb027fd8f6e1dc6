from django.urls import path

from apps.home.views import HomeView, SetupView

urlpatterns = [
    path("home", HomeView.as_view()),
    path("setup", SetupView.as_view()),
]
