import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def client():
    return create_client(CoordinatorFactory())


def get_delays(client):
    rules = client.get("/dispatch-rules").json()
    return {rule["urgency"]: rule["delayMinutes"] for rule in rules}


def test_only_emergencies_have_a_default_delay(client):
    assert get_delays(client) == {"emergency": 2, "within_48h": None, "flexible": None}


@pytest.mark.parametrize("delay_minutes", [None, 0, 30])
def test_delay_is_stored(client, delay_minutes):
    client.put("/dispatch-rules/emergency", {"delayMinutes": delay_minutes})

    assert get_delays(client)["emergency"] == delay_minutes


@pytest.mark.parametrize("body", [{}, {"delayMinutes": -1}, {"delayMinutes": 10_081}])
def test_invalid_delay_is_rejected(client, body):
    response = client.put("/dispatch-rules/emergency", body)

    assert list(response.json()["fields"]) == ["delayMinutes"]


def test_unknown_urgency_is_not_found(client):
    assert client.put("/dispatch-rules/soon", {"delayMinutes": 5}).status_code == 404
