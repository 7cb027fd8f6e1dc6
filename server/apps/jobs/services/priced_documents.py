"""The shared steps of submitting a quote or an invoice."""

from collections.abc import Iterable, Sequence
from dataclasses import asdict
from typing import TypeVar
from uuid import UUID

from django.utils.translation import gettext as _

from apps.common.edits import ExpectedValues, require_expected_values
from apps.common.errors import ClientIdConflictError, InvalidFieldError
from apps.common.money import MAX_AMOUNT, format_money
from apps.jobs.models import Invoice, JobEvent, Quote
from apps.jobs.pricing.lines import Line, Totals, calculate_totals
from apps.jobs.workflow.state import JobState

DocumentT = TypeVar("DocumentT", Quote, Invoice)


def find_replayed_document(
    state: JobState,
    documents: Iterable[DocumentT],
    lines: Sequence[Line],
    client_id: UUID | None,
) -> DocumentT | None:
    """Return what `state.user` already sent as `client_id` during this assignment."""
    if client_id is None or state.user is None:
        return None
    for document in documents:
        is_own = document.created_by_id == state.user.id
        is_current = document.assignment_id == state.job.assignment_id
        if document.client_id == client_id and is_own and is_current:
            if document.lines != list(lines):
                raise ClientIdConflictError(document.id)
            return document
    return None


def require_expected_documents(
    state: JobState, expected_values: ExpectedValues
) -> None:
    """Raise a ConflictError if the vendor's user has not seen the job's documents."""
    job, quote, invoice = state.job, state.approved_quote, state.current_invoice
    own_quote_ids = (
        row.id for row in state.quotes if row.assignment_id == job.assignment_id
    )
    require_expected_values(
        job,
        expected_values,
        latest_quote_id=next(own_quote_ids, None),
        approved_quote_id=quote.id if quote else None,
        latest_invoice_id=invoice.id if invoice else None,
    )


def build_document(
    document_class: type[DocumentT],
    event: JobEvent,
    lines: Sequence[Line],
    client_id: UUID | None,
) -> DocumentT:
    """Return the unsaved quote or invoice whose submission `event` records."""
    job = event.job
    totals = calculate_totals(
        lines, job.location.tax_rate, is_labour_taxed=job.location.is_labour_taxed
    )
    _validate_amounts(lines, totals, job.organisation.currency)
    return document_class(
        job=job,
        assignment_id=event.assignment_id,
        created_by_id=event.actor_id,
        created_at=event.created_at,
        client_id=client_id,
        stored_lines=[asdict(line) for line in lines],
        tax_rate=job.location.tax_rate,
        is_labour_taxed=job.location.is_labour_taxed,
        **asdict(totals),
    )


def _validate_amounts(lines: Sequence[Line], totals: Totals, currency: str) -> None:
    if totals.subtotal < 0:
        raise InvalidFieldError(
            "lines", _("The discount can't be more than the other lines.")
        )
    if totals.total > MAX_AMOUNT:
        limit = format_money(MAX_AMOUNT, currency)
        raise InvalidFieldError(
            "lines", _("The total can't be more than %(limit)s.") % {"limit": limit}
        )
    if any(abs(line.amount) > MAX_AMOUNT for line in lines):
        limit = format_money(MAX_AMOUNT, currency)
        raise InvalidFieldError(
            "lines", _("A line can't be more than %(limit)s.") % {"limit": limit}
        )
