"""Queries on `Job.search_text`, which `copied_columns.py` writes."""

import re
from typing import Any

from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import F, Func, Lookup, Q, TextField, Value
from django.db.models.sql.compiler import SQLCompiler

from apps.common.text import normalize_text

# Precedes the invoice number, which ends the text. `normalize_text` leaves no tab.
INVOICE_SEPARATOR = "\t"

_TEXT_WITHOUT_INVOICE = Func(
    F("search_text"),
    Value(INVOICE_SEPARATOR),
    Value(1),
    function="split_part",
    output_field=TextField(),
)
_JOB_NUMBER = re.compile(r"(?:#|pl-)? ?([0-9]{1,9})")
_DEFAULT_INVOICE_NUMBER = re.compile(r"pl-([0-9]+)")


class ContainsInOrder(Lookup):
    """Matches text that contains a list of words in order, faster than a regex."""

    prepare_rhs = False

    def as_sql(
        self, compiler: SQLCompiler, connection: BaseDatabaseWrapper
    ) -> tuple[str, tuple[Any, ...]]:
        column, parameters = self.process_lhs(compiler, connection)
        pattern = "%".join(map(connection.ops.prep_for_like_query, self.rhs))
        return f"{column} LIKE %s", (*parameters, f"%{pattern}%")


def build_search_filter(
    search: str, *, includes_restaurant: bool, includes_invoice: bool
) -> Q:
    """Match the jobs that contain every word of `search`.

    Without `includes_restaurant`, the first line of the search text is skipped.
    Without `includes_invoice` the invoice number is, and `job_search` is not used.
    """
    words = normalize_text(search).split()
    prefix = [] if includes_restaurant else ["\n"]
    text = F("search_text") if includes_invoice else _TEXT_WITHOUT_INVOICE

    def match_in_order(*ordered_words: str) -> Q:
        return Q(ContainsInOrder(text, [*prefix, *ordered_words]))

    def match_word(word: str) -> Q:
        if match := _DEFAULT_INVOICE_NUMBER.fullmatch(word):
            return match_in_order(word) | match_in_order(f"#{match[1]}")
        return match_in_order(word)

    has_every_word = Q(*map(match_word, words))
    if len(words) < 2:
        return has_every_word
    # This matches no further job. It shows PostgreSQL how often the words occur
    # together, so that it reads a common phrase in list order, not from `job_search`.
    return has_every_word | match_in_order(*words)


def parse_job_number(search: str) -> int | None:
    """Return the number of a `search` such as "1042", "#1042" or "PL-1042"."""
    match = _JOB_NUMBER.fullmatch(normalize_text(search))
    return int(match[1]) if match else None
