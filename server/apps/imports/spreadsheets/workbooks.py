"""A program that reads an XLSX file from stdin and pickles its sheets to stdout.

It runs as a subprocess with resource limits, because a small file can cost openpyxl
gigabytes and minutes in more ways than validation can detect.
"""

import pickle
import resource
import sys
from collections.abc import Iterable, Iterator
from datetime import date
from decimal import Decimal
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook

from apps.common.money import round_money

# A Decimal is a workbook's numeric cell. Every other cell is stripped text.
Cell = str | Decimal
Sheet = list[list[Cell]]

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

MAX_MEMORY_BYTES = 200 * 1024 * 1024
MAX_CPU_SECONDS = 15

TOO_LARGE_EXIT_CODE = 3
FORMAT_CURRENCY_SIGNS = "€£¥"


class WorkbookTooLargeError(Exception):
    pass


def main() -> None:
    resource.setrlimit(resource.RLIMIT_CPU, (MAX_CPU_SECONDS, MAX_CPU_SECONDS))
    # macOS rejects this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    try:
        sheets = _read_visible_sheets(sys.stdin.buffer.read())
        sys.stdout.buffer.write(pickle.dumps(sheets))
    except (MemoryError, WorkbookTooLargeError):
        sys.exit(TOO_LARGE_EXIT_CODE)


def _read_visible_sheets(content: bytes) -> list[Sheet]:
    _check_expanded_size(content)
    workbook = load_workbook(
        BytesIO(content), read_only=True, data_only=True, keep_links=False
    )
    return _read_sheets(
        sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"
    )


def _check_expanded_size(content: bytes) -> None:
    with ZipFile(BytesIO(content)) as archive:
        parts = archive.infolist()
        if sum(part.file_size for part in parts) > MAX_EXPANDED_BYTES:
            raise WorkbookTooLargeError
        streamed_tag_count = other_tag_count = 0
        for part in parts:
            # Without a size, `read` decompresses past the part's declared size.
            tag_count = archive.open(part).read(part.file_size).count(b"<")
            if part.filename.startswith(STREAMED_PART_PREFIXES):
                streamed_tag_count += tag_count
            else:
                other_tag_count += tag_count
    if (
        streamed_tag_count > MAX_STREAMED_TAG_COUNT
        or other_tag_count > MAX_OTHER_TAG_COUNT
    ):
        raise WorkbookTooLargeError


def _read_sheets(sheets: Iterable[Any]) -> list[Sheet]:
    cell_count = 0

    def read_rows(sheet: Any) -> Iterator[list[Cell]]:
        nonlocal cell_count
        # Some programs write wrong dimensions, and openpyxl would stop reading there.
        sheet.reset_dimensions()
        for row_number, row in enumerate(sheet.iter_rows(), start=1):
            cell_count += len(row) or 1
            if cell_count > MAX_CELL_COUNT or row_number > MAX_ROW_NUMBER:
                raise WorkbookTooLargeError
            yield [_convert_cell(cell) for cell in row[:MAX_COLUMN_COUNT]]

    return [list(read_rows(sheet)) for sheet in sheets]


def _convert_cell(cell: Any) -> Cell:
    """Convert `cell`, keeping the leading zeros or currency sign of its format."""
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


if __name__ == "__main__":
    main()
