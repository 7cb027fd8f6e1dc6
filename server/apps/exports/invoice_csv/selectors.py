from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from django.db.models import Count, F, Func, IntegerField, QuerySet, Sum

from apps.accounts.models import User
from apps.common.filters import FilterValues
from apps.common.money import ZERO
from apps.exports.invoice_csv.filters import ExportPartFilterSet
from apps.exports.invoice_csv.layouts import PROGRAMS_BY_LAYOUT
from apps.exports.invoice_csv.program_rows import Program, get_date_pattern
from apps.jobs.models import Job
from apps.organisations.selectors import get_own_organisation
from apps.spending.selectors import get_spending_jobs


@dataclass
class ExportPart:
    """One file's invoices. Unlike an offset, its range survives a waived invoice."""

    job_number_from: int
    job_number_to: int
    invoice_count: int = 0
    row_count: int = 0
    total: Decimal = ZERO


@dataclass(frozen=True)
class ProgramSummary:
    date_format: str
    default_account: str
    parts: list[ExportPart]


@dataclass(frozen=True)
class ExportSummary:
    totals: list[dict[str, Any]]
    program: ProgramSummary | None


def get_export_jobs(*, user: User, filters: FilterValues) -> QuerySet[Job]:
    jobs = get_spending_jobs(user=user, filters=filters)
    return jobs.filter(ExportPartFilterSet.build_condition(filters, user))


def get_export_summary(
    *, user: User, layout: str, filters: FilterValues
) -> ExportSummary:
    jobs = get_spending_jobs(user=user, filters=filters)
    program_summary = None
    if program := PROGRAMS_BY_LAYOUT.get(layout):
        country = get_own_organisation(user=user).country
        program_summary = ProgramSummary(
            date_format=get_date_pattern(country).upper(),
            default_account=program.get_default_account(country),
            parts=_split_into_parts(jobs, program),
        )
    totals: QuerySet[Job, Any] = (
        jobs.values(currency=F("organisation__currency"))
        .annotate(invoice_count=Count("*"), total=Sum("amount"))
        .order_by("currency")
    )
    return ExportSummary(totals=list(totals), program=program_summary)


def _split_into_parts(jobs: QuerySet[Job], program: Program) -> list[ExportPart]:
    line_count_expression = Func(
        "current_invoice__stored_lines",
        function="jsonb_array_length",
        output_field=IntegerField(),
    )
    invoices = jobs.order_by("job_number").values_list(
        "job_number", "amount", "current_invoice__tax", line_count_expression
    )
    parts: list[ExportPart] = []
    for job_number, total, tax, line_count in invoices.iterator():
        row_count = line_count + 1 if tax else line_count
        if (
            not parts
            or parts[-1].invoice_count == program.max_invoice_count
            or parts[-1].row_count + row_count > program.max_row_count
        ):
            parts.append(ExportPart(job_number, job_number))
        part = parts[-1]
        part.job_number_to = job_number
        part.invoice_count += 1
        part.row_count += row_count
        part.total += total
    return parts
