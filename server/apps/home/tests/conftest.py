import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory
from apps.organisations.tests.factories import LocationFactory


@pytest.fixture
def location():
    return LocationFactory()


@pytest.fixture
def client(location):
    return create_client(ApproverFactory(organisation=location.organisation))
