"""One row of a table, which collects the errors of all its cells."""

import re
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import TypeVar

from django.utils.text import Truncator
from django.utils.translation import gettext as _

from apps.imports.spreadsheets.columns import Column
from apps.imports.spreadsheets.files import Cell
from apps.imports.spreadsheets.placeholders import is_placeholder

# A failed formula's result, or what a narrow column shows in place of a number.
SPREADSHEET_ERROR = re.compile(r"#[¡¿]?[A-Z/0_]+[!?]|#{3,}")

ValueT = TypeVar("ValueT")


class InvalidRowError(Exception):
    """A validation error in one row. Each of its `args` is a message for the user."""


@dataclass(frozen=True)
class Row:
    number: int
    # The non-empty cells.
    cells: Mapping[Column, Cell]
    errors: list[str] = field(default_factory=list)

    def parse_required(
        self, column: Column, parser: Callable[[Cell], ValueT]
    ) -> ValueT | None:
        """Return the value in `column`, or add to `errors` and return None."""
        error_count = len(self.errors)
        value = self.parse_optional(column, parser)
        if value is None and len(self.errors) == error_count:
            self.errors.append(_("Fill in “%(column)s”.") % {"column": column.label})
        return value

    def parse_optional(
        self, column: Column, parser: Callable[[Cell], ValueT]
    ) -> ValueT | None:
        """As `parse_required`, but an empty cell or a placeholder is no error."""
        cell = self.cells.get(column, "")
        try:
            _reject_spreadsheet_error(cell)
            return None if is_placeholder(str(cell)) else parser(cell)
        except InvalidRowError as error:
            self.errors.extend(f"{column.label}: {message}" for message in error.args)
            return None

    @contextmanager
    def collect_errors(self) -> Iterator[None]:
        """Add an InvalidRowError from the block to `errors`, instead of raising it."""
        try:
            yield
        except InvalidRowError as error:
            self.errors.extend(error.args)


def quote_value(value: Cell) -> str:
    return f"“{Truncator(str(value)).chars(60)}”"


def _reject_spreadsheet_error(cell: Cell) -> None:
    if SPREADSHEET_ERROR.fullmatch(str(cell)):
        raise InvalidRowError(
            _("%(value)s is a spreadsheet error. Type the value in its place.")
            % {"value": quote_value(cell)}
        )
