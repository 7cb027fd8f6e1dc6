from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from apps.jobs.invoice_reminders import send_invoice_reminders
from apps.jobs.models import Job
from apps.jobs.workflow.derived_columns import update_derived_columns
from apps.jobs.workflow.state import load_job
from apps.notifications.models import Notification
from tests.upgrade.release import JOB_IDS, post_job_action


def count_reminders():
    return Notification.objects.filter(kind__regex="invoice_(due_soon|overdue)").count()


def test_first_run_sends_no_reminder():
    send_invoice_reminders()

    assert count_reminders() == 0


def test_unpaid_invoices_get_their_later_reminders():
    unpaid_jobs = Job.objects.filter(status__in=["invoiced", "invoice_approved"])

    with time_machine.travel(timezone.now() + timedelta(days=40)):
        send_invoice_reminders()

    assert count_reminders() == unpaid_jobs.count() > 0


@pytest.mark.parametrize("field_name", ["invoice_reminder_at", "stalls_at"])
def test_migration_stores_the_derived_value(field_name):
    for job in Job.objects.exclude(current_invoice=None):
        state = load_job(user=None, job_id=job.id)

        update_derived_columns(state, changed_at=job.updated_at)

        assert getattr(job, field_name) == getattr(state.job, field_name)


def test_recorded_payment_can_be_reversed():
    body = {"reason": "Wrong job"}

    job = post_job_action("coordinator", "paidByCheque", "payment/reversal", body)

    assert job["status"] == "invoice_approved"


def test_card_payment_is_not_marked_as_recorded():
    job = Job.objects.get(id=JOB_IDS["paidByCard"])

    assert not job.current_invoice.is_payment_recorded
