from dataclasses import replace
from urllib.parse import urlsplit

from apps.files.tests.factories import PhotoFactory
from apps.files.tests.signed_urls import sign_url
from apps.jobs.services.completion import rate_vendor
from apps.jobs.tests.scenario import build_lines, build_period
from apps.messaging.services import send_message


class JobBuilder:
    """Adds a job at each stage to a dataset. The former vendor rejected every one."""

    def __init__(self, dataset, scenario):
        self.dataset = dataset
        self.scenario = scenario

    def create_jobs(self):
        self._create_submitted_job()
        self._create_quoted_job()
        self._create_unstarted_jobs()
        self._create_started_jobs()
        self._create_paid_job()

    def _create_submitted_job(self):
        photo = PhotoFactory(owner=self.scenario.requester)
        photo_url = sign_url(photo)
        self.dataset.ids["job_photo"] = photo.id
        self.dataset.arguments["signed_query"] = urlsplit(photo_url).query
        self._create_request("submitted_job", photo_ids=[photo.id])
        self.scenario.assign_vendor()
        self._reject_assignment()

    def _create_quoted_job(self):
        """Create a job that holds a quote and a message of each of its assignments."""
        scenario, ids = self.scenario, self.dataset.ids
        self._create_request("quoted_job")
        self._send_message(scenario.requester, "queue_message")
        self._submit_quote("former_quote_line")
        self._send_message(scenario.vendor_user, "former_message")
        self._replace_former_vendor()
        self._submit_quote("quote_line")
        ids["quote"] = scenario.state.pending_quote.id
        ids["message"] = self._send_message(scenario.requester, "message_text").id

    def _create_unstarted_jobs(self):
        scenario, ids = self.scenario, self.dataset.ids
        self._create_job_at("assigned", "unaccepted_job", urgency="emergency")
        self._create_job_at("scheduled", "cancelled_job")
        scenario.cancel_job()
        self._create_job_at("confirm_slot", "offered_job")
        ids["slot"] = scenario.state.open_slots[0].id
        self._create_job_at("propose_slots", "booked_job")
        scenario.propose_slots(build_period(hours_ahead=0, hours=0.25)).confirm_slot()
        ids["booked_visit"] = scenario.state.unstarted_visit.id

    def _create_started_jobs(self):
        scenario, ids = self.scenario, self.dataset.ids
        self._create_job_at("finish_visit", "started_job")
        request_photo = PhotoFactory(owner=scenario.requester)
        self._create_job_at(
            "finish_visit", "finished_job", photo_ids=[request_photo.id]
        )
        scenario.finish_visit(photo_ids=[PhotoFactory(owner=scenario.vendor_user).id])
        ids["finished_visit"] = scenario.state.finished_visits[0].id
        self._create_invoiced_job("invoiced_job")
        ids["invoice"] = scenario.job.current_invoice_id
        self._create_invoiced_job("payable_job")
        scenario.approve_invoice()
        ids["payable_invoice"] = scenario.job.current_invoice_id
        self._create_invoiced_job("payment_sent_job")
        scenario.approve_invoice().send_payment_notice()

    def _create_paid_job(self):
        scenario, add_marker = self.scenario, self.dataset.add_text_marker
        self._create_invoiced_job("paid_job")
        scenario.approve_invoice(add_marker("approval_note")).pay_invoice()
        scenario.run_service(
            rate_vendor, scenario.requester, rating=2, note=add_marker("rating_note")
        )
        self.dataset.ids["paid_invoice"] = scenario.job.current_invoice_id

    def _create_invoiced_job(self, name):
        self._create_job_at("submit_invoice", name)
        total = self.dataset.add_number_marker("invoice_total", "523.4")
        self.scenario.submit_invoice(lines=self._build_lines(total, "invoice_line"))

    def _create_job_at(self, target, name, **request):
        self._create_request(name, **request)
        self.scenario.assign_vendor()
        self._replace_former_vendor()
        self.scenario.advance_to(target)

    def _create_request(self, name, **request):
        self._select_vendor("former_vendor")
        self.scenario.create_job(
            equipment_id=self.dataset.ids["equipment"],
            description=self.dataset.add_text_marker("job_description"),
            **request,
        )
        self.dataset.ids[name] = self.scenario.job_id

    def _reject_assignment(self):
        self.scenario.reject_assignment(self.dataset.add_text_marker("former_reason"))

    def _replace_former_vendor(self):
        self._reject_assignment()
        self._select_vendor("vendor")
        self.scenario.assign_vendor()
        for name in ("former_technician", "technician"):
            self.scenario.assign_technician(self.dataset.users[name])

    def _select_vendor(self, user_name):
        user = self.dataset.users[user_name]
        self.scenario.vendor_user, self.scenario.vendor = user, user.vendor

    def _submit_quote(self, marker_name):
        lines = self._build_lines("500.00", marker_name)
        self.scenario.advance_to("submit_quote").submit_quote(lines=lines)

    def _build_lines(self, subtotal, marker_name):
        [line] = build_lines(subtotal)
        return [replace(line, description=self.dataset.add_text_marker(marker_name))]

    def _send_message(self, user, marker_name):
        text = self.dataset.add_text_marker(marker_name)
        message, _ = send_message(user=user, job_id=self.scenario.job_id, text=text)
        return message
