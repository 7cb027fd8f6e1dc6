from django.urls import path

from apps.messaging.views import MessageListView, MessageReadView

urlpatterns = [
    path("jobs/<uuid:job_id>/messages", MessageListView.as_view()),
    path("jobs/<uuid:job_id>/messages/read", MessageReadView.as_view()),
]
