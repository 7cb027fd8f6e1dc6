import pytest

from apps.payments.tests.scenario import PaymentScenario


@pytest.fixture
def scenario():
    return PaymentScenario()
