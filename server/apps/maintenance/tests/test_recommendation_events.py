from datetime import timedelta
from unittest.mock import patch

import pytest

from apps.accounts.tests.factories import ApproverFactory
from apps.common.sockets import SocketEvent, SocketEventType
from apps.jobs.enums import Urgency
from apps.maintenance.recommendations.decisions import (
    create_recommended_job,
    reopen_snoozed_recommendations,
)
from apps.maintenance.tests.factories import RecommendationFactory
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db

EVENT = SocketEvent(SocketEventType.MAINTENANCE_CHANGED)


@pytest.fixture
def publish_event():
    with patch("apps.maintenance.events.publish_record_event") as mock:
        yield mock


def test_request_from_a_recommendation_publishes_its_acceptance(publish_event):
    recommendation = RecommendationFactory()
    location = recommendation.location

    create_recommended_job(
        user=ApproverFactory(organisation=location.organisation),
        recommendation_id=recommendation.id,
        location_id=location.id,
        category_id=recommendation.category_id,
        description="Please clean the hood.",
        urgency=Urgency.FLEXIBLE,
    )

    publish_event.assert_called_once_with(location.ownership, EVENT)


def test_ended_snooze_is_published_only_to_its_location(publish_event):
    location = LocationFactory()
    today = location.get_local_date()
    RecommendationFactory(location=location, status="snoozed", snooze_until=today)
    RecommendationFactory(status="snoozed", snooze_until=today + timedelta(days=2))

    reopen_snoozed_recommendations()

    publish_event.assert_called_once_with(location.ownership, EVENT)
