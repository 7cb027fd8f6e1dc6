from datetime import datetime
from typing import Any

from django.db.models import BooleanField, ExpressionWrapper, Q, QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.filters import FilterValues
from apps.common.pagination import (
    KeysetPagination,
    PageQuerySerializer,
    build_page_schema,
    get_paginated_response,
)
from apps.common.requests import get_user, parse_query
from apps.jobs.enums import Urgency
from apps.jobs.listing.enums import JobOrdering
from apps.jobs.listing.filters import JobFilterSet
from apps.jobs.listing.pagination import (
    PAGINATION_CLASS_BY_ORDERING,
    ChangedJobPagination,
)
from apps.jobs.listing.selectors import (
    count_current_jobs,
    get_job_summaries,
    get_job_summaries_by_number,
)
from apps.jobs.listing.serializers import (
    JobCountsSerializer,
    JobPageSerializer,
    JobQuerySerializer,
    VisitSerializer,
)
from apps.jobs.listing.sync import get_revoked_job_ids, get_sync_time
from apps.jobs.listing.visit_filters import VisitFilterSet
from apps.jobs.listing.visits import VISIT_ORDER_KEY, get_visits
from apps.jobs.models import Job
from apps.jobs.models.job_indexes import URGENCY_RANK
from apps.jobs.search import parse_job_number


class JobListView(APIView):
    @extend_schema(
        operation_id="list_jobs",
        parameters=[JobQuerySerializer, PageQuerySerializer],
        responses=JobPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, JobQuerySerializer)
        updated_since = query.get("updated_since")
        job_filter = JobFilterSet.build_condition(query, get_user(request))
        # Must be read before the rows, or a change between the two would be missed.
        synced_at = get_sync_time()
        page = (
            _get_changes(request, job_filter, updated_since)
            if updated_since
            else _get_matches(request, job_filter, query)
        )
        return Response(JobPageSerializer({**page, "synced_at": synced_at}).data)


def _get_matches(
    request: Request, job_filter: Q, query: FilterValues
) -> dict[str, Any]:
    """Page the keys first, so that no plan joins more than one page of rows."""
    user = get_user(request)
    jobs: QuerySet[Job] = Job.objects.restrict(user).filter(job_filter)
    job_numbers = []
    # It is read separately, because no index serves an order that puts it first.
    if job_number := parse_job_number(query.get("search", "")):
        if not request.query_params.get("cursor"):
            exact_match = jobs.filter(job_number=job_number)
            job_numbers = list(exact_match.values_list("job_number", flat=True))
        jobs = jobs.exclude(job_number=job_number)
    if query["ordering"] == JobOrdering.URGENT:
        jobs = jobs.annotate(urgency_rank=URGENCY_RANK)
        if urgency := query.get("urgency"):
            # Redundant, but this ordering's indexes hold the rank and not `urgency`.
            jobs = jobs.filter(Q(urgency_rank=Urgency.values.index(urgency)))
    paginator = PAGINATION_CLASS_BY_ORDERING[query["ordering"]]()
    keys = jobs.values(*(key.lstrip("-") for key in paginator.ordering))
    job_numbers += [
        key["job_number"] for key in paginator.paginate_queryset(keys, request)
    ]
    summary_by_number = get_job_summaries_by_number(user=user, job_numbers=job_numbers)
    # A job can leave the user's scope between the queries.
    page = [
        summary_by_number[number]
        for number in job_numbers
        if number in summary_by_number
    ]
    return {"results": page, "next": paginator.next_url, "removed_ids": []}


def _get_changes(request: Request, job_filter: Q, since: datetime) -> dict[str, Any]:
    user = get_user(request)
    changed_jobs = get_job_summaries(user=user).filter(updated_at__gte=since)
    rows = changed_jobs.annotate(is_match=ExpressionWrapper(job_filter, BooleanField()))
    paginator = ChangedJobPagination()
    page = paginator.paginate_queryset(rows, request)
    return {
        "results": [row for row in page if row["is_match"]],
        "next": paginator.next_url,
        "removed_ids": [
            *(row["id"] for row in page if not row["is_match"]),
            *get_revoked_job_ids(user=user, since=since),
        ],
    }


class JobCountsView(APIView):
    @extend_schema(operation_id="get_job_counts", responses=JobCountsSerializer)
    def get(self, request: Request) -> Response:
        counts = count_current_jobs(user=get_user(request))
        return Response(JobCountsSerializer(counts).data)


class VisitListView(APIView):
    class Pagination(KeysetPagination):
        ordering = VISIT_ORDER_KEY

    @extend_schema(
        operation_id="list_visits",
        parameters=[VisitFilterSet, PageQuerySerializer],
        responses=build_page_schema(VisitSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, VisitFilterSet)
        visits = get_visits(user=get_user(request), filters=query)
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=VisitSerializer,
            queryset=visits,
            request=request,
        )
