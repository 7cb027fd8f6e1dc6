"""Discounts, untaxed labour and the maximum amount, on quotes and invoices."""

from decimal import Decimal

import pytest

from apps.accounts.tests.clients import create_client
from apps.common.money import MAX_AMOUNT
from apps.common.queries import save_changes
from apps.jobs.tests.api_calls import build_line_body, call_action, get_detail
from apps.jobs.tests.scenario import JobScenario

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("mock_clock")]

UNTAXED_LABOUR = {"tax_rate": Decimal("0.1"), "is_labour_taxed": False}
PART = build_line_body(price="500.00")
LABOUR = build_line_body("labour", price="110.00")


@pytest.fixture(params=["quote", "invoice"])
def kind(request):
    return request.param


@pytest.fixture
def scenario(kind):
    return JobScenario().advance_to(f"submit_{kind}")


def build_discount(amount, **fields):
    return build_line_body("other", price=f"-{amount}", **fields)


def post_lines(scenario, *lines):
    """Submit the quote or invoice that `scenario` waits for, and return the body."""
    action = scenario.job.next_step
    return call_action(scenario, scenario.vendor_user, action, lines=lines).json()


def test_discount_lowers_the_total(scenario):
    assert post_lines(scenario, PART, build_discount("50"))["amount"] == "450.00"


def test_negative_subtotal_is_rejected(scenario):
    error = post_lines(scenario, PART, build_discount("500.01"))

    assert error["fields"] == {
        "lines": "The discount can't be more than the other lines."
    }


@pytest.mark.parametrize("line_kind", ["labour", "parts", "trip"])
def test_negative_price_is_rejected_outside_an_other_line(scenario, line_kind):
    error = post_lines(scenario, PART, build_line_body(line_kind, price="-1"))

    assert list(error["fields"]) == ["lines.1.unitPrice"]


def test_price_of_negative_zero_is_stored_as_zero(scenario, kind):
    job = post_lines(scenario, build_discount("0.00"))

    assert job[f"{kind}s"][0]["lines"][0]["unitPrice"] == "0.00"


def test_untaxed_labour_is_excluded_from_the_tax(scenario, kind):
    save_changes(scenario.location, UNTAXED_LABOUR)

    assert post_lines(scenario, PART, LABOUR)[f"{kind}s"][0]["tax"] == "50.00"


def test_document_keeps_the_labour_setting_that_it_used(scenario, kind):
    save_changes(scenario.location, UNTAXED_LABOUR)
    post_lines(scenario, PART, LABOUR)

    save_changes(scenario.location, {"is_labour_taxed": True})

    job = get_detail(scenario, scenario.approver)
    assert job[f"{kind}s"][0]["isLabourTaxed"] is False


def test_total_may_reach_the_maximum(scenario):
    job = post_lines(scenario, build_line_body(price=str(MAX_AMOUNT)))

    assert job["amount"] == "999999999.99"


def test_total_above_the_maximum_is_rejected(scenario):
    error = post_lines(scenario, build_line_body(price=str(MAX_AMOUNT)), PART)

    assert error["fields"] == {"lines": "The total can't be more than $999,999,999.99."}


def test_price_above_the_maximum_is_rejected(scenario):
    error = post_lines(scenario, build_line_body(price="1000000000"))

    assert error["fields"] == {"lines.0.unitPrice": "Enter 999,999,999.99 or less."}


def test_discount_cannot_offset_a_line_above_the_maximum(scenario):
    part = build_line_body(qty="2", price=str(MAX_AMOUNT))

    error = post_lines(scenario, part, build_discount(MAX_AMOUNT, qty="2"))

    assert error["fields"] == {"lines": "A line can't be more than $999,999,999.99."}


def test_approval_limit_applies_to_the_discounted_total():
    scenario = JobScenario().advance_to("submit_quote")
    save_changes(scenario.organisation, {"approval_limit": 450})

    job = post_lines(scenario, PART, build_discount("50"))

    assert job["quotes"][0]["decidedBy"] == "auto"


def test_discount_does_not_hide_labour_above_the_rate_card():
    scenario = JobScenario().advance_to("submit_invoice")
    labour = build_line_body("labour", price="130.00")

    job = post_lines(scenario, labour, build_discount("20"))

    assert job["invoices"][0]["audit"]["aboveRateCardAmount"] == "20.00"


def test_invoice_without_the_quoted_discount_shows_an_increase():
    scenario = JobScenario().advance_to("submit_quote")
    post_lines(scenario, PART, build_discount("50"))

    job = post_lines(scenario.advance_to("submit_invoice"), PART)

    [change] = job["invoices"][0]["comparison"]["lineChanges"]
    assert change["amountDifference"] == "50.00"


def test_small_discount_is_not_a_difference_of_negative_zero_percent():
    scenario = JobScenario().advance_to("submit_invoice")

    job = post_lines(scenario, PART, build_discount("0.01"))

    assert job["invoices"][0]["comparison"]["percentDifference"] == "0.0"


def test_call_out_with_untaxed_labour_taxes_only_the_trip_fee():
    scenario = JobScenario().assign_vendor()
    save_changes(scenario.location, UNTAXED_LABOUR)

    response = create_client(scenario.vendor_user).get(f"{scenario.url}/call-out")

    assert {option["tax"] for option in response.json()["results"]} == {"7.50"}
