"""The app's fonts and colors, for PDFs."""

from pathlib import Path

from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "Montserrat-Regular"
SEMIBOLD_FONT = "Montserrat-SemiBold"
BOLD_FONT = "Montserrat-Bold"

for font_name in (REGULAR_FONT, SEMIBOLD_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf"))

ACCENT_COLOR = HexColor("#CC0000")
TEXT_COLOR = HexColor("#111114")
SECONDARY_TEXT_COLOR = HexColor("#66667A")
SUCCESS_COLOR = HexColor("#216F38")
WARNING_COLOR = HexColor("#8A5300")
DIVIDER_COLOR = HexColor("#E5E5E5")

BODY = ParagraphStyle(
    "body", fontName=REGULAR_FONT, fontSize=9.5, leading=14, textColor=TEXT_COLOR
)
STRONG = ParagraphStyle("strong", BODY, fontName=SEMIBOLD_FONT)
CAPTION = ParagraphStyle(
    "caption", BODY, fontSize=8, leading=12, textColor=SECONDARY_TEXT_COLOR
)
LABEL = ParagraphStyle("label", CAPTION, fontName=SEMIBOLD_FONT)
HEADING = ParagraphStyle(
    "heading",
    STRONG,
    fontSize=12,
    leading=16,
    spaceBefore=20,
    spaceAfter=4,
    keepWithNext=True,
)
TITLE = ParagraphStyle("title", BODY, fontName=BOLD_FONT, fontSize=22, leading=28)
