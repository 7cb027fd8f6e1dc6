"""Checks that several job actions share."""

from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from django.utils.translation import gettext as _

from apps.common.errors import InvalidFieldError, NotFoundError
from apps.common.models import BaseModel

RowT = TypeVar("RowT", bound=BaseModel)


def require_text(field: str, text: str) -> None:
    if not text.strip():
        raise InvalidFieldError(field, _("Add a short explanation."))


def get_row_by_id(rows: Iterable[RowT], row_id: UUID) -> RowT:
    row = next((row for row in rows if row.id == row_id), None)
    if row is None:
        raise NotFoundError
    return row
