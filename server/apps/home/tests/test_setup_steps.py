from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.models import Invite
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    ApproverFactory,
    CoordinatorFactory,
    VendorUserFactory,
)
from apps.jobs.models import Job
from apps.jobs.tests.factories import JobFactory
from apps.organisations.tests.factories import EquipmentFactory
from apps.vendors.tests.factories import RateCardFactory, VendorFactory

pytestmark = pytest.mark.django_db

INVITE = {"email": "cook@example.com", "role": "requester"}


def list_done_steps(client):
    steps = client.get("/setup").json()["steps"]
    return [step["name"] for step in steps if step["isDone"]]


def test_records_of_other_organisations_complete_no_step():
    ApproverFactory(organisation__emergency_approval_limit=300)
    EquipmentFactory()
    client = create_client(ApproverFactory(is_email_verified=False))

    assert list_done_steps(client) == []


def test_verified_address_completes_its_step(client):
    assert list_done_steps(client) == ["confirm_email"]


def test_phone_completes_its_step(client):
    client.patch("/me", {"phone": "212 555 0101"})

    assert "add_phone" in list_done_steps(client)


def test_emergency_limit_completes_its_step(client):
    client.patch("/organisation", {"emergencyApprovalLimit": "300.00"})

    assert "set_emergency_limit" in list_done_steps(client)


def test_equipment_completes_its_step(client, location):
    EquipmentFactory(location=location)

    assert "add_equipment" in list_done_steps(client)


def test_vendor_suggestion_completes_its_step(client):
    client.post("/vendor-suggestions", {"name": "Sal", "categoryGroups": ["plumbing"]})

    assert "add_trusted_vendor" in list_done_steps(client)


def test_pending_invite_completes_its_step(client):
    client.post("/invites", INVITE)

    assert "invite_member" in list_done_steps(client)


def test_expired_invite_reopens_its_step(client):
    client.post("/invites", INVITE)

    Invite.objects.update(expires_at=timezone.now())

    assert "invite_member" not in list_done_steps(client)


@pytest.mark.parametrize(
    ("factory", "expected_steps"),
    [
        (ApproverFactory, []),
        (VendorFactory, ["add_vendor"]),
        (RateCardFactory, ["add_vendor", "add_rates"]),
        (VendorUserFactory, ["add_vendor", "invite_vendor_user"]),
        (CoordinatorFactory, ["invite_coordinator"]),
    ],
)
def test_coordinator_steps_follow_the_records(factory, expected_steps):
    factory()

    assert list_done_steps(create_client(CoordinatorFactory())) == expected_steps


@pytest.mark.parametrize(("age_days", "has_steps"), [(29, True), (31, False)])
def test_steps_end_30_days_after_the_first_job(client, location, age_days, has_steps):
    JobFactory(location=location)
    Job.objects.update(created_at=timezone.now() - timedelta(days=age_days))

    assert bool(client.get("/setup").json()["steps"]) is has_steps
