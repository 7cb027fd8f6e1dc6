from functools import partial

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory
from apps.common.tests.concurrency import run_interleaved
from apps.maintenance.models import MaintenancePlan
from apps.maintenance.tests.factories import RecommendationFactory

pytestmark = pytest.mark.django_db(transaction=True)


def test_concurrent_acceptances_create_one_plan():
    recommendation = RecommendationFactory(is_recurring=True)
    location = recommendation.location
    accept = partial(
        create_client(ApproverFactory(organisation=location.organisation)).post,
        f"/recommendations/{recommendation.id}/decision",
        {"decision": "accept", "firstDueDate": "2199-01-01"},
    )

    run_interleaved(accept, accept)

    assert MaintenancePlan.objects.count() == 1
