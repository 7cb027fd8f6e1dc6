from functools import partial
from uuid import uuid4

import pytest

from apps.accounts.services.members import remove_member
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import PASSWORD, TechnicianFactory, VendorUserFactory
from apps.common.tests.concurrency import run_interleaved
from apps.jobs.technicians import get_technician_id_at
from apps.jobs.tests.api_calls import call_action, get_detail, prepare_call
from apps.jobs.tests.scenario import JobScenario
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db

VENDOR_PHONE = "212 555 0142"
TECHNICIAN_PHONE = "917 555 0177"


@pytest.fixture
def scenario():
    rate_card = RateCardFactory(vendor__phone=VENDOR_PHONE)
    return JobScenario(rate_card=rate_card, urgency="emergency").advance_to("scheduled")


def prepare_assignment(scenario, technician, **body):
    user_id = technician and technician.id
    return prepare_call(
        scenario, scenario.vendor_user, "assign_technician", userId=user_id, **body
    )


def assign_technician(scenario, technician, **body):
    return prepare_assignment(scenario, technician, **body)()


def prepare_removal(scenario, member):
    return partial(remove_member, user=scenario.coordinator, member_id=member.id)


def test_restaurant_reads_the_technician(scenario):
    technician = TechnicianFactory(vendor=scenario.vendor, name="Luis Ortega")

    assign_technician(scenario, technician)

    job = get_detail(scenario, scenario.requester)
    assert job["technicianId"] == str(technician.id)
    assert job["technicianName"] == job["events"][0]["technicianName"] == "Luis Ortega"


def test_null_removes_the_technician(scenario):
    scenario.add_technician(name="Luis Ortega")

    job = assign_technician(scenario, None).json()

    assert job["technicianId"] is None
    assert job["events"][0]["kind"] == "technician_removed"
    assert job["events"][0]["technicianName"] == "Luis Ortega"


def test_missing_user_id_is_rejected(scenario):
    client = create_client(scenario.vendor_user)

    assert client.post(f"{scenario.url}/technician", {}).status_code == 400


def test_unchanged_technician_records_no_event(scenario):
    technician = scenario.add_technician()

    assign_technician(scenario, technician)

    assert scenario.job.events.filter(kind="technician_assigned").count() == 1


def test_repeated_client_id_keeps_a_later_technician(scenario):
    first_technician = TechnicianFactory(vendor=scenario.vendor)
    send_assignment = prepare_assignment(scenario, first_technician, clientId=uuid4())
    send_assignment()
    second_technician = scenario.add_technician()

    assert send_assignment().json()["technicianId"] == str(second_technician.id)


def test_user_of_another_vendor_is_not_found(scenario):
    assert assign_technician(scenario, TechnicianFactory()).status_code == 404


def test_removed_user_is_rejected(scenario):
    technician = TechnicianFactory(vendor=scenario.vendor, is_active=False)

    response = assign_technician(scenario, technician)

    assert response.status_code == 400
    assert "has left your team" in response.text


def test_transfer_to_another_vendor_clears_the_technician(scenario):
    scenario.add_technician()
    new_vendor = RateCardFactory(category=scenario.rate_card.category).vendor

    create_client(scenario.coordinator).post(
        f"/vendors/{scenario.vendor.id}/transfer", {"vendorId": new_vendor.id}
    )

    assert (scenario.job.vendor, scenario.job.technician) == (new_vendor, None)


def test_earlier_technicians_are_found_by_time(scenario):
    technicians = [
        None,
        *TechnicianFactory.create_batch(2, vendor=scenario.vendor),
        None,
    ]
    times = [scenario.assign_technician(user).job.updated_at for user in technicians]

    found_ids = [get_technician_id_at(scenario.job, time) for time in times]

    assert found_ids == [user and user.id for user in technicians]


def test_job_of_a_removed_user_needs_a_technician(scenario):
    prepare_removal(scenario, scenario.add_technician())()

    page = create_client(scenario.vendor_user).get("/jobs?needsTechnician=true").json()

    assert [row["id"] for row in page["results"]] == [str(scenario.job_id)]


def test_completed_job_keeps_a_removed_technician(scenario):
    technician = scenario.add_technician()
    scenario.advance_to("completed")

    prepare_removal(scenario, technician)()

    assert scenario.job.technician == technician


def test_visit_of_a_deleted_account_names_a_former_user(scenario):
    technician = scenario.add_technician()
    call_action(scenario, technician, "start_visit")

    create_client(technician).post("/me/deletion", {"password": PASSWORD})

    job = get_detail(scenario, scenario.requester)
    assert job["technicianId"] is None
    assert job["appointments"][0]["technicianName"] == "Former user"


def test_new_technician_finishes_the_visit_in_progress(scenario):
    call_action(scenario, scenario.add_technician(), "start_visit")

    response = call_action(scenario, scenario.add_technician(), "finish_visit")

    assert response.json()["nextStep"] == "confirm_completion"


@pytest.mark.parametrize("change", [{"name": "Luis O."}, {"phone": TECHNICIAN_PHONE}])
def test_profile_change_puts_the_job_in_the_next_sync(scenario, change):
    technician = scenario.add_technician()
    updated_at = scenario.job.updated_at

    create_client(technician).patch("/me", change)

    assert scenario.job.updated_at > updated_at


@pytest.mark.parametrize(
    ("phone", "expected_phone"),
    [(TECHNICIAN_PHONE, TECHNICIAN_PHONE), ("", VENDOR_PHONE)],
)
def test_technician_is_the_contact_of_an_emergency(scenario, phone, expected_phone):
    scenario.add_technician(phone=phone)

    contact = get_detail(scenario, scenario.requester)["waitsForContact"]

    assert contact["phone"] == expected_phone


def test_office_is_the_contact_until_it_accepts(scenario):
    scenario.create_job(urgency="emergency").assign_vendor()
    scenario.add_technician(phone=TECHNICIAN_PHONE)

    contact = get_detail(scenario, scenario.requester)["waitsForContact"]

    assert contact["phone"] == VENDOR_PHONE


def test_completed_job_hides_the_phone_of_its_technician(scenario):
    scenario.add_technician(phone=TECHNICIAN_PHONE)
    scenario.advance_to("completed")
    client = create_client(scenario.requester)

    assert TECHNICIAN_PHONE not in client.get(scenario.url).text
    assert TECHNICIAN_PHONE not in client.get("/jobs").text


@pytest.mark.django_db(transaction=True)
def test_second_of_two_concurrent_assignments_is_a_conflict(scenario):
    calls = [
        prepare_assignment(scenario, user, expectedValues={"technicianId": None})
        for user in TechnicianFactory.create_batch(2, vendor=scenario.vendor)
    ]

    responses = run_interleaved(*calls)

    assert [response.status_code for response in responses] == [200, 409]


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("order_calls", [list, reversed])
def test_user_removed_during_their_assignment_keeps_no_job(scenario, order_calls):
    user = TechnicianFactory(vendor=scenario.vendor)
    calls = [prepare_assignment(scenario, user), prepare_removal(scenario, user)]

    run_interleaved(*order_calls(calls))

    assert scenario.job.technician is None


@pytest.mark.django_db(transaction=True)
def test_office_user_removed_during_their_visit_start_keeps_no_job(scenario):
    user = VendorUserFactory(vendor=scenario.vendor)
    start_visit = prepare_call(scenario, user, "start_visit")

    run_interleaved(prepare_removal(scenario, user), start_visit)

    assert scenario.job.technician is None


@pytest.mark.django_db(transaction=True)
def test_office_user_can_be_assigned_during_their_visit_start(scenario):
    user = VendorUserFactory(vendor=scenario.vendor)
    start_visit = prepare_call(scenario, user, "start_visit")

    responses = run_interleaved(start_visit, prepare_assignment(scenario, user))

    assert [response.status_code for response in responses] == [200, 200]
