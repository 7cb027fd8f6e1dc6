"""A program that saves a PDF's first pages as JPEG files, and prints its page count.

Its arguments are the PDF's path and an output directory. It runs as a subprocess with
resource limits, because a small PDF can take gigabytes and minutes to render.
"""

import sys
from pathlib import Path

import pypdfium2

from apps.common.process_limits import limit_own_resources

MAX_PAGE_COUNT = 20
# No page is added once the earlier ones reach this size.
MAX_OUTPUT_BYTES = 2 * 1024 * 1024
LONG_SIDE_PIXELS = 1600
JPEG_QUALITY = 70


def main(pdf_path: Path, output_directory: Path) -> None:
    limit_own_resources()
    document = pypdfium2.PdfDocument(pdf_path)
    # Without this, the values in a filled-in form are not drawn.
    document.init_forms()
    output_bytes = 0
    for index in range(min(len(document), MAX_PAGE_COUNT)):
        page = document[index]
        image = page.render(scale=LONG_SIDE_PIXELS / max(page.get_size())).to_pil()
        page.close()
        image_path = output_directory / f"{index:03}.jpg"
        image.save(image_path, quality=JPEG_QUALITY, optimize=True)
        output_bytes += image_path.stat().st_size
        if output_bytes >= MAX_OUTPUT_BYTES:
            break
    sys.stdout.write(str(len(document)))


if __name__ == "__main__":
    main(*map(Path, sys.argv[1:]))
