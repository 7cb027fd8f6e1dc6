import pytest

from apps.jobs.tests.api_calls import call_action
from apps.notifications.tests.calls import get_notified_roles

pytestmark = pytest.mark.django_db


def post_reversal(scenario, **body):
    return call_action(scenario, scenario.coordinator, "reverse_payment", **body)


def test_reversal_clears_the_payment_of_the_invoice(scenario):
    [invoice] = post_reversal(scenario.pay_invoice()).json()["invoices"]

    assert (invoice["status"], invoice["paidAt"]) == ("approved", None)
    assert not invoice["paymentRef"]


def test_reversal_removes_the_receipt(scenario):
    post_reversal(scenario.pay_invoice())

    response = scenario.client.get(f"/reports/receipts/{scenario.invoice_id}.pdf")
    assert (scenario.list_receipts(), response.status_code) == ([], 404)


def test_reversal_restores_the_payable_total(scenario):
    expected_total = scenario.client.get("/payable-invoices").json()["total"]

    post_reversal(scenario.pay_invoice())

    assert scenario.client.get("/payable-invoices").json()["total"] == expected_total


def test_reversal_keeps_the_period_of_the_spending(scenario):
    expected_date = scenario.job.spent_on

    post_reversal(scenario.pay_invoice())

    assert scenario.job.spent_on == expected_date


def test_sync_returns_the_reopened_job(scenario):
    query = {"updatedSince": scenario.pay_invoice().job.updated_at.isoformat()}

    post_reversal(scenario)

    [row] = scenario.client.get("/jobs", query).json()["results"]
    assert (row["nextStep"], row["isWaitingForMe"]) == ("pay_invoice", True)


def test_timeline_keeps_the_payment_and_its_reversal(scenario):
    job = post_reversal(scenario.pay_invoice(), reason="Wrong job").json()

    assert [(event["kind"], event["note"]) for event in job["events"][:2]] == [
        ("payment_reversed", "Wrong job"),
        ("payment_recorded", "Check 88"),
    ]


def test_reversal_notifies_both_sides(scenario):
    post_reversal(scenario.pay_invoice())

    assert get_notified_roles("payment_reversed") == ["approver", "vendor"]


def test_reversal_of_a_confirmed_notice_allows_card_payment(scenario):
    post_reversal(scenario.send_payment_notice().pay_invoice())

    scenario.post_payment()

    assert [receipt["method"] for receipt in scenario.list_receipts()] == ["card"]


def test_reversal_requires_reason(scenario):
    response = post_reversal(scenario.pay_invoice(), reason="  ")

    assert "reason" in response.json()["fields"]


def test_card_payment_cannot_be_reversed(scenario):
    scenario.post_payment()

    assert post_reversal(scenario).json()["code"] == "payment_not_reversible"


def test_card_payment_after_a_reversal_cannot_be_reversed(scenario):
    post_reversal(scenario.pay_invoice())
    scenario.post_payment()

    assert post_reversal(scenario).json()["code"] == "payment_not_reversible"


def test_waiver_cannot_be_reversed(scenario):
    scenario.post_waiver()

    assert post_reversal(scenario).json()["code"] == "payment_not_reversible"


def test_reversal_keeps_a_payment_that_its_user_has_not_seen(scenario):
    [seen_invoice] = scenario.post_recorded_payment().json()["invoices"]
    post_reversal(scenario)
    scenario.pay_invoice()

    response = post_reversal(
        scenario, expectedValues={"paidAt": seen_invoice["paidAt"]}
    )

    assert response.json()["code"] == "edit_conflict"
