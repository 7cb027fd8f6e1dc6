from django.db import transaction

from apps.account_deletion.tasks import remove_cards
from apps.accounts.models import User
from apps.accounts.selectors import get_team_members
from apps.accounts.services.members import (
    deactivate_user,
    erase_user,
    lock_own_team,
    require_office_user,
    require_team_manager,
)
from apps.accounts.services.passwords import require_current_password
from apps.common.access import Ownership
from apps.common.publishing import publish_after_commit
from apps.common.queries import save_changes
from apps.jobs.enums import CURRENT_STATUSES, UNSTARTED_STATUSES
from apps.jobs.escalation import erase_escalated_contacts
from apps.jobs.models import Job
from apps.jobs.notifications import send_job_notification
from apps.jobs.renames import propagate_user_rename
from apps.jobs.services.requests import cancel_job
from apps.maintenance.models import PlanRequest
from apps.maintenance.plans.services import stop_plans
from apps.maintenance.tailoring.drafts import delete_drafts
from apps.notifications.excerpts import get_closure_reason
from apps.notifications.models import Notification
from apps.notifications.services import send_notification
from apps.organisations.models import Organisation


@transaction.atomic
def delete_account(*, user: User, password: str) -> None:
    """Erase the personal data of `user`. Jobs keep referencing the anonymized row."""
    require_current_password(user, password)
    lock_own_team(user=user)
    deactivate_user(user=user, actor=user)
    erase_user(user=user)
    erase_escalated_contacts(user)
    propagate_user_rename(user)
    user.payment_attempts.update(actor_name="")
    user.inbox_entries.all().delete()
    user.muted_topics.all().delete()
    if user.organisation and not get_team_members(member=user).exists():
        _close_organisation(user.organisation)
    else:
        require_team_manager(member=user)
        require_office_user(former_member=user)


def _close_organisation(organisation: Organisation) -> None:
    save_changes(organisation, {"is_closed": True, "is_card_removal_pending": True})
    # The scheduler removes the cards if this task is lost or fails.
    publish_after_commit(lambda: remove_cards.apply_async(retry=False))
    organisation.invites.all().delete()
    organisation.vendor_suggestions.all().delete()
    PlanRequest.objects.filter(location__organisation=organisation).delete()
    stop_plans(organisation=organisation)
    delete_drafts(organisation=organisation)
    # The lock prevents a vendor from starting a job before it is cancelled.
    unstarted_jobs = Job.objects.select_for_update().filter(
        organisation=organisation, status__in=UNSTARTED_STATUSES
    )
    reason = get_closure_reason()
    for job_id in unstarted_jobs.values_list("id", flat=True):
        cancel_job(user=None, job_id=job_id, reason=reason)
    started_jobs = organisation.jobs.filter(status__in=CURRENT_STATUSES)
    for job in started_jobs.select_related("assignment__vendor"):
        send_job_notification("job_organisation_closed", job, job.assignment)
    send_notification(
        notification=Notification(
            kind="organisation_closed", organisation=organisation
        ),
        ownership=Ownership(organisation.id),
    )
