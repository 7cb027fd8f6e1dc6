from django.urls import path

from apps.files.views import DocumentsView, DownloadView, PhotosView

urlpatterns = [
    path("photos", PhotosView.as_view()),
    path("documents", DocumentsView.as_view()),
    path("files/<uuid:upload_id>", DownloadView.as_view()),
]
