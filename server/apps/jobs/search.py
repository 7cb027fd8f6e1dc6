"""Queries on `Job.search_text`, which `copied_columns.py` writes."""

from typing import Any

from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import F, Lookup, Q
from django.db.models.sql.compiler import SQLCompiler

from apps.common.text import normalize_text


class ContainsInOrder(Lookup):
    """Matches text that contains a list of words in order, faster than a regex."""

    prepare_rhs = False

    def as_sql(
        self, compiler: SQLCompiler, connection: BaseDatabaseWrapper
    ) -> tuple[str, tuple[Any, ...]]:
        column, parameters = self.process_lhs(compiler, connection)
        pattern = "%".join(map(connection.ops.prep_for_like_query, self.rhs))
        return f"{column} LIKE %s", (*parameters, f"%{pattern}%")


def build_search_filter(search: str) -> Q:
    """Match the jobs that contain every word of `search`."""
    words = normalize_text(search).split()
    has_every_word = Q(*(Q(search_text__contains=word) for word in words))
    if len(words) < 2:
        return has_every_word
    # This matches no further job. It shows PostgreSQL how often the words occur
    # together, so that it reads a common phrase in list order, not from `job_search`.
    return has_every_word | Q(ContainsInOrder(F("search_text"), words))
