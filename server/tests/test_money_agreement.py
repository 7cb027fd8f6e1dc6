"""Every report of money agrees with a ledger that the test computes by itself."""

import math
import random
from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from fractions import Fraction
from uuid import uuid4

import pytest
from django.utils import timezone

from apps.exports.tests.approved_invoices import export_rows
from apps.jobs.enums import JobStatus, LineKind, NextStep
from apps.jobs.pricing.lines import Line
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import LocationFactory, OrganisationFactory
from apps.payments.listing.tests.invoiced_jobs import get_json, list_all_rows
from apps.payments.services import card_payments, manual_payments, notices
from apps.payments.tests.scenario import add_card
from apps.vendors.tests.factories import RateCardFactory

SEED = 2027
# The methods of LedgerJob that each job runs after `finish_work`.
HISTORIES = (
    "",
    "waive_payment",
    "submit_invoice",
    "submit_invoice submit_invoice",
    "submit_invoice dispute_invoice",
    "submit_invoice dispute_invoice waive_payment",
    "submit_invoice dispute_invoice approve_invoice",
    "submit_invoice dispute_invoice submit_invoice approve_invoice pay_by_card",
    "submit_invoice submit_invoice approve_invoice",
    "submit_zero_invoice approve_invoice",
    *(
        f"submit_invoice approve_invoice {payment_steps}"
        for payment_steps in (
            "",
            "waive_payment",
            "record_payment",
            "record_payment reverse_payment",
            "record_payment reverse_payment pay_by_card",
            "record_payment reverse_payment record_payment",
            "send_notice",
            "send_notice waive_payment",
            "send_notice record_payment",
            "send_notice record_payment reverse_payment",
            "send_notice withdraw_notice",
            "send_notice withdraw_notice pay_by_card",
        )
    ),
)


def round_to_cents(amount):
    """Round the Fraction `amount` half away from zero, to a Decimal."""
    cents = math.floor(abs(amount) * 100 + Fraction(1, 2))
    return Decimal(cents if amount >= 0 else -cents) / 100


def calculate_expected_total(lines, location):
    subtotal = taxable_amount = Decimal(0)
    for line in lines:
        amount = round_to_cents(Fraction(line.qty) * Fraction(line.unit_price))
        subtotal += amount
        if location.is_labour_taxed or line.kind != LineKind.LABOUR:
            taxable_amount += amount
    tax = Fraction(max(taxable_amount, 0)) * Fraction(location.tax_rate)
    return subtotal + round_to_cents(tax)


def generate_lines(generator):
    """Return labour and parts, and usually a discount that may exceed the parts."""

    def generate_hundredths(low, high):
        return Decimal(generator.randint(low * 100, high * 100)) / 100

    lines = [
        Line(kind, "Repair", generate_hundredths(1, 4), generate_hundredths(20, 400))
        for kind in (LineKind.LABOUR, LineKind.PARTS)
    ]
    if generator.random() < 0.7:
        discount = generate_hundredths(1, int(sum(line.amount for line in lines)) - 1)
        lines.append(Line(LineKind.OTHER, "Discount", Decimal(1), -discount))
    return lines


@dataclass
class LedgerJob:
    """A job, with what the reports are expected to say about it."""

    scenario: JobScenario
    generator: random.Random
    remaining_steps: list[str]
    invoice_number: str
    stage: str = "unfinished"
    quoted_total: Decimal | None = None
    total: Decimal | None = None
    finished_on: date | None = None
    approved_on: date = date.max

    def get_local_date(self):
        return timezone.localdate(timezone=self.scenario.location.zone)

    def finish_work(self):
        lines = generate_lines(self.generator)
        self.scenario.advance_to(NextStep.SUBMIT_QUOTE).submit_quote(lines=lines)
        self.scenario.advance_to(JobStatus.COMPLETED)
        self.quoted_total = calculate_expected_total(lines, self.scenario.location)
        self.stage, self.finished_on = "finished", self.get_local_date()

    def submit_invoice(self, lines=None):
        lines = lines or generate_lines(self.generator)
        self.scenario.submit_invoice(lines=lines)
        self.total = calculate_expected_total(lines, self.scenario.location)
        self.stage = "submitted"

    def submit_zero_invoice(self):
        part = Line(LineKind.PARTS, "Gasket", Decimal(1), Decimal(40))
        credit = Line(LineKind.OTHER, "Guarantee", Decimal(1), Decimal(-40))
        self.submit_invoice([part, credit])

    def dispute_invoice(self):
        self.scenario.dispute_invoice()
        self.stage = "disputed"

    def approve_invoice(self):
        self.scenario.approve_invoice("Checked")
        self.stage = "approved" if self.total else "no_charge"
        self.approved_on = self.get_local_date()

    def send_notice(self):
        self._run_as_payer(notices.send_payment_notice, reference="Check 88")
        self.stage = "sent"

    def withdraw_notice(self):
        scenario = self.scenario
        scenario.run_service(notices.withdraw_payment_notice, scenario.approver)
        self.stage = "approved"

    def pay_by_card(self):
        card = add_card(self.scenario.organisation)
        self._run_as_payer(
            card_payments.pay_invoice, card_id=card.id, idempotency_key=str(uuid4())
        )
        self.stage = "paid"

    def record_payment(self):
        self.scenario.pay_invoice()
        self.stage = "paid"

    def reverse_payment(self):
        self._run_as_coordinator(manual_payments.reverse_payment, reason="Wrong job")
        self.stage = "approved"

    def waive_payment(self):
        self._run_as_coordinator(manual_payments.waive_payment, note="Goodwill")
        self.stage = "waived"

    def _run_as_payer(self, service, **arguments):
        invoice_id = self.scenario.job.current_invoice_id
        self.scenario.run_service(
            service, self.scenario.approver, invoice_id=invoice_id, **arguments
        )

    def _run_as_coordinator(self, service, **arguments):
        self.scenario.run_service(service, self.scenario.coordinator, **arguments)


@pytest.fixture
def jobs(db, time_machine):
    """One organisation's jobs, whose HISTORIES ran interleaved over about a month."""
    generator = random.Random(SEED)
    time_machine.move_to(datetime(2027, 1, 10, 12, 1, tzinfo=UTC))
    organisation = OrganisationFactory()
    locations = [
        LocationFactory(organisation=organisation, tax_rate=Decimal("0.08875")),
        LocationFactory(
            organisation=organisation,
            tax_rate=Decimal("0.04712"),
            is_labour_taxed=False,
            timezone="Pacific/Honolulu",
        ),
    ]
    rate_cards = RateCardFactory.create_batch(2)
    jobs = []
    for history in HISTORIES:
        scenario = JobScenario(
            location=generator.choice(locations), rate_card=generator.choice(rate_cards)
        )
        steps = ["finish_work", *history.split()]
        invoice_number = f"PL-{scenario.job.job_number}"
        jobs.append(LedgerJob(scenario, generator, steps, invoice_number))
    turns = [job for job in jobs for _step in job.remaining_steps]
    generator.shuffle(turns)
    for job in turns:
        time_machine.shift(timedelta(hours=generator.randint(1, 14)))
        getattr(job, job.remaining_steps.pop(0))()
    return jobs


def get_expected_totals(jobs, *stages):
    return {job.invoice_number: job.total for job in jobs if job.stage in stages}


def sum_by_number(rows, number_key, *factor_keys):
    totals = defaultdict(Decimal)
    for row in rows:
        totals[row[number_key]] += math.prod(Decimal(row[key]) for key in factor_keys)
    return totals


def assert_sum(reported_total, expected_totals):
    assert Decimal(reported_total) == sum(expected_totals.values())


def assert_spending_agrees(owner, jobs):
    expected = get_expected_totals(jobs, "approved", "sent", "paid", "no_charge")
    columns_by_layout = {
        "standard": ("Invoice number", "Total"),
        "quickbooks": ("Bill no.", "Line Amount"),
        "xero": ("*InvoiceNumber", "*Quantity", "*UnitAmount"),
    }
    for layout, columns in columns_by_layout.items():
        assert sum_by_number(export_rows(owner, layout), *columns) == expected, layout
    report = get_json(owner, "/reports/spending?dateFrom=2027-01-01&dateTo=2027-12-31")
    assert_sum(report["total"], expected)
    assert_sum(report["unpaidTotal"], get_expected_totals(jobs, "approved", "sent"))


def assert_receipts_agree(owner, jobs):
    rows = list_all_rows(owner, "/receipts?pageSize=4")
    expected = get_expected_totals(jobs, "paid")
    assert sum_by_number(rows, "invoiceNumber", "amount") == expected


def assert_payables_agree(owner, jobs):
    rows = list_all_rows(owner, "/payable-invoices?pageSize=4")
    expected = get_expected_totals(jobs, "approved", "sent")
    assert sum_by_number(rows, "invoiceNumber", "amount") == expected
    page = get_json(owner, "/payable-vendors")
    assert_sum(page["sentTotal"], get_expected_totals(jobs, "sent"))
    for total in (page["total"], sum(Decimal(row["total"]) for row in page["results"])):
        assert_sum(total, get_expected_totals(jobs, "approved"))


def assert_receivables_agree(office_user, jobs):
    rows = list_all_rows(office_user, "/invoices?status=submitted&status=approved")
    expected = get_expected_totals(jobs, "submitted", "approved", "sent")
    assert sum_by_number(rows, "invoiceNumber", "total") == expected
    receivables = get_json(office_user, "/receivables")
    [owed] = receivables["owed"]
    assert_sum(owed["total"], expected)
    assert_sum(owed["unapprovedTotal"], get_expected_totals(jobs, "submitted"))
    paid_total = sum(Decimal(row["total"]) for row in receivables["recentlyPaid"])
    assert_sum(paid_total, get_expected_totals(jobs, "paid"))


def assert_january_counts_each_job_once(owner, jobs):
    last_day = date(2027, 1, 31)
    accrued, spent = {}, {}
    for job in jobs:
        if job.finished_on > last_day or job.stage == "waived":
            continue
        if job.approved_on <= last_day:
            spent[job.invoice_number] = job.total
        else:
            accrued[job.invoice_number] = job.quoted_total
    assert accrued, "SEED leaves January without accruals"
    assert spent, "SEED leaves January without spending"
    period = f"dateFrom=2027-01-01&dateTo={last_day}"
    assert_sum(get_json(owner, f"/reports/spending?{period}")["total"], spent)
    assert_sum(
        get_json(owner, f"/reports/accruals?dateTo={last_day}")["total"], accrued
    )


def test_all_reports_agree_to_the_cent(jobs):
    owner = jobs[0].scenario.approver

    assert_spending_agrees(owner, jobs)
    assert_receipts_agree(owner, jobs)
    assert_payables_agree(owner, jobs)
    assert_january_counts_each_job_once(owner, jobs)
    for vendor in {job.scenario.vendor for job in jobs}:
        vendor_jobs = [job for job in jobs if job.scenario.vendor == vendor]
        assert_receivables_agree(vendor_jobs[0].scenario.vendor_user, vendor_jobs)
