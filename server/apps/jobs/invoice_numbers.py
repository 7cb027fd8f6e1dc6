import re
from collections.abc import Iterator
from itertools import count, islice
from uuid import UUID

from django.db.models import QuerySet
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.errors import ConflictError, InvalidFieldError
from apps.common.permissions import Permission, require_permission
from apps.common.text import normalize_text
from apps.jobs.models import Invoice
from apps.jobs.models.priced_documents import DEFAULT_NUMBER_PREFIX, MAX_NUMBER_LENGTH
from apps.vendors.models import Vendor

CANDIDATE_BATCH_SIZE = 200

_DIGITS = re.compile(r"[0-9]+")


def set_invoice_number(
    invoice: Invoice, requested_number: str, previous_invoice: Invoice | None
) -> None:
    """Number the unsaved `invoice`. A blank `requested_number` keeps the job's."""
    default_number = f"{DEFAULT_NUMBER_PREFIX}{invoice.job.job_number}"
    kept_number = (
        previous_invoice.invoice_number if previous_invoice else default_number
    )
    invoice.invoice_number = requested_number or kept_number
    invoice.normalized_number = normalize_text(invoice.invoice_number)
    if invoice.normalized_number == normalize_text(default_number):
        invoice.invoice_number = default_number
    elif invoice.normalized_number != normalize_text(kept_number):
        _require_unreserved_number(invoice)
        _require_unused_number(invoice)
        invoice.has_new_number = True


def suggest_invoice_number(*, user: User) -> str | None:
    """Return the first unused number after the last one that the vendor entered."""
    require_permission(user, Permission.SUBMIT_INVOICES)
    last_invoice = (
        Invoice.objects.filter(vendor=user.vendor_id, has_new_number=True)
        .only("vendor", "invoice_number", "issued_on")
        .order_by("created_at")
        .last()
    )
    if last_invoice is None:
        return None
    candidates = _generate_next_numbers(
        last_invoice.invoice_number, year=last_invoice.issued_on.year
    )
    while batch := list(islice(candidates, CANDIDATE_BATCH_SIZE)):
        used_numbers = set(
            _get_current_invoices(last_invoice.vendor_id)
            .filter(normalized_number__in=[normalize_text(number) for number in batch])
            .values_list("normalized_number", flat=True)
        )
        for number in batch:
            if normalize_text(number) not in used_numbers:
                return number
    return None


def _generate_next_numbers(number: str, *, year: int) -> Iterator[str]:
    """Increment the last digits of `number`, but not the `year` of "15/2027"."""
    matches = list(_DIGITS.finditer(number))
    if len(matches) > 1 and matches[-1][0] == str(year):
        matches.pop()
    if not matches:
        return
    counter = matches[-1]
    for value in count(int(counter[0]) + 1):
        digits = str(value).zfill(len(counter[0]))
        next_number = number[: counter.start()] + digits + number[counter.end() :]
        if len(next_number) > MAX_NUMBER_LENGTH:
            return
        yield next_number


def _require_unreserved_number(invoice: Invoice) -> None:
    if invoice.normalized_number.startswith(normalize_text(DEFAULT_NUMBER_PREFIX)):
        message = _("Numbers that start with %(prefix)s are reserved. Use another one.")
        raise InvalidFieldError(
            "invoice_number", message % {"prefix": DEFAULT_NUMBER_PREFIX}
        )


def _require_unused_number(invoice: Invoice) -> None:
    # The vendor's row lock serializes the checks of its different jobs.
    Vendor.objects.select_for_update(no_key=True).filter(pk=invoice.vendor_id).exists()
    job_number = (
        _get_current_invoices(invoice.vendor_id)
        .filter(normalized_number=invoice.normalized_number)
        .values_list("job__job_number", flat=True)
        .first()
    )
    if job_number:
        message = _("You already used this invoice number for job #%(number)s.") % {
            "number": job_number
        }
        raise ConflictError(
            "invoice_number_taken", message, fields={"invoice_number": message}
        )


def _get_current_invoices(vendor_id: UUID) -> QuerySet[Invoice]:
    return Invoice.objects.filter(vendor=vendor_id, superseded_at=None)
