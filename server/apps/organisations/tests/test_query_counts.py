import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory
from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("path", ["/organisations", "/locations", "/equipment"])
@pytest.mark.parametrize("row_count", [1, 50])
def test_list_runs_two_queries(path, row_count, django_assert_num_queries):
    EquipmentFactory.create_batch(row_count)
    client = create_client(CoordinatorFactory())

    with django_assert_num_queries(2):
        assert len(client.get(path).json()["results"]) == row_count
