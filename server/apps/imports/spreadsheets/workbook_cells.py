"""Converts a worksheet's cells to the values that the sheet shows."""

import re
from datetime import date
from decimal import Decimal
from typing import Any

from openpyxl.utils.escape import unescape
from openpyxl.worksheet.cell_range import CellRange

from apps.common.money import round_money

# A Decimal is a workbook's numeric cell. Every other cell is stripped text.
Cell = str | Decimal
Sheet = list[list[Cell]]

MAX_COLUMN_COUNT = 64

FORMAT_CURRENCY_SIGNS = "€£¥"
AMOUNT_TEXT = re.compile(r"[$€£¥]? ?[\d.,]+")
# In a number format: a digit, a quoted text, an escaped character or a separator.
MASK_TOKEN = re.compile(r'0|"[^"]*"|\\.|[- ]')


def convert_cell(cell: Any) -> Cell:
    """Convert `cell`, keeping the digit mask or currency sign of its format."""
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, date):
        return value.strftime("%Y-%m-%d")
    if cell.data_type != "n":
        return unescape(str(value)).strip()
    # Spreadsheets keep 15 significant digits. The rest is binary rounding error.
    number = Decimal(f"{value:.15g}")
    if str(number).isdigit() and _is_digit_mask(cell.number_format):
        return _apply_digit_mask(str(number), cell.number_format)
    for sign in FORMAT_CURRENCY_SIGNS:
        if sign in cell.number_format:
            return f"{sign}{round_money(number)}"
    return number


def fill_merged_range(sheet: Sheet, merged_range: CellRange) -> None:
    """Copy the value of `merged_range`, which only its first cell stores."""
    rows = sheet[merged_range.min_row - 1 : merged_range.max_row]
    start = merged_range.min_col - 1
    if not rows or start >= len(rows[0]):
        return
    value = rows[0][start]
    # An amount applies to each column that it spans, but a text is a title.
    is_amount = AMOUNT_TEXT.fullmatch(str(value))
    end = min(merged_range.max_col, MAX_COLUMN_COUNT) if is_amount else start + 1
    for row in rows:
        # A row with no value of its own only makes the row above it taller.
        if any(cell != "" for cell in row):
            row.extend([""] * (end - len(row)))
            row[start:end] = [value] * (end - start)


def _is_digit_mask(number_format: str) -> bool:
    """Return whether `number_format` is one for codes, such as 00000-0000."""
    return "00" in number_format and not MASK_TOKEN.sub("", number_format)


def _apply_digit_mask(digits: str, mask: str) -> str:
    tokens = MASK_TOKEN.findall(mask)
    digits = digits.zfill(tokens.count("0"))
    # The first 0 of the mask takes any extra digits.
    first_length = len(digits) - tokens.count("0") + 1
    groups = iter([digits[:first_length], *digits[first_length:]])
    return "".join(
        next(groups) if token == "0" else token.removeprefix("\\").strip('"')
        for token in tokens
    ).strip()
