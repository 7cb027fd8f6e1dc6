from decimal import Decimal
from itertools import cycle
from random import Random
from typing import Any

from django.utils.text import slugify

from apps.accounts.models import User
from apps.catalog.selectors import get_active_categories
from apps.common.queries import save_changes
from apps.common.roles import AccessLevel, Role
from apps.vendors.models import DEFAULT_PAYMENT_TERMS_DAYS
from apps.vendors.services import create_vendor, set_rates
from dev.seed.tables import read_table
from dev.seed.users import create_user, get_login_email, get_login_user

VENDOR_COUNT = 160

[NAMES] = read_table("vendors.toml", "names")
# Every seeded location is in the area of each vendor that vendors.toml describes.
POSTCODES = NAMES["postcodes"]


def seed_vendors() -> None:
    coordinator = get_login_user(Role.COORDINATOR)
    entries = read_table("vendors.toml", "vendors")
    entries += _generate_entries(VENDOR_COUNT - len(entries))
    for index, entry in enumerate(entries):
        area_code = "212" if index < VENDOR_COUNT / 2 else "718"
        phone = f"+1 {area_code} 555 01{20 + index % 80}"
        _create_vendor(coordinator, entry, phone)


def _generate_entries(count: int) -> list[dict[str, Any]]:
    random = Random(0)
    trades = cycle(read_table("vendors.toml", "trades"))
    # The two lists' lengths share no factor, so no pair of them repeats.
    prefixes = cycle(NAMES["company_prefixes"])
    entries = []
    for _ in range(count):
        trade = next(trades)
        first_name = random.choice(NAMES["first_names"])
        entries.append(
            {
                "name": f"{next(prefixes)} {random.choice(trade['suffixes'])}",
                "contact": f"{first_name} {random.choice(NAMES['last_names'])}",
                "groups": trade["groups"],
                "postcodes": random.sample(POSTCODES, 6),
                "hourly_rate": trade["lowest_hourly_rate"] + random.randrange(0, 40, 2),
                "trip_fee": random.randrange(65, 136, 5),
                "rating": Decimal(random.randint(36, 46)) / 10,
                "acceptance_percentage": random.randint(60, 90),
                "acceptance_minutes": random.randint(15, 120),
            }
        )
    return entries


def _create_vendor(coordinator: User, entry: dict[str, Any], phone: str) -> None:
    name = entry["name"]
    email = f"dispatch@{slugify(name)}.example"
    categories = get_active_categories().filter(group__in=entry["groups"])
    vendor = create_vendor(
        user=coordinator,
        name=name,
        category_ids=[],
        service_area_postcodes=entry.get("postcodes", POSTCODES),
        phone=phone,
        dispatch_email=get_login_email(Role.VENDOR) if entry.get("is_login") else email,
        payment_instructions=(
            f"Mail a check to {name}, PO Box {phone[-3:]}, New York NY 10013, "
            "or call us for our bank details. Quote the invoice number."
        ),
        billing_address=entry.get("billing_address", ""),
        tax_id=entry.get("tax_id", ""),
        payment_terms_days=entry.get("payment_terms_days", DEFAULT_PAYMENT_TERMS_DAYS),
    )
    set_rates(
        user=coordinator,
        vendor_id=vendor.id,
        category_ids=list(categories.values_list("id", flat=True)),
        hourly_rate=Decimal(entry["hourly_rate"]),
        after_hours_rate=entry["hourly_rate"] * Decimal("1.5"),
        trip_fee=Decimal(entry["trip_fee"]),
        currency="USD",
    )
    create_user(
        role=Role.VENDOR,
        email=vendor.dispatch_email,
        name=entry["contact"],
        phone=phone,
        vendor=vendor,
    )
    for details in entry.get("technicians", []):
        create_user(
            role=Role.VENDOR,
            access_level=AccessLevel.TECHNICIAN,
            vendor=vendor,
            **details,
        )
    if "rating" in entry:
        save_changes(vendor, _build_counters(entry))


def _build_counters(entry: dict[str, Any]) -> dict[str, int]:
    """Return counters for 100 assignments of `entry`, which are too many to replay."""
    accepted_count = entry["acceptance_percentage"]
    return {
        "accepted_count": accepted_count,
        "unaccepted_count": 100 - accepted_count,
        "acceptance_seconds_sum": accepted_count * entry["acceptance_minutes"] * 60,
        "rating_count": accepted_count,
        "rating_sum": round(accepted_count * entry["rating"]),
    }
