"""The interface to a card provider. Card numbers never pass through it."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from apps.payments.errors import GatewayNotConfiguredError
from apps.vendors.models import Vendor


@dataclass(frozen=True)
class Card:
    id: str
    brand: str
    last4: str
    expiry_month: int
    expiry_year: int


@dataclass(frozen=True)
class GatewayReceipt:
    """The provider's record of one successful charge."""

    reference: str
    idempotency_key: str
    amount: Decimal
    currency: str


class PaymentGateway(ABC):
    """Every method raises GatewayTimeoutError when the provider does not respond."""

    @abstractmethod
    def create_setup(self, *, organisation_id: UUID, return_url: str) -> str:
        """Return the URL of a form that saves a card and then opens `return_url`."""

    @abstractmethod
    def list_cards(self, *, organisation_id: UUID) -> list[Card]:
        """Return the saved cards of `organisation_id`, oldest first."""

    @abstractmethod
    def remove_card(self, *, organisation_id: UUID, card_id: str) -> None:
        """Delete the saved card `card_id`, but not its receipts."""

    @abstractmethod
    def charge(
        self,
        *,
        organisation_id: UUID,
        invoice_id: UUID,
        card_id: str,
        idempotency_key: str,
        amount: Decimal,
        currency: str,
        payee: Vendor,
    ) -> GatewayReceipt:
        """Charge the card, or raise CardDeclinedError with the provider's reason.

        Calls with the same `idempotency_key`, concurrent ones included, must
        charge at most once and all report the same outcome.
        """

    @abstractmethod
    def list_receipts(self, *, invoice_id: UUID) -> list[GatewayReceipt]:
        """Return the successful charges for `invoice_id`."""


def get_gateway() -> PaymentGateway:
    if not settings.PAYMENT_GATEWAY:
        raise GatewayNotConfiguredError
    return import_string(settings.PAYMENT_GATEWAY)()
