from enum import Flag, auto

from django.db.models import Q

from apps.common.roles import RESTAURANT_ROLES, Role
from apps.jobs.models import Job


class Audience(Flag):
    # The restaurant user who made the request.
    AUTHOR = auto()
    APPROVERS = auto()
    VENDOR = auto()
    COORDINATORS = auto()
    RESTAURANT = AUTHOR | APPROVERS
    RESTAURANT_AND_VENDOR = RESTAURANT | VENDOR


def build_user_filter(audience: Audience, job: Job) -> Q:
    """Match the roles of `audience`. `get_recipients` applies the access scope."""
    users = Q(pk__in=[])
    if Audience.AUTHOR in audience:
        users |= Q(pk=job.created_by_id, role__in=RESTAURANT_ROLES)
    if Audience.APPROVERS in audience:
        users |= Q(role=Role.APPROVER)
    if Audience.VENDOR in audience:
        users |= Q(role=Role.VENDOR)
    if Audience.COORDINATORS in audience:
        users |= Q(role=Role.COORDINATOR)
    return users
