import pytest

from apps.jobs.tests.scenario import JobScenario


@pytest.fixture
def scenario():
    return JobScenario().assign_vendor()
