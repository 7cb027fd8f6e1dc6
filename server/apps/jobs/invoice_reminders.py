"""The scheduler's steps that remind a restaurant of its invoices' due dates."""

from collections.abc import Container
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.common.failures import isolate_failure
from apps.common.queries import save_changes
from apps.jobs.enums import InvoiceStatus
from apps.jobs.models import Invoice, Job
from apps.jobs.notifications import send_job_notification
from apps.jobs.reminder_dates import get_next_reminder_date
from apps.jobs.workflow.derived_columns import get_invoice_reminder_time
from apps.notifications.digests import Digest

DAYTIME_HOURS = range(8, 18)


def send_invoice_reminders() -> None:
    """Send each due reminder, at any hour. Missed dates result in one reminder."""
    _send_reminders(local_hours=range(24))


def send_daytime_invoice_reminders() -> None:
    """Like `send_invoice_reminders`, but only for time zones within DAYTIME_HOURS."""
    _send_reminders(local_hours=DAYTIME_HOURS)


def _send_reminders(*, local_hours: Container[int]) -> None:
    groups = _get_due_jobs().values_list("organisation", "location__timezone")
    for organisation_id, zone_name in groups.distinct():
        zone = ZoneInfo(zone_name)
        if timezone.localtime(timezone=zone).hour in local_hours:
            message = "Invoice reminders failed for organisation %s"
            with isolate_failure(message, organisation_id):
                _remind_organisation(organisation_id, zone)


def _get_due_jobs() -> QuerySet[Job]:
    return Job.objects.filter(invoice_reminder_at__lte=timezone.now())


@transaction.atomic
def _remind_organisation(organisation_id: UUID, zone: ZoneInfo) -> None:
    digest = Digest()
    today = timezone.localdate(timezone=zone)
    for job in _lock_due_jobs(organisation_id, zone):
        _send_reminder(job, today, digest)
    digest.send_emails()


def _lock_due_jobs(organisation_id: UUID, zone: ZoneInfo) -> QuerySet[Job]:
    """Lock the jobs in a fixed order, then load them by due date. See `lock_job`."""
    job_ids = list(
        _get_due_jobs()
        .filter(organisation=organisation_id, location__timezone=zone.key)
        .select_for_update(no_key=True, of=["self"])
        .order_by("id")
        .values_list("id", flat=True)
    )
    return (
        Job.objects.filter(id__in=job_ids)
        .select_related("location", "assignment__vendor", "current_invoice")
        .order_by("current_invoice__due_on", "job_number")
    )


def _send_reminder(job: Job, today: date, digest: Digest) -> None:
    invoice = job.current_invoice
    assert invoice, f"job {job.id} has no invoice"
    reminder_date = get_next_reminder_date(invoice)
    # `invoice_reminder_at` is too early if the location's time zone has moved west.
    if reminder_date and reminder_date <= today:
        kind = _get_notification_kind(invoice, today)
        send_job_notification(
            kind, job, job.assignment, amount=invoice.total, digest=digest
        )
        save_changes(invoice, {"reminded_on": today})
        # The stall reminder of a pending approval would repeat this one.
        save_changes(job, {"is_stall_reminded": True})
    save_changes(job, {"invoice_reminder_at": get_invoice_reminder_time(job)})


def _get_notification_kind(invoice: Invoice, today: date) -> str:
    is_overdue = today > invoice.due_on
    if invoice.status == InvoiceStatus.APPROVED:
        return "invoice_overdue" if is_overdue else "invoice_due_soon"
    return "unapproved_invoice_overdue" if is_overdue else "unapproved_invoice_due_soon"
