import pytest

from apps.accounts.models import User
from apps.accounts.tests.calls import (
    EMAIL,
    LOCATION,
    ORGANISATION,
    get_error,
    get_profile,
    sign_up,
)
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import RequesterFactory
from apps.organisations.models import Organisation

pytestmark = pytest.mark.django_db


def test_sign_up_starts_an_approver_session():
    session = sign_up().json()

    assert get_profile(session["accessToken"]).json()["role"] == "approver"


def test_sign_up_creates_the_first_location():
    sign_up()

    [location] = create_client(User.objects.get()).get("/locations").json()["results"]

    assert location.items() >= LOCATION.items()


@pytest.mark.parametrize(
    ("fields", "expected_limit"), [({}, "0.00"), ({"approvalLimit": "300"}, "300.00")]
)
def test_approval_limit_is_optional(fields, expected_limit):
    sign_up(organisation=ORGANISATION | fields)

    organisation = create_client(User.objects.get()).get("/organisation").json()

    assert organisation["approvalLimit"] == expected_limit


def test_user_takes_the_language_of_the_request():
    session = sign_up(headers={"Accept-Language": "es-MX"}).json()

    assert session["user"]["language"] == "es"


def test_taken_address_is_rejected_in_any_case():
    RequesterFactory(email=EMAIL)

    assert get_error(sign_up(email=" ANA@Example.com ")) == (400, "email_taken")


def test_removed_member_can_sign_up_with_the_same_address():
    RequesterFactory(email=EMAIL, is_active=False)

    assert sign_up().status_code == 201


@pytest.mark.parametrize("password", ["fryer-1", "password123", "4815162342"])
def test_weak_password_is_rejected(password):
    assert get_error(sign_up(password=password)) == (400, "weak_password")


def test_rejected_sign_up_leaves_no_organisation():
    sign_up(password="password")

    assert not Organisation.objects.exists()


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"organisation": ORGANISATION | {"country": "ZZ"}}, "organisation.country"),
        ({"organisation": ORGANISATION | {"currency": "ABC"}}, "organisation.currency"),
        ({"location": LOCATION | {"timezone": "America"}}, "location.timezone"),
        ({"name": "  "}, "name"),
    ],
)
def test_invalid_value_is_a_field_error(fields, expected_path):
    assert list(sign_up(**fields).json()["fields"]) == [expected_path]


def test_older_time_zone_name_from_a_device_is_accepted():
    assert sign_up(location=LOCATION | {"timezone": "Asia/Calcutta"}).status_code == 201
