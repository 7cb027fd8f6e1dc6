from django.urls import path

from dev.gateway.views import TimeoutView, serve_card_form

urlpatterns = [
    path("card-form/<str:token>", serve_card_form, name="card-form"),
    path("timeouts", TimeoutView.as_view()),
]
