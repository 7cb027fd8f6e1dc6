import pytest
import time_machine

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory
from apps.organisations.tests.conftest import (
    approver,
    approver_client,
    location,
    requester_client,
)

__all__ = ["approver", "approver_client", "location", "requester_client"]


@pytest.fixture(autouse=True)
def set_clock():
    """Start every test at noon on 2027-01-08 in New York."""
    with time_machine.travel("2027-01-08T17:00Z"):
        yield


@pytest.fixture
def coordinator_client():
    return create_client(CoordinatorFactory())
