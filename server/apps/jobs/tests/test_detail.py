import json

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory, VendorUserFactory
from apps.common.queries import save_changes
from apps.jobs.tests.api_calls import call_action, get_detail
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db

SITE_DETAILS = ["Side door, code 4471", "212 555 0141", "212 555 0142"]


@pytest.fixture
def scenario():
    location = LocationFactory(
        access_notes=SITE_DETAILS[0],
        phone=SITE_DETAILS[1],
        organisation__approval_limit="317.29",
    )
    scenario = JobScenario(location=location, urgency="emergency")
    save_changes(scenario.requester, {"phone": SITE_DETAILS[2]})
    return scenario


def get_vendor_text(scenario):
    return json.dumps(get_detail(scenario, scenario.vendor_user))


def test_job_is_not_found_by_another_organisation_or_vendor(scenario):
    scenario.assign_vendor()

    assert create_client(ApproverFactory()).get(scenario.url).status_code == 404
    assert create_client(VendorUserFactory()).get(scenario.url).status_code == 404


def test_former_vendor_loses_access(scenario):
    scenario.advance_to("scheduled").reject_assignment()

    assert create_client(scenario.vendor_user).get(scenario.url).status_code == 404


def test_vendor_sees_nothing_of_an_earlier_assignment(scenario):
    scenario.advance_to("scheduled").replace_vendor()

    job = get_detail(scenario, scenario.vendor_user)

    assert (job["quotes"], job["appointments"], job["amount"]) == ([], [], None)
    assert [event["kind"] for event in job["events"]] == ["vendor_assigned"]
    assert (job["returnReason"], job["returnNote"]) == (None, "")


@pytest.mark.parametrize(
    ("target", "expected"),
    [
        ("assigned", []),
        ("submit_quote", SITE_DETAILS),
        ("confirm_completion", SITE_DETAILS),
        ("invoiced", []),
    ],
)
def test_vendor_sees_site_details_from_acceptance_until_completion(
    scenario, target, expected
):
    text = get_vendor_text(scenario.advance_to(target))

    assert [detail for detail in SITE_DETAILS if detail in text] == expected


def test_vendor_loses_site_details_on_cancellation(scenario):
    text = get_vendor_text(scenario.advance_to("submit_quote").cancel_job())

    assert [detail for detail in SITE_DETAILS if detail in text] == []


def test_vendor_never_sees_the_approval_limit(scenario):
    assert "317.29" not in get_vendor_text(scenario.advance_to("quoted"))


def test_vendor_never_sees_an_approval_note(scenario):
    scenario.advance_to("invoiced").approve_invoice("Last time we use them")

    assert "Last time" not in get_vendor_text(scenario)
    assert "Last time" in json.dumps(get_detail(scenario, scenario.approver))


@pytest.mark.parametrize(
    ("user_name", "is_visible"), [("approver", False), ("coordinator", True)]
)
def test_only_coordinators_see_why_a_vendor_rejected(scenario, user_name, is_visible):
    scenario.assign_vendor().reject_assignment("They pay late")

    job = get_detail(scenario, getattr(scenario, user_name))

    assert ("They pay late" in json.dumps(job)) is is_visible


def test_vendor_never_sees_its_rating_for_a_job(scenario):
    scenario.advance_to("completed")
    call_action(scenario, scenario.requester, "rate_vendor", rating=2)

    job = get_detail(scenario, scenario.vendor_user)

    assert job["rating"] is None
    assert job["events"][0]["kind"] == "completion_confirmed"


@pytest.mark.parametrize(
    ("target", "expected_phone"),
    [
        ("submitted", "+1 212 555 0100"),
        ("assigned", "212 555 0199"),
        ("quoted", "212 555 0143"),
        ("confirm_slot", "212 555 0141"),
    ],
)
def test_job_includes_the_phone_of_the_awaited_party(scenario, target, expected_phone):
    save_changes(scenario.vendor, {"phone": "212 555 0199"})
    save_changes(scenario.approver, {"phone": "212 555 0143"})

    job = get_detail(scenario.advance_to(target), scenario.coordinator)

    assert job["waitsForContact"]["phone"] == expected_phone


def test_events_stay_in_order_when_the_clock_steps_back(scenario, time_machine):
    time_machine.move_to("2020-01-01T00:00:00+00:00")

    job = get_detail(scenario.assign_vendor(), scenario.approver)

    assert [event["kind"] for event in job["events"]] == [
        "vendor_assigned",
        "job_submitted",
    ]


@pytest.mark.parametrize("revision_count", [0, 3])
def test_query_count_does_not_grow_with_history(
    scenario, revision_count, django_assert_num_queries
):
    scenario.advance_to("quoted")
    for _ in range(revision_count):
        scenario.submit_quote().propose_slots()
    client = create_client(scenario.advance_to("invoiced").approver)

    with django_assert_num_queries(8):
        client.get(scenario.url)


@pytest.mark.parametrize("revision_count", [0, 3])
def test_query_count_of_an_action_does_not_grow_with_history(
    scenario, revision_count, django_assert_num_queries
):
    scenario.advance_to("quoted")
    for _ in range(revision_count):
        scenario.submit_quote().propose_slots()
    client = create_client(scenario.approver)
    body = {"quoteId": scenario.state.pending_quote.id, "decision": "approve"}

    with django_assert_num_queries(17):
        client.post(f"{scenario.url}/quote/decision", body)
