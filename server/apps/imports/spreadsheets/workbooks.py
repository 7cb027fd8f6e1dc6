"""A program that reads an XLSX file from stdin and pickles its sheets to stdout.

It runs as a subprocess with resource limits, because a small file can cost openpyxl
gigabytes and minutes in more ways than validation can detect.
"""

import pickle
import re
import sys
from collections.abc import Iterator
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from openpyxl.reader.excel import ExcelReader
from openpyxl.worksheet.cell_range import CellRange

from apps.common.process_limits import limit_own_resources
from apps.imports.spreadsheets.workbook_cells import (
    MAX_COLUMN_COUNT,
    Sheet,
    convert_cell,
    fill_merged_range,
)

# Includes empty rows, which formatting can leave far below the data.
MAX_ROW_NUMBER = 70_000

MAX_EXPANDED_BYTES = 30 * 1024 * 1024
# openpyxl streams cells and shared strings, but builds every other part in memory.
STREAMED_PART_PREFIXES = ("xl/worksheets/", "xl/sharedStrings")
MAX_STREAMED_TAG_COUNT = 1_000_000
MAX_OTHER_TAG_COUNT = 100_000
# Includes the empty cells with which openpyxl fills the gaps of a sparse sheet.
MAX_CELL_COUNT = 2_000_000

TOO_LARGE_EXIT_CODE = 3

# openpyxl knows only the Transitional namespaces, not those of "Strict Open XML".
TRANSITIONAL_NAMESPACES = {
    b"http://purl.oclc.org/ooxml/spreadsheetml/main": (
        b"http://schemas.openxmlformats.org/spreadsheetml/2006/main"
    ),
    b"http://purl.oclc.org/ooxml/officeDocument/relationships": (
        b"http://schemas.openxmlformats.org/officeDocument/2006/relationships"
    ),
}
# openpyxl's streaming mode skips these elements.
MERGED_RANGE = re.compile(rb"""<(?:\w+:)?mergeCell\s+ref=["']([A-Z]+\d+:[A-Z]+\d+)""")


class WorkbookTooLargeError(Exception):
    pass


def main() -> None:
    limit_own_resources()
    try:
        sheets = list(WorkbookReader(sys.stdin.buffer.read()).read_visible_sheets())
        sys.stdout.buffer.write(pickle.dumps(sheets))
    except (MemoryError, WorkbookTooLargeError):
        sys.exit(TOO_LARGE_EXIT_CODE)


class WorkbookReader:
    def __init__(self, content: bytes) -> None:
        _check_expanded_size(content)
        self._cell_count = 0
        self._reader = ExcelReader(
            _convert_to_transitional(content),
            read_only=True,
            data_only=True,
            keep_links=False,
        )
        self._reader.read()

    def read_visible_sheets(self) -> Iterator[Sheet]:
        part_names = {
            sheet.name: relationship.target
            for sheet, relationship in self._reader.parser.find_sheets()
        }
        for worksheet in self._reader.wb.worksheets:
            if worksheet.sheet_state == "visible":
                sheet = self._read_cells(worksheet)
                self._fill_merged_ranges(sheet, part_names[worksheet.title])
                yield sheet

    def _read_cells(self, worksheet: Any) -> Sheet:
        # Some programs write wrong dimensions, and openpyxl would stop reading there.
        worksheet.reset_dimensions()
        sheet: Sheet = []
        for row in worksheet.iter_rows():
            if len(sheet) == MAX_ROW_NUMBER:
                raise WorkbookTooLargeError
            self._count_cells(len(row) or 1)
            sheet.append([convert_cell(cell) for cell in row[:MAX_COLUMN_COUNT]])
        return sheet

    def _fill_merged_ranges(self, sheet: Sheet, part_name: str) -> None:
        for match in MERGED_RANGE.finditer(self._reader.archive.read(part_name)):
            merged_range = CellRange(match[1].decode())
            self._count_cells(min(merged_range.size["rows"], len(sheet)))
            fill_merged_range(sheet, merged_range)

    def _count_cells(self, cell_count: int) -> None:
        self._cell_count += cell_count
        if self._cell_count > MAX_CELL_COUNT:
            raise WorkbookTooLargeError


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


def _convert_to_transitional(content: bytes) -> BytesIO:
    output = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(output, "w") as destination:
        for part in source.infolist():
            data = source.open(part).read(part.file_size)
            for strict, transitional in TRANSITIONAL_NAMESPACES.items():
                data = data.replace(strict, transitional)
            destination.writestr(part.filename, data)
    return output


if __name__ == "__main__":
    main()
