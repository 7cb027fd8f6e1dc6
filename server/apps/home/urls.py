from django.urls import path

from apps.home.views import HomeView

urlpatterns = [path("home", HomeView.as_view())]
