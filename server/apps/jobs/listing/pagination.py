from apps.common.pagination import KeysetPagination
from apps.jobs.listing.enums import JobOrdering


class NewestJobPagination(KeysetPagination):
    ordering = ("-created_at", "-job_number")


class UrgentJobPagination(KeysetPagination):
    ordering = ("urgency_rank", "waiting_since", "job_number")


class ChangedJobPagination(KeysetPagination):
    ordering = ("updated_at", "id")


PAGINATION_CLASS_BY_ORDERING: dict[str, type[KeysetPagination]] = {
    JobOrdering.NEWEST: NewestJobPagination,
    JobOrdering.URGENT: UrgentJobPagination,
}
