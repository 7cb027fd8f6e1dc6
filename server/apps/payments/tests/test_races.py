from functools import partial
from unittest.mock import patch

import pytest
from django.db import IntegrityError, connection

from apps.accounts.tests.clients import create_client
from apps.common.tests.concurrency import run_concurrently, run_interleaved
from apps.jobs.enums import JobEventKind
from apps.jobs.tests.api_calls import prepare_call
from apps.payments.models import PaymentMethod
from apps.payments.services.attempts import create_attempt
from dev.gateway.fake import FakePaymentGateway, TimeoutPhase

pytestmark = pytest.mark.django_db(transaction=True)


def post_concurrent_payments(scenario, keys):
    responses = run_concurrently(
        *(
            partial(
                scenario.post_payment, key=key, client=create_client(scenario.approver)
            )
            for key in keys
        )
    )
    return {response.status_code for response in responses}


def call_during_charge(scenario, function):
    """Pay the invoice, and return the result of `function` during the charge."""
    charge = FakePaymentGateway().charge
    results = []

    def intercept_charge(**arguments):
        results.append(function())
        return charge(**arguments)

    with patch.object(FakePaymentGateway, "charge", side_effect=intercept_charge):
        scenario.post_payment()
    return results[0]


def test_twenty_concurrent_payments_charge_once(scenario):
    keys = [f"key-{index}" for index in range(20)]

    status_codes = post_concurrent_payments(scenario, keys)

    assert status_codes <= {200, 409}
    assert len(scenario.list_charges()) == 1
    assert scenario.job.events.filter(kind=JobEventKind.INVOICE_PAID).count() == 1


def test_concurrent_copies_of_one_payment_all_succeed(scenario):
    status_codes = post_concurrent_payments(scenario, ["key-1"] * 5)

    assert status_codes == {200}
    assert len(scenario.list_charges()) == 1


def test_recorded_payment_is_rejected_during_a_card_payment(scenario):
    responses = run_interleaved(scenario.post_payment, scenario.post_recorded_payment)

    assert [response.status_code for response in responses] == [200, 409]


def test_card_is_not_charged_during_a_recorded_payment(scenario):
    record_payment = prepare_call(scenario, scenario.vendor_user, "record_payment")

    responses = run_interleaved(record_payment, scenario.post_payment)

    assert [response.status_code for response in responses] == [200, 409]
    assert scenario.list_charges() == []


def test_card_is_not_charged_during_a_waiver(scenario):
    waive_payment = prepare_call(scenario, scenario.coordinator, "waive_payment")

    responses = run_interleaved(waive_payment, scenario.post_payment)

    assert [response.status_code for response in responses] == [200, 409]
    assert scenario.list_charges() == []


def test_payment_recorded_during_gateway_call_is_rejected(scenario):
    [response] = call_during_charge(
        scenario, lambda: run_concurrently(scenario.post_recorded_payment)
    )

    assert response.json()["code"] == "payment_pending"


def test_notice_is_rejected_during_a_card_payment(scenario):
    send_notice = prepare_call(scenario, scenario.approver, "send_payment_notice")

    responses = run_interleaved(scenario.post_payment, send_notice)

    assert [response.status_code for response in responses] == [200, 409]
    assert scenario.state.current_invoice.payment_sent_at is None


def test_card_is_not_charged_during_a_notice(scenario):
    send_notice = prepare_call(scenario, scenario.approver, "send_payment_notice")

    notice, payment = run_interleaved(send_notice, scenario.post_payment)

    assert (notice.status_code, payment.json()["code"]) == (200, "payment_sent")
    assert scenario.list_charges() == []


def test_notice_sent_during_gateway_call_is_rejected(scenario):
    send_notice = prepare_call(scenario, scenario.approver, "send_payment_notice")

    [response] = call_during_charge(scenario, lambda: run_concurrently(send_notice))

    assert response.json()["code"] == "payment_pending"


def test_gateway_is_called_outside_transaction(scenario):
    assert call_during_charge(scenario, lambda: connection.in_atomic_block) is False


def test_database_rejects_second_pending_attempt(scenario):
    scenario.post_payment_with_timeout(TimeoutPhase.BEFORE_CHARGE)

    with pytest.raises(IntegrityError, match="attempt_one_pending_or_succeeded"):
        create_attempt(
            scenario.state, user=scenario.approver, method=PaymentMethod.CARD
        )
