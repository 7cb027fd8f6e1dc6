from django.urls import path

from apps.account_deletion.views import AccountDeletionView

urlpatterns = [path("me/deletion", AccountDeletionView.as_view())]
