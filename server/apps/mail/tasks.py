from celery import shared_task

from apps.mail.delivery import deliver_emails
from apps.mail.models import QueuedEmail


@shared_task
def deliver_emails_by_id(email_ids: list[str]) -> None:
    deliver_emails(QueuedEmail.objects.filter(id__in=email_ids))
