from uuid import uuid4

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import BookkeeperFactory, ManagerFactory
from apps.common.models import RateLimitCounter
from apps.jobs.tests.api_calls import call_action, get_detail
from apps.jobs.tests.scenario import JobScenario
from apps.notifications.tests.calls import get_notified_roles, list_kinds
from dev.gateway.fake import TimeoutPhase

pytestmark = pytest.mark.django_db

BATCH_SIZE = 100


def get_error(response):
    return response.status_code, response.json()["code"]


def test_notice_names_its_sender_and_reference(scenario):
    notice = scenario.post_notice().json()["invoices"][0]["paymentNotice"]

    assert notice["reference"] == "Check 4512"
    assert notice["senderName"] == scenario.approver.name


def test_notice_leaves_the_invoice_unpaid(scenario):
    assert scenario.post_notice().json()["status"] == "invoice_approved"


def test_job_with_a_notice_waits_for_the_vendor(scenario):
    job = scenario.post_notice().json()

    [row] = scenario.client.get("/jobs").json()["results"]
    assert (job["waitsFor"], row["waitsFor"]) == ("vendor", "vendor")


def test_notice_notifies_the_vendor(scenario):
    scenario.post_notice()

    assert get_notified_roles("payment_notice_sent") == ["vendor"]


def test_notice_requires_no_gateway(scenario, settings):
    settings.PAYMENT_GATEWAY = ""

    assert scenario.post_notice().status_code == 200


def test_notice_requires_reference(scenario):
    assert "reference" in scenario.post_notice(reference="  ").json()["fields"]


def test_notice_rejects_a_replaced_invoice():
    scenario = JobScenario().advance_to("invoiced")
    replaced_id = scenario.job.current_invoice_id
    scenario.submit_invoice("450.00").approve_invoice()

    response = call_action(
        scenario, scenario.approver, "send_payment_notice", invoiceId=replaced_id
    )

    assert get_error(response) == (409, "invoice_replaced")


def test_repeated_client_id_sends_one_notice(scenario):
    client_id = uuid4()
    scenario.post_notice(clientId=client_id)

    assert scenario.post_notice(clientId=client_id).status_code == 200
    assert scenario.job.events.filter(kind="payment_notice_sent").count() == 1


def test_notice_blocks_a_second_notice(scenario):
    scenario.post_notice()

    assert get_error(scenario.post_notice()) == (409, "payment_sent")


def test_notice_blocks_card_payment(scenario):
    scenario.post_notice()

    assert get_error(scenario.post_payment()) == (409, "payment_sent")
    assert scenario.list_charges() == []


def test_pending_card_payment_blocks_notice(scenario):
    scenario.post_payment_with_timeout(TimeoutPhase.AFTER_CHARGE)

    assert get_error(scenario.post_notice()) == (409, "payment_pending")


def test_declined_card_payment_allows_notice(scenario):
    scenario.post_payment(card=scenario.declined_card)

    assert scenario.post_notice().status_code == 200


@pytest.mark.parametrize(
    ("body", "expected_reference"),
    [({}, "Check 4512"), ({"reference": "Check 4513"}, "Check 4513")],
)
def test_recorded_payment_defaults_to_the_reference_of_the_notice(
    scenario, body, expected_reference
):
    scenario.post_notice()

    create_client(scenario.vendor_user).post(f"{scenario.url}/payment/record", body)

    assert scenario.list_receipts()[0]["reference"] == expected_reference


@pytest.mark.parametrize("user_name", ["approver", "vendor_user", "coordinator"])
def test_withdrawal_allows_card_payment(scenario, user_name):
    scenario.post_notice()

    call_action(scenario, getattr(scenario, user_name), "withdraw_payment_notice")

    assert scenario.post_payment().json()["status"] == "paid"


@pytest.mark.parametrize(
    ("user_name", "kind", "expected_roles"),
    [
        ("approver", "payment_notice_withdrawn", ["vendor"]),
        ("vendor_user", "payment_not_received", ["approver"]),
        ("coordinator", "payment_not_received", ["approver", "vendor"]),
    ],
)
def test_withdrawal_notifies_the_other_side(scenario, user_name, kind, expected_roles):
    scenario.post_notice()

    call_action(scenario, getattr(scenario, user_name), "withdraw_payment_notice")

    assert get_notified_roles(kind) == expected_roles


def test_withdrawal_keeps_a_notice_that_its_user_has_not_seen(scenario):
    seen_notice = scenario.post_notice().json()["invoices"][0]["paymentNotice"]
    call_action(scenario, scenario.approver, "withdraw_payment_notice")
    scenario.post_notice(reference="Check 4513")

    response = call_action(
        scenario,
        scenario.vendor_user,
        "withdraw_payment_notice",
        expectedValues={"sentAt": seen_notice["sentAt"]},
    )

    assert get_error(response) == (409, "edit_conflict")


def test_bookkeeper_can_send_a_notice(scenario):
    bookkeeper = BookkeeperFactory(organisation=scenario.organisation)

    assert call_action(scenario, bookkeeper, "send_payment_notice").status_code == 200


def test_spending_limit_applies_to_a_notice(scenario):
    manager = ManagerFactory(organisation=scenario.organisation, spending_limit=100)

    response = call_action(scenario, manager, "send_payment_notice")

    assert get_error(response) == (403, "over_spending_limit")


def test_technician_gets_no_event_or_notification_about_payment():
    scenario = JobScenario().advance_to("submit_quote")
    technician = scenario.add_technician()
    scenario.advance_to("pay_invoice").send_payment_notice()
    call_action(scenario, scenario.coordinator, "withdraw_payment_notice")
    call_action(scenario.pay_invoice(), scenario.coordinator, "reverse_payment")

    events = get_detail(scenario, technician)["events"]

    kinds = [event["kind"] for event in events] + list_kinds(technician)
    assert [kind for kind in kinds if "payment" in kind] == []


@pytest.mark.parametrize(
    ("next_step", "action"),
    [
        ("approve_invoice", "approve_invoice"),
        ("pay_invoice", "pay_invoice"),
        ("pay_invoice", "send_payment_notice"),
    ],
)
def test_rate_limits_allow_the_last_action_of_a_batch(
    scenario, settings, next_step, action
):
    settings.RATE_LIMIT_FACTOR = 1
    for used_count in (0, BATCH_SIZE - 1):
        scenario.create_job().advance_to(next_step)
        RateLimitCounter.objects.update(attempt_count=used_count)

        response = call_action(
            scenario, scenario.approver, action, cardId=scenario.card.id
        )

        assert response.status_code == 200
