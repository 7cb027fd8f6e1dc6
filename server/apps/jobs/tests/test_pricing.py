import json
from datetime import datetime, timedelta
from decimal import Decimal
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest

from apps.jobs.models import Appointment
from apps.jobs.pricing.audit import audit_invoice
from apps.jobs.pricing.comparison import find_line_changes
from apps.jobs.pricing.lines import Line, calculate_totals

# The app's editor is tested against the same file.
VECTORS = json.loads(Path(__file__).with_name("money_vectors.json").read_text())
NEW_YORK = ZoneInfo("America/New_York")


def build_line(kind, description, qty, unit_price, **fields):
    return Line(kind, description, Decimal(qty), Decimal(unit_price), **fields)


def build_visit(minutes, **fields):
    started_at = datetime(2027, 1, 11, 9, tzinfo=NEW_YORK)
    finished_at = started_at + timedelta(minutes=minutes)
    return Appointment(started_at=started_at, finished_at=finished_at, **fields)


def summarize_changes(quoted_lines, current_lines):
    return [
        (change.description, str(change.amount_difference))
        for change in find_line_changes(quoted_lines, current_lines)
    ]


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_totals_match_the_shared_vectors(vector):
    lines = [
        build_line(line.get("kind", "parts"), "", line["qty"], line["unitPrice"])
        for line in vector["lines"]
    ]

    totals = calculate_totals(
        lines,
        Decimal(vector["taxRate"]),
        is_labour_taxed=vector.get("isLabourTaxed", True),
    )

    assert [str(line.amount) for line in lines] == [
        line["amount"] for line in vector["lines"]
    ]
    assert str(totals.subtotal) == vector["subtotal"]
    assert str(totals.tax) == vector["tax"]
    assert str(totals.total) == vector["total"]


def test_reordered_lines_are_not_a_change():
    lines = [build_line("parts", "Belt", 1, 20), build_line("parts", "Belt", 2, 35)]

    assert summarize_changes(lines, lines[::-1]) == []


def test_reworded_labour_is_compared_with_the_quoted_labour():
    quoted = [build_line("labour", "Labor", 3, 125)]
    current = [build_line("labour", "Replaced the motor", 4, 125)]

    assert summarize_changes(quoted, current) == [("Replaced the motor", "125.00")]


def test_part_with_another_name_is_an_addition_and_a_removal():
    quoted = [build_line("parts", "Gasket", 1, 30)]
    current = [build_line("parts", "Door sweep", 1, 45)]

    assert summarize_changes(quoted, current) == [
        ("Door sweep", "45.00"),
        ("Gasket", "-30.00"),
    ]


def test_repeated_line_is_an_addition():
    trip = build_line("trip", "Trip fee", 1, 75)

    assert summarize_changes([trip], [trip, trip]) == [("Trip fee", "75.00")]


@pytest.mark.parametrize(
    ("visit_minutes", "billed_hours", "is_over"),
    [
        ([170], "3", False),
        ([170], "3.01", True),
        ([10], "1", False),
        ([10], "1.01", True),
        ([20, 61], "2.5", False),
        ([20, 61], "2.51", True),
    ],
)
def test_billed_hours_are_compared_with_rounded_time_on_site(
    visit_minutes, billed_hours, is_over
):
    lines = [build_line("labour", "Labor", billed_hours, 110)]

    audit = audit_invoice(lines, [build_visit(minutes) for minutes in visit_minutes])

    assert audit.is_over_time_on_site is is_over
    assert audit.on_site_minutes == sum(visit_minutes)


@pytest.mark.parametrize(("trip_count", "has_extra_trips"), [(2, False), (3, True)])
def test_trip_fees_are_compared_with_visits(trip_count, has_extra_trips):
    lines = [build_line("trip", "Trip fee", trip_count, 75)]

    audit = audit_invoice(lines, [build_visit(60), build_visit(60)])

    assert audit.has_extra_trips is has_extra_trips


def test_line_below_the_rate_card_does_not_offset_one_above():
    lines = [
        build_line("labour", "Labor", 3, 125, agreed_rate=Decimal(110)),
        build_line("trip", "Trip fee", 1, 50, agreed_rate=Decimal(75)),
    ]

    assert audit_invoice(lines, []).above_rate_card_amount == Decimal("45.00")
