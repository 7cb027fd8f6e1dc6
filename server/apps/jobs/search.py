"""`Job.search_text`: every searchable value of a job, one per line."""

from typing import Any

from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import F, Lookup, Q, QuerySet, Value
from django.db.models.functions import Replace
from django.db.models.sql.compiler import SQLCompiler

from apps.common.text import normalize_text
from apps.jobs.models import Job


class ContainsInOrder(Lookup):
    """Matches text that contains a list of words in order, faster than a regex."""

    prepare_rhs = False

    def as_sql(
        self, compiler: SQLCompiler, connection: BaseDatabaseWrapper
    ) -> tuple[str, tuple[Any, ...]]:
        column, parameters = self.process_lhs(compiler, connection)
        pattern = "%".join(map(connection.ops.prep_for_like_query, self.rhs))
        return f"{column} LIKE %s", (*parameters, f"%{pattern}%")


def build_search_text(job: Job) -> str:
    values = [
        f"#{job.job_number}",
        job.description,
        " ".join(job.category.names.values()),
    ]
    lines = [normalize_text(value) for value in values]
    if job.equipment:
        lines.append(_build_name_line(job.equipment.label))
    if job.vendor:
        lines.append(_build_name_line(job.vendor.name))
    return "\n".join(lines)


def build_search_filter(search: str) -> Q:
    """Match the jobs that contain every word of `search`."""
    words = normalize_text(search).split()
    has_every_word = Q(*(Q(search_text__contains=word) for word in words))
    if len(words) < 2:
        return has_every_word
    # This matches no further job. It shows PostgreSQL how often the words occur
    # together, so that it reads a common phrase in list order, not from `job_search`.
    return has_every_word | Q(ContainsInOrder(F("search_text"), words))


def replace_search_name(jobs: QuerySet[Job], *, old_name: str, new_name: str) -> None:
    """Make `jobs` searchable by the new name of their vendor or equipment."""
    old_line, new_line = _build_name_line(old_name), _build_name_line(new_name)
    if old_line != new_line:
        jobs.update(
            search_text=Replace("search_text", Value(old_line), Value(new_line))
        )


def _build_name_line(name: str) -> str:
    # Normalized text holds no tab, so a rename cannot match part of a description.
    return f"\t{normalize_text(name)}\t"
