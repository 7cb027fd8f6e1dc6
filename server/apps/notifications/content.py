"""The text of a notification, shared by the list, push and e-mail."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import Any
from urllib.parse import urlencode
from uuid import UUID
from zoneinfo import ZoneInfo

from django.conf import settings
from django.db.models import F, QuerySet
from django.utils.translation import get_language
from django.utils.translation import gettext as _

from apps.accounts.models import get_display_name
from apps.common.dates import format_day_and_time, format_long_date
from apps.common.money import format_money
from apps.common.roles import RESTAURANT_ROLES
from apps.notifications.enums import TAB_BY_TOPIC, JobTab
from apps.notifications.models import Notification
from apps.notifications.registry import NOTIFICATION_TYPES


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    """A row of `select_content`. Its text is in the active language."""

    id: UUID
    kind: str
    topic: str
    job_id: UUID | None
    job_number: int | None
    invoice_number: str
    vendor_id: UUID | None
    amount: Decimal | None
    visit_start: datetime | None
    due_on: date | None
    excerpt: str
    actor_name: str | None
    urgency: str | None
    equipment_label: str | None
    category_names: dict[str, str] | None
    location_name: str | None
    timezone: str | None
    organisation_name: str | None
    vendor_name: str | None
    currency: str | None

    @property
    def tab(self) -> JobTab | None:
        return TAB_BY_TOPIC.get(self.topic)

    @property
    def link_path(self) -> str:
        """The job's link path, or an empty string without a job to open."""
        if self.job_id is None:
            return ""
        return f"jobs/{self.job_id}" + (f"?tab={self.tab}" if self.tab else "")

    @property
    def push_link_path(self) -> str:
        """Without a job, the query holds the fields that select the app's screen."""
        if self.job_id:
            return self.link_path
        query = {"kind": self.kind, "topic": self.topic}
        if self.vendor_id:
            query["vendorId"] = str(self.vendor_id)
        return f"notifications?{urlencode(query)}"

    def format_title(self) -> str:
        return NOTIFICATION_TYPES[self.kind].title.format(
            actor=get_display_name(self.actor_name or ""),
            amount=self._format_amount(),
            due_on=format_long_date(self.due_on) if self.due_on else "",
            visit_start=self._format_visit_start(),
        )

    def format_subtitle(self, role: str) -> str:
        """Return the job's subtitle. A restaurant `role` sees the location's name."""
        is_restaurant = role in RESTAURANT_ROLES
        parts = (
            self.equipment_label or self._get_category_name(),
            self.job_number and f"#{self.job_number}",
            self.location_name if is_restaurant else self.organisation_name,
            self.vendor_name,
            self._format_invoice(),
        )
        return " · ".join(str(part) for part in parts if part)

    def _get_category_name(self) -> str:
        names = self.category_names
        return names[get_language() or settings.LANGUAGE_CODE] if names else ""

    def _format_invoice(self) -> str:
        if not self.invoice_number:
            return ""
        if self.due_on is None:
            return _("Invoice {number}").format(number=self.invoice_number)
        return _("Invoice {number}, due {due_on}").format(
            number=self.invoice_number, due_on=format_long_date(self.due_on)
        )

    def _format_amount(self) -> str:
        if self.amount is None or self.currency is None:
            return ""
        return format_money(self.amount, self.currency)

    def _format_visit_start(self) -> str:
        if self.visit_start is None or self.timezone is None:
            return ""
        return format_day_and_time(self.visit_start, ZoneInfo(self.timezone))


def select_content(
    notifications: QuerySet[Notification], **extra_columns: F
) -> QuerySet[Notification, Any]:
    """Select the fields of NotificationContent, and `extra_columns`, as flat rows."""
    return notifications.values(
        "id",
        "kind",
        "topic",
        "job_id",
        "job_number",
        "invoice_number",
        "vendor_id",
        "amount",
        "visit_start",
        "due_on",
        "excerpt",
        actor_name=F("actor__name"),
        urgency=F("job__urgency"),
        equipment_label=F("job__equipment__label"),
        category_names=F("job__category__names"),
        location_name=F("location__name"),
        timezone=F("location__timezone"),
        organisation_name=F("organisation__name"),
        vendor_name=F("vendor__name"),
        currency=F("organisation__currency"),
        **extra_columns,
    )


def get_content(notification_id: UUID | str) -> NotificationContent:
    rows = select_content(Notification.objects.filter(id=notification_id))
    return NotificationContent(**rows.get())
