from decimal import Decimal

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory
from apps.organisations.models import Location
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db

TAX_RATE = Decimal("0.08875")


@pytest.fixture
def locations(location):
    return LocationFactory.create_batch(2, organisation=location.organisation)


def post_tax_rate(locations, **fields):
    """Set TAX_RATE, as a coordinator who saw no rate on any of `locations`."""
    seen_rates = [{"id": location.id, "taxRate": "0"} for location in locations]
    return create_client(CoordinatorFactory()).post(
        f"/organisations/{locations[0].organisation_id}/tax-rate",
        {
            "locationIds": [location.id for location in locations],
            "taxRate": str(TAX_RATE),
            "expectedValues": {"locations": seen_rates},
            **fields,
        },
    )


def get_updated_locations():
    return set(Location.objects.filter(tax_rate=TAX_RATE, is_tax_rate_set=True))


def test_only_the_listed_locations_get_the_rate(locations):
    post_tax_rate(locations)

    assert get_updated_locations() == set(locations)


def test_location_of_another_organisation_fails_the_whole_request(locations):
    response = post_tax_rate([*locations, LocationFactory()])

    assert (response.status_code, get_updated_locations()) == (404, set())


def test_one_changed_rate_fails_the_whole_request(locations):
    Location.objects.filter(id=locations[1].id).update(tax_rate="0.07")

    response = post_tax_rate(locations)

    assert (response.status_code, get_updated_locations()) == (409, set())


def test_only_the_listed_locations_get_the_labour_setting(locations):
    post_tax_rate(locations, isLabourTaxed=False)

    assert set(Location.objects.filter(is_labour_taxed=False)) == set(locations)


def test_rate_alone_keeps_the_labour_setting(locations):
    Location.objects.update(is_labour_taxed=False)

    post_tax_rate(locations)

    assert not Location.objects.filter(is_labour_taxed=True).exists()


def test_coordinator_turns_off_the_labour_tax_without_setting_a_rate():
    location = LocationFactory(is_tax_rate_set=False)
    client = create_client(CoordinatorFactory())

    body = client.patch(f"/locations/{location.id}", {"isLabourTaxed": False}).json()

    assert (body["isLabourTaxed"], body["isTaxRateSet"]) == (False, False)


def test_approver_cannot_turn_off_the_labour_tax(approver_client, location):
    response = approver_client.patch(
        f"/locations/{location.id}", {"isLabourTaxed": False}
    )

    assert response.status_code == 403
