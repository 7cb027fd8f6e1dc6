from decimal import Decimal
from uuid import uuid4

import pytest

from apps.common.queries import save_changes
from apps.jobs.tests.api_calls import build_line_body, call_action, get_detail
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario(mock_clock):
    location = LocationFactory(organisation__approval_limit=Decimal("300.00"))
    return JobScenario(location=location).advance_to("submit_quote")


def post_quote(scenario, *lines, **fields):
    return call_action(
        scenario, scenario.vendor_user, "submit_quote", lines=lines, **fields
    )


def get_quote_statuses(scenario):
    return [quote.status for quote in scenario.state.quotes]


def test_quote_at_approval_limit_is_approved_automatically(scenario):
    job = post_quote(scenario, build_line_body(price="300.00")).json()

    assert job["status"] == "quote_approved"
    assert job["quotes"][0]["decidedBy"] == "auto"
    assert job["events"][0]["kind"] == "quote_auto_approved"


def test_quote_above_approval_limit_waits_for_an_approver(scenario):
    job = post_quote(scenario, build_line_body(price="300.01")).json()

    assert (job["status"], job["quotes"][0]["decidedBy"]) == ("quoted", None)


def test_approval_limit_applies_to_the_total_with_tax(scenario):
    save_changes(scenario.location, {"tax_rate": Decimal("0.08875")})

    job = post_quote(scenario, build_line_body(price="290.00")).json()

    assert (job["status"], job["quotes"][0]["total"]) == ("quoted", "315.74")


def test_quote_keeps_the_tax_rate_that_it_used(scenario):
    scenario.submit_quote()

    save_changes(scenario.location, {"tax_rate": Decimal("0.08875")})

    assert get_detail(scenario, scenario.approver)["quotes"][0]["taxRate"] == "0.00000"


def test_totals_sent_by_a_client_are_ignored(scenario):
    line = build_line_body(qty="2", price="400.00", amount="1.00")

    job = post_quote(scenario, line, total="1.00").json()

    assert job["quotes"][0]["total"] == "800.00"


@pytest.mark.parametrize(
    "lines",
    [
        [],
        [build_line_body()] * 101,
        [build_line_body(qty="0")],
        [build_line_body(qty="NaN")],
        [build_line_body(price="-0.01")],
        [build_line_body(price="1.005")],
        [build_line_body(qty="9999", price="999999")],
    ],
)
def test_invalid_lines_are_rejected(scenario, lines):
    assert post_quote(scenario, *lines).status_code == 400


def test_repeated_client_id_creates_one_quote(scenario):
    client_id = uuid4()
    post_quote(scenario, build_line_body(price="250"), clientId=client_id)

    response = post_quote(scenario, build_line_body(price="250"), clientId=client_id)

    assert len(response.json()["quotes"]) == 1


def test_repeated_client_id_with_other_lines_is_a_conflict(scenario):
    client_id = uuid4()
    post_quote(scenario, build_line_body(price="400"), clientId=client_id)

    response = post_quote(scenario, build_line_body(price="450"), clientId=client_id)

    assert response.json()["code"] == "client_id_conflict"


def test_declined_quote_is_superseded_by_the_next_with_its_reason_kept(scenario):
    scenario.submit_quote().decline_quote("Too expensive")
    assert get_quote_statuses(scenario) == ["declined"]

    scenario.submit_quote("450")

    assert get_quote_statuses(scenario) == ["pending", "superseded"]
    assert scenario.state.quotes[1].decline_reason == "Too expensive"


def test_decision_on_a_replaced_quote_is_a_conflict(scenario):
    seen_quote = scenario.submit_quote().state.pending_quote
    scenario.submit_quote("900")

    response = call_action(
        scenario, scenario.approver, "approve_quote", quoteId=seen_quote.id
    )

    assert response.json()["code"] == "quote_replaced"


def test_approved_quote_applies_until_its_change_order_is_approved(scenario):
    scenario.advance_to("in_progress").submit_quote("700")
    assert get_quote_statuses(scenario) == ["pending", "approved"]

    scenario.approve_quote()

    assert get_quote_statuses(scenario) == ["approved", "superseded"]


def test_declined_change_order_leaves_the_approved_quote(scenario):
    scenario.advance_to("quote_approved").submit_quote("700").decline_quote()

    assert get_quote_statuses(scenario) == ["declined", "approved"]
    assert scenario.job.amount == 500


def test_small_change_order_cannot_bypass_the_approval_limit(scenario):
    scenario.submit_quote("290").submit_quote("310")

    assert scenario.job.next_step == "approve_change_order"


def test_change_order_shows_its_difference(scenario):
    scenario.advance_to("quote_approved").submit_quote("700")

    comparison = get_detail(scenario, scenario.approver)["quotes"][0]["comparison"]

    assert comparison["totalDifference"] == "200.00"
    assert comparison["percentDifference"] == "40.0"


def test_change_order_can_be_decided_after_completion(scenario):
    scenario.advance_to("confirm_completion").submit_quote("700").confirm_completion()

    scenario.approve_quote()

    assert (scenario.job.status, scenario.job.amount) == ("completed", 700)


def test_lines_above_their_matching_rate_are_marked(scenario):
    job = post_quote(
        scenario,
        build_line_body("labour", price="110.00"),
        build_line_body("labour", price="110.01"),
        build_line_body("labour", price="165.00", isAfterHours=True),
        build_line_body("labour", price="165.01", isAfterHours=True),
        build_line_body("trip", price="75.00"),
        build_line_body("trip", price="75.01"),
        build_line_body("parts", price="900.00"),
    ).json()

    marked_prices = [
        line["unitPrice"]
        for line in job["quotes"][0]["lines"]
        if line["isAboveRateCard"]
    ]
    assert marked_prices == ["110.01", "165.01", "75.01"]
