from apps.accounts.models import User
from apps.change_log.models import ChangeKind
from apps.common.permissions import Permission, require_permission
from apps.payments.gateway import get_gateway
from apps.payments.selectors import get_card, get_payer_organisation_id
from apps.payments.services.card_log import (
    log_added_cards,
    log_card_change,
    record_card_setup,
)

# The app closes the provider's form when it navigates here.
CARD_FORM_RETURN_URL = "pilotlight://cards/added"


def create_card_setup(*, user: User) -> str:
    """Return the URL of the provider's form on which `user` adds a card."""
    require_permission(user, Permission.MANAGE_CARDS)
    organisation_id = get_payer_organisation_id(user=user)
    record_card_setup(organisation_id=organisation_id, user_id=user.id)
    return get_gateway().create_setup(
        organisation_id=organisation_id, return_url=CARD_FORM_RETURN_URL
    )


def remove_card(*, user: User, card_id: str) -> None:
    require_permission(user, Permission.MANAGE_CARDS)
    organisation_id = get_payer_organisation_id(user=user)
    card = get_card(user=user, card_id=card_id)
    log_added_cards(organisation_id=organisation_id)
    get_gateway().remove_card(organisation_id=organisation_id, card_id=card.id)
    log_card_change(
        kind=ChangeKind.CARD_REMOVED,
        organisation_id=organisation_id,
        card=card,
        actor=user,
    )
