from decimal import Decimal

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory, VendorUserFactory
from apps.common.tests.downloads import read_pdf_pages
from apps.jobs.enums import JobStatus, LineKind
from apps.jobs.pricing.lines import Line
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import LocationFactory
from apps.payments.tests.scenario import PaymentScenario
from apps.vendors.tests.factories import RateCardFactory
from dev.gateway.fake import TimeoutPhase

pytestmark = pytest.mark.django_db


def get_pdf(scenario, kind="invoices", *, user=None, invoice_id=None, language="en"):
    path = f"/reports/{kind}/{invoice_id or scenario.job.current_invoice_id}.pdf"
    client = create_client(user or scenario.approver)
    return client.get(path, headers={"Accept-Language": language})


def read_text(response):
    return " ".join(read_pdf_pages(response.content))


def test_invoice_shows_lines_tax_and_total():
    location = LocationFactory(tax_rate=Decimal("0.08875"))
    scenario = JobScenario(location=location).advance_to(JobStatus.INVOICED)

    text = read_text(get_pdf(scenario))

    assert "Fan motor" in text
    assert "Subtotal $500.00 Tax 8.875% $44.38 Total (USD) $544.38" in text


def test_invoice_states_that_labour_is_not_taxed():
    location = LocationFactory(tax_rate=Decimal("0.1"), is_labour_taxed=False)
    scenario = JobScenario(location=location).advance_to(JobStatus.INVOICED)

    assert "Tax 10% (labor not taxed) $50.00" in read_text(get_pdf(scenario))


def test_maximum_discount_fits_its_row():
    scenario = JobScenario().advance_to(JobStatus.COMPLETED)
    price = Decimal("999999999.99")
    scenario.submit_invoice(
        lines=[
            Line(LineKind.PARTS, "Chiller", Decimal(1), price),
            Line(LineKind.OTHER, "Deposit", Decimal(1), -price),
        ]
    )

    text = read_text(get_pdf(scenario))

    assert "Deposit Discount 1 -$999,999,999.99 -$999,999,999.99" in text


@pytest.mark.parametrize(
    ("status", "expected_text"),
    [
        (JobStatus.INVOICED, "Awaiting approval"),
        (JobStatus.DISPUTED, "Disputed"),
        (JobStatus.INVOICE_APPROVED, "Approved, not yet paid"),
        (JobStatus.PAID, "Paid on"),
    ],
)
def test_invoice_states_its_status(status, expected_text):
    assert expected_text in read_text(get_pdf(JobScenario().advance_to(status)))


def test_waived_invoice_shows_no_charge():
    scenario = PaymentScenario()
    scenario.post_waiver()

    assert "Closed, no charge" in read_text(get_pdf(scenario))


def test_replaced_invoice_is_marked_as_replaced():
    scenario = JobScenario().advance_to(JobStatus.INVOICED)
    replaced_invoice_id = scenario.job.current_invoice_id
    scenario.submit_invoice("520.00")

    text = read_text(get_pdf(scenario, invoice_id=replaced_invoice_id))

    assert "Replaced by a revised invoice" in text


@pytest.mark.parametrize(
    "name",
    ["<b>Smith & Sons</b> &amp;", "Peña Nguyễn Łódź", "港麵館", "서울식당", "Ψυκτική"],
)
def test_vendor_name_is_printed_as_typed(name):
    rate_card = RateCardFactory(vendor__name=name)
    scenario = JobScenario(rate_card=rate_card).advance_to(JobStatus.INVOICED)

    assert name in read_text(get_pdf(scenario))


def test_long_invoice_repeats_column_headings_on_each_page_of_lines():
    lines = [
        Line(LineKind.PARTS, f"Part {number}", Decimal(1), Decimal(1))
        for number in range(1, 101)
    ]
    scenario = JobScenario().advance_to(JobStatus.COMPLETED).submit_invoice(lines=lines)

    pages = read_pdf_pages(get_pdf(scenario).content)

    line_pages = [page for page in pages if "Part " in page]
    assert "Part 100" in line_pages[-1]
    assert len(line_pages) > 1
    assert all("Unit price" in page for page in line_pages)


def test_line_taller_than_page_continues_on_next_page():
    line = Line(LineKind.PARTS, "x\n" * 90 + "Last line", Decimal(1), Decimal(1))
    scenario = JobScenario().advance_to(JobStatus.COMPLETED)
    scenario.submit_invoice(lines=[line])

    assert "Last line" in read_text(get_pdf(scenario))


def test_invoice_follows_language_of_request():
    scenario = JobScenario().advance_to(JobStatus.INVOICED)

    assert "Precio unitario" in read_text(get_pdf(scenario, language="es"))


def test_every_role_of_the_job_can_download_the_invoice():
    scenario = JobScenario().advance_to(JobStatus.INVOICED)
    users = [scenario.requester, scenario.vendor_user, scenario.coordinator]

    assert {get_pdf(scenario, user=user).status_code for user in users} == {200}


@pytest.mark.parametrize("user_factory", [ApproverFactory, VendorUserFactory])
def test_invoice_is_not_found_outside_job(user_factory):
    scenario = JobScenario().advance_to(JobStatus.INVOICED)

    assert get_pdf(scenario, user=user_factory()).status_code == 404


def test_card_receipt_names_card():
    scenario = PaymentScenario()
    scenario.post_payment()

    assert "Visa ending 4242" in read_text(get_pdf(scenario, "receipts"))


def test_recorded_receipt_names_reference():
    scenario = PaymentScenario()
    scenario.post_recorded_payment("Check 2041")

    assert "Check 2041" in read_text(get_pdf(scenario, "receipts"))


def test_invoice_with_a_pending_card_payment_asks_for_no_cheque():
    rate_card = RateCardFactory(vendor__payment_instructions="Post a check")
    scenario = PaymentScenario(rate_card=rate_card)
    scenario.post_payment_with_timeout(TimeoutPhase.AFTER_CHARGE)

    text = read_text(get_pdf(scenario))

    assert "Card payment pending" in text
    assert "Post a check" not in text


def test_invoice_with_a_payment_notice_asks_for_no_second_payment():
    rate_card = RateCardFactory(vendor__payment_instructions="Post a check")
    scenario = PaymentScenario(rate_card=rate_card)
    scenario.post_notice()

    text = read_text(get_pdf(scenario))

    assert "Check or transfer sent" in text
    assert "Post a check" not in text


def test_unpaid_invoice_has_no_receipt():
    assert get_pdf(PaymentScenario(), "receipts").status_code == 404


def test_requester_cannot_download_receipt():
    scenario = JobScenario().advance_to(JobStatus.PAID)

    assert get_pdf(scenario, "receipts", user=scenario.requester).status_code == 403
