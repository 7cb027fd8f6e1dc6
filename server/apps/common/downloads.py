from typing import Any

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from rest_framework.request import Request
from rest_framework.views import APIView

PDF_RESPONSES = {(200, "application/pdf"): OpenApiTypes.BINARY}
CSV_RESPONSES = {(200, "text/csv"): OpenApiTypes.BINARY}


class FileView(APIView):
    """A view that returns a file, and errors as JSON regardless of `Accept`."""

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        return super().perform_content_negotiation(request, force=True)


def build_attachment_headers(file_name: str) -> dict[str, Any]:
    return {
        "Content-Disposition": content_disposition_header(
            as_attachment=True, filename=file_name
        ),
    }


def build_pdf_response(content: bytes, *, file_name: str) -> HttpResponse:
    return HttpResponse(
        content,
        content_type="application/pdf",
        headers=build_attachment_headers(file_name),
    )
