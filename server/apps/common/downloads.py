from collections.abc import AsyncIterator
from tempfile import TemporaryFile
from typing import IO, Any

from django.http import HttpResponse, StreamingHttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from rest_framework.request import Request
from rest_framework.views import APIView

PDF_RESPONSES = {(200, "application/pdf"): OpenApiTypes.BINARY}
CSV_RESPONSES = {(200, "text/csv"): OpenApiTypes.BINARY}

CHUNK_BYTES = 256 * 1024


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


def build_large_pdf_response(
    content: bytes, *, file_name: str
) -> StreamingHttpResponse:
    """Stream `content` from a temporary file, so a slow client holds no memory."""
    file = TemporaryFile()  # noqa: SIM115
    file.write(content)
    file.seek(0)
    return StreamingHttpResponse(
        _read_and_close(file),
        content_type="application/pdf",
        headers={**build_attachment_headers(file_name), "Content-Length": len(content)},
    )


async def _read_and_close(file: IO[bytes]) -> AsyncIterator[bytes]:
    with file:
        while chunk := file.read(CHUNK_BYTES):
            yield chunk
