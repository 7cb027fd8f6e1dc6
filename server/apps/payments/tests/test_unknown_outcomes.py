from unittest.mock import patch

import pytest
import time_machine
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory
from apps.common.queries import save_changes
from apps.common.roles import Role
from apps.jobs.enums import JobStatus
from apps.payments.services.card_payments import (
    ABANDONED_ATTEMPT_AGE,
    resolve_abandoned_attempts,
)
from apps.payments.tests.scenario import PaymentScenario, add_card
from dev.gateway.fake import FakePaymentGateway, TimeoutPhase

pytestmark = pytest.mark.django_db

for_each_phase = pytest.mark.parametrize("phase", TimeoutPhase)


def resolve_attempts_later():
    with time_machine.travel(timezone.now() + ABANDONED_ATTEMPT_AGE):
        resolve_abandoned_attempts()


def get_pending_payment(scenario, user):
    return create_client(user).get(scenario.url).json()["invoices"][0]["pendingPayment"]


@for_each_phase
def test_timeout_returns_504(scenario, phase):
    response = scenario.post_payment_with_timeout(phase)

    assert (response.status_code, response.json()["code"]) == (504, "gateway_timeout")


@for_each_phase
def test_timeout_leaves_invoice_approved(scenario, phase):
    scenario.post_payment_with_timeout(phase)

    assert scenario.job.status == JobStatus.INVOICE_APPROVED


@for_each_phase
def test_retry_with_same_key_charges_once(scenario, phase):
    scenario.post_payment_with_timeout(phase, key="key-1")

    response = scenario.post_payment(key="key-1")

    assert response.json()["status"] == "paid"
    assert len(scenario.list_charges()) == 1


@for_each_phase
def test_retry_by_another_approver_resolves_first_attempt(scenario, phase):
    scenario.post_payment_with_timeout(phase)
    client = create_client(ApproverFactory(organisation=scenario.organisation))

    scenario.post_payment(client=client)

    assert scenario.list_attempt_statuses() == ["succeeded"]
    assert len(scenario.list_charges()) == 1


def test_payment_with_another_card_charges_neither_card(scenario):
    scenario.post_payment_with_timeout(TimeoutPhase.BEFORE_CHARGE)

    response = scenario.post_payment(card=add_card(scenario.organisation, "4444"))

    assert (response.status_code, response.json()["code"]) == (409, "payment_pending")
    assert scenario.list_charges() == []


@for_each_phase
def test_another_card_pays_once_first_attempt_is_declined(scenario, phase):
    scenario.post_payment_with_timeout(phase, card=scenario.declined_card)
    resolve_attempts_later()

    scenario.post_payment()

    assert scenario.list_attempt_statuses() == ["declined", "succeeded"]


def test_approver_sees_the_pending_card(scenario):
    scenario.post_payment_with_timeout(TimeoutPhase.AFTER_CHARGE)

    assert get_pending_payment(scenario, scenario.approver)["cardLast4"] == "4242"


def test_vendor_sees_the_pending_payment_without_its_card(scenario):
    scenario.post_payment_with_timeout(TimeoutPhase.AFTER_CHARGE)

    assert set(get_pending_payment(scenario, scenario.vendor_user).values()) == {""}


def test_declined_payment_is_not_pending(scenario):
    scenario.post_payment(card=scenario.declined_card)

    assert get_pending_payment(scenario, scenario.approver) is None


def test_payable_invoice_names_the_pending_card(scenario):
    scenario.post_payment_with_timeout(TimeoutPhase.AFTER_CHARGE)

    [row] = scenario.client.get("/payable-invoices").json()["results"]

    assert row["pendingCardLast4"] == "4242"


def test_retry_finds_earlier_charge_without_repeating_it(scenario):
    scenario.post_payment_with_timeout(TimeoutPhase.AFTER_CHARGE)

    with patch.object(FakePaymentGateway, "charge") as charge:
        response = scenario.post_payment()

    assert response.json()["status"] == "paid"
    charge.assert_not_called()


def test_crash_between_charge_and_its_record_charges_once(scenario):
    target = "apps.payments.services.charges.mark_paid"
    with patch(target, side_effect=RuntimeError), pytest.raises(RuntimeError):
        scenario.post_payment()

    response = scenario.post_payment()

    assert response.json()["status"] == "paid"
    assert len(scenario.list_charges()) == 1


@for_each_phase
def test_scheduler_resolves_abandoned_attempt(scenario, phase):
    scenario.post_payment_with_timeout(phase)

    resolve_attempts_later()

    assert scenario.job.status == JobStatus.PAID
    assert len(scenario.list_charges()) == 1


def test_scheduler_leaves_recent_attempt_pending(scenario):
    scenario.post_payment_with_timeout(TimeoutPhase.AFTER_CHARGE)

    resolve_abandoned_attempts()

    assert scenario.list_attempt_statuses() == ["pending"]


def test_scheduler_records_charge_of_demoted_payer(scenario):
    scenario.post_payment_with_timeout(TimeoutPhase.AFTER_CHARGE)
    save_changes(scenario.approver, {"role": Role.REQUESTER})

    resolve_attempts_later()

    assert scenario.job.status == JobStatus.PAID


def test_scheduler_does_not_charge_removed_card(scenario):
    scenario.post_payment_with_timeout(TimeoutPhase.BEFORE_CHARGE)
    scenario.client.delete(f"/cards/{scenario.card.id}")

    resolve_attempts_later()

    assert scenario.list_attempt_statuses() == ["declined"]


def test_scheduler_continues_after_another_timeout(scenario):
    later_scenario = PaymentScenario()
    scenario.post_payment_with_timeout(TimeoutPhase.BEFORE_CHARGE)
    later_scenario.post_payment_with_timeout(TimeoutPhase.BEFORE_CHARGE)
    FakePaymentGateway().schedule_timeout(
        invoice_id=scenario.invoice_id, phase=TimeoutPhase.BEFORE_CHARGE
    )

    resolve_attempts_later()

    assert scenario.list_attempt_statuses() == ["pending"]
    assert later_scenario.list_attempt_statuses() == ["succeeded"]
