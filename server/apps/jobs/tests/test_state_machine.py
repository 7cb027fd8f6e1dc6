"""Seeded random actions by every role, with invariants checked after each."""

from datetime import timedelta
from decimal import Decimal

import pytest
import time_machine
from django.db import transaction
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from apps.common.queries import save_changes
from apps.jobs.enums import PARTY_BY_NEXT_STEP, PAST_STATUSES
from apps.jobs.services.expiry import expire_overdue_assignments, expire_past_slots
from apps.jobs.tests.api_calls import build_line_body, call_action
from apps.jobs.tests.stages import STAGES, create_scenario_at
from apps.jobs.workflow.table import TRANSITIONS
from apps.jobs.workflow.transitions import get_allowed_actions

# These succeed without a change when they repeat the stored values.
EDIT_ACTIONS = {
    "update_request",
    "change_urgency",
    "propose_slots",
    "correct_visit_time",
}
HALF_CENT = Decimal("0.005")
USER_BY_PARTY = {
    "vendor": "vendor_user",
    "approver": "approver",
    "restaurant": "requester",
    "coordinator": "coordinator",
}
# Maps each next step whose name is not that of its action.
ACTION_BY_NEXT_STEP = {
    "approve_change_order": "approve_quote",
    "revise_invoice": "submit_invoice",
}
CLOSING_ACTIONS = {"cancel_job", "close_unrepaired", "waive_payment"}
USER_ACTIONS = [action for action, row in TRANSITIONS.items() if row.permission]

line_bodies = st.builds(
    build_line_body,
    st.sampled_from(["labour", "parts", "trip"]),
    qty=st.decimals("0.01", "9", places=2).map(str),
    price=st.decimals("0", "400", places=2).map(str),
)


class JobMachine(RuleBasedStateMachine):
    # The (status, next step) pairs that any run has already shown to be closable.
    closable_states = set()

    def __init__(self, mock_clock):
        super().__init__()
        self.mock_clock = mock_clock

    @initialize(stage=st.sampled_from(list(STAGES)))
    def create_job(self, stage):
        self.scenario = create_scenario_at(stage, self.mock_clock)
        save_changes(self.scenario.organisation, {"approval_limit": 300})
        save_changes(self.scenario.location, {"tax_rate": Decimal("0.08875")})
        self.pass_time(hours=0)

    @rule(hours=st.sampled_from([1, 5, 100]))
    def pass_time(self, hours):
        self.mock_clock.shift(timedelta(hours=hours))
        expire_overdue_assignments()
        expire_past_slots()
        self.state = self.scenario.state

    @rule(random=st.randoms(use_true_random=True), line=line_bodies)
    def perform_allowed_action(self, random, line):
        calls = [
            (user_name, action)
            for user_name in USER_BY_PARTY.values()
            for action in self.list_allowed_actions(user_name)
            # An invariant covers closing, and paying needs a card.
            if action not in {*CLOSING_ACTIONS, "pay_invoice"}
        ]
        if calls:
            assert self.perform_action(*random.choice(calls), lines=[line, line])

    @rule(lines=st.lists(line_bodies, min_size=1, max_size=3))
    def perform_next_step(self, lines):
        next_step = self.state.job.next_step
        if next_step not in ("none", "pay_invoice"):
            user_name = USER_BY_PARTY[PARTY_BY_NEXT_STEP[next_step]]
            action = ACTION_BY_NEXT_STEP.get(next_step, next_step)
            assert self.perform_action(user_name, action, lines=lines)

    @rule(
        user_name=st.sampled_from(list(USER_BY_PARTY.values())),
        action=st.sampled_from(USER_ACTIONS),
    )
    def attempt_any_action(self, user_name, action):
        allowed_actions = self.list_allowed_actions(user_name)
        if self.perform_action(user_name, action):
            assert action in allowed_actions

    @invariant()
    def check_coordinator_alone_can_close_the_job(self):
        state = self.state
        if (state.job.status, state.job.next_step) in self.closable_states:
            return
        with transaction.atomic():
            while self.state.job.status not in PAST_STATUSES:
                [action] = CLOSING_ACTIONS & set(
                    self.list_allowed_actions("coordinator")
                )
                assert self.perform_action("coordinator", action)
            transaction.set_rollback(True)
        self.state = state
        self.closable_states.add((state.job.status, state.job.next_step))

    @invariant()
    def check_totals_add_up(self):
        for document in [*self.state.quotes, *self.state.invoices]:
            assert document.subtotal == sum(line.amount for line in document.lines)
            assert (
                abs(document.tax - document.subtotal * document.tax_rate) <= HALF_CENT
            )
            assert document.total == document.subtotal + document.tax

    @invariant()
    def check_scheduled_means_one_visit_ahead(self):
        stages = [appointment.stage for appointment in self.state.appointments]
        expected_counts = {"scheduled": [1], "in_progress": [0, 1]}
        assert stages.count("booked") in expected_counts.get(self.state.job.status, [0])

    def list_allowed_actions(self, user_name):
        self.state.user = getattr(self.scenario, user_name)
        return get_allowed_actions(self.state)

    def perform_action(self, user_name, action, **body):
        """Return whether `action` succeeded. A failure must change nothing."""
        was_accepted = self.state.job.accepted_at is not None
        event_count, rows = self.state.job.events.count(), self.copy_rows()
        user = getattr(self.scenario, user_name)
        is_success = call_action(self.scenario, user, action, **body).status_code < 300
        self.state = self.scenario.state

        if is_success and action == "send_call_out":
            # Its acceptance and its booking are events of their own.
            event_count += (not was_accepted) + (self.state.job.status == "scheduled")
        is_changed = self.copy_rows() != rows
        assert self.state.job.events.count() == event_count + is_changed
        assert is_changed == is_success or (is_success and action in EDIT_ACTIONS)
        return is_success

    def copy_rows(self):
        state = self.state
        return [
            [field.value_from_object(row) for field in row._meta.fields]
            for row in [state.job, *state.quotes, *state.invoices, *state.appointments]
        ]


@pytest.mark.django_db
def test_job_stays_consistent_under_random_actions():
    run_settings = settings(
        max_examples=12,
        stateful_step_count=15,
        derandomize=True,
        database=None,
        deadline=None,
        suppress_health_check=[HealthCheck.too_slow],
    )
    with time_machine.travel("2027-01-11T14:00:00+00:00") as mock_clock:
        run_state_machine_as_test(lambda: JobMachine(mock_clock), settings=run_settings)
