from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import cached_property
from uuid import UUID, uuid4

from django.utils import timezone

from apps.accounts.models import User
from apps.common.roles import AccessLevel, Role
from apps.jobs.periods import Period
from apps.jobs.services import (
    appointments,
    arrival_estimates,
    assignments,
    completion,
    invoices,
    quotes,
    requests,
    technicians,
    visits,
)
from apps.jobs.workflow.state import JobState
from apps.messaging.services import send_message
from apps.payments.selectors import get_cards
from apps.payments.services import card_payments, manual_payments, notices
from dev.seed.clock import travel_to
from dev.seed.invoice_numbers import build_invoice_number
from dev.seed.job_entry import JobEntry
from dev.seed.organisations import get_member
from dev.seed.photos import DRAWINGS, upload_drawing
from dev.seed.users import get_login_user

# When each offered slot starts, counted from the one that the restaurant picks.
SLOT_OFFSETS = (timedelta(0), timedelta(hours=6), timedelta(hours=16))
PAYMENT_NOTICE_AGE = timedelta(days=3)


class JobReplay:
    """Advances a job through the real services, each step minutes after the last."""

    def __init__(self, state: JobState, entry: JobEntry) -> None:
        self.state = state
        self.entry = entry
        self.time = state.job.updated_at
        self.visit = entry.get_visit(timezone.now())
        self.coordinator = get_login_user(Role.COORDINATOR)
        self.requester = get_member(state.job.location, Role.REQUESTER)
        self.approver = get_member(state.job.location, Role.APPROVER)

    @cached_property
    def vendor_user(self) -> User:
        return User.objects.get(
            vendor__name=self.entry.vendor, access_level=AccessLevel.OFFICE
        )

    @cached_property
    def technician(self) -> User:
        if not self.entry.technician:
            return self.vendor_user
        return User.objects.get(
            vendor__name=self.entry.vendor, name=self.entry.technician
        )

    @property
    def invoice_id(self) -> UUID:
        return self.state.invoices[0].id

    def assign_vendor(self) -> None:
        with self._advance_clock(minutes=6):
            self._call_service(
                assignments.assign_vendor,
                self.coordinator,
                vendor_id=self.vendor_user.vendor_id,
            )

    def accept_assignment(self) -> None:
        with self._advance_clock(minutes=9):
            self._call_service(assignments.accept_assignment, self.vendor_user)
        if self.entry.technician:
            self._assign_technician()

    def reject_assignment(self) -> None:
        reason = self.entry.reason
        with self._advance_clock(minutes=35):
            self._call_service(
                assignments.reject_assignment, self.vendor_user, reason=reason
            )

    def expire_assignment(self) -> None:
        self.time = self.state.assignment.acceptance_deadline
        with self._advance_clock(minutes=1):
            assignments.expire_assignment(job_id=self.state.job.id)

    def cancel_job(self) -> None:
        with self._advance_clock(minutes=90):
            self._call_service(
                requests.cancel_job, self.approver, reason=self.entry.reason
            )

    def submit_quote(self) -> None:
        lines = self.entry.build_quote_lines(self.state.assignment)
        with self._advance_clock(minutes=36):
            self._call_service(
                quotes.submit_quote,
                self.technician,
                lines=lines,
                diagnosis=self.entry.diagnosis,
                photo_ids=[
                    upload_drawing(self.technician, DRAWINGS[name]())
                    for name in self.entry.quote_photos
                ],
                guarantee_days=self.entry.guarantee_days,
            )

    def approve_quote(self) -> None:
        if quote := self.state.pending_quote:
            with self._advance_clock(minutes=16):
                self._call_service(
                    quotes.approve_quote, self.approver, quote_id=quote.id
                )

    def propose_slots(self) -> None:
        slots = [
            Period(self.visit.start + offset, self.visit.end + offset)
            for offset in SLOT_OFFSETS
        ]
        with self._advance_clock(minutes=12):
            self._call_service(
                appointments.propose_slots, self.vendor_user, slots=slots
            )

    def confirm_slot(self) -> None:
        slot_id = self.state.open_slots[0].id
        with self._advance_clock(minutes=21):
            self._call_service(
                appointments.confirm_slot, self.requester, appointment_id=slot_id
            )

    def send_arrival_estimate(self) -> None:
        now = timezone.now().replace(second=0, microsecond=0)
        arrival_time = max(self.visit.start, now) + timedelta(minutes=20)
        self.time = now - timedelta(minutes=5)
        with self._advance_clock(minutes=1):
            self._call_service(
                arrival_estimates.send_arrival_estimate,
                self.technician,
                expected_arrival_at=arrival_time,
            )

    def start_visit(self) -> None:
        self.time = self.visit.start
        with self._advance_clock(minutes=8):
            self._call_service(visits.start_visit, self.technician)

    def finish_visit(self) -> None:
        self._report_visit(is_work_finished=True)

    def order_parts(self) -> None:
        parts_date = self.entry.get_parts_date(timezone.now())
        self._report_visit(is_work_finished=False, parts_expected_on=parts_date)

    def confirm_completion(self) -> None:
        with self._advance_clock(minutes=25):
            self._call_service(completion.confirm_completion, self.requester)

    def rate_vendor(self) -> None:
        with self._advance_clock(minutes=1):
            self._call_service(
                completion.rate_vendor, self.requester, rating=self.entry.rating
            )

    def submit_invoice(self) -> None:
        lines = self.entry.build_invoice_lines(self.state.assignment)
        location = self.state.job.location
        today = location.get_local_date()
        with self._advance_clock(minutes=140):
            invoice_number = build_invoice_number(
                vendor_name=self.entry.vendor,
                issued_on=location.get_local_date(),
                today=today,
            )
            self._call_service(
                invoices.submit_invoice,
                self.vendor_user,
                lines=lines,
                invoice_number=invoice_number,
            )

    def approve_invoice(self) -> None:
        self._decide_invoice(invoices.approve_invoice)

    def dispute_invoice(self) -> None:
        self._decide_invoice(invoices.dispute_invoice)

    def pay_invoice(self) -> None:
        with self._advance_clock(minutes=3):
            self._call_service(
                card_payments.pay_invoice,
                self.approver,
                invoice_id=self.invoice_id,
                card_id=get_cards(user=self.approver)[0].id,
                idempotency_key=str(uuid4()),
            )

    def send_payment_notice(self) -> None:
        self.time = timezone.now() - PAYMENT_NOTICE_AGE
        with self._advance_clock(minutes=1):
            self._call_service(
                notices.send_payment_notice,
                self.approver,
                invoice_id=self.invoice_id,
                reference=self.entry.reference,
            )

    def record_payment(self) -> None:
        with self._advance_clock(minutes=5 * 24 * 60):
            self._call_service(
                manual_payments.record_payment,
                self.vendor_user,
                reference=self.entry.reference,
            )

    def waive_payment(self) -> None:
        note = self.entry.reason
        with self._advance_clock(minutes=180):
            self._call_service(
                manual_payments.waive_payment, self.coordinator, note=note
            )

    def send_message(self, *, role: str, text: str, photo: str = "") -> None:
        author = self.vendor_user if role == Role.VENDOR else self.requester
        with self._advance_clock(minutes=2):
            send_message(
                user=author,
                job_id=self.state.job.id,
                text=text,
                photo_id=upload_drawing(author, DRAWINGS[photo]()) if photo else None,
            )

    def _assign_technician(self) -> None:
        with self._advance_clock(minutes=1):
            self._call_service(
                technicians.assign_technician,
                self.vendor_user,
                technician_id=self.technician.id,
            )

    def _report_visit(self, **outcome: object) -> None:
        note = self.entry.work_note
        with self._advance_clock(minutes=int(self.entry.hours * 60) - 10):
            self._call_service(
                visits.finish_visit, self.technician, note=note, **outcome
            )

    def _decide_invoice(self, service: Callable[..., JobState]) -> None:
        note = self.entry.reason
        with self._advance_clock(minutes=20 * 60):
            self._call_service(
                service, self.approver, invoice_id=self.invoice_id, note=note
            )

    @contextmanager
    def _advance_clock(self, *, minutes: int) -> Iterator[None]:
        self.time += timedelta(minutes=minutes)
        with travel_to(self.time):
            yield

    def _call_service(
        self, service: Callable[..., JobState | None], user: User, **arguments: object
    ) -> None:
        state = service(user=user, job_id=self.state.job.id, **arguments)
        self.state = state or self.state
