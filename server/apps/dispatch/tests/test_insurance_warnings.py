import pytest

from apps.accounts.tests.factories import CoordinatorFactory
from apps.common.queries import save_changes
from apps.dispatch.insurance_warnings import send_insurance_warnings
from apps.mail.models import QueuedEmail
from apps.notifications.tests.calls import list_notifications
from apps.vendors.tests.factories import VendorFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def coordinator(time_machine):
    time_machine.move_to("2027-01-01T09:00:00+00:00")
    return CoordinatorFactory()


def test_warning_names_the_vendor_30_days_before_the_expiry(coordinator):
    vendor = VendorFactory(insurance_expires_on="2027-01-31")

    send_insurance_warnings()

    [warning] = list_notifications(coordinator)
    assert warning["title"] == "A vendor is insured only until January 31, 2027"
    assert (warning["subtitle"], warning["vendorId"]) == (vendor.name, str(vendor.id))


@pytest.mark.parametrize(
    "fields",
    [
        {"insurance_expires_on": "2027-02-01"},
        {"insurance_expires_on": None},
        {"insurance_expires_on": "2027-01-31", "active": False},
    ],
    ids=["later", "unknown", "archived"],
)
def test_other_vendors_cause_no_warning(coordinator, fields):
    VendorFactory(**fields)

    send_insurance_warnings()

    assert list_notifications(coordinator) == []


def test_warning_is_emailed_once(coordinator):
    VendorFactory(insurance_expires_on="2027-01-31")

    send_insurance_warnings()
    send_insurance_warnings()

    assert QueuedEmail.objects.filter(recipient=coordinator.email).count() == 1


def test_new_expiry_date_has_its_own_warning(coordinator):
    vendor = VendorFactory(insurance_expires_on="2027-01-10")
    send_insurance_warnings()

    save_changes(vendor, {"insurance_expires_on": "2027-01-31"})
    send_insurance_warnings()

    assert len(list_notifications(coordinator)) == 2
