"""The dates on which an unpaid invoice's reminders are due."""

from datetime import date, timedelta

from apps.jobs.enums import InvoiceStatus
from apps.jobs.models import Invoice

ADVANCE_LEAD_TIME = timedelta(days=3)
OVERDUE_INTERVAL = timedelta(weeks=1)


def get_first_overdue_date(invoice: Invoice) -> date:
    return invoice.due_on + timedelta(days=1)


def get_next_reminder_date(invoice: Invoice) -> date | None:
    """Return the first reminder date after `reminded_on`, which may be in the past.

    Returns None if `invoice` is paid, is disputed or has a payment notice.
    """
    is_open = invoice.status in (InvoiceStatus.SUBMITTED, InvoiceStatus.APPROVED)
    if not is_open or invoice.has_payment_notice:
        return None
    last_date = invoice.reminded_on or date.min
    advance_date = invoice.due_on - ADVANCE_LEAD_TIME
    if last_date < advance_date and invoice.issued_on <= advance_date:
        return advance_date
    overdue_date = get_first_overdue_date(invoice)
    if last_date < overdue_date:
        return overdue_date
    interval_count = (last_date - overdue_date) // OVERDUE_INTERVAL + 1
    return overdue_date + interval_count * OVERDUE_INTERVAL
