import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory
from apps.maintenance.tests.factories import RecommendationFactory

pytestmark = pytest.mark.django_db

SPANISH = {"Accept-Language": "es"}


@pytest.fixture
def draft(location):
    return RecommendationFactory(location=location, status="draft")


@pytest.fixture
def body(draft):
    return {
        "locationId": str(draft.location_id),
        "categoryId": str(draft.category_id),
        "title": "2027",
        "reason": "The duct has not been opened in a year.",
        "estCost": "480.00",
        "priority": "high",
    }


def send_review(client, recommendation, decision):
    url = f"/recommendations/{recommendation.id}/review"
    return client.post(url, {"decision": decision})


def list_rows(client, path, **query):
    return client.get(path, query).json()["results"]


def test_created_recommendation_is_open_immediately(
    coordinator_client, requester_client, body
):
    coordinator_client.post("/recommendations", body)

    [recommendation] = list_rows(requester_client, "/recommendations")
    assert recommendation.items() >= (body | {"status": "open"}).items()


def test_recurring_recommendation_requires_a_vendor(coordinator_client, body):
    response = coordinator_client.post("/recommendations", body | {"everyDays": 90})

    assert response.json()["fields"].keys() == {"vendorId"}


def test_approver_cannot_create_a_recommendation(approver_client, body):
    assert approver_client.post("/recommendations", body).status_code == 403


@pytest.mark.parametrize("segment", ["published", "current", "drafts"])
def test_restaurant_lists_no_draft(approver_client, draft, segment):
    assert list_rows(approver_client, "/recommendations", segment=segment) == []


def test_restaurant_cannot_publish_a_draft(approver_client, draft):
    assert send_review(approver_client, draft, "publish").status_code == 404


def test_published_draft_is_read_in_the_language_of_the_reader(
    coordinator_client, approver_client, draft
):
    send_review(coordinator_client, draft, "publish")

    response = approver_client.get(f"/recommendations/{draft.id}", headers=SPANISH)

    assert response.json()["title"] == "Limpiar la campana"


@pytest.mark.parametrize("language", ["en", "es"])
def test_publishing_notifies_an_approver_once_in_their_language(
    coordinator_client, approver, draft, language
):
    colleague = ApproverFactory(organisation=approver.organisation, language=language)

    send_review(coordinator_client, draft, "publish")

    [notification] = list_rows(create_client(colleague), "/notifications")
    assert notification["excerpt"] == draft.titles[language]


def test_second_publication_is_a_conflict(coordinator_client, draft):
    send_review(coordinator_client, draft, "publish")

    assert send_review(coordinator_client, draft, "publish").status_code == 409


def test_draft_without_a_cost_cannot_be_published(coordinator_client):
    draft = RecommendationFactory(status="draft", est_cost=None)

    response = send_review(coordinator_client, draft, "publish")

    assert response.json()["fields"].keys() == {"estCost"}


def test_only_edited_text_replaces_its_translations(coordinator_client, draft):
    url = f"/recommendations/{draft.id}"
    coordinator_client.patch(url, {"title": "Clean the hood", "reason": "It drips."})

    edited = coordinator_client.get(url, headers=SPANISH).json()

    assert (edited["title"], edited["reason"]) == ("Limpiar la campana", "It drips.")


def test_accepted_recommendation_cannot_be_edited(coordinator_client):
    url = f"/recommendations/{RecommendationFactory(status='accepted').id}"

    assert coordinator_client.patch(url, {"estCost": "900.00"}).status_code == 409


def test_discarding_withdraws_an_open_recommendation(
    coordinator_client, approver_client, location
):
    send_review(coordinator_client, RecommendationFactory(location=location), "discard")

    assert list_rows(approver_client, "/recommendations") == []


def test_drafts_are_counted_by_location(coordinator_client, location, draft):
    RecommendationFactory(location=location)
    RecommendationFactory(status="draft", location__is_archived=True)
    RecommendationFactory(
        location=location, status="draft", priority="high", category__slug="plumbing"
    )

    [row] = list_rows(coordinator_client, "/recommendations/draft-counts")

    assert (row["draftCount"], row["highPriorityCount"]) == (2, 1)


def test_draft_counts_are_paged_by_organisation_name(coordinator_client):
    for name in ("Copper Grill", "Blue Diner"):
        RecommendationFactory(status="draft", location__organisation__name=name)
    first_page = coordinator_client.get("/recommendations/draft-counts?pageSize=1")

    [row] = coordinator_client.get(first_page.json()["next"]).json()["results"]

    assert (row["organisationName"], row["draftCount"]) == ("Copper Grill", 1)


def test_restaurant_cannot_read_draft_counts(approver_client):
    assert approver_client.get("/recommendations/draft-counts").status_code == 403
