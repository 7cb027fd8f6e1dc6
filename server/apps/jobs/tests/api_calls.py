"""A valid API call for each action, referencing the job's latest rows."""

from functools import partial
from uuid import uuid4

from apps.accounts.tests.clients import create_client
from apps.jobs.periods import Period
from apps.jobs.tests.scenario import build_period


def build_line_body(kind="parts", *, qty="1", price="500.00", **fields):
    return {"kind": kind, "description": kind, "qty": qty, "unitPrice": price} | fields


def get_detail(scenario, user):
    return create_client(user).get(scenario.url).json()


def call_action(scenario, user, action, **overrides):
    return prepare_call(scenario, user, action, **overrides)()


def prepare_call(scenario, user, action, **overrides):
    path, body = _build_calls(scenario)[action]
    client = create_client(user)
    if action == "update_request":
        return partial(client.patch, scenario.url, body | overrides)
    return partial(client.post, f"{scenario.url}/{path}", body | overrides)


def _get_first_id(rows):
    return next((row.id for row in rows if row), uuid4())


def _build_calls(scenario):
    state = scenario.state
    reason = {"reason": "Plans changed"}
    lines = {"lines": [build_line_body()]}
    quote = {"quoteId": _get_first_id(state.quotes)}
    invoice = {"invoiceId": _get_first_id(state.invoices), "note": "Agreed by phone"}
    slot_id = _get_first_id(state.confirmable_slots)
    booked_id = _get_first_id([state.unstarted_visit])
    finished_id = _get_first_id(state.finished_visits)
    other_technician_id = None if state.job.technician else scenario.vendor_user.id
    worked_period = next(
        (
            Period(state.job.created_at, visit.finished_at)
            for visit in state.finished_visits
        ),
        Period(state.job.created_at, build_period().end),
    )
    return {
        "update_request": ("", {"description": "The door no longer closes."}),
        "change_urgency": ("urgency", {"urgency": "emergency"}),
        "assign_vendor": ("assignment", {"vendorId": scenario.vendor.id}),
        "accept_assignment": ("assignment/decision", {"decision": "accept"}),
        "reject_assignment": ("assignment/decision", {"decision": "reject"} | reason),
        "unassign_vendor": ("assignment/removal", reason),
        "request_reassignment": ("reassignment-request", reason),
        "assign_technician": ("technician", {"userId": other_technician_id}),
        "submit_quote": ("quote", lines),
        "send_call_out": (
            "call-out",
            {"arrivalWindow": build_period().to_iso_strings()},
        ),
        "approve_quote": ("quote/decision", quote | {"decision": "approve"}),
        "decline_quote": ("quote/decision", quote | {"decision": "decline"} | reason),
        "propose_slots": ("appointments", {"slots": [build_period().to_iso_strings()]}),
        "confirm_slot": (f"appointments/{slot_id}/confirmation", {}),
        "request_reschedule": ("reschedule", reason),
        "report_missed_visit": (f"appointments/{booked_id}/missed", {}),
        "send_arrival_estimate": (
            "visit/arrival-estimate",
            {"expectedArrivalAt": build_period().start},
        ),
        "start_visit": ("visit/start", {}),
        "finish_visit": ("visit/finish", {"note": "Fixed", "isWorkFinished": True}),
        "correct_visit_time": (
            f"appointments/{finished_id}/time",
            {"workedPeriod": {"start": worked_period.start, "end": worked_period.end}},
        ),
        "confirm_completion": ("completion/decision", {"decision": "confirm"} | reason),
        "close_unrepaired": ("completion/unrepaired", reason),
        "reject_completion": ("completion/decision", {"decision": "reject"} | reason),
        "submit_invoice": ("invoice", lines),
        "approve_invoice": ("invoice/decision", invoice | {"decision": "approve"}),
        "dispute_invoice": ("invoice/decision", invoice | {"decision": "dispute"}),
        "pay_invoice": (
            "payment",
            invoice | {"cardId": "unknown", "idempotencyKey": uuid4()},
        ),
        "send_payment_notice": (
            "payment/notice",
            invoice | {"reference": "Check 4512"},
        ),
        "withdraw_payment_notice": ("payment/notice/withdrawal", {}),
        "record_payment": ("payment/record", {"reference": "Check 88"}),
        "reverse_payment": ("payment/reversal", reason),
        "waive_payment": ("payment/waiver", {"note": "Goodwill"}),
        "cancel_job": ("cancellation", reason),
        "rate_vendor": ("rating", {"rating": 5}),
    }
