import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory, CoordinatorFactory

pytestmark = pytest.mark.django_db


def list_members(organisation_id):
    client = create_client(CoordinatorFactory())
    return client.get(f"/organisations/{organisation_id}/members").json()["results"]


def test_coordinator_gets_the_phones_of_one_organisation():
    approver = ApproverFactory(phone="+12125550142")
    ApproverFactory()

    members = list_members(approver.organisation_id)

    assert [member["phone"] for member in members] == ["+12125550142"]


def test_removed_member_is_omitted():
    approver = ApproverFactory(is_active=False)

    assert list_members(approver.organisation_id) == []
