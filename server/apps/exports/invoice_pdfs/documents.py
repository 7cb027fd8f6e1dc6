from datetime import datetime

from django.utils.timezone import localdate
from django.utils.translation import gettext as _
from reportlab.lib.colors import Color
from reportlab.platypus import Flowable, Spacer

from apps.accounts.models import get_optional_display_name
from apps.common.dates import format_long_date
from apps.common.money import format_money
from apps.common.pdf import styles
from apps.common.pdf.document import render_pdf
from apps.common.pdf.elements import build_text
from apps.exports.invoice_pdfs import sections
from apps.jobs.enums import InvoiceStatus
from apps.jobs.models import Invoice
from apps.payments.models import PaymentAttempt, PaymentMethod

SECTION_GAP = 20


def render_invoice_pdf(invoice: Invoice) -> bytes:
    title = _format_invoice_name(invoice)
    is_payment_pending = invoice.find_pending_attempt() is not None
    status, status_color = _describe_status(invoice, is_payment_pending)
    flowables = [
        sections.build_heading(
            title=title,
            subtitle=_("Job #%(number)s") % {"number": invoice.job.job_number},
            amount=format_money(invoice.total, invoice.assignment.currency),
            status=status,
            status_color=status_color,
        ),
        *_build_body(invoice),
    ]
    instructions = invoice.payment_instructions
    is_being_paid = is_payment_pending or invoice.has_payment_notice
    is_payable = invoice.status == InvoiceStatus.APPROVED and not is_being_paid
    if instructions and is_payable:
        flowables.append(build_text(_("Paying by check or transfer"), styles.HEADING))
        flowables.append(build_text(instructions))
    return render_pdf(
        title=title, country=invoice.job.organisation.country, flowables=flowables
    )


def render_receipt_pdf(receipt: PaymentAttempt, invoice: Invoice) -> bytes:
    title = _("Receipt #%(number)s") % {"number": invoice.job.job_number}
    payment_date = _format_local_date(invoice, receipt.resolved_at)
    payment_text = _("Paid on %(date)s") % {"date": payment_date}
    flowables = [
        sections.build_heading(
            title=title,
            subtitle=f"{_format_invoice_name(invoice)} · {payment_text}",
            amount=format_money(receipt.amount, receipt.currency),
            status=_("Paid in full"),
            status_color=styles.SUCCESS_COLOR,
        ),
        Spacer(0, SECTION_GAP),
        _build_payment_details(receipt),
        *_build_body(invoice),
    ]
    return render_pdf(
        title=title, country=invoice.job.organisation.country, flowables=flowables
    )


def _format_invoice_name(invoice: Invoice) -> str:
    return _("Invoice %(number)s") % {"number": invoice.invoice_number}


def _build_body(invoice: Invoice) -> list[Flowable]:
    return [
        Spacer(0, SECTION_GAP),
        sections.build_parties(invoice),
        Spacer(0, SECTION_GAP),
        sections.build_dates(invoice),
        Spacer(0, SECTION_GAP),
        sections.build_lines(invoice),
        Spacer(0, SECTION_GAP / 2),
        sections.build_totals(invoice),
    ]


def _build_payment_details(receipt: PaymentAttempt) -> Flowable:
    actor_name = get_optional_display_name(receipt.actor_name)
    is_card = receipt.method == PaymentMethod.CARD
    actor_label = _("Paid by") if is_card else _("Recorded by")
    return sections.build_details(
        [
            sections.build_detail(_("Payment method"), _describe_method(receipt)),
            sections.build_detail(_("Payment reference"), receipt.reference),
            sections.build_detail(actor_label, actor_name) if actor_name else [],
        ]
    )


def _describe_method(receipt: PaymentAttempt) -> str:
    if receipt.method != PaymentMethod.CARD:
        return _("Check or transfer")
    if not receipt.card_last4:
        return _("Card")
    card = {"brand": receipt.card_brand, "last4": receipt.card_last4}
    return _("%(brand)s ending %(last4)s") % card


def _describe_status(invoice: Invoice, is_payment_pending: bool) -> tuple[str, Color]:
    if is_payment_pending:
        return _("Card payment pending"), styles.WARNING_COLOR
    if invoice.has_payment_notice:
        return _("Check or transfer sent"), styles.WARNING_COLOR
    if invoice.superseded_at:
        return _("Replaced by a revised invoice"), styles.SECONDARY_TEXT_COLOR
    if invoice.job.is_no_charge:
        return _("Closed, no charge"), styles.SUCCESS_COLOR
    if invoice.status == InvoiceStatus.PAID:
        payment_date = _format_local_date(invoice, invoice.paid_at)
        return _("Paid on %(date)s") % {"date": payment_date}, styles.SUCCESS_COLOR
    if invoice.status == InvoiceStatus.DISPUTED:
        return _("Disputed"), styles.ACCENT_COLOR
    if invoice.status == InvoiceStatus.APPROVED:
        return _("Approved, not yet paid"), styles.WARNING_COLOR
    return _("Awaiting approval"), styles.WARNING_COLOR


def _format_local_date(invoice: Invoice, time: datetime | None) -> str:
    return format_long_date(localdate(time, invoice.zone))
