"""The people around a job: who can be notified, and whose sockets follow it."""

from enum import Flag, auto

from django.db.models import Q

from apps.common.roles import Role
from apps.common.sockets import COORDINATORS_GROUP, get_company_group
from apps.jobs.models import Assignment, Job


class Audience(Flag):
    # The restaurant user who made the request.
    AUTHOR = auto()
    APPROVERS = auto()
    VENDOR = auto()
    COORDINATORS = auto()
    RESTAURANT = AUTHOR | APPROVERS
    RESTAURANT_AND_VENDOR = RESTAURANT | VENDOR


def build_user_filter(audience: Audience, job: Job, assignment: Assignment | None) -> Q:
    """Match the users of `audience`, whose vendor is the one of `assignment`."""
    users = Q(pk__in=[])
    if Audience.AUTHOR in audience:
        users |= Q(organisation_id=job.organisation_id, pk=job.created_by_id)
    if Audience.APPROVERS in audience:
        users |= Q(organisation_id=job.organisation_id, role=Role.APPROVER)
    if Audience.VENDOR in audience and assignment:
        users |= Q(vendor_id=assignment.vendor_id)
    if Audience.COORDINATORS in audience:
        users |= Q(role=Role.COORDINATOR)
    return users


def get_socket_groups(job: Job, assignment: Assignment | None) -> list[str]:
    """Return the groups of the users for whom `get_visible_jobs` includes `job`.

    An `assignment` that has just ended adds its vendor, whose sync then drops the job.
    """
    groups = [get_company_group(job.organisation_id), COORDINATORS_GROUP]
    if assignment:
        groups.append(get_company_group(assignment.vendor_id))
    return groups
