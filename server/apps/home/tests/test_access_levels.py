import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    ApproverFactory,
    BookkeeperFactory,
    ManagerFactory,
)
from apps.common.queries import save_changes
from apps.jobs.enums import JobStatus, NextStep, Urgency
from apps.jobs.tests.factories import JobFactory
from apps.maintenance.tests.factories import RecommendationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def owner(location):
    return ApproverFactory(organisation=location.organisation, phone="555 0101")


@pytest.fixture
def manager(location):
    return ManagerFactory(
        organisation=location.organisation, spending_limit=500, phone="555 0102"
    )


def create_quoted_job(**fields):
    return JobFactory(
        status=JobStatus.QUOTED, next_step=NextStep.APPROVE_QUOTE, **fields
    )


def get_home(user):
    return create_client(user).get("/home").json()


def get_emergency_phone(user):
    (emergency,) = get_home(user)["emergencies"]
    return emergency["contact"]["phone"]


def test_group_is_split_at_the_limit(location, manager):
    for amount in (100, 500, 900):
        create_quoted_job(location=location, amount=amount)

    groups = get_home(manager)["groups"]

    assert [
        (group["isWaitingForMe"], group["jobCount"], group["total"]) for group in groups
    ] == [(True, 2, "600.00"), (False, 1, "900.00")]


def test_requester_calls_the_manager_within_the_limit(location, manager):
    job = create_quoted_job(location=location, urgency=Urgency.EMERGENCY, amount=500)

    assert get_emergency_phone(job.created_by) == manager.phone


def test_requester_calls_the_owner_if_the_manager_has_no_phone(
    location, manager, owner
):
    save_changes(manager, {"phone": ""})
    job = create_quoted_job(location=location, urgency=Urgency.EMERGENCY, amount=500)

    assert get_emergency_phone(job.created_by) == owner.phone


def test_manager_calls_the_owner_above_the_limit(location, manager, owner):
    create_quoted_job(location=location, urgency=Urgency.EMERGENCY, amount=900)

    assert get_emergency_phone(manager) == owner.phone


@pytest.mark.parametrize(
    ("factory", "expected_count"), [(ManagerFactory, 1), (BookkeeperFactory, 0)]
)
def test_recommendations_are_for_users_who_decide(location, factory, expected_count):
    RecommendationFactory(location=location)

    home = get_home(factory(organisation=location.organisation))

    assert len(home["recommendations"]) == expected_count


def test_setup_steps_of_a_manager_omit_the_emergency_limit(manager):
    steps = create_client(manager).get("/setup").json()["steps"]

    step_names = [step["name"] for step in steps]
    assert step_names == [
        "confirm_email",
        "add_phone",
        "invite_member",
        "add_equipment",
    ]
