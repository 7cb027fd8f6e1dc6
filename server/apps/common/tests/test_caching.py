import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory


@pytest.mark.django_db
def test_api_response_is_not_stored_by_caches():
    response = create_client(ApproverFactory()).get("/me")

    assert response["Cache-Control"] == "no-store"
