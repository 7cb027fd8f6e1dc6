"""An invoice as the rows that an accounting program imports as one bill."""

from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from babel.dates import format_date
from django.db.models import Exists, OuterRef, QuerySet
from django.utils.translation import gettext as _

from apps.common.dates import MONTH_FIRST_COUNTRIES
from apps.exports.csv_responses import CsvRows
from apps.exports.ledger_accounts.selectors import get_group_account
from apps.jobs.enums import LineKind
from apps.jobs.models import Invoice, Job
from apps.jobs.models.priced_documents import DEFAULT_NUMBER_PREFIX
from apps.jobs.pricing.lines import Line

YEAR_FIRST_COUNTRIES = {"CA", "CN", "HU", "JP", "KR", "LT", "MN", "SE", "TW"}


@dataclass(frozen=True, kw_only=True)
class ProgramRow:
    country: str
    currency: str
    vendor_name: str
    location_name: str
    job_number: int
    invoice_number: str
    issue_date_text: str
    due_date_text: str
    account: str
    line: Line


@dataclass(frozen=True, kw_only=True)
class Program:
    """An accounting program's import format, with its limits for one file."""

    headings: Sequence[str]
    # Returns cells by heading. The other columns stay empty.
    build_cells: Callable[[ProgramRow], Mapping[str, object]]
    # Takes a country code.
    get_default_account: Callable[[str], str]
    max_invoice_count: int
    # Excludes the heading row.
    max_row_count: int


def get_date_pattern(country: str) -> str:
    if country in MONTH_FIRST_COUNTRIES:
        return "MM/dd/yyyy"
    return "yyyy-MM-dd" if country in YEAR_FIRST_COUNTRIES else "dd/MM/yyyy"


def describe_with_quantity(line: Line) -> str:
    if line.qty == 1:
        return line.description
    return f"{line.description} ({line.qty.normalize():f} x {line.unit_price})"


async def stream_program_rows(
    jobs: QuerySet[Job], *, program: Program, accounts: Mapping[str, str]
) -> CsvRows:
    """Yield the rows of `jobs`, which belong to the organisation of `accounts`."""
    yield program.headings
    async for job in _get_job_values(jobs).aiterator():
        for row in _build_rows(job, program, accounts):
            cells = program.build_cells(row)
            yield [cells.get(heading) for heading in program.headings]


def _get_job_values(jobs: QuerySet[Job]) -> QuerySet[Job, Any]:
    # A program merges rows by vendor name and invoice number, and vendors that were
    # created by release 1.0.0 may share a name.
    same_numbers = Invoice.objects.filter(
        vendor__normalized_name=OuterRef("vendor__normalized_name"),
        normalized_number=OuterRef("current_invoice__normalized_number"),
        superseded_at=None,
    )
    # The separate call joins the job after the vendor, which leads the number's index.
    earlier_duplicates = same_numbers.filter(
        job__organisation=OuterRef("organisation"),
        approved_at__lte=OuterRef("current_invoice__approved_at"),
    ).exclude(job=OuterRef("id"))
    return jobs.order_by("job_number").values(
        "job_number",
        "organisation__country",
        "organisation__currency",
        "location__name",
        "vendor__name",
        "category__group",
        "current_invoice__invoice_number",
        "current_invoice__issued_on",
        "current_invoice__due_on",
        "current_invoice__stored_lines",
        "current_invoice__tax",
        is_number_duplicate=Exists(earlier_duplicates),
    )


def _build_rows(
    job: Mapping[str, Any], program: Program, accounts: Mapping[str, str]
) -> Iterator[ProgramRow]:
    country = job["organisation__country"]
    date_pattern = get_date_pattern(country)
    issue_date_text = format_date(job["current_invoice__issued_on"], date_pattern, "en")
    due_date_text = format_date(job["current_invoice__due_on"], date_pattern, "en")
    invoice_number = (
        f"{DEFAULT_NUMBER_PREFIX}{job['job_number']}"
        if job["is_number_duplicate"]
        else job["current_invoice__invoice_number"]
    )
    stored_account = get_group_account(accounts, job["category__group"])
    job_account = stored_account or program.get_default_account(country)

    def build_row(line: Line, account: str) -> ProgramRow:
        return ProgramRow(
            country=country,
            currency=job["organisation__currency"],
            vendor_name=job["vendor__name"],
            location_name=job["location__name"],
            job_number=job["job_number"],
            invoice_number=invoice_number,
            issue_date_text=issue_date_text,
            due_date_text=due_date_text,
            account=account,
            line=line,
        )

    for values in job["current_invoice__stored_lines"]:
        yield build_row(Line.from_dict(values), job_account)
    # A program would round the tax of each row, which can change the total.
    if tax := job["current_invoice__tax"]:
        tax_line = Line(LineKind.OTHER, _("Tax"), qty=Decimal(1), unit_price=tax)
        yield build_row(tax_line, accounts["tax"] or job_account)
