"""The certificate pages of the inspection record's PDF."""

from collections.abc import Iterator
from pathlib import Path

from django.utils.translation import gettext as _
from reportlab.platypus import Flowable, Image, KeepTogether, Spacer

from apps.common.dates import format_long_date
from apps.common.pdf import styles
from apps.common.pdf.elements import build_text
from apps.files.pdf_pages import PageImages, save_page_images
from apps.maintenance.inspections.record import InspectionItem, ServiceEntry

CAPTION_GAP = 10
MAX_IMAGE_WIDTH = 480
MAX_IMAGE_HEIGHT = 560


def find_certified_entry(item: InspectionItem) -> ServiceEntry | None:
    """Return the latest entry of `item` that has a certificate."""
    return next((entry for entry in item.entries if entry.certificates), None)


def build_certificate_pages(
    item: InspectionItem, image_directory: Path
) -> Iterator[Flowable]:
    """Yield the latest certificate of `item`, whose images are in `image_directory`."""
    entry = find_certified_entry(item)
    if entry is None:
        return
    heading = _("Certificate: %(service)s") % {"service": item.category.name}
    for upload in entry.certificates:
        for content in _build_contents(save_page_images(upload, image_directory)):
            yield KeepTogether(
                [
                    build_text(heading, styles.HEADING),
                    build_text(entry.provider_name, styles.CAPTION),
                    build_text(format_long_date(entry.done_on), styles.CAPTION),
                    Spacer(0, CAPTION_GAP),
                    content,
                ]
            )


def _build_contents(images: PageImages) -> Iterator[Flowable]:
    for path in images.paths:
        # ReportLab copies a JPEG from a `.jpg` path, but decodes one from a buffer.
        yield Image(
            str(path),
            MAX_IMAGE_WIDTH,
            MAX_IMAGE_HEIGHT,
            kind="proportional",
            hAlign="LEFT",
        )
    if not images.paths:
        yield build_text(
            _(
                "This file can't be printed here. It may be damaged or need a "
                "password. The original is in the Pilotlight app."
            )
        )
    elif len(images.paths) < images.total_page_count:
        yield build_text(
            _(
                "Pages printed here: %(count)d of %(total)d. The whole file is in the "
                "Pilotlight app."
            )
            % {"count": len(images.paths), "total": images.total_page_count}
        )
