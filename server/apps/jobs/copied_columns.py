"""The columns of Job that copy related rows, so that a list filters on one table."""

from functools import cache

from django.conf import settings
from django.utils import translation

from apps.catalog.models import CategoryGroup, ServiceCategory
from apps.common.text import normalize_text
from apps.jobs.models import Job
from apps.jobs.search import INVOICE_SEPARATOR

# The relations that `set_copied_columns` reads, and the fields that it sets.
SOURCE_RELATIONS = [
    "assignment__vendor",
    "category",
    "current_invoice",
    "equipment",
    "location",
    "organisation",
]
COPIED_FIELDS = ["vendor", "acceptance_deadline", "accepted_at", "search_text"]


def set_copied_columns(job: Job) -> None:
    """Set the COPIED_FIELDS of `job`, without saving it."""
    assignment = job.assignment
    job.vendor = assignment.vendor if assignment else None
    job.acceptance_deadline = assignment.acceptance_deadline if assignment else None
    job.accepted_at = assignment.accepted_at if assignment else None
    job.search_text = _build_search_text(job)


def _build_search_text(job: Job) -> str:
    values = [
        # `build_search_filter` skips this first line for the restaurant's own users.
        f"{job.organisation.name} {job.location.name}",
        f"#{job.job_number}",
        job.description,
        build_category_text(job.category),
    ]
    if job.equipment:
        values.append(job.equipment.label)
    if job.vendor:
        values.append(job.vendor.name)
    text = "\n".join(map(normalize_text, values))
    # `build_search_filter` reads a default invoice number as the job's number.
    if job.current_invoice and not job.current_invoice.has_default_number:
        text += INVOICE_SEPARATOR + normalize_text(job.current_invoice.invoice_number)
    return text


def build_category_text(category: ServiceCategory) -> str:
    names = [*category.names.values(), _join_group_names(category.group)]
    return normalize_text(" ".join(names))


@cache
def _join_group_names(group: str) -> str:
    """Return the name of `group` in every language."""
    names = []
    for language, _name in settings.LANGUAGES:
        with translation.override(language):
            names.append(str(CategoryGroup(group).label))
    return " ".join(names)
