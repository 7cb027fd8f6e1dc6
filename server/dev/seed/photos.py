"""Drawings that stand in for the photos that staff and technicians take."""

from collections.abc import Callable
from io import BytesIO
from uuid import UUID

from django.core.files.base import ContentFile
from PIL import Image, ImageDraw, ImageFont, ImageOps

from apps.accounts.models import User
from apps.common.pdf.styles import FONT_DIRECTORY, SEMIBOLD_FONT
from apps.files.services import create_photo

SIZE = (800, 600)
DARK_STEEL = "#39434d"
STEEL = "#aab4bd"
LIGHT_STEEL = "#e3e8ec"


def upload_drawing(user: User, drawing: Image.Image) -> UUID:
    buffer = BytesIO()
    drawing.save(buffer, "JPEG", quality=90)
    photo, _ = create_photo(user=user, file=ContentFile(buffer.getvalue()))
    return photo.id


def draw_thermometer() -> Image.Image:
    image, draw = _create_canvas(LIGHT_STEEL, "#8d99a5")
    draw.rounded_rectangle((150, 160, 650, 440), 28, fill=DARK_STEEL)
    draw.rounded_rectangle((180, 190, 620, 370), 14, fill="#11161b")
    draw.text((400, 280), "50°F", fill="#ff5040", font=_load_font(140), anchor="mm")
    for x in (310, 400, 490):
        draw.circle((x, 405), 16, fill=STEEL)
    return image


def draw_fan() -> Image.Image:
    image, draw = _create_canvas("#dcebf5", "#8fa9bb")
    draw.rounded_rectangle((70, 80, 730, 490), 20, LIGHT_STEEL, STEEL, 6)
    bounds = (230, 115, 570, 455)
    draw.ellipse(bounds, fill=DARK_STEEL)
    for angle in range(10, 360, 90):
        draw.pieslice(bounds, angle, angle + 48, fill="#77838e")
    for radius in range(50, 171, 30):
        draw.circle((400, 285), radius, outline=STEEL, width=4)
    draw.circle((400, 285), 34, fill=STEEL)
    for x in range(100, 690, 45):
        draw.polygon([(x, 488), (x + 28, 488), (x + 14, 520 + x * 7 % 55)], "white")
    return image


def draw_fryer() -> Image.Image:
    image, draw = _create_canvas("#f1e9dd", "#b8a992")
    draw.rectangle((190, 90, 610, 260), fill=STEEL)
    draw.rectangle((170, 250, 630, 600), LIGHT_STEEL, STEEL, 6)
    for left in (225, 415):
        draw.rectangle((left, 140, left + 160, 250), outline=DARK_STEEL, width=5)
        for x in range(left, left + 160, 16):
            draw.line((x, 140, x, 250), DARK_STEEL, 2)
        draw.line((left + 80, 165, left + 80, 300), "#c22b1d", 18)
    draw.rounded_rectangle((240, 370, 560, 560), 12, fill=DARK_STEEL)
    draw.circle((320, 465), 42, fill="#c22b1d")
    draw.text((465, 465), "PILOT", fill="white", font=_load_font(40), anchor="mm")
    return image


def draw_floor_drain() -> Image.Image:
    image, draw = _create_canvas("#b5654a", "#7d3f2c")
    for offset in range(50, SIZE[0], 140):
        draw.line((offset, 0, offset, SIZE[1]), "#54382f", 7)
        draw.line((0, offset, SIZE[0], offset), "#54382f", 7)
    for bounds in ((130, 130, 600, 430), (280, 230, 720, 510), (190, 300, 460, 540)):
        draw.ellipse(bounds, fill="#8b9a9c")
    draw.circle((400, 320), 96, STEEL, DARK_STEEL, 6)
    for x in range(344, 457, 28):
        draw.line((x, 270, x, 370), DARK_STEEL, 12)
    return image


def draw_data_plate(
    make: str = "Polarline", model: str = "WC-810", serial: str = "P19-220418"
) -> Image.Image:
    image, draw = _create_canvas("#7d8994", DARK_STEEL)
    draw.rounded_rectangle((110, 120, 690, 480), 18, fill=LIGHT_STEEL)
    draw.rectangle((110, 165, 690, 245), fill="#11161b")
    draw.text((400, 205), make.upper(), fill="white", font=_load_font(48), anchor="mm")
    details = f"MODEL  {model}\nSERIAL  {serial}\n115 V  60 HZ  1 PH"
    draw.text((160, 280), details, fill=DARK_STEEL, font=_load_font(36), spacing=22)
    return image


def draw_certificate(provider_name: str, service: str, date_text: str) -> Image.Image:
    image, draw = _create_canvas("#d9d2c3", "#a89f8c")
    draw.rectangle((70, 60, 730, 540), fill="#fffdf6")
    draw.rectangle((90, 80, 710, 520), outline="#c22b1d", width=4)
    for y, size, text in (
        (170, 42, "CERTIFICATE OF SERVICE"),
        (280, 32, service),
        (340, 32, date_text),
        (450, 28, provider_name),
    ):
        draw.text((400, y), text, fill=DARK_STEEL, font=_load_font(size), anchor="mm")
    return image


DRAWINGS: dict[str, Callable[[], Image.Image]] = {
    "data_plate": draw_data_plate,
    "fan": draw_fan,
    "floor_drain": draw_floor_drain,
    "fryer": draw_fryer,
    "thermometer": draw_thermometer,
}


def _create_canvas(
    top_color: str, bottom_color: str
) -> tuple[Image.Image, ImageDraw.ImageDraw]:
    gradient = Image.linear_gradient("L").resize(SIZE)
    image = ImageOps.colorize(gradient, top_color, bottom_color)
    return image, ImageDraw.Draw(image)


def _load_font(size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / f"{SEMIBOLD_FONT}.ttf", size)
