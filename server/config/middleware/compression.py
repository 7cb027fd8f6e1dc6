import zlib
from collections.abc import AsyncIterable, AsyncIterator

from django.http import HttpRequest, HttpResponseBase, StreamingHttpResponse
from django.middleware.gzip import GZipMiddleware

COMPRESSIBLE_CONTENT_TYPES = ("application/json", "text/csv")
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS


def is_compressible_route(method: str | None, path: str) -> bool:
    """Return whether the route is a read or a job's write, which return no secret.

    A compressed length can reveal a token or a code in the body (BREACH).
    """
    return method == "GET" or path == "/jobs" or path.startswith("/jobs/")


class CompressionMiddleware(GZipMiddleware):
    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        content_type = response.get("Content-Type", "")
        if not content_type.startswith(COMPRESSIBLE_CONTENT_TYPES):
            return response
        if not is_compressible_route(request.method, request.path_info):
            return response
        if isinstance(response, StreamingHttpResponse):
            return self._compress_stream(request, response)
        return super().process_response(request, response)

    def _compress_stream(
        self, request: HttpRequest, response: StreamingHttpResponse
    ) -> StreamingHttpResponse:
        chunks = response.streaming_content
        super().process_response(request, response)
        # Django 5.2 makes each asynchronous chunk a separate gzip member, and
        # Android's OkHttp fails after the first one.
        if "Content-Encoding" in response and isinstance(chunks, AsyncIterable):
            response.streaming_content = _compress_chunks(chunks)
        return response


async def _compress_chunks(chunks: AsyncIterable[bytes]) -> AsyncIterator[bytes]:
    """Yield one gzip member, flushed after each of `chunks`."""
    compressor = zlib.compressobj(wbits=GZIP_WINDOW_BITS)
    async for chunk in chunks:
        yield compressor.compress(chunk) + compressor.flush(zlib.Z_SYNC_FLUSH)
    yield compressor.flush()
