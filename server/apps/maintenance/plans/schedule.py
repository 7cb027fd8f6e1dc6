"""Changes to the due dates of a locked plan."""

from datetime import date, timedelta
from math import ceil

from django.db.models import Max
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.errors import InvalidFieldError
from apps.common.queries import save_changes
from apps.jobs.enums import UNSTARTED_STATUSES, JobStatus
from apps.jobs.services.due_dates import change_due_date
from apps.maintenance.models import MaintenancePlan


def set_next_due(user: User, plan: MaintenancePlan, due_date: date) -> None:
    """Set `next_due`, or move an unstarted visit that `due_date` would duplicate."""
    half_interval = timedelta(days=plan.every_days // 2)
    nearby_jobs = plan.jobs.filter(
        status__in=UNSTARTED_STATUSES, due_date__gte=due_date - half_interval
    )
    if nearby_jobs.exists():
        move_next_visit(user, plan, due_date, field_name="next_due")
    else:
        save_changes(plan, {"next_due": due_date})


def move_next_visit(
    user: User, plan: MaintenancePlan, due_date: date, *, field_name: str
) -> None:
    """Restart the schedule at `due_date`, beginning with the plan's unstarted jobs."""
    if due_date < plan.location.get_local_date():
        raise InvalidFieldError(field_name, _("Choose today or a later date."))
    unstarted_jobs = plan.jobs.filter(status__in=UNSTARTED_STATUSES)
    jobs = list(unstarted_jobs.select_for_update(no_key=True).order_by("due_date"))
    if any(job.status == JobStatus.SCHEDULED for job in jobs):
        raise InvalidFieldError(
            field_name,
            _("A visit is already booked. Open it and ask for another time first."),
        )
    interval = timedelta(days=plan.every_days)
    due_dates = [due_date + index * interval for index in range(len(jobs))]
    other_jobs = plan.jobs.exclude(status__in=UNSTARTED_STATUSES)
    if other_jobs.filter(due_date__in=[due_date, *due_dates]).exists():
        raise InvalidFieldError(
            field_name, _("This plan already had a visit due then. Choose another day.")
        )
    # A job may take another's old date, which `job_plan_due_date_unique` would reject.
    unstarted_jobs.update(due_date=None)
    for job, job_due_date in zip(jobs, due_dates, strict=True):
        change_due_date(user=user, job_id=job.id, due_date=job_due_date)
    save_changes(plan, {"next_due": due_date + len(jobs) * interval})


def apply_interval_change(plan: MaintenancePlan, old_every_days: int) -> None:
    """Count `every_days` from the last visit. A shorter one never delays the next."""
    last_due_date = plan.jobs.aggregate(last=Max("due_date"))["last"]
    if last_due_date is None:
        return
    due_date = max(
        last_due_date + timedelta(days=plan.every_days), plan.location.get_local_date()
    )
    choose_date = min if plan.every_days < old_every_days else max
    save_changes(plan, {"next_due": choose_date(due_date, plan.next_due)})


def skip_past_dates(plan: MaintenancePlan) -> None:
    """Advance `next_due` by whole intervals until it is today or later."""
    overdue_days = (plan.location.get_local_date() - plan.next_due).days
    if overdue_days > 0:
        day_count = ceil(overdue_days / plan.every_days) * plan.every_days
        save_changes(plan, {"next_due": plan.next_due + timedelta(days=day_count)})
