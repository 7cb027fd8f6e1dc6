from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date

from django.utils.translation import gettext as _
from django_stubs_ext import StrOrPromise

from apps.common.dates import format_long_date
from apps.maintenance.enums import RecommendationPriority, RuleKey
from apps.maintenance.intervals import describe_interval
from apps.organisations.models import Equipment


@dataclass(frozen=True, kw_only=True)
class Suggestion:
    """A rule's result. Its text is lazy, since a draft stores every language."""

    rule_key: RuleKey
    title: StrOrPromise
    # A template that takes `interval` and the keys of `values`.
    cause: StrOrPromise
    values: Mapping[str, object] = field(default_factory=dict)
    priority: RecommendationPriority
    # The usual length of the visit, for the estimate.
    labour_hours: int
    is_recurring: bool = True
    equipment: Equipment | None = None

    def format_reason(self, every_days: int, last_done_on: date | None) -> str:
        values = {**self.values, "interval": describe_interval(every_days)}
        history = (
            _("The last visit was on %(date)s.")
            % {"date": format_long_date(last_done_on)}
            if last_done_on
            else _("We have no visit on record.")
        )
        return f"{str(self.cause) % values} {history}"
