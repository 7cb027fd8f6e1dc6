"""The parts that the invoice and the receipt share."""

from collections.abc import Sequence
from decimal import Decimal

from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from reportlab.lib.colors import Color
from reportlab.platypus import Flowable, KeepTogether

from apps.common.dates import format_long_date
from apps.common.money import format_money
from apps.common.pdf.elements import Cell, build_grid, build_table, build_text
from apps.common.pdf.styles import BODY, CAPTION, HEADING, LABEL, STRONG, TITLE
from apps.jobs.enums import LineKind
from apps.jobs.models import Invoice
from apps.jobs.pricing.lines import Line

LINE_KIND_NAMES = {
    LineKind.LABOUR: gettext_lazy("Labor"),
    LineKind.PARTS: gettext_lazy("Parts"),
    LineKind.TRIP: gettext_lazy("Trip fee"),
    LineKind.OTHER: gettext_lazy("Other"),
}


def build_heading(
    *, title: str, subtitle: str, amount: str, status: str, status_color: Color
) -> Flowable:
    name = [build_text(title, TITLE), build_text(subtitle, CAPTION)]
    outcome = [
        build_text(amount, TITLE, is_right_aligned=True),
        build_text(status, STRONG, color=status_color, is_right_aligned=True),
    ]
    return build_grid([[name, outcome]], percentages=[55, 45])


def build_detail(label: str, name: str, *lines: str) -> list[Flowable]:
    return [
        build_text(label, LABEL),
        build_text(name, STRONG),
        *(build_text(line) for line in lines if line),
    ]


def build_details(details: Sequence[Cell]) -> Flowable:
    return build_grid([details], percentages=[32, 36, 32])


def build_parties(invoice: Invoice) -> Flowable:
    return build_details(
        [
            build_detail(
                _("Vendor"),
                invoice.vendor_name,
                invoice.vendor_address,
                invoice.vendor_phone,
                _format_tax_id(invoice.vendor_tax_id),
            ),
            build_detail(
                _("Billed to"),
                invoice.organisation_name,
                invoice.location_name,
                invoice.location_address,
                _format_tax_id(invoice.organisation_tax_id),
            ),
            build_detail(
                _("Service"), invoice.job.category.name, invoice.equipment_label
            ),
        ]
    )


def build_dates(invoice: Invoice) -> Flowable:
    days = invoice.payment_terms_days
    terms = _("Net %(days)s") % {"days": days} if days else _("Due on receipt")
    return build_details(
        [
            build_detail(_("Invoice date"), format_long_date(invoice.issued_on)),
            build_detail(_("Due date"), format_long_date(invoice.due_on), terms),
            build_detail(_("Service date"), format_long_date(invoice.service_date)),
        ]
    )


def build_lines(invoice: Invoice) -> Flowable:
    header = [
        build_text(_("Description"), LABEL),
        *(
            build_text(heading, LABEL, is_right_aligned=True)
            for heading in (_("Quantity"), _("Unit price"), _("Amount"))
        ),
    ]
    currency = invoice.assignment.currency
    rows = [_build_line_row(line, currency) for line in invoice.lines]
    return build_table([header, *rows], percentages=[41, 12, 24, 23])


def build_totals(invoice: Invoice) -> Flowable:
    currency = invoice.assignment.currency
    tax_rate = f"{_format_decimal(invoice.tax_rate * 100)}%"
    tax_label = _("Tax %(rate)s") % {"rate": tax_rate}
    if invoice.tax_rate and not invoice.is_labour_taxed:
        tax_label += "\n" + _("(labor not taxed)")
    totals = [
        (_("Subtotal"), invoice.subtotal, BODY),
        (tax_label, invoice.tax, BODY),
        (_("Total (%(currency)s)") % {"currency": currency}, invoice.total, HEADING),
    ]
    rows: list[list[Cell]] = [
        [
            [],
            build_text(label, style),
            build_text(format_money(amount, currency), style, is_right_aligned=True),
        ]
        for label, amount, style in totals
    ]
    return KeepTogether([build_grid(rows, percentages=[41, 30, 29])])


def _build_line_row(line: Line, currency: str) -> list[Cell]:
    caption = _get_line_caption(line)
    name = line.description or caption
    description = [build_text(name)]
    if name != caption:
        description.append(build_text(caption, CAPTION))
    return [
        description,
        build_text(_format_decimal(line.qty), is_right_aligned=True),
        build_text(format_money(line.unit_price, currency), is_right_aligned=True),
        build_text(format_money(line.amount, currency), STRONG, is_right_aligned=True),
    ]


def _get_line_caption(line: Line) -> str:
    if line.unit_price < 0:
        return _("Discount")
    if line.is_after_hours:
        return _("Labor, after hours")
    return str(LINE_KIND_NAMES[LineKind(line.kind)])


def _format_decimal(value: Decimal) -> str:
    return f"{value.normalize():,f}"


def _format_tax_id(tax_id: str) -> str:
    return _("Tax ID: %(tax_id)s") % {"tax_id": tax_id} if tax_id else ""
