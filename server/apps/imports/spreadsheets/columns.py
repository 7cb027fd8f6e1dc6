"""Matches a spreadsheet's headings with the columns of an import."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from operator import attrgetter
from typing import NamedTuple

from django.conf import settings
from django.utils import translation
from django_stubs_ext import StrOrPromise

from apps.common.text import normalize_text

# The end of "Trip fee (per visit)".
HEADING_NOTE = re.compile(r"[(\[].*", re.DOTALL)


@dataclass(frozen=True, eq=False)
class Column:
    label: StrOrPromise
    # The other accepted headings, separated by commas, with the most specific first.
    headings: str
    # The column's description in the template.
    hint: StrOrPromise
    is_required: bool = False


class HeadingMatch(NamedTuple):
    column: Column
    # 0 for the column's label, else the heading's position in `Column.headings`.
    rank: int
    has_note: bool = False


class HeadingIndex:
    def __init__(self, columns: Sequence[Column]) -> None:
        self._matches_by_key = {
            normalize_name(heading): HeadingMatch(column, rank)
            for column in columns
            for rank, heading in enumerate(column.headings.split(","), start=1)
        }
        for language, _name in settings.LANGUAGES:
            with translation.override(language):
                for column in columns:
                    key = normalize_name(str(column.label))
                    self._matches_by_key[key] = HeadingMatch(column, 0)

    def match_columns(self, headings: Sequence[str]) -> list[Column | None]:
        """Return each heading's column, or None if it is unknown or outranked."""
        matches = [self._match_heading(heading) for heading in headings]
        best_matches: dict[Column, HeadingMatch] = {}
        for match in sorted(filter(None, matches), key=attrgetter("rank", "has_note")):
            best_matches.setdefault(match.column, match)
        return [
            match.column if match and match == best_matches[match.column] else None
            for match in matches
        ]

    def _match_heading(self, heading: str) -> HeadingMatch | None:
        if match := self._matches_by_key.get(normalize_name(heading)):
            # "Store #" yields to "Store", though both normalize to one key.
            return match._replace(has_note="#" in heading)
        match = self._matches_by_key.get(normalize_name(HEADING_NOTE.sub("", heading)))
        return match._replace(has_note=True) if match else None


def normalize_name(name: str) -> str:
    """Reduce `name` to its letters, vowel signs and digits, for lookup."""
    return "".join(
        character
        for character in normalize_text(name.replace("&", "and"))
        if unicodedata.category(character)[0] in "LMN"
    )
