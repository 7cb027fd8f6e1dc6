from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.jobs.invoice_reminders import send_invoice_reminders
from apps.jobs.tests.scenario import JobScenario
from dev.push import FakePushService


@pytest.mark.django_db
def test_digest_sends_one_push(time_machine, django_capture_on_commit_callbacks):
    scenario = JobScenario().advance_to("pay_invoice")
    scenario.create_job().advance_to("pay_invoice")
    time_machine.move_to(timezone.now() + timedelta(days=40))
    create_client(scenario.approver).put("/me/device", {"pushToken": "token"})
    FakePushService.sent_pushes.clear()

    with django_capture_on_commit_callbacks(execute=True):
        send_invoice_reminders()

    assert len(FakePushService.sent_pushes) == 1
