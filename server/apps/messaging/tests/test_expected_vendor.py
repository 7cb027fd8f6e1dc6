from uuid import uuid4

import pytest

from apps.messaging.tests.calls import list_texts, post_message

pytestmark = pytest.mark.django_db


def test_message_for_the_current_vendor_is_delivered(scenario):
    post_message(
        scenario,
        scenario.approver,
        "Hi",
        expectedValues={"vendorId": scenario.vendor.id},
    )

    assert list_texts(scenario, scenario.vendor_user) == ["Hi"]


@pytest.mark.parametrize("vendor_id", [uuid4(), None], ids=["other", "none"])
def test_message_for_a_different_vendor_is_rejected(scenario, vendor_id):
    response = post_message(
        scenario, scenario.approver, expectedValues={"vendorId": vendor_id}
    )

    assert (response.status_code, response.json()["code"]) == (409, "vendor_changed")
    assert list_texts(scenario, scenario.approver) == []


def test_repeat_of_a_delivered_message_succeeds_after_the_vendor_changed(scenario):
    body = {"clientId": uuid4(), "expectedValues": {"vendorId": scenario.vendor.id}}
    post_message(scenario, scenario.approver, **body)
    scenario.replace_vendor()

    assert post_message(scenario, scenario.approver, **body).status_code == 200
