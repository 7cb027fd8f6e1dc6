import pytest

from apps.jobs.tests.scenario import JobScenario
from apps.messaging.tests.calls import list_texts, post_message
from apps.notifications.tests.calls import get_unread_counts, list_kinds

pytestmark = pytest.mark.django_db

TEXT = "The key is at the bar."
NO_VENDOR = {"expectedValues": {"vendorId": None}}


@pytest.fixture
def scenario():
    return JobScenario()


def share_message(scenario, user=None, **body):
    user = user or scenario.requester
    response = post_message(scenario, user, TEXT, isSharedWithVendor=True, **body)
    assert response.status_code == 201


def test_vendor_reads_a_shared_message_once_it_accepts(scenario):
    share_message(scenario)

    scenario.assign_vendor().accept_assignment()

    assert list_texts(scenario, scenario.vendor_user) == [TEXT]


def test_shared_message_is_hidden_before_the_acceptance(scenario):
    share_message(scenario)

    scenario.assign_vendor()

    assert list_texts(scenario, scenario.vendor_user) == []


def test_message_is_not_shared_by_default(scenario):
    post_message(scenario, scenario.requester)

    scenario.assign_vendor().accept_assignment()

    assert list_texts(scenario, scenario.vendor_user) == []


def test_shared_message_is_unread_for_the_vendor_that_accepts(scenario):
    share_message(scenario)

    scenario.assign_vendor().replace_vendor().accept_assignment()

    assert get_unread_counts(scenario.vendor_user)["messageCount"] == 1


def test_message_to_one_vendor_is_not_shared_with_the_next(scenario):
    share_message(scenario.assign_vendor())

    scenario.replace_vendor().accept_assignment()

    assert list_texts(scenario, scenario.vendor_user) == []


def test_vendor_cannot_share_a_message_with_the_next(scenario):
    share_message(scenario.assign_vendor(), scenario.vendor_user)

    scenario.replace_vendor().accept_assignment()

    assert list_texts(scenario, scenario.vendor_user) == []


def test_queued_shared_message_is_hidden_from_a_vendor_yet_to_accept(scenario):
    share_message(scenario.assign_vendor(), **NO_VENDOR)

    assert list_texts(scenario, scenario.vendor_user) == []
    assert list_kinds(scenario.vendor_user) == ["vendor_assigned"]


def test_queued_shared_message_reaches_a_vendor_that_has_accepted(scenario):
    share_message(scenario.assign_vendor().accept_assignment(), **NO_VENDOR)

    assert list_texts(scenario, scenario.vendor_user) == [TEXT]
