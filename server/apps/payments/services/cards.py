from apps.accounts.models import User
from apps.payments.gateway import get_gateway
from apps.payments.selectors import get_card, get_payer_organisation_id

# The app closes the provider's form when it navigates here.
CARD_FORM_RETURN_URL = "pilotlight://cards/added"


def create_card_setup(*, user: User) -> str:
    """Return the URL of the provider's form on which `user` adds a card."""
    organisation_id = get_payer_organisation_id(user=user)
    return get_gateway().create_setup(
        organisation_id=organisation_id, return_url=CARD_FORM_RETURN_URL
    )


def remove_card(*, user: User, card_id: str) -> None:
    card = get_card(user=user, card_id=card_id)
    get_gateway().remove_card(
        organisation_id=get_payer_organisation_id(user=user), card_id=card.id
    )
