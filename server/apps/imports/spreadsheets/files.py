"""Parses an uploaded CSV or XLSX file into grids of cells."""

import csv
import math
import pickle
import signal
from collections.abc import Iterable, Iterator
from io import StringIO

import charset_normalizer
from django.core.files import File
from django.utils.translation import gettext as _

from apps.common.decoding import run_decoder
from apps.common.errors import InvalidFieldError, TooLargeError
from apps.imports.spreadsheets import workbooks
from apps.imports.spreadsheets.workbook_cells import MAX_COLUMN_COUNT, Cell
from apps.imports.spreadsheets.workbooks import MAX_ROW_NUMBER

# The non-empty rows, each with the number that a spreadsheet program shows for it.
Grid = Iterator[tuple[int, list[Cell]]]

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_ROW_COUNT = 10_000

ZIP_SIGNATURE = b"PK\x03\x04"
CSV_DELIMITERS = ",;\t|"
CSV_ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def read_grids(file: File) -> list[Grid]:
    """Return a grid for each visible sheet of `file`, or for each CSV delimiter."""
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise build_too_large_error()
    if content.startswith(ZIP_SIGNATURE):
        return _read_workbook(content)
    # Each encoding must fit the whole file. The sample only ranks those that do,
    # and a larger one prefers Windows-1252 for valid UTF-8 with a "€".
    decoded = charset_normalizer.from_bytes(
        content, cp_isolation=CSV_ENCODINGS, steps=1, chunk_size=1, threshold=math.inf
    ).best()
    if decoded is None:
        raise _build_unreadable_error()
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
    """Parse `text` strictly, since an unclosed quote would absorb the later rows."""
    for fields in csv.reader(
        StringIO(text, newline=None),
        delimiter=delimiter,
        skipinitialspace=True,
        strict=True,
    ):
        yield [field.strip() for field in fields[:MAX_COLUMN_COUNT]]


def _read_workbook(content: bytes) -> list[Grid]:
    result = run_decoder(workbooks.__name__, stdin=content)
    # The kernel enforces the CPU limit with SIGKILL.
    if result.returncode in (workbooks.TOO_LARGE_EXIT_CODE, -signal.SIGKILL):
        raise build_too_large_error()
    sheets = pickle.loads(result.stdout) if result.returncode == 0 else []
    if not sheets:
        raise _build_unreadable_error()
    return [_number_rows(sheet) for sheet in sheets]
