import pytest

from apps.common.queries import save_changes
from apps.jobs.tests.scenario import JobScenario
from apps.mail.models import QueuedEmail
from apps.maintenance.recommendations.authoring import review_recommendation
from apps.maintenance.tests.factories import RecommendationFactory
from apps.messaging.services import send_message
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    return JobScenario()


@pytest.fixture(params=[True, False], ids=["own_location", "other_location"])
def has_access(request, scenario):
    """Limit the members of `scenario` to its location, or to another one."""
    other_location = LocationFactory(organisation=scenario.organisation)
    location = scenario.location if request.param else other_location
    save_changes(scenario.requester, {"location_ids": [location.id]})
    save_changes(
        scenario.approver, {"access_level": "manager", "location_ids": [location.id]}
    )
    return request.param


@pytest.mark.parametrize("role", ["requester", "approver"])
def test_job_events_notify_only_members_with_access(scenario, has_access, role):
    scenario.advance_to("quoted")

    assert getattr(scenario, role).inbox_entries.exists() == has_access


def test_quote_is_emailed_only_to_an_approver_with_access(scenario, has_access):
    scenario.advance_to("quoted")

    emails = QueuedEmail.objects.filter(recipient=scenario.approver.email)
    assert emails.exists() == has_access


def test_recommendation_notifies_only_an_approver_with_access(scenario, has_access):
    draft = RecommendationFactory(location=scenario.location, status="draft")

    review_recommendation(
        user=scenario.coordinator, recommendation_id=draft.id, decision="publish"
    )

    assert scenario.approver.inbox_entries.exists() == has_access


def test_message_does_not_notify_a_participant_who_lost_access(scenario):
    scenario.run_service(send_message, scenario.requester, text="Any news?")
    other_location = LocationFactory(organisation=scenario.organisation)
    save_changes(scenario.requester, {"location_ids": [other_location.id]})

    scenario.run_service(send_message, scenario.coordinator, text="Soon.")

    assert not scenario.requester.inbox_entries.exists()
