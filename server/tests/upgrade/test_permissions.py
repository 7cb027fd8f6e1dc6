import pytest

from apps.jobs.workflow.table import TRANSITIONS
from tests.upgrade.release import MANIFEST, get_json, post_json
from tests.upgrade.test_responses import RECORDINGS

REQUEST_ACTIONS = {
    *("update_request", "change_urgency", "confirm_slot", "confirm_completion"),
    "cancel_job",
}
RESCHEDULING_ACTIONS = {"request_reschedule", "report_missed_visit"}
RESTAURANT_ACTIONS = {
    *REQUEST_ACTIONS,
    *RESCHEDULING_ACTIONS,
    *("reject_completion", "rate_vendor"),
}
# The state table of 1.0.0, by role.
RELEASED_ACTIONS_BY_ROLE = {
    "requester": RESTAURANT_ACTIONS,
    "approver": {
        *RESTAURANT_ACTIONS,
        *("approve_quote", "decline_quote", "close_unrepaired"),
        *("approve_invoice", "dispute_invoice", "pay_invoice"),
    },
    "vendor": {
        *RESCHEDULING_ACTIONS,
        *("accept_assignment", "reject_assignment", "submit_quote", "propose_slots"),
        *("start_visit", "finish_visit", "correct_visit_time"),
        *("submit_invoice", "record_payment"),
    },
    "coordinator": {
        *REQUEST_ACTIONS,
        *("assign_vendor", "unassign_vendor", "close_unrepaired"),
        *("record_payment", "waive_payment"),
    },
}
RELEASED_ACTIONS = set().union(*RELEASED_ACTIONS_BY_ROLE.values())
# Only for a closed organisation.
ADDED_ACTIONS_BY_ROLE = {"coordinator": {"approve_invoice"}}

JOB_RECORDINGS = [row for row in RECORDINGS if "allowedActions" in row["body"]]


def get_access(user):
    return user["accessLevel"], user["locationIds"], user["spendingLimit"]


@pytest.mark.parametrize(
    ("user_key", "expected_level"),
    [
        ("approver", "owner"),
        ("otherApprover", "owner"),
        ("requester", None),
        ("vendor", "office"),
        ("otherVendor", "office"),
        ("coordinator", None),
    ],
)
def test_user_has_the_full_access_of_their_role(user_key, expected_level):
    assert get_access(get_json(user_key, "/me")) == (expected_level, None, None)


def test_approver_invite_creates_an_owner():
    body = MANIFEST["invite"] | {"name": "Noor Aziz", "password": "reach-in-hinge-72"}

    user = post_json("/auth/invite", body).json()["user"]

    assert get_access(user) == ("owner", None, None)


@pytest.mark.parametrize("role", RELEASED_ACTIONS_BY_ROLE)
def test_permissions_cover_exactly_the_released_actions_of_the_role(role):
    permissions = get_json(role, "/me")["permissions"]

    actions = {
        action
        for action in RELEASED_ACTIONS - ADDED_ACTIONS_BY_ROLE.get(role, set())
        if TRANSITIONS[action].permission in permissions
    }
    assert actions == RELEASED_ACTIONS_BY_ROLE[role]


@pytest.mark.parametrize("recording", JOB_RECORDINGS, ids="{user} {path}".format_map)
def test_job_allows_exactly_its_recorded_actions(recording):
    actions = get_json(recording["user"], recording["path"])["allowedActions"]

    assert set(actions) & RELEASED_ACTIONS == set(recording["body"]["allowedActions"])
