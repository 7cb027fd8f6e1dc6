import secrets
import sqlite3
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from django.core import signing
from django.urls import reverse

from apps.payments.errors import CardDeclinedError, GatewayTimeoutError
from apps.payments.gateway import Card, GatewayReceipt, PaymentGateway
from apps.vendors.models import Vendor
from dev.gateway.database import open_transaction

SETUP_TOKEN_SALT = "fake-gateway-setup"
DECLINED_LAST4 = "0002"
BRANDS_BY_FIRST_DIGIT = {"3": "Amex", "4": "Visa", "6": "Discover"}


class TimeoutPhase(StrEnum):
    BEFORE_CHARGE = "before_charge"
    AFTER_CHARGE = "after_charge"


class FakePaymentGateway(PaymentGateway):
    """Declines a card ending 0002 and accepts every other card."""

    def create_setup(self, *, organisation_id: UUID, return_url: str) -> str:
        token = signing.dumps([str(organisation_id), return_url], salt=SETUP_TOKEN_SALT)
        return reverse("card-form", args=[token])

    def list_cards(self, *, organisation_id: UUID) -> list[Card]:
        with open_transaction() as connection:
            rows = connection.execute(
                "SELECT id, brand, last4, expiry_month, expiry_year FROM cards"
                " WHERE organisation_id = ? ORDER BY rowid",
                [str(organisation_id)],
            )
            return [Card(**row) for row in rows]

    def remove_card(self, *, organisation_id: UUID, card_id: str) -> None:
        with open_transaction() as connection:
            connection.execute(
                "DELETE FROM cards WHERE organisation_id = ? AND id = ?",
                [str(organisation_id), card_id],
            )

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
        _raise_scheduled_timeout(invoice_id, TimeoutPhase.BEFORE_CHARGE)
        decline_reason = self._get_decline_reason(organisation_id, card_id)
        with open_transaction() as connection:
            connection.execute(
                "INSERT OR IGNORE INTO charges VALUES (?, ?, ?, ?, ?, ?, ?)",
                [
                    idempotency_key,
                    f"TEST-{secrets.token_hex(4).upper()}",
                    str(invoice_id),
                    str(payee.id),
                    str(amount),
                    currency,
                    decline_reason,
                ],
            )
            row = connection.execute(
                "SELECT * FROM charges WHERE idempotency_key = ?", [idempotency_key]
            ).fetchone()
        _raise_scheduled_timeout(invoice_id, TimeoutPhase.AFTER_CHARGE)
        if row["decline_reason"]:
            raise CardDeclinedError(row["decline_reason"])
        return _build_receipt(row)

    def list_receipts(self, *, invoice_id: UUID) -> list[GatewayReceipt]:
        with open_transaction() as connection:
            rows = connection.execute(
                "SELECT * FROM charges WHERE invoice_id = ? AND decline_reason IS NULL",
                [str(invoice_id)],
            )
            return [_build_receipt(row) for row in rows]

    def save_card(
        self,
        *,
        organisation_id: UUID,
        card_number: str,
        expiry_month: int,
        expiry_year: int,
    ) -> None:
        """Store the brand and last four digits of `card_number`, and no more."""
        with open_transaction() as connection:
            connection.execute(
                "INSERT OR IGNORE INTO cards VALUES (?, ?, ?, ?, ?, ?)",
                [
                    str(uuid4()),
                    str(organisation_id),
                    BRANDS_BY_FIRST_DIGIT.get(card_number[0], "Mastercard"),
                    card_number[-4:],
                    expiry_month,
                    expiry_year,
                ],
            )

    def schedule_timeout(self, *, invoice_id: UUID, phase: TimeoutPhase) -> None:
        """Make the invoice's next charge time out at `phase`."""
        with open_transaction() as connection:
            connection.execute(
                "INSERT OR REPLACE INTO timeouts VALUES (?, ?)",
                [str(invoice_id), phase],
            )

    def _get_decline_reason(self, organisation_id: UUID, card_id: str) -> str | None:
        for card in self.list_cards(organisation_id=organisation_id):
            if card.id == card_id:
                return "Card declined" if card.last4 == DECLINED_LAST4 else None
        return "Card not found"


def _raise_scheduled_timeout(invoice_id: UUID, phase: TimeoutPhase) -> None:
    with open_transaction() as connection:
        deleted_count = connection.execute(
            "DELETE FROM timeouts WHERE invoice_id = ? AND phase = ?",
            [str(invoice_id), phase],
        ).rowcount
    if deleted_count:
        raise GatewayTimeoutError


def _build_receipt(row: sqlite3.Row) -> GatewayReceipt:
    return GatewayReceipt(
        reference=row["reference"],
        idempotency_key=row["idempotency_key"],
        amount=Decimal(row["amount"]),
        currency=row["currency"],
    )
