"""Storing the charges that were made after a restored dump."""

from collections.abc import Iterator

from django.conf import settings
from django.db import transaction

from apps.jobs.enums import UNPAID_STATUSES, JobStatus
from apps.jobs.models import Job
from apps.jobs.services.invoices import approve_invoice
from apps.jobs.workflow.state import lock_job
from apps.payments.gateway import GatewayReceipt
from apps.payments.models import DatabaseRestore, PaymentMethod
from apps.payments.services.attempts import create_attempt, find_pending_attempt
from apps.payments.services.charges import find_charge, store_charge
from apps.payments.services.notices import clear_payment_notice

UNAPPROVED_STATUSES = (JobStatus.INVOICED, JobStatus.DISPUTED)


def reconcile_charges() -> Iterator[tuple[Job, GatewayReceipt]]:
    """Settle each unpaid invoice that the gateway has charged, and yield its job."""
    DatabaseRestore.objects.create()
    if not settings.PAYMENT_GATEWAY:
        return
    jobs = Job.objects.filter(status__in=UNPAID_STATUSES).order_by("job_number")
    for job in jobs.iterator():
        if receipt := find_charge(job):
            _settle_invoice(job, receipt)
            yield job, receipt


@transaction.atomic
def _settle_invoice(job: Job, receipt: GatewayReceipt) -> None:
    state = lock_job(user=None, job_id=job.id)
    if state.current_invoice and state.job.status in UNAPPROVED_STATUSES:
        # Only an approved invoice can be charged, so its approval was lost too.
        state = approve_invoice(
            user=None, job_id=job.id, invoice_id=state.current_invoice.id
        )
    if state.current_invoice and state.job.has_payment_notice:
        # A notice blocks a charge, so its withdrawal was lost too.
        clear_payment_notice(state.current_invoice)
    attempt = find_pending_attempt(state) or create_attempt(
        state, user=None, method=PaymentMethod.CARD
    )
    store_charge(state, attempt, receipt)
