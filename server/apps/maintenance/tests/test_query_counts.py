import pytest

from apps.maintenance.tests.factories import (
    CompletedJobFactory,
    PlanFactory,
    RecommendationFactory,
)

pytestmark = [pytest.mark.django_db, pytest.mark.parametrize("row_count", [1, 50])]


def test_plan_list_runs_two_queries(
    coordinator_client, row_count, django_assert_num_queries
):
    PlanFactory.create_batch(row_count)

    with django_assert_num_queries(2):
        assert len(coordinator_client.get("/plans").json()["results"]) == row_count


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/recommendations?segment=drafts", 2),
        ("/recommendations/draft-counts", 2),
        ("/inspection-summaries", 6),
    ],
)
def test_list_query_count_is_constant(
    coordinator_client, path, expected_count, row_count, django_assert_num_queries
):
    RecommendationFactory.create_batch(row_count, status="draft")

    with django_assert_num_queries(expected_count):
        assert len(coordinator_client.get(path).json()["results"]) == row_count


def test_inspection_record_query_count_is_constant(
    approver_client, location, row_count, django_assert_num_queries
):
    CompletedJobFactory.create_batch(
        row_count, location=location, category__slug="hood-cleaning"
    )

    with django_assert_num_queries(12):
        approver_client.get(f"/locations/{location.id}/inspection-record")
