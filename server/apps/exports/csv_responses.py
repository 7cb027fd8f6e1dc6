import codecs
import csv
from collections.abc import AsyncIterator, Iterable
from io import StringIO

from django.http import StreamingHttpResponse

from apps.common.downloads import build_attachment_headers

CHUNK_CHARACTER_COUNT = 64 * 1024
FORMULA_PREFIXES = ("=", "+", "-", "@")

# Asynchronous, since ASGI Django buffers a synchronous iterator.
CsvRows = AsyncIterator[Iterable[object]]


def build_csv_response(
    rows: CsvRows, *, file_name: str, has_byte_order_mark: bool = True
) -> StreamingHttpResponse:
    """Stream `rows`. Excel reads UTF-8 only with `has_byte_order_mark`."""
    return StreamingHttpResponse(
        _encode_rows(rows, has_byte_order_mark=has_byte_order_mark),
        content_type="text/csv; charset=utf-8",
        headers=build_attachment_headers(file_name),
    )


async def _encode_rows(
    rows: CsvRows, *, has_byte_order_mark: bool
) -> AsyncIterator[bytes]:
    if has_byte_order_mark:
        yield codecs.BOM_UTF8
    buffer = StringIO()
    writer = csv.writer(buffer)
    async for row in rows:
        writer.writerow(map(_escape_formula, row))
        if buffer.tell() >= CHUNK_CHARACTER_COUNT:
            yield buffer.getvalue().encode()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue().encode()


def _escape_formula(cell: object) -> object:
    """Prefix an apostrophe if a spreadsheet would evaluate `cell` as a formula."""
    is_formula = isinstance(cell, str) and cell.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell
