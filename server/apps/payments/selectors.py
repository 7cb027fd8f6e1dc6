from collections.abc import Sequence
from typing import Any, TypeVar
from uuid import UUID

from django.db.models import (
    F,
    QuerySet,
    TextField,
    Value,
)
from django.db.models.expressions import Combinable
from django.db.models.fields.json import KeyTextTransform
from django.db.models.functions import Coalesce, NullIf
from django.utils.translation import get_language

from apps.accounts.models import User
from apps.common.errors import ForbiddenError, NotFoundError
from apps.common.permissions import (
    Permission,
)
from apps.payments.gateway import Card, get_gateway
from apps.payments.models import AttemptStatus, PaymentAttempt

RowT = TypeVar("RowT")


def get_payer_organisation_id(*, user: User) -> UUID:
    """Return the organisation whose cards `user` may use."""
    if not user.has_permission(Permission.PAY_INVOICES) or user.organisation_id is None:
        raise ForbiddenError
    return user.organisation_id


def get_cards(*, user: User) -> list[Card]:
    organisation_id = get_payer_organisation_id(user=user)
    return get_gateway().list_cards(organisation_id=organisation_id)


def get_card(*, user: User, card_id: str) -> Card:
    for card in get_cards(user=user):
        if card.id == card_id:
            return card
    raise NotFoundError


def get_default_card_id(*, user: User, cards: Sequence[Card]) -> str | None:
    """Return the one of `cards` that paid last, else the one that was saved first."""
    card_ids = [card.id for card in cards]
    last_card_id = (
        get_receipts(user=user)
        .filter(card_id__in=card_ids)
        .order_by("-resolved_at")
        .values_list("card_id", flat=True)
        .first()
    )
    return last_card_id or next(iter(card_ids), None)


def get_receipts(*, user: User) -> QuerySet[PaymentAttempt]:
    return PaymentAttempt.objects.restrict(user).filter(status=AttemptStatus.SUCCEEDED)


def get_by_invoice_id(
    receipts: QuerySet[PaymentAttempt, RowT], invoice_id: UUID
) -> RowT:
    receipt = receipts.filter(invoice_id=invoice_id).first()
    if receipt is None:
        raise NotFoundError
    return receipt


def select_receipt_rows(
    receipts: QuerySet[PaymentAttempt],
) -> QuerySet[PaymentAttempt, Any]:
    return receipts.values(
        "id",
        "invoice_id",
        "job_id",
        "amount",
        "currency",
        "method",
        "card_brand",
        "card_last4",
        "reference",
        "resolved_at",
        "actor_name",
        job_number=F("job__job_number"),
        category_id=F("job__category_id"),
        invoice_number=F("invoice__invoice_number"),
        **build_row_columns(job_prefix="job__", invoice_prefix="invoice__"),
    )


def build_row_columns(*, job_prefix: str, invoice_prefix: str) -> dict[str, Combinable]:
    """Return the columns that describe an invoice, with its names as at issue."""
    return {
        "title": Coalesce(
            NullIf(
                f"{invoice_prefix}equipment_label", Value(""), output_field=TextField()
            ),
            KeyTextTransform(get_language(), f"{job_prefix}category__names"),
            output_field=TextField(),
        ),
        "job_updated_at": F(f"{job_prefix}updated_at"),
        "category_group": F(f"{job_prefix}category__group"),
        "vendor_name": F(f"{invoice_prefix}vendor_name"),
        "location_name": F(f"{invoice_prefix}location_name"),
        "timezone": F(f"{invoice_prefix}timezone"),
    }
