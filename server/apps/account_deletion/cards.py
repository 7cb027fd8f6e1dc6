from uuid import UUID

from django.conf import settings

from apps.common.failures import isolate_failure
from apps.organisations.models import Organisation
from apps.payments.gateway import get_gateway


def remove_cards_of_closed_organisations() -> None:
    """An organisation whose gateway call fails stays pending for the next call."""
    if not settings.PAYMENT_GATEWAY:
        return
    organisations = Organisation.objects.filter(is_card_removal_pending=True)
    for organisation_id in organisations.values_list("id", flat=True):
        with isolate_failure(
            "Card removal failed for organisation %s", organisation_id
        ):
            _remove_cards(organisation_id)


def _remove_cards(organisation_id: UUID) -> None:
    gateway = get_gateway()
    for card in gateway.list_cards(organisation_id=organisation_id):
        gateway.remove_card(organisation_id=organisation_id, card_id=card.id)
    Organisation.objects.filter(id=organisation_id).update(
        is_card_removal_pending=False
    )
