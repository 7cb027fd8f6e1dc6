"""Logs card changes. A card is saved on the provider's form, so it is found later."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid5

from django.utils import timezone

from apps.change_log.models import CardSetup, ChangeKind, ChangeLogEntry
from apps.payments.gateway import Card, get_gateway

# How long a member is assumed to need for the form.
FORM_COMPLETION_TIME = timedelta(minutes=15)
SETUP_RETENTION = timedelta(days=7)


def record_card_setup(*, organisation_id: UUID, user_id: UUID) -> None:
    """Store that `user_id` opened the form. A repeat only updates `created_at`."""
    cards = get_gateway().list_cards(organisation_id=organisation_id)
    card_ids = [card.id for card in cards]
    setup = CardSetup(
        id=uuid5(user_id, " ".join(card_ids)),
        organisation_id=organisation_id,
        created_by_id=user_id,
        existing_card_ids=card_ids,
    )
    CardSetup.objects.bulk_create(
        [setup],
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["created_at"],
    )


def log_added_cards(*, organisation_id: UUID) -> None:
    """Log each card that is newer than a CardSetup, dated by the last such setup."""
    setups = CardSetup.objects.filter(organisation=organisation_id)
    newest_setups = list(setups.order_by("-created_at"))
    if not newest_setups:
        return
    for card in get_gateway().list_cards(organisation_id=organisation_id):
        earlier_setups = [
            setup for setup in newest_setups if card.id not in setup.existing_card_ids
        ]
        if earlier_setups:
            log_card_change(
                kind=ChangeKind.CARD_ADDED,
                organisation_id=organisation_id,
                card=card,
                actor_id=_get_actor_id(earlier_setups),
                created_at=earlier_setups[0].created_at,
            )
    setups.filter(created_at__lt=timezone.now() - SETUP_RETENTION).delete()


def log_card_change(
    *, kind: ChangeKind, organisation_id: UUID, card: Card, **fields: Any
) -> None:
    """Add an entry with `fields`, unless `card` already has one of `kind`."""
    entry = ChangeLogEntry(
        id=uuid5(organisation_id, f"{kind} {card.id}"),
        organisation_id=organisation_id,
        kind=kind,
        details={"card": {"brand": card.brand, "last4": card.last4}},
        **fields,
    )
    ChangeLogEntry.objects.bulk_create([entry], ignore_conflicts=True)


def _get_actor_id(newest_setups: Sequence[CardSetup]) -> UUID | None:
    """Return who opened the last form, or None if another member also had one open."""
    last_setup = newest_setups[0]
    user_ids = {
        setup.created_by_id
        for setup in newest_setups
        if setup.existing_card_ids == last_setup.existing_card_ids
        and last_setup.created_at - setup.created_at < FORM_COMPLETION_TIME
    }
    return last_setup.created_by_id if len(user_ids) == 1 else None
