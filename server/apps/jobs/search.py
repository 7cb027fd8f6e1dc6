"""`Job.search_text`: everything that a search matches, one value a line."""

import re

from django.db.models import Q, QuerySet, Value
from django.db.models.functions import Replace

from apps.common.text import normalise_text
from apps.jobs.models import Job


def build_search_text(job: Job) -> str:
    values = [
        f"#{job.job_number}",
        job.description,
        " ".join(job.category.names.values()),
    ]
    lines = [normalise_text(value) for value in values]
    if job.equipment:
        lines.append(_build_name_line(job.equipment.label))
    if job.vendor:
        lines.append(_build_name_line(job.vendor.name))
    return "\n".join(lines)


def build_search_filter(search: str) -> Q:
    """Match the jobs that hold every word of `search`."""
    words = normalise_text(search).split()
    has_every_word = Q(*(Q(search_text__contains=word) for word in words))
    if len(words) < 2:
        return has_every_word
    # This matches no further job. It shows PostgreSQL how often the words occur
    # together, so that it reads a common phrase in list order, not from `job_search`.
    return has_every_word | Q(search_text__regex=".*".join(map(re.escape, words)))


def replace_search_name(jobs: QuerySet[Job], *, old_name: str, new_name: str) -> None:
    """Make `jobs` searchable by the new name of their vendor or equipment."""
    old_line, new_line = _build_name_line(old_name), _build_name_line(new_name)
    if old_line != new_line:
        jobs.update(
            search_text=Replace("search_text", Value(old_line), Value(new_line))
        )


def _build_name_line(name: str) -> str:
    # Normalised text holds no tab, so a rename cannot match part of a description.
    return f"\t{normalise_text(name)}\t"
