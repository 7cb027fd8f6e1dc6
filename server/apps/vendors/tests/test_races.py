from functools import partial

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory
from apps.common.tests.concurrency import run_interleaved
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db(transaction=True)


def test_two_coordinators_cannot_add_the_same_name():
    client = create_client(CoordinatorFactory())
    body = {"name": "Coldline", "categoryIds": [], "serviceAreaPostcodes": ["10013"]}
    add_vendor = partial(client.post, "/vendors", body)

    responses = run_interleaved(add_vendor, add_vendor)

    assert [response.status_code for response in responses] == [201, 400]


def test_deletion_of_a_rate_card_waits_for_its_update():
    client = create_client(CoordinatorFactory())
    url = f"/rate-cards/{RateCardFactory().id}"

    responses = run_interleaved(
        partial(client.patch, url, {"tripFee": "80.00"}), partial(client.delete, url)
    )

    assert [response.status_code for response in responses] == [200, 204]
