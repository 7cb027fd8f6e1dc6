import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import TechnicianFactory
from apps.jobs.tests.api_calls import call_action, get_detail
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import EquipmentFactory
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db

INVOICE_TOTAL = "487.65"
PAYMENT_INSTRUCTIONS = "Account 4410 at Hudson Bank"


@pytest.fixture
def scenario():
    equipment = EquipmentFactory()
    return JobScenario(
        location=equipment.location,
        rate_card=RateCardFactory(vendor__payment_instructions=PAYMENT_INSTRUCTIONS),
        equipment_id=equipment.id,
        urgency="emergency",
    ).assign_vendor()


@pytest.fixture
def technician(scenario):
    return scenario.add_technician()


def list_job_ids(user, **query):
    page = create_client(user).get("/jobs", query).json()
    return [row["id"] for row in page["results"]]


def get_removed_ids(user, since):
    return (
        create_client(user).get("/jobs", {"updatedSince": since}).json()["removedIds"]
    )


@pytest.mark.parametrize("query", [{}, {"segment": "current"}, {"search": "fan"}])
def test_technician_lists_only_their_own_jobs(scenario, technician, query):
    own_job_id = str(scenario.job_id)
    scenario.create_job().assign_vendor().add_technician()
    scenario.create_job().assign_vendor()

    assert list_job_ids(technician, **query) == [own_job_id]


def test_job_of_a_colleague_is_not_found(scenario, technician):
    colleague = TechnicianFactory(vendor=scenario.vendor)

    assert create_client(colleague).get(scenario.url).status_code == 404


@pytest.mark.parametrize("action", ["add_technician", "reject_assignment"])
def test_sync_removes_a_job_that_was_taken_away(scenario, technician, action):
    since = scenario.job.updated_at

    getattr(scenario, action)()

    assert get_removed_ids(technician, since) == [str(scenario.job_id)]


def test_sync_keeps_a_job_that_was_given_back(scenario, technician):
    since = scenario.job.updated_at

    scenario.assign_technician(None).assign_technician(technician)

    assert get_removed_ids(technician, since) == []


@pytest.mark.parametrize(
    ("stage", "action"),
    [
        ("assigned", "accept_assignment"),
        ("assigned", "reject_assignment"),
        ("assigned", "send_call_out"),
        ("scheduled", "assign_technician"),
        ("completed", "submit_invoice"),
        ("invoice_approved", "record_payment"),
    ],
)
def test_office_action_is_forbidden(scenario, technician, stage, action):
    scenario.advance_to(stage)

    assert action not in get_detail(scenario, technician)["allowedActions"]
    assert call_action(scenario, technician, action).status_code == 403


@pytest.mark.parametrize(
    ("stage", "action"),
    [
        ("submit_quote", "submit_quote"),
        ("submit_quote", "send_call_out"),
        ("propose_slots", "propose_slots"),
        ("scheduled", "request_reschedule"),
        ("start_visit", "start_visit"),
        ("finish_visit", "finish_visit"),
    ],
)
def test_field_action_is_allowed(scenario, technician, stage, action):
    scenario.advance_to(stage)

    assert call_action(scenario, technician, action).status_code == 200


def test_technician_reads_the_rates_of_the_job(scenario, technician):
    rates = get_detail(scenario, technician)["rateCard"]

    assert rates["hourlyRate"] == f"{scenario.job.assignment.hourly_rate:.2f}"


@pytest.mark.parametrize("path", ["/jobs", "{url}", "{url}/events", "/notifications"])
def test_response_has_no_invoice_or_payment_data(scenario, technician, path):
    scenario.advance_to("completed").submit_invoice(INVOICE_TOTAL)
    scenario.dispute_invoice("Overbilled").submit_invoice(INVOICE_TOTAL)
    scenario.advance_to("paid")

    response = create_client(technician).get(path.format(url=scenario.url))

    assert response.status_code == 200
    private_texts = (INVOICE_TOTAL, PAYMENT_INSTRUCTIONS, "Overbilled", "Check 88")
    assert [text for text in private_texts if text in response.text] == []


def test_only_the_office_finds_a_job_by_its_invoice_number(scenario, technician):
    scenario.advance_to("completed").submit_invoice(invoice_number="ZX-8841")

    assert list_job_ids(scenario.vendor_user, search="zx-88") == [str(scenario.job_id)]
    assert list_job_ids(technician, search="zx-88") == []


def test_technician_finds_an_invoiced_job_by_its_description(scenario, technician):
    scenario.advance_to("completed").submit_invoice(invoice_number="ZX-8841")

    assert list_job_ids(technician, search="fan") == [str(scenario.job_id)]


def test_callback_warning_omits_the_invoiced_amount(scenario, technician):
    repair = scenario.advance_to("invoiced").job
    scenario.create_job(equipment_id=repair.equipment_id).advance_to("submit_quote")
    scenario.assign_technician(technician)

    report = create_client(technician).get(f"{scenario.url}/equipment").json()

    recent_repair = report["warnings"]["recentRepair"]
    assert recent_repair["jobNumber"] == repair.job_number
    assert recent_repair["amount"] is None


@pytest.mark.parametrize(
    ("stage", "is_expected"),
    [("assigned", False), ("submit_quote", True), ("completed", False)],
)
def test_only_field_steps_wait_for_the_technician(
    scenario, technician, stage, is_expected
):
    scenario.advance_to(stage)

    counts = create_client(technician).get("/jobs/counts").json()

    assert get_detail(scenario, technician)["isWaitingForMe"] == is_expected
    assert counts["vendorActionCount"] == int(is_expected)


def test_completed_job_is_past_only_for_the_technician(scenario, technician):
    job_ids = [str(scenario.advance_to("completed").job_id)]

    assert list_job_ids(technician, segment="past") == job_ids
    assert list_job_ids(technician, segment="current") == []
    assert list_job_ids(scenario.vendor_user, segment="current") == job_ids


def test_office_filters_by_technician(scenario, technician):
    job_id = str(scenario.job_id)
    scenario.create_job().assign_vendor().add_technician()

    assert list_job_ids(scenario.vendor_user, technicianId=technician.id) == [job_id]


def test_only_accepted_unfinished_work_needs_a_technician(scenario):
    scenario.create_job().advance_to("scheduled").add_technician()
    scenario.create_job().advance_to("confirm_completion").assign_technician(None)
    job_id = str(scenario.create_job().advance_to("submit_quote").job_id)

    assert list_job_ids(scenario.vendor_user, needsTechnician=True) == [job_id]
