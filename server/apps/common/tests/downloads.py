import csv
from io import StringIO

import pypdfium2
from asgiref.sync import async_to_sync


def read_pdf_pages(content):
    """Return the text of each page of the PDF `content`, with whitespace collapsed."""
    pages = pypdfium2.PdfDocument(content)
    return [" ".join(page.get_textpage().get_text_bounded().split()) for page in pages]


@async_to_sync
async def read_chunks(response):
    return [chunk async for chunk in response.streaming_content]


def read_csv_rows(response):
    text = b"".join(read_chunks(response)).decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))
