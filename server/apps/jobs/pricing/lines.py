from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Any, Self

from apps.common.money import ZERO, round_money
from apps.jobs.enums import LineKind


@dataclass(frozen=True)
class Line:
    kind: str
    description: str
    qty: Decimal
    unit_price: Decimal
    is_after_hours: bool = False
    # The rate card's price for a labour or trip line, which the server sets.
    agreed_rate: Decimal | None = field(default=None, compare=False)

    @classmethod
    def from_dict(cls, values: Mapping[str, Any]) -> Self:
        """Build a line from validated `values`, or stored ones with decimal strings."""
        agreed_rate = values.get("agreed_rate")
        return cls(
            kind=values["kind"],
            description=values["description"],
            qty=Decimal(values["qty"]),
            unit_price=Decimal(values["unit_price"]),
            is_after_hours=values["is_after_hours"],
            agreed_rate=None if agreed_rate is None else Decimal(agreed_rate),
        )

    @property
    def amount(self) -> Decimal:
        return round_money(self.qty * self.unit_price)

    @property
    def is_above_rate_card(self) -> bool:
        return self.agreed_rate is not None and self.unit_price > self.agreed_rate


@dataclass(frozen=True)
class Totals:
    subtotal: Decimal
    tax: Decimal
    total: Decimal


def calculate_subtotal(lines: Sequence[Line]) -> Decimal:
    return sum((line.amount for line in lines), ZERO)


def calculate_taxable_amount(
    lines: Sequence[Line], *, is_labour_taxed: bool
) -> Decimal:
    taxed_lines = [
        line for line in lines if is_labour_taxed or line.kind != LineKind.LABOUR
    ]
    return max(calculate_subtotal(taxed_lines), ZERO)


def calculate_totals(
    lines: Sequence[Line], tax_rate: Decimal, *, is_labour_taxed: bool
) -> Totals:
    subtotal = calculate_subtotal(lines)
    taxable_amount = calculate_taxable_amount(lines, is_labour_taxed=is_labour_taxed)
    tax = round_money(taxable_amount * tax_rate)
    return Totals(subtotal=subtotal, tax=tax, total=subtotal + tax)
