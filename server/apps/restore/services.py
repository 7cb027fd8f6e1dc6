from datetime import timedelta

from django.db import connection, transaction
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from apps.accounts.models import Invite, Session, User
from apps.common.permissions import (
    Permission,
    build_permission_filter,
)
from apps.jobs.models import Job, JobNumberSequence
from apps.mail.services import send_email

MIN_JOB_NUMBER_GAP = 10_000
# Above the rate of any deployment: over 5 million jobs a year.
MAX_JOBS_PER_MINUTE = 10


@transaction.atomic
def end_sessions_and_invites() -> None:
    """Any of them may have been revoked after the dump.

    A phone whose session ends drops its cache, and keeps its drafts and outbox.
    """
    Session.objects.all().delete()
    now = timezone.now()
    Invite.objects.filter(used_at=None, expires_at__gt=now).update(expires_at=now)


def advance_job_numbers() -> None:
    """Skip every number that may have been issued after the dump.

    The gap grows with time, so restoring one dump twice reissues no number either.
    """
    gap = MIN_JOB_NUMBER_GAP
    if last_job := Job.objects.order_by("job_number").last():
        minute_count = (timezone.now() - last_job.created_at) // timedelta(minutes=1)
        gap += minute_count * MAX_JOBS_PER_MINUTE
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT setval(name, nextval(name) + %s)"
            " FROM pg_get_serial_sequence(%s, 'id') AS name",
            [gap, JobNumberSequence._meta.db_table],
        )


@transaction.atomic
def send_restore_emails() -> None:
    """Ask those who manage a team to repeat the removals that the dump lacks."""
    is_team_manager = build_permission_filter(Permission.MANAGE_MEMBERS)
    users = User.objects.filter(is_team_manager, is_active=True)
    for email, language in users.values_list("email", "language"):
        if email is None:
            continue
        with translation.override(language):
            send_email(
                recipient=email,
                subject=_("Check your recent changes in Pilotlight"),
                paragraphs=[
                    _(
                        "We restored Pilotlight from a backup, so your latest changes"
                        " may be missing. Sign in again and check your open jobs."
                    ),
                    _(
                        "If you recently removed someone from your team, or changed a"
                        " role, the approval limit or your password, check that too."
                    ),
                ],
            )
