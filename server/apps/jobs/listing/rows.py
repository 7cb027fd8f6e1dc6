from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

from apps.accounts.models import get_optional_display_name
from apps.jobs.enums import UNSTARTED_STATUSES, get_awaited_party
from apps.jobs.pricing.rates import get_applicable_rate


def serialize_job_summary(row: dict[str, Any]) -> dict[str, Any]:
    """Convert a `row` of `get_job_summaries` to the fields of JobSummarySerializer.

    DRF's field-by-field conversion would take longer than the rest of a list request.
    IDs, dates and times stay objects, which the renderer formats.
    """
    return {
        "id": row["id"],
        "job_number": row["job_number"],
        "status": row["status"],
        "next_step": row["next_step"],
        "is_repair_quote_pending": row["is_repair_quote_pending"],
        "waits_for": get_awaited_party(
            row["next_step"], has_payment_notice=row["has_payment_notice"]
        ),
        "is_waiting_for_me": row["is_waiting_for_me"],
        "urgency": row["urgency"],
        "description": row["description"],
        "org_id": row["org_id"],
        "organisation_name": row["organisation_name"],
        "currency": row["currency"],
        "location_id": row["location_id"],
        "location_name": row["location_name"],
        "street": row["street"],
        "city": row["city"],
        "postcode": row["postcode"],
        "timezone": row["timezone"],
        "category_id": row["category_id"],
        "category_name": row["category_name"],
        "equipment_id": row["equipment_id"],
        "equipment_label": row["equipment_label"],
        "vendor_id": row["vendor_id"],
        "vendor_name": row["vendor_name"],
        "technician_id": row["technician_id"],
        "technician_name": get_optional_display_name(row["technician_name"]),
        "technician_phone": row["technician_phone"],
        "hourly_rate": _format_money(row["hourly_rate"]),
        "applicable_rate": serialize_applicable_rate(row),
        "trip_fee": _format_money(row["trip_fee"]),
        "plan_id": row["plan_id"],
        "due_date": row["due_date"],
        "photo_count": row["photo_count"],
        "preferred_windows": row["preferred_windows"],
        "acceptance_deadline": row["acceptance_deadline"],
        "waiting_since": row["waiting_since"],
        "stalls_at": row["stalls_at"],
        "return_reason": row["return_reason"],
        "return_note": row["queue_note"],
        "dispatch_hold_reason": row["hold_reason"],
        "claimed_by_id": row["claimant_id"],
        "claimed_by_name": row["claimant_name"],
        "follow_up_at": row["follow_up_time"],
        "visit_start": row["visit_start"],
        "visit_end": row["visit_end"],
        "expected_arrival_at": row["expected_arrival_at"],
        "parts_expected_on": row["parts_expected_on"],
        "amount": _format_money(row["visible_amount"]),
        "is_no_charge": row["is_no_charge"],
        "is_unrepaired": row["is_unrepaired"],
        "unread_message_count": row["unread_message_count"],
        "created_at": row["created_at"],
        "updated_at": row["updated_at"],
    }


def serialize_applicable_rate(row: dict[str, Any]) -> dict[str, Any] | None:
    if row["hourly_rate"] is None or row["status"] not in UNSTARTED_STATUSES:
        return None
    rate = get_applicable_rate(
        hourly_rate=row["hourly_rate"],
        after_hours_rate=row["after_hours_rate"],
        urgency=row["urgency"],
        visit_start=row["visit_start"],
        zone=ZoneInfo(row["timezone"]),
    )
    return {"amount": _format_money(rate.amount), "is_after_hours": rate.is_after_hours}


def _format_money(amount: Decimal | None) -> str | None:
    return None if amount is None else f"{amount:.2f}"
