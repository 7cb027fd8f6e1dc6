"""All scheduled work. Every step is idempotent and safe to run concurrently."""

import logging
from collections.abc import Callable, Sequence

from apps.account_deletion.cards import remove_cards_of_closed_organisations
from apps.accounts.services.sessions import delete_expired_sessions
from apps.common.idempotency import delete_old_completed_writes
from apps.common.rate_limits import delete_expired_rate_limit_counters
from apps.dispatch.engine.run import dispatch_queued_jobs
from apps.dispatch.insurance_warnings import send_insurance_warnings
from apps.dispatch.queue.claims import release_claims_of_inactive_users
from apps.dispatch.queue.follow_ups import send_follow_up_reminders
from apps.files.services import remove_unattached_uploads
from apps.jobs.escalation import escalate_unanswered_emergencies
from apps.jobs.invoice_reminders import (
    send_daytime_invoice_reminders,
    send_invoice_reminders,
)
from apps.jobs.reminders import send_stall_reminders
from apps.jobs.renames import refresh_outdated_jobs
from apps.jobs.services.expiry import expire_overdue_assignments, expire_past_slots
from apps.mail.delivery import delete_old_bounces, deliver_queued_emails
from apps.maintenance.plans.generation import (
    generate_morning_plan_jobs,
    generate_plan_jobs,
)
from apps.maintenance.recommendations.decisions import reopen_snoozed_recommendations
from apps.maintenance.tailoring.refresh import refresh_all_recommendations
from apps.messaging.unread_emails import send_unread_message_emails
from apps.notifications.services import delete_old_notifications
from apps.payments.services.card_payments import resolve_abandoned_attempts
from apps.scheduler.heartbeat import record_heartbeat

logger = logging.getLogger(__name__)

Step = Callable[[], object]

# The step that calls the gateway comes last, so that its outage delays no expiry.
MINUTELY_STEPS: Sequence[Step] = (
    dispatch_queued_jobs,
    expire_overdue_assignments,
    expire_past_slots,
    escalate_unanswered_emergencies,
    send_stall_reminders,
    send_follow_up_reminders,
    release_claims_of_inactive_users,
    send_unread_message_emails,
    refresh_outdated_jobs,
    record_heartbeat,
    resolve_abandoned_attempts,
)

# These depend on each location's time zone, so they cannot run just once a day.
HOURLY_STEPS: Sequence[Step] = (
    generate_morning_plan_jobs,
    send_daytime_invoice_reminders,
    reopen_snoozed_recommendations,
)

DAILY_STEPS: Sequence[Step] = (
    send_insurance_warnings,
    refresh_all_recommendations,
    delete_expired_sessions,
    delete_expired_rate_limit_counters,
    delete_old_bounces,
    delete_old_completed_writes,
    delete_old_notifications,
    remove_unattached_uploads,
    remove_cards_of_closed_organisations,
)

# Only beat waits for the morning. The first two steps run at any hour.
ALL_STEPS: Sequence[Step] = (
    generate_plan_jobs,
    send_invoice_reminders,
    *MINUTELY_STEPS,
    *HOURLY_STEPS,
    *DAILY_STEPS,
    deliver_queued_emails,
)


def run_steps(steps: Sequence[Step]) -> list[str]:
    """Run all `steps`, even after a failure, and return the failed steps' names."""
    failed_names = []
    for step in steps:
        try:
            step()
        except Exception:
            logger.exception("Scheduler step %s failed", step.__name__)
            failed_names.append(step.__name__)
    return failed_names
