from celery import shared_task

from apps.mail.delivery import deliver_queued_emails


# Every run works on the whole queue, so an old task has nothing left to do.
@shared_task(expires=60)
def run_email_delivery() -> None:
    if deliver_queued_emails():
        run_email_delivery.delay()
