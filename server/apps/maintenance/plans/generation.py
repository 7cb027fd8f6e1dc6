"""The scheduler's steps that create jobs for the due dates of plans."""

from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.conf import settings
from django.db import transaction
from django.utils import timezone, translation

from apps.accounts.models import User
from apps.common.failures import isolate_failure
from apps.common.queries import save_changes
from apps.common.roles import Role
from apps.jobs.descriptions import describe_planned_job
from apps.jobs.enums import Urgency
from apps.jobs.models import Job
from apps.jobs.services.requests import create_plan_job
from apps.maintenance.models import MaintenancePlan
from apps.maintenance.selectors import get_running_plans

LEAD_TIME = timedelta(days=14)
# The first hour does the day's work. The others retry it after an outage, and still
# end the vendor's 4 hours within the working day.
MORNING_HOURS = range(8, 13)


def generate_plan_jobs() -> None:
    """Create a job for every due date within LEAD_TIME, at any hour."""
    for zone in _get_plan_zones():
        _generate_zone_jobs(zone)


def generate_morning_plan_jobs() -> None:
    """Like `generate_plan_jobs`, but only for time zones within MORNING_HOURS."""
    for zone in _get_plan_zones():
        if timezone.localtime(timezone=zone).hour in MORNING_HOURS:
            _generate_zone_jobs(zone)


def _get_plan_zones() -> list[ZoneInfo]:
    # No time zone is more than a day ahead of UTC.
    last_due_date = timezone.now().date() + timedelta(days=1) + LEAD_TIME
    plans = get_running_plans().filter(next_due__lte=last_due_date)
    names = plans.values_list("location__timezone", flat=True)
    return [ZoneInfo(name) for name in names.distinct()]


def _generate_zone_jobs(zone: ZoneInfo) -> None:
    today = timezone.localdate(timezone=zone)
    due_plans = get_running_plans().filter(
        location__timezone=zone.key,
        location__organisation__is_suspended=False,
        next_due__lte=today + LEAD_TIME,
    )
    for plan_id in due_plans.values_list("id", flat=True):
        with isolate_failure("Job generation failed for plan %s", plan_id):
            _generate_jobs(plan_id, today)


@transaction.atomic
def _generate_jobs(plan_id: UUID, today: date) -> None:
    plan = MaintenancePlan.objects.select_for_update(no_key=True).get(pk=plan_id)
    due_dates = _list_due_dates(plan, today)
    # A pause or another run may have committed before the lock was taken.
    if not plan.active or not due_dates:
        return
    for due_date in due_dates:
        # A coordinator may have moved `next_due` back to a date that has its job.
        if not plan.jobs.filter(due_date=due_date).exists():
            create_plan_job(job=_build_job(plan, due_date), vendor_id=plan.vendor_id)
    save_changes(plan, {"next_due": due_dates[-1] + timedelta(days=plan.every_days)})


def _list_due_dates(plan: MaintenancePlan, today: date) -> list[date]:
    """Return the dates of `plan` within LEAD_TIME, with at most one overdue date."""
    day_count = (today + LEAD_TIME - plan.next_due).days
    due_dates = [
        plan.next_due + timedelta(days=offset)
        for offset in range(0, day_count + 1, plan.every_days)
    ]
    overdue_dates = [due_date for due_date in due_dates if due_date < today]
    upcoming_dates = [due_date for due_date in due_dates if due_date >= today]
    # The upcoming visit replaces one that is long overdue.
    if upcoming_dates and overdue_dates and overdue_dates[-1] < today - LEAD_TIME:
        return upcoming_dates
    return overdue_dates[-1:] + upcoming_dates


def _build_job(plan: MaintenancePlan, due_date: date) -> Job:
    return Job(
        organisation=plan.location.organisation,
        location=plan.location,
        category=plan.category,
        equipment=plan.equipment,
        description=plan.description or _build_default_description(plan),
        urgency=Urgency.FLEXIBLE,
        plan=plan,
        due_date=due_date,
    )


def _build_default_description(plan: MaintenancePlan) -> str:
    """Describe `plan` in its first approver's language, since no request sets one."""
    approvers = User.objects.filter(role=Role.APPROVER).list_with_access(
        plan.location.ownership
    )
    language = approvers[0].language if approvers else settings.LANGUAGE_CODE
    with translation.override(language):
        return describe_planned_job(plan.category)
