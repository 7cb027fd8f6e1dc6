"""Work that began in 1.0.0 continues after the upgrade."""

import uuid
from datetime import timedelta

import time_machine
from django.core.management import call_command
from django.utils import timezone

from apps.common.tests.downloads import read_pdf_pages
from apps.jobs.escalation import escalate_unanswered_emergencies
from apps.notifications.models import Notification
from dev.push import FakePushService
from tests.upgrade.release import (
    JOB_IDS,
    MANIFEST,
    create_client,
    get_job,
    get_json,
    post_job_action,
    post_json,
)

LINES = [{"kind": "parts", "description": "Valve", "qty": "1", "unitPrice": "400.00"}]


def test_job_numbers_continue():
    body = MANIFEST["submittedRequest"] | {"clientId": uuid.uuid4(), "photoIds": []}

    job = post_json("/jobs", body, user_key="requester").json()

    assert job["jobNumber"] > MANIFEST["lastJobNumber"]


def test_repeated_client_id_returns_stored_job():
    response = post_json("/jobs", MANIFEST["submittedRequest"], user_key="requester")

    assert response.json()["id"] == JOB_IDS["submitted"]


def test_pending_quote_can_be_approved():
    [quote] = get_job("quoted")["quotes"]
    body = {"quoteId": quote["id"], "decision": "approve"}

    job = post_job_action("approver", "quoted", "quote/decision", body)

    assert job["status"] == "quote_approved"


def test_approving_call_out_confirms_its_arrival_window():
    [quote] = get_job("callOut")["quotes"]
    body = {"quoteId": quote["id"], "decision": "approve"}

    job = post_job_action("approver", "callOut", "quote/decision", body)

    assert job["status"] == "scheduled"


def test_unanswered_call_out_is_escalated():
    with time_machine.travel(timezone.now() + timedelta(minutes=20)):
        escalate_unanswered_emergencies()

    escalations = Notification.objects.filter(kind="emergency_escalated")
    assert escalations.filter(job=JOB_IDS["callOut"]).count() == 1


def test_new_invoice_uses_stored_tax_rate():
    job = post_job_action("vendor", "completed", "invoice", {"lines": LINES})

    assert [invoice["total"] for invoice in job["invoices"]] == ["435.50"]


def test_push_uses_stored_device_token(django_capture_on_commit_callbacks):
    FakePushService.sent_pushes.clear()

    with django_capture_on_commit_callbacks(execute=True):
        post_job_action("vendor", "accepted", "quote", {"lines": LINES})

    [push] = FakePushService.sent_pushes
    assert push.tokens == ["approver-push-token"]


def test_approved_invoice_can_be_paid_with_stored_card():
    [invoice] = get_job("invoiceApproved")["invoices"]
    cards = get_json("approver", "/cards")["results"]
    [card_id] = [card["id"] for card in cards if card["last4"] == "4242"]
    body = {
        "invoiceId": invoice["id"],
        "cardId": card_id,
        "idempotencyKey": uuid.uuid4(),
    }

    job = post_job_action("approver", "invoiceApproved", "payment", body)

    assert job["status"] == "paid"


def test_scheduler_resolves_pending_payment():
    call_command("run_scheduler", verbosity=0)

    assert get_job("paymentPending")["status"] == "paid"


def test_receipt_pdf_shows_stored_total():
    [invoice] = get_job("paidByCard")["invoices"]

    response = create_client("approver").get(f"/reports/receipts/{invoice['id']}.pdf")

    assert "$804.96" in read_pdf_pages(response.content)[0]
