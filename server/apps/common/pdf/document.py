from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import TypeVar

from django.utils.translation import get_language, override
from django.utils.translation import gettext as _
from reportlab import rl_config
from reportlab.lib.pagesizes import A4, LETTER
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from apps.common.pdf.elements import build_text
from apps.common.pdf.fallback_fonts import release_font_blocks
from apps.common.pdf.logo import draw_logo
from apps.common.pdf.styles import CAPTION, REGULAR_FONT

LETTER_COUNTRIES = {"CA", "CL", "CO", "CR", "GT", "MX", "PA", "PH", "PR", "US", "VE"}
MARGIN = 54
HEADER_HEIGHT = 40
LOGO_HEIGHT = 18

# One thread renders every PDF. Documents share their fonts, which shaping and
# subsetting modify, and each holds several copies of its images in memory.
_rendering_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf")

# ASCII85 would make every image a quarter larger.
rl_config.useA85 = 0

ResultT = TypeVar("ResultT")


def run_renderer(render: Callable[[], ResultT]) -> ResultT:
    """Call `render`, which must not query the database, on the rendering thread."""

    @override(get_language())
    def render_and_release() -> ResultT:
        try:
            return render()
        finally:
            release_font_blocks()

    return _rendering_executor.submit(render_and_release).result()


def get_page_size(country: str) -> tuple[float, float]:
    return LETTER if country in LETTER_COUNTRIES else A4


def render_pdf(*, title: str, country: str, flowables: Sequence[Flowable]) -> bytes:
    """Lay `flowables` out on the paper that `country` uses.

    Every page has the logo, its number and `title`, which must fit on one line.
    """
    page_width, page_height = get_page_size(country)
    frame = Frame(
        MARGIN,
        MARGIN,
        page_width - 2 * MARGIN,
        page_height - 2 * MARGIN - HEADER_HEIGHT,
        leftPadding=0,
        rightPadding=0,
    )
    buffer = BytesIO()
    document = BaseDocTemplate(
        buffer,
        title=title,
        author="Pilotlight",
        lang=get_language(),
        initialFontName=REGULAR_FONT,
        pagesize=(page_width, page_height),
        pageTemplates=[PageTemplate(frames=[frame], onPage=_draw_header_and_footer)],
    )
    run_renderer(lambda: document.build(list(flowables)))
    return buffer.getvalue()


def _draw_header_and_footer(canvas: Canvas, document: BaseDocTemplate) -> None:
    page_width, page_height = document.pagesize
    logo_y = page_height - MARGIN - LOGO_HEIGHT
    draw_logo(canvas, x=MARGIN, y=logo_y, height=LOGO_HEIGHT)
    footer_y = MARGIN - 2 * CAPTION.leading
    page_label = _("Page %(number)s") % {"number": canvas.getPageNumber()}
    for text in (
        build_text(document.title or "", CAPTION),
        build_text(page_label, CAPTION, is_right_aligned=True),
    ):
        text.wrapOn(canvas, page_width - 2 * MARGIN, CAPTION.leading)
        text.drawOn(canvas, MARGIN, footer_y)
