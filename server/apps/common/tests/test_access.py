"""The row filter, the user lookup and the socket groups must select the same users."""

import pytest

from apps.accounts.models import User
from apps.accounts.tests.factories import (
    ApproverFactory,
    ManagerFactory,
    VendorUserFactory,
)
from apps.common.errors import ForbiddenError
from apps.common.queries import save_changes
from apps.jobs.models import Job
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    """An assigned job, and one user of each kind of scope that excludes it."""
    scenario = JobScenario().assign_vendor()
    ApproverFactory()
    VendorUserFactory()
    other_location = LocationFactory(organisation=scenario.organisation)
    ManagerFactory(organisation=scenario.organisation, location_ids=[other_location.id])
    save_changes(scenario.requester, {"location_ids": [scenario.location.id]})
    return scenario


@pytest.fixture
def ownership(scenario):
    return scenario.job.get_ownership(scenario.job.assignment)


@pytest.fixture
def expected_users(scenario):
    return {
        scenario.requester,
        scenario.approver,
        scenario.vendor_user,
        scenario.coordinator,
    }


def test_restrict_keeps_a_job_only_for_users_with_access(expected_users):
    users = {user for user in User.objects.all() if Job.objects.restrict(user).exists()}

    assert users == expected_users


def test_list_with_access_returns_only_users_with_access(ownership, expected_users):
    assert set(User.objects.list_with_access(ownership)) == expected_users


def test_socket_groups_reach_each_user_with_access_once(ownership, expected_users):
    user_ids = [
        user.id
        for user in User.objects.all()
        for group in user.access_scope.get_socket_groups()
        if group in ownership.get_socket_groups()
    ]

    assert sorted(user_ids) == sorted(user.id for user in expected_users)


@pytest.mark.parametrize("role", ["approver", "vendor"])
def test_restrict_rejects_a_user_without_an_organisation_or_vendor(role):
    with pytest.raises(ForbiddenError):
        Job.objects.restrict(User(role=role))
