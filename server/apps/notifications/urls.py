from django.urls import path

from apps.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/read", views.NotificationReadView.as_view()),
    path("notifications/<uuid:notification_id>", views.NotificationView.as_view()),
    path("me/unread-counts", views.UnreadCountsView.as_view()),
    path("me/notification-settings", views.NotificationSettingsView.as_view()),
    path("me/device", views.DeviceView.as_view()),
    path("auth/device-removal", views.DeviceRemovalView.as_view()),
    path("events", views.EventsView.as_view()),
]
