"""The shared steps of submitting a quote or an invoice."""

from collections.abc import Iterable, Sequence
from dataclasses import asdict
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from django.utils.translation import gettext as _

from apps.common.errors import ClientIdConflictError, InvalidFieldError
from apps.common.money import format_money
from apps.jobs.models import Invoice, JobEvent, PricedDocument, Quote
from apps.jobs.pricing.lines import Line, calculate_totals
from apps.jobs.workflow.state import JobState

MAX_TOTAL = Decimal("9999999.99")

DocumentT = TypeVar("DocumentT", Quote, Invoice)


def is_replay(
    state: JobState,
    documents: Iterable[PricedDocument],
    lines: Sequence[Line],
    client_id: UUID | None,
) -> bool:
    """Return whether `state.user` already sent `client_id` during this assignment."""
    if client_id is None or state.user is None:
        return False
    for document in documents:
        is_own = document.created_by_id == state.user.id
        is_current = document.assignment_id == state.job.assignment_id
        if document.client_id == client_id and is_own and is_current:
            if document.lines != list(lines):
                raise ClientIdConflictError(document.id)
            return True
    return False


def build_document(
    document_class: type[DocumentT],
    event: JobEvent,
    lines: Sequence[Line],
    client_id: UUID | None,
) -> DocumentT:
    """Return the unsaved quote or invoice whose submission `event` records."""
    job = event.job
    totals = calculate_totals(lines, job.location.tax_rate)
    if totals.total > MAX_TOTAL:
        limit = format_money(MAX_TOTAL, job.organisation.currency)
        raise InvalidFieldError(
            "lines", _("The total can't be more than %(limit)s.") % {"limit": limit}
        )
    return document_class(
        job=job,
        assignment_id=event.assignment_id,
        created_by_id=event.actor_id,
        created_at=event.created_at,
        client_id=client_id,
        stored_lines=[asdict(line) for line in lines],
        tax_rate=job.location.tax_rate,
        **asdict(totals),
    )
