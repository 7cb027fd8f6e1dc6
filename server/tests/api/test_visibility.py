"""Makes every call of the table as every kind of caller."""

from functools import cache

import pytest

from apps.organisations.tests.factories import LocationFactory
from tests.api.access_levels import (
    ORGANISATION_VALUES,
    is_call_allowed,
    override_access,
)
from tests.api.calls import ALL_ROLES, TECHNICIANS
from tests.api.table import CALLS
from tests.api.transport import roll_back_changes, send_call

pytestmark = pytest.mark.django_db

# Each is the dataset's approver, demoted after receiving an owner's notifications.
LIMITED_APPROVERS = ("other_location_manager", "over_limit_manager", "bookkeeper")
ROLE_BY_CALLER = {
    **{role: role for role in ALL_ROLES},
    **dict.fromkeys(LIMITED_APPROVERS, "approver"),
    **dict.fromkeys(TECHNICIANS, "vendor"),
    "other_approver": "approver",
    "other_vendor": "vendor",
    "former_vendor": "vendor",
    "removed_member": "approver",
    "anonymous": "approver",
}
REJECTION_STATUSES = (403, 404)

COORDINATOR_NOTES = {"coordinator_note", "coordinator_note_text"}
HIDDEN_FROM_RESTAURANT = {
    *COORDINATOR_NOTES,
    "draft_title",
    "dispatch_email",
    "vendor_invite_email",
}
HIDDEN_FROM_VENDOR = {
    *COORDINATOR_NOTES,
    *("approval_limit", "approval_note", "rating_note", "replacement_cost"),
    *("card", "invite_email", "member_email"),
    *("former_vendor_name", "former_rate", "former_quote_line"),
    *("former_message", "former_reason", "queue_message"),
    *("past_vendor_name", "past_price", "submitted_job", "job_photo"),
    *("draft_title", "recommendation_title", "plan_description", "provider_name"),
}
HIDDEN_VALUES_BY_CALLER = {
    "coordinator": {"card"},
    "approver": HIDDEN_FROM_RESTAURANT,
    "requester": HIDDEN_FROM_RESTAURANT | {"card", "invite_email", "member_email"},
    "over_limit_manager": HIDDEN_FROM_RESTAURANT,
    "bookkeeper": HIDDEN_FROM_RESTAURANT | {"invite_email", "member_email"},
    "vendor": HIDDEN_FROM_VENDOR,
    "technician": {
        *HIDDEN_FROM_VENDOR,
        *("invoice", "payable_invoice", "paid_invoice"),
        *("invoice_line", "invoice_total", "payment_instructions"),
        *("dispatch_email", "office_email", "vendor_invite_email"),
        *("other_technician_email", "former_technician_email"),
    },
}
# Its own profile, and the notification that a job was taken from it.
KNOWN_TO_FORMER_VENDOR = {"former_vendor_name", "former_rate", "organisation_name"}
KNOWN_VALUES_BY_TECHNICIAN = {
    "other_technician": {"other_technician_email", "vendor", "vendor_name"},
    "former_technician": {
        *("former_technician_email", "vendor", "vendor_name", "organisation_name"),
        # Sync names the jobs to drop from the phone.
        *("quoted_job", "unaccepted_job", "cancelled_job", "offered_job", "booked_job"),
        *("started_job", "finished_job", "invoiced_job", "payable_job", "paid_job"),
        "payment_sent_job",
    },
}
SITE_DETAILS = {"access_notes", "location_phone", "staff_phone", "past_work_note"}

PRIVATE_CALLS = [call for call in CALLS if not call.is_public]


def create_limited_access(caller, dataset):
    if caller == "bookkeeper":
        return {"access_level": "bookkeeper"}
    if caller == "over_limit_manager":
        location_ids = [dataset.ids["location"]]
        return {
            "access_level": "manager",
            "location_ids": location_ids,
            "spending_limit": 1,
        }
    location = LocationFactory(organisation=dataset.users["approver"].organisation)
    return {"access_level": "manager", "location_ids": [location.id]}


@pytest.fixture(scope="module")
def get_response(dataset, clients):
    @cache
    def get_response(call, caller):
        owner = caller if caller in TECHNICIANS else ROLE_BY_CALLER[caller]
        values = dataset.get_placeholder_values(owner)
        if caller not in LIMITED_APPROVERS:
            return send_call(clients[caller], call.fill_placeholders(values))
        if call.is_public:
            # It ignores the session, and a demotion would end the approver's invite.
            return get_response(call, "approver")
        with roll_back_changes():
            access = create_limited_access(caller, dataset)
            with override_access(dataset.users["approver"], **access):
                return send_call(clients["approver"], call.fill_placeholders(values))

    return get_response


def get_foreign_id_names(caller, dataset):
    if caller in (*ALL_ROLES, "over_limit_manager", "bookkeeper", "technician"):
        return set()
    id_names = set(dataset.get_ids(ROLE_BY_CALLER[caller]))
    if caller == "other_location_manager":
        return id_names - ORGANISATION_VALUES
    if caller in TECHNICIANS:
        return id_names - {"own_photo", "own_document"}
    return id_names


def get_expected_statuses(call, caller, dataset):
    role = ROLE_BY_CALLER[caller]
    if call.is_public:
        return call.allowed_statuses
    if caller in ("removed_member", "anonymous"):
        return [401]
    if role not in call.roles:
        return REJECTION_STATUSES
    if caller in TECHNICIANS and not is_call_allowed(call, caller):
        return REJECTION_STATUSES
    has_foreign_id = call.placeholder_names & get_foreign_id_names(caller, dataset)
    if has_foreign_id and not call.is_filter:
        return [404]
    if caller in LIMITED_APPROVERS and not is_call_allowed(call, caller):
        return REJECTION_STATUSES
    return call.allowed_statuses


def find_values(text, values):
    """Return the names of the `values` that occur in `text`."""
    return {name for name, value in values.items() if str(value) in text}


def find_leaks(get_response, caller, hidden_values):
    return {
        (call.request_line, name)
        for call in PRIVATE_CALLS
        for name in find_values(get_response(call, caller).text, hidden_values)
    }


@pytest.mark.parametrize("call", CALLS, ids=str)
def test_call_succeeds_only_for_its_roles_and_owners(call, dataset, get_response):
    unexpected_responses = {
        caller: response
        for caller in ROLE_BY_CALLER
        if (response := get_response(call, caller)).status_code
        not in get_expected_statuses(call, caller, dataset)
    }

    assert unexpected_responses == {}


@pytest.mark.parametrize(
    "caller", ["other_approver", "other_vendor", "removed_member", "anonymous"]
)
def test_outsider_receives_no_marker_or_id(caller, dataset, get_response):
    assert find_leaks(get_response, caller, dataset.markers | dataset.ids) == set()


def test_manager_receives_nothing_of_another_location(dataset, get_response):
    values = dataset.markers | dataset.get_ids("approver")
    hidden_values = {name: values[name] for name in values.keys() - ORGANISATION_VALUES}

    assert find_leaks(get_response, "other_location_manager", hidden_values) == set()


def test_former_vendor_receives_nothing_of_its_former_jobs(dataset, get_response):
    hidden_names = set(dataset.markers) - KNOWN_TO_FORMER_VENDOR
    hidden_values = {name: dataset.markers[name] for name in hidden_names}

    assert find_leaks(get_response, "former_vendor", hidden_values) == set()


@pytest.mark.parametrize("caller", KNOWN_VALUES_BY_TECHNICIAN)
def test_technician_receives_nothing_of_a_colleagues_jobs(
    caller, dataset, get_response
):
    values = dataset.markers | dataset.ids
    hidden_names = values.keys() - KNOWN_VALUES_BY_TECHNICIAN[caller]
    hidden_values = {name: values[name] for name in hidden_names}

    assert find_leaks(get_response, caller, hidden_values) == set()


@pytest.mark.parametrize("caller", HIDDEN_VALUES_BY_CALLER)
def test_caller_receives_nothing_that_is_hidden_from_it(caller, dataset, get_response):
    values = dataset.markers | dataset.ids
    hidden_values = {name: values[name] for name in HIDDEN_VALUES_BY_CALLER[caller]}

    assert find_leaks(get_response, caller, hidden_values) == set()


def test_every_marker_reaches_a_user_who_may_see_it(dataset, get_response):
    text = " ".join(
        get_response(call, role).text
        for call in PRIVATE_CALLS
        if call.method == "GET"
        for role in ("approver", "coordinator")
    )

    assert find_values(text, dataset.markers) == set(dataset.markers)


@pytest.mark.parametrize(
    ("job_name", "expected_details"),
    [
        ("unaccepted_job", set()),
        ("quoted_job", SITE_DETAILS),
        ("finished_job", SITE_DETAILS),
        ("invoiced_job", set()),
        ("cancelled_job", set()),
    ],
)
def test_vendor_sees_site_details_only_from_acceptance_until_the_work_ends(
    job_name, expected_details, dataset, clients
):
    url = f"/jobs/{dataset.ids[job_name]}"

    text = " ".join(
        clients["vendor"].get(path).text for path in (url, f"{url}/equipment")
    )

    assert find_values(text, dataset.markers) & SITE_DETAILS == expected_details
