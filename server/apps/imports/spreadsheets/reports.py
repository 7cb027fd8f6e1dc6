"""The result of an import or of its dry run."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass, field
from typing import Protocol, TypeVar

from apps.imports.spreadsheets.rows import Row

MAX_ERROR_COUNT = 100
MAX_PREVIEW_COUNT = 50


class ImportRecord(Protocol):
    @property
    def is_new(self) -> bool: ...


RecordT = TypeVar("RecordT", bound=ImportRecord)


@dataclass(frozen=True)
class RowError:
    row_number: int
    # One line for each of the row's errors.
    message: str


@dataclass(frozen=True)
class ValueChange:
    """A stored value that the import replaces, formatted for display."""

    label: str
    old_value: str
    new_value: str


@dataclass(frozen=True)
class PreviewItem:
    """One parsed record, formatted for display."""

    row_number: int
    title: str
    details: list[str]
    is_new: bool
    changes: list[ValueChange]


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
        with row.collect_errors():
            read_row(row)
        if row.errors:
            errors.append(RowError(row.number, "\n".join(dict.fromkeys(row.errors))))
        if len(errors) == MAX_ERROR_COUNT:
            break
    return errors


def build_preview(
    records: Sequence[RecordT], build_item: Callable[[RecordT], PreviewItem]
) -> list[PreviewItem]:
    """Preview the first `records`, and every later one that replaces a value."""
    first_items = [build_item(record) for record in records[:MAX_PREVIEW_COUNT]]
    later_updates = (
        build_item(record)
        for record in records[MAX_PREVIEW_COUNT:]
        if not record.is_new
    )
    return [*first_items, *(item for item in later_updates if item.changes)]
