import logging
from datetime import timedelta
from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.db.models.fields.files import FieldFile
from django.http import HttpResponse
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.downloads import FileView
from apps.common.errors import NotFoundError
from apps.common.queries import get_by_id
from apps.common.rate_limits import RateLimit, consume_rate_limit
from apps.common.requests import get_user, parse_body, parse_query
from apps.common.views import PublicView
from apps.file_access.selectors import can_see_upload
from apps.files.models import Upload, UploadKind
from apps.files.serializers import (
    AttachmentSerializer,
    DownloadQuerySerializer,
    PhotoSerializer,
    UploadInputSerializer,
)
from apps.files.services import create_document, create_photo
from apps.files.signing import FileVariant, get_signed_user

logger = logging.getLogger(__name__)

UPLOAD_LIMIT = RateLimit(name="upload", max_count=300, window=timedelta(hours=1))

DOWNLOAD_HEADERS = {
    "Cache-Control": "private, max-age=86400, immutable",
    "Content-Security-Policy": "default-src 'none'; sandbox",
}
HEADERS_BY_KIND: dict[str, dict[str, str]] = {
    UploadKind.PHOTO: {"Content-Type": "image/jpeg"},
    UploadKind.DOCUMENT: {
        "Content-Type": "application/pdf",
        "Content-Disposition": 'attachment; filename="document.pdf"',
    },
}


class UploadView(APIView):
    parser_classes = (CamelCaseMultiPartParser,)

    def parse_upload(self, request: Request) -> dict[str, Any]:
        consume_rate_limit(UPLOAD_LIMIT, key=str(get_user(request).id))
        return parse_body(request, UploadInputSerializer)


class PhotoUploadView(UploadView):
    @extend_schema(
        operation_id="upload_photo",
        request=UploadInputSerializer,
        responses={200: PhotoSerializer, 201: PhotoSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.parse_upload(request)
        photo, is_new = create_photo(user=get_user(request), **body)
        return Response(
            PhotoSerializer(photo, context={"request": request}).data,
            status=HTTPStatus.CREATED if is_new else HTTPStatus.OK,
        )


class DocumentUploadView(UploadView):
    @extend_schema(
        operation_id="upload_document",
        request=UploadInputSerializer,
        responses={200: AttachmentSerializer, 201: AttachmentSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.parse_upload(request)
        document, is_new = create_document(user=get_user(request), **body)
        return Response(
            AttachmentSerializer(document, context={"request": request}).data,
            status=HTTPStatus.CREATED if is_new else HTTPStatus.OK,
        )


class DownloadView(PublicView, FileView):
    @extend_schema(
        operation_id="download_file",
        parameters=[DownloadQuerySerializer],
        responses={
            (200, "image/jpeg"): OpenApiTypes.BINARY,
            (200, "application/pdf"): OpenApiTypes.BINARY,
        },
    )
    def get(self, request: Request, upload_id: UUID) -> HttpResponse:
        query = parse_query(request, DownloadQuerySerializer)
        user = get_signed_user(upload_id=upload_id, **query)
        upload = get_by_id(Upload.objects.all(), upload_id)
        if not can_see_upload(user=user, upload=upload):
            raise NotFoundError
        is_thumbnail = query["variant"] == FileVariant.THUMBNAIL
        file = upload.thumbnail if is_thumbnail else upload.file
        if not file.name:
            raise NotFoundError
        # Under ASGI, FileResponse would read the whole file too, and warn about it.
        headers = DOWNLOAD_HEADERS | HEADERS_BY_KIND[upload.kind]
        return HttpResponse(_read_stored_file(file), headers=headers)


def _read_stored_file(file: FieldFile) -> bytes:
    try:
        with file.open("rb"):
            return file.read()
    except FileNotFoundError as error:
        logger.error("The storage has no file %s", file.name)
        raise NotFoundError from error
