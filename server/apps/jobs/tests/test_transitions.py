"""The transition table, restated by stage and checked for every role."""

import pytest
from django.db import transaction

from apps.common.errors import ApiError
from apps.jobs.enums import JobAction, JobStatus
from apps.jobs.tests.api_calls import call_action, get_detail
from apps.jobs.tests.stages import STAGES, create_scenario_at, get_stages
from apps.jobs.workflow.state import load_job
from apps.jobs.workflow.transitions import check_transition
from apps.payments.tests.scenario import add_card

pytestmark = pytest.mark.django_db

RESTAURANT = ["requester", "approver"]
VENDOR = ["vendor_user"]
USERS = [*RESTAURANT, *VENDOR, "coordinator"]
SYSTEM_ACTIONS = {
    "expire_assignment",
    "expire_slots",
    "auto_approve_quote",
    "settle_zero_invoice",
}

ASSIGNED_TO_SCHEDULED = get_stages("assigned", "quoted", "quote_approved", "scheduled")
WORK_APPROVED = get_stages("quote_approved", "scheduled", "in_progress")
CHANGE_ORDERS = ["approved_requoted", "on_site_requoted"]
RETURNS = ["return_needed", "return_offered", "return_booked", "return_overdue"]
INVOICING = ["completed", "invoiced", "disputed"]
INVOICE_APPROVED = get_stages("invoice_approved")


def change_status(*stages, to):
    return dict.fromkeys(stages, to)


def keep_status(*stages):
    return {stage: STAGES[stage][0] for stage in stages}


# Maps an action to its users, and to the status that it gives each stage.
EXPECTED = {
    "update_request": ([*RESTAURANT, "coordinator"], keep_status("submitted")),
    "change_urgency": (
        [*RESTAURANT, "coordinator"],
        keep_status("submitted", *ASSIGNED_TO_SCHEDULED, *get_stages("in_progress")),
    ),
    "assign_vendor": (["coordinator"], change_status("submitted", to="assigned")),
    "accept_assignment": (VENDOR, keep_status("unaccepted")),
    "reject_assignment": (
        VENDOR,
        change_status(*ASSIGNED_TO_SCHEDULED, to="submitted"),
    ),
    "unassign_vendor": (
        ["coordinator"],
        change_status(*ASSIGNED_TO_SCHEDULED, to="submitted"),
    ),
    "request_reassignment": (
        RESTAURANT,
        change_status(*get_stages("assigned", "quoted"), to="submitted"),
    ),
    "assign_technician": (
        VENDOR,
        keep_status(*ASSIGNED_TO_SCHEDULED, *get_stages("in_progress")),
    ),
    "submit_quote": (
        VENDOR,
        change_status("accepted", "quoted", to="quoted") | keep_status(*WORK_APPROVED),
    ),
    "send_call_out": (VENDOR, change_status("unaccepted", "accepted", to="quoted")),
    "approve_quote": (
        ["approver"],
        change_status("quoted", to="quote_approved") | keep_status(*CHANGE_ORDERS),
    ),
    "decline_quote": (
        ["approver"],
        change_status("quoted", to="assigned") | keep_status(*CHANGE_ORDERS),
    ),
    "propose_slots": (VENDOR, keep_status("accepted", "quoted", *WORK_APPROVED)),
    "confirm_slot": (
        [*RESTAURANT, "coordinator"],
        change_status("offered", to="scheduled")
        | keep_status("booked_reoffered", "return_offered"),
    ),
    "request_reschedule": (
        [*RESTAURANT, *VENDOR],
        change_status(*get_stages("scheduled"), to="quote_approved")
        | keep_status("offered", "return_offered", "return_booked", "return_overdue"),
    ),
    "report_missed_visit": (
        [*RESTAURANT, *VENDOR],
        change_status("overdue", to="quote_approved") | keep_status("return_overdue"),
    ),
    "send_arrival_estimate": (VENDOR, keep_status(*get_stages("scheduled"), *RETURNS)),
    "start_visit": (
        VENDOR,
        change_status(*get_stages("scheduled"), *RETURNS, to="in_progress"),
    ),
    "finish_visit": (VENDOR, keep_status("on_site", "on_site_requoted")),
    "correct_visit_time": (
        VENDOR,
        keep_status(*RETURNS, "work_finished", "completed", "disputed"),
    ),
    "confirm_completion": (
        [*RESTAURANT, "coordinator"],
        change_status("work_finished", to="completed"),
    ),
    "close_unrepaired": (
        ["approver", "coordinator"],
        change_status(*get_stages("in_progress"), to="completed"),
    ),
    "reject_completion": (RESTAURANT, keep_status("work_finished")),
    "submit_invoice": (VENDOR, change_status(*INVOICING, to="invoiced")),
    "approve_invoice": (
        ["approver"],
        change_status("invoiced", "disputed", to="invoice_approved"),
    ),
    "dispute_invoice": (["approver"], change_status("invoiced", to="disputed")),
    "pay_invoice": (["approver"], change_status("payable", to="paid")),
    "send_payment_notice": (["approver"], keep_status("payable")),
    "withdraw_payment_notice": (
        ["approver", *VENDOR, "coordinator"],
        keep_status("payment_sent"),
    ),
    "record_payment": (
        [*VENDOR, "coordinator"],
        change_status(*INVOICE_APPROVED, to="paid"),
    ),
    "reverse_payment": (["coordinator"], change_status("paid", to="invoice_approved")),
    "waive_payment": (
        ["coordinator"],
        change_status(*INVOICING, *INVOICE_APPROVED, to="paid"),
    ),
    "cancel_job": (
        [*RESTAURANT, "coordinator"],
        change_status("submitted", *ASSIGNED_TO_SCHEDULED, to="cancelled"),
    ),
    "rate_vendor": (RESTAURANT, keep_status(*INVOICING, *INVOICE_APPROVED, "paid")),
}


def get_expected_http_status(stage, user_name, action):
    user_names, targets = EXPECTED[action]
    if user_name == "vendor_user" and stage == "submitted":
        return 404
    if user_name not in user_names:
        return 403
    if stage not in targets:
        return 409
    is_late_cancellation = action == "cancel_job" and stage in WORK_APPROVED
    needs_manager = is_late_cancellation or action == "request_reassignment"
    return 403 if needs_manager and user_name == "requester" else 200


def list_calls(stage, http_status):
    return [
        (user_name, action)
        for user_name in USERS
        for action in EXPECTED
        if get_expected_http_status(stage, user_name, action) == http_status
    ]


def get_user_names_with_access(stage):
    return [name for name in USERS if name != "vendor_user" or stage != "submitted"]


def get_check_status(state, action):
    try:
        check_transition(state, JobAction(action))
    except ApiError as error:
        return error.status
    return 200


def test_expectations_cover_every_action_and_status():
    assert EXPECTED.keys() | SYSTEM_ACTIONS == set(JobAction)
    assert {status for status, *_ in STAGES.values()} == set(JobStatus)


@pytest.mark.parametrize("stage", STAGES)
def test_each_action_is_allowed_or_rejected_for_each_role(stage, mock_clock):
    scenario = create_scenario_at(stage, mock_clock)

    for user_name in get_user_names_with_access(stage):
        user = getattr(scenario, user_name)
        state = load_job(user=user, job_id=scenario.job_id)
        expected = {
            action: get_expected_http_status(stage, user_name, action)
            for action in EXPECTED
        }
        assert {
            action: get_check_status(state, action) for action in EXPECTED
        } == expected
        assert set(get_detail(scenario, user)["allowedActions"]) == {
            action for action, status in expected.items() if status == 200
        }


@pytest.mark.parametrize("stage", STAGES)
def test_allowed_action_reaches_its_status_and_writes_one_event(stage, mock_clock):
    scenario = create_scenario_at(stage, mock_clock)
    card = add_card(scenario.organisation)
    last_updated_at = scenario.job.updated_at

    for user_name, action in list_calls(stage, 200):
        user = getattr(scenario, user_name)
        with transaction.atomic():
            response = call_action(scenario, user, action, cardId=card.id)
            job = scenario.job
            new_events = job.events.filter(created_at__gt=last_updated_at)
            if action == "send_call_out":
                # Its acceptance is an event of its own.
                new_events = new_events.exclude(kind="assignment_accepted")

            assert response.status_code in (200, 204), (action, response.json())
            assert job.status == EXPECTED[action][1][stage], action
            assert [event.actor_id for event in new_events] == [user.id], action
            transaction.set_rollback(True)


@pytest.mark.parametrize(
    ("stage", "http_status"),
    [("cancelled", 403), ("cancelled", 409), ("submitted", 404)],
)
def test_every_route_rejects_the_actions_that_the_table_disallows(
    stage, http_status, mock_clock
):
    scenario = create_scenario_at(stage, mock_clock)

    for user_name, action in list_calls(stage, http_status):
        response = call_action(scenario, getattr(scenario, user_name), action)

        assert response.status_code == http_status, (user_name, action)
