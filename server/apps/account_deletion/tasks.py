from celery import shared_task

from apps.account_deletion.cards import remove_cards_of_closed_organisations


@shared_task
def remove_cards() -> None:
    remove_cards_of_closed_organisations()
