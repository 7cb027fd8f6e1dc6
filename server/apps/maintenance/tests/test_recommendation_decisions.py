import pytest
import time_machine
from django.core.management import call_command

from apps.maintenance.tests.factories import RecommendationFactory
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def one_off(location):
    return RecommendationFactory(location=location)


@pytest.fixture
def recurring(location):
    return RecommendationFactory(location=location, is_recurring=True)


def send_decision(client, recommendation, decision, **fields):
    url = f"/recommendations/{recommendation.id}/decision"
    return client.post(url, {"decision": decision, **fields})


def send_request(client, recommendation, **fields):
    body = {
        "recommendationId": recommendation.id,
        "locationId": recommendation.location_id,
        "categoryId": recommendation.category_id,
        "description": "Clean the hood and the duct.",
        "urgency": "flexible",
    }
    return client.post("/jobs", body | fields)


def get_recommendation(client, recommendation):
    return client.get(f"/recommendations/{recommendation.id}").json()


def list_current_statuses(client):
    page = client.get("/recommendations", {"segment": "current"}).json()
    return [recommendation["status"] for recommendation in page["results"]]


def test_accepted_one_off_stays_current_without_a_job(approver_client, one_off):
    send_decision(approver_client, one_off, "accept")

    assert list_current_statuses(approver_client) == ["accepted"]


def test_request_completes_an_accepted_one_off(
    approver_client, requester_client, one_off
):
    send_decision(approver_client, one_off, "accept")

    job = send_request(requester_client, one_off).json()

    assert get_recommendation(approver_client, one_off)["jobId"] == job["id"]
    assert list_current_statuses(approver_client) == []


def test_request_by_an_approver_accepts_an_open_recommendation(
    approver_client, one_off
):
    send_request(approver_client, one_off)

    assert get_recommendation(approver_client, one_off)["status"] == "accepted"


def test_request_by_a_requester_leaves_the_recommendation_open(
    requester_client, one_off
):
    send_request(requester_client, one_off)

    assert get_recommendation(requester_client, one_off)["status"] == "open"


def test_request_for_another_location_is_not_linked(approver_client, one_off):
    other_location = LocationFactory(organisation=one_off.location.organisation)

    send_request(approver_client, one_off, locationId=other_location.id)

    assert get_recommendation(approver_client, one_off)["jobId"] is None


def test_queued_request_is_created_after_a_dismissal(approver_client, one_off):
    send_decision(approver_client, one_off, "dismiss")

    assert send_request(approver_client, one_off).status_code == 201


def test_accepting_a_recurring_recommendation_creates_its_plan(
    approver_client, recurring
):
    accepted = send_decision(
        approver_client, recurring, "accept", firstDueDate="2027-02-01"
    ).json()

    plan = approver_client.get(f"/plans/{accepted['planId']}").json()
    assert (plan["everyDays"], plan["nextDue"]) == (90, "2027-02-01")
    assert plan["vendorId"] == str(recurring.vendor_id)


@pytest.mark.parametrize("fields", [{}, {"firstDueDate": "2027-01-07"}])
def test_missing_or_past_first_date_is_a_field_error(
    approver_client, recurring, fields
):
    response = send_decision(approver_client, recurring, "accept", **fields)

    assert response.json()["fields"].keys() == {"firstDueDate"}


def test_second_acceptance_creates_no_second_plan(approver_client, recurring):
    fields = {"firstDueDate": "2027-02-01"}
    send_decision(approver_client, recurring, "accept", **fields)

    response = send_decision(approver_client, recurring, "accept", **fields)

    assert (response.status_code, recurring.location.plans.count()) == (409, 1)


def test_snooze_lasts_30_days(approver_client, one_off):
    snoozed = send_decision(approver_client, one_off, "snooze").json()

    assert (snoozed["status"], snoozed["snoozeUntil"]) == ("snoozed", "2027-02-07")


@pytest.mark.parametrize(
    ("zone", "expected_status"),
    [("Pacific/Auckland", "open"), ("Pacific/Honolulu", "snoozed")],
)
def test_snoozed_recommendation_reopens_on_the_local_date(zone, expected_status):
    recommendation = RecommendationFactory(
        location__timezone=zone, status="snoozed", snooze_until="2027-02-07"
    )

    with time_machine.travel("2027-02-07T05:00Z"):
        call_command("run_scheduler")

    recommendation.refresh_from_db()
    assert recommendation.status == expected_status


def test_dismissed_recommendation_is_not_current(approver_client, one_off):
    send_decision(approver_client, one_off, "dismiss")

    assert list_current_statuses(approver_client) == []


@pytest.mark.parametrize("decision", ["dismiss", "snooze"])
def test_reopening_undoes_a_decision(approver_client, one_off, decision):
    send_decision(approver_client, one_off, decision)

    reopened = send_decision(approver_client, one_off, "reopen").json()

    assert (reopened["status"], reopened["snoozeUntil"]) == ("open", None)


def test_recommendation_with_a_job_cannot_be_dismissed(approver_client, one_off):
    send_request(approver_client, one_off)

    assert send_decision(approver_client, one_off, "dismiss").status_code == 409


@pytest.mark.parametrize("client_name", ["requester_client", "coordinator_client"])
def test_only_an_approver_decides(request, client_name, one_off):
    client = request.getfixturevalue(client_name)

    assert send_decision(client, one_off, "accept").status_code == 403


def test_recommendation_of_another_organisation_is_not_found(approver_client):
    response = send_decision(approver_client, RecommendationFactory(), "accept")

    assert response.status_code == 404


def test_home_lists_own_open_recommendations_by_priority(approver_client, location):
    RecommendationFactory()
    for status in ("draft", "snoozed", "dismissed", "accepted"):
        RecommendationFactory(location=location, status=status)
    for priority in ("high", "low"):
        RecommendationFactory(location=location, priority=priority)

    home = approver_client.get("/home").json()

    assert [row["priority"] for row in home["recommendations"]] == ["high", "low"]
