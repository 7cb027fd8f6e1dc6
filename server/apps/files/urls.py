from django.urls import path

from apps.files.views import DocumentUploadView, DownloadView, PhotoUploadView

urlpatterns = [
    path("photos", PhotoUploadView.as_view()),
    path("documents", DocumentUploadView.as_view()),
    path("files/<uuid:upload_id>", DownloadView.as_view()),
]
