from datetime import date, timedelta
from uuid import uuid4

import pytest

from apps.jobs.tests.api_calls import build_line_body, call_action, get_detail
from apps.jobs.tests.scenario import JobScenario, build_period

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario(mock_clock):
    return JobScenario().advance_to("completed")


def post_invoice(scenario, *lines, **fields):
    response = call_action(
        scenario, scenario.vendor_user, "submit_invoice", lines=lines, **fields
    )
    return response.json()["invoices"]


@pytest.mark.parametrize(("total", "is_flagged"), [("550.00", False), ("550.01", True)])
def test_invoice_over_110_percent_of_the_quote_is_flagged(scenario, total, is_flagged):
    [invoice] = post_invoice(scenario, build_line_body(price=total))

    assert invoice["isFlagged"] is is_flagged


def test_flagged_invoice_requires_a_non_blank_note(scenario):
    scenario.submit_invoice("600")

    response = call_action(scenario, scenario.approver, "approve_invoice", note="   ")

    assert response.json()["code"] == "note_required"
    assert scenario.job.status == "invoiced"


def test_invoice_supersedes_a_pending_change_order_and_is_compared_with_the_quote():
    scenario = JobScenario().advance_to("confirm_completion")

    state = (
        scenario.submit_quote("700").confirm_completion().submit_invoice("700").state
    )

    assert [quote.status for quote in state.quotes] == ["superseded", "approved"]
    assert state.current_invoice.is_flagged


def test_revised_invoice_keeps_the_disputed_one_in_the_history(scenario):
    scenario.submit_invoice("600").dispute_invoice("Too many hours")

    revision, original = post_invoice(scenario, build_line_body())

    assert (revision["status"], revision["supersededAt"]) == ("submitted", None)
    assert original["supersededAt"] is not None
    assert original["disputeNote"] == "Too many hours"


def test_decision_on_a_replaced_invoice_is_a_conflict(scenario):
    seen_invoice_id = scenario.submit_invoice().job.current_invoice_id
    scenario.submit_invoice("540")

    response = call_action(
        scenario, scenario.approver, "approve_invoice", invoiceId=seen_invoice_id
    )

    assert response.json()["code"] == "invoice_replaced"


def approve_without_review(scenario):
    return call_action(
        scenario,
        scenario.approver,
        "approve_invoice",
        expectedValues={"needsReview": False},
    )


def test_matching_invoice_is_approved_without_review(scenario):
    scenario.submit_invoice()

    assert approve_without_review(scenario).json()["status"] == "invoice_approved"


def test_approving_a_disputed_invoice_without_review_is_a_conflict(scenario):
    scenario.submit_invoice().dispute_invoice("Too many hours")

    assert approve_without_review(scenario).json()["code"] == "edit_conflict"


def test_dispute_requires_a_note(scenario):
    scenario.submit_invoice()

    response = call_action(scenario, scenario.approver, "dispute_invoice", note="")

    assert "note" in response.json()["fields"]


def test_repeated_client_id_is_recognized_after_approval(scenario):
    client_id = uuid4()
    post_invoice(scenario, build_line_body(), clientId=client_id)
    scenario.approve_invoice()

    invoices = post_invoice(scenario, build_line_body(), clientId=client_id)

    assert [invoice["status"] for invoice in invoices] == ["approved"]


def test_invoice_of_zero_is_paid_on_approval(scenario):
    state = scenario.submit_invoice("0").approve_invoice().state

    assert (state.job.status, state.current_invoice.status) == ("paid", "paid")
    assert state.job.is_no_charge


def test_spending_date_is_the_locations_date_at_approval(scenario, mock_clock):
    scenario.submit_invoice()
    mock_clock.move_to("2027-02-01T03:00:00+00:00")

    assert scenario.approve_invoice().job.spent_on == date(2027, 1, 31)


@pytest.mark.parametrize(
    ("booked_hours_ahead", "worked_hours", "is_above_rate_card"),
    [(1, 3, True), (9, 3, False), (1, 11, False)],
    ids=["daytime", "booked_after_hours", "worked_after_hours"],
)
def test_after_hours_rate_is_agreed_only_for_an_after_hours_visit(
    mock_clock, booked_hours_ahead, worked_hours, is_above_rate_card
):
    scenario = JobScenario().advance_to("quote_approved")
    scenario.propose_slots(build_period(hours_ahead=booked_hours_ahead))
    scenario.advance_to("in_progress")
    mock_clock.shift(timedelta(hours=worked_hours))
    scenario.advance_to("completed")

    line = build_line_body("labour", price="165.00", isAfterHours=True)
    [invoice] = post_invoice(scenario, line)

    assert invoice["lines"][0]["isAboveRateCard"] is is_above_rate_card


def test_approver_sees_the_audit_of_an_invoice(mock_clock):
    scenario = JobScenario().advance_to("in_progress")
    mock_clock.shift(timedelta(minutes=170))
    scenario.advance_to("completed")
    post_invoice(
        scenario,
        build_line_body("labour", qty="4", price="125.00"),
        build_line_body("trip", qty="2", price="75.00"),
    )

    assert get_detail(scenario, scenario.approver)["invoices"][0]["audit"] == {
        "billedHours": "4.00",
        "onSiteMinutes": 170,
        "isOverTimeOnSite": True,
        "isTimeEdited": False,
        "isReportedLate": False,
        "tripCount": "2.00",
        "visitCount": 1,
        "hasExtraTrips": True,
        "aboveRateCardAmount": "60.00",
    }


def test_editor_gets_the_standard_rate_for_a_daytime_visit(scenario):
    basis = get_detail(scenario, scenario.vendor_user)["invoiceBasis"]

    assert basis["rates"]["afterHoursRate"] == "110.00"


@pytest.mark.parametrize(
    ("total", "expected"),
    [("540.00", "540.00"), ("545.00", "540.00"), ("500.00", None)],
)
def test_invoice_names_the_declined_change_order_that_it_charges(total, expected):
    scenario = JobScenario().advance_to("in_progress")
    scenario.submit_quote("540").decline_quote().advance_to("completed")

    [invoice] = post_invoice(scenario, build_line_body(price=total))

    assert invoice["declinedTotal"] == expected


@pytest.mark.parametrize(
    ("approved_total", "expected"), [("520", "540.00"), ("540", None)]
)
def test_declined_price_is_named_until_it_is_approved(approved_total, expected):
    scenario = JobScenario().advance_to("in_progress")
    scenario.submit_quote("540").decline_quote()
    scenario.submit_quote(approved_total).approve_quote().advance_to("completed")

    [invoice] = post_invoice(scenario, build_line_body(price="540.00"))

    assert invoice["declinedTotal"] == expected
