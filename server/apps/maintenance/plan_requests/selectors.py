from uuid import UUID

from django.db.models import QuerySet

from apps.accounts.models import User
from apps.common.filters import FilterValues
from apps.common.queries import get_by_id
from apps.maintenance.enums import PlanRequestStatus
from apps.maintenance.filters import PlanRequestFilterSet
from apps.maintenance.models import PlanRequest
from apps.maintenance.selectors import lock_location


def _get_plan_requests(user: User) -> QuerySet[PlanRequest]:
    plan_requests = PlanRequest.objects.restrict(user)
    return plan_requests.select_related("location__organisation", "category")


def get_listed_plan_requests(
    *, user: User, filters: FilterValues
) -> QuerySet[PlanRequest]:
    """Return pending and declined requests. A fulfilled one is listed as its plan."""
    return (
        _get_plan_requests(user)
        .filter(PlanRequestFilterSet.build_condition(filters, user))
        .exclude(status=PlanRequestStatus.FULFILLED)
    )


def get_plan_request(*, user: User, plan_request_id: UUID) -> PlanRequest:
    return get_by_id(_get_plan_requests(user), plan_request_id)


def lock_plan_request(*, user: User, plan_request_id: UUID) -> PlanRequest:
    """Lock the location of `plan_request_id`, then reload the request."""
    plan_request = get_by_id(PlanRequest.objects.restrict(user), plan_request_id)
    lock_location(plan_request.location_id)
    return get_plan_request(user=user, plan_request_id=plan_request_id)
