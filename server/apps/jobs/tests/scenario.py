from datetime import timedelta
from decimal import Decimal

from django.utils import timezone

from apps.accounts.tests.factories import (
    ApproverFactory,
    CoordinatorFactory,
    RequesterFactory,
    TechnicianFactory,
    VendorUserFactory,
)
from apps.jobs.enums import JobStatus, LineKind, NextStep, Urgency
from apps.jobs.periods import Period
from apps.jobs.pricing.lines import Line
from apps.jobs.services import (
    appointments,
    assignments,
    call_outs,
    completion,
    invoices,
    quotes,
    requests,
    technicians,
    visits,
)
from apps.jobs.workflow.state import load_job
from apps.organisations.tests.factories import LocationFactory
from apps.payments.services.manual_payments import record_payment
from apps.payments.services.notices import send_payment_notice
from apps.vendors.tests.factories import RateCardFactory


def build_lines(subtotal):
    return [Line(LineKind.PARTS, "Fan motor", Decimal(1), Decimal(subtotal))]


def build_period(*, hours_ahead=1, hours=3):
    start = timezone.now() + timedelta(hours=hours_ahead)
    return Period(start, start + timedelta(hours=hours))


class JobScenario:
    """A job with a user of each role, advanced by the real services.

    `JobScenario().advance_to(JobStatus.INVOICED)` follows the happy path, with a quote
    and an invoice of 500.00 before tax. `request` is passed to `create_job`.
    """

    def __init__(self, *, location=None, rate_card=None, **request):
        self.location = location or LocationFactory()
        self.organisation = self.location.organisation
        self.rate_card = rate_card or RateCardFactory()
        self.vendor = self.rate_card.vendor
        self.requester = RequesterFactory(organisation=self.organisation)
        self.approver = ApproverFactory(organisation=self.organisation)
        self.vendor_user = VendorUserFactory(vendor=self.vendor)
        self.coordinator = CoordinatorFactory()
        self.create_job(**request)

    def create_job(self, **request):
        """Replace the job with a new one built from `request`, keeping the users."""
        default_request = {
            "user": self.requester,
            "location_id": self.location.id,
            "category_id": self.rate_card.category_id,
            "description": "Holding at 50°F and the fan has stopped.",
            "urgency": Urgency.WITHIN_48H,
        }
        state, _ = requests.create_job(**default_request | request)
        self.job_id = state.job.id
        self.url = f"/jobs/{self.job_id}"
        return self

    @property
    def state(self):
        return load_job(user=None, job_id=self.job_id)

    @property
    def job(self):
        return self.state.job

    def advance_to(self, target):
        """Act until the job has the JobStatus or NextStep `target`."""
        if target == JobStatus.CANCELLED:
            return self.cancel_job()
        if target in (JobStatus.DISPUTED, NextStep.REVISE_INVOICE):
            return self.advance_to(JobStatus.INVOICED).dispute_invoice()
        while target not in ((job := self.job).status, job.next_step):
            getattr(self, job.next_step)()
        return self

    def run_service(self, service, user, **arguments):
        service(user=user, job_id=self.job_id, **arguments)
        return self

    def assign_vendor(self, vendor=None):
        vendor_id = (vendor or self.vendor).id
        return self.run_service(
            assignments.assign_vendor, self.coordinator, vendor_id=vendor_id
        )

    def accept_assignment(self):
        return self.run_service(assignments.accept_assignment, self.vendor_user)

    def reject_assignment(self, reason="Fully booked"):
        return self.run_service(
            assignments.reject_assignment, self.vendor_user, reason=reason
        )

    def replace_vendor(self):
        """Reject the job as the vendor, and continue with a new vendor."""
        self.reject_assignment()
        self.rate_card = RateCardFactory(category=self.rate_card.category)
        self.vendor = self.rate_card.vendor
        self.vendor_user = VendorUserFactory(vendor=self.vendor)
        return self.assign_vendor()

    def assign_technician(self, technician):
        """Give the job to the user `technician`, or with None to nobody."""
        return self.run_service(
            technicians.assign_technician,
            self.vendor_user,
            technician_id=technician and technician.id,
        )

    def add_technician(self, **fields):
        """Give the job to a new technician of the vendor, and return that user."""
        technician = TechnicianFactory(vendor=self.vendor, **fields)
        self.assign_technician(technician)
        return technician

    def submit_quote(self, subtotal="500.00", *, lines=None, **evidence):
        lines = lines or build_lines(subtotal)
        return self.run_service(
            quotes.submit_quote, self.vendor_user, lines=lines, **evidence
        )

    def send_call_out(self):
        return self.run_service(
            call_outs.send_call_out, self.vendor_user, arrival_window=build_period()
        )

    def finish_diagnosis_visit(self, **report):
        """Take an assigned job through a call-out whose visit leaves work to do."""
        self.send_call_out().approve_quote().start_visit()
        return self.finish_visit(is_work_finished=False, **report)

    def approve_quote(self):
        quote_id = self.state.pending_quote.id
        return self.run_service(quotes.approve_quote, self.approver, quote_id=quote_id)

    def decline_quote(self, reason="Too expensive"):
        quote_id = self.state.pending_quote.id
        return self.run_service(
            quotes.decline_quote, self.approver, quote_id=quote_id, reason=reason
        )

    def propose_slots(self, *slots):
        slots = slots or [build_period()]
        return self.run_service(
            appointments.propose_slots, self.vendor_user, slots=slots
        )

    def confirm_slot(self):
        slot_id = self.state.open_slots[0].id
        return self.run_service(
            appointments.confirm_slot, self.requester, appointment_id=slot_id
        )

    def start_visit(self):
        return self.run_service(visits.start_visit, self.vendor_user)

    def finish_visit(self, **report):
        report = {"note": "Replaced the fan motor.", "is_work_finished": True} | report
        return self.run_service(visits.finish_visit, self.vendor_user, **report)

    def confirm_completion(self):
        return self.run_service(completion.confirm_completion, self.requester)

    def close_unrepaired(self, reason="We will replace the unit"):
        return self.run_service(
            completion.close_unrepaired, self.approver, reason=reason
        )

    def submit_invoice(self, subtotal=None, *, lines=None, **details):
        """Invoice `lines` or `subtotal`, by default exactly as quoted."""
        if subtotal is not None:
            lines = build_lines(subtotal)
        lines = lines or self.state.approved_quote.lines
        return self.run_service(
            invoices.submit_invoice, self.vendor_user, lines=lines, **details
        )

    def approve_invoice(self, note=""):
        invoice_id = self.job.current_invoice_id
        return self.run_service(
            invoices.approve_invoice, self.approver, invoice_id=invoice_id, note=note
        )

    def dispute_invoice(self, note="The visit took one hour"):
        invoice_id = self.job.current_invoice_id
        return self.run_service(
            invoices.dispute_invoice, self.approver, invoice_id=invoice_id, note=note
        )

    def send_payment_notice(self, reference="Check 4512"):
        invoice_id = self.job.current_invoice_id
        return self.run_service(
            send_payment_notice,
            self.approver,
            invoice_id=invoice_id,
            reference=reference,
        )

    def pay_invoice(self):
        return self.run_service(record_payment, self.vendor_user, reference="Check 88")

    def cancel_job(self, reason="It works again"):
        return self.run_service(requests.cancel_job, self.approver, reason=reason)
