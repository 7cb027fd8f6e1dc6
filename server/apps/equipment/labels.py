"""QR labels, laid out for the ten-label sheet that is sold with each paper size."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO

from django.utils.translation import get_language
from django.utils.translation import gettext as _
from reportlab.graphics.barcode.qr import QrCode
from reportlab.lib.pagesizes import A4, LETTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import inch, mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, Frame, KeepInFrame

from apps.common.errors import ConflictError, TooLargeError
from apps.common.pdf.document import get_page_size, run_renderer
from apps.common.pdf.elements import build_text
from apps.common.pdf.logo import draw_logo
from apps.common.pdf.styles import (
    ACCENT_COLOR,
    CAPTION,
    REGULAR_FONT,
    SEMIBOLD_FONT,
    TITLE,
)
from apps.links.addresses import build_public_link
from apps.organisations.models import Equipment, Location

MAX_LABEL_COUNT = 300
COLUMN_COUNT = 2
LABELS_PER_SHEET = 10

PADDING = 12
# Includes the QR code's quiet zone.
CODE_SIZE = 132
LOGO_HEIGHT = 13
EQUIPMENT_NAME = ParagraphStyle(
    "equipment_name", TITLE, fontSize=14, leading=17, spaceAfter=2
)


@dataclass(frozen=True)
class LabelSheet:
    """The grid of labels is centered on the page, with no gap between its rows."""

    label_width: float
    label_height: float
    column_gap: float


SHEETS_BY_PAGE_SIZE = {
    # Avery 5163, and its waterproof version 5523.
    LETTER: LabelSheet(4 * inch, 2 * inch, 0.1875 * inch),
    # Avery L7173.
    A4: LabelSheet(99.1 * mm, 57 * mm, 2.5 * mm),
}


def list_labeled_equipment(location: Location) -> list[Equipment]:
    """Return the active equipment of `location`, ordered by area for labeling."""
    active_equipment = location.equipment.filter(is_archived=False)
    equipment_list = list(
        active_equipment.order_by("area", "label")[: MAX_LABEL_COUNT + 1]
    )
    if not equipment_list:
        raise ConflictError("no_equipment", _("This location has no equipment yet."))
    if len(equipment_list) > MAX_LABEL_COUNT:
        raise TooLargeError(
            "too_many_labels",
            _("One file holds at most 300 labels. Print each unit's label instead."),
        )
    return equipment_list


def render_labels_pdf(location: Location, equipment_list: Sequence[Equipment]) -> bytes:
    page_size = get_page_size(location.organisation.country)
    return run_renderer(lambda: _render_sheets(page_size, location, equipment_list))


def _render_sheets(
    page_size: tuple[float, float],
    location: Location,
    equipment_list: Sequence[Equipment],
) -> bytes:
    page_width, page_height = page_size
    sheet = SHEETS_BY_PAGE_SIZE[page_size]
    column_pitch = sheet.label_width + sheet.column_gap
    grid_left = (page_width - COLUMN_COUNT * column_pitch + sheet.column_gap) / 2
    grid_top = (page_height + LABELS_PER_SHEET / COLUMN_COUNT * sheet.label_height) / 2

    buffer = BytesIO()
    canvas = Canvas(
        buffer,
        pagesize=page_size,
        initialFontName=REGULAR_FONT,
        lang=get_language(),
    )
    canvas.setTitle(_("Equipment labels"))
    # "Fit to page" would misalign the labels with the sheet.
    canvas.setViewerPreference("PrintScaling", "None")
    for first_index in range(0, len(equipment_list), LABELS_PER_SHEET):
        page_equipment = equipment_list[first_index : first_index + LABELS_PER_SHEET]
        for index, equipment in enumerate(page_equipment):
            row_index, column_index = divmod(index, COLUMN_COUNT)
            canvas.saveState()
            canvas.translate(
                grid_left + column_index * column_pitch,
                grid_top - (row_index + 1) * sheet.label_height,
            )
            _draw_label(canvas, sheet, location, equipment)
            canvas.restoreState()
        canvas.showPage()
    canvas.save()
    return buffer.getvalue()


def _draw_label(
    canvas: Canvas, sheet: LabelSheet, location: Location, equipment: Equipment
) -> None:
    # Error correction level Q tolerates damage to 25% of the code.
    code = QrCode(
        build_public_link(f"equipment/{equipment.id}/request"),
        qrLevel="Q",
        width=CODE_SIZE,
        height=CODE_SIZE,
    )
    code_y = (sheet.label_height - CODE_SIZE) / 2
    code.drawOn(canvas, 0, code_y)

    logo_y = code_y + CODE_SIZE - PADDING - LOGO_HEIGHT
    draw_logo(canvas, x=CODE_SIZE, y=logo_y, height=LOGO_HEIGHT)

    prompt_y = code_y + PADDING
    canvas.setFont(SEMIBOLD_FONT, 8.5)
    canvas.setFillColor(ACCENT_COLOR)
    canvas.drawString(CODE_SIZE, prompt_y, _("Not working? Scan to report it."))

    caption = " · ".join(filter(None, [location.name, equipment.area]))
    names: list[Flowable] = [
        build_text(equipment.label, EQUIPMENT_NAME),
        build_text(caption, CAPTION),
    ]
    names_y = prompt_y + PADDING
    width, height = sheet.label_width - CODE_SIZE - PADDING, logo_y - names_y
    frame = Frame(
        CODE_SIZE,
        names_y,
        width,
        height,
        leftPadding=0,
        rightPadding=0,
        bottomPadding=0,
    )
    frame.add(KeepInFrame(width, height, names, mode="shrink"), canvas)
