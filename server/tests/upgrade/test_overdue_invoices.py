"""The dump has no overdue invoice, so these tests backdate one and migrate it again."""

from datetime import timedelta
from importlib import import_module

import pytest
import time_machine
from django.apps import apps
from django.db import connection
from django.db.models import F
from django.utils import timezone

from apps.jobs.invoice_reminders import send_invoice_reminders
from apps.jobs.models import Invoice
from apps.notifications.models import Notification
from tests.upgrade.release import JOB_IDS

MIGRATION = import_module("apps.jobs.migrations.0023_payment_reminders_and_reversals")
AGE = timedelta(days=90)


@pytest.mark.parametrize(("day_count", "expected_count"), [(0, 0), (7, 1)])
def test_overdue_invoice_waits_for_its_next_weekly_reminder(day_count, expected_count):
    Invoice.objects.filter(job=JOB_IDS["invoiceApproved"]).update(
        issued_on=F("issued_on") - AGE, due_on=F("due_on") - AGE, reminded_on=None
    )
    with connection.schema_editor() as schema_editor:
        MIGRATION.schedule_reminders(apps, schema_editor)

    with time_machine.travel(timezone.now() + timedelta(days=day_count)):
        send_invoice_reminders()

    assert Notification.objects.filter(kind="invoice_overdue").count() == expected_count
