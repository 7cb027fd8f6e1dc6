import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory, CoordinatorFactory
from apps.catalog.tests.factories import CategoryFactory
from apps.notifications.tests.calls import list_notifications
from apps.vendor_preferences.tests.factories import block_vendor
from apps.vendors.models import RateCard, Vendor
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db

SUGGESTION = {"name": "Sal's Plumbing", "categoryGroups": ["plumbing", "hvac"]}


@pytest.fixture
def owner():
    return ApproverFactory()


@pytest.fixture
def coordinator():
    return CoordinatorFactory()


@pytest.fixture
def client(coordinator):
    return create_client(coordinator)


@pytest.fixture
def url(owner, coordinator):
    response = create_client(owner).post("/vendor-suggestions", SUGGESTION)
    return f"/vendor-suggestions/{response.json()['id']}"


@pytest.fixture
def plumber():
    return RateCardFactory(category__slug="plumbing").vendor


def build_vendor_input(category_slug):
    return {
        "name": "Sal's Plumbing",
        "categoryIds": [CategoryFactory(slug=category_slug).id],
        "serviceAreaPostcodes": ["10013"],
        "hourlyRate": "95.00",
        "afterHoursRate": "140.00",
        "tripFee": "50.00",
    }


def list_preferences(owner):
    preferences = owner.organisation.vendor_preferences
    return list(preferences.values_list("vendor__name", "kind", "category_group"))


def list_excerpts(user):
    return [(row["kind"], row["excerpt"]) for row in list_notifications(user)]


def test_suggestion_notifies_the_coordinators(coordinator, url):
    assert list_excerpts(coordinator) == [("vendor_suggested", "Sal's Plumbing")]


def test_pending_name_is_rejected_in_any_letter_case(owner, url):
    body = SUGGESTION | {"name": "SAL'S PLUMBING"}

    response = create_client(owner).post("/vendor-suggestions", body)

    assert response.json()["code"] == "duplicate_suggestion"


def test_linked_vendor_is_preferred_for_its_own_groups(owner, client, url, plumber):
    client.post(f"{url}/link", {"vendorId": plumber.id})

    assert list_preferences(owner) == [(plumber.name, "preferred", "plumbing")]


def test_link_notifies_the_owner(owner, client, url, plumber):
    client.post(f"{url}/link", {"vendorId": plumber.id})

    assert list_excerpts(owner) == [("vendor_suggestion_linked", plumber.name)]


def test_blocked_vendor_cannot_be_linked(owner, client, url, plumber):
    block_vendor(owner.organisation, plumber)

    response = client.post(f"{url}/link", {"vendorId": plumber.id})

    assert response.json()["code"] == "vendor_blocked"


def test_added_vendor_is_preferred(owner, client, url):
    client.post(f"{url}/vendor", build_vendor_input("plumbing"))

    assert list_preferences(owner) == [("Sal's Plumbing", "preferred", "plumbing")]


def test_added_vendor_has_rates(client, url):
    client.post(f"{url}/vendor", build_vendor_input("plumbing"))

    assert RateCard.objects.values_list("hourly_rate", "currency").get() == (95, "USD")


def test_vendor_without_a_suggested_category_is_not_created(client, url):
    response = client.post(f"{url}/vendor", build_vendor_input("hood-cleaning"))

    assert list(response.json()["fields"]) == ["categoryIds"]
    assert not Vendor.objects.exists()


def test_decline_sends_its_reason(owner, client, url):
    client.post(f"{url}/decline", {"reason": "Not insured"})

    assert list_excerpts(owner) == [
        ("vendor_suggestion_declined", "Sal's Plumbing: Not insured")
    ]


def test_second_decision_is_rejected(client, url, plumber):
    client.post(f"{url}/decline", {"reason": "Not insured"})

    response = client.post(f"{url}/link", {"vendorId": plumber.id})

    assert response.json()["code"] == "suggestion_decided"


def test_linked_suggestion_cannot_be_withdrawn(owner, client, url, plumber):
    client.post(f"{url}/link", {"vendorId": plumber.id})

    assert create_client(owner).delete(url).status_code == 409
