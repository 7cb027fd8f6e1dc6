import pytest
import time_machine
from django.db import connection, transaction

from apps.accounts.services.members import remove_member
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory
from tests.api.dataset.builder import create_dataset
from tests.api.dataset.values import CALL_TIME, CREATION_TIME


@pytest.fixture(scope="package")
def datasets(django_db_setup, django_db_blocker):
    """Two datasets that the package's tests share, in a transaction of their own."""
    with django_db_blocker.unblock(), transaction.atomic():
        with time_machine.travel(CREATION_TIME):
            datasets = create_dataset(1), create_dataset(2)
        # Runs the deferred checks now, which every test's teardown would repeat.
        connection.check_constraints()
        with time_machine.travel(CALL_TIME, tick=False):
            yield datasets
        transaction.set_rollback(True)


@pytest.fixture(scope="package")
def dataset(datasets):
    return datasets[0]


@pytest.fixture(scope="package")
def other_dataset(datasets):
    return datasets[1]


@pytest.fixture(scope="package")
def clients(dataset, other_dataset):
    """A client for each kind of caller, named by its relation to `dataset`."""
    approver = dataset.users["approver"]
    removed_member = ApproverFactory(organisation=approver.organisation)
    users = dataset.users | {
        "other_approver": other_dataset.users["approver"],
        "other_vendor": other_dataset.users["vendor"],
        "removed_member": removed_member,
        "anonymous": None,
    }
    clients = {caller: create_client(user) for caller, user in users.items()}
    remove_member(user=approver, member_id=removed_member.id)
    return clients
