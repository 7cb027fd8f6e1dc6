"""The result of an import or of its dry run."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, field

from apps.imports.spreadsheets.tables import InvalidRowError, Row

MAX_ERROR_COUNT = 100
MAX_PREVIEW_COUNT = 50


@dataclass(frozen=True)
class RowError:
    row_number: int
    message: str


@dataclass(frozen=True)
class PreviewItem:
    """One parsed record, formatted for display."""

    row_number: int
    title: str
    details: list[str]
    is_new: bool


@dataclass(frozen=True, kw_only=True)
class ImportReport:
    """With any `errors`, nothing is saved and both counts are 0."""

    created_count: int = 0
    updated_count: int = 0
    errors: list[RowError] = field(default_factory=list)
    preview: list[PreviewItem] = field(default_factory=list)
    ignored_headings: list[str] = field(default_factory=list)


def collect_row_errors(
    rows: Iterable[Row], read_row: Callable[[Row], None]
) -> list[RowError]:
    """Call `read_row` on each row, until MAX_ERROR_COUNT of them have failed."""
    errors = []
    for row in rows:
        try:
            read_row(row)
        except InvalidRowError as error:
            errors.append(RowError(row.number, str(error)))
        if len(errors) == MAX_ERROR_COUNT:
            break
    return errors
