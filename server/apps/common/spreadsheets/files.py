"""Turns an uploaded CSV or XLSX file into grids of cells."""

import csv
import math
from collections.abc import Iterable, Iterator
from datetime import date
from decimal import Decimal
from io import BytesIO, StringIO
from typing import Any
from zipfile import ZipFile

import charset_normalizer
from django.core.files import File
from django.utils.translation import gettext as _
from openpyxl import load_workbook

from apps.common.errors import InvalidFieldError, TooLargeError
from apps.common.money import round_money

# A Decimal is a workbook's numeric cell. Every other cell is stripped text.
Cell = str | Decimal
# The non-empty rows, each with the number that a spreadsheet program shows for it.
Grid = Iterator[tuple[int, list[Cell]]]

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 64
# Includes empty rows, which formatting can leave far below the data.
MAX_ROW_NUMBER = 70_000

MAX_EXPANDED_BYTES = 30 * 1024 * 1024
# openpyxl streams cells and shared strings, but builds every other part in memory.
STREAMED_PART_PREFIXES = ("xl/worksheets/", "xl/sharedStrings")
MAX_STREAMED_TAG_COUNT = 1_000_000
MAX_OTHER_TAG_COUNT = 100_000
# Includes the empty cells with which openpyxl fills the gaps of a sparse sheet.
MAX_CELL_COUNT = 2_000_000

ZIP_SIGNATURE = b"PK\x03\x04"
CSV_DELIMITERS = ",;\t|"
CSV_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
FORMAT_CURRENCY_SIGNS = "€£¥"


def read_grids(file: File) -> list[Grid]:
    """Return a grid for each visible sheet, or for each possible CSV delimiter."""
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise build_too_large_error()
    if content.startswith(ZIP_SIGNATURE):
        return _read_workbook(content)
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=CSV_ENCODINGS, threshold=math.inf
    )
    if not matches:
        raise _build_unreadable_error()
    # The library's own ranking can prefer Windows-1252 for valid UTF-8 with a "€".
    decoded = min(matches, key=lambda match: CSV_ENCODINGS.index(match.encoding))
    return [
        _number_rows(_read_csv(str(decoded), delimiter)) for delimiter in CSV_DELIMITERS
    ]


def build_too_large_error() -> TooLargeError:
    return TooLargeError(
        "spreadsheet_too_large",
        _("This file is too large. The limit is 5 MB and 10,000 rows."),
    )


def build_file_error(message: str) -> InvalidFieldError:
    return InvalidFieldError("file", message, code="invalid_spreadsheet")


def _build_unreadable_error() -> InvalidFieldError:
    return build_file_error(
        _("We couldn't read this file. Save it as XLSX or CSV and try again.")
    )


def _number_rows(rows: Iterable[list[Cell]]) -> Grid:
    for row_number, cells in enumerate(rows, start=1):
        if row_number > MAX_ROW_NUMBER:
            raise build_too_large_error()
        if cells.count("") < len(cells):
            yield row_number, cells


def _read_csv(text: str, delimiter: str) -> Iterator[list[Cell]]:
    """Raise csv.Error at an unclosed quote, which would absorb the later rows."""
    for fields in csv.reader(
        StringIO(text, newline=None),
        delimiter=delimiter,
        skipinitialspace=True,
        strict=True,
    ):
        yield [field.strip() for field in fields[:MAX_COLUMN_COUNT]]


def _read_workbook(content: bytes) -> list[Grid]:
    try:
        _check_expanded_size(content)
        workbook = load_workbook(
            BytesIO(content), read_only=True, data_only=True, keep_links=False
        )
        grids = _read_sheets(
            sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"
        )
    except TooLargeError:
        raise
    # openpyxl has no exception class of its own for a damaged workbook.
    except Exception as error:
        raise _build_unreadable_error() from error
    if not grids:
        raise _build_unreadable_error()
    return grids


def _check_expanded_size(content: bytes) -> None:
    with ZipFile(BytesIO(content)) as archive:
        parts = archive.infolist()
        if sum(part.file_size for part in parts) > MAX_EXPANDED_BYTES:
            raise build_too_large_error()
        streamed_tag_count = other_tag_count = 0
        for part in parts:
            # Without a size, `read` expands all of a part that understates its own.
            tag_count = archive.open(part).read(part.file_size).count(b"<")
            if part.filename.startswith(STREAMED_PART_PREFIXES):
                streamed_tag_count += tag_count
            else:
                other_tag_count += tag_count
    if (
        streamed_tag_count > MAX_STREAMED_TAG_COUNT
        or other_tag_count > MAX_OTHER_TAG_COUNT
    ):
        raise build_too_large_error()


def _read_sheets(sheets: Iterable[Any]) -> list[Grid]:
    cell_count = 0

    def read_rows(sheet: Any) -> Iterator[list[Cell]]:
        nonlocal cell_count
        # Some programs write wrong dimensions, and openpyxl would stop reading there.
        sheet.reset_dimensions()
        for row in sheet.iter_rows():
            cell_count += len(row) or 1
            if cell_count > MAX_CELL_COUNT:
                raise build_too_large_error()
            yield [_convert_cell(cell) for cell in row[:MAX_COLUMN_COUNT]]

    return [iter(list(_number_rows(read_rows(sheet)))) for sheet in sheets]


def _convert_cell(cell: Any) -> Cell:
    """Keep what the number format adds to the meaning: zeros or a currency sign."""
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, date):
        return value.strftime("%Y-%m-%d")
    if cell.data_type != "n":
        return str(value).strip()
    if set(cell.number_format) == {"0"} and isinstance(value, int):
        return str(value).zfill(len(cell.number_format))
    # Spreadsheets keep 15 significant digits. The rest is binary rounding error.
    number = Decimal(f"{value:.15g}")
    for sign in FORMAT_CURRENCY_SIGNS:
        if sign in cell.number_format:
            return f"{sign}{round_money(number)}"
    return number
