import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


def test_rows_that_tie_on_the_first_key_appear_once():
    approver = ApproverFactory()
    locations = LocationFactory.create_batch(
        3, organisation=approver.organisation, name="Canal Street"
    )
    client = create_client(approver)

    first_page = client.get("/locations", {"pageSize": 2}).json()
    second_page = client.get(first_page["next"]).json()

    row_ids = [row["id"] for row in first_page["results"] + second_page["results"]]
    assert row_ids == sorted(str(location.id) for location in locations)


def test_full_last_page_has_no_next_url():
    approver = ApproverFactory()
    LocationFactory.create_batch(2, organisation=approver.organisation)

    page = create_client(approver).get("/locations", {"pageSize": 2}).json()

    assert page["next"] is None


@pytest.mark.parametrize(
    ("name", "value"), [("cursor", "abc"), ("pageSize", 0), ("pageSize", 201)]
)
def test_invalid_page_parameter_gets_a_field_error(name, value):
    response = create_client(ApproverFactory()).get("/locations", {name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [name])
