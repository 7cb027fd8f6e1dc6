"""Converts an uploaded image to upright JPEGs that carry no metadata."""

import io
from collections.abc import Callable
from dataclasses import dataclass
from typing import IO

import pillow_heif
from django.utils.translation import gettext as _
from PIL import ExifTags, Image, ImageOps

from apps.common.decoding import decoding_executor
from apps.common.errors import InvalidFieldError, TooLargeError

MAX_MEGAPIXELS = 50
# A progressive CMYK JPEG, which no camera writes, takes 8 bytes per pixel to decode.
MAX_CMYK_MEGAPIXELS = 25
# Pillow allocates a pointer for each row, so a very thin image is costly too.
MAX_SOURCE_SIDE = 20_000
PHOTO_SIDE = 1600
THUMBNAIL_SIDE = 400
PILLOW_FORMATS = ("JPEG", "PNG")
OUTPUT_ROWS_PER_STRIP = 64

# Pillow and libheif have no common base class for a corrupt file.
DECODER_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError)


@dataclass(frozen=True)
class ConvertedPhoto:
    full: bytes
    thumbnail: bytes


def convert_photo(file: IO[bytes]) -> ConvertedPhoto:
    try:
        return decoding_executor.submit(_convert_image, file).result()
    except Image.DecompressionBombError as error:
        raise TooLargeError(
            "photo_too_large",
            _("This photo is too large. Choose one of up to %(limit)s megapixels.")
            % {"limit": MAX_MEGAPIXELS},
        ) from error
    except DECODER_ERRORS as error:
        raise InvalidFieldError(
            "file",
            _("We couldn't read this photo. Choose a JPEG, PNG or HEIC picture."),
            code="invalid_photo",
        ) from error


def _convert_image(file: IO[bytes]) -> ConvertedPhoto:
    image = _decode_image(file)
    return ConvertedPhoto(
        full=_encode_jpeg(image, PHOTO_SIDE),
        thumbnail=_encode_jpeg(image, THUMBNAIL_SIDE),
    )


def _decode_image(file: IO[bytes]) -> Image.Image:
    if pillow_heif.is_supported(file):
        return _decode_with_libheif(file)
    return _decode_with_pillow(file)


def _decode_with_pillow(file: IO[bytes]) -> Image.Image:
    with Image.open(file, formats=PILLOW_FORMATS) as source:
        is_cmyk = source.mode == "CMYK"
        _check_size(source.size, MAX_CMYK_MEGAPIXELS if is_cmyk else MAX_MEGAPIXELS)
        source.draft("RGB", _fit_size(source.size, PHOTO_SIDE))
        image = _reduce_in_strips(
            source.size, lambda top, bottom: source.crop((0, top, source.width, bottom))
        )
        orientation = source.getexif().get(ExifTags.Base.Orientation, 1)
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def _decode_with_libheif(file: IO[bytes]) -> Image.Image:
    """Decode `file` with libheif directly. Its Pillow plugin copies the pixels."""
    source = pillow_heif.open_heif(file)
    _check_size(source.size, MAX_MEGAPIXELS)
    pixels, stride = source.data, source.stride

    def read_strip(top: int, bottom: int) -> Image.Image:
        size = (source.size[0], bottom - top)
        rows = pixels[top * stride : bottom * stride]
        return Image.frombytes(source.mode, size, rows, "raw", source.mode, stride)

    return _reduce_in_strips(source.size, read_strip)


def _check_size(size: tuple[int, int], max_megapixels: int) -> None:
    if size[0] * size[1] > max_megapixels * 1_000_000 or max(size) > MAX_SOURCE_SIDE:
        raise Image.DecompressionBombError(f"size {size} exceeds the pixel limits")


def _reduce_in_strips(
    size: tuple[int, int], read_strip: Callable[[int, int], Image.Image]
) -> Image.Image:
    """Return an RGB image on white, with `size` reduced by an integer factor.

    `read_strip` supplies one strip at a time, since converting a whole 50-megapixel
    image would take another 200 MB for each step.
    """
    width, height = size
    factor = max(1, max(size) // PHOTO_SIDE)
    reduced_size = (max(1, width // factor), max(1, height // factor))
    image = Image.new("RGB", reduced_size, "white")
    strip_height = factor * OUTPUT_ROWS_PER_STRIP
    for top in range(0, height, strip_height):
        strip = read_strip(top, min(top + strip_height, height))
        strip = _convert_to_rgba(strip).reduce(factor)
        image.paste(strip, (0, top // factor), mask=strip)
    return image


def _convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit grayscale to white instead of scaling it.
        image = image.point(lambda value: value / 256)
    return image.convert("RGBA")


def _fit_size(size: tuple[int, int], max_side: int) -> tuple[int, int]:
    # `Image.thumbnail` would round the short side of a very thin image to 0.
    scale = min(1, max_side / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def _encode_jpeg(image: Image.Image, max_side: int) -> bytes:
    buffer = io.BytesIO()
    image.resize(_fit_size(image.size, max_side)).save(buffer, "JPEG", quality=82)
    return buffer.getvalue()
