import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory, RequesterFactory
from apps.organisations.tests.factories import LocationFactory


@pytest.fixture
def location():
    return LocationFactory(name="Canal Street")


@pytest.fixture
def approver(location):
    return ApproverFactory(organisation=location.organisation)


@pytest.fixture
def approver_client(approver):
    return create_client(approver)


@pytest.fixture
def requester_client(location):
    return create_client(RequesterFactory(organisation=location.organisation))
