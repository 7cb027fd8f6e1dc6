from typing import Any

from django.core.management.base import BaseCommand, CommandError

from apps.payments.errors import GatewayTimeoutError
from apps.payments.services.reconciliation import reconcile_charges
from apps.restore.services import (
    advance_job_numbers,
    end_sessions_and_invites,
    send_restore_emails,
)


class Command(BaseCommand):
    help = "After a restore: end sessions, advance job numbers and reconcile charges."

    def handle(self, *args: Any, **options: Any) -> None:
        end_sessions_and_invites()
        advance_job_numbers()
        self.stdout.write("Ended all sessions and invites, and advanced job numbers.")
        try:
            for job, receipt in reconcile_charges():
                self.stdout.write(
                    f"Job {job.job_number}: settled {job.amount} with the charge"
                    f" {receipt.reference} of {receipt.amount} {receipt.currency}."
                )
        except GatewayTimeoutError as error:
            raise CommandError("The gateway timed out. Run this again.") from error
        send_restore_emails()
        self.stdout.write("Reconciled all unpaid invoices.")
