"""Finds the table in a spreadsheet and reads its rows by column."""

import csv
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from django.core.files import File
from django.utils.text import Truncator
from django.utils.translation import gettext as _

from apps.imports.spreadsheets.columns import Column, HeadingIndex, normalize_name
from apps.imports.spreadsheets.files import (
    MAX_ROW_COUNT,
    Cell,
    Grid,
    build_file_error,
    build_too_large_error,
    read_grids,
)
from apps.imports.spreadsheets.rows import Row
from apps.imports.spreadsheets.workbook_cells import AMOUNT_TEXT

MAX_TITLE_ROW_COUNT = 20
TOTAL_LABELS = {"total", "totals", "totales", "subtotal", "grandtotal", "totalgeneral"}


@dataclass(frozen=True)
class Table:
    rows: list[Row]
    ignored_headings: list[str]


@dataclass(frozen=True)
class Header:
    row_number: int
    headings: list[str]
    # The column that each heading names, or None for an ignored heading.
    columns: list[Column | None]
    missing_columns: list[Column]
    following_rows: Grid


def read_table(file: File, columns: Sequence[Column]) -> Table:
    """Read the rows of `file` below the first that names every required column."""
    header = _select_header([_find_header(grid, columns) for grid in read_grids(file)])
    rows = _read_rows(header)
    if not rows:
        raise build_file_error(_("This file has no rows under its headings."))
    ignored_headings = [
        Truncator(heading).chars(60)
        for heading, column in zip(header.headings, header.columns, strict=True)
        if heading and column is None
    ]
    return Table(rows, ignored_headings)


def _find_header(grid: Grid, columns: Sequence[Column]) -> Header:
    """Return the early row of `grid` that lacks the fewest required columns."""
    heading_index = HeadingIndex(columns)
    required_columns = [column for column in columns if column.is_required]
    best_header = Header(0, [], [], required_columns, grid)
    # Quoted fields are malformed under any delimiter but the file's own.
    with suppress(csv.Error):
        for row_number, cells in islice(grid, MAX_TITLE_ROW_COUNT + 1):
            headings = [str(cell) for cell in cells]
            found = heading_index.match_columns(headings)
            missing = [column for column in required_columns if column not in found]
            if len(missing) < len(best_header.missing_columns):
                best_header = Header(row_number, headings, found, missing, grid)
            if not missing:
                break
    return best_header


def _select_header(headers: Sequence[Header]) -> Header:
    if sum(not header.missing_columns for header in headers) > 1:
        raise build_file_error(
            _("More than one sheet has these columns. Put every row on one sheet.")
        )
    header = min(headers, key=lambda header: len(header.missing_columns))
    if header.missing_columns:
        labels = ", ".join(str(column.label) for column in header.missing_columns)
        raise build_file_error(
            _("We couldn't find these columns: %(labels)s. See the template.")
            % {"labels": labels}
        )
    for column in header.columns:
        if column and header.columns.count(column) > 1:
            raise build_file_error(
                _("More than one column holds “%(column)s”. Keep only one.")
                % {"column": column.label}
            )
    return header


def _read_rows(header: Header) -> list[Row]:
    rows: list[Row] = []
    row_number = header.row_number
    try:
        for row_number, cells in header.following_rows:
            if not _is_record(cells):
                continue
            if len(rows) == MAX_ROW_COUNT:
                raise build_too_large_error()
            rows.append(_build_row(header, row_number, cells))
    except csv.Error:
        raise build_file_error(
            _("Row %(row)d has a quotation mark that is misplaced or never closed.")
            % {"row": row_number + 1}
        ) from None
    return rows


def _is_record(cells: list[Cell]) -> bool:
    """Return False for a row of totals, or of only symbols such as "$" and "---"."""
    texts = [str(cell) for cell in cells if any(map(str.isalnum, str(cell)))]
    if texts and normalize_name(texts[0]) in TOTAL_LABELS:
        return not all(map(AMOUNT_TEXT.fullmatch, texts[1:]))
    return bool(texts)


def _build_row(header: Header, row_number: int, cells: list[Cell]) -> Row:
    # An unquoted delimiter shifts every later value into the wrong column.
    if any(cell != "" for cell in cells[len(header.columns) :]):
        raise build_file_error(
            _(
                "Row %(row)d has more values than there are headings. Add the missing "
                "heading, or put quotes around a value that contains a comma."
            )
            % {"row": row_number}
        )
    return Row(
        row_number,
        {
            column: cell
            for column, cell in zip(header.columns, cells, strict=False)
            if column and cell != ""
        },
    )
