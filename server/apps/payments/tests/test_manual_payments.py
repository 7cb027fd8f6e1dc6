import pytest

from apps.accounts.tests.clients import create_client
from apps.jobs.enums import JobStatus
from apps.jobs.tests.scenario import JobScenario
from dev.gateway.fake import TimeoutPhase

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("user_name", ["vendor_user", "coordinator"])
def test_recorded_payment_closes_job_with_its_reference(scenario, user_name):
    user = getattr(scenario, user_name)

    job = scenario.post_recorded_payment("Check 2041", user=user).json()

    assert (job["status"], job["invoices"][0]["paymentRef"]) == ("paid", "Check 2041")


def test_recorded_payment_requires_no_gateway(scenario, settings):
    settings.PAYMENT_GATEWAY = ""

    assert scenario.post_recorded_payment().json()["status"] == "paid"


def test_restaurant_cannot_record_its_own_payment(scenario):
    assert scenario.post_recorded_payment(user=scenario.approver).status_code == 403


def test_recorded_payment_requires_reference(scenario):
    assert "reference" in scenario.post_recorded_payment("  ").json()["fields"]


def test_pending_card_payment_blocks_recorded_payment(scenario):
    scenario.post_payment_with_timeout(TimeoutPhase.AFTER_CHARGE)

    assert scenario.post_recorded_payment().json()["code"] == "payment_pending"


def test_declined_card_payment_allows_recorded_payment(scenario):
    scenario.post_payment(card=scenario.declined_card)

    assert scenario.post_recorded_payment().json()["status"] == "paid"


@pytest.mark.parametrize(
    "status",
    [
        JobStatus.COMPLETED,
        JobStatus.INVOICED,
        JobStatus.DISPUTED,
        JobStatus.INVOICE_APPROVED,
    ],
)
def test_waiver_closes_job_with_no_charge(status):
    scenario = JobScenario().advance_to(status)
    client = create_client(scenario.coordinator)

    job = client.post(f"{scenario.url}/payment/waiver", {"note": "Warranty"}).json()

    assert (job["status"], job["isNoCharge"]) == ("paid", True)


@pytest.mark.parametrize("user_name", ["approver", "vendor_user"])
def test_only_coordinator_waives_payment(scenario, user_name):
    assert scenario.post_waiver(user=getattr(scenario, user_name)).status_code == 403


def test_waiver_requires_note(scenario):
    assert "note" in scenario.post_waiver("  ").json()["fields"]


def test_pending_card_payment_blocks_waiver(scenario):
    scenario.post_payment_with_timeout(TimeoutPhase.AFTER_CHARGE)

    assert scenario.post_waiver().json()["code"] == "payment_pending"
