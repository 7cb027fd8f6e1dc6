from decimal import Decimal

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    ApproverFactory,
    BookkeeperFactory,
    ManagerFactory,
)
from apps.exports.tests.approved_invoices import (
    create_approved_invoice,
    export_rows,
    get_column,
)
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db

URL = "/organisation/ledger-accounts"


def patch_accounts(user, **body):
    return create_client(user).patch(URL, body)


def get_accounts(user):
    return create_client(user).get(URL).json()


@pytest.mark.parametrize(
    ("user_factory", "expected_status"),
    [(ApproverFactory, 200), (BookkeeperFactory, 200), (ManagerFactory, 403)],
)
def test_only_owners_and_bookkeepers_edit_accounts(user_factory, expected_status):
    assert patch_accounts(user_factory(), hvac="6100").status_code == expected_status


def test_edit_keeps_other_accounts():
    owner = ApproverFactory()
    patch_accounts(owner, hoodsAndGrease="6100", plumbing="6200")

    patch_accounts(owner, plumbing="")

    accounts = get_accounts(owner)
    assert (accounts["hoodsAndGrease"], accounts["plumbing"]) == ("6100", "")


def test_stale_edit_is_rejected():
    owner = ApproverFactory()
    patch_accounts(owner, plumbing="6200")

    response = patch_accounts(owner, plumbing="6300", expectedValues={"plumbing": ""})

    assert response.status_code == 409
    assert get_accounts(owner)["plumbing"] == "6200"


def test_accounts_belong_to_one_organisation():
    patch_accounts(ApproverFactory(), general="6000")

    assert get_accounts(ApproverFactory())["general"] == ""


@pytest.mark.parametrize(
    ("accounts", "expected_line_account", "expected_tax_account"),
    [
        ({"general": "6000", "plumbing": "6200"}, "6000", "6000"),
        ({"general": "6000", "refrigeration": "6100"}, "6100", "6100"),
        ({"refrigeration": "6100", "tax": "820"}, "6100", "820"),
    ],
)
def test_rows_use_most_specific_account(
    accounts, expected_line_account, expected_tax_account
):
    location = LocationFactory(tax_rate=Decimal("0.1"))
    owner = create_approved_invoice(location=location).approver
    patch_accounts(owner, **accounts)

    codes = get_column(export_rows(owner, "xero"), "*AccountCode")

    assert codes == [expected_line_account, expected_tax_account]
