from contextlib import contextmanager
from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from django.core.management import CommandError, call_command
from django.db import transaction
from django.utils import timezone

from apps.accounts.models import Invite
from apps.accounts.tests.clients import create_client
from apps.common.tests.downloads import read_pdf_pages
from apps.jobs.enums import JobStatus
from apps.jobs.models import JobNumberSequence
from apps.jobs.services.invoices import submit_invoice
from apps.jobs.tests.scenario import JobScenario, build_lines
from apps.mail.models import QueuedEmail
from apps.payments.errors import GatewayTimeoutError
from apps.payments.services.card_payments import pay_invoice
from apps.payments.services.notices import withdraw_payment_notice
from apps.payments.tests.scenario import PaymentScenario, add_card
from dev.gateway.fake import FakePaymentGateway, TimeoutPhase

pytestmark = pytest.mark.django_db


@contextmanager
def roll_back_database():
    """Undo the block in the database but not at the gateway, as a restore does."""
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


def run_recovery():
    call_command("recover_after_restore")


def pay_job(scenario):
    """Pay the job of `scenario` by card, and return the charge's reference."""
    scenario.advance_to(JobStatus.INVOICE_APPROVED)
    state = pay_invoice(
        user=scenario.approver,
        job_id=scenario.job.id,
        invoice_id=scenario.job.current_invoice_id,
        card_id=add_card(scenario.organisation).id,
        idempotency_key="key",
    )
    return state.current_invoice.payment_ref


def list_receipts(scenario):
    return create_client(scenario.approver).get("/receipts").json()["results"]


@pytest.mark.parametrize("status", [JobStatus.COMPLETED, JobStatus.INVOICE_APPROVED])
def test_paying_again_uses_the_lost_charge(status):
    scenario = JobScenario().advance_to(status)
    with roll_back_database():
        reference = pay_job(scenario)

    assert pay_job(scenario) == reference


@pytest.mark.parametrize("status", [JobStatus.INVOICED, JobStatus.INVOICE_APPROVED])
def test_lost_charge_settles_its_invoice(status):
    scenario = JobScenario().advance_to(status)
    with roll_back_database():
        reference = pay_job(scenario)

    run_recovery()

    job = scenario.job
    assert (job.status, job.current_invoice.payment_ref) == ("paid", reference)


def test_lost_charge_replaces_a_payment_notice():
    scenario = JobScenario().advance_to("pay_invoice").send_payment_notice()
    with roll_back_database():
        pay_job(scenario.run_service(withdraw_payment_notice, scenario.approver))

    run_recovery()

    assert scenario.job.status == "paid"


def test_charge_of_a_lost_revision_settles_a_flagged_invoice_with_its_own_amount():
    scenario = JobScenario().advance_to(JobStatus.COMPLETED)
    scenario.run_service(submit_invoice, scenario.vendor_user, lines=build_lines("900"))
    with roll_back_database():
        scenario.run_service(
            submit_invoice, scenario.vendor_user, lines=build_lines("450")
        )
        pay_job(scenario)

    run_recovery()

    assert [receipt["amount"] for receipt in list_receipts(scenario)] == ["450.00"]


def test_receipt_of_a_lost_charge_names_no_card_or_payer():
    scenario = PaymentScenario()
    with roll_back_database():
        scenario.post_payment()

    scenario.post_payment(card=scenario.declined_card)

    [receipt] = list_receipts(scenario)
    assert (receipt["cardLast4"], receipt["actorName"]) == ("", "")


def test_receipt_pdf_of_a_lost_charge_has_its_reference():
    scenario = JobScenario().advance_to(JobStatus.INVOICED)
    with roll_back_database():
        reference = pay_job(scenario)
    run_recovery()

    response = create_client(scenario.approver).get(
        f"/reports/receipts/{scenario.job.current_invoice_id}.pdf"
    )

    assert reference in read_pdf_pages(response.content)[0]


def test_pending_attempt_with_a_charge_keeps_its_card():
    scenario = PaymentScenario()
    scenario.post_payment_with_timeout(TimeoutPhase.AFTER_CHARGE)

    run_recovery()

    assert [receipt["cardLast4"] for receipt in list_receipts(scenario)] == ["4242"]


def test_invoice_without_a_charge_stays_unpaid():
    scenario = PaymentScenario()

    run_recovery()

    assert (scenario.job.status, scenario.list_charges()) == ("invoice_approved", [])


def test_sessions_end_even_when_the_gateway_times_out():
    scenario = PaymentScenario()

    with (
        patch.object(
            FakePaymentGateway, "list_receipts", side_effect=GatewayTimeoutError
        ),
        pytest.raises(CommandError, match="Run this again"),
    ):
        run_recovery()

    assert scenario.client.get("/me").status_code == 401


def test_pending_invite_expires():
    expires_at = timezone.now() + timedelta(days=1)
    Invite.objects.create(
        email="ana@example.com", role="coordinator", expires_at=expires_at
    )

    run_recovery()

    assert Invite.objects.get().is_expired


@pytest.mark.parametrize(("day_count", "min_gap"), [(0, 10_000), (30, 400_000)])
def test_job_numbers_advance_with_the_age_of_the_dump(day_count, min_gap):
    last_number = JobScenario().job.job_number

    with time_machine.travel(timezone.now() + timedelta(days=day_count)):
        run_recovery()

    assert JobNumberSequence.allocate_number() > last_number + min_gap


def test_approvers_and_coordinators_are_emailed_without_a_gateway_too(settings):
    settings.PAYMENT_GATEWAY = ""
    scenario = JobScenario().advance_to(JobStatus.INVOICED)
    QueuedEmail.objects.all().delete()

    run_recovery()

    recipients = set(QueuedEmail.objects.values_list("recipient", flat=True))
    assert recipients == {scenario.approver.email, scenario.coordinator.email}
